import { CREDITS_RANGE } from '../../../exams/exam'
import { readWholeNumber } from '../../../text'
import { isGrade, readResult } from '../../cells/results'
import type { Token } from './tokens'

type Piece = Pick<Token, 'kind' | 'text'>

export type Value = Piece & {
  line: number
  /** As it is written, on a value that follows the name so closely that it may be the name's end. */
  spelling?: string
  isBeforeName?: boolean
  /** Whether it comes right after a sector or an id. */
  isAfterCode?: boolean
}

const VALUE_KINDS = new Set(['number', 'grade', 'credits', 'verdict', 'lode', 'date', 'fraction'])

/** Names end in numerals up to this, and so credits this low may be a name's. */
export const HIGHEST_NUMERAL = 4

/** Years and semesters go up to this. */
export const HIGHEST_YEAR = 6

export const isValue = ({ kind }: Piece) => VALUE_KINDS.has(kind)

export const ofKind = <Item extends Piece>(pieces: Item[], kind: Piece['kind']) =>
  pieces.filter((piece) => piece.kind === kind)

export const hasKind = (pieces: Piece[], kind: Piece['kind']) => pieces.some((piece) => piece.kind === kind)

export const sizeOf = ({ text }: Piece) => parseInt(text, 10)

/** NaN for a number such as `7,5`. */
export const wholeOf = ({ text }: Piece) => readWholeNumber(text) ?? NaN

export const hasDecimals = ({ text }: Piece) => /[.,]/.test(text)

export const fitsCredits = (number: Piece) =>
  wholeOf(number) >= CREDITS_RANGE.min && wholeOf(number) <= CREDITS_RANGE.max

export const isGradeNumber = ({ kind, text }: Piece) =>
  kind === 'number' && text.length === 2 && isGrade(readResult(text))

export const isFailure = ({ text }: Pick<Piece, 'text'>) => readResult(text).kind === 'notPassed'

export const mayBeResult = (piece: Piece) =>
  piece.kind === 'grade' || piece.kind === 'verdict' || isGradeNumber(piece)

/** The field that a value fills, as far as its shape shows. */
export const fieldOf = (piece: Piece) => (mayBeResult(piece) ? 'result' : piece.kind)
