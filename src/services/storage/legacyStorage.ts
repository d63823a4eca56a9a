// Reads what releases 1.0.0 to 1.2.0 left: a journal, a stamp beside each value, and a second copy of each value.
import { listedIds } from '@/domain/degrees/degreeList'
import { isObject } from '@/domain/validation'
import { type Entries, entryOf, parseEntries, valueIn } from './entries'
import { PARTS } from './formats'
import { NO_HEADER } from './header'
import { keyOf, keysOfDegree } from './keys'
import type { StoredText, TextStore } from './keyValueStore'
import { withoutPassed } from './migrations'
import type { Snapshot } from './snapshot'

const JOURNAL = 'journal:v1'
const STAGED = 'journal:v1:staged:'
const NO_VALUE = 'journal:v1:no-value'

/** `unshared` names the writes that the copy missed, and `shared` those that it has taken in since. */
type Stamp = { revision: number; unshared?: object; shared?: string[]; incomplete?: boolean }

/** Release 1.1.0 stored the revision alone. A missing stamp is older than any. */
function parseStamp(text: StoredText = null): Stamp {
  try {
    const json: unknown = JSON.parse(text ?? '')
    return isObject(json) ? (json as Stamp) : { revision: Number(json) }
  } catch {
    return { revision: -1 }
  }
}

const stampKey = (key: string) => `${key}:revision`
const isStampKey = (key: string) => key.endsWith(':v1:revision')
const isJournalKey = (key: string) => key.startsWith(JOURNAL)

const readAll = (from: TextStore, keys: readonly string[]) =>
  Promise.all(keys.map(async (key) => [key, await from.read(key)] as const))

/** While the journal's key existed, each staged text counted in place of its key's. */
async function readThroughJournal(store: TextStore, { header, entries }: Snapshot) {
  const texts = new Map<string, StoredText>([...entries].map(([key, { text }]) => [key, text]))
  const keys = await store.keys().catch((): string[] => [])
  const isOpen = header === NO_HEADER && keys.includes(JOURNAL)
  const stamps = keys.filter((key) => isStampKey(key) && !isJournalKey(key))
  for (const key of [...stamps, ...keys.filter((key) => isOpen && key.startsWith(STAGED))]) {
    const text = await store.read(key).catch(() => null)
    texts.set(key.replace(STAGED, ''), text === NO_VALUE ? null : text)
  }
  return texts
}

/** Finds the values of the old copy that the store lacks, and whether the store has changed any of them too. */
async function readCopy(copy: TextStore, texts: Map<string, StoredText>, { header, entries }: Snapshot) {
  const list = valueIn(parseEntries(await readAll(copy, [keyOf('degreeList')])), 'degreeList')
  const keys = [...PARTS.map((part) => keyOf(part)), ...listedIds(list).flatMap(keysOfDegree)]
  const copied = parseEntries(await readAll(copy, [...new Set([...keys, ...entries.keys()])]), entries)
  let hasDiverged = false
  for (const [key, entry] of copied) {
    const stored = entries.get(key)
    const stamp = parseStamp(texts.get(stampKey(key)))
    const copyStamp = parseStamp(await copy.read(stampKey(key)))
    const isBroken = stored ? stored.damaged : header === NO_HEADER
    const isLost = isBroken || stamp.incomplete || header.forkedFrom?.wasIncomplete
    const isAhead = !entry.damaged && copyStamp.revision > Math.max(stamp.revision, 0)
    const hasOwnChanges = Object.keys(stamp.unshared ?? {}).some((id) => !copyStamp.shared?.includes(id))
    if (entry === stored || !(isLost || isAhead)) copied.delete(key)
    else hasDiverged ||= hasOwnChanges || header !== NO_HEADER
  }
  return { entries: new Map([...entries, ...copied]), hasDiverged }
}

/** Finishes what those releases could leave half done: deleting a degree, and passing a planned exam. */
function withoutLeftovers(old: Entries): Entries {
  const entries = new Map(old)
  const list = valueIn(old, 'degreeList')
  const gone = list.entries.filter(({ state }) => state !== 'listed')
  for (const key of gone.flatMap(({ id }) => keysOfDegree(id))) entries.delete(key)
  const listed = list.entries.filter((entry) => !gone.includes(entry))
  if (gone.length > 0) entries.set(keyOf('degreeList'), entryOf({ ...list, entries: listed }))

  const plan = valueIn(entries, 'plan')
  const toTake = withoutPassed(plan, valueIn(entries, 'exams'))
  return toTake === plan ? entries : entries.set(keyOf('plan'), entryOf(toTake))
}

/**
 * Gives the store and the old copy as two whole records, for a device that has no snapshot yet.
 * The snapshot is null unless the two have diverged, and undefined if there is no `copy` that can be read.
 */
export async function readLegacyStorage(store: TextStore, copy: TextStore | null, stored: Snapshot) {
  const { header } = stored
  const texts = await readThroughJournal(store, stored)
  const entries = parseEntries([...texts], stored.entries)
  const copied = copy && (await readCopy(copy, texts, { header, entries }).catch(() => null))
  const own = copied && !copied.hasDiverged ? copied.entries : entries
  const inStore = { header, entries: header === NO_HEADER ? withoutLeftovers(own) : own }
  if (!copied?.hasDiverged) return { inStore, snapshot: copied ? null : undefined }
  const snapshot = { header: { ...NO_HEADER, id: 'legacy' }, entries: withoutLeftovers(copied.entries) }
  return { inStore, snapshot }
}

/** The stamps stay for as long as the old copy does, since only they tell whether it is ahead. */
export async function removeLegacyStorage(store: TextStore, copy: TextStore | null) {
  const copied = (await copy?.keys())?.filter((key) => /[:-]v1\b/.test(key))
  if (copied?.length) await copy?.remove(copied)
  await store.remove((await store.keys()).filter((key) => isJournalKey(key) || (copy && isStampKey(key))))
}
