import { PART_OF_EXAM } from '../../cells/headings'
import type { CutLine } from './tokens'
import { hasKind, isGradeNumber, isValue, isWord, type Token } from './values'
import { ALSO_IN_NAMES, CONNECTIVE, EXAM_KIND, FIELD_LABEL, TITLE_WORD } from './words'

export const isConnective = (token: Token) => isWord(token) && CONNECTIVE.test(token.text)

export const mayBeInName = ({ kind, text }: Token) => kind === 'verdict' && ALSO_IN_NAMES.test(text)

/** A value right after a name's word may be the name's too: `Storia del 900`, `Energia dei venti`, `Matematica discreta`. */
function endsName(token: Token, isTied: boolean, isDated: boolean) {
  if (token.kind === 'number') return isTied && /^\d{3,4}$/.test(token.text)
  // With a date the exam was sat, and a wrapped name may break off at any word.
  return mayBeInName(token) && (/^(?:ottim|buon|distint|discret)a$/.test(token.text) || (isTied && !isDated))
}

/** After a pause, a name goes on only as `Fisica - Meccanica` or `Fisica (mod. A)` do. */
const startsRemark = (pause: string, word: Token) =>
  /[:=]/.test(pause) ||
  (/[,([>]|\s[/–—-]|[/–—-]\s/.test(pause) && /^\p{Ll}/u.test(word.source) && !PART_OF_EXAM.test(word.text))

/** A name ends before a value. Words may follow one number, as in `Fisica 1 avanzata`, but no grade. */
function lastWordFrom({ text, tokens }: CutLine, first: number) {
  const isDated = hasKind(tokens, 'date')
  const hasValues = tokens.some(isValue)
  let last = first
  for (let index = first + 1; index < tokens.length; index++) {
    const before = tokens[index - 1]!
    const token = tokens[index]!
    const pause = text.slice(before.end, token.start)
    if (hasValues && startsRemark(pause, token)) break
    const isTied = (isConnective(before) || before.text === 'anni') && before.text.length > 1
    const isLoneNumber = token.kind === 'number' && isWord(before) && !pause.trim() && !isGradeNumber(token)
    if (isWord(token) || (last === index - 1 && endsName(token, isTied, isDated))) last = index
    else if (!isLoneNumber && !mayBeInName(token)) break
  }
  return last
}

/** `Superato il` and `Data esame` are labels, while `Esame 1` and `Big Data` are names. */
function isLabel(span: Token[]) {
  const words = span.filter((token) => isWord(token) && !isConnective(token)).map(({ text }) => text)
  if (words.length === 0) return span.every(isWord) && span.some(({ text }) => text !== 'a')
  return words.some((word) => FIELD_LABEL.test(word)) && words.every((word) => TITLE_WORD.test(word))
}

export function nameSpan(line: CutLine) {
  const { text, tokens } = line
  for (let first = 0; first < tokens.length && tokens[first]!.kind !== 'label'; first++) {
    const token = tokens[first]!
    const next = tokens[first + 1]
    const startsName = mayBeInName(token) && isWord(next) && /^\.? $/.test(text.slice(token.end, next!.start))
    if (!isWord(token) && !startsName) continue
    const last = lastWordFrom(line, first)
    const span = tokens.slice(first, last + 1)
    if (!isLabel(span) && !EXAM_KIND.test(span.map((word) => word.text).join(' '))) return { first, last }
    first = last
  }
  return undefined
}
