import { GRADE_RANGE, type ResultKind } from '../../exams/exam'
import { fold, readWholeNumber } from '../../text'
import { readDate } from './dates'
import { HARMLESS_SYMBOL, TICK } from './remarks'
import { remembering } from './remembering'
import { confirmsGrade, flagNamed, gradeNamed, lodeSuffixNamed, resultNamed } from './spellings'

export type CellResult = {
  kind: ResultKind | 'notPassed'
  /** It is NaN for text that means nothing here, so that the schema rejects it. */
  grade: number | null
  saysLode: boolean
  date: string
}

const LONGEST_RESULT = 80
const HIGHEST_LODE_VALUE = 33

const GRADE = /^(\d[\d.,]*)(?: ?(?:\/|su) ?30)?([^/]*)(?:\/ ?30)?$/
const BEFORE_DATE = /^(.*?) ?(?:^| )(?:[-–—] |\()(.+?)\)?$/
const HARMLESS = new RegExp(HARMLESS_SYMBOL, 'gi')
/** Without a grade beside it, a symbol other than a tick says as little as a dash. */
const DASHES = /^[ /–—−_✗✘\p{Extended_Pictographic}-]*$/u

const NONSENSE: CellResult = { kind: 'grade', grade: NaN, saysLode: false, date: '' }

function readBareResult(text: string, date: string): CellResult {
  const [, number, suffix = ''] = GRADE.exec(text) ?? []
  if (number) {
    const saysLode = !!lodeSuffixNamed(suffix)
    return { kind: 'grade', grade: suffix === '' || saysLode ? readWholeNumber(number) : NaN, saysLode, date }
  }
  const word = text.replace(/ ?\/ ?30$|\.$/, '')
  const kind = DASHES.test(word) ? 'notPassed' : resultNamed(word)
  return kind ? { kind, grade: null, saysLode: false, date } : { ...NONSENSE, date }
}

const readSpelledResult = remembering((cell) => {
  const text = fold(cell.replace(HARMLESS, ''))
    .replace(/^verbalizzat[oa] ?: ?(?=.)/, '')
    .replace(/^[a-z]+'?/, (word) => gradeNamed(word) ?? word)
    .replace(/(?:\/|su) ?trent(?:a|esimi)\b/, '/30')
  // A tick alone says that the exam was passed, but not with what.
  if (text === '' && TICK.test(cell)) return NONSENSE
  const [, result = '', date = ''] = BEFORE_DATE.exec(text) ?? []
  return readDate(date) ? readBareResult(result, date) : readBareResult(text, '')
})

export const readResult = (cell: string) =>
  cell.length > LONGEST_RESULT ? NONSENSE : readSpelledResult(cell)

const saysNothing = (cell: string) => /^[ /–—−_-]*$/.test(cell)

export const isUnknownStatus = (status: string) =>
  Number.isNaN(readResult(status).grade) && !flagNamed(status) && !confirmsGrade(status) && !TICK.test(status)

/** A status beside the grade stands in for a missing one, and a failure there outweighs any grade. */
export function resultWithStatus(result: string, status: string) {
  if (saysNothing(status)) return result
  if (flagNamed(status) === 'no' || readResult(status).kind === 'notPassed') return '-'
  return saysNothing(result) ? status : result
}

/** Some sheets write 30 with lode as 31, 32 or 33. */
export const isHighGrade = ({ grade }: CellResult) =>
  grade !== null && grade > GRADE_RANGE.max && grade <= HIGHEST_LODE_VALUE

export const isGrade = ({ grade }: CellResult) =>
  grade !== null && grade >= GRADE_RANGE.min && grade <= HIGHEST_LODE_VALUE
