// Sets apart the values of an entry that are no figures, and finds a grade that hides in a row's number or in a date.
import type { CalendarDay } from '../../../calendarDay'
import type { Doubt } from '../../answers'
import { mostly } from '../../cells/cellKinds'
import { readDate } from '../../cells/dates'
import { type Entry, hasResult, linesOf, valuesOf } from './entry'
import { hasKind, isGradeNumber, isNumeral, isWord, mayBeResult, type Token } from './values'

export type LooseExam = {
  entry: Entry
  values: Token[]
  words: Token[]
  /** A word such as `ottimo` ends the name if a result follows it. */
  nameWords: Token[]
  /** This number could be the end of the name, as in `Analisi 1 28`, and so is never taken for the credits. */
  numeral?: Token
  isPrinted: boolean
  doubt?: Doubt
}

/** No exam has more, and the rest of a run of numbers would only cost time. */
const MOST_VALUES = 40

const DAY_AND_MONTH = /^(\d\d?) (?!su )([a-z]{3}.*)$/i

const hasDay = ({ kind, source }: Token) =>
  (kind === 'date' || kind === 'unclear') && DAY_AND_MONTH.test(source)

const leadingNumber = ({ names }: Entry) => /^\W*(\d{1,3})(?![\dL]|[/.,-]\d)/.exec(names[0]?.raw ?? '')?.[1]

function isNumbered(entries: Entry[]) {
  const numbers = entries.flatMap((entry) => leadingNumber(entry) ?? [])
  const steps = numbers.slice(1).map((number, index) => Number(number) - Number(numbers[index]))
  return (numbers[0] === '1' && steps[0] === 1) || (steps.length > 1 && mostly(steps, (step) => step === 1))
}

/** In `27 gen '25` and `20 febbraio` the number is a grade or a day, if the exam has no other result. */
function withGradeOrDay(exam: LooseExam, usuallyHasDay: boolean, today: CalendarDay): LooseExam {
  const date = exam.values.find(hasDay)
  const [, number = '', month = ''] = DAY_AND_MONTH.exec(date?.source ?? '') ?? []
  if (!date || (readDate(date.text) ?? '') > today) return exam
  const grade: Token = { ...date, kind: 'number', text: number, source: number, size: Number(number) }
  // A place and a date at the foot of a page are no exam.
  if (!isGradeNumber(grade) || (exam.values.length === 1 && exam.isPrinted)) return exam
  const parts = usuallyHasDay
    ? date
    : [grade, { ...date, kind: 'unclear' as const, text: month, source: month }]
  const values = exam.values.flatMap((value) => (value === date ? parts : value))
  return { ...exam, values, doubt: { reason: 'gradeOrDay', proposal: usuallyHasDay ? undefined : 'passed' } }
}

export function examsOf(entries: Entry[], today: CalendarDay, hasCreditsTitle: boolean): LooseExam[] {
  const graded = entries.filter(hasResult).map(valuesOf)
  const isDated = mostly(graded, (values) => hasKind(values, 'date'))
  const usuallyHasDay = isDated || mostly(graded, (values) => values.some(hasDay))
  const hasRowNumbers = isNumbered(entries)
  // A symbol before every result is a bullet.
  const isBullet = ({ kind, text }: Token) =>
    kind === 'symbol' &&
    graded.length > 1 &&
    graded.every(([first]) => first!.isBeforeName && first!.text === text)
  const bullet = graded[0]?.slice(0, 1).find(isBullet)?.text

  return entries.map((entry) => {
    const lines = linesOf(entry)
    const all = valuesOf(entry).slice(0, MOST_VALUES)
    const [first, ...others] = all
    const isRowNumber =
      hasRowNumbers && first?.isBeforeName && first.kind === 'number' && first.text === leadingNumber(entry)
    const mayBeGrade = isRowNumber && isGradeNumber(first) && !others.some(mayBeResult)
    const own = (isRowNumber && !mayBeGrade) || first?.text === bullet ? others : all
    const next = own.find(({ mayEndName }) => mayEndName)
    const nameWords =
      next?.kind === 'verdict' && own.some((value) => value !== next && mayBeResult(value)) ? [next] : []
    const values = own.filter((value) => !nameWords.includes(value))
    // Print leaves no column out, while a student may leave out the credits.
    const isPrinted = hasCreditsTitle || lines.some(({ hasCode }) => hasCode)
    const isWhole = isPrinted && (!isDated || hasKind(values, 'date') || !values.some(isGradeNumber))
    const exam: LooseExam = {
      entry,
      values,
      words: lines.flatMap(({ rest }) => rest.filter(isWord)).slice(0, MOST_VALUES),
      nameWords,
      numeral: next && isNumeral(next) && !isWhole ? next : undefined,
      isPrinted,
      doubt: mayBeGrade ? { reason: 'rowNumber' } : undefined
    }
    return values.some(mayBeResult) ? exam : withGradeOrDay(exam, usuallyHasDay, today)
  })
}
