import { passedUngraded } from '@/domain/graduation/degreeCredits'
import { type CourseRules, type Plan, UNGRADED_RANGE } from '@/domain/graduation/plan'
import { rulesSchema } from '@/domain/graduation/planSchema'
import { validate } from '@/domain/validation'
import { RecordError } from '@/services/storage/recordError'
import type { RecordQueue } from './recordQueue'

export function planActions({ queued, change }: RecordQueue) {
  const updatePlan = queued((update: (plan: Plan) => Plan) => change(({ plan }) => ({ plan: update(plan) })))

  return {
    updatePlan,

    /** It is asked of the credits that are left, and stored for the whole degree, so that it never goes stale. */
    saveUngradedLeft: queued((left: number | null) =>
      change(({ exams, plan }) => ({
        plan: {
          ...plan,
          ungradedCredits: left === null ? null : Math.min(UNGRADED_RANGE.max, left + passedUngraded(exams))
        }
      }))
    ),

    /** Another browser tab may have changed a rule with which these cannot stand. */
    saveRules: (changes: Partial<CourseRules>) =>
      updatePlan((plan) => {
        const rules = { ...plan.rules, ...changes }
        if (validate(rulesSchema, rules).errors) throw new RecordError('rulesClash')
        return { ...plan, rules }
      })
  }
}
