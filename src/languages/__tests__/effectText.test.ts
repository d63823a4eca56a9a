import { aDeadline, anExam, aPlannedExam, IDONEITA } from '@/__tests__/support/builders'
import { aPlan } from '@/__tests__/support/plans'
import { degreeCreditsOf } from '@/domain/graduation/degreeCredits'
import { withTriedGrades } from '@/domain/graduation/whatIf'
import { gradeEffectOf } from '@/domain/saving/gradeEffect'
import { effectSentences } from '../effectText'
import { ungradedText } from '../graduationText'
import { i18n } from '../i18n'
import { sentenceText } from '../sentence'
import { creditsWarning } from '../verdictText'

const today = '2027-01-10'
const exams = [anExam({ grade: 28, credits: 30 }), anExam({ grade: 27, credits: 30 })]
const reti = aPlannedExam({ name: 'Reti', credits: 12 })
const basi = aPlannedExam({ name: 'Basi', credits: 12 })
const scholarship = aDeadline({ name: 'Borsa', credits: 72, by: '2027-02-01' })
const ANSWERED = { goal: 105, thesisPoints: 5, ungradedTotal: 0 }

const worded = (occasion, before, after, requiredCredits = 84) =>
  effectSentences(i18n.t, gradeEffectOf({ occasion, before, after, requiredCredits, today }), occasion)
    .map(sentenceText)
    .join(' ')

/** The degree with Reti still to take, on the day `next`, and with it passed. */
const sides = (grade, plan, next = null) => [
  { exams, plan: aPlan({ ...plan, planned: [{ ...reti, date: next }, basi] }) },
  {
    exams: [...exams, anExam({ grade, credits: 12, date: today })],
    plan: aPlan({ ...plan, planned: [basi] })
  }
]

test.each([
  [
    18,
    { ...ANSWERED, deadlines: [scholarship] },
    'your goal of 105 is out of reach: even 30 in Basi leaves you 3 points short'
  ],
  [30, { ...ANSWERED, goal: 102 }, 'your goal of 102 is secure: even 18 in Basi is enough'],
  [28, { ...ANSWERED, deadlines: [scholarship] }, 'you have the credits for “Borsa”'],
  [28, ANSWERED, 'you need 25 in Basi to graduate with 105'],
  [
    28,
    { ...ANSWERED, goal: 107, rules: { dropCount: 1 } },
    'a grade of 27 in Basi gives a final mark of 107'
  ],
  [28, { ...ANSWERED, thesisPoints: null }, 'your degree base is 101.14'],
  [28, { ...ANSWERED, goal: null }, 'your degree base is 101.14'],
  [28, { rules: { offset: 1 } }, 'your starting mark is 102.14'],
  [28, { deadlines: [{ ...scholarship, by: '2027-01-09', credits: 61 }] }, 'your degree base is 101.14'],
  [
    18,
    { ...ANSWERED, deadlines: [scholarship], finished: { date: today, mark: 100, lode: false } },
    'your degree base is 95.03'
  ]
])('saving %i with the plan %j says: %s', (grade, plan, clause) => {
  expect(worded('saving', ...sides(grade, plan))).toBe(`With this result, ${clause}.`)
})

test('without the degree’s credits only What if gives a verdict, and says what it covers', () => {
  const [before, after] = sides(28, ANSWERED)
  expect(worded('saving', before, after, null)).toBe('With this result, your degree base is 101.14.')
  const tried = withTriedGrades(exams, { ...before.plan, planned: [{ ...reti, grade: 28 }, basi] })
  expect(worded('whatIf', before, tried, null)).toBe(
    'With these grades, you need 25 in Basi to graduate with 105, counting only the exams listed.'
  )
})

describe('a refusal', () => {
  const plan = { ...ANSWERED, deadlines: [scholarship] }
  const refusing = (...args) => worded('refusal', ...sides(...args).reverse())

  test('gives both sentences where it keeps the goal and costs a deadline', () => {
    expect(refusing(18, plan)).toBe(
      'If you refuse, your goal stays within reach: you need an average of 26.23 in the 24 credits left to graduate with 105. ' +
        'However, “Borsa” is not met, and no planned sittings cover the gap.'
    )
  })

  test('gives only the deadline where accepting is better for the goal too, and follows the next sitting', () => {
    expect(refusing(28, plan, '2027-01-30')).toBe(
      'If you refuse, “Borsa” is not met yet, and rests on your planned sittings.'
    )
    expect(refusing(28, plan, '2027-02-02')).toBe(
      'If you refuse, “Borsa” is not met, and no planned sittings cover the gap.'
    )
  })
})

test('deleting an exam says that the planned sittings no longer cover a deadline', () => {
  const [before] = sides(28, { deadlines: [scholarship] }, '2027-01-30')
  expect(worded('removal', before, { ...before, exams: exams.slice(1) })).toBe(
    'Without this result, “Borsa” is not met, and no planned sittings cover the gap.'
  )
})

test.each([
  [12, 'Counted so far: Inglese (3), Tesi (6). 3 credits are left.'],
  [6, 'Counted so far: Inglese (3), Tesi (6). That is 3 credits more than your answer.']
])('an answer of %i credits without a grade is shown with what has used it', (ungradedTotal, text) => {
  const plan = aPlan({ ungradedTotal, planned: [reti, aPlannedExam({ name: 'Tesi', graded: false })] })
  expect(ungradedText(i18n.t, [...exams, anExam({ name: 'Inglese', credits: 3, ...IDONEITA })], plan)).toBe(
    text
  )
})

test('only What if itself does not point to What if', () => {
  const [before] = sides(28, { ...ANSWERED, goal: 107, rules: { dropCount: 1 } })
  const clause = 'a grade of 28 in each exam left (2 exams, 24 credits) gives a final mark of 108'
  expect([worded('saving', before, before), worded('whatIf', before, before)]).toEqual([
    `With this result, ${clause}; try unequal grades in What if.`,
    `With these grades, ${clause}.`
  ])
})

test('credits outside the average that pass the student’s answer are told with the verdict', () => {
  const extra = anExam({ credits: 12, inAverage: false })
  const warning = (ungradedTotal) =>
    creditsWarning(i18n.t, degreeCreditsOf([...exams, extra], aPlan({ ungradedTotal }), 180))
  expect([warning(12), warning(null), warning(6)]).toEqual([
    undefined,
    undefined,
    expect.stringMatching(/^6 credits outside the average/)
  ])
})

test('with no grade tried, What if says what the base is, and not that it stays', () => {
  const side = { exams, plan: aPlan({ planned: [reti] }) }
  const effect = gradeEffectOf({
    occasion: 'whatIf',
    before: side,
    after: side,
    requiredCredits: null,
    today
  })
  expect(effectSentences(i18n.t, effect)).toEqual([expect.stringMatching(/^Your degree base is [\d.]+\.$/)])
})
