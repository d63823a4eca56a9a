import type { TFunction } from 'i18next'
import { GRADE_RANGE, gradeText } from '@/domain/exams/exam'
import { type Forecast, openQuestion } from '@/domain/graduation/forecast'
import type { Mark } from '@/domain/graduation/mark'
import { leadingStats, type Plan } from '@/domain/graduation/plan'
import { figureText, finalText } from '@/languages/graduationText'
import { verdictFigure } from '@/languages/verdictText'

export type FigureName = 'mean' | 'start' | 'final' | 'withAll18' | 'withAllLode' | 'needed' | 'short'

export type Figure = {
  name: FigureName
  label: string
  text: string
  /** The working behind it. Null while there is nothing to work from. */
  mark: Mark | null
  /** The grade that it assumes in every open exam. */
  openGrade?: string
}

/** Rules that change the mean give it another name than Home's. */
const meanLabel = (t: TFunction, plan: Plan) =>
  plan.rules.lodeValue === GRADE_RANGE.max && plan.rules.dropCount === 0
    ? t(`stats.${leadingStats(plan).mean}`)
    : t('graduation.courseMean')

/** Every figure that the forecast has. The verdict's own, if there is one, is the first. */
export function figuresOf(t: TFunction, { current, final, open, verdict }: Forecast, plan: Plan): Figure[] {
  const ofMark = (name: 'final' | 'withAll18' | 'withAllLode', mark: Mark | null, openGrade?: string) => ({
    name,
    label: t(`graduation.${name}`),
    text: finalText(mark),
    mark,
    openGrade
  })
  const recorded: Figure[] = [
    { name: 'mean', label: meanLabel(t, plan), text: figureText(t, current?.mean), mark: current },
    { name: 'start', label: t('graduation.start'), text: figureText(t, current?.start), mark: current }
  ]
  const outcomes = open
    ? [
        ofMark('withAll18', open.withAll18, gradeText(GRADE_RANGE.min, false)),
        ofMark('withAllLode', open.withAllLode, gradeText(GRADE_RANGE.max, true))
      ]
    : [ofMark('final', final)]
  if (!verdict) return [...recorded, ...outcomes]

  const { mark, average, pointsShort } = verdict
  const answer = { ...verdictFigure(t, verdict, plan.rules), mark }
  if (average !== null)
    return [{ ...answer, name: 'needed', openGrade: answer.text }, ...recorded, ...outcomes]
  if (open)
    return [{ ...answer, name: 'short', openGrade: String(GRADE_RANGE.max) }, ...recorded, ...outcomes]
  const short: Figure = { name: 'short', label: t('graduation.short'), text: String(pointsShort), mark }
  return [{ ...answer, name: 'final' }, ...recorded, ...(pointsShort > 0 ? [short] : [])]
}

/** The figure that leads the page: the starting mark until there is an answer. */
export function leadingFigure(figures: Figure[], forecast: Forecast, plan: Plan) {
  const name = openQuestion(forecast, plan) ? 'start' : forecast.verdict ? undefined : 'final'
  return figures.find((figure) => figure.name === name) ?? figures[0]!
}
