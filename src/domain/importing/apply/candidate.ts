import { COURSE_YEARS, EXAM_TYPES, type ExamDetails, GRADE_RANGE } from '../../exams/exam'
import { EXAM_FIELDS } from '../../exams/examFields'
import { readWholeNumber, trimmedOrNull } from '../../text'
import type { Answers, RowEdit } from '../answers'
import { readCredits } from '../cells/credits'
import { readDate } from '../cells/dates'
import { type CellResult, isHighGrade, readResult } from '../cells/results'
import { courseYearNamed, flagNamed, lodeFlagNamed, readType } from '../cells/spellings'
import { unguardText } from '../csvExport'
import type { Defaults } from './fillIn'
import type { RowTexts } from './rowTexts'

/** These values are not validated yet. Text that means nothing stays as it is, so that the schema rejects it. */
export type Candidate = { [Field in keyof ExamDetails]: unknown }

/** A failure gets this far only in an export's format, which has no word for one, or on a row without a name. */
const gradeOf = (cell: string, result: CellResult) =>
  result.kind === 'notPassed' && cell !== '' ? NaN : result.grade

export function candidateOf(texts: RowTexts, answers: Answers): Candidate {
  const result = readResult(texts.result)
  const isLode = answers.highGrades === 'lode' && isHighGrade(result)
  const lodeFlag = texts.lode && lodeFlagNamed(texts.lode)
  const candidate: Candidate = {
    name: unguardText(texts.name).trim(),
    date: readDate(texts.date, answers.dateOrder) ?? texts.date,
    credits: readCredits(texts.credits),
    resultKind: result.kind === 'notPassed' ? 'grade' : result.kind,
    grade: isLode ? GRADE_RANGE.max : gradeOf(texts.result, result),
    lode: lodeFlag === undefined ? texts.lode : result.saysLode || isLode || lodeFlag === 'yes',
    courseYear: Number(courseYearNamed(texts.course_year)) || readWholeNumber(texts.course_year),
    examType: texts.type ? (readType(texts.type) ?? texts.type) : null,
    notes: texts.notes ? trimmedOrNull(unguardText(texts.notes)) : null
  }
  if (texts.in_average) {
    const flag = flagNamed(texts.in_average)
    if (!flag) candidate.inAverage = texts.in_average
    else if (flag === 'no' && result.grade !== null) candidate.inAverage = false
  }
  for (const field of ['dateUnknown', 'replacesUngraded'] as const) {
    const text = texts[EXAM_FIELDS[field].column]
    if (text && flagNamed(text) !== 'no') candidate[field] = flagNamed(text) ? true : text
  }
  return candidate
}

export function withEdited(candidate: Candidate, edit: RowEdit): Candidate {
  const { inAverage, ...rest } = { ...candidate, ...edit }
  return inAverage === false && rest.resultKind === 'grade' ? { ...rest, inAverage } : rest
}

/** The editor always has a course year and a type chosen. Where the row's own are of no use, it shows those filled in. */
export const editable = (candidate: Candidate, defaults: Defaults): Candidate => ({
  ...candidate,
  courseYear:
    COURSE_YEARS.find((year) => year === candidate.courseYear) ?? defaults.courseYearOn(candidate.date),
  examType: EXAM_TYPES.find((type) => type === candidate.examType) ?? defaults.type
})
