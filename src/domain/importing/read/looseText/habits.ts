// A bare number goes by what most exams of the list do with the number at its place.
import { mostly, preferring } from '../../cells/cellKinds'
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
import { STATUS } from './words'

/** An exam's values in order. `numeral` is the one that could be the end of its name, as in `Analisi 1 28`. */
export type ExamValues = { values: Value[]; numeral?: Value }

/** A bare number's place, counted outwards from the result: 1, 2 and so on after it, and −1, −2 before it. */
type Slot = number

/** Beyond the date the count starts again from here, so that a missing number shifts no others across it. */
const PAST_DATE = 100

export type Habits = {
  /** Where the credits are. A second slot could be them just as well. */
  creditSlots: Slot[]
  /** Where the list has other numbers, such as a year or hours. */
  otherSlots: Slot[]
  /** Whether grades have a word such as `superato` beside them. */
  hasStatuses: boolean
}

export const mayStandByGrade = (verdict: Value) => isFailure(verdict) || STATUS.test(verdict.text)

export function slotsAround(result: Value, { values, numeral }: ExamValues) {
  const slots = new Map<Slot, Value>()
  for (const step of [-1, 1]) {
    let count = 0
    for (let place = values.indexOf(result) + step; values[place]; place += step) {
      const value = values[place]!
      if (value.kind === 'date') count = Math.max(count, PAST_DATE)
      else if (value.kind === 'number' && value !== numeral) slots.set(step * ++count, value)
    }
  }
  return slots
}

/** The value that is the result, or nothing where there is none or no telling. Marked values come first. */
export function resultOf(exam: ExamValues, { creditSlots: [slot], hasStatuses }: Habits) {
  const { values } = exam
  const [[marked], verdicts, bare] = [
    ofKind(values, 'grade'),
    ofKind(values, 'verdict'),
    values.filter(isGradeNumber)
  ]
  if (marked) return marked
  const verdict = verdicts.find((value) => !mayStandByGrade(value)) ?? verdicts[0]
  if (verdict && (bare.length === 0 || !mayStandByGrade(verdict))) return verdict
  const creditsBeside = (result: Value) =>
    slot === undefined ? undefined : slotsAround(result, exam).get(slot)
  // As in `Tirocinio 20 superato`, where the grades have no such word and the credits stand just so.
  const credits = verdict && !hasStatuses && creditsBeside(verdict)
  if (credits && bare.every((number) => number === credits || !creditsBeside(number))) return verdict
  const fitting = bare.length > 1 ? bare.filter(creditsBeside) : bare
  return fitting.length === 1 ? fitting[0] : undefined
}

function holdsCredits(numbers: Value[]) {
  const countsRows =
    numbers.length > 3 && numbers.every((number, index) => sizeOf(number) === sizeOf(numbers[0]!) + index)
  const isUnlikeYears =
    mostly(numbers, (number) => sizeOf(number) > HIGHEST_NUMERAL || hasDecimals(number)) ||
    numbers.filter((number) => sizeOf(number) > HIGHEST_YEAR).length * 3 >= numbers.length ||
    numbers.every((number) => sizeOf(number) > 2)
  return mostly(numbers, fitsCredits) && isUnlikeYears && !countsRows
}

export function habitsOf(exams: ExamValues[]): Habits {
  const graded = exams.filter(({ values }) => hasKind(values, 'grade') || values.some(isGradeNumber))
  const hasStatuses = mostly(graded, ({ values }) => hasKind(values, 'verdict'))
  const voters = exams.flatMap((exam) => {
    const result = resultOf(exam, { creditSlots: [], otherSlots: [], hasStatuses })
    // A status beside a bare grade could be a pass beside its credits, so such an exam has no vote.
    if (!result || (!hasStatuses && result.kind === 'number' && hasKind(exam.values, 'verdict'))) return []
    return [{ slots: slotsAround(result, exam), hasMarkedCredits: hasKind(exam.values, 'credits') }]
  })

  const numbersAt = new Map<Slot, Value[]>()
  for (const { slots } of voters)
    for (const [slot, number] of slots) if (!numbersAt.get(slot)?.push(number)) numbersAt.set(slot, [number])
  const columns = [...numbersAt]
    .filter(([, numbers]) => numbers.length * 2 > voters.length)
    .map(([slot, numbers]) => ({ slot, numbers, holdsGrades: mostly(numbers, isGradeNumber) }))
    .sort((a, b) => Math.abs(a.slot) - Math.abs(b.slot))

  const areMarked = !mostly(voters, ({ hasMarkedCredits }) => !hasMarkedCredits)
  const fitting = areMarked ? [] : columns.filter(({ numbers }) => holdsCredits(numbers))
  const ungraded = preferring(fitting, ({ holdsGrades }) => !holdsGrades)
  const [first, ...others] = preferring(ungraded, ({ numbers }) => mostly(numbers, hasDecimals)).map(
    ({ slot }) => slot
  )
  const isRival = (slot: Slot) =>
    voters.some(({ slots }) => {
      const [own, other] = [slots.get(first!), slots.get(slot)]
      return own && other && !Object.is(wholeOf(own), wholeOf(other))
    })
  return {
    creditSlots: first === undefined ? [] : [first, ...others.filter(isRival).slice(0, 1)],
    otherSlots: columns
      .filter(({ slot, holdsGrades }) => slot !== first && !holdsGrades)
      .map(({ slot }) => slot),
    hasStatuses
  }
}
