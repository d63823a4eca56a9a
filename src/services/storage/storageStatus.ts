import { PARTS, type RecordPart } from './formats'
import { keyOf, partOf } from './keys'
import type { LoadedRecord, Stores } from './loadRecord'
import { setAsideKeys } from './setAsideCopies'

/** Tells whether the record on screen lacks the value of a key that could not be read. */
export const isMissing = (key: string, { entries, snapshot }: LoadedRecord) =>
  !!partOf(key) && !entries.has(key) && snapshot !== 'current'

/** Its parts are those of one degree, and the values that are stored once. */
export async function statusOf({ store, versions }: Stores, record: LoadedRecord, degreeId: string) {
  const keys = await store.keys().catch(() => [])
  const unreadable = store.unreadableKeys()
  const partsWhere = (holds: (key: string) => boolean) => PARTS.filter((part) => holds(keyOf(part, degreeId)))
  const nameOf = (key: string): RecordPart | 'otherDegree' | 'other' =>
    partsWhere((own) => own === key)[0] ?? (isMissing(key, record) ? 'otherDegree' : 'other')
  return {
    /** While any part cannot be read from the store, nothing is written. The snapshot may have `rescued` it. */
    unreadable: [...new Set(unreadable.map(nameOf))],
    rescued: partsWhere((key) => unreadable.includes(key) && !isMissing(key, record)),
    damaged: partsWhere((key) => !!record.stored.get(key)?.damaged || setAsideKeys(keys, key).length > 0),
    awaitsCopy: unreadable.length === 0 && record.awaitsCopy,
    ...versions.status()
  }
}

export type StorageStatus = Awaited<ReturnType<typeof statusOf>>
