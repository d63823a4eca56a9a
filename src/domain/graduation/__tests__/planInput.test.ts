import { aPlannedExam } from '@/__tests__/support/builders'
import { aPlan } from '@/__tests__/support/plans'
import { STANDARD_RULES } from '../courseRules'
import { isUntouched } from '../plan'
import { numberText } from '../../text'
import { readPoints } from '../points'
import { rulesDraftOf, validateRules } from '../rulesDraft'
import cases from './fixtures/graduation.json'

const rulesFrom = (typed) => validateRules({ ...rulesDraftOf(STANDARD_RULES, numberText), ...typed })

test.each([
  ['thesisPoints', '4,5', 4.5],
  ['thesisPoints', ' 0.07 ', 0.07],
  ['thesisPoints', '0', 0],
  ['thesisPoints', '', null],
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
    { ungradedTotal: 0 },
    { thesisPoints: 0 },
    { rules: { lodeValue: 31 } },
    { planned: [aPlannedExam()] }
  ]
  expect(touches.map((touch) => isUntouched(aPlan(touch)))).toEqual(Array(6).fill(false))
})
