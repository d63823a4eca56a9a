// A total or a mean that the text prints is the student's own check on how it was read.
import { type Stats, statsOf, sumsOf } from '../../exams/statistics'
import { fold } from '../../text'
import type { TextLine } from '../read/splitRows'
import type { ParsedList } from './applyAnswers'

export type PrintedFigure = {
  figure: Extract<keyof Stats, 'totalCredits' | 'weightedMean' | 'arithmeticMean'>
  line: number
  printed: string
  /** It is a count or hundredths, as `statsOf` gives it. */
  ours: number
  agrees: boolean
}

const LONGEST_LINE = 300

const CREDITS = '(?:cfu|crediti|credits|ects)'
const NUMBER = String.raw`([^\d]{0,40})(\d{1,3}(?:[.,]\d{1,4})?)(?!\d|\/\d\d?\/)`
const MEAN = new RegExp(String.raw`\b((?:weighted |arithmetic )?(?:media|mean|average))\b${NUMBER}`, 'g')
const TOTAL = new RegExp(
  String.raw`\b(tot(?:ale?)?\.? (?:dei |di |of )?${CREDITS}|${CREDITS} (?:totali|acquisiti|conseguiti|maturati|ottenuti|earned))\b${NUMBER}`,
  'g'
)
/** These words mark a figure of a part of the career, or of what is still to do. */
const PARTIAL = /anno|year|semest|parzial|mancant|richiest|previst|necessar|piano|in media|required/

/** On a card, a label stands alone and has its figure on the line below. */
const phrasesOf = (lines: readonly TextLine[]) =>
  lines.flatMap(({ line, raw }, index) => {
    const next = lines[index + 1]
    const text =
      !/\d/.test(raw) && next?.line === line + 1 && /^\s*\d/.test(next.raw) ? `${raw} ${next.raw}` : raw
    return text.length <= LONGEST_LINE && /\d/.test(text) ? [{ line, text: fold(text) }] : []
  })

/** A document may round a fraction or cut it short. */
function isPrintedAs(printed: string, numerator: number, denominator: number) {
  const [whole, decimals = ''] = printed.split(/[.,]/)
  const excess = Number(whole + decimals) * denominator - numerator * 10 ** decimals.length
  return excess > -denominator && 2 * excess <= denominator
}

/** A figure with fewer decimals may fit ours without being the same. */
const isSameAs = ({ figure, printed, ours }: PrintedFigure) =>
  figure === 'totalCredits' ||
  /[.,]\d\d/.test(printed) ||
  Math.round(100 * Number(printed.replace(',', '.'))) === ours

/** Sets the figures that the skipped lines print beside those of the exams. None agrees while a row is open or invalid. */
export function printedFigures(list: ParsedList, leftOut: ReadonlySet<number> = new Set()): PrintedFigure[] {
  const isKept = ({ line }: TextLine) => !leftOut.has(line)
  if ([...list.toCheck, ...list.waiting].some(isKept)) return []
  const exams = list.valid.filter(isKept).map(({ exam }) => exam)
  const sums = sumsOf(exams)
  const stats = statsOf(exams)
  const fractions = {
    totalCredits: [sums.totalCredits, 1],
    weightedMean: [sums.weightedSum, sums.averagedCredits],
    arithmeticMean: [sums.gradeSum, sums.inAverageCount]
  } as const
  const found = new Map<PrintedFigure['figure'], PrintedFigure>()

  function check(figures: PrintedFigure['figure'][], line: number, printed: string) {
    const agreeing = figures.find((figure) =>
      isPrintedAs(printed, fractions[figure][0], fractions[figure][1])
    )
    const figure = agreeing ?? figures[0]!
    const ours = stats[figure]
    // Of several, the others are most likely subtotals.
    if (ours !== null && !found.get(figure)?.agrees)
      found.set(figure, { figure, line, printed, ours, agrees: !!agreeing })
  }

  for (const { line, text } of exams.length > 0 ? phrasesOf(list.skipped) : []) {
    if (PARTIAL.test(text)) continue
    for (const [, , , printed = ''] of text.matchAll(TOTAL)) check(['totalCredits'], line, printed)
    for (const [, label = '', words, printed = ''] of text.matchAll(MEAN)) {
      // A mean out of 110 is a degree base.
      if (!/^(?:1[89]|2\d|3[0-3])(?!\d)/.test(printed)) continue
      if (/aritm|arithm|semplice/.test(label + words)) check(['arithmeticMean'], line, printed)
      else if (/ponder|pesat|weighted/.test(label + words)) check(['weightedMean'], line, printed)
      else check(['weightedMean', 'arithmeticMean'], line, printed)
    }
  }
  return [...found.values()].filter(
    (figure) => !figure.agrees || (list.invalid.length === 0 && isSameAs(figure))
  )
}
