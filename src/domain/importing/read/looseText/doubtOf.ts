// A row is taken without a question only if every word and number in it has one known role.
import type { CalendarDay } from '../../../calendarDay'
import { fold } from '../../../text'
import type { Doubt } from '../../answers'
import { readDate } from '../../cells/dates'
import { callsForCheck, putsPassInDoubt } from '../../cells/remarks'
import { linesOf } from './entry'
import type { LooseExam } from './examValues'
import type { Figures } from './figures'
import { fitsCredits, hasKind, isFailure, isGradeNumber, isNumeral, isWord, type Token } from './values'
import { CONNECTIVE } from './words'

export type Reading = LooseExam & Figures & { name: string; remark: string }

/** Without a pause, a remark ends up in the name: `Fisica scritto`, `oggi ho dato Fisica`, `Fisica punto al`. */
function mayHoldRemark({ name, result }: Reading) {
  const [, last = ''] = / (\p{Ll}{2,5})$/u.exec(name) ?? []
  // The name's end may be the result: `Controllo ottimo`, `Inglese RC`, `Analisi28`.
  const isShared = result
    ? result.mayEndName && result.source === 'ottimo'
    : /[a-z] (?!I[IV]|VI)[A-Z]{2}$|\D(?:1[89]|2\d|30)(?!\d)/.test(name)
  return (
    isShared || callsForCheck(name) || CONNECTIVE.test(fold(last)) || /^\p{Ll}.* \p{Lu}\p{Ll}{2}/u.test(name)
  )
}

/** `Tesi 21 30` is unclear with no habit to go by, and so are `Fisica 28 (3 tentativi)` and a line with a number to spare. */
function hasRivalNumbers({ result, credits, date, values, leftovers }: Reading, isRegular: boolean) {
  const isRival = (value: Token) =>
    value.kind === 'grade' || fitsCredits(value) || (value.kind === 'verdict' && !isFailure(value))
  if (leftovers.some(isRival)) return true
  // In `Fisica 2 cfu 15 luglio 2025` the day may be the credits.
  const gap = date && date.line === credits?.line ? date.start - credits.end : 0
  if (
    gap >= ' cfu '.length &&
    gap <= ' cfu: '.length &&
    credits!.size < 4 &&
    /^\d+ \p{L}/u.test(date!.source)
  )
    return true
  if (credits?.kind !== 'number') return false
  // `Fisica 2 18 superato` may have 2 credits or 18.
  const mayBeNumeral = credits.mayEndName && isNumeral(credits) && hasKind(values, 'verdict')
  const mayBeSwapped = result?.kind === 'number' && (mayBeNumeral || (!isRegular && isGradeNumber(credits)))
  return (
    mayBeSwapped ||
    leftovers.some(
      (value) => isWord(value) && value.start === credits.end + 1 && /^\p{Ll}/u.test(value.source)
    )
  )
}

/** A word before a figure may say what the figure is, as in `esonero 26`. */
const precedes = (value: Token, figure?: Token) =>
  isWord(value) && value.line === figure?.line && value.start < figure.start

/** Says why the student must check a row, and what one tap would confirm. Leftovers never decide whether it is a pass. */
export function doubtOf(reading: Reading, isRegular: boolean, today: CalendarDay): Doubt | undefined {
  const { entry, result, credits, date, leftovers, remark, doubt } = reading
  const context = result && linesOf(entry).find(({ doubtedBy }) => doubtedBy)?.doubtedBy
  if (context || mayHoldRemark(reading)) return { reason: 'pass', context }
  if (result && isFailure(result) && !leftovers.some(isGradeNumber))
    return remark ? { reason: 'leftovers', proposal: 'notPassed' } : undefined
  if (hasRivalNumbers(reading, isRegular)) return { reason: 'numbers' }
  // Someone sat an exam that has a date in the past.
  const isSat = date && (readDate(date.text) ?? '') < today
  if (!result) return doubt ?? (remark || isSat ? { reason: 'pass' } : undefined)
  const isInDoubt = (value: Token) => isFailure(value) || precedes(value, result) || precedes(value, credits)
  if (leftovers.some(isInDoubt) || putsPassInDoubt(remark)) return { reason: 'pass' }
  if (entry.hasUnsureName) return { reason: 'name', proposal: 'passed' }
  return doubt ?? (remark ? { reason: 'leftovers', proposal: 'passed' } : undefined)
}
