import { withItem } from '@/domain/changes'
import type { Deadline } from '@/domain/deadlines/deadline'
import type { Plan } from '@/domain/graduation/plan'
import { find, type RecordQueue } from './recordQueue'
import { deadlineDeletion } from './undoDeletion'

const deadlineIn = (plan: Plan, id: string) => find(plan.deadlines, id, 'deadlineGone')

export function deadlineActions({ queued, change }: RecordQueue) {
  const put = queued((make: (plan: Plan) => Deadline) =>
    change(({ plan }) => ({ plan: { ...plan, deadlines: withItem(plan.deadlines, make(plan)) } }))
  )

  return {
    addDeadline: (deadline: Deadline) => put(() => deadline),

    /** A deadline that gets another last day can pass unmet again. */
    editDeadline: (id: string, changes: Partial<Deadline>) =>
      put((plan) => ({ ...deadlineIn(plan, id), ...(changes.by && { dismissed: undefined }), ...changes })),

    /** `title` is what the offer to undo calls it. */
    deleteDeadline: queued((id: string, title: string) =>
      change((record) => {
        const { plan } = record
        const deleted = deadlineIn(plan, id)
        return {
          plan: { ...plan, deadlines: plan.deadlines.filter((deadline) => deadline !== deleted) },
          undo: () => deadlineDeletion(deleted, title, record)
        }
      })
    )
  }
}
