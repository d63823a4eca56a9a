// Every word that an import understands in a cell, without capitals or accents. An export writes each group's key.
import type { ExamType } from '../../exams/exam'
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

export const resultNamed = wordsFor({
  idoneita: [
    ...["idoneita'", 'id', 'ido', 'appr', 'pass', 'passed', 'sufficiente'],
    ...genders('idoneo', 'approvato', 'superato', 'ottimo', 'distinto', 'buono', 'discreto')
  ],
  riconosciuto: genders('riconosciuto', 'convalidato'),
  notPassed: [
    ...['ins', 'insuff', 'insufficiente', 'assente', 'ass', 'rit', 'resp', 'fail', 'failed'],
    ...genders('respinto', 'bocciato', 'ritirato', 'rifiutato'),
    ...genders('non superato', 'non idoneo', 'non approvato'),
    ...genders('frequentato', 'pianificato', 'prenotato', 'non sostenuto'),
    ...['prenota', 'da sostenere', 'da fare', 'da dare', 'in corso']
  ]
})

export const lodeSuffixNamed = wordsFor({ lode: [...LODE_SUFFIXES, 'cum laude'] })

export const flagNamed = wordsFor({
  yes: ['1', '1,0', '1.0', '1,00', '1.00', 'true', 'vero', 'si', "si'", 'x'],
  no: ['0', '0,0', '0.0', '0,00', '0.00', 'false', 'falso']
})

export const typeNamed = wordsFor<ExamType>({
  mandatory: genders('obbligatorio'),
  elective: ['a scelta', 'opzionale'],
  other: genders('altro')
})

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

export const monthNamed = wordsFor<string>({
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
})
