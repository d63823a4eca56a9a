import { type CalendarDay, compareDays, daysBetween } from '../calendarDay'
import type { Exam } from '../exams/exam'
import { creditsOf, type ExamLists } from '../planned/plannedExam'
import { awaitedDay, soonestFirst } from '../planned/sittings'
import type { Deadline } from './deadline'

const isWithin = ({ from, by }: Deadline, day: CalendarDay) => day <= by && (from === null || day >= from)

/** Tells whether some of the days up to `latest` are within the deadline and others are not. */
const dependsOnDay = ({ from, by }: Deadline, latest: CalendarDay) =>
  from === null ? latest > by : latest >= from

export function whyNotCounted(deadline: Deadline, { date, dateUnknown, resultKind }: Exam) {
  const needsDate = dateUnknown && dependsOnDay(deadline, date)
  if (!needsDate && !isWithin(deadline, date)) return 'outside'
  if (resultKind === 'riconosciuto' && !deadline.countsRecognised) return 'recognised'
  return needsDate ? 'undated' : null
}

export function progressOf(deadline: Deadline, { exams, planned }: ExamLists, today: CalendarDay) {
  const counted = exams.filter((exam) => !whyNotCounted(deadline, exam))
  const earned = creditsOf(counted)
  const undated = exams.filter((exam) => whyNotCounted(deadline, exam) === 'undated')
  // A result that is awaited will count on the day of its sitting, whatever later date the exam has.
  const sittings = soonestFirst(planned).flatMap((exam) => {
    const date = [awaitedDay(exam), exam.date].find((day) => day && isWithin(deadline, day))
    return date ? [{ ...exam, date }] : []
  })
  return {
    deadline,
    counted,
    earned,
    missing: Math.max(0, deadline.credits - earned),
    /** These are the exams that may count or not, depending on a date that nobody gave. */
    undated,
    /** This is what is missing even if all of those count. */
    missingAtLeast: Math.max(0, deadline.credits - earned - creditsOf(undated)),
    /** It is 0 on the last day, and negative after it. */
    daysLeft: daysBetween(today, deadline.by),
    sittings,
    pastSittings: sittings.filter(({ date }) => date < today).length,
    sittingCredits: creditsOf(sittings)
  }
}

export type Progress = ReturnType<typeof progressOf>

/** The running ones come first, the nearest first. Those that are over follow, the latest first. */
export function inOrderOfUrgency(deadlines: readonly Deadline[], today: CalendarDay) {
  const sorted = [...deadlines].sort((a, b) => compareDays(a.by, b.by))
  return [...sorted.filter(({ by }) => by >= today), ...sorted.filter(({ by }) => by < today).reverse()]
}

/** `covered` means that the planned sittings would meet it, and `undecided` that unknown dates might. */
export function standingOf({ missing, missingAtLeast, sittingCredits }: Progress) {
  if (missing === 0) return 'met'
  if (sittingCredits >= missing) return 'covered'
  return sittingCredits >= missingAtLeast ? 'undecided' : 'uncovered'
}

/** Returns the nearest running deadline that is not met, and the latest that passed unmet and has not been dismissed. */
export function unmetDeadlines(deadlines: readonly Deadline[], lists: ExamLists, today: CalendarDay) {
  const unmet = inOrderOfUrgency(deadlines, today)
    .map((deadline) => progressOf(deadline, lists, today))
    .filter(({ missing }) => missing > 0)
  return {
    running: unmet.find(({ daysLeft }) => daysLeft >= 0),
    over: unmet.find(({ daysLeft, deadline }) => daysLeft < 0 && !deadline.dismissed)
  }
}
