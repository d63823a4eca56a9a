import type { TFunction } from 'i18next'
import { type ExamDetails, type ExamScore, gradeText, isSwitchedOff } from '@/domain/exams/exam'
import { dayText } from './dates'
import { joinDetails } from './sentence'

export function resultText(t: TFunction, { resultKind, grade, lode }: Omit<ExamScore, 'credits'>) {
  return resultKind === 'grade' ? gradeText(grade!, lode) : t(`result.${resultKind}`)
}

export const examDateText = (
  t: TFunction,
  { date, dateUnknown }: Pick<ExamDetails, 'date' | 'dateUnknown'>
) => (dateUnknown ? t('form.noDate') : dayText(t, date))

/** A row of an import may still lack its credits. */
export type ListedExam = Omit<ExamDetails, 'credits'> & { credits: number | null }

export const detailsText = (t: TFunction, exam: ListedExam) =>
  joinDetails(
    examDateText(t, exam),
    exam.credits === null ? t('import.noCredits') : t('common.credits', { count: exam.credits }),
    isSwitchedOff(exam) && t('common.notInAverage')
  )

export const spokenExam = (t: TFunction, exam: ExamDetails) =>
  `${exam.name}, ${detailsText(t, exam)}, ${resultText(t, exam)}`
