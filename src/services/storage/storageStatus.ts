import type { EarlierVersion } from './earlierVersions'
import { PARTS, type RecordPart } from './formats'
import { keyOf, partOf } from './keys'
import type { LoadedRecord, Stores } from './loadRecord'
import { setAsideKeys } from './setAsideCopies'

/** Its parts are those of one degree, and the values that are stored once. */
export type StorageStatus = {
  /** This could not be read from the store. While there is any, nothing is written. */
  unreadable: (RecordPart | 'otherDegree' | 'other')[]
  /** These are the unreadable parts that the snapshot has given. */
  rescued: RecordPart[]
  damaged: RecordPart[]
  /** It is true if exams that the store has lost may be in a snapshot that cannot be read. */
  awaitsCopy: boolean
  versions: EarlierVersion[]
  canKeepVersion: boolean
}

/** Tells whether the record on screen lacks the value of a key that could not be read. */
export const isMissing = (key: string, { entries, snapshot }: LoadedRecord) =>
  !!partOf(key) && !entries.has(key) && snapshot !== 'current'

export async function statusOf(
  { store, versions }: Stores,
  record: LoadedRecord,
  degreeId: string
): Promise<StorageStatus> {
  const keys = await store.keys().catch(() => [])
  const unreadable = store.unreadableKeys()
  const partsWhere = (holds: (key: string) => boolean) => PARTS.filter((part) => holds(keyOf(part, degreeId)))
  const nameOf = (key: string) =>
    partsWhere((own) => own === key)[0] ?? (isMissing(key, record) ? 'otherDegree' : 'other')
  return {
    unreadable: [...new Set(unreadable.map(nameOf))],
    rescued: partsWhere((key) => unreadable.includes(key) && !isMissing(key, record)),
    damaged: partsWhere((key) => !!record.stored.get(key)?.damaged || setAsideKeys(keys, key).length > 0),
    awaitsCopy: unreadable.length === 0 && record.awaitsCopy,
    ...versions.status()
  }
}
