import { fold } from '../../text'
import { hasCreditUnit } from './credits'
import { readDate } from './dates'
import { anyOf } from './spellings'

const LONGEST_LABEL = 80

const SUM = anyOf(
  'tot subtotale subtotal totale totali total totals parziale complessivo riepilogo somma sum media medie mean average avg gpa base cfu crediti credits esami exams lodi voto'
)
const OF_SUM = anyOf(
  'ponderata pesata aritmetica semplice generale finale complessiva attuale weighted arithmetic overall di dei degli del in su laurea partenza voti grade anno year semestre semester i ii iii iv v vi primo secondo terzo quarto quinto sesto first second third st nd rd o totali maturati acquisiti conseguiti ottenuti mancanti sostenuti superati validi earned numero number of mark corso'
)
// An exam may be called "Media digitali" or "Total quality", so a label is a total only if it has no other word.
const TOTAL = new RegExp(`^(?:${OF_SUM} )*${SUM}(?: (?:${SUM}|${OF_SUM}))*$|^total[ei]\\b`)

/** This quick test comes first, since folding every name of a long list takes time. */
const MAY_BE_TOTAL = new RegExp(SUM, 'i')

const HEADING = new RegExp(
  `^#|^'''|^~~~|:$|: ?\\d+(?:[.,]\\d+)?$|^${anyOf('esami exams laurea triennale magistrale libretto carriera obbligatori opzionali')}\\b|^a scelta$|\\b${anyOf('anno semestre year semester sessione a\\.a')}\\b`
)

const isSumLabel = (cell: string) =>
  cell.length <= LONGEST_LABEL &&
  MAY_BE_TOTAL.test(cell) &&
  TOTAL.test(
    fold(cell)
      .replace(/[^a-z]+/g, ' ')
      .trim()
  )

export const PART_OF_EXAM = /\b(?:mod|modul[oe]|componente|parte|unita didattica|u\.d)\b/

export const isLabel = (cell: string) => /\p{L}{2}/u.test(cell) && !hasCreditUnit(cell)

/** A total is a row such as `Totale CFU;;24` or `Media ponderata: 27,86`. What has a date is an exam. */
export function isTotal(cells: string[]) {
  const labels = cells.filter(isLabel)
  return labels.length > 0 && labels.every(isSumLabel) && !cells.some((cell) => readDate(cell))
}

/** A heading is surely no exam's name. Folding turns a code fence's backticks into apostrophes. */
export const isHeading = (text: string) => text.length <= LONGEST_LABEL && HEADING.test(fold(text))
