import { EMPTY_PROFILE } from '../profile'
import { checkProfileDraft, profileDraftOf } from '../profileDraft'

const check = (overrides) => checkProfileDraft({ ...profileDraftOf(EMPTY_PROFILE), ...overrides }, 2025)

test('every field is optional', () => {
  expect(Object.values(check({ firstName: '  ' }).value)).toEqual(Array(9).fill(null))
})

test('values at the limits pass, and a student ID keeps its zeros', () => {
  expect(
    check({ studentId: '00123456789012345678', enrolmentYear: '2025', requiredCredits: '400' }).value
  ).toMatchObject({ studentId: '00123456789012345678', enrolmentYear: 2025, requiredCredits: 400 })
})

test.each([
  ['studentId', '0'.repeat(21), 'tooLong'],
  ['enrolmentYear', '1949', 'outOfRange'],
  ['enrolmentYear', '2026', 'outOfRange'],
  ['requiredCredits', '0', 'outOfRange'],
  ['requiredCredits', '401', 'outOfRange'],
  ['requiredCredits', '1e2', 'invalid']
])('%s %s is %s', (field, text, problem) => {
  expect(check({ [field]: text }).problems).toEqual({ [field]: problem })
})
