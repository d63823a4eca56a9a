import type { PlannedExam } from '@/domain/graduation/plan'
import type { PlanAnswer } from '@/domain/importing/compare/choices'
import type { RowActions } from '../hooks/useListAnswers'

export type CardProps<Row> = { row: Row; isLeftOut: boolean; actions: RowActions; onEdit: (row: Row) => void }

/** `resembles` is the planned exam that the row may be. */
export type PlanProps = { resembles?: PlannedExam; planAnswer?: PlanAnswer }
