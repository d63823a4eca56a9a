import { CREDITS_RANGE } from '../../../exams/exam'
import { isGrade, readResult } from '../../cells/results'
import type { TextLine } from '../splitRows'
import type { TokenKind } from './shapes'

/** `source` is as the student wrote it. `text` is the value for a cell, and for a word its folded form. `size` is NaN unless it is a plain number. */
export type Token = {
  kind: TokenKind
  text: string
  source: string
  size: number
  start: number
  end: number
  line: number
  /** It follows the name so closely that it may be the name's end. */
  mayEndName?: boolean
  isBeforeName?: boolean
}

export type LooseLine = TextLine & {
  /** An `aside`, such as a label or a page number, leaves the exam around it open. `prose` and a `total` end it. */
  role: 'exam' | 'aside' | 'prose' | 'total'
  name: string
  values: Token[]
  rest: Token[]
  /** It is true if a bullet, a code or a value comes before the name. */
  hasLead: boolean
  hasCode: boolean
  /** A star at the very start may be a bullet. */
  star?: 'leading' | 'inside'
  isAfterGap: boolean
  /** A heading above it, or a remark below it, may put its result in doubt. */
  doubtedBy?: string
}

const VALUE_KINDS = new Set<TokenKind>([
  ...(['number', 'grade', 'credits', 'verdict', 'lode'] as const),
  ...(['date', 'year', 'unclear', 'symbol'] as const)
])

/** Names end in numerals up to 4, and so credits this low may be a name's. */
export const isNumeral = ({ kind, text }: Token) => kind === 'number' && /^[1-4](?:\.\d)?$/.test(text)

export const isValue = ({ kind }: Token) => VALUE_KINDS.has(kind)

export const isWord = (token?: Token) => token?.kind === 'word'

export const isCapitalised = (token: Token) => isWord(token) && /^\p{Lu}/u.test(token.source)

export const ofKind = (tokens: Token[], kind: TokenKind) => tokens.filter((token) => token.kind === kind)

export const hasKind = (tokens: Token[], kind: TokenKind) => tokens.some((token) => token.kind === kind)

export const fitsCredits = ({ size }: Token) =>
  Number.isInteger(size) && size >= CREDITS_RANGE.min && size <= CREDITS_RANGE.max

export const isGradeNumber = ({ kind, text }: Token) =>
  kind === 'number' && text.length === 2 && isGrade(readResult(text))

export const isFailure = ({ kind, text }: Token) =>
  kind === 'verdict' && readResult(text).kind === 'notPassed'

export const mayBeResult = (token: Token) =>
  token.kind === 'grade' || token.kind === 'verdict' || isGradeNumber(token)
