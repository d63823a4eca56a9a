import { passedUngraded } from '@/domain/graduation/degreeCredits'
import { type CourseRules, type Plan, type PlannedExam, UNGRADED_RANGE } from '@/domain/graduation/plan'
import { withoutPlanned } from '@/domain/graduation/plannedExams'
import { rulesSchema } from '@/domain/graduation/planSchema'
import { validate } from '@/domain/validation'
import { RecordError } from '@/services/storage/recordError'
import { find, type RecordQueue } from './recordQueue'
import { plannedDeletion } from './undo'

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
      }),

    /** Saving one form twice makes one exam. */
    addPlanned: (exam: PlannedExam) =>
      updatePlan((plan) => ({ ...plan, planned: [...withoutPlanned(plan, exam.id).planned, exam] })),

    editPlanned: (id: string, changes: Partial<PlannedExam>) =>
      updatePlan((plan) => {
        const edited = { ...find(plan.planned, id, 'plannedGone'), ...changes }
        return { ...plan, planned: plan.planned.map((exam) => (exam.id === id ? edited : exam)) }
      }),

    deletePlanned: queued((id: string) =>
      change((record) => {
        const doomed = find(record.plan.planned, id, 'plannedGone')
        return { plan: withoutPlanned(record.plan, id), undo: () => plannedDeletion(doomed, record) }
      })
    )
  }
}
