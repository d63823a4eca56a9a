import { anExam, someDetails } from '@/__tests__/support/builders'
import { hasNamesake, notYetRecorded, searchByName } from '../examMatching'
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

test('a namesake has the same name and date, and is another exam', () => {
  const typed = { name: ' probabilita', date: exams[0].date }
  expect(hasNamesake(exams, typed, 'new')).toBe(true)
  expect(hasNamesake(exams, typed, exams[0].id)).toBe(false)
  expect(hasNamesake(exams, { ...typed, date: '2020-01-01' }, 'new')).toBe(false)
})

test('each recorded exam accounts for one incoming twin', () => {
  const other = someDetails({ notes: 'Modulo B' })
  expect(notYetRecorded([someDetails(), someDetails(), other], [anExam()])).toEqual([someDetails(), other])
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
