import { type Column, COLUMNS } from '../../exams/examFields'
import { isResult } from './cellKinds'
import { wordsFor } from './spellings'

export const REQUIRED_COLUMNS = ['name', 'date', 'credits', 'result', 'course_year', 'type'] as const

/** A status is read together with the result, and `out_of_average` is `in_average` with the opposite sense. */
export const MEANINGS = [...COLUMNS, 'out_of_average', 'status'] as const
export type Meaning = (typeof MEANINGS)[number]

/** Of two columns that claim one field, the stronger title wins. A status yields even to a column of grades without one. */
export const STRENGTH = { own: 3, strong: 2, weak: 1, status: 0 }

const TITLES: Record<Column, Partial<Record<keyof typeof STRENGTH, string[]>>> = {
  name: {
    strong: [
      ...['esame', 'nome esame', 'materia', 'insegnamento', 'exam', 'attivita', "attivita'"],
      ...['didattica', 'didattiche', 'formativa', 'formative'].flatMap((kind) => [
        `attivita ${kind}`,
        `attivita' ${kind}`
      ])
    ],
    weak: ['corso', 'nome corso', 'nome', 'course']
  },
  date: { strong: ['data', 'data esame'] },
  credits: { strong: ['cfu', 'crediti', 'peso in crediti', 'ects'] },
  result: { strong: ['voto', 'esito', 'grade', 'voto - data esame'], status: ['stato', 'status'] },
  lode: { strong: ['lodi'] },
  course_year: { strong: ['anno', 'anno di corso', 'year'] },
  type: { strong: ['tipo', 'tipologia'] },
  notes: { strong: ['note'] },
  in_average: { strong: ['fa media', 'fa media?', 'in media'] },
  date_unknown: {},
  replaces_ungraded: {}
}

const CLAIMS = new Map(
  COLUMNS.flatMap((column) =>
    Object.entries({ own: [column], ...TITLES[column] }).flatMap(([rank, titles]) =>
      titles.map((title) => [title, { column, strength: STRENGTH[rank as keyof typeof STRENGTH] }] as const)
    )
  )
)

const titleNamed = wordsFor(Object.fromEntries([...CLAIMS.keys()].map((title) => [title, []])))

const STEMS = new RegExp([...new Set([...CLAIMS.keys()].map((title) => title.slice(0, 3)))].join('|'), 'i')

/** This quick test passes over text that holds no title. */
export const mayHoldTitle = (text: string) => STEMS.test(text)

export const claimOf = (title: string) =>
  mayHoldTitle(title) ? CLAIMS.get(titleNamed(title) ?? '') : undefined

const USUAL_TITLES = [
  ...['esame', 'insegnamento', 'data', 'cfu', 'crediti'],
  ...['voto', 'esito', 'anno', 'anno di corso', 'tipo']
]

/** In a header that names every field, these beat their rarer synonyms, so that an extra column raises no question. */
export const isUsualTitle = (title: string) => USUAL_TITLES.includes(titleNamed(title) ?? '')

/** Beside a column of grades, a column under one of these says whether they count. */
export const isStatusTitle = wordsFor({
  status: [
    'stato',
    'stato esame',
    'situazione',
    'esito',
    'risultato',
    'superato',
    'passato',
    'accettato',
    'fatto',
    'passed',
    'done'
  ]
})

export const isOutOfAverageTitle = wordsFor({
  'fuori media': ['non fa media', 'sovrannumero', 'soprannumero', 'in sovrannumero', 'in soprannumero']
})

export const claimedColumns = (titles: string[], strength = STRENGTH.status) =>
  new Set(
    titles.flatMap((title) => {
      const claim = claimOf(title)
      return claim && claim.strength >= strength ? [claim.column] : []
    })
  )

export const hasAllRequired = (columns: Set<Column>) =>
  REQUIRED_COLUMNS.every((column) => columns.has(column))

export function hasOwnTitles(titles: string[]) {
  const claims = titles.flatMap((title) => claimOf(title) ?? [])
  return claims.length > 0 && claims.every(({ strength }) => strength === STRENGTH.own)
}

/** These columns look like credits, a grade or a name, and are something else. */
export const isOtherTitle = (title: string) =>
  /^(?:n|nr|num|numero|id|#)\W*$|^(?:sem|periodo|ore\b|hours|cod|matricola|cds|ssd|aula|tentativ|appell|docent|prof|medi[ae]|mean|average|base|tot|obiettivo|frequenza|verbal)|orig/i.test(
    title
  )

/** Gives a test of whether a line has a result under its title, and reaches the last required column. */
export function fullRowTest(titles: string[]) {
  const columns = titles.map((title) => claimOf(title)?.column)
  const width = 1 + Math.max(...REQUIRED_COLUMNS.map((column) => columns.indexOf(column)))
  return (cells: string[]) =>
    cells.length >= width && cells.some((cell, index) => columns[index] === 'result' && isResult(cell))
}
