// Every word that an import understands in a cell, without capitals or accents. An export writes each group's key.
import { type ExamType, GRADE_RANGE } from '../../exams/exam'
import { LODE_SUFFIXES } from '../../exams/lode'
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

/** Each word in the masculine and the feminine. */
const genders = (...words: string[]) => words.flatMap((word) => [word, word.replace(/o$/, 'a')])

/** Each is an exam's status, or the heading of a part of the list. */
const STILL_TO_TAKE = ['da sostenere', 'da superare', 'da fare', 'da rifare', 'da dare', 'in corso', 'to do']

export const resultNamed = wordsFor({
  idoneita: [
    ...["idoneita'", 'id', 'ido', 'appr', 'approved', 'sup', 'pass', 'passed', 'ott', 'sufficiente'],
    ...genders('idoneo', 'approvato', 'superato', 'ottimo', 'distinto', 'buono', 'discreto')
  ],
  riconosciuto: ['ric', 'recognised', 'recognized', ...genders('riconosciuto', 'convalidato')],
  notPassed: [
    ...['ins', 'insuff', 'insufficiente', 'assente', 'ass', 'rit', 'resp', 'fail', 'failed'],
    ...['absent', 'withdrawn', 'refused', 'rejected', 'not passed', 'not approved'],
    ...genders('respinto', 'bocciato', 'ritirato', 'rifiutato', 'voto rifiutato', 'annullato'),
    ...genders('non superato', 'non ancora superato', 'non idoneo', 'non approvato', 'non accettato'),
    ...genders('frequentato', 'pianificato', 'prenotato', 'previsto', 'non sostenuto'),
    ...['prenota', 'da accettare', 'in attesa di accettazione', 'tbd'],
    ...STILL_TO_TAKE
  ]
})

export const isStillToTake = wordsFor({ 'da fare': STILL_TO_TAKE })

/** Beside one of these, a grade may be only hoped for, or a part's, or not final. */
export const isUnsureWord = wordsFor({
  forse: [
    'spero',
    'vorrei',
    'devo',
    'almeno',
    'manca',
    'attesa',
    'parziale',
    'pending',
    'maybe',
    ...genders('provvisorio', 'simulato')
  ]
})

const GRADE_WORDS = [
  ...['diciotto', 'diciannove', 'venti', 'ventuno', 'ventidue', 'ventitre', 'ventiquattro'],
  ...['venticinque', 'ventisei', 'ventisette', 'ventotto', 'ventinove', 'trenta']
]

export const gradeNamed = wordsFor<string>(
  Object.fromEntries(GRADE_WORDS.map((word, index) => [GRADE_RANGE.min + index, [word, `${word}'`]]))
)

export const lodeSuffixNamed = wordsFor({ lode: [...LODE_SUFFIXES, 'cum laude'] })

export const flagNamed = wordsFor({
  yes: ['1', '1,0', '1.0', '1,00', '1.00', 'true', 'vero', 'si', "si'", 'x'],
  no: ['0', '0,0', '0.0', '0,00', '0.00', 'false', 'falso']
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

/** Also knows the ministry's kinds, which are worded in many ways. Some are names of exams too, so only for a type's cell. */
export const readType = (cell: string) =>
  typeNamed(cell) ??
  (cell.length > 2 * LONGEST_WORD ? undefined : MINISTRY_KINDS.find(([, kind]) => kind.test(fold(cell)))?.[0])

const ORDINALS = ['i primo', 'ii secondo', 'iii terzo', 'iv quarto', 'v quinto', 'vi sesto']

export const courseYearNamed = wordsFor(
  Object.fromEntries(
    ORDINALS.map((pair, index) => {
      const words = pair.split(' ')
      const forms = [...words, ...['', '°', 'º'].map((mark) => `${index + 1}${mark}`), `${words[0]}°`]
      return [index + 1, forms.flatMap((form) => [form, `${form} anno`])]
    })
  )
)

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
