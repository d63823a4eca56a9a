import { anExam } from '@/__tests__/support/builders'
import { findNamesake, nameKey, searchByName } from '../examMatching'
import { newestFirst } from '../examOrder'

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
    'Fisica2'
  ].map((name) => anExam({ name }))

  test.each([
    ['analisi i', ['Analisi I', 'Analisi 1 (mod. A)', 'Analisi infinitesimale']],
    ['analisi ii', ['Analisi II']],
    ['analisi1', ['Analisi I', 'Analisi 1 (mod. A)']],
    ['informatica i', ['Fondamenti di informatica I']],
    ['fisica ii', ['Fisica2']],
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

test('a namesake is another exam with the same name, on the same date if there is one', () => {
  const [first, retake] = ['2024-01-10', '2024-06-10'].map((date) => anExam({ name: 'Probabilità II', date }))
  const typed = { name: " probabilita' 2", date: first.date }
  expect(findNamesake([first, retake], typed, 'new')).toBe(first)
  expect(findNamesake([first, retake], typed, first.id)).toBe(retake)
  expect(findNamesake([first], typed, first.id)).toBeUndefined()
  expect(findNamesake([first], { ...typed, name: 'Probabilità I' }, 'new')).toBeUndefined()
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
