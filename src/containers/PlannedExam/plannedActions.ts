import type { PlannedExam } from '@/domain/plan'
import { record } from '@/store/record'
import { withErrorToast } from '../shared/withErrorToast'

export const editPlanned = (id: string, changes: Partial<PlannedExam>) =>
  withErrorToast(record.editPlanned(id, changes))

export const deletePlanned = (id: string) => withErrorToast(record.deletePlanned(id))
