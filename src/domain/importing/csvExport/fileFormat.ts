import { COLUMNS } from '../../exams/examFields'

/** Excel reads accents correctly only after this mark. */
export const BYTE_ORDER_MARK = '\uFEFF'

export const USUAL_COLUMNS = COLUMNS.filter((column) => column !== 'in_average')

export const lineOf = (cells: string[]) => `${cells.join(',')}\r\n`

/** Whether a file begins byte for byte as the app writes one. */
export const startsAsExport = (text: string) =>
  [COLUMNS, USUAL_COLUMNS].some((columns) => text.startsWith(BYTE_ORDER_MARK + lineOf(columns)))
