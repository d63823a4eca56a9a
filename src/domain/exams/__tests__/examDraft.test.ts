import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { someDetails } from '@/__tests__/support/builders'
import { examChanges } from '../../changes'
import { draftOf, readDraft, scoreOf, normalizeDraft, stepGrade } from '../examDraft'
import { EXAM_FIELDS } from '../examFields'
import { examSchema } from '../examSchema'
import { inputContext, validate } from '../../validation'

const draft = (overrides = {}) => ({ ...draftOf(someDetails()), ...overrides })
const check = (overrides, saved?) =>
  validate(examSchema, readDraft(draft(overrides)), inputContext(new Date(2025, 11, 31, 0, 15), saved))

test.each([
  ['name', '   ', 'missing'],
  ['name', '\u200b', 'missing'],
  ['name', '\u2060 \u3164', 'missing'],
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
  expect(check({ [field]: value }).errors).toEqual({ [field]: problem })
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
  expect(check({ resultKind: 'idoneita' }).errors).toEqual({ grade: 'invalid' })
})

test('leaving 30 clears lode, and leaving Grade clears both', () => {
  expect(normalizeDraft(draft({ grade: '30', lode: true })).lode).toBe(true)
  expect(normalizeDraft(draft({ grade: '29', lode: true })).lode).toBe(false)
  expect(normalizeDraft(draft({ grade: '30', lode: true, resultKind: 'riconosciuto' }))).toMatchObject({
    grade: '',
    lode: false
  })
})

test('the average switch outlasts another kind of result, which is stored without it', () => {
  const ungraded = normalizeDraft(draft({ inAverage: false, resultKind: 'idoneita' }))
  expect(JSON.stringify(check(ungraded).value)).not.toContain('inAverage')
  const graded = normalizeDraft({ ...ungraded, resultKind: 'grade', grade: '28' }, ungraded)
  expect(check(graded).value.inAverage).toBe(false)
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
  expect(scoreOf(draft({ name: '' }))).toEqual({
    credits: 9,
    date: '2024-02-12',
    resultKind: 'grade',
    grade: 28,
    lode: false
  })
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

test('a rule for new input lets stored values be', () => {
  const stored = someDetails({ name: '\u200b', date: '2030-01-01' })
  expect(validate(examSchema, stored).value).toEqual(stored)
  expect(check({ ...draftOf(stored), notes: 'Orale' }, stored).value).toEqual({ ...stored, notes: 'Orale' })
  expect(check({ ...draftOf(stored), date: '2030-01-02' }, stored).errors).toEqual({ date: 'future' })
})

test.each(['30L', '30l', '30 e lode'])('a typed %s is 30 with lode', (grade) => {
  expect(check(normalizeDraft(draft({ grade }), draft())).value).toEqual(
    someDetails({ grade: 30, lode: true })
  )
})

test('the L and the lode switch stay in step', () => {
  const typed = draft({ grade: '30L', lode: true })
  expect(normalizeDraft({ ...typed, grade: '30' }, typed).lode).toBe(false)
  expect(normalizeDraft({ ...typed, lode: false }, typed)).toMatchObject({ grade: '30', lode: false })
})

test('switching an exam back into the means removes the mark', () => {
  const before = someDetails({ inAverage: false })
  const changes = examChanges(before, check({ ...draftOf(before), inAverage: true }).value)
  expect(JSON.stringify({ ...before, ...changes })).toBe(JSON.stringify(someDetails()))
})

test('the form gives back any exam as it was', () => {
  fc.assert(
    fc.property(anyDetails, (exam) => {
      expect(readDraft(normalizeDraft(draftOf(exam)))).toEqual(exam)
    }),
    SEEDED
  )
})

test.each(Object.keys(EXAM_FIELDS))('generated exams vary in %s', (field) => {
  expect(new Set(fc.sample(anyDetails, SEEDED).map((exam) => exam[field])).size).toBeGreaterThan(1)
})

test('an unknown date stays unknown until the student gives one, also the stored day itself', () => {
  const draft = draftOf(someDetails({ date: '2025-03-01', dateUnknown: true }))
  expect(draft.date).toBe('')
  expect(readDraft(draft)).toMatchObject({ date: '2025-03-01', dateUnknown: true })
  expect(readDraft({ ...draft, date: '2025-03-01' })).toMatchObject({ dateUnknown: undefined })
})
