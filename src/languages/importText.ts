import type { ImportErrorCause, RowError } from '@/domain/csv/refusal'
import { type Column, COLUMNS } from '@/domain/csv/spellings'
import { MAX_EXAMS, MAX_FILE_MEGABYTES } from '@/domain/limits'
import { largeNumberText } from './figures'
import { i18n } from './i18n'

const columnText = (column: Column) => i18n.t(`import.column.${column}`)

export const reasonText = ({ column, problem }: RowError) =>
  i18n.t(`import.problem.${problem}`, { column: column ? columnText(column) : '' })

export const allowedText = ({ column }: RowError) => column && i18n.t(`import.allowed.${column}`)

export const invalidLineText = ({ line, error }: { line: number; error: RowError }) =>
  i18n.t('import.line', { line, reason: reasonText(error) })

export function importErrorText(cause: ImportErrorCause): string {
  switch (cause.reason) {
    case 'tooLarge':
      return i18n.t('import.refusal.tooLarge', { megabytes: MAX_FILE_MEGABYTES })
    case 'tooManyRows':
      return i18n.t('import.refusal.tooManyRows', { rows: largeNumberText(MAX_EXAMS) })
    case 'noHeader':
      return i18n.t('import.refusal.noHeader', { header: COLUMNS.map(columnText).join(', ') })
    case 'missingColumns':
      return i18n.t('import.refusal.missingColumns', { columns: cause.columns.map(columnText).join(', ') })
    case 'rivalColumns': {
      const [first, second] = cause.titles
      return i18n.t('import.refusal.rivalColumns', { column: columnText(cause.column), first, second })
    }
    case 'openQuote':
      return i18n.t('import.refusal.openQuote', { line: cause.line })
    case 'monthFirst':
      return i18n.t('import.refusal.monthFirst', { line: cause.line, date: cause.date })
    case 'noValidRows':
      return i18n.t('import.refusal.noValidRows', {
        firstError: [invalidLineText(cause), allowedText(cause.error)].filter(Boolean).join('. ')
      })
    default:
      return i18n.t(`import.refusal.${cause.reason}`)
  }
}
