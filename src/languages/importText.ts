import type { TFunction } from 'i18next'
import type { ExamDetails } from '@/domain/exams/exam'
import { cellText, type Column } from '@/domain/exams/examFields'
import type { Question } from '@/domain/importing/answers'
import type { ParsedList, ListColumn } from '@/domain/importing/apply/applyAnswers'
import type { InvalidRow } from '@/domain/importing/apply/examRow'
import type { ImportErrorCause } from '@/domain/importing/importError'
import type { Separator } from '@/domain/importing/read/splitRows'
import { MAX_EXAMS, MAX_FILE_MEGABYTES } from '@/domain/limits'
import { dayText } from './dates'
import { resultText } from './examText'
import { largeNumberText } from './figures'

const SEPARATOR_NAMES = { ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'bar' } as const

/** The start of text from a file, where one cell can be megabytes long. */
export const excerpt = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length)}…` : text

/** A row as it stands in the list, with its tabs made visible. */
export const rawText = (raw: string) =>
  excerpt(raw, 160)
    .trim()
    .replace(/\s*[\t\r\n]\s*/g, ' · ')

export const columnText = (t: TFunction, column: Column) => t(`import.column.${column}`)

export const columnsText = (t: TFunction, columns: readonly Column[]) =>
  columns.map((column) => columnText(t, column)).join(', ')

export const missingColumnsText = (t: TFunction, columns: readonly Column[]) =>
  t('import.fillIn.missing', { count: columns.length, columns: columnsText(t, columns) })

export const titleText = (t: TFunction, { title, place }: ListColumn) =>
  excerpt(title, 40) || t('import.untitled', { number: place + 1 })

export const ignoredColumns = (t: TFunction, { columns }: ParsedList) =>
  columns.filter(({ meaning }) => !meaning).map((column) => titleText(t, column))

export const reasonText = (t: TFunction, { errors }: InvalidRow, separator: Separator) =>
  errors
    .map(({ column, code }) =>
      column
        ? t(`import.error.${code}`, { column: columnText(t, column) })
        : t(`import.extraCells.${SEPARATOR_NAMES[separator]}`)
    )
    .join(', ')

export const invalidLineText = (t: TFunction, row: InvalidRow, separator: Separator) =>
  t('import.line', { line: row.line, reason: reasonText(t, row, separator) })

/** What each bad cell may hold. Nothing is said where the error is in the list, or between two cells. */
export const allowedTexts = (t: TFunction, { errors }: InvalidRow, missing: readonly Column[]) =>
  errors.flatMap(({ column, code }) =>
    !column || missing.includes(column) || code === 'contradictory' || code === 'needsThirty'
      ? []
      : [t(`import.allowed.${column}`)]
  )

export function valueText(t: TFunction, exam: ExamDetails, column: Column) {
  switch (column) {
    case 'date':
      return dayText(t, exam.date)
    case 'result':
      return resultText(t, exam)
    case 'type':
      return t(`examType.${exam.examType}`)
    case 'lode':
    case 'in_average':
      return t(cellText(exam, column) === '1' ? 'import.yes' : 'import.no')
    default:
      return excerpt(cellText(exam, column), 80) || '—'
  }
}

export function questionText(t: TFunction, question: Question, { columns }: ParsedList): string {
  switch (question.kind) {
    case 'quotes':
      return t('import.question.quotes', { line: question.line, swallowed: question.swallowedLine })
    case 'dateOrder':
      return t('import.question.dateOrder', { line: question.line, date: question.date })
    case 'highGrades':
      return t('import.question.highGrades', { count: question.count })
    case 'missingColumn':
      return t('import.question.missingColumn', { column: columnText(t, question.column) })
    case 'rivalColumns': {
      const titles = columns
        .filter(({ place }) => question.places.includes(place))
        .map((column) => `“${titleText(t, column)}”`)
      return t('import.question.rivalColumns', {
        column: columnText(t, question.column),
        titles: titles.join(', ')
      })
    }
  }
}

export const importErrorText = (t: TFunction, cause: ImportErrorCause) =>
  t(`import.refusal.${cause.reason}`, {
    megabytes: MAX_FILE_MEGABYTES,
    rows: largeNumberText(t, MAX_EXAMS),
    line: cause.reason === 'openQuote' ? cause.line : 0
  })
