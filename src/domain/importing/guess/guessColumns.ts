import { type Column, COLUMNS } from '../../exams/examFields'
import type { Answers, Question } from '../answers'
import { filledCells, isData, isFigure, preferring } from '../cells/cellKinds'
import { isTotal } from '../cells/headings'
import { callsForCheck } from '../cells/remarks'
import {
  claimOf,
  hasAllRequired,
  isOtherTitle,
  isOutOfAverageTitle,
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
  holdsFlags,
  holdsGrades,
  holdsOtherTypes,
  holdsStatuses
} from './columnContent'

export type Layout = {
  indexOf: Partial<Record<Meaning, number>>
  /** Without a header, it is the number of columns that most rows have. */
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
    ({ cells, textCells }) =>
      !textCells && filledCells(cells).length > 1 && cells.some(isData) && !isTotal(cells)
  )
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, index) => {
    const cells = examRows.map((row) => row.cells[index] ?? '')
    return { index, title: titles[index] ?? '', cells, filled: filledCells(cells) }
  })
}

/** In the second step, each field gets its column: by the student's choice, then by title, then by content. */
export function guessColumns(table: Table, chosen: Answers['columns'] = {}): Layout {
  const { titles, rows, isExport } = table
  const indexOf: Layout['indexOf'] = {}
  const questions: Question[] = []
  const cellsAt = (index: number) => rows.map(({ cells }) => cells[index] ?? '')
  const isFound = (meaning: Meaning) => indexOf[meaning] !== undefined
  const isFree = (index: number) => !Object.values(indexOf).includes(index)

  /** Rivals that are empty, or that say the same, are not worth a question. Until it is answered, the first shows. */
  function assign(column: Column, rivals: number[]) {
    if (isFound(column)) return
    const texts = rivals.length > 1 ? rivals.map((index) => cellsAt(index).join('\n').trimEnd()) : []
    const indexes = rivals.filter((_, index) => texts[index] && texts.indexOf(texts[index]) === index)
    indexOf[column] = indexes[0] ?? rivals[0]
    if (indexes.length > 1) questions.push({ kind: 'rivalColumns', required: true, column, indexes })
  }

  for (const [index, column] of Object.entries(chosen)) if (column) indexOf[column] = Number(index)

  const claims = titles.flatMap((title, index) => {
    const claim = index in chosen ? undefined : claimOf(title)
    return claim ? [{ ...claim, index }] : []
  })
  const isComplete = hasAllRequired(new Set(claims.map(({ column }) => column)))

  function belies(column: Column, index: number) {
    if (column === 'course_year') return holdsCalendarYears(cellsAt(index))
    return column === 'type' && !isExport && holdsOtherTypes(cellsAt(index))
  }

  /** A status without grades is no rival of the grades beside it. */
  const mayBeGrades = (index: number) => !isStatusTitle(titles[index]!) || holdsGrades(cellsAt(index))

  function assignByTitle(column: Column, strength: number) {
    const rivals = claims
      .filter((claim) => claim.column === column && claim.strength === strength)
      .slice(0, MOST_COLUMNS)
      .map(({ index }) => index)
    const graded = preferring(rivals, mayBeGrades)
    const usual = preferring(graded, (index) => isComplete && isUsualTitle(titles[index]!))
    const fitting = usual.filter((index) => !belies(column, index))
    assign(column, fitting)
  }
  for (const strength of [STRENGTH.own, STRENGTH.strong, STRENGTH.weak])
    for (const column of COLUMNS) assignByTitle(column, strength)

  const width = widthOf(table, isComplete)
  function assignStatus() {
    const titled = titles.flatMap((title, index) => (isStatusTitle(title) && !(index in chosen) ? index : []))
    const free = titled.slice(0, MOST_COLUMNS).filter(isFree)
    indexOf.status ??= preferring(free, (index) => holdsStatuses(cellsAt(index)))[0]
  }
  const unclaimed = titles
    .slice(0, MOST_COLUMNS)
    .flatMap((title, index) => (index in chosen || claimOf(title) ? [] : index))
  indexOf.out_of_average ??= unclaimed.find((index) => isOutOfAverageTitle(titles[index]!))

  function layout(): Layout {
    for (const index of isExport ? [] : unclaimed.filter(isFree))
      if (holdsFlags(cellsAt(index), cellsAt(indexOf.result ?? -1)))
        questions.push({ kind: 'flagColumn', required: true, indexes: [index] })
    return { indexOf, width, questions }
  }
  if (REQUIRED_COLUMNS.every(isFound)) {
    if (!isExport) assignStatus()
    return layout()
  }

  const contents = contentsOf(table, width)
  const unknown = contents.filter(
    ({ index, title, filled }) =>
      filled.length > 0 &&
      !(index in chosen) &&
      !claimOf(title) &&
      !isOtherTitle(title) &&
      !callsForCheck(title)
  )
  const free = (columns: ColumnContent[]) => columns.filter(({ index }) => isFree(index))
  const indexesOf = (columns: ColumnContent[]) => columns.map(({ index }) => index)
  const assignByContent = (column: Column, find: (columns: ColumnContent[]) => ColumnContent[]) => {
    if (!isFound(column)) assign(column, indexesOf(find(free(unknown))))
  }

  assignByContent('result', findResult)
  assignByTitle('result', STRENGTH.status)
  if (isFound('result')) assignStatus()
  // Under a title that we do not know, such words may speak of a written test or an earlier attempt.
  indexOf.status ??= free(unknown).find(({ title, cells }) => !title && holdsStatuses(cells))?.index
  assignByContent('name', findName)
  assignByContent('date', findDate)
  assignByContent('lode', (rest) => findLode(rest, contents[indexOf.result ?? -1]?.cells ?? []).slice(0, 1))
  assignByContent('credits', findCredits)
  assignByContent('course_year', (rest) => findCourseYear(rest).slice(0, 1))
  assignByContent('type', (rest) => findType(rest).slice(0, 1))

  // No one value can stand in for these two.
  const indexes = indexesOf(free(contents).filter(({ title, filled }) => title || filled.length > 0))
  for (const column of ['name', 'result'] as const)
    if (!isFound(column)) questions.push({ kind: 'missingColumn', required: true, column, indexes })
  return layout()
}
