// Gives numbers the meaning of the label or the unit beside them.
import { GRADE_RANGE } from '../../../exams/exam'
import { gradeNamed } from '../../cells/spellings'
import { mayBeInName } from './nameSpan'
import type { CutLine } from './tokens'
import { isNumeral, isWord, mayBeResult, type Token } from './values'
import { GRADE_LABEL } from './words'

function markGrades({ tokens }: CutLine) {
  tokens.forEach((token, index) => {
    const label = tokens[index - 1]?.kind === 'break' ? tokens[index - 2] : tokens[index - 1]
    if (!label || !isWord(label) || !GRADE_LABEL.test(label.text)) return
    const grade = token.kind === 'number' ? token.text : gradeNamed(token.text)
    if (grade) Object.assign(token, { kind: 'grade', text: grade })
    if (mayBeResult(token)) label.kind = 'break'
  })
}

/** `own` is the number that belongs to the unit, where the line alone shows that. */
function numbersBeside({ text, tokens }: CutLine, unit: Token, index: number, results: Token[]) {
  const previous = tokens[index - 1]
  const next = tokens[index + 1]
  const following = next?.kind === 'break' && /^\s/.test(next.text) ? tokens[index + 2] : next
  const gap = text.slice(unit.end, following?.start).trim()
  const before = previous?.kind === 'number' && !text.slice(previous.end, unit.start).trim() && previous
  const after = following?.kind === 'number' && (before ? /^[.:=]?$/ : /^[.:=(]?$/).test(gap) && following
  if (!before || !after) return { unit, own: before || after || undefined }

  const isLow = (number: Token) => number.size < GRADE_RANGE.min
  const hasOtherResult = results.some(
    (token) => token !== before && token !== after && (token.start > unit.start || !mayBeInName(token))
  )
  if (!hasOtherResult && isLow(before) !== isLow(after)) return { unit, own: isLow(before) ? before : after }
  const pointsForward = /[:=]/.test(gap) && (hasOtherResult || isLow(after))
  return pointsForward ? { unit, own: after } : { unit, before, after }
}

/** Reads `9 CFU` and `CFU 9`. Between two numbers, as in `Analisi 1 CFU 9`, a unit does what the list's others do. */
function markCredits(lines: CutLine[]) {
  const units = lines.flatMap((line) => {
    const results = line.tokens.filter(mayBeResult).slice(0, 3)
    return line.tokens.flatMap((token, index) =>
      token.kind === 'unit' ? numbersBeside(line, token, index, results) : []
    )
  })
  const lean = units.reduce((sum, { unit, own }) => sum + (own ? Math.sign(own.start - unit.start) : 0), 0)
  for (const { unit, own, before, after } of units) {
    const followsNumeral = before && isNumeral(before) && before.size < after.size
    const number = own ?? (lean > 0 || (lean === 0 && followsNumeral) ? after : before)
    if (number) number.kind = 'credits'
    unit.kind = number ? 'break' : 'word'
  }
}

export function markLabelled(lines: CutLine[]) {
  lines.forEach(markGrades)
  markCredits(lines)
}
