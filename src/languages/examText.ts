import type { TFunction } from 'i18next'
import { type ExamDetails, type ExamScore, gradeText, isSwitchedOff } from '@/domain/exams/exam'
import { dayText } from './dates'

export function resultText(t: TFunction, { resultKind, grade, lode }: Omit<ExamScore, 'credits'>) {
  return resultKind === 'grade' ? gradeText(grade!, lode) : t(`result.${resultKind}`)
}

export const dateText = (t: TFunction, { date, dateUnknown }: Pick<ExamDetails, 'date' | 'dateUnknown'>) =>
  dateUnknown ? t('form.noDate') : dayText(t, date)

export const detailsText = (t: TFunction, exam: ExamDetails) =>
  [
    dateText(t, exam),
    t('common.credits', { count: exam.credits }),
    ...(isSwitchedOff(exam) ? [t('common.notInAverage')] : [])
  ].join(' · ')

export const spokenExam = (t: TFunction, exam: ExamDetails) =>
  `${exam.name}, ${detailsText(t, exam)}, ${resultText(t, exam)}`
