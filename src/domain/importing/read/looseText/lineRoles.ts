import { CREDITS_RANGE } from '../../../exams/exam'
import { fold } from '../../../text'
import { isTotal } from '../../cells/headings'
import { isConnective } from './nameSpan'
import type { CutLine } from './tokens'
import { fitsCredits, hasKind, isGradeNumber, isWord, mayBeResult, type Token } from './values'
import { HEADING, PROSE, TITLE_WORD } from './words'

const MEAN = /\b(?:media (?:ponderata|pesata|aritmetica|dei voti)|(?:weighted|arithmetic) (?:mean|average))\b/

/** A result with credits or a date beside it is an exam's, whatever words stand around it. */
const holdsWholeExam = (values: Token[]) =>
  (hasKind(values, 'grade') && hasKind(values, 'date')) ||
  (values.some(mayBeResult) &&
    values.some((value) => value.kind === 'credits' || (fitsCredits(value) && !mayBeResult(value))))

/** A long line of titles may have some that we do not know. */
function isTitles(tokens: Token[]) {
  const words = tokens.filter((token) => isWord(token) && !isConnective(token))
  const count = words.filter(({ text }) => TITLE_WORD.test(text)).length
  return count > 0 && (count === words.length || (count > 2 && count * 2 > words.length))
}

/** A legend is a line such as `ID = idoneo` or `(*) in soprannumero`. */
function isLegend({ text, tokens: [first, second] }: CutLine) {
  if (/\d/.test(text)) return false
  return first?.kind === 'verdict' ? !!second && /[=:]/.test(text) : /^(?:\(\*|\*+ ?=)/.test(text)
}

export function roleOf(line: CutLine, name: string, values: Token[]) {
  const { text, tokens } = line
  // What follows the first result is a remark, and cannot make prose of an exam.
  const opening = fold(text.slice(0, values.find(mayBeResult)?.start))
  const isLabels = values.every(({ kind, text }) => kind === 'lode' || text === 'ric') && isTitles(tokens)
  const isYearLine = values[0]?.kind === 'year' && values.slice(1).every(({ text }) => text === 'in corso')
  if (isLabels || (name === '' && (values.length === 0 || isYearLine))) return 'aside'
  if (MEAN.test(opening) || (name !== '' && isTotal([name]) && isTotal([text]))) return 'total'
  const hasGrade = values.some((value) => value.kind === 'grade' || isGradeNumber(value))
  if (name !== '' && !hasGrade && HEADING.test(fold(text).replace(/\d/g, ''))) return 'prose'
  if (holdsWholeExam(values)) return 'exam'
  // A name has no full stop, unless its last word is cut short.
  const isSentence = values.length === 0 && /\p{Ll}{5}\.$/u.test(text) && text.split(' ').length > 5
  if (PROSE.test(opening) || isLegend(line) || isSentence) return 'prose'
  // A share beside a grade is a line of the grading scale.
  if (hasGrade) return text.includes('%') && name.length < 3 ? 'prose' : 'exam'
  if (values.some((value) => value.kind === 'credits' && value.size > CREDITS_RANGE.max)) return 'total'
  return HEADING.test(fold(name)) || /^#|€|\beuro? ?\d|\d ?euro?\b/i.test(text) ? 'prose' : 'exam'
}
