import type { TFunction } from 'i18next'
import { GRADE_RANGE, gradeText } from '@/domain/exams/exam'
import type { Forecast } from '@/domain/graduation/forecast'
import type { Mark } from '@/domain/graduation/mark'
import { leadingStats, type Plan } from '@/domain/graduation/plan'
import { HIGHEST_AVERAGE } from '@/domain/graduation/search'
import { decimalText } from '@/languages/figures'
import { figureText, finalText, neededText } from '@/languages/graduationText'

export type FigureName = 'mean' | 'start' | 'final' | 'withAll18' | 'withAllLode' | 'needed'

export type Figure = {
  name: FigureName
  label: string
  text: string
  /** The working behind it. Null while there is nothing to work from. */
  mark: Mark | null
  /** The grade that it assumes in every open exam. */
  openGrade?: string
}

export function figureOf(
  t: TFunction,
  name: FigureName,
  { current, final, open, needed }: Forecast,
  plan: Plan
): Figure {
  const label = t(name === 'mean' ? `stats.${leadingStats(plan).mean}` : `graduation.${name}`)
  const ofMark = (mark: Mark | null = null) => ({ name, label, mark, text: finalText(mark) })
  switch (name) {
    case 'mean':
    case 'start':
      return { ...ofMark(current), text: figureText(t, current?.[name]) }
    case 'final':
      return ofMark(final)
    case 'withAll18':
      return { ...ofMark(open?.withAll18), openGrade: gradeText(GRADE_RANGE.min, false) }
    case 'withAllLode':
      return { ...ofMark(open?.withAllLode), openGrade: gradeText(GRADE_RANGE.max, true) }
    case 'needed':
      return {
        ...ofMark(needed?.mark),
        text: neededText(t, needed),
        openGrade: decimalText(t, needed?.average ?? HIGHEST_AVERAGE)
      }
  }
}
