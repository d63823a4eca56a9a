import { aDegree, aPlannedExam, manyExams } from '@/__tests__/support/builders'
import { exceededLimit } from '../limits'

const many = (count) => ({ exams: manyExams(count) })
const wordy = (count) => ({ exams: manyExams(count).map((exam) => ({ ...exam, notes: 'a'.repeat(500) })) })
const planning = (count) => ({ plan: { planned: Array.from({ length: count }, () => aPlannedExam()) } })

test.each([
  [null, [{}], [{ ...many(5000), ...planning(200) }]],
  ['tooManyExams', [{}], [many(5001)]],
  ['tooManyExams', [many(2500), {}], [many(2500), many(2501)]],
  ['tooManyPlanned', [{}], [planning(201)]],
  [null, [{}], Array(6).fill(planning(200))],
  ['tooManyDegrees', [{}], Array(7).fill({})],
  ['tooManyBytes', [{}], [wordy(3000)]],
  ['tooManyBytes', [wordy(1500)], [wordy(1500), wordy(1500)]],
  ['tooManyBytes', [wordy(3000)], [wordy(3001)]],
  [null, [{ ...wordy(5002), ...planning(202) }], [{ ...wordy(5001), ...planning(201) }]]
])('the limit passed is %s', (limit, before, after) => {
  expect(exceededLimit(before.map(aDegree), after.map(aDegree))).toBe(limit)
})
