import { type ExamDetails, type ExamScore, gradeText } from '@/domain/exam'
import { dayText } from './dates'
import { i18n } from './i18n'

export function resultText({ resultKind, grade, lode }: ExamScore) {
  return resultKind === 'grade' ? gradeText(grade!, lode) : i18n.t(`result.${resultKind}`)
}

export const dateAndCredits = ({ date, credits }: ExamDetails) =>
  `${dayText(date)} · ${i18n.t('common.credits', { count: credits })}`
