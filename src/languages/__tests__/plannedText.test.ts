import { aPlannedExam } from '@/__tests__/support/builders'
import { i18n } from '../i18n'
import { plannedDetails, sittingLine } from '../plannedText'

test.each([
  [1, '2nd'],
  [2, '3rd'],
  [3, '4th'],
  [10, '11th'],
  [11, '12th'],
  [20, '21st']
])('after %i attempts comes the %s', (count, place) => {
  const exam = aPlannedExam({ attempts: Array(count).fill({ date: '2025-01-01', grade: null }) })
  expect(plannedDetails(i18n.t, exam)).toBe(`6 credits · ${place} attempt`)
})

test('the days to a sitting are whole across a change of the clocks', () => {
  expect(sittingLine(i18n.t, 'Reti', '2025-04-01', '2025-03-29')).toBe('Reti, in 3 days')
  expect(sittingLine(i18n.t, 'Reti', '2025-10-27', '2025-10-26')).toBe('Reti, tomorrow')
})
