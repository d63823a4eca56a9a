import { withChangedPlanned } from '@/domain/graduation/plannedExams'
import type { PlannedExam } from '@/domain/plan'
import { RecordError } from '@/services/storage/recordError'
import { record } from '@/store/record'
import { withErrorToast } from '../shared/withErrorToast'

export const editPlanned = (id: string, changes: Partial<PlannedExam>) =>
  withErrorToast(
    record.updatePlan((plan) => {
      // Another browser tab may have passed or deleted it.
      if (!plan.planned.some((exam) => exam.id === id)) throw new RecordError('examGone')
      return withChangedPlanned(plan, id, changes)
    })
  )

export const deletePlanned = (id: string) => withErrorToast(record.deletePlanned(id))
