import { type CalendarDay, compareDays } from '../calendarDay'
import type { Exam } from '../exams/exam'
import { oldestFirst } from '../exams/examOrder'
import { creditsOf } from '../graduation/plannedExams'
import type { Deadline } from './deadline'
import { whyNotCounted } from './progress'

/** The total after a day on which an exam was passed, or the total that meets a deadline on its last day. */
export type CreditPoint = { date: CalendarDay; total: number; deadline?: Deadline }

/** A deadline's credits come on top of those that it does not count. */
const totalThatMeets = (deadline: Deadline, exams: readonly Exam[]) =>
  deadline.credits +
  creditsOf(exams.filter((exam) => exam.date <= deadline.by && whyNotCounted(deadline, exam)))

const needsDates = (deadline: Deadline, exams: readonly Exam[]) =>
  exams.some((exam) => whyNotCounted(deadline, exam) === 'undated')

/** In date order. A deadline has no point while its total depends on an unknown date. */
export function creditSeriesOf(exams: readonly Exam[], deadlines: readonly Deadline[]): CreditPoint[] {
  const totals = new Map<CalendarDay, number>()
  let sum = 0
  for (const { date, credits } of oldestFirst(exams)) totals.set(date, (sum += credits))
  return [
    ...[...totals].map(([date, total]) => ({ date, total })),
    ...deadlines
      .filter((deadline) => !needsDates(deadline, exams))
      .map((deadline) => ({ date: deadline.by, total: totalThatMeets(deadline, exams), deadline }))
  ].sort((a, b) => compareDays(a.date, b.date))
}
