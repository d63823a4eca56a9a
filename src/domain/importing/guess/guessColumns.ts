import { type Column, COLUMNS } from '../../exams/examFields'
import type { Answers, Question } from '../answers'
import { filledCells, isData, isFigure } from '../cells/cellKinds'
import { isTotal } from '../cells/headings'
import {
  claimOf,
  hasAllRequired,
  isOtherTitle,
  isUsualTitle,
  REQUIRED_COLUMNS,
  STRENGTH
} from '../cells/titles'
import { filledWidth, MOST_COLUMNS } from '../read/copiedTables'
import type { Table } from '../read/tableFromText'
import {
  type ColumnContent,
  findCourseYear,
  findCredits,
  findDate,
  findLode,
  findName,
  findResult,
  findType,
  holdsCalendarYears
} from './columnContent'

export type Layout = {
  placeOf: Partial<Record<Column, number>>
  /** The number of columns in the header or, without a header, that most rows have. */
  width: number
  questions: Question[]
}

function widthOf({ titles, rows, separator }: Table, isComplete: boolean) {
  // A web page's table may end in columns without a title. Elsewhere, text there is the rest of a split cell.
  if (titles.length > 0)
    return !isComplete && (separator === '\t' || separator === '|') ? titles.length : filledWidth(titles)
  const widths = rows.filter(({ cells }) => cells.some(isFigure)).map(({ cells }) => cells.length)
  return widths.sort((a, b) => a - b)[widths.length >> 1] ?? 2
}

function contentsOf({ rows, titles }: Table, width: number): ColumnContent[] {
  const examRows = rows.filter(
    ({ cells }) => filledCells(cells).length > 1 && cells.some(isData) && !isTotal(cells)
  )
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, place) => {
    const cells = examRows.map((row) => row.cells[place] ?? '')
    return { place, title: titles[place] ?? '', cells, filled: filledCells(cells) }
  })
}

/** The second step: each field gets its column, by the student's choice, then by title, then by content. */
export function guessColumns(table: Table, chosen: Answers['columns'] = {}): Layout {
  const { titles, rows } = table
  const placeOf: Layout['placeOf'] = {}
  const questions: Question[] = []
  const cellsAt = (place: number) => rows.map(({ cells }) => cells[place] ?? '')
  const isFound = (column: Column) => placeOf[column] !== undefined

  /** Rivals that are empty, or that say the same, are not worth a question. Until it is answered, the first shows. */
  function settle(column: Column, rivals: number[]) {
    if (isFound(column)) return
    const texts = rivals.length > 1 ? rivals.map((place) => cellsAt(place).join('\n').trimEnd()) : []
    const places = rivals.filter((_, index) => texts[index] && texts.indexOf(texts[index]) === index)
    placeOf[column] = places[0] ?? rivals[0]
    if (places.length > 1) questions.push({ kind: 'rivalColumns', required: true, column, places })
  }

  for (const [place, column] of Object.entries(chosen)) if (column) placeOf[column] = Number(place)

  const claims = titles.flatMap((title, place) => {
    const claim = place in chosen ? undefined : claimOf(title)
    return claim ? [{ ...claim, place }] : []
  })
  const isComplete = hasAllRequired(new Set(claims.map(({ column }) => column)))
  function settleByTitle(column: Column, strength: number) {
    const rivals = claims
      .filter((claim) => claim.column === column && claim.strength === strength)
      .slice(0, MOST_COLUMNS)
    const usual = rivals.filter(({ place }) => isComplete && isUsualTitle(titles[place]!))
    const places = (usual.length > 0 ? usual : rivals).map(({ place }) => place)
    settle(
      column,
      column === 'course_year' ? places.filter((place) => !holdsCalendarYears(cellsAt(place))) : places
    )
  }
  for (const strength of [STRENGTH.own, STRENGTH.strong, STRENGTH.weak])
    for (const column of COLUMNS) settleByTitle(column, strength)

  const width = widthOf(table, isComplete)
  if (!REQUIRED_COLUMNS.every(isFound)) {
    const contents = contentsOf(table, width)
    const unknown = contents.filter(
      ({ place, title, filled }) =>
        filled.length > 0 && !(place in chosen) && !claimOf(title) && !isOtherTitle(title)
    )
    const settleByContent = (column: Column, find: (columns: ColumnContent[]) => ColumnContent[]) => {
      const free = unknown.filter(({ place }) => !Object.values(placeOf).includes(place))
      if (!isFound(column))
        settle(
          column,
          find(free).map(({ place }) => place)
        )
    }
    settleByContent('result', findResult)
    settleByTitle('result', STRENGTH.status)
    settleByContent('name', findName)
    settleByContent('date', findDate)
    settleByContent('lode', (free) => findLode(free, contents[placeOf.result ?? -1]?.cells ?? []).slice(0, 1))
    settleByContent('credits', findCredits)
    settleByContent('course_year', (free) => findCourseYear(free).slice(0, 1))
    settleByContent('type', findType)

    // No one value can stand in for these two.
    const places = contents
      .filter(
        ({ place, title, filled }) => (title || filled.length > 0) && !Object.values(placeOf).includes(place)
      )
      .map(({ place }) => place)
    for (const column of ['name', 'result'] as const)
      if (!isFound(column)) questions.push({ kind: 'missingColumn', required: true, column, places })
  }

  return { placeOf, width, questions }
}
