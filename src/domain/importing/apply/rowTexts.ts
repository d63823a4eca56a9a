import { type Column, COLUMNS } from '../../exams/examFields'
import { readResult, resultWithStatus } from '../cells/results'
import { flagNamed } from '../cells/spellings'
import type { Layout } from '../guess/guessColumns'
import { cellAt, type TableRow } from '../read/splitRows'

/** A field's text is empty where the row says nothing, whether or not the list has such a column. */
export type RowTexts = Record<Column, string>

export type ListRow = TableRow & { texts: RowTexts }

export const hasResult = ({ texts }: ListRow) => readResult(texts.result).kind !== 'notPassed'

const OPPOSITES = { yes: '0', no: '1' }

export function textsOf({ cells, textCells }: Pick<TableRow, 'cells' | 'textCells'>, { indexOf }: Layout) {
  const texts = {} as RowTexts
  for (const column of COLUMNS) texts[column] = textCells ? '' : cellAt(cells, indexOf[column])
  if (textCells) return { ...texts, ...textCells }
  // A portal may write the date after the result.
  texts.date ||= readResult(texts.result).date
  if (indexOf.status !== undefined)
    texts.result = resultWithStatus(texts.result, cellAt(cells, indexOf.status))
  const isOut = cellAt(cells, indexOf.out_of_average)
  const outFlag = isOut && flagNamed(isOut)
  texts.in_average ||= outFlag ? OPPOSITES[outFlag] : isOut
  return texts
}
