import type { Exam, ExamDetails } from './exam'
import { memoize } from './memoize'
import { fold } from './text'

const foldedName = memoize((exam: Exam) => fold(exam.name))

export function searchByName(exams: readonly Exam[], query: string): readonly Exam[] {
  const wanted = fold(query)
  return wanted === '' ? exams : exams.filter((exam) => foldedName(exam).includes(wanted))
}

/** Whether an exam other than `ownId` has this name and date. */
export function hasNamesake(
  exams: readonly Exam[],
  { name, date }: Pick<Exam, 'name' | 'date'>,
  ownId: string
) {
  const wanted = fold(name)
  return exams.some((exam) => exam.date === date && exam.id !== ownId && foldedName(exam) === wanted)
}

const fingerprint = (exam: ExamDetails) =>
  JSON.stringify([
    exam.name,
    exam.date,
    exam.credits,
    exam.grade ?? exam.resultKind,
    exam.lode,
    exam.courseYear,
    exam.examType,
    exam.notes
  ])

/** Leaves out incoming exams that are already recorded. Each recorded exam accounts for one, so a twin is kept. */
export function notYetRecorded(incoming: readonly ExamDetails[], recorded: readonly ExamDetails[]) {
  const unmatched = new Map<string, number>()
  for (const key of recorded.map(fingerprint)) unmatched.set(key, (unmatched.get(key) ?? 0) + 1)
  return incoming.filter((exam) => {
    const key = fingerprint(exam)
    const left = unmatched.get(key) ?? 0
    if (left > 0) unmatched.set(key, left - 1)
    return left === 0
  })
}
