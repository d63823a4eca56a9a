import type { Token } from './tokens'
import { hasKind, isGradeNumber, isValue } from './values'
import { ALSO_IN_NAMES, ASIDE_WORDS, CONNECTIVE, ENDS_NAMES, FIELD_LABEL, TITLE_WORD } from './words'

export const isWord = (token?: Token) => token?.kind === 'word'

export const isConnective = (token: Token) => isWord(token) && CONNECTIVE.test(token.text)

export const mayBeInName = ({ kind, text }: Token) => kind === 'verdict' && ALSO_IN_NAMES.test(text)

/** Whether a value right after a name's word is the name's too: `Storia del 900`, `Energia dei venti`, `Matematica discreta`. */
function endsName(token: Token, isTied: boolean, isDated: boolean) {
  if (token.kind === 'number') return isTied && /^\d{3,4}$/.test(token.text)
  // With a date the exam was sat, and a wrapped name may break off at any word.
  return mayBeInName(token) && (ENDS_NAMES.test(token.text) || (isTied && !isDated))
}

/** The last word before a value. Words may follow one number, as in `Fisica 1 avanzata`, but no grade. */
function lastWordFrom(tokens: Token[], first: number, isDated: boolean) {
  let last = first
  for (let index = first + 1; index < tokens.length; index++) {
    const [before, token] = [tokens[index - 1]!, tokens[index]!]
    const isTied = isConnective(before) || before.text === 'anni'
    const isLoneNumber =
      token.kind === 'number' && before.kind !== 'number' && (isTied || !isGradeNumber(token))
    if (isWord(token) || (last === index - 1 && endsName(token, isTied, isDated))) last = index
    else if (!isLoneNumber && !mayBeInName(token)) break
  }
  return last
}

/** As in `Superato il` or `Data esame`, and unlike `Esame 1` or `Big Data`. */
function isLabel(span: Token[]) {
  const words = span.filter((token) => isWord(token) && !isConnective(token)).map(({ text }) => text)
  if (words.length === 0) return span.every(isWord) && span.some(({ text }) => text !== 'a')
  return words.some((word) => FIELD_LABEL.test(word)) && words.every((word) => TITLE_WORD.test(word))
}

/** The places of the first and the last token of a line's name, if it has one. */
export function nameSpan(tokens: Token[]) {
  const isDated = hasKind(tokens, 'date')
  let followsValue = false
  for (let first = 0; first < tokens.length && tokens[first]!.kind !== 'label'; first++) {
    const token = tokens[first]!
    if (!isWord(token) && !(mayBeInName(token) && isWord(tokens[first + 1]))) {
      followsValue ||= isValue(token)
      continue
    }
    const last = lastWordFrom(tokens, first, isDated)
    const span = tokens.slice(first, last + 1)
    const isRemark = followsValue && ASIDE_WORDS.test(span.map(({ text }) => text).join(' '))
    if (!isRemark && !isLabel(span)) return { first, last }
    first = last
  }
  return undefined
}
