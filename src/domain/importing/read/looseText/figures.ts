// Turns an exam's values into the texts of its result and its credits. Values that disagree all go into the text,
// which then fails its row.
import { GRADE_RANGE } from '../../../exams/exam'
import { readResult } from '../../cells/results'
import { type ExamValues, type Habits, mayStandByGrade, resultOf, slotsAround } from './habits'
import {
  fitsCredits,
  hasDecimals,
  hasKind,
  HIGHEST_NUMERAL,
  HIGHEST_YEAR,
  isFailure,
  isGradeNumber,
  ofKind,
  sizeOf,
  type Value,
  wholeOf
} from './values'

export type Figures = {
  result: string
  credits: string
  /** Another number that could be the credits. */
  otherCredits: string
  /** The values that these come from, or that are columns, and so no part of the name. */
  used: Value[]
  /** Whether there is one result, or none. */
  isClear: boolean
}

/** A bare number below this is taken for the credits only where the whole list has them. */
const FEWEST_LONE_CREDITS = 3

const joined = (texts: string[]) => [...new Set(texts)].join(' ')
const creditsText = (values: Value[]) => joined(values.map((value) => String(wholeOf(value) || value.text)))
const mayBeCredits = (number: Value) => fitsCredits(number) && sizeOf(number) >= FEWEST_LONE_CREDITS

/** A number that is neither the credits nor a year is then a grade that was mistyped, or a failed one. */
function withoutResult({ values, numeral }: ExamValues, { creditSlots, otherSlots }: Habits): Figures {
  const numbers = ofKind(values, 'number').filter((number) => number !== numeral && sizeOf(number) < 100)
  const marked = ofKind(values, 'credits')
  const grades = values.filter(isGradeNumber)
  const [largest] =
    creditSlots.length > 0 ? numbers.filter(mayBeCredits).sort((a, b) => sizeOf(b) - sizeOf(a)) : []
  const credits = marked[0] ?? largest
  const highestOther = otherSlots.length > 0 ? HIGHEST_YEAR : HIGHEST_NUMERAL
  const isStrayGrade = (value: Value) =>
    value.kind === 'number' && credits
      ? wholeOf(value) !== wholeOf(credits) && sizeOf(value) > highestOther
      : (value.kind === 'fraction' || hasDecimals(value)) && sizeOf(value) >= GRADE_RANGE.min
  // Beside credits, `25/07` is the day of a sitting.
  const fractions = ofKind(values, 'fraction').filter(({ text }) => !marked[0] || !text.includes('/0'))
  const unread = grades.length > 0 ? grades : [...numbers, ...fractions].filter(isStrayGrade)
  // Of two bare numbers neither is known, so the student gives both.
  const isKnown =
    marked.length > 0 || !unread.some((value) => value.kind === 'fraction' || fitsCredits(value))
  return {
    result: [...unread, ...(credits && !isKnown && grades.length === 0 ? [credits] : [])]
      .map(({ text }) => text)
      .join(' '),
    credits: credits && isKnown ? creditsText(marked.length > 0 ? marked : [credits]) : '',
    otherCredits: '',
    used: credits ? [credits, ...unread] : unread,
    isClear: unread.length === 0
  }
}

/** Whether a second result only repeats the first, as in `28 (ventotto)` or `Idoneità … idoneo`. */
function repeats(result: Value, other: Value, values: Value[]) {
  if (other.kind === 'verdict') return result.kind === 'verdict' && other.text !== result.text
  const isBeside =
    other.line === result.line && Math.abs(values.indexOf(other) - values.indexOf(result)) === 1
  return isBeside && other.kind === 'grade' && readResult(other.text).grade === readResult(result.text).grade
}

function resultText(result: Value, values: Value[], spareGrades: Value[]) {
  const verdicts = ofKind(values, 'verdict')
  const failure = verdicts.find(isFailure)
  const rivals = [
    ...ofKind(values, 'grade'),
    ...verdicts.filter(
      (verdict) => !mayStandByGrade(verdict) || (result.kind === 'verdict' && verdict.text === result.text)
    ),
    ...spareGrades
  ].filter((other) => other !== result && !repeats(result, other, values))
  if (failure && !verdicts.every(isFailure)) rivals.push(...verdicts)
  if (rivals.length > 0)
    return { result: [result, ...rivals].map(({ text }) => text).join(' '), isClear: false }

  const hasLode = hasKind(values, 'lode') || ofKind(values, 'grade').some(({ text }) => text.endsWith('L'))
  const { grade } = readResult(result.text)
  return { result: failure?.text ?? (hasLode && grade ? `${grade}L` : result.text), isClear: true }
}

export function figuresOf(exam: ExamValues, habits: Habits): Figures {
  const { values } = exam
  const result = resultOf(exam, habits)
  if (!result) return withoutResult(exam, habits)

  const slots = slotsAround(result, exam)
  const [usual, rival] = habits.creditSlots.map((slot) => slots.get(slot))
  const columns = habits.otherSlots.flatMap((slot) => slots.get(slot) ?? [])
  const free = [...slots.values()].filter((number) => number !== usual && !columns.includes(number))
  const marked = ofKind(values, 'credits')
  // An exam in another order than the rest still has its credits, if only one number could be them.
  const [lone] = free.length === 1 ? free.filter(mayBeCredits) : []
  const isLone =
    lone &&
    !(lone.spelling && sizeOf(lone) <= HIGHEST_NUMERAL) &&
    (lone.line === result.line || !hasKind(values, 'date'))
  // An exam of several sectors has credits for each, and the usual place may hold just one sector's.
  const shares = [...slots.values()].filter(
    (number) => number !== usual && number.isAfterCode && !number.isBeforeName
  )
  const isTotal =
    usual && !usual.isAfterCode && wholeOf(usual) === shares.reduce((sum, share) => sum + wholeOf(share), 0)
  const otherShares = isTotal ? [] : free.filter((number) => shares.includes(number) && fitsCredits(number))
  const credits = usual ? [...marked, usual] : marked.length === 0 && isLone ? free : marked

  return {
    ...resultText(
      result,
      values,
      free.filter((number) => isGradeNumber(number) && !credits.includes(number))
    ),
    credits: [creditsText(credits), ...(usual ? otherShares : []).map(({ text }) => text)].join(' '),
    otherCredits: rival?.text ?? '',
    used: [
      result,
      ...credits,
      ...columns.filter((number) => !number.spelling || sizeOf(number) > HIGHEST_YEAR)
    ]
  }
}
