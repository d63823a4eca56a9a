// Reads and saves every degree at once, on top of the storage of single values.
import { type BackupLog, EMPTY_BACKUP_LOG } from '@/domain/backups/backupLog'
import {
  type Degree,
  DEGREE_PARTS,
  EMPTY_DEGREE,
  FIRST_DEGREE_ID,
  isDegreeEmpty
} from '@/domain/degrees/degree'
import { type DegreeList, FIRST_LIST, goneIds, listedIds, withEntries } from '@/domain/degrees/degreeList'
import type { RecordPart, RecordValues } from './formats'
import type { RecordStorage, SaveOptions, Write } from './recordStorage'

export type WholeRecord = { degrees: readonly Degree[]; degreeList: DegreeList; backupLog: BackupLog }

export const EMPTY_RECORD: WholeRecord = {
  degrees: [{ id: FIRST_DEGREE_ID, ...EMPTY_DEGREE }],
  degreeList: FIRST_LIST,
  backupLog: EMPTY_BACKUP_LOG
}

const idsOf = (degrees: readonly Degree[]) => degrees.map(({ id }) => id)

const isSameList = <Item>(a: readonly Item[], b: readonly Item[]) =>
  a.length === b.length && a.every((item, index) => item === b[index])

/** `degrees`, with the objects of `known` for all that is unchanged, so that it is not drawn again and Undo can tell. */
export function reusing(known: readonly Degree[], degrees: readonly Degree[]) {
  const isSame = (a: Degree, b: Degree) => a.id === b.id && DEGREE_PARTS.every((part) => a[part] === b[part])
  const reused = degrees.map((degree) => known.find((other) => isSame(other, degree)) ?? degree)
  return isSameList(reused, known) ? known : reused
}

/** The first of the wanted degrees that there is, or else the newest. */
export const idToOpen = (ids: readonly string[], ...wanted: string[]) =>
  wanted.find((id) => ids.includes(id)) ?? ids.at(-1)!

/** A value that cannot be read stays as it was `known`, and gives the `failure`. */
export async function readRecord(storage: RecordStorage, known: WholeRecord) {
  let failure: unknown
  const get = <Part extends RecordPart>(part: Part, fallback: RecordValues[Part], degreeId?: string) =>
    storage.get(part, degreeId).catch((error: unknown) => {
      failure ??= error
      return fallback
    })

  async function readDegree(id: string): Promise<Degree> {
    const degree = known.degrees.find((other) => other.id === id) ?? EMPTY_DEGREE
    const values = await Promise.all(
      DEGREE_PARTS.map(async (part) => ({ [part]: await get(part, degree[part], id) }))
    )
    return Object.assign({ id }, ...values)
  }

  const [degreeList, backupLog, storedIds] = await Promise.all([
    get('degreeList', known.degreeList),
    get('backupLog', known.backupLog),
    storage.getDegreeIds()
  ])
  const listed = listedIds(degreeList)
  // The list is never the only way to a degree: one that it has lost is found by its values.
  const unlisted = storedIds.filter((id) => ![...listed, ...goneIds(degreeList)].includes(id))
  const found = await Promise.all([...listed, ...unlisted].map(readDegree))
  const degrees = found.filter((degree) => listed.includes(degree.id) || !isDegreeEmpty(degree))
  return { record: { degrees: reusing(known.degrees, degrees), degreeList, backupLog }, failure }
}

export type RecordChange = SaveOptions & {
  degrees: readonly Degree[]
  /** The degree for the next start to open. */
  openId?: string
  backupLog?: BackupLog
  /** Writes every value, and not only those that differ. */
  rewritesAll?: boolean
}

function listAfter({ degrees, degreeList }: WholeRecord, change: RecordChange) {
  const [were, are] = [idsOf(degrees), idsOf(change.degrees)]
  const openId = change.openId ?? degreeList.openId
  const isUpToDate = isSameList(were, are) && isSameList(listedIds(degreeList), are)
  if (isUpToDate && openId === degreeList.openId) return degreeList
  return { ...withEntries(degreeList, are, [...were, ...goneIds(degreeList)]), openId }
}

/**
 * Saves all of a change or none of it, and brings the list up to date with the degrees.
 * One that is dropped is at first only marked as gone, which takes no room.
 */
export async function saveRecord(
  storage: RecordStorage,
  before: WholeRecord,
  change: RecordChange
): Promise<WholeRecord> {
  const writes: Write[] = []
  for (const degree of change.degrees) {
    const old = before.degrees.find(({ id }) => id === degree.id)
    for (const part of DEGREE_PARTS) {
      // A save replaces what was last read, and an id may come back from a backup.
      if (!old) await storage.get(part, degree.id)
      if (change.rewritesAll || degree[part] !== old?.[part])
        writes.push({ part, degreeId: degree.id, value: degree[part] })
    }
  }
  const once = { degreeList: listAfter(before, change), backupLog: change.backupLog ?? before.backupLog }
  for (const part of ['degreeList', 'backupLog'] as const)
    if (once[part] !== before[part]) writes.push({ part, degreeId: FIRST_DEGREE_ID, value: once[part] })

  await storage.save(writes, change)
  return clearGone(storage, { ...once, degrees: reusing(before.degrees, change.degrees) })
}

/** Clears the values of deleted degrees. What fails waits for the next change or start. */
async function clearGone(storage: RecordStorage, record: WholeRecord): Promise<WholeRecord> {
  const gone = goneIds(record.degreeList)
  if (gone.length === 0) return record
  const degreeList = withEntries(record.degreeList, listedIds(record.degreeList), [])
  try {
    for (const id of gone) await storage.clearDegree(id)
    await storage.save([{ part: 'degreeList', degreeId: FIRST_DEGREE_ID, value: degreeList }])
    return { ...record, degreeList }
  } catch {
    return record
  }
}
