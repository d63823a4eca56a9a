import type { Question } from '@/domain/importing/answers'
import type { ParsedList, ListColumn } from '@/domain/importing/apply/applyAnswers'
import type { InvalidRow } from '@/domain/importing/apply/examRow'
import type { PrintedFigure } from '@/domain/importing/apply/printedFigures'
import type { Meaning } from '@/domain/importing/cells/titles'
import type { ImportErrorCause } from '@/domain/importing/importError'
import type { Separator } from '@/domain/importing/read/splitRows'
import type { ExamDetails } from '@/domain/exam'
import { cellText, type Column } from '@/domain/examFields'
import { MAX_EXAMS, MAX_FILE_MEGABYTES } from '@/domain/limits'
import { dayText } from './dates'
import { resultText } from './examText'
import { decimalText, isCount, largeNumberText } from './figures'
import { i18n } from './i18n'

const SEPARATOR_NAMES = { ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'bar' } as const

/** The start of text from a file, where one cell can be megabytes long. */
export const excerpt = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length)}…` : text

/** A row as it stands in the list, with its tabs made visible. */
export const rawText = (raw: string) =>
  excerpt(raw, 160)
    .trim()
    .replace(/\s*[\t\r\n]\s*/g, ' · ')

export const columnText = (column: Meaning) => i18n.t(`import.column.${column}`)

export const columnsText = (columns: readonly Meaning[]) => columns.map(columnText).join(', ')

export const missingColumnsText = (columns: readonly Column[]) =>
  i18n.t('import.fillIn.missing', { count: columns.length, columns: columnsText(columns) })

export const titleText = ({ title, place }: ListColumn) =>
  excerpt(title, 40) || i18n.t('import.untitled', { number: place + 1 })

export const ignoredColumns = ({ columns }: ParsedList) =>
  columns.filter(({ meaning }) => !meaning).map(titleText)

export const reasonText = ({ errors }: InvalidRow, separator: Separator) =>
  errors
    .map(({ column, code }) =>
      column
        ? i18n.t(`import.error.${code}`, { column: columnText(column) })
        : i18n.t(`import.extraCells.${SEPARATOR_NAMES[separator]}`)
    )
    .join(', ')

export const invalidLineText = (row: InvalidRow, separator: Separator) =>
  i18n.t('import.line', { line: row.line, reason: reasonText(row, separator) })

/** What each bad cell may hold. Nothing is said where the error is in the list, or between two cells. */
export const allowedTexts = ({ errors }: InvalidRow, missing: readonly Column[]) =>
  errors.flatMap(({ column, code }) =>
    !column || missing.includes(column) || code === 'contradictory' || code === 'needsThirty'
      ? []
      : [i18n.t(`import.allowed.${column}`)]
  )

export function valueText(exam: ExamDetails, column: Column) {
  switch (column) {
    case 'date':
      return dayText(exam.date)
    case 'result':
      return resultText(exam)
    case 'type':
      return i18n.t(`examType.${exam.examType}`)
    case 'lode':
    case 'in_average':
      return i18n.t(cellText(exam, column) === '1' ? 'import.yes' : 'import.no')
    default:
      return excerpt(cellText(exam, column), 80) || '—'
  }
}

export function questionText(question: Question, { columns }: ParsedList): string {
  switch (question.kind) {
    case 'quotes':
      return i18n.t('import.question.quotes', { line: question.line, swallowed: question.swallowedLine })
    case 'dateOrder':
      return i18n.t('import.question.dateOrder', { line: question.line, date: question.date })
    case 'highGrades':
      return i18n.t('import.question.highGrades', { count: question.count })
    case 'starred':
      return i18n.t('import.question.starred', { count: question.count, line: question.line })
    case 'cardOrder':
      return i18n.t('import.question.cardOrder', {
        line: question.line,
        value: excerpt(question.value, 40),
        name: excerpt(question.name, 60)
      })
    case 'missingColumn':
      return i18n.t('import.question.missingColumn', { column: columnText(question.column) })
    case 'rivalColumns': {
      const titles = columns
        .filter(({ place }) => question.places.includes(place))
        .map((column) => `“${titleText(column)}”`)
      return i18n.t('import.question.rivalColumns', {
        column: columnText(question.column),
        titles: titles.join(', ')
      })
    }
  }
}

export const printedFigureText = ({ figure, ours, agrees, printed, line }: PrintedFigure) =>
  i18n.t(agrees ? 'import.printed.agrees' : 'import.printed.differs', {
    figure: i18n.t(`stats.${figure}`),
    ours: isCount(figure) ? String(ours) : decimalText(ours),
    printed,
    line
  })

export const importErrorText = (cause: ImportErrorCause) =>
  i18n.t(`import.refusal.${cause.reason}`, {
    megabytes: MAX_FILE_MEGABYTES,
    rows: largeNumberText(MAX_EXAMS),
    line: 'line' in cause ? cause.line : 0
  })
