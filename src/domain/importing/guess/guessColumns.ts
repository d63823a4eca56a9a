import { type Column, COLUMNS } from '../../exams/examFields'
import type { Answers, Question } from '../answers'
import { filledCells, isData, isFigure, preferring } from '../cells/cellKinds'
import { isTotal } from '../cells/headings'
import {
  claimOf,
  hasAllRequired,
  isOtherTitle,
  isStatusTitle,
  isUsualTitle,
  type Meaning,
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
  holdsCalendarYears,
  holdsGrades,
  holdsOtherTypes,
  holdsStatuses
} from './columnContent'

export type Layout = {
  placeOf: Partial<Record<Meaning, number>>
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
  const { titles, rows, isExport } = table
  const placeOf: Layout['placeOf'] = {}
  const questions: Question[] = []
  const cellsAt = (place: number) => rows.map(({ cells }) => cells[place] ?? '')
  const isFound = (meaning: Meaning) => placeOf[meaning] !== undefined
  const isFree = (place: number) => !Object.values(placeOf).includes(place)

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

  /** Whether a column holds something else than its title promises. */
  function belies(column: Column, place: number) {
    if (column === 'course_year') return holdsCalendarYears(cellsAt(place))
    return column === 'type' && !isExport && holdsOtherTypes(cellsAt(place))
  }

  /** A status without grades is no rival of the grades beside it. */
  const mayBeGrades = (place: number) => !isStatusTitle(titles[place]!) || holdsGrades(cellsAt(place))

  function settleByTitle(column: Column, strength: number) {
    const rivals = claims
      .filter((claim) => claim.column === column && claim.strength === strength)
      .slice(0, MOST_COLUMNS)
      .map(({ place }) => place)
    const fitting = column === 'result' && rivals.length > 1 ? preferring(rivals, mayBeGrades) : rivals
    const usual = preferring(fitting, (place) => isComplete && isUsualTitle(titles[place]!))
    settle(
      column,
      usual.filter((place) => !belies(column, place))
    )
  }
  for (const strength of [STRENGTH.own, STRENGTH.strong, STRENGTH.weak])
    for (const column of COLUMNS) settleByTitle(column, strength)

  const width = widthOf(table, isComplete)
  /** Of the free columns under a status's title, the one with words for a pass or a failure. */
  function settleStatus() {
    const titled = titles.flatMap((title, place) => (isStatusTitle(title) && !(place in chosen) ? place : []))
    const free = titled.slice(0, MOST_COLUMNS).filter(isFree)
    placeOf.status ??= preferring(free, (place) => holdsStatuses(cellsAt(place)))[0]
  }
  if (REQUIRED_COLUMNS.every(isFound)) {
    if (!isExport) settleStatus()
    return { placeOf, width, questions }
  }

  const contents = contentsOf(table, width)
  const unknown = contents.filter(
    ({ place, title, filled }) =>
      filled.length > 0 && !(place in chosen) && !claimOf(title) && !isOtherTitle(title)
  )
  const free = (columns: ColumnContent[]) => columns.filter(({ place }) => isFree(place))
  const placesOf = (columns: ColumnContent[]) => columns.map(({ place }) => place)
  const settleByContent = (column: Column, find: (columns: ColumnContent[]) => ColumnContent[]) => {
    if (!isFound(column)) settle(column, placesOf(find(free(unknown))))
  }

  settleByContent('result', findResult)
  settleByTitle('result', STRENGTH.status)
  if (isFound('result')) settleStatus()
  // Under a title that we do not know, such words may speak of a written test or an earlier attempt.
  placeOf.status ??= free(unknown).find(({ title, cells }) => !title && holdsStatuses(cells))?.place
  settleByContent('name', findName)
  settleByContent('date', findDate)
  settleByContent('lode', (rest) => findLode(rest, contents[placeOf.result ?? -1]?.cells ?? []).slice(0, 1))
  settleByContent('credits', findCredits)
  settleByContent('course_year', (rest) => findCourseYear(rest).slice(0, 1))
  settleByContent('type', (rest) => findType(rest).slice(0, 1))

  // No one value can stand in for these two.
  const places = placesOf(free(contents).filter(({ title, filled }) => title || filled.length > 0))
  for (const column of ['name', 'result'] as const)
    if (!isFound(column)) questions.push({ kind: 'missingColumn', required: true, column, places })
  return { placeOf, width, questions }
}
