import { eachPart, FORMATS, PARTS, type RecordPart, type RecordValues } from './formats'
import { guardStore } from './guardedStore'
import { journalStore } from './journaledStore'
import type { CopyStore, KeyValueStore } from './keyValueStore'
import { secondCopy } from './secondCopy'
import { setAsideCopies } from './setAsideCopies'
import { stampEntry, valueEntry } from './stamp'
import { type PendingWrite, storedValue, type StoredValue } from './storedValue'

export type StorageStatus = {
  /** What could not be read from the store. While there is any, nothing is written. */
  unreadable: (RecordPart | 'other')[]
  /** Those of them that the second copy has given. */
  rescued: RecordPart[]
  /** The parts with damaged text, in place or set aside. */
  damaged: RecordPart[]
  /** Whether exams that the store has lost may be in a second copy that cannot be read. */
  awaitsCopy: boolean
}

export type SaveOptions = {
  /** Marks the exams as replaced whole, which changes their `era`. */
  endsEra?: boolean
  /** Makes no copy of damaged text, and removes the copies made before. */
  discardDamaged?: boolean
}

/** Runs a task while no other instance of the app runs one. */
export type Lock = <Result>(task: () => Promise<Result>) => Promise<Result>

const ignore = () => undefined

/** Calls must not overlap, and a save replaces what was last read: the record store sees to both. */
export function createRecordStorage(device: KeyValueStore, copyDevice: CopyStore) {
  const store = journalStore(guardStore(device))
  const copy = secondCopy(copyDevice)
  const setAside = eachPart((part) => setAsideCopies(store, FORMATS[part].key))
  const values = eachPart((part) => storedValue<object>(store, copy, FORMATS[part])) as {
    [Part in RecordPart]: StoredValue<RecordValues[Part]>
  }

  async function writeToStore(writes: PendingWrite[]) {
    const [first, second] = writes
    // Stamps go first, so that a tab whose view lags takes back no value without its stamp.
    if (second || first?.needsStamp) await store.writeTogether(writes.map(stampEntry), writes.map(valueEntry))
    else if (first) {
      await store.write(...valueEntry(first))
      await store.write(...stampEntry(first)).catch(ignore)
    }
  }

  /** The one route of every write: all of the values are saved, or none. Damaged text is set aside first. */
  async function save(changes: Partial<RecordValues>, { endsEra, discardDamaged }: SaveOptions = {}) {
    const parts = PARTS.filter((part) => changes[part])
    for (const part of discardDamaged ? [] : parts)
      for (const text of values[part].damagedTexts()) await setAside[part].add(text)

    const writes = parts.map(<Part extends RecordPart>(part: Part) =>
      values[part].prepare(changes[part]!, endsEra)
    )
    await writeToStore(writes)
    await copy.write(writes.filter(({ reachesCopy }) => reachesCopy))
    for (const write of writes) write.onWritten()

    // A text that cannot be removed keeps its notice, from which it can be discarded.
    for (const part of discardDamaged ? parts : []) await setAside[part].removeAll().catch(ignore)
  }

  const get = <Part extends RecordPart>(part: Part): Promise<RecordValues[Part]> => values[part].read()

  const partUnder = (key: string) => PARTS.find((part) => FORMATS[part].key === key)

  return {
    get,
    save,
    getExams: () => get('exams'),
    saveExams: (exams: RecordValues['exams']) => save({ exams }),
    getProfile: () => get('profile'),
    saveProfile: (profile: RecordValues['profile']) => save({ profile }),

    /** Changes whenever any tab replaces the exams whole. */
    era: values.exams.era,

    /** Takes back a change that was cut off, and makes the store and the second copy agree. What fails waits for the next start. */
    async reconcile() {
      await store.settle().catch(ignore)
      for (const part of PARTS) {
        const { read, isStoreBehind, refreshCopy } = values[part]
        await read()
          .then((value) => (isStoreBehind() ? save({ [part]: value }) : refreshCopy()))
          .catch(ignore)
      }
    },

    async getDamagedTexts(part: RecordPart) {
      await get(part)
      return [...new Set([...(await setAside[part].texts()), ...values[part].damagedTexts()])]
    },

    async discardDamaged(part: RecordPart) {
      const value = await get(part)
      await setAside[part].removeAll()
      if (values[part].damagedTexts().length === 0) return
      await save({ [part]: value }, { discardDamaged: true }).catch((error) => {
        // Without room for the copy's value, the damaged text can still go.
        if (!values[part].isRedundant()) throw error
        return store.write(FORMATS[part].key, null)
      })
    },

    /** Gives up what the store could not read. What the second copy holds of it stays. */
    dropUnreadable: store.dropUnreadable,

    async getStatus(): Promise<StorageStatus> {
      const keys = await store.keys().catch(() => [])
      const unreadable = [...new Set(store.unreadableKeys().map((key) => partUnder(key) ?? 'other'))]
      return {
        unreadable,
        rescued: PARTS.filter((part) => values[part].isRescued()),
        damaged: PARTS.filter(
          (part) => values[part].damagedTexts().length > 0 || setAside[part].isAmong(keys)
        ),
        awaitsCopy: unreadable.length === 0 && values.exams.awaitsCopy()
      }
    }
  }
}

export type RecordStorage = ReturnType<typeof createRecordStorage>
