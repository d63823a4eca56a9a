// Parts each line into a name, values, and the words that are neither.
import { BULLET } from '../markdown'
import type { TextLine } from '../splitRows'
import { markLabelled } from './labels'
import { reviseByContext } from './lineContext'
import { roleOf } from './lineRoles'
import { isConnective, mayBeInName, nameSpan } from './nameSpan'
import { type CutLine, cutLine } from './tokens'
import {
  isCapitalised,
  isGradeNumber,
  isNumeral,
  isValue,
  isWord,
  type LooseLine,
  type Token
} from './values'
import { EXAM_KIND, FIELD_LABEL, FILLER, TITLE_WORD } from './words'

/** A name's last word leaves out the bracket or quote that closes it. */
function withClosing(text: string, start: number, end: number) {
  const name = text.slice(start, end)
  const isOpen =
    name.lastIndexOf('(') > name.lastIndexOf(')') || (name.match(/["“”«»]/g)?.length ?? 0) % 2 === 1
  return name + ((isOpen && /^\.?[)"”»]/.exec(text.slice(end, end + 2))?.[0]) || '')
}

function restOf(tokens: Token[], hasName: boolean): Token[] {
  // A card's line of values may also have the titles of its fields, and the kind of exam.
  const isOfCard = (word: Token) =>
    TITLE_WORD.test(word.text) || isConnective(word) || (isCapitalised(word) && EXAM_KIND.test(word.text))
  let isLabelled = false
  const isSpare = tokens.map((token) => {
    isLabelled = token.kind === 'label' || (isLabelled && isCapitalised(token))
    const hasRole =
      isLabelled || FIELD_LABEL.test(token.text) || FILLER.test(token.text) || (!hasName && isOfCard(token))
    return isWord(token) && !hasRole
  })
  // A word that leads up to a spare one is part of the remark, as in `con Rossi`.
  return tokens.flatMap((token, index) => {
    const isRemark = isSpare[index] || (isSpare[index + 1] && (isWord(token) || token.kind === 'label'))
    return isRemark ? { ...token, kind: 'word' } : isValue(token) ? token : []
  })
}

function nameAndRest(cut: CutLine) {
  const { text, tokens } = cut
  const span = nameSpan(cut)
  if (!span) {
    const rest = restOf(tokens, false)
    // A name's numeral may wrap onto the line of its values.
    if (rest.length > 2 && isNumeral(rest[0]!)) rest[0]!.mayEndName = true
    return { name: '', rest, hasLead: false }
  }

  const before = restOf(tokens.slice(0, span.first), true)
  const after = restOf(tokens.slice(span.last + 1), true)
  let { end } = tokens[span.last]!
  // With nothing else on its line, a numeral is the name's, even after a dash.
  const [only] = before.length === 0 && after.length === 1 ? after : []
  if (only && isNumeral(only) && /^[.\s-]{0,3}$/.test(text.slice(end, only.start))) end = after.pop()!.end
  const name = withClosing(text, tokens[span.first]!.start, end).replace(/\s+/g, ' ')

  for (const value of before) value.isBeforeName = true
  for (const value of after) {
    const mayGoOn = value.kind === 'number' || value.kind === 'year' || mayBeInName(value)
    if (!mayGoOn || !/^\.? {0,2}$/.test(text.slice(end, value.start))) break
    value.mayEndName = true
    end = value.end
    if (isGradeNumber(value)) break
  }
  return { name, rest: [...before, ...after], hasLead: span.first > 0 }
}

function readLine(cut: CutLine, isAfterGap: boolean): LooseLine {
  const { line, raw, text, tokens } = cut
  const { name, rest, hasLead } = nameAndRest(cut)
  const values = rest.filter(isValue)
  const starCount = tokens.filter(({ kind }) => kind === 'star').length
  return {
    line,
    raw,
    role: roleOf(cut, name, values),
    name,
    values,
    rest,
    hasLead: hasLead || BULLET.test(text),
    hasCode: tokens.some(({ kind }) => kind === 'code'),
    star: starCount === 0 ? undefined : starCount === 1 && text.startsWith('* ') ? 'leading' : 'inside',
    isAfterGap
  }
}

export function readLines(sources: readonly TextLine[]): LooseLine[] {
  const cutLines = sources.map(cutLine)
  markLabelled(cutLines)
  const follows = (index: number) => sources[index - 1]?.line === sources[index]!.line - 1
  // Where nearly every line stands alone, an empty line parts nothing.
  const isSpacedOut = sources.filter((_, index) => follows(index)).length * 5 < sources.length
  const lines = cutLines.map((cut, index) => readLine(cut, !isSpacedOut && !follows(index)))
  reviseByContext(lines)
  return lines
}
