// Reads the store and the snapshot, and decides which of the two counts. They are never merged.
import { listedIds } from '@/domain/degrees/degreeList'
import type { EarlierVersions } from './earlierVersions'
import { changedKeys, type Entries, hasDamage, itemCount, parseEntries, valueIn } from './entries'
import { PARTS } from './formats'
import type { GuardedStore } from './guardedStore'
import { descendsFrom, HEADER_KEY, parseHeader } from './header'
import { keyOf, keysOfDegree, partOf } from './keys'
import type { CopyStore } from './keyValueStore'
import { readLegacyStorage } from './legacyStorage'
import type { Snapshot, SnapshotStore } from './snapshot'

export type Stores = {
  store: GuardedStore
  copy: CopyStore
  snapshots: SnapshotStore
  versions: EarlierVersions
}

/** This is the record that counts, and how far the store and the snapshot are from holding it. */
export type LoadedRecord = Snapshot & {
  stored: Entries
  snapshot: 'current' | 'behind' | 'missedDeletion' | 'unreadable'
  /** It is true if the store may have lost something that only an unreadable snapshot holds. */
  awaitsCopy: boolean
}

/** A value that cannot be read is left out, and the store remembers its key. */
async function readStore(store: GuardedStore, known: Entries[]): Promise<Snapshot> {
  const read = async (key: string) => [key, await store.read(key).catch(() => null)] as const
  const [[, headerText], list, found] = await Promise.all([
    read(HEADER_KEY),
    read(keyOf('degreeList')),
    store.keys().catch(() => [])
  ])
  const listed = listedIds(valueIn(parseEntries([list], ...known), 'degreeList')).flatMap(keysOfDegree)
  const keys = new Set([...PARTS.map((part) => keyOf(part)), ...listed, ...found.filter(partOf)])
  const texts = await Promise.all([...keys].map(read))
  return { header: parseHeader(headerText), entries: parseEntries(texts, ...known) }
}

const isDamaged = ({ header, entries }: Snapshot) => hasDamage(entries) || entries.size < header.keyCount

const mayBeIncomplete = (side: Snapshot) =>
  isDamaged(side) ||
  !!side.header.forkedFrom?.wasIncomplete ||
  (side.header.revision === 0 && !side.entries.has(keyOf('exams')))

/** `other` is the side that does not count, if it may hold something that would otherwise be lost. */
function compare(inStore: Snapshot, snapshot: Snapshot) {
  const lead = snapshot.header.revision - inStore.header.revision
  const isSameId = snapshot.header.id === inStore.header.id
  if (lead > 0 || (lead === 0 && isSameId && isDamaged(inStore)))
    return { current: snapshot, other: !isSameId && inStore.header.forkedFrom ? inStore : null }
  const isOutdated = descendsFrom(inStore.header, snapshot.header) && !isDamaged(inStore)
  return { current: inStore, other: isOutdated ? null : snapshot }
}

/** If the two headers `areLevel`, a whole store spares reading the snapshot. */
export async function loadRecord(
  { store, copy, snapshots, versions }: Stores,
  known: LoadedRecord,
  areLevel?: Promise<boolean>
): Promise<LoadedRecord> {
  const raw = await readStore(store, [known.entries, known.stored])
  const loaded = (current: Snapshot, snapshot: LoadedRecord['snapshot']) => ({
    ...current,
    stored: raw.entries,
    snapshot,
    awaitsCopy: snapshot === 'unreadable' && mayBeIncomplete(current)
  })
  if ((await areLevel) && raw.header.revision > 0 && !isDamaged(raw)) return loaded(raw, 'current')

  const found = await snapshots.read(raw.entries, known.entries).catch(() => undefined)
  const { inStore, snapshot } = found
    ? { inStore: raw, snapshot: found }
    : await readLegacyStorage(store, found === null ? copy : null, raw)
  if (!snapshot) return loaded(inStore, snapshot === null ? 'behind' : 'unreadable')

  const { current, other } = compare(inStore, snapshot)
  const areEqual = changedKeys(inStore.entries, snapshot.entries).length === 0
  // After a failed read nothing is overwritten, and the next start may find the store whole.
  if (other && !areEqual && store.unreadableKeys().length === 0) {
    try {
      await versions.keep(other, 'diverged')
      await versions.removeOldest()
    } catch {
      // Neither side may be overwritten yet, so the app goes on from the store and leaves the snapshot alone.
      return loaded(inStore, 'unreadable')
    }
  }
  const isCurrent = current === snapshot || (areEqual && descendsFrom(snapshot.header, inStore.header))
  if (isCurrent) return loaded(current, 'current')
  return loaded(
    current,
    itemCount(current.entries) < itemCount(snapshot.entries) ? 'missedDeletion' : 'behind'
  )
}
