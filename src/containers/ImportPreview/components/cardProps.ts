import type { ReactNode } from 'react'
import type { RowActions } from '../hooks/useListAnswers'

/** `children` are further questions about the row. */
export type CardProps<Row> = {
  row: Row
  isLeftOut: boolean
  actions: RowActions
  onEdit: (row: Row) => void
  children?: ReactNode
}
