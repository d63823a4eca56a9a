import { anExam } from '@/__tests__/support/builders'
import { areSimilar, hasDuplicate, nameKey } from '../examMatching'
import { newestFirst } from '../examOrder'
import { searchByName } from '../examSearch'

const names = (exams) => exams.map((exam) => exam.name)
const exams = ['Probabilità', 'C++ (base)', 'Storia dell’arte'].map((name) => anExam({ name }))

test.each([
  ['PROBABILITA', ['Probabilità']],
  ['c++', ['C++ (base)']],
  ['(', ['C++ (base)']],
  ["dell'arte ", ['Storia dell’arte']],
  ['.*', []],
  [' ', names(exams)]
])('searching for %j', (query, found) => {
  expect(names(searchByName(exams, query))).toEqual(found)
})

test.each([
  ["probabilita'", 'Probabilità e statistica'],
  ['prob stat', 'Probabilità e statistica'],
  ['statistica PROB', 'Probabilità e statistica'],
  ['basi dati', 'Basi di dati'],
  ['analisi 1', 'Analisi I'],
  ['analisi 2', 'Analisi II'],
  ['fisica iv', 'Fisica 4']
])('searching for %j finds only %s', (query, found) => {
  const career = [
    'Probabilità e statistica',
    'Basi di dati',
    'Analisi I',
    'Analisi II',
    'Fisica 4',
    'Fisica 3'
  ]
  expect(
    names(
      searchByName(
        career.map((name) => anExam({ name })),
        query
      )
    )
  ).toEqual([found])
})

describe('among numbered exams', () => {
  const numbered = [
    'Analisi I',
    'Analisi II',
    'Analisi III',
    'Analisi 1 (mod. A)',
    'Analisi infinitesimale',
    'Fondamenti di informatica I',
    'Fondamenti di informatica II',
    'Biologia II',
    'Inglese B2',
    'Fisica2',
    'Chimica I',
    'Chimica II per ingegneria',
    'Chimica per ingegneria III',
    'Geograﬁa'
  ].map((name) => anExam({ name }))

  test.each([
    ['analisi i', ['Analisi I', 'Analisi 1 (mod. A)', 'Analisi infinitesimale']],
    ['analisi ii', ['Analisi II']],
    ['analisi1', ['Analisi I', 'Analisi 1 (mod. A)']],
    ['informatica i', ['Fondamenti di informatica I']],
    ['fisica ii', ['Fisica2']],
    ['chimica i', ['Chimica I']],
    ['geografia', ['Geograﬁa']],
    ['ﬁsica', ['Fisica2']],
    ['fondamenti di i', ['Fondamenti di informatica I', 'Fondamenti di informatica II']],
    ['chimica ii per i', ['Chimica II per ingegneria']],
    ['b2', ['Inglese B2']]
  ])('searching for %j', (query, found) => {
    expect(names(searchByName(numbered, query))).toEqual(found)
  })

  test.each(['Analisi infinitesimale', 'Fondamenti di informatica I', 'Inglese B2', 'Fisica2'])(
    '%s is found at every letter',
    (name) => {
      for (let length = 1; length <= name.length; length++)
        expect(names(searchByName(numbered, name.slice(0, length)))).toContain(name)
    }
  )

  test('a number without its space makes the same name', () => {
    expect(nameKey('analisi1')).toBe(nameKey('Analisi I'))
  })
})

test.each([
  [" probabilita' 2", 'Probabilità II', true],
  ['Analisi I.', 'Analisi - 1', true],
  ['Fisica (mod. A)', 'Fisica mod A', true],
  ['Anatomia C.I.', 'Anatomia CI', true],
  ['Filosoﬁa', 'Filosofia', true],
  ['Probabilità I', 'Probabilità II', false],
  ['C++', 'C', false],
  ['C#', 'C', false],
  ['?', '!', false]
])('whether %j on the same date is a duplicate of %j: %j', (name, recorded, expected) => {
  const exam = anExam({ name: recorded })
  expect(hasDuplicate([exam], { name, date: exam.date }, 'new')).toBe(expected)
  expect(hasDuplicate([exam], { name, date: exam.date }, exam.id)).toBe(false)
  expect(hasDuplicate([exam], { name, date: '2025-01-01' }, 'new')).toBe(false)
})

test.each([
  ['Analisi 1', 'Analisi matematica I', true],
  ['Analisi 1', 'Analisi 2', false],
  ['Analisi 1', 'Analisi 10', false],
  ['Analisi', 'Analisi II', true],
  ['Analisi 2', 'Analisi 1 - modulo 2', false],
  ['Prob. e stat.', 'Probabilità e statistica', true],
  ['Reti', 'RETI - MODULO 1', true],
  ['Tesi', 'Prova finale', true],
  ['Diritto privato', 'Diritto pubblico', false],
  ['Economia', 'Microeconomia', false],
  ['I', 'Fisica I', false]
])('whether %j and %j are similar: %j', (first, second, expected) => {
  const [a, b] = [{ name: first }, { name: second }]
  expect([areSimilar(a, b), areSimilar(b, a)]).toEqual([expected, expected])
})

test('exams on one date are ordered by creation, then by stored place', () => {
  const stored = [
    anExam({ name: 'created later', createdAt: '2024-04-01T00:00:00.000Z' }),
    anExam({ name: 'stored first' }),
    anExam({ name: 'stored second' }),
    anExam({ name: 'earlier date', date: '2023-01-01', createdAt: '2025-01-01T00:00:00.000Z' })
  ]
  expect(names(newestFirst(stored))).toEqual([
    'created later',
    'stored second',
    'stored first',
    'earlier date'
  ])
})
