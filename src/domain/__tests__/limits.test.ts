import { aPlannedExam, manyExams } from '@/__tests__/support/builders'
import { passedLimit } from '../limits'
import { EMPTY_PLAN } from '../graduation/plan'

const wordy = (count) => manyExams(count).map((exam) => ({ ...exam, notes: 'a'.repeat(500) }))
const planOf = (count) => ({ ...EMPTY_PLAN, planned: Array.from({ length: count }, () => aPlannedExam()) })

test.each([
  [null, {}, { exams: manyExams(5000), plan: planOf(200) }],
  ['tooManyExams', {}, { exams: manyExams(5001) }],
  ['tooManyPlanned', {}, { plan: planOf(201) }],
  ['tooManyBytes', {}, { exams: wordy(3000) }],
  ['tooManyBytes', { exams: wordy(3000) }, { exams: wordy(3001) }],
  [null, { exams: wordy(5002), plan: planOf(202) }, { exams: wordy(5001), plan: planOf(201) }]
])('the limit passed is %s', (limit, before, changes) => {
  expect(passedLimit(before, changes)).toBe(limit)
})
