import { type ExamDetails, type ExamScore, gradeText, isSwitchedOff } from '@/domain/exams/exam'
import { memoize } from '@/domain/memoize'
import { dayText } from './dates'
import { i18n } from './i18n'

export function resultText({ resultKind, grade, lode }: ExamScore) {
  return resultKind === 'grade' ? gradeText(grade!, lode) : i18n.t(`result.${resultKind}`)
}

const writeDetails = (exam: ExamDetails) =>
  [
    dayText(exam.date),
    i18n.t('common.credits', { count: exam.credits }),
    ...(isSwitchedOff(exam) ? [i18n.t('common.notInAverage')] : [])
  ].join(' · ')

let knownDetails = memoize(writeDetails)
i18n.on('languageChanged', () => (knownDetails = memoize(writeDetails)))

/** Written once for each exam, as a row needs it twice and comes back with every search. */
export const detailsText = (exam: ExamDetails) => knownDetails(exam)

export const spokenExam = (exam: ExamDetails) => `${exam.name}, ${detailsText(exam)}, ${resultText(exam)}`
