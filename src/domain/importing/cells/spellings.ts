// An import understands these words in a cell, whatever their capitals or accents. An export writes each group's key.
import { type ExamType, GRADE_RANGE, LODE_SUFFIXES } from '../../exams/exam'
import { fold } from '../../text'

const LONGEST_WORD = 60

const compact = (word: string) => fold(word).replace(/[ _"*–—-]/g, '')

/** Gives a function that finds a word's group, whatever its case, accents and spacing. */
export function wordsFor<Meaning extends string>(groups: Record<Meaning, string[]>) {
  const meanings = new Map<string, Meaning>()
  for (const meaning in groups) {
    for (const word of [meaning, ...groups[meaning]]) meanings.set(compact(word), meaning)
  }
  return (word: string) =>
    word.length > LONGEST_WORD ? undefined : (meanings.get(word) ?? meanings.get(compact(word)))
}

/** Returns a pattern for any of these words, in which an underscore stands for a space. */
export const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})`

const genders = (...words: string[]) => words.flatMap((word) => [word, word.replace(/o$/, 'a')])

/** Each is an exam's status, or the heading of a part of the list. */
const STILL_TO_TAKE = ['da sostenere', 'da superare', 'da fare', 'da dare', 'in corso', 'to do']

export const resultNamed = wordsFor({
  idoneita: [
    ...["idoneita'", 'id', 'ido', 'app', 'appr', 'approved', 'sup', 'pass', 'passed', 'ott', 'sufficiente'],
    ...genders('idoneo', 'approvato', 'superato', 'ottimo', 'distinto', 'buono', 'discreto')
  ],
  riconosciuto: ['ric', 'recognised', 'recognized', ...genders('riconosciuto', 'convalidato')],
  notPassed: [
    ...['ins', 'insuff', 'insufficiente', 'assente', 'ass', 'rit', 'resp', 'fail', 'failed'],
    ...['absent', 'withdrawn', 'refused', 'rejected', 'not passed', 'not approved'],
    ...genders('respinto', 'bocciato', 'ritirato', 'rifiutato', 'voto rifiutato', 'annullato'),
    ...genders('non superato', 'non ancora superato', 'non idoneo', 'non approvato', 'non accettato'),
    ...genders('frequentato', 'pianificato', 'prenotato', 'previsto', 'non sostenuto'),
    ...['da rifare', 'prenota', 'da accettare', 'in attesa di accettazione', 'tbd'],
    ...STILL_TO_TAKE
  ]
})

export const isStillToTake = wordsFor({ 'da fare': STILL_TO_TAKE })

/** These statuses say nothing against the grade beside them. */
export const confirmsGrade = wordsFor({
  ok: genders('verbalizzato', 'registrato', 'caricato', 'accettato', 'sostenuto', 'passato', 'fatto', 'done')
})

export const GRADE_WORDS = [
  ...['diciotto', 'diciannove', 'venti', 'ventuno', 'ventidue', 'ventitre', 'ventiquattro'],
  ...['venticinque', 'ventisei', 'ventisette', 'ventotto', 'ventinove', 'trenta']
]

export const gradeNamed = wordsFor<string>(
  Object.fromEntries(GRADE_WORDS.map((word, index) => [GRADE_RANGE.min + index, [word, `${word}'`]]))
)

export const lodeSuffixNamed = wordsFor({ lode: [...LODE_SUFFIXES, 'cum laude'] })

export const flagNamed = wordsFor({
  yes: ['1', '1,0', '1.0', '1,00', '1.00', 'true', 'vero', 's', 'si', "si'", 'x'],
  no: ['0', '0,0', '0.0', '0,00', '0.00', 'false', 'falso', 'n']
})

export const lodeFlagNamed = (word: string) => flagNamed(word) ?? (lodeSuffixNamed(word) && 'yes')

export const typeNamed = wordsFor<ExamType>({
  mandatory: genders('obbligatorio'),
  elective: ['a scelta', 'opzionale'],
  other: genders('altro')
})

const MINISTRY_KINDS: [ExamType, RegExp][] = [
  ['elective', /\ba scelta\b/],
  ['mandatory', /\b(?:base|caratterizzant[ei]|affin[ei]|integrativ[ae])\b/],
  ['other', /\b(?:altr[eo]|ulteriori|prova finale|lingua|stages?|tirocinio?)\b/]
]

/** The ministry's kinds are worded in many ways. Some are names of exams too, so they count only in a type's cell. */
export const readType = (cell: string) =>
  typeNamed(cell) ??
  (cell.length > 2 * LONGEST_WORD ? undefined : MINISTRY_KINDS.find(([, kind]) => kind.test(fold(cell)))?.[0])

const ORDINALS = [
  'i primo first',
  'ii secondo second',
  'iii terzo third',
  'iv quarto',
  'v quinto',
  'vi sesto'
]
const ORDINAL = `(?:[1-6] ?(?:[°º^o]|st|nd|rd|th)|(?:${ORDINALS.join(' ').replace(/ /g, '|')})°?)`

const ordinalNamed = wordsFor<string>(
  Object.fromEntries(ORDINALS.map((words, index) => [index + 1, words.split(' ')]))
)

/** Reads `2`, `2°`, `II` or `secondo anno`. */
export const courseYearNamed = (cell: string) =>
  ordinalNamed(cell) ?? ordinalNamed(cell.replace(/anno|year|di corso|[°º^:]|(\d)(?:o|st|nd|rd|th)/gi, '$1'))

/** Within other text a year needs its word: `2° anno`, `Primo anno di corso`, `Anno: 2`. */
export const COURSE_YEAR = String.raw`(?:\b${ORDINAL} ?|^[1-6] )(?:anno|year)\b(?: di corso)?|\b(?:anno(?: di corso)?|year):?\s(?:[1-6]|i{1,3}|iv|vi?)\b(?![/.,]\d)`

export const MONTH_NAMES = {
  1: ['gennaio', 'gen', 'january', 'jan'],
  2: ['febbraio', 'february', 'feb'],
  3: ['marzo', 'march', 'mar'],
  4: ['aprile', 'april', 'apr'],
  5: ['maggio', 'mag', 'may'],
  6: ['giugno', 'giu', 'june', 'jun'],
  7: ['luglio', 'lug', 'july', 'jul'],
  8: ['agosto', 'ago', 'august', 'aug'],
  9: ['settembre', 'set', 'sett', 'september', 'sep', 'sept'],
  10: ['ottobre', 'ott', 'october', 'oct'],
  11: ['novembre', 'november', 'nov'],
  12: ['dicembre', 'dic', 'december', 'dec']
}

export const monthNamed = wordsFor<string>(MONTH_NAMES)
