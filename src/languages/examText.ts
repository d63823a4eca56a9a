import { type ExamDetails, type ExamScore, gradeText, isSwitchedOff } from '@/domain/exam'
import { dayText } from './dates'
import { i18n } from './i18n'

export function resultText({ resultKind, grade, lode }: ExamScore) {
  return resultKind === 'grade' ? gradeText(grade!, lode) : i18n.t(`result.${resultKind}`)
}

export const detailsText = (exam: ExamDetails) =>
  [
    dayText(exam.date),
    i18n.t('common.credits', { count: exam.credits }),
    ...(isSwitchedOff(exam) ? [i18n.t('common.notInAverage')] : [])
  ].join(' · ')

export const spokenExam = (exam: ExamDetails) => `${exam.name}, ${detailsText(exam)}, ${resultText(exam)}`
