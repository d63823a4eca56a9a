import type { BackupLog } from '@/domain/backups/backupLog'
import { type Degree, DEGREE_PARTS, isDegreeEmpty } from '@/domain/degrees/degree'
import { type DegreeList, listedIds } from '@/domain/degrees/degreeList'
import { memoize } from '@/domain/memoize'
import { storedText } from '@/domain/storedSize'
import { FORMATS, type RecordPart, type RecordValues, type Salvage } from './formats'
import { degreeIdOf, keyOf, partOf } from './keys'
import type { StoredText } from './keyValueStore'
import { withoutRecognised } from './migrations'

export type WholeRecord = { degrees: readonly Degree[]; degreeList: DegreeList; backupLog: BackupLog }

export type Entry = Salvage<object> & { text: string }
export type Entries = ReadonlyMap<string, Entry>

export const entryOf = (value: object): Entry => ({ value, text: storedText(value), damaged: false })

function parseEntry(part: RecordPart, text: string): Entry {
  try {
    return { ...FORMATS[part].load(JSON.parse(text)), text }
  } catch {
    return { value: FORMATS[part].empty, damaged: true, text }
  }
}

/** A text that is `known` keeps its objects, so that nothing is parsed or rendered again. */
export function parseEntries(texts: (readonly [key: string, text: StoredText])[], ...known: Entries[]) {
  const entries = new Map<string, Entry>()
  for (const [key, text] of texts) {
    const part = partOf(key)
    const same = known.map((other) => other.get(key)).find((entry) => entry?.text === text)
    if (part && text !== null) entries.set(key, same ?? parseEntry(part, text))
  }
  return entries
}

export const hasDamage = (entries: Entries) => [...entries.values()].some(({ damaged }) => damaged)

export const changedKeys = (a: Entries, b: Entries) =>
  [...new Set([...a.keys(), ...b.keys()])].filter((key) => a.get(key)?.text !== b.get(key)?.text)

export const valueIn = <Part extends RecordPart>(entries: Entries, part: Part, degreeId?: string) =>
  (entries.get(keyOf(part, degreeId))?.value ?? FORMATS[part].empty) as RecordValues[Part]

export const recordOf = memoize((entries: Entries): WholeRecord => {
  const degreeList = valueIn(entries, 'degreeList')
  const listed = listedIds(degreeList)
  // The list is never the only way to a degree: one that it has lost is found by its keys.
  const degrees = [...new Set([...listed, ...[...entries.keys()].map(degreeIdOf)])]
    .map((id) => ({
      id,
      exams: valueIn(entries, 'exams', id),
      profile: valueIn(entries, 'profile', id),
      plan: withoutRecognised(valueIn(entries, 'plan', id), valueIn(entries, 'exams', id))
    }))
    .filter((degree) => listed.includes(degree.id) || !isDegreeEmpty(degree))
  return { degrees, degreeList, backupLog: valueIn(entries, 'backupLog') }
})

/** An unchanged value keeps its entry from `before`, and one that has always been empty gets none. */
export function entriesOf({ degrees, degreeList, backupLog }: WholeRecord, before: Entries) {
  const entries = new Map<string, Entry>()
  function add(part: RecordPart, value: object, degreeId?: string) {
    const key = keyOf(part, degreeId)
    const old = before.get(key)
    if (old || storedText(value) !== storedText(FORMATS[part].empty))
      entries.set(key, old?.value === value ? old : entryOf(value))
  }
  for (const degree of degrees) for (const part of DEGREE_PARTS) add(part, degree[part], degree.id)
  add('degreeList', degreeList)
  add('backupLog', backupLog)
  return entries
}

/** Counts the degrees, exams and deadlines, so a change that lowers it has deleted something. */
export const itemCount = (entries: Entries) =>
  recordOf(entries).degrees.reduce(
    (sum, { exams, plan }) => sum + 1 + exams.length + plan.planned.length + plan.deadlines.length,
    0
  )
