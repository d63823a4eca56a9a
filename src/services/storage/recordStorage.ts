import { DEGREE_PARTS, FIRST_DEGREE_ID } from '@/domain/degrees/degree'
import { FORMATS, PARTS, type RecordPart, type RecordValues } from './formats'
import { guardStore } from './guardedStore'
import { journalStore } from './journaledStore'
import { degreesAmong, keyOf } from './keys'
import type { CopyStore, KeyValueStore } from './keyValueStore'
import { secondCopy } from './secondCopy'
import { setAsideCopies } from './setAsideCopies'
import { stampEntry, valueEntry } from './stamp'
import { type PendingWrite, storedValue } from './storedValue'

/** Of one degree, and of the values that are stored once. */
export type StorageStatus = {
  /** What could not be read from the store. While there is any, nothing is written. */
  unreadable: (RecordPart | 'otherDegree' | 'other')[]
  /** Those of them that the second copy has given. */
  rescued: RecordPart[]
  /** The parts with damaged text, in place or set aside. */
  damaged: RecordPart[]
  /** Whether exams that the store has lost may be in a second copy that cannot be read. */
  awaitsCopy: boolean
}

export type SaveOptions = {
  /** Marks the values as replaced whole, which changes their `era`. */
  endsEra?: boolean
  /** Makes no copy of damaged text, and removes the copies made before. */
  discardDamaged?: boolean
}

/** `degreeId` means nothing for a value that is stored once. */
export type Write = { part: RecordPart; degreeId: string; value: RecordValues[RecordPart] }

/** Runs a task while no other instance of the app runs one. */
export type Lock = <Result>(task: () => Promise<Result>) => Promise<Result>

const ignore = () => undefined

/** Calls must not overlap, and a save replaces what was last read: the record store sees to both. */
export function createRecordStorage(device: KeyValueStore, copyDevice: CopyStore) {
  const store = journalStore(guardStore(device))
  const copy = secondCopy(copyDevice)
  const slots = new Map<string, ReturnType<typeof createSlot>>()

  const createSlot = (part: RecordPart, degreeId: string, key: string) => ({
    part,
    degreeId,
    ...storedValue<RecordValues[RecordPart]>(store, copy, { ...FORMATS[part], key }),
    setAside: setAsideCopies(store, key)
  })

  /** Every value of every degree is kept by the same code, under its own key. */
  function slotOf(part: RecordPart, degreeId: string) {
    const key = keyOf(part, degreeId)
    if (!slots.has(key)) slots.set(key, createSlot(part, degreeId, key))
    return slots.get(key)!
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
  async function save(changes: Write[], { endsEra, discardDamaged }: SaveOptions = {}) {
    const changed = changes.map(({ part, degreeId }) => slotOf(part, degreeId))
    for (const slot of discardDamaged ? [] : changed)
      for (const text of slot.damagedTexts()) await slot.setAside.add(text)

    const writes = changed.map((slot, index) => slot.prepare(changes[index]!.value, endsEra))
    await writeToStore(writes)
    await copy.write(writes.filter(({ reachesCopy }) => reachesCopy))
    for (const write of writes) write.onWritten()

    // A text that cannot be removed keeps its notice, from which it can be discarded.
    for (const { setAside } of discardDamaged ? changed : []) await setAside.removeAll().catch(ignore)
  }

  const get = <Part extends RecordPart>(part: Part, degreeId = FIRST_DEGREE_ID) =>
    slotOf(part, degreeId).read() as Promise<RecordValues[Part]>

  const keys = () => store.keys().catch(() => [])

  return {
    get,
    save,
    getExams: (degreeId?: string) => get('exams', degreeId),
    saveExams: (value: RecordValues['exams'], degreeId = FIRST_DEGREE_ID) =>
      save([{ part: 'exams', degreeId, value }]),
    getProfile: (degreeId?: string) => get('profile', degreeId),
    saveProfile: (value: RecordValues['profile'], degreeId = FIRST_DEGREE_ID) =>
      save([{ part: 'profile', degreeId, value }]),

    /** The degrees of which the store has a value, listed or not. */
    getDegreeIds: () => keys().then(degreesAmong),

    /** Grows whenever any tab replaces a value of this degree whole. */
    era: (degreeId: string) => DEGREE_PARTS.reduce((sum, part) => sum + slotOf(part, degreeId).era(), 0),

    /** Takes back a change that was cut off, and makes the store and the second copy agree. What fails waits for the next start. */
    async reconcile() {
      await store.settle().catch(ignore)
      for (const { part, degreeId, read, isStoreBehind, refreshCopy } of slots.values()) {
        await read()
          .then((value) => (isStoreBehind() ? save([{ part, degreeId, value }]) : refreshCopy()))
          .catch(ignore)
      }
    },

    /** Empty values stay, whose revisions tell a store that has lost this change from the copy. */
    async clearDegree(degreeId: string) {
      for (const part of DEGREE_PARTS) {
        const { read, damagedTexts, setAside } = slotOf(part, degreeId)
        const value = FORMATS[part].empty
        if ((await read()) === value && damagedTexts().length === 0) await setAside.removeAll()
        else await save([{ part, degreeId, value }], { discardDamaged: true })
      }
    },

    async getDamagedTexts(part: RecordPart, degreeId: string) {
      const { read, setAside, damagedTexts } = slotOf(part, degreeId)
      await read()
      return [...new Set([...(await setAside.texts()), ...damagedTexts()])]
    },

    async discardDamaged(part: RecordPart, degreeId: string) {
      const { read, setAside, damagedTexts, isRedundant } = slotOf(part, degreeId)
      const value = await read()
      await setAside.removeAll()
      if (damagedTexts().length === 0) return
      await save([{ part, degreeId, value }], { discardDamaged: true }).catch((error) => {
        // Without room for the copy's value, the damaged text can still go.
        if (!isRedundant()) throw error
        return store.write(keyOf(part, degreeId), null)
      })
    },

    /** Gives up what the store could not read. What the second copy holds of it stays. */
    dropUnreadable: store.dropUnreadable,

    async getStatus(degreeId: string): Promise<StorageStatus> {
      const stored = await keys()
      const own = PARTS.map((part) => slotOf(part, degreeId))
      function nameOf(key: string) {
        const slot = slots.get(key)
        if (slot && own.includes(slot)) return slot.part
        return slot && !slot.isRescued() ? 'otherDegree' : 'other'
      }
      const unreadable = [...new Set(store.unreadableKeys().map(nameOf))]
      return {
        unreadable,
        rescued: own.filter((slot) => slot.isRescued()).map(({ part }) => part),
        damaged: own
          .filter((slot) => slot.damagedTexts().length > 0 || slot.setAside.isAmong(stored))
          .map(({ part }) => part),
        awaitsCopy: unreadable.length === 0 && slotOf('exams', degreeId).awaitsCopy()
      }
    }
  }
}

export type RecordStorage = ReturnType<typeof createRecordStorage>
