import type { TFunction } from 'i18next'
import { type CalendarDay, daysBetween } from '@/domain/calendarDay'
import { type Attempt, outcomeOf } from '@/domain/exams/attempt'
import { type ExamDetails, gradeText } from '@/domain/exams/exam'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { answeredAttempts, awaitedDay, type nearSittings } from '@/domain/planned/sittings'
import { dayText } from './dates'
import { examDateText, resultText } from './examText'
import { joinDetails } from './sentence'

const ENGLISH_ORDINALS = ['th', 'st', 'nd', 'rd']

/** It is written here, since Hermes lacks the plural rules with which i18next would choose. */
function ordinalText(t: TFunction, position: number) {
  if (t('locale') === 'it') return `${position}°`
  const isTeen = Math.floor(position / 10) === 1
  return `${position}${(!isTeen && ENGLISH_ORDINALS[position % 10]) || 'th'}`
}

const markOf = ({ grade, lode }: Attempt) => (grade === null ? '' : gradeText(grade, !!lode))

function partText(t: TFunction, attempt: Attempt) {
  const passed = attempt.part ? t('sitting.namedPart', { part: attempt.part }) : t('sitting.was.part')
  return attempt.grade === null ? passed : `${passed} (${markOf(attempt)})`
}

/** A part that was passed belongs to the attempt that is going on, so only the sittings that ended one are counted. */
export function plannedDetails(t: TFunction, exam: PlannedExam) {
  const { date, credits, attempts } = exam
  const awaited = awaitedDay(exam)
  const parts = attempts.filter(({ outcome }) => outcome === 'part')
  const ended = answeredAttempts(exam).length - parts.length
  return joinDetails(
    awaited && t('sitting.awaited', { date: dayText(t, awaited) }),
    ...parts.map((part) => partText(t, part)),
    // After another sitting's words, a bare date would read as that one's.
    date &&
      (awaited || parts.length > 0 ? t('sitting.nextOn', { date: dayText(t, date) }) : dayText(t, date)),
    t('common.credits', { count: credits }),
    !exam.graded && t('common.notInAverage'),
    ended > 0 && t('sitting.attempt', { ordinal: ordinalText(t, ended + 1) })
  )
}

export function attemptText(t: TFunction, attempt: Attempt) {
  const outcome = outcomeOf(attempt)
  const grade = markOf(attempt) || t('sitting.ungradedResult')
  const text = outcome === 'part' ? partText(t, attempt) : t(`sitting.was.${outcome}`, { grade })
  return `${examDateText(t, attempt)}: ${text}`
}

export const recordedWords = (t: TFunction, exam: ExamDetails) => ({
  name: exam.name,
  date: examDateText(t, exam),
  credits: t('common.credits', { count: exam.credits }),
  result: resultText(t, exam)
})

export function sittingText(t: TFunction, date: CalendarDay, today: CalendarDay) {
  const count = daysBetween(today, date)
  if (count > 0) return t('sitting.ahead', { count })
  return t(count === 0 ? 'sitting.today' : 'sitting.past', { date: dayText(t, date) })
}

/** Tells of the near sittings beside the first, so that it hides none of them. It is empty if there are none. */
export function otherSittingsText(
  t: TFunction,
  { due, next }: ReturnType<typeof nearSittings>,
  today: CalendarDay
) {
  const [first] = next
  return joinDetails(
    due.length > 1 && t('sitting.moreDue', { count: due.length - 1 }),
    due.length > 0 && first && t('sitting.then', { name: first.name, count: daysBetween(today, first.date) }),
    next.length > 1 && t('sitting.moreThatDay', { count: next.length - 1 })
  )
}
