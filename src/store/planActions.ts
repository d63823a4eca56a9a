import type { Deadline } from '@/domain/deadlines/deadline'
import { type CourseRules, rulesSchema } from '@/domain/graduation/courseRules'
import type { Plan } from '@/domain/graduation/plan'
import { validate } from '@/domain/validation'
import { RecordError } from '@/services/storage/recordError'
import { deadlineList } from './lists'
import type { RecordQueue } from './recordQueue'

export const planActions = ({ action }: RecordQueue) => ({
  updatePlan: action(({ plan }, update: (plan: Plan) => Partial<Plan>) => ({ plan: update(plan) })),

  saveRules: action(({ plan }, changes: Partial<CourseRules>) => {
    const rules = { ...plan.rules, ...changes }
    // Another browser tab may have changed a rule with which these cannot stand.
    if (validate(rulesSchema, rules).errors) throw new RecordError('rulesClash')
    return { plan: { rules } }
  }),

  addDeadline: action(deadlineList.put),

  /** A deadline that gets another last day can pass unmet again. */
  editDeadline: action((record, id: string, changes: Partial<Deadline>) =>
    deadlineList.put(record, {
      ...deadlineList.get(record, id),
      ...(changes.by && { dismissed: undefined }),
      ...changes
    })
  ),

  deleteDeadline: action((record, id: string, title: string) => {
    const step = deadlineList.undoOfDeleting(record, deadlineList.get(record, id), title)
    return { ...deadlineList.without(record, id), undo: () => step }
  })
})
