import type { CourseRules, Plan } from '@/domain/graduation/plan'
import { rulesSchema } from '@/domain/graduation/planSchema'
import { validate } from '@/domain/validation'
import { RecordError } from '@/services/storage/recordError'
import type { RecordQueue } from './recordQueue'

export function planActions({ queued, change }: RecordQueue) {
  const updatePlan = queued((update: (plan: Plan) => Plan) => change(({ plan }) => ({ plan: update(plan) })))

  return {
    updatePlan,

    /** Another browser tab may have changed a rule with which these cannot stand. */
    saveRules: (changes: Partial<CourseRules>) =>
      updatePlan((plan) => {
        const rules = { ...plan.rules, ...changes }
        if (validate(rulesSchema, rules).errors) throw new RecordError('rulesClash')
        return { ...plan, rules }
      })
  }
}
