// What a student writes around an exam's values may say that they are not what they seem.
import { isUnsureWord } from '../../cells/spellings'
import type { CutLine } from './labels'
import { isWord, nameSpan } from './nameSpan'
import type { Token } from './tokens'
import { hasKind, isGradeNumber, mayBeResult } from './values'
import { DONE } from './words'

export type Remarks = {
  /** Whether a tick or a word says that the exam is done. */
  isTicked: boolean
  /** Whether a cross, an empty box, a question mark or a word says that its result may not stand. */
  isDoubted: boolean
  /** Whether another exam follows the first. */
  hasSecondExam: boolean
}

const TICK = /[✅☑✓✔]|\[x\]/i
const DOUBT = /[❌✗✘☐⏳⌛❓]|\[ ?\]|[\dL] ?\?/u

/** Drops brackets that tell of other marks than the result before them: `27 (scritto 25, orale 29)`. */
export function withoutSideMarks(line: CutLine): CutLine {
  const { text, tokens } = line
  const result = tokens.find(mayBeResult)
  const bracket = result && /\(\p{L}[^()]{1,80}\)/u.exec(text.slice(result.end))
  if (!bracket) return line
  const start = result.end + bracket.index
  const isInside = (token: Token) => token.start > start && token.end < start + bracket[0].length
  const inside = tokens.filter(isInside)
  const isSideMark = isWord(inside[0]) && inside.some(isGradeNumber) && !hasKind(inside, 'credits')
  return isSideMark ? { text, tokens: tokens.filter((token) => !isInside(token)) } : line
}

/** `rest` is what follows the first name. Another exam has a name, and then credits or a result once more. */
function hasSecondExam(text: string, rest: Token[]) {
  const start = rest.findIndex((token) => mayBeResult(token) || token.kind === 'credits')
  const span = start === -1 ? undefined : nameSpan(rest.slice(start))
  if (!span) return false
  const [before, after] = [rest.slice(start, start + span.first), rest.slice(start + span.last)]
  if (hasKind(before, 'credits') && hasKind(after, 'credits')) return true
  // A teacher's name may stand between hours and a grade, but follows no comma.
  const joint = text.slice(before[0]?.end, after[0]!.start)
  return /[,;/]\s|\se\s/.test(joint) && before.some(mayBeResult) && after.some(mayBeResult)
}

/** `nameEnd` is the place of the name's last token, which may be a remark that follows it with no pause. */
export function remarksOf({ text, tokens }: CutLine, nameEnd = 0): Remarks {
  const rest = tokens.slice(nameEnd)
  const words = rest.filter(isWord).map(({ text }) => text)
  // In `esame il 22` the number may be a day.
  const mayBeDay = tokens.some((token, index) => isGradeNumber(token) && tokens[index - 1]?.text === 'il')
  return {
    isTicked: TICK.test(text) || words.some((word) => DONE.test(word)),
    isDoubted: DOUBT.test(text) || words.some(isUnsureWord) || mayBeDay,
    hasSecondExam: hasSecondExam(text, rest)
  }
}
