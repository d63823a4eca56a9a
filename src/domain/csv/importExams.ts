import type { ExamDetails } from '../exam'
import { MAX_EXAMS, MAX_FILE_BYTES } from '../limits'
import { inputContext } from '../validation'
import { refuseMonthFirst } from './dates'
import { cellOf, type ImportRow, readExamRow } from './examRow'
import { findHeader, layoutOf } from './header'
import { type CsvRow, readRows } from './reader'
import { ImportError } from './refusal'

export type InvalidRow = Extract<ImportRow, { exam: null }>
export type ImportedFile = { exams: ExamDetails[]; invalidRows: InvalidRow[]; ignoredColumns: string[] }

/** Awaited between batches of rows, so that a screen can draw meanwhile. */
type ProgressListener = (rowsDone: number, rowsInAll: number) => Promise<void>

const ROWS_PER_BATCH = 1000

export function refuseLargeFile(byteCount: number) {
  if (byteCount > MAX_FILE_BYTES) throw new ImportError({ reason: 'tooLarge' })
}

function decode(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new ImportError({ reason: 'notUtf8' })
  }
}

function readTable(text: string) {
  if (text.trim() === '') throw new ImportError({ reason: 'empty' })
  const header = findHeader(text)
  const reader = readRows(text.slice(header.offset), header.delimiter, header.line)
  const layout = layoutOf(reader.next().value?.cells ?? [])
  const rows: CsvRow[] = []
  for (const row of reader) {
    if (rows.push(row) > MAX_EXAMS) throw new ImportError({ reason: 'tooManyRows' })
  }
  return { layout, rows }
}

/** Reads a CSV file into valid exams and invalid rows, or throws a `ImportError`. */
export async function importExams(
  bytes: Uint8Array,
  now: Date,
  onProgress?: ProgressListener
): Promise<ImportedFile> {
  refuseLargeFile(bytes.length)
  const { layout, rows } = readTable(decode(bytes))
  refuseMonthFirst(rows.map((row) => ({ line: row.line, date: cellOf(row, layout, 'date') })))

  const input = inputContext(now)
  const exams: ExamDetails[] = []
  const invalidRows: InvalidRow[] = []
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    if (start > 0) await onProgress?.(start, rows.length)
    for (const row of rows.slice(start, start + ROWS_PER_BATCH)) {
      const read = readExamRow(row, layout, input)
      if (read.exam) exams.push(read.exam)
      else invalidRows.push(read)
    }
  }

  if (exams.length > 0) return { exams, invalidRows, ignoredColumns: layout.ignored }
  const [first] = invalidRows
  throw new ImportError(
    first ? { reason: 'noValidRows', line: first.line, error: first.error } : { reason: 'noRows' }
  )
}
