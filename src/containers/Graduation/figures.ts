import type { TFunction } from 'i18next'
import { GRADE_RANGE, gradeText } from '@/domain/exams/exam'
import type { Forecast } from '@/domain/graduation/forecast'
import type { Mark } from '@/domain/graduation/mark'
import { leadingStats, type Plan } from '@/domain/graduation/plan'
import type { Verdict } from '@/domain/graduation/verdict'
import { figureText } from '@/languages/graduationText'

export type FigureName = 'mean' | 'start' | 'final' | 'withAll18' | 'withAllLode' | 'needed' | 'short'

export type Figure = {
  name: FigureName
  label: string
  text: string
  mark: Mark | null
  /** It assumes this grade in every open exam. */
  openGrade?: string
}

/** Rules that change the mean give it another name than Home's. */
const meanLabel = (t: TFunction, plan: Plan) =>
  plan.rules.lodeValue === GRADE_RANGE.max && plan.rules.dropCount === 0
    ? t(`stats.${leadingStats(plan).mean}`)
    : t('graduation.courseMean')

export const recordedFigures = (
  t: TFunction,
  { current }: Forecast,
  plan: Plan
): [mean: Figure, start: Figure] => [
  { name: 'mean', label: meanLabel(t, plan), text: figureText(t, current?.mean), mark: current },
  { name: 'start', label: t('graduation.start'), text: figureText(t, current?.start), mark: current }
]

export function rangeFigures(t: TFunction, { open }: Forecast): Figure[] {
  if (!open) return []
  const grades = {
    withAll18: gradeText(GRADE_RANGE.min, false),
    withAllLode: gradeText(GRADE_RANGE.max, true)
  }
  return (['withAll18', 'withAllLode'] as const).map((name) => ({
    name,
    label: t(`graduation.${name}`),
    text: String(open[name].final),
    mark: open[name],
    openGrade: grades[name]
  }))
}

export function verdictFigure(
  t: TFunction,
  { kind, average, wholeGrade, mark }: Verdict,
  text: string
): Figure {
  if (wholeGrade)
    return { name: 'needed', label: t('graduation.grade'), text, mark: wholeGrade.mark, openGrade: text }
  if (average !== null) return { name: 'needed', label: t('graduation.needed'), text, mark, openGrade: text }
  if (kind === 'met' || kind === 'missed') return { name: 'final', label: t('graduation.final'), text, mark }
  return { name: 'short', label: t('graduation.short'), text, mark, openGrade: String(GRADE_RANGE.max) }
}
