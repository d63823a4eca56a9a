import type { Column } from '../../exams/examFields'
import { readResult, resultWithStatus } from '../cells/results'
import type { Layout } from '../guess/guessColumns'
import { cellAt, type TableRow } from '../read/splitRows'

/** What a row says for each field. Empty where it says nothing, with or without such a column. */
export type RowTexts = Record<Column, string>

export type ListRow = TableRow & { texts: RowTexts }

const NOTHING = {
  lode: '',
  course_year: '',
  type: '',
  notes: '',
  in_average: '',
  date_unknown: '',
  replaces_ungraded: ''
}

export function textsOf({ cells, loose }: Pick<TableRow, 'cells' | 'loose'>, { placeOf }: Layout): RowTexts {
  if (loose) return { ...loose, ...NOTHING }
  const result = cellAt(cells, placeOf.result)
  return {
    name: cellAt(cells, placeOf.name),
    // A portal may write the date after the result.
    date: cellAt(cells, placeOf.date) || readResult(result).date,
    credits: cellAt(cells, placeOf.credits),
    result: placeOf.status === undefined ? result : resultWithStatus(result, cellAt(cells, placeOf.status)),
    lode: cellAt(cells, placeOf.lode),
    course_year: cellAt(cells, placeOf.course_year),
    type: cellAt(cells, placeOf.type),
    notes: cellAt(cells, placeOf.notes),
    in_average: cellAt(cells, placeOf.in_average),
    date_unknown: cellAt(cells, placeOf.date_unknown),
    replaces_ungraded: cellAt(cells, placeOf.replaces_ungraded)
  }
}
