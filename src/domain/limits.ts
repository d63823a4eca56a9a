import { MAX_DEADLINES } from './deadlines/deadline'
import { DEGREE_PARTS, type DegreePart, type DegreeValues, MAX_DEGREES, plannedOf } from './degrees/degree'
import { MAX_ATTEMPTS } from './exams/attempt'
import { MAX_PLANNED } from './planned/plannedExam'
import { storedBytes, storedText } from './storedSize'

export const MAX_EXAMS = 5000

/** Android accepts a stored value above about 2 MB and can then never read it back. */
export const MAX_STORED_BYTES = 1_900_000

/** This is more than any export takes, so that every export can be imported again. */
export const MAX_FILE_MEGABYTES = 2
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024

/** This leaves room for the exams, the profiles and the plans, each at its limit. */
export const MAX_BACKUP_BYTES = 6 * 1024 * 1024

const MOST_BYTES_PER_CHARACTER = 3

type Degrees = readonly DegreeValues[]

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0)

const longest = (lists: (readonly unknown[])[]) => Math.max(...lists.map(({ length }) => length))

/** Exams count over all the degrees together, and the lists of a plan in each by itself. */
const COUNTS = [
  ['tooManyDegrees', MAX_DEGREES, (degrees) => degrees.length],
  ['tooManyExams', MAX_EXAMS, (degrees) => sum(degrees.map(({ exams }) => exams.length))],
  ['tooManyPlanned', MAX_PLANNED, (degrees) => longest(degrees.map(({ plan }) => plan.planned))],
  ['tooManyDeadlines', MAX_DEADLINES, (degrees) => longest(degrees.map(({ plan }) => plan.deadlines))],
  ['tooManyAttempts', MAX_ATTEMPTS, (degrees) => longest(plannedOf(degrees).map(({ attempts }) => attempts))]
] as const satisfies [string, max: number, count: (degrees: Degrees) => number][]

function growsTooLarge(before: object[], after: object[]) {
  if (after.every((value) => before.includes(value))) return false
  const characters = sum(after.map((value) => storedText(value).length))
  if (characters * MOST_BYTES_PER_CHARACTER <= MAX_STORED_BYTES) return false
  const bytes = sum(after.map(storedBytes))
  return bytes > MAX_STORED_BYTES && bytes > sum(before.map(storedBytes))
}

/** Returns the limit that a change would exceed, if any. What is over a limit already may still shrink. */
export function exceededLimit(before: Degrees, after: Degrees) {
  const counted = COUNTS.find(([, max, count]) => count(after) > Math.max(max, count(before)))
  if (counted) return counted[0]
  const partsOf = (degrees: Degrees, part: DegreePart) => degrees.map((degree) => degree[part])
  const isTooLarge = DEGREE_PARTS.some((part) => growsTooLarge(partsOf(before, part), partsOf(after, part)))
  return isTooLarge ? 'tooManyBytes' : null
}
