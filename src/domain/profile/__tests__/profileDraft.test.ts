import { EMPTY_PROFILE, profileSchema } from '../profile'
import { profileDraftOf, readProfileDraft, normalizeProfileDraft } from '../profileDraft'
import { inputContext, validate } from '../../validation'

const draft = (overrides = {}) => ({ ...profileDraftOf(EMPTY_PROFILE), ...overrides })
const check = (overrides, saved?) =>
  validate(profileSchema, readProfileDraft(draft(overrides)), inputContext(new Date(2025, 5, 1), saved))

test('every field is optional', () => {
  expect(Object.values(check({ firstName: '  ' }).value)).toEqual(Array(9).fill(null))
})

test('values at the limits pass, and a student ID keeps its zeros', () => {
  expect(
    check({ studentId: '00123456789012345678', enrolmentYear: '2025', requiredCredits: '400' }).value
  ).toMatchObject({ studentId: '00123456789012345678', enrolmentYear: 2025, requiredCredits: 400 })
})

test.each([
  ['firstName', 'a'.repeat(101), 'tooLong'],
  ['studentId', '0'.repeat(21), 'tooLong'],
  ['enrolmentYear', '1949', 'outOfRange'],
  ['enrolmentYear', '2026', 'future'],
  ['requiredCredits', '0', 'outOfRange'],
  ['requiredCredits', '401', 'outOfRange'],
  ['requiredCredits', '1e2', 'invalid']
])('%s %s is %s', (field, text, problem) => {
  expect(check({ [field]: text }).errors).toEqual({ [field]: problem })
})

test('a stored year ahead of the clock, or an over-long faculty, does not block other fields', () => {
  const saved = { ...EMPTY_PROFILE, enrolmentYear: 2027, faculty: 'a'.repeat(1500) }
  expect(check({ ...profileDraftOf(saved), firstName: 'Anna' }, saved).value).toMatchObject({
    firstName: 'Anna',
    enrolmentYear: 2027
  })
})

test.each([
  ['bachelor', '', '180'],
  ['master', '', '120'],
  ['singleCycle', '', ''],
  ['master', '121', '121']
])('choosing %s with required credits of %j gives %j', (degreeType, requiredCredits, filled) => {
  const before = draft({ requiredCredits })
  expect(normalizeProfileDraft({ ...before, degreeType }, before).requiredCredits).toBe(filled)
})

const [BACHELOR, MASTER] = [{ degreeType: 'bachelor' }, { degreeType: 'master' }]

test.each([
  ['filled in just now', {}, [BACHELOR, MASTER], '120'],
  ['filled in, with the type cleared in between', {}, [BACHELOR, { degreeType: null }, MASTER], '120'],
  ['filled in on an earlier visit', { ...BACHELOR, requiredCredits: 180 }, [MASTER], '120'],
  ['filled in, for a type with no usual number', {}, [BACHELOR, { degreeType: 'singleCycle' }], ''],
  ['typed first', {}, [{ requiredCredits: '180' }, BACHELOR, MASTER], '180'],
  ['typed again', {}, [BACHELOR, { requiredCredits: '18' }, { requiredCredits: '180' }, MASTER], '180'],
  ['stored, and not the usual ones', { ...BACHELOR, requiredCredits: 183 }, [MASTER], '183'],
  ['stored without a type', { requiredCredits: 180 }, [MASTER], '180']
])('another degree type, after credits that were %s', (_, stored, changes, credits) => {
  const normalized = changes.reduce(
    (before, change) => normalizeProfileDraft({ ...before, ...change }, before),
    profileDraftOf({ ...EMPTY_PROFILE, ...stored })
  )
  expect(normalized.requiredCredits).toBe(credits)
})
