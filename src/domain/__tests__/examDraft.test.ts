import { someDetails } from '@/__tests__/support/builders'
import { latestDayFrom } from '../calendarDay'
import { examChanges } from '../changes'
import { draftOf, readDraft, scoreOf, settleDraft, stepGrade } from '../examDraft'
import { examSchema } from '../examSchema'

const draft = (overrides = {}) => ({ ...draftOf(someDetails()), ...overrides })
const check = (overrides) =>
  examSchema(latestDayFrom(new Date(2025, 11, 31, 0, 15)))(readDraft(draft(overrides)))

test.each([
  ['name', '   ', 'missing'],
  ['name', 'a'.repeat(121), 'tooLong'],
  ['credits', '', 'missing'],
  ['credits', '0', 'outOfRange'],
  ['credits', '31', 'outOfRange'],
  ...['7.5', '1e1', '0x12', '2 8', '-6'].map((text) => ['credits', text, 'invalid']),
  ['grade', '', 'missing'],
  ['grade', '17', 'outOfRange'],
  ['grade', '31', 'outOfRange'],
  ['lode', true, 'needsThirty'],
  ['date', '', 'missing'],
  ['date', '2023-02-29', 'invalid'],
  ['date', '1949-12-31', 'outOfRange'],
  ['date', '2026-01-02', 'future'],
  ['courseYear', 7, 'outOfRange'],
  ['notes', 'a'.repeat(501), 'tooLong']
])('%s %j is %s', (field, value, problem) => {
  expect(check({ [field]: value }).problems).toEqual({ [field]: problem })
})

test.each([
  ['name', '  Analisi I ', 'Analisi I'],
  ['name', '🎓'.repeat(120), '🎓'.repeat(120)],
  ['credits', '9,0', 9],
  ['date', '2024-02-29', '2024-02-29'],
  ['date', '1950-01-01', '1950-01-01'],
  ['date', '2026-01-01', '2026-01-01'],
  ['notes', ' \n', null]
])('%s %j is accepted', (field, typed, stored) => {
  expect(check({ [field]: typed }).value).toEqual(someDetails({ [field]: stored }))
})

test('an ungraded exam may not have a grade', () => {
  expect(check({ resultKind: 'idoneita' }).problems).toEqual({ grade: 'invalid' })
})

test('leaving 30 clears lode, and leaving Grade clears both', () => {
  expect(settleDraft(draft({ grade: '30', lode: true })).lode).toBe(true)
  expect(settleDraft(draft({ grade: '29', lode: true })).lode).toBe(false)
  expect(settleDraft(draft({ grade: '30', lode: true, resultKind: 'riconosciuto' }))).toMatchObject({
    grade: '',
    lode: false
  })
})

test('stepping stays within 18 to 30', () => {
  expect(['', '18', '30', '99', 'x'].map((grade) => stepGrade(grade, 1))).toEqual([
    '18',
    '19',
    '30',
    '30',
    '18'
  ])
  expect(['', '18', '30', '2'].map((grade) => stepGrade(grade, -1))).toEqual(['30', '18', '29', '18'])
})

test('a draft has a score once credits and result are valid', () => {
  expect(scoreOf(draft({ name: '' }))).toEqual({ credits: 9, resultKind: 'grade', grade: 28, lode: false })
  expect(scoreOf(draft({ grade: '2' }))).toBeNull()
  expect(scoreOf(draft({ credits: '31' }))).toBeNull()
})

test('an edit holds only what changed, with the result as a whole', () => {
  expect(examChanges(someDetails(), someDetails({ notes: 'Orale' }))).toEqual({ notes: 'Orale' })
  expect(examChanges(someDetails(), someDetails({ grade: 27 }))).toEqual({
    resultKind: 'grade',
    grade: 27,
    lode: false
  })
})
