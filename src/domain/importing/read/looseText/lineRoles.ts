// Tells the lines of exams from what stands around them.
import { CREDITS_RANGE } from '../../../exams/exam'
import { fold } from '../../../text'
import { isTotal } from '../../cells/headings'
import type { CutLine } from './labels'
import { isConnective, isWord } from './nameSpan'
import type { Token } from './tokens'
import {
  fitsCredits,
  hasKind,
  isFailure,
  isGradeNumber,
  isValue,
  mayBeResult,
  ofKind,
  sizeOf,
  type Value
} from './values'
import { ASIDE_WORDS, DONE, HEADING, MEAN, PROSE, TITLE_WORD } from './words'

/** An `aside`, such as a label or a page number, leaves the exam around it open, while `prose` and a `total` end it. */
export type Role = 'exam' | 'aside' | 'prose' | 'total'

const LONGEST_NAME = 130
const FEWEST_SENTENCE_WORDS = 6

/** A result with credits or a date beside it is an exam's, whatever words stand around it. */
function holdsWholeExam(tokens: Token[]) {
  const isDetail = (token?: Token) =>
    token?.kind === 'date' || (token?.kind === 'number' && fitsCredits(token) && !isGradeNumber(token))
  const rest = tokens.filter((token) => isWord(token) || isValue(token))
  return (
    (hasKind(rest, 'grade') && hasKind(rest, 'date')) ||
    (hasKind(rest, 'credits') && rest.some(mayBeResult)) ||
    rest.some(
      (token, index) => mayBeResult(token) && (isDetail(rest[index - 1]) || isDetail(rest[index + 1]))
    )
  )
}

/** Titles of columns or of a card's fields, of which a long line may have some that we do not know. */
function isTitles(tokens: Token[]) {
  const words = tokens.filter((token) => isWord(token) && !isConnective(token))
  const count = words.filter(({ text }) => TITLE_WORD.test(text)).length
  return count > 0 && (count === words.length || (count > 2 && count * 2 > words.length))
}

/** Such as `ID = idoneo` or `(*) in soprannumero`. */
function isLegend({ text, tokens }: CutLine) {
  const [first, second] = tokens
  if (first?.kind === 'verdict')
    return !!second && /[=:]/.test(text) && !tokens.some(({ text }) => /\d/.test(text))
  return first?.kind === 'star' && (/^\(|^\*+ ?=/.test(text) || !tokens.some(isValue))
}

/** Such as `Exams passed`, or a screen's tabs with their counts. */
const isListTitle = (folded: string, name: string, values: Value[]) =>
  name !== '' &&
  !values.some((value) => value.kind === 'grade' || isGradeNumber(value)) &&
  HEADING.test(folded.replace(/\d/g, ''))

/** A name has no full stop, unless its last word is cut short. */
const isSentence = (text: string, values: Value[]) =>
  values.length === 0 && /\p{Ll}{5}\.$/u.test(text) && text.split(' ').length >= FEWEST_SENTENCE_WORDS

export function roleOf(line: CutLine, name: string, values: Value[]): Role {
  const { text, tokens } = line
  const folded = fold(text)
  const isLabels = values.every(({ kind }) => kind === 'lode') && isTitles(tokens)
  if (ASIDE_WORDS.test(folded) || isLabels || (name === '' && values.length === 0)) return 'aside'
  if (MEAN.test(folded) || (name !== '' && isTotal([name]) && isTotal([text]))) return 'total'
  if (isListTitle(folded, name, values)) return 'prose'
  if (holdsWholeExam(tokens)) return 'exam'
  if (PROSE.test(folded) || isLegend(line) || isSentence(text, values)) return 'prose'
  // A share beside a grade is a line of the grading scale.
  if (values.some((value) => mayBeResult(value) && !isFailure(value)))
    return text.includes('%') ? 'prose' : 'exam'
  const isHeading = [HEADING, ASIDE_WORDS].some((words) => words.test(fold(name))) || text.startsWith('#')
  if (ofKind(values, 'credits').some((credits) => sizeOf(credits) > CREDITS_RANGE.max)) return 'total'
  const isDefinition = text.includes('=') && !tokens.some((token) => DONE.test(token.text))
  return isHeading || isDefinition || name.length > LONGEST_NAME ? 'prose' : 'exam'
}
