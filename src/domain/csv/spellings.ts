import type { ExamType, ResultKind } from '../exam'
import { type Column, COLUMNS } from '../examFields'
import { fold } from '../text'

export { type Column, COLUMNS }

export const OPTIONAL_COLUMNS: readonly Column[] = ['lode', 'notes', 'in_average']

export const DELIMITERS = [',', ';', '\t'] as const
export type Delimiter = (typeof DELIMITERS)[number]

// Every word that an import understands, without capitals or accents. An export writes each group's key.

const COLUMN_WORDS: Record<Column, string[]> = {
  name: ['esame', 'nome', 'corso', 'insegnamento'],
  date: ['data'],
  credits: ['cfu', 'crediti'],
  result: ['voto', 'esito'],
  lode: ['lodi'],
  course_year: ['anno', 'anno di corso'],
  type: ['tipo'],
  notes: ['note'],
  in_average: []
}

const UNGRADED_WORDS: Record<Exclude<ResultKind, 'grade'>, string[]> = {
  idoneita: ["idoneita'", 'idoneo', 'idonea', 'ido', 'appr'],
  riconosciuto: ['riconosciuta']
}

const LODE_SUFFIX_WORDS = { l: ['lode', 'e lode', 'con lode', 'cum laude'] }

const LODE_CELL_WORDS = {
  '1': ['1,0', '1.0', '1,00', '1.00', 'true', 'vero', 'yes', 'si', "si'", 'x'],
  '0': ['0,0', '0.0', '0,00', '0.00', 'false', 'falso', 'no']
}

const TYPE_WORDS: Record<ExamType, string[]> = {
  mandatory: ['obbligatorio'],
  elective: ['a scelta'],
  other: ['altro']
}

export const compact = (word: string) => fold(word).replace(/[ _]/g, '')

function meaningsOf<Meaning extends string>(groups: Record<Meaning, string[]>) {
  const meanings = new Map<string, Meaning>()
  for (const meaning in groups) {
    for (const word of [meaning, ...groups[meaning]]) meanings.set(compact(word), meaning)
  }
  return (word: string) => meanings.get(word) ?? meanings.get(compact(word))
}

export const columnNamed = meaningsOf(COLUMN_WORDS)
export const ungradedResultNamed = meaningsOf(UNGRADED_WORDS)
export const lodeSuffixNamed = meaningsOf(LODE_SUFFIX_WORDS)
export const lodeCellNamed = meaningsOf(LODE_CELL_WORDS)
export const typeNamed = meaningsOf(TYPE_WORDS)

/** The opening letters of every column name, for passing quickly over lines that cannot be the header. */
export const COLUMN_STEMS = [...COLUMNS, ...Object.values(COLUMN_WORDS).flat()].map((word) =>
  word.slice(0, 3)
)
