import { isCalendarDay } from '../../calendarDay'
import { COURSE_YEARS, EXAM_TYPES, type ExamDetails, RESULT_KINDS } from '../../exams/exam'
import { blankDraft, type ExamDraft, settleDraft } from '../../exams/examDraft'
import type { ParsedList } from './applyAnswers'
import type { Candidate } from './examRow'

/** Enough of an over-long cell to be too long still, without megabytes in a text field. */
const LONGEST_TEXT = 2000

const textOf = (value: unknown) =>
  value === null || Number.isNaN(value) ? '' : String(value).slice(0, LONGEST_TEXT)

/** A row as the exam's form holds it. What could not be read starts empty, or as in a new exam. */
export function draftOfRow(row: Candidate): ExamDraft {
  const blank = blankDraft('')
  return settleDraft({
    name: textOf(row.name),
    credits: textOf(row.credits),
    resultKind: RESULT_KINDS.find((kind) => kind === row.resultKind) ?? blank.resultKind,
    grade: textOf(row.grade),
    lode: row.lode === true,
    inAverage: row.inAverage !== false,
    date: isCalendarDay(row.date) ? row.date : blank.date,
    courseYear: COURSE_YEARS.find((year) => year === row.courseYear) ?? blank.courseYear,
    examType: EXAM_TYPES.find((type) => type === row.examType) ?? blank.examType,
    notes: textOf(row.notes)
  })
}

/** The list with the exams that the student typed, by line, in place of what those lines say. */
export function withMends(list: ParsedList, mends: ReadonlyMap<number, ExamDetails>): ParsedList {
  if (mends.size === 0) return list
  const isIntact = ({ line }: { line: number }) => !mends.has(line)
  const mended = [...list.valid, ...list.invalid].flatMap(({ line, raw }) => {
    const exam = mends.get(line)
    return exam ? [{ line, raw, exam }] : []
  })
  return {
    ...list,
    valid: [...list.valid.filter(isIntact), ...mended].sort((a, b) => a.line - b.line),
    invalid: list.invalid.filter(isIntact)
  }
}
