import { aPlannedExam } from '@/__tests__/support/builders'
import { nearSittings } from '@/domain/planned/sittings'
import { i18n } from '../i18n'
import { otherSittingsText, plannedDetails, sittingText } from '../plannedText'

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
  expect(sittingText(i18n.t, '2025-04-01', '2025-03-29')).toBe('In 3 days')
  expect(sittingText(i18n.t, '2025-10-27', '2025-10-26')).toBe('Tomorrow')
})

test.each([
  [['12', '20'], ''],
  [['12', '12', '20'], '1 more that day'],
  [['08', '12', '20'], 'Next: Day 12, in 2 days'],
  [['08', '10'], '1 more to answer'],
  [['08', '09', '10', '11', '11'], '2 more to answer · Next: Day 11, tomorrow · 1 more that day']
])('on the 10th, the first of the sittings on days %j hides no other: "%s"', (days, text) => {
  const planned = days.map((day) => aPlannedExam({ name: `Day ${day}`, date: `2027-01-${day}` }))
  expect(otherSittingsText(i18n.t, nearSittings(planned, '2027-01-10'), '2027-01-10')).toBe(text)
})
