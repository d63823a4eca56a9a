import { aPlannedExam } from '@/__tests__/support/builders'
import { aPlan } from '@/__tests__/support/plans'
import { isUntouched, MAX_PLANNED, STANDARD_RULES } from '../plan'
import { numberText } from '../../text'
import { filledUpTo } from '../plannedExams'
import { readPoints } from '../points'
import { rulesDraftOf, validateRules } from '../rulesDraft'
import cases from './fixtures/graduation.json'

const rulesFrom = (typed) => validateRules({ ...rulesDraftOf(STANDARD_RULES, numberText), ...typed })

test.each([
  ['thesisPoints', '4,5', 4.5],
  ['thesisPoints', ' 0.07 ', 0.07],
  ['bonusPoints', ',5', 0.5],
  ['bonusPoints', '', 0],
  ['goal', '66', 66],
  ['goal', '110 e lode', 'lode'],
  ['goal', '110l', 'lode'],
  ['goal', '', null]
])('%s "%s" is %s', (field, text, value) => {
  expect(readPoints(field, text)).toBe(value)
})

test.each([
  ['thesisPoints', '15.01'],
  ['thesisPoints', '-1'],
  ['thesisPoints', '1.234'],
  ['thesisPoints', '1e1'],
  ['bonusPoints', '1,2,3'],
  ['goal', '0'],
  ['goal', '65'],
  ['goal', '111'],
  ['goal', '100.5'],
  ['goal', '105L']
])('%s "%s" is an error', (field, text) => {
  expect(readPoints(field, text)).toBeUndefined()
})

test('the rules of every known career pass through the form unchanged', () => {
  for (const { plan } of cases)
    expect(validateRules(rulesDraftOf(plan.rules, numberText)).value).toEqual(plan.rules)
})

test('rules take a comma, a minus, and an empty field for none', () => {
  expect(rulesFrom({ multiplier: '3,7198', offset: '−2,5', dropCount: '', pointsPerLode: '' }).value).toEqual(
    {
      ...STANDARD_RULES,
      multiplier: 3.7198,
      offset: -2.5
    }
  )
})

test.each([
  [{ lodeValue: '34' }, { lodeValue: 'outOfRange' }],
  [{ lodeValue: '' }, { lodeValue: 'missing' }],
  [{ multiplier: '3.66667' }, { multiplier: 'tooLong' }],
  [{ offset: 'x' }, { offset: 'invalid' }],
  [{ dropCount: '11' }, { dropCount: 'outOfRange' }],
  [{ dropCount: '61', dropUnit: 'credits' }, { dropCount: 'outOfRange' }],
  [{ dropCount: '6', dropUnit: 'credits', mean: 'arithmetic' }, { dropCount: 'contradictory' }]
])('the rules %j have the errors %j', (typed, errors) => {
  expect(rulesFrom(typed).errors).toEqual(errors)
})

test('a plan is untouched until something in it could change a figure', () => {
  expect(isUntouched(aPlan({ rules: { dropUnit: 'credits' } }))).toBe(true)
  const touches = [
    { goal: 100 },
    { bonusPoints: 1 },
    { rules: { lodeValue: 31 } },
    { planned: [aPlannedExam()] }
  ]
  expect(touches.map((touch) => isUntouched(aPlan(touch)))).toEqual([false, false, false, false])
})

describe('filling the missing credits', () => {
  const fill = (planned, credits) =>
    filledUpTo(aPlan({ planned }), credits, { newId: () => 'new', nameOf: (number) => `Exam ${number}` })
      .planned

  test('adds open exams with unused names, the last with what remains', () => {
    expect(fill([aPlannedExam({ name: 'Exam 2', credits: 9 })], 23)).toMatchObject([
      { name: 'Exam 2', credits: 9 },
      { name: 'Exam 1', credits: 6, graded: true, grade: null },
      { name: 'Exam 3', credits: 6 },
      { name: 'Exam 4', credits: 2 }
    ])
  })

  test('adds nothing once they are covered, and stops at the limit', () => {
    expect(fill([aPlannedExam()], 6)).toHaveLength(1)
    const nearlyFull = Array.from({ length: MAX_PLANNED - 1 }, () => aPlannedExam({ credits: 1 }))
    expect(fill(nearlyFull, 400)).toHaveLength(MAX_PLANNED)
  })
})
