import * as fc from 'fast-check'
import { isBlank } from '@/domain/text'

export const SEEDED = { seed: 20240212, numRuns: 200 }

const AWKWARD = [
  '"',
  ',',
  ';',
  '\t',
  '\r',
  '\n',
  '\r\n',
  "'",
  '=',
  '+',
  '-',
  '@',
  ' ',
  'à',
  '🎓',
  '\0',
  '#',
  'name'
]

const text = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 2 })), {
    maxLength: 10
  })
  .map((parts) => parts.join('').trim())

const result = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.integer({ min: 18, max: 30 }).map((grade) => ({ resultKind: 'grade', grade, lode: false }))
  },
  fc.constant({ resultKind: 'grade', grade: 30, lode: true }),
  fc.constant({ resultKind: 'riconosciuto', grade: null, lode: false, replacesUngraded: true }),
  fc.constantFrom('idoneita', 'riconosciuto').map((resultKind) => ({ resultKind, grade: null, lode: false }))
)

export const anyDetails = fc
  .record({
    name: text.filter((name) => !isBlank(name)),
    date: fc
      .date({ min: new Date('1950-01-01'), max: new Date('2025-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    credits: fc.integer({ min: 1, max: 30 }),
    courseYear: fc.integer({ min: 1, max: 6 }),
    examType: fc.constantFrom('mandatory', 'elective', 'other'),
    notes: text.map((notes) => notes || null),
    result,
    switchedOff: fc.nat(5).map((draw) => draw === 5),
    undated: fc.nat(5).map((draw) => draw === 5)
  })
  .map(({ result, switchedOff, undated, ...rest }) => ({
    ...rest,
    ...result,
    ...(switchedOff && result.grade && { inAverage: false }),
    ...(undated && { dateUnknown: true })
  }))
