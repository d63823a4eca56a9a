import type { TFunction } from 'i18next'
import type { Degree } from '@/domain/degrees/degree'
import type { Finish } from '@/domain/degrees/finish'
import { sumsOf } from '@/domain/exams/statistics'
import type { Profile } from '@/domain/profile/profile'
import { leadingMeanText } from './figures'
import { joinDetails } from './sentence'

export const studiesText = (t: TFunction, { degreeType, faculty, university }: Profile) =>
  joinDetails(degreeType && t(`profile.degreeType.${degreeType}`), faculty ?? university)

/** No two degrees have the same name: where their profiles do not tell them apart, their numbers do. */
export function degreeName(t: TFunction, degrees: readonly Degree[], id: string) {
  const names = degrees.map(({ profile }) => studiesText(t, profile))
  const index = degrees.findIndex((degree) => degree.id === id)
  const name = names[index]
  const number = index + 1
  if (!name) return t('degrees.unnamed', { number })
  return names.filter((other) => other === name).length > 1 ? `${name} (${number})` : name
}

export const degreeFigures = (t: TFunction, { exams, plan }: Degree) =>
  joinDetails(t('common.credits', { count: sumsOf(exams).totalCredits }), leadingMeanText(t, exams, plan))

export const markText = (t: TFunction, { mark, lode }: Finish) =>
  lode ? t('graduation.lodeGoal') : String(mark)
