// Gives numbers the meaning of the label or the unit beside them.
import { GRADE_RANGE } from '../../../exams/exam'
import { gradeNamed } from '../../cells/spellings'
import { mayBeInName } from './nameSpan'
import type { Token } from './tokens'
import { HIGHEST_NUMERAL, mayBeResult, sizeOf } from './values'
import { ALSO_IN_NAMES, GRADE_LABEL } from './words'

export type CutLine = { text: string; tokens: Token[] }

/** The numbers on each side of a unit, and whether the line has its result elsewhere. */
type Neighbours = { before?: Token; after?: Token; hasResult?: boolean }

const gapBetween = (text: string, first: Token, second: Token) => text.slice(first.end, second.start).trim()

function markGrades({ tokens }: CutLine) {
  tokens.forEach((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]]
    const label = before?.kind === 'break' ? tokens[index - 2] : before
    const isLabelled = label?.kind === 'word' && GRADE_LABEL.test(label.text)
    const inWords = token.kind === 'verdict' && gradeNamed(token.text)
    const isScored = after?.kind === 'lode' || (after?.kind === 'aside' && /^(?:\/|su)/i.test(after.text))
    // As in `27 (ventisette)`.
    const isRepeat = before?.kind === 'number' && before.text === inWords
    if (isRepeat) before.kind = 'grade'
    const isWorded = inWords && (isLabelled || !ALSO_IN_NAMES.test(token.text) || isScored || isRepeat)
    if (isWorded || (token.kind === 'number' && isLabelled)) {
      token.kind = 'grade'
      token.text = inWords || token.text
    }
    if (isLabelled && mayBeResult(token)) label.kind = 'break'
  })
}

/** The numbers that a unit could belong to. A colon or an equals sign points forward, and other punctuation parts. */
function neighboursOf({ text, tokens }: CutLine, index: number): Neighbours {
  const [before, unit, next] = [tokens[index - 1], tokens[index]!, tokens[index + 1]]
  const after = next?.kind === 'break' && /^\s/.test(next.text) ? tokens[index + 2] : next
  const gap = after?.kind === 'number' ? gapBetween(text, unit, after) : undefined
  const isBefore =
    before?.kind === 'number' && gap !== ':' && gap !== '=' && gapBetween(text, before, unit) === ''
  const isAfter = gap !== undefined && (isBefore ? /^\.?$/ : /^[.:=(]?$/).test(gap)
  return { before: isBefore ? before : undefined, after: isAfter ? after : undefined }
}

/** The side of a unit's number, where the line alone shows it: the other side has no number, or the grade. */
function certainSide({ before, after, hasResult }: Neighbours) {
  if (!before || !after) return before ? 'before' : after && 'after'
  const isLow = (number: Token) => sizeOf(number) < GRADE_RANGE.min
  if (hasResult || isLow(before) === isLow(after)) return undefined
  return isLow(before) ? 'before' : 'after'
}

/** `9 CFU` or `CFU 9`. Between two numbers, as in `Analisi 1 CFU 9`, a unit does what the list's others do. */
function markCredits(lines: CutLine[]) {
  const units = lines.flatMap((line) => {
    const results = line.tokens.filter(mayBeResult).slice(0, 3)
    return line.tokens.flatMap((unit, index) => {
      if (unit.kind !== 'unit') return []
      const { before, after } = neighboursOf(line, index)
      return {
        unit,
        before,
        after,
        hasResult: results.some(
          (token) => token !== before && token !== after && (token.start > unit.start || !mayBeInName(token))
        )
      }
    })
  })
  const votesFor = (side: 'before' | 'after') => units.filter((unit) => certainSide(unit) === side).length
  const lean = votesFor('after') - votesFor('before')
  for (const { unit, before, after, hasResult } of units) {
    const followsNumeral =
      before && after && sizeOf(before) <= HIGHEST_NUMERAL && sizeOf(before) < sizeOf(after)
    const side =
      certainSide({ before, after, hasResult }) ??
      (lean > 0 || (lean === 0 && followsNumeral) ? 'after' : 'before')
    const number = side === 'after' ? after : before
    if (number) number.kind = 'credits'
    unit.kind = number ? 'break' : 'word'
  }
}

export function markLabelled(lines: CutLine[]) {
  lines.forEach(markGrades)
  markCredits(lines)
}
