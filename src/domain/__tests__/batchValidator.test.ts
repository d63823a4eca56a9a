import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { aPlannedExam } from '@/__tests__/support/builders'
import { batchValidator } from '../batchValidator'
import { EXAM_FIELDS } from '../exams/examFields'
import { examSchema } from '../exams/examSchema'
import { plannedExamSchema } from '../planned/plannedExamSchema'
import { inputContext, validate } from '../validation'

const ODD_VALUES = [
  undefined,
  null,
  NaN,
  '',
  '\u200b',
  '30',
  'grade',
  'idoneita',
  '2999-01-01',
  0,
  7.5,
  29,
  30,
  true,
  false,
  {}
]

const spoilt = (valid, fields) =>
  fc
    .tuple(valid, fc.dictionary(fc.constantFrom(...fields), fc.constantFrom(...ODD_VALUES), { maxKeys: 3 }))
    .map(([value, changes]) => ({ ...value, ...changes }))

test.each([
  ['exams', examSchema, spoilt(anyDetails, Object.keys(EXAM_FIELDS))],
  ['planned exams', plannedExamSchema, spoilt(fc.constant(aPlannedExam()), ['graded', 'grade', 'lode'])]
])('a batch of %s gets the verdicts that each would get alone', (_, schema, candidate) => {
  const input = inputContext(new Date(2026, 0, 1))
  const validateNext = batchValidator(schema, input)
  fc.assert(
    fc.property(candidate, (value) => {
      expect(validateNext(value)).toEqual(validate(schema, value, input))
    }),
    { ...SEEDED, numRuns: 2000 }
  )
})
