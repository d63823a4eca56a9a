// Gives each of an exam's values its role. A value that gets none is left over.
import { HARMLESS_SYMBOL, TICK } from '../../cells/remarks'
import { readResult } from '../../cells/results'
import type { LooseExam } from './examValues'
import { type Habits, resultOf, slotsAround } from './habits'
import { fitsCredits, isFailure, ofKind, type Token } from './values'
import { STATUS } from './words'

/** A bare number below this is taken for the credits only where the whole list has them. */
const FEWEST_LONE_CREDITS = 3
/** Years, semesters and the numbers that end names go up to this. */
const HIGHEST_ORDINAL = 6

function creditsAndColumns(exam: LooseExam, result: Token | undefined, { creditsSlot, otherSlots }: Habits) {
  const slots = result && slotsAround(result, exam)
  const numbers = ofKind(exam.values, 'number').filter(
    (number) => number !== result && number !== exam.numeral
  )
  const columns = slots
    ? otherSlots.map((slot) => slots.get(slot))
    : numbers.slice(0, -1).slice(0, otherSlots.length)
  const free = numbers.filter(
    (number) => !columns.includes(number) && fitsCredits(number) && number.size >= FEWEST_LONE_CREDITS
  )
  // An exam in another order than the rest still has its credits, if only one number could be them.
  const isKnown = result ? free.length === 1 : creditsSlot !== undefined || !free[0]?.mayEndName
  const lone = isKnown ? free.at(-1) : undefined
  return { credits: ofKind(exam.values, 'credits')[0] ?? slots?.get(creditsSlot!) ?? lone, columns }
}

/** A value may only repeat what the result or the credits say, as `superato` or a tick does beside a grade. */
function isRedundant(value: Token, result?: Token, credits?: Token) {
  const isPass = !!result && !isFailure(result)
  if (value.kind === 'symbol') return isPass ? HARMLESS_SYMBOL.test(value.text) : !TICK.test(value.text)
  // Beside a result, `23/24` is an academic year.
  if (value.kind === 'unclear') return isPass && Number(value.text.slice(3)) === parseInt(value.text, 10) + 1
  if (value.kind !== 'verdict')
    return value.line === credits?.line && value.kind === credits.kind && value.size === credits.size
  const own = readResult(result!.text).kind
  const other = readResult(value.text).kind
  return (
    (own === other && own !== 'grade' && value.text !== result!.text) ||
    (own === 'grade' && STATUS.test(value.text))
  )
}

export function figuresOf(exam: LooseExam, habits: Habits) {
  const { values } = exam
  const result = resultOf(exam, habits.creditsSlot)
  const { credits, columns } = creditsAndColumns(exam, result, habits)
  const date = ofKind(values, 'date')[0]
  const year = ofKind(values, 'year')[0]
  const lodi = result && readResult(result.text).grade ? ofKind(values, 'lode') : []
  const used = [result, credits, date, year, ...lodi, ...columns]

  // A small number or a century right after the name is its end, and so is the year of `Tirocinio 2° anno` in a note.
  const following = values.filter(({ mayEndName }) => mayEndName)
  const fitsName = (value: Token) =>
    value === year ? !date : !used.includes(value) && (value.size <= HIGHEST_ORDINAL || value.size > 99)
  const end = following.findIndex((value) => !fitsName(value))
  const ending = end === -1 ? following : following.slice(0, end)
  const unused = values.filter(
    (value) => !used.includes(value) && !ending.includes(value) && !isRedundant(value, result, credits)
  )
  const leftovers = [...unused, ...exam.words].sort((a, b) => a.line - b.line || a.start - b.start)
  return { result, credits, date, year, hasLode: lodi.length > 0, ending, leftovers }
}

export type Figures = ReturnType<typeof figuresOf>
