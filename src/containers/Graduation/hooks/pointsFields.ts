import type { TFunction } from 'i18next'
import { sumsOf } from '@/domain/exams/statistics'
import { passedUngraded } from '@/domain/graduation/degreeCredits'
import { GOAL_RANGE, type PlanPoints, POINTS_RANGE, UNGRADED_RANGE } from '@/domain/graduation/plan'
import { readPoints } from '@/domain/graduation/points'
import { pointsText } from '@/languages/graduationText'
import { record } from '@/store/record'
import type { RecordState } from '@/store/recordQueue'

export type PointsValue = PlanPoints[keyof PlanPoints]

/** How one of the goal's fields reads, shows and saves its value. `read` gives undefined for text that is not valid. */
export function pointsField(t: TFunction, field: keyof PlanPoints, { exams, plan, profile }: RecordState) {
  const stored = plan[field]
  if (field !== 'ungradedCredits')
    return {
      stored,
      text: stored === 0 ? '' : pointsText(t, stored),
      invalid:
        field === 'goal'
          ? t('graduation.errors.goal', GOAL_RANGE)
          : t('graduation.errors.points', POINTS_RANGE),
      read: (text: string) => readPoints(field, text),
      write: (value: PointsValue) => record.updatePlan((latest) => ({ ...latest, [field]: value }))
    }

  // The student is asked about the credits that are left.
  const left =
    plan.ungradedCredits === null ? null : Math.max(0, plan.ungradedCredits - passedUngraded(exams))
  const max = Math.max(0, (profile.requiredCredits ?? UNGRADED_RANGE.max) - sumsOf(exams).totalCredits)
  return {
    stored: left,
    text: pointsText(t, left),
    invalid: t('graduation.errors.ungraded', { max }),
    read(text: string) {
      const value = readPoints(field, text)
      return Number(value) > max ? undefined : value
    },
    write: (value: PointsValue) => record.saveUngradedLeft(typeof value === 'number' ? value : null)
  }
}
