// Writes the snapshot first, which commits a change, then the keys that differ, and the header last.
import { randomUUID } from 'expo-crypto'
import type { VersionReason } from './earlierVersions'
import { changedKeys, type Entries, hasDamage, itemCount, recordOf } from './entries'
import type { GuardedStore, Write } from './guardedStore'
import { type Header, HEADER_KEY } from './header'
import { removeLegacyStorage } from './legacyStorage'
import type { LoadedRecord, Stores } from './loadRecord'
import { RecordError } from './recordError'
import { removeSetAside, setAside } from './setAsideCopies'

export type SaveOptions = {
  /** The offers to undo in these degrees end, in every tab. */
  endsUndoIn?: readonly string[]
  /** The damaged texts of these keys are not set aside, and those set aside before are removed. */
  discardedKeys?: readonly string[]
  /** The change starts a new record, and the old one is kept as an earlier version for this reason. */
  replaces?: VersionReason
  restoredKey?: string
  /** The student has been told that no earlier version can be kept. */
  mayLoseVersion?: boolean
}

const ignore = () => undefined

function nextHeader({ id, revision, undoEndedAt }: Header, entries: Entries, endsUndoIn?: readonly string[]) {
  const next: Header = { id, revision: revision + 1, keyCount: entries.size, undoEndedAt: {} }
  for (const degree of recordOf(entries).degrees) {
    const endedAt = endsUndoIn?.includes(degree.id) ? next.revision : undoEndedAt[degree.id]
    if (endedAt) next.undoEndedAt[degree.id] = endedAt
  }
  return next
}

/** Brings the store up to the record, or leaves it as it was. */
async function writeStore(store: GuardedStore, record: LoadedRecord, discardedKeys?: readonly string[]) {
  const { header, entries, stored } = record
  const growth = (key: string) => (entries.get(key)?.text.length ?? 0) - (stored.get(key)?.text.length ?? 0)
  const keys = changedKeys(stored, entries).sort((a, b) => growth(a) - growth(b))
  for (const key of keys) {
    const old = stored.get(key)
    if (old?.damaged && !discardedKeys?.includes(key)) await setAside(store, key, old.text)
  }
  const textsIn = (side: Entries) => keys.map((key): Write => [key, side.get(key)?.text ?? null])
  const writes = textsIn(entries)
  const oldTexts = new Map(textsIn(stored))
  const headerWrite: Write = [HEADER_KEY, JSON.stringify(header)]

  if (record.snapshot === 'current') {
    // What shrinks goes first, to make room. A header that fails only leaves the snapshot ahead.
    await store.write(writes, oldTexts)
    await store.write([headerWrite]).catch(ignore)
  } else {
    // What grows goes first, so that a crash between two keys loses no exam. Other tabs depend on the header.
    await store.write([...writes.reverse(), headerWrite], oldTexts)
  }
}

/** Makes the side that is behind agree with the other. What fails waits for the next change or start. */
export async function repairRecord({ store, copy, snapshots }: Stores, loaded: LoadedRecord) {
  if (store.unreadableKeys().length > 0) return loaded
  let record = loaded
  const { entries } = record
  const isBehind = record.snapshot === 'behind' || record.snapshot === 'missedDeletion'
  // A damaged store from an earlier release is left as it is, with its old copy, until the first change.
  const staysAsItIs = record.header.revision === 0 && hasDamage(entries)
  if (isBehind && entries.size > 0 && !staysAsItIs) {
    const header = nextHeader(record.header, entries)
    if (await snapshots.write({ header, entries }, true)) record = { ...record, header, snapshot: 'current' }
    else if (record.snapshot === 'missedDeletion') await snapshots.remove()
  }
  const isCopied = record.snapshot === 'current'
  if (record.header.revision > 0) await removeLegacyStorage(store, isCopied ? copy : null).catch(ignore)
  if (!isCopied) return record
  return writeStore(store, record).then(
    () => ({ ...record, stored: entries }),
    () => record
  )
}

/** Supersedes the snapshot of a change that failed, so that the change cannot take effect later. */
async function revertSnapshot({ store, snapshots }: Stores, before: LoadedRecord, failed: LoadedRecord) {
  const { entries } = before
  // The new revision puts it ahead of a store whose rollback did not finish.
  const header = nextHeader(before.header, entries)
  if (before.snapshot === 'unreadable' || (await snapshots.write({ header, entries }, true))) return
  // A snapshot that holds more than the store does must go on counting.
  if (changedKeys(before.stored, entries).length > 0) return
  if (failed.snapshot === 'current') await snapshots.remove()
  // In case the failed snapshot is still there, the store gets a higher revision than it.
  const ahead = { ...nextHeader(header, entries), forkedFrom: before.header.forkedFrom }
  await store.write([[HEADER_KEY, JSON.stringify(ahead)]]).catch(ignore)
}

/** Saves all of a change or none of it. */
export async function saveRecord(
  stores: Stores,
  before: LoadedRecord,
  entries: Entries,
  { endsUndoIn, discardedKeys = [], replaces, restoredKey, mayLoseVersion }: SaveOptions
): Promise<LoadedRecord> {
  const { store, snapshots, versions } = stores
  const versionKey =
    replaces &&
    (await versions.keep(before, replaces).catch(() => {
      if (!mayLoseVersion) throw new RecordError('versionNotKept')
    }))

  const canCopy = before.snapshot !== 'unreadable'
  const deletes = !!replaces || itemCount(entries) < itemCount(before.entries)
  const header = nextHeader(before.header, entries, endsUndoIn)
  if (replaces || !canCopy) header.id = randomUUID()
  const isCopied = canCopy && (await snapshots.write({ header, entries }, deletes))
  const { id, revision } = before.header.forkedFrom ?? before.header
  if (!isCopied && header.id !== id) header.forkedFrom = { id, revision, wasIncomplete: before.awaitsCopy }

  const snapshot = isCopied ? 'current' : canCopy ? 'behind' : 'unreadable'
  const after: LoadedRecord = { ...before, header, entries, snapshot }
  // Damaged text that the change does not touch stays in place, since a full store has no room to set it aside.
  const untouched = [...before.stored].filter(
    ([key, { damaged }]) => damaged && entries.has(key) && entries.get(key) === before.entries.get(key)
  )
  const stored = new Map([...entries, ...untouched])
  try {
    await writeStore(store, { ...after, entries: stored }, discardedKeys)
  } catch (error) {
    await revertSnapshot(stores, before, after)
    if (versionKey) await versions.remove(versionKey).catch(ignore)
    throw error
  }

  // A snapshot that has missed a deletion could bring the exam back.
  if (snapshot === 'behind' && deletes && untouched.length === 0) await snapshots.remove()
  if (versionKey) await versions.removeOldest(restoredKey)
  // A text that cannot be removed keeps its notice, from which it can be discarded.
  for (const key of discardedKeys) await removeSetAside(store, key).catch(ignore)
  return { ...after, stored }
}
