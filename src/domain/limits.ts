import { MAX_DEADLINES } from './deadlines/deadline'
import type { Exam } from './exams/exam'
import { MAX_ATTEMPTS, MAX_PLANNED, type Plan } from './graduation/plan'
import { storedBytes, storedText } from './storedSize'

export const MAX_EXAMS = 5000

/** Android accepts a stored value above about 2 MB and can then never read it back. */
export const MAX_STORED_BYTES = 1_900_000

/** Above the size of any export, so that every export can be imported again. */
export const MAX_FILE_MEGABYTES = 2
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024

/** Room for the exams, the profile and the plan, each at its limit. */
export const MAX_BACKUP_BYTES = 6 * 1024 * 1024

const MOST_BYTES_PER_CHARACTER = 3

export type Limit =
  'tooManyExams' | 'tooManyPlanned' | 'tooManyAttempts' | 'tooManyDeadlines' | 'tooManyBytes'

type Values = { exams?: readonly Exam[]; plan?: Plan } & Record<string, object | undefined>

function growsTooLarge(before: object | undefined, after: object) {
  if (storedText(after).length * MOST_BYTES_PER_CHARACTER <= MAX_STORED_BYTES) return false
  const bytes = storedBytes(after)
  return bytes > MAX_STORED_BYTES && (!before || bytes > storedBytes(before))
}

/** The limit that changing stored values would pass, if any. What is over a limit already may still shrink. */
export function passedLimit(before: Values, changes: Values): Limit | null {
  const outgrows = (limit: number, was?: readonly unknown[], is: readonly unknown[] = []) =>
    is.length > Math.max(limit, was?.length ?? 0)
  if (outgrows(MAX_EXAMS, before.exams, changes.exams)) return 'tooManyExams'
  if (outgrows(MAX_PLANNED, before.plan?.planned, changes.plan?.planned)) return 'tooManyPlanned'
  if (changes.plan?.planned.some(({ attempts }) => attempts.length > MAX_ATTEMPTS)) return 'tooManyAttempts'
  if (outgrows(MAX_DEADLINES, before.plan?.deadlines, changes.plan?.deadlines)) return 'tooManyDeadlines'
  return Object.entries(changes).some(([part, value]) => value && growsTooLarge(before[part], value))
    ? 'tooManyBytes'
    : null
}
