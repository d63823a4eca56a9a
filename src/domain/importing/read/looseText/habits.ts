// A bare number goes by what most exams of the list do with the number in its position.
import { mostly, preferring } from '../../cells/cellKinds'
import type { LooseExam } from './examValues'
import { fitsCredits, hasKind, isFailure, isGradeNumber, ofKind, type Token } from './values'
import { STATUS } from './words'

/** So many names in a row hardly all end in a numeral. */
const FEWEST_FOR_COLUMN = 8

/** A slot is a bare number's position, counted outwards from the result: 1, 2 after it, and −1, −2 before it. */
export function slotsAround(result: Token, { values, numeral }: LooseExam) {
  const numbers = values.filter((value) => value === result || (value.kind === 'number' && value !== numeral))
  const centre = numbers.indexOf(result)
  return new Map(numbers.flatMap((number, index) => (number === result ? [] : [[index - centre, number]])))
}

/** Marked values come first. Of `Tesi 21 30` or `Stage 20 superato`, it is the one with credits in their usual slot. */
export function resultOf(exam: LooseExam, creditsSlot?: number) {
  const verdicts = ofKind(exam.values, 'verdict')
  const marked =
    ofKind(exam.values, 'grade')[0] ?? verdicts.find((word) => !isFailure(word) && !STATUS.test(word.text))
  const others = [...exam.values.filter(isGradeNumber), ...verdicts]
  const hasCredits = (result: Token) =>
    !hasKind(exam.values, 'credits') && slotsAround(result, exam).has(creditsSlot!)
  return marked ?? preferring(others, hasCredits)[0]
}

function holdsCredits(numbers: Token[]) {
  const isUnlikeYears =
    mostly(numbers, (number) => number.size > 4 || number.text.length > 2) ||
    numbers.filter((number) => number.size > 6).length * 3 >= numbers.length ||
    numbers.every((number) => number.size > 2)
  return mostly(numbers, fitsCredits) && isUnlikeYears
}

/** `hasYearTitle` says that a title announces a column of years, which would otherwise pass for the names' numerals. */
export function habitsOf(exams: LooseExam[], hasYearTitle: boolean) {
  const voters = exams.flatMap((exam) => {
    const result = resultOf(exam)
    if (!result || isFailure(result)) return []
    const voter = { slots: slotsAround(result, exam), isMarked: hasKind(exam.values, 'credits') }
    // Neither `Tesi 21 30` nor `Stage 20 superato` shows where its credits are.
    const isAmbiguous =
      exam.values.filter(isGradeNumber).length > 1 ||
      (voter.slots.size === 0 && hasKind(exam.values, 'verdict'))
    return result.kind === 'number' && isAmbiguous && !voter.isMarked ? [] : voter
  })
  const numbersAt = new Map<number, Token[]>()
  for (const [slot, number] of voters.flatMap(({ slots }) => [...slots]))
    if (!numbersAt.get(slot)?.push(number)) numbersAt.set(slot, [number])
  const columns = [...numbersAt]
    .filter(([, numbers]) => numbers.length * 2 > voters.length)
    .sort(([a], [b]) => Math.abs(a) - Math.abs(b))

  const areBare = mostly(voters, ({ isMarked }) => !isMarked)
  const fitting = columns.filter(([, numbers]) => areBare && holdsCredits(numbers))
  const [creditsSlot] =
    preferring(fitting, ([, numbers]) => mostly(numbers, ({ text }) => /[.,]/.test(text)))[0] ?? []
  const isOther = (numbers: Token[]) =>
    numbers.length > 1 &&
    exams.some(({ isPrinted }) => isPrinted) &&
    !mostly(numbers, isGradeNumber) &&
    !(areBare && holdsCredits(numbers)) &&
    (!numbers[0]!.mayEndName ||
      (numbers.length === voters.length && (hasYearTitle || numbers.length >= FEWEST_FOR_COLUMN)))
  return {
    creditsSlot,
    /** It is true if no exam has its bare credits anywhere else. */
    isRegular:
      creditsSlot !== undefined && voters.every(({ slots }) => slots.size === 0 || slots.has(creditsSlot)),
    /** A printed list has other numbers in these slots, such as a year or hours. */
    otherSlots: columns.filter(([, numbers]) => isOther(numbers)).map(([slot]) => slot)
  }
}

export type Habits = ReturnType<typeof habitsOf>
