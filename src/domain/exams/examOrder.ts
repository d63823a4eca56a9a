import { memoize } from '../memoize'
import type { Exam } from './exam'

function byDateThenCreation(a: Exam, b: Exam) {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1
  return 0
}

/** Exams of one date are ordered by `createdAt`, and then as they are stored, which a stable sort keeps. */
export const oldestFirst = memoize((exams: readonly Exam[]): readonly Exam[] =>
  exams.slice().sort(byDateThenCreation)
)

export const newestFirst = memoize((exams: readonly Exam[]): readonly Exam[] =>
  oldestFirst(exams).slice().reverse()
)

export const byCourseYear = memoize((exams: readonly Exam[]): readonly Exam[] =>
  newestFirst(exams)
    .slice()
    .sort((a, b) => b.courseYear - a.courseYear)
)
