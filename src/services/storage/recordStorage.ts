import { FORMATS, type RecordPart, type RecordValues } from './formats'
import { guardStore } from './guardedStore'
import { journalStore } from './journaledStore'
import type { CopyStore, KeyValueStore } from './keyValueStore'
import { entriesOf, revisionKey, secondCopy } from './secondCopy'
import { type PendingWrite, type SaveOptions, storedValue, type StoredValue } from './storedValue'

const PARTS = Object.keys(FORMATS) as RecordPart[]

export type StorageStatus = {
  /** What could not be read at all. While there is any, nothing is written. */
  unreadable: (RecordPart | 'other')[]
  /** The parts with damaged text, in place or set aside. */
  damaged: RecordPart[]
}

/** Runs a task while no other instance of the app runs one. */
export type Lock = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Calls must not overlap: the record store runs them one at a time. */
export function createRecordStorage(device: KeyValueStore, copyDevice: CopyStore) {
  const store = journalStore(guardStore(device))
  const copy = secondCopy(copyDevice)
  const parts: { [Part in RecordPart]: StoredValue<RecordValues[Part]> } = {
    exams: storedValue(store, copy, FORMATS.exams),
    profile: storedValue(store, copy, FORMATS.profile),
    plan: storedValue(store, copy, FORMATS.plan),
    backupLog: storedValue(store, copy, FORMATS.backupLog)
  }

  async function write(writes: PendingWrite[]) {
    const [only, second] = writes
    if (second) await store.replaceAll(writes.flatMap(entriesOf))
    else if (only) {
      await store.replace(only.key, only.previous, only.text)
      // The value is saved by now. Without its revision, the copy's equal text is merely put back.
      await store.overwrite(revisionKey(only.key), String(only.revision)).catch(() => undefined)
    }
    if (only) await copy.write(writes)
    for (const { onWritten } of writes) await onWritten()
  }

  const prepare = <Part extends RecordPart>(part: Part, value: RecordValues[Part], options?: SaveOptions) =>
    parts[part].prepare(value, options)

  /** Replaces the values that were last read: all of them, or none. */
  async function saveAll(values: Partial<RecordValues>, options?: SaveOptions) {
    const writes = []
    for (const part of PARTS) if (values[part]) writes.push(await prepare(part, values[part], options))
    await write(writes)
  }

  const partUnder = (key: string) => PARTS.find((part) => FORMATS[part].key === key)

  return {
    getExams: parts.exams.get,
    saveExams: (exams: RecordValues['exams'], options?: SaveOptions) => saveAll({ exams }, options),
    getProfile: parts.profile.get,
    saveProfile: (profile: RecordValues['profile']) => saveAll({ profile }),
    getPlan: parts.plan.get,
    getBackupLog: parts.backupLog.get,
    saveAll,

    /** Finishes a change that was cut off, and makes the store and the second copy agree. */
    async reconcile() {
      const writes = []
      for (const part of PARTS) writes.push((await parts[part].reconcile()) ?? [])
      await write(writes.flat())
      await store.finish()
    },

    getDamagedTexts: (part: RecordPart) => parts[part].damagedTexts(),

    discardDamaged: async (part: RecordPart) =>
      saveAll({ [part]: await parts[part].get() }, { discardDamaged: true }),

    /** The values are emptied, and not only removed, or the second copy would bring them back. */
    async resetUnreadable() {
      const lost = store.unreadableKeys().flatMap((key) => partUnder(key) ?? [])
      await store.dropUnreadable()
      await saveAll(Object.fromEntries(lost.map((part) => [part, FORMATS[part].empty])))
    },

    async getStatus(): Promise<StorageStatus> {
      const keys = await store.keys().catch(() => [])
      return {
        unreadable: [...new Set(store.unreadableKeys().map((key) => partUnder(key) ?? 'other'))],
        damaged: PARTS.filter((part) => parts[part].hasDamage(keys))
      }
    }
  }
}

export type RecordStorage = ReturnType<typeof createRecordStorage>
