import { type DegreeValues, FIRST_DEGREE_ID } from '@/domain/degrees/degree'
import { earlierVersions } from './earlierVersions'
import { changedKeys, entriesOf, entryOf, recordOf, valueIn, type WholeRecord } from './entries'
import type { RecordPart } from './formats'
import { guardStore } from './guardedStore'
import { HEADER_KEY, NO_HEADER } from './header'
import { keyOf } from './keys'
import type { CopyStore, KeyValueStore, StoredText } from './keyValueStore'
import { type LoadedRecord, loadRecord } from './loadRecord'
import { RecordError } from './recordError'
import { repairRecord, type SaveOptions, saveRecord } from './saveRecord'
import { removeSetAside, setAsideTexts } from './setAsideCopies'
import { snapshotStore } from './snapshot'
import { isMissing, statusOf } from './storageStatus'

export type Lock = <Result>(task: () => Promise<Result>) => Promise<Result>

/** A header's text is undefined if it cannot be read. */
type HeaderTexts = { inStore?: StoredText; inSnapshot?: StoredText }

/** Calls must not overlap, and a save replaces what was last read: the record store sees to both. */
export function createRecordStorage(device: KeyValueStore, copy: CopyStore) {
  const store = guardStore(device)
  const snapshots = snapshotStore(copy)
  const versions = earlierVersions(copy.isPurgeable ? store : copy)
  const stores = { store, copy, snapshots, versions }

  let loaded: LoadedRecord = {
    header: NO_HEADER,
    entries: new Map(),
    stored: new Map(),
    snapshot: 'behind',
    awaitsCopy: false
  }
  /** While the headers still read like this, nobody else has written. */
  let seen: HeaderTexts | undefined

  async function readHeaders(): Promise<HeaderTexts> {
    // Another browser tab's write reaches the snapshot at once, and this tab's view of the store a moment later.
    const [inStore, inSnapshot] = await Promise.all([
      store.read(HEADER_KEY).catch(() => undefined),
      snapshots.readHeaderText()
    ])
    return { inStore, inSnapshot }
  }

  async function load() {
    const areLevel = Promise.all([readHeaders(), versions.refresh()]).then(([headers]) => {
      seen = headers.inStore === headers.inSnapshot ? headers : undefined
      return !!seen
    })
    loaded = await loadRecord(stores, loaded, areLevel)
  }

  function noteWritten(record: LoadedRecord) {
    const text = JSON.stringify(record.header)
    if (record !== loaded)
      seen = { inStore: text, inSnapshot: record.snapshot === 'current' ? text : seen?.inSnapshot }
    loaded = record
  }

  async function repair() {
    seen = await readHeaders()
    await versions.refresh()
    loaded = await loadRecord(stores, loaded)
    noteWritten(await repairRecord(stores, loaded))
  }

  async function catchUp() {
    const { inStore, inSnapshot } = await readHeaders()
    if (!seen || inStore !== seen.inStore || inSnapshot !== seen.inSnapshot) await repair()
  }

  const record = () => recordOf(loaded.entries)

  async function save(next: WholeRecord, options: SaveOptions = {}) {
    if (store.unreadableKeys().length > 0) throw new RecordError('unreadable')
    const entries = entriesOf(next, loaded.entries)
    for (const [key, { value }] of entries)
      if (options.discardedKeys?.includes(key)) entries.set(key, entryOf(value))

    const keys = changedKeys(loaded.stored, entries)
    for (const key of keys) {
      // Damage changes a value without changing the header, and no text may be overwritten unseen.
      if ((await store.read(key)) === (loaded.stored.get(key)?.text ?? null)) continue
      await repair()
      return false
    }
    const isSame = keys.length === 0 && changedKeys(loaded.entries, entries).length === 0
    if (isSame && !options.endsUndoIn?.length) loaded = { ...loaded, entries }
    else noteWritten(await saveRecord(stores, loaded, entries, options))
    return true
  }

  async function get<Part extends RecordPart>(part: Part, degreeId?: string) {
    await catchUp()
    return valueIn(loaded.entries, part, degreeId)
  }

  async function saveValues(values: Partial<DegreeValues>, degreeId = FIRST_DEGREE_ID): Promise<void> {
    await catchUp()
    const degrees = record().degrees.map((old) => (old.id === degreeId ? { ...old, ...values } : old))
    if (!(await save({ ...record(), degrees }))) await saveValues(values, degreeId)
  }

  return {
    getExams: (degreeId?: string) => get('exams', degreeId),
    saveExams: (exams: DegreeValues['exams'], degreeId?: string) => saveValues({ exams }, degreeId),
    getProfile: (degreeId?: string) => get('profile', degreeId),
    saveProfile: (profile: DegreeValues['profile'], degreeId?: string) => saveValues({ profile }, degreeId),

    load,
    /** Reads the store and the snapshot in full, and makes them agree. */
    repair,
    /** Compares the two revisions, and reads the record again only if another tab has written. */
    catchUp,
    /** Resolves to false, having saved nothing, if the record had to be read again first. */
    save,
    record,
    versions,
    isComplete: () => !store.unreadableKeys().some((key) => isMissing(key, loaded)),
    undoEndedAt: (degreeId: string) => loaded.header.undoEndedAt[degreeId] ?? 0,
    getStatus: (degreeId: string) => statusOf(stores, loaded, degreeId),

    /** Gives up what the store could not read. What the snapshot holds of it stays. */
    dropUnreadable: () => store.dropUnreadable().then(repair),

    async getDamagedTexts(part: RecordPart, degreeId: string) {
      const key = keyOf(part, degreeId)
      const inPlace = loaded.stored.get(key)
      return [...new Set([...(await setAsideTexts(store, key)), ...(inPlace?.damaged ? [inPlace.text] : [])])]
    },

    async discardDamaged(part: RecordPart, degreeId: string) {
      const key = keyOf(part, degreeId)
      await load()
      await removeSetAside(store, key)
      if (!loaded.stored.get(key)?.damaged) return
      // Where the snapshot has the value, the text can go even if there is no room to put that value back.
      if (loaded.snapshot === 'current' && !loaded.entries.get(key)?.damaged)
        await store.remove([key]).then(repair)
      else await save(record(), { discardedKeys: [key] })
    }
  }
}

export type RecordStorage = ReturnType<typeof createRecordStorage>
