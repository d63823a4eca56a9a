import type { TFunction } from 'i18next'
import type { ExamDetails } from '@/domain/exams/exam'
import type { ExamDraft } from '@/domain/exams/examDraft'
import { cellText, type Column } from '@/domain/exams/examFields'
import type { Question } from '@/domain/importing/answers'
import type { ListColumn, ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { InvalidRow } from '@/domain/importing/apply/examRow'
import type { PrintedFigure } from '@/domain/importing/apply/printedFigures'
import type { Meaning } from '@/domain/importing/cells/titles'
import type { ImportErrorCause } from '@/domain/importing/importError'
import { MAX_EXAMS, MAX_FILE_MEGABYTES } from '@/domain/limits'
import { creditsOf, type ExamLists } from '@/domain/planned/plannedExam'
import { dayText } from './dates'
import { examDateText, resultText } from './examText'
import { decimalText, isCount, largeNumberText } from './figures'
import { joinDetails } from './sentence'

const SEPARATOR_NAMES = { ',': 'comma', ';': 'semicolon', '\t': 'tab', '|': 'bar' } as const

/** One cell of a file can be megabytes long. */
export const excerpt = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length)}…` : text

export const rawText = (raw: string) =>
  excerpt(raw, 160)
    .trim()
    .replace(/\s*[\t\r\n]\s*/g, ' · ')

export const columnText = (t: TFunction, column: Meaning) => t(`import.column.${column}`)

export const columnsText = (t: TFunction, columns: readonly Meaning[]) =>
  columns.map((column) => columnText(t, column)).join(', ')

/** `asTitle` names it as the export's header does, for a file that has such titles. */
const faultyColumnText = (t: TFunction, column: Column, asTitle: boolean) =>
  asTitle && column.includes('_') ? column : columnText(t, column)

export const missingColumnsText = (t: TFunction, columns: readonly Column[], asTitles: boolean) =>
  t('import.fillIn.missing', {
    count: columns.length,
    columns: columns.map((column) => faultyColumnText(t, column, asTitles)).join(', ')
  })

export function undatedText(t: TFunction, { missing, waiting }: ParsedList) {
  const undated = missing.includes('date') ? [] : waiting.filter(({ waitsFor }) => waitsFor.includes('date'))
  return undated[0] ? t('import.fillIn.undated', { count: undated.length, line: undated[0].line }) : ''
}

export const titleText = (t: TFunction, { title, index }: ListColumn) =>
  excerpt(title, 40) || t('import.untitled', { number: index + 1 })

export const ignoredColumns = (t: TFunction, { columns }: ParsedList) =>
  columns.filter(({ meaning }) => !meaning).map((column) => titleText(t, column))

export const reasonText = (t: TFunction, { errors }: InvalidRow, list: ParsedList) =>
  errors
    .map(({ column, code }) =>
      column
        ? t(`import.error.${code}`, { column: faultyColumnText(t, column, list.hasOwnTitles) })
        : t(`import.extraCells.${SEPARATOR_NAMES[list.separator]}`)
    )
    .join(', ')

export const invalidLineText = (t: TFunction, row: InvalidRow, list: ParsedList) =>
  t('import.line', { line: row.line, reason: reasonText(t, row, list) })

/** Says what each bad cell may hold, unless the error is in the list or between two cells. */
export const allowedTexts = (t: TFunction, { errors }: InvalidRow, missing: readonly Column[]) =>
  errors.flatMap(({ column, code }) =>
    !column || missing.includes(column) || code === 'contradictory' || code === 'needsThirty'
      ? []
      : [t(`import.allowed.${column}`)]
  )

export function valueText(t: TFunction, exam: ExamDetails, column: Column) {
  switch (column) {
    case 'date':
      return examDateText(t, exam)
    case 'result':
      return resultText(t, exam)
    case 'type':
      return t(`examType.${exam.examType}`)
    case 'lode':
    case 'in_average':
    case 'date_unknown':
    case 'replaces_ungraded':
      return t(cellText(exam, column) === '1' ? 'import.yes' : 'import.no')
    default:
      return excerpt(cellText(exam, column), 80) || '—'
  }
}

export function readingText(
  t: TFunction,
  { name, resultKind, grade, lode, credits, date, notes }: ExamDraft
) {
  const result = resultKind === 'grade' ? grade + (lode ? 'L' : '') : t(`result.${resultKind}`)
  return joinDetails(
    excerpt(name, 120),
    result,
    credits && t('common.credits', { count: Number(credits) }),
    date && dayText(t, date),
    notes && `“${excerpt(notes, 60)}”`
  )
}

export const planCreditsText = (t: TFunction, { exams, planned }: ExamLists, required: number | null) =>
  t(required === null ? 'import.planCredits' : 'import.planCreditsOf', {
    total: creditsOf(exams) + creditsOf(planned),
    required
  })

export function questionText(t: TFunction, question: Question, { columns }: ParsedList): string {
  const asked = columns.filter(({ index }) => 'indexes' in question && question.indexes.includes(index))
  return t(`import.question.${question.kind}`, {
    ...question,
    ...('column' in question && { column: columnText(t, question.column) }),
    ...('value' in question && { value: excerpt(question.value, 40), name: excerpt(question.name, 60) }),
    titles: asked.map((column) => `“${titleText(t, column)}”`).join(', ')
  })
}

export const printedFigureText = (t: TFunction, { figure, ours, agrees, printed, line }: PrintedFigure) =>
  t(agrees ? 'import.printed.agrees' : 'import.printed.differs', {
    figure: t(`stats.${figure}`),
    ours: isCount(figure) ? String(ours) : decimalText(t, ours),
    printed,
    line
  })

export const importErrorText = (t: TFunction, cause: ImportErrorCause) =>
  t(`import.refusal.${cause.reason}`, {
    megabytes: MAX_FILE_MEGABYTES,
    rows: largeNumberText(t, MAX_EXAMS),
    line: 'line' in cause ? cause.line : 0
  })
