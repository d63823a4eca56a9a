// Parts each line into a name and values.
import type { TextLine } from '../splitRows'
import { type CutLine, markLabelled } from './labels'
import { type Role, roleOf } from './lineRoles'
import { mayBeInName, nameSpan } from './nameSpan'
import { reviseByNeighbours } from './neighbours'
import { plainText } from './plainText'
import { type Remarks, remarksOf, withoutSideMarks } from './remarks'
import { isBulleted, type Token, tokenizer } from './tokens'
import { hasKind, HIGHEST_NUMERAL, isValue, ofKind, type Value, wholeOf } from './values'

export type LooseLine = TextLine &
  Remarks & {
    role: Role
    name: string
    values: Value[]
    isBulleted: boolean
    /** Whether a bullet, a code or a value comes before the name. */
    hasLead: boolean
    hasCode: boolean
    /** A star at the very start may be a bullet. */
    star?: 'leading' | 'inside'
    isAfterGap: boolean
  }

/** Longer than any paragraph of a certificate. Such a line is a list that lost its line breaks, or no list at all. */
export const LONGEST_LINE = 5000

/** A name's last word leaves out the bracket or quote that closes it. */
function withClosing(text: string, start: number, end: number) {
  const name = text.slice(start, end)
  const isOpen =
    name.lastIndexOf('(') > name.lastIndexOf(')') || (name.match(/["“”«»]/g)?.length ?? 0) % 2 === 1
  return name + ((isOpen && /^\.?[)"”»]/.exec(text.slice(end, end + 2))?.[0]) || '')
}

function nameAndValues({ text, tokens }: CutLine, line: number) {
  const afterCodes = new Set(tokens.filter((_, index) => tokens[index - 1]?.kind === 'code'))
  const valueOf = (token: Token): Value => ({
    kind: token.kind,
    text: token.text,
    line,
    isAfterCode: afterCodes.has(token)
  })
  const span = nameSpan(tokens)
  if (!span) return { name: '', values: tokens.filter(isValue).map(valueOf), hasLead: false }

  const before = tokens.slice(0, span.first).filter(isValue)
  const after = tokens.slice(span.last + 1).filter(isValue)
  let end = tokens[span.last]!.end
  const continuesName = (token: Token) =>
    (token.kind === 'number' || mayBeInName(token)) &&
    token.start - end < 4 &&
    /^\.? {0,2}$/.test(text.slice(end, token.start))
  // With no other value on its line, a numeral is the name's, even after a dash.
  const [only] = before.length === 0 && after.length === 1 ? after : []
  if (
    only?.kind === 'number' &&
    wholeOf(only) <= HIGHEST_NUMERAL &&
    /^[.\s-]{0,3}$/.test(text.slice(end, only.start))
  )
    end = after.pop()!.end
  const name = withClosing(text, tokens[span.first]!.start, end).replace(/\s+/g, ' ')

  const values: Value[] = before.map((token) => ({ ...valueOf(token), isBeforeName: true }))
  for (const token of after) {
    const spelling = continuesName(token) ? text.slice(token.start, (end = token.end)) : undefined
    values.push({ ...valueOf(token), spelling })
  }
  return { name, values, hasLead: span.first > 0, nameEnd: span.last }
}

function readLine({ line, raw }: TextLine, cut: CutLine, isAfterGap: boolean): LooseLine {
  const { text, tokens } = cut
  const { name, values, hasLead, nameEnd } = nameAndValues(cut, line)
  const starCount = ofKind(tokens, 'star').length
  const hasBullet = isBulleted(text)
  return {
    line,
    raw,
    role: roleOf(cut, name, values),
    name,
    values,
    isBulleted: hasBullet,
    hasLead: hasLead || hasBullet,
    hasCode: hasKind(tokens, 'code'),
    star: starCount === 0 ? undefined : starCount === 1 && text.startsWith('* ') ? 'leading' : 'inside',
    isAfterGap,
    ...remarksOf(cut, nameEnd)
  }
}

/** `sources` are the lines that hold any text. */
export function readLines(sources: readonly TextLine[]): LooseLine[] {
  const cut = tokenizer()
  const cutLines = sources.map(({ raw }) => {
    const text = plainText(raw)
    return { text, tokens: cut(text) }
  })
  markLabelled(cutLines)
  const follows = (index: number) => sources[index - 1]?.line === sources[index]!.line - 1
  // Where nearly every line stands alone, an empty line parts nothing.
  const isSpacedOut = sources.filter((_, index) => follows(index)).length * 5 < sources.length
  const lines = sources.map((source, index) =>
    readLine(source, withoutSideMarks(cutLines[index]!), !isSpacedOut && !follows(index))
  )
  reviseByNeighbours(lines)
  return lines
}
