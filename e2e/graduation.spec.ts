import { aPlan } from '../src/__tests__/support/plans'
import forecasts from '../src/domain/graduation/__tests__/fixtures/forecast.json'
import cases from '../src/domain/graduation/__tests__/fixtures/graduation.json'
import { creditsOf } from '../src/domain/planned/plannedExam'
import {
  expectCredits,
  expectFigures,
  openAnswers,
  openGraduation,
  PISA,
  setRules,
  workedExample
} from './support/graduation'
import { anExam, aPlannedExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

for (const { exams, plan, expected, published } of cases.filter((known) => known.published)) {
  test(`the career with the published mean ${published.mean}, entered through the screens`, async ({
    student
  }) => {
    const requiredCredits = exams.reduce((sum, { credits }) => sum + credits, 0)
    await openGraduation(student, { exams: exams.map(anExam), profile: { requiredCredits } })
    await setRules(student, plan.rules)
    await student.fill({ goal: 90, thesisPoints: plan.thesisPoints })
    const lead = new RegExp(`${expected.withAll18.replace('L', '.*lode possible.')}\\s*and meet your goal`)
    await expectFigures(student, { mean: expected.mean, start: expected.start, lead })
    expect(await student.stored('plan:v1')).toEqual(aPlan({ ...plan, goal: 90 }))
  })
}

for (const { shows, exams, requiredCredits, plan, expected } of forecasts.slice(0, 10)) {
  test(`through the screens: ${shows}`, async ({ student }) => {
    const { goal, thesisPoints, ungradedCredits, ...listed } = plan
    await openGraduation(student, {
      exams: exams.map(anExam),
      profile: { requiredCredits },
      plan: aPlan(listed)
    })
    await student.tap(`goal-${goal}`)
    await student.fill({ thesisPoints, ungradedTotal: ungradedCredits ?? 0 })

    const { mean, start, needed, restCredits, verdict, pointsShort } = expected
    const [withAll18, withAllLode] = [expected.withAll18, expected.withAllLode].map((mark) =>
      mark.replace('L', ' lode possible')
    )
    await expectFigures(student, {
      mean,
      start,
      ...(restCredits > 0 ? { withAll18, withAllLode } : { final: '110' }),
      ...(needed && { needed }),
      ...(restCredits > 0 && pointsShort > 0 && { short: String(pointsShort) }),
      lead: {
        average: new RegExp(
          `^You need an average of ${needed}in the ${restCredits + creditsOf(plan.planned)} credits left`
        ),
        short: new RegExp(
          `^It takes ${pointsShort}more thesis or bonus points? to graduate with ${goal}, even with 30 in`
        ),
        lodi: /^It takes lodi or, with 30 in all, 3more/,
        met: /lode possible.*meet your goal/,
        missed: /miss 110L by 1 point/
      }[verdict]
    })
    if (restCredits > 0) await expectCredits(student, `${restCredits} others`)
    await student.tap('go-back')
    await expect(student.id('card-needed')).toHaveText(needed ?? String(restCredits > 0 ? pointsShort : 110))
  })
}

test('three questions give an answer, which is the largest thing on the page @journey', async ({
  student,
  page
}) => {
  const largest = () =>
    page.getByTestId(/^graduation-/).evaluateAll((figures) => {
      const sizeOf = (figure) => parseFloat(getComputedStyle(figure).fontSize)
      return figures.sort((a, b) => sizeOf(b) - sizeOf(a))[0].dataset.testid
    })
  await openGraduation(student, { exams: threeExams() })
  await expectFigures(student, { lead: /Give your degree’s credits/ })
  await student.tap('degreeCredits-180')
  await expectFigures(student, { lead: /Choose your goal/ })
  await student.tap('goal-110')
  await expectFigures(student, { lead: /Give your thesis points/ })
  expect(await largest()).toBe('graduation-start')
  await expect(student.id('hint-goal')).toBeHidden()

  await student.fill({ thesisPoints: 6, ungradedTotal: 401 })
  await expect(student.id('error-ungradedTotal')).toContainText('0 to 400')
  await student.fill({ ungradedTotal: 15 })
  await expectFigures(student, {
    lead: 'You need an average of 28.29in the 150 credits left to graduate with 110.'
  })
  expect(await largest()).toBe('graduation-needed')
  await expectCredits(student, '18 passed + 150 others + 12 without a grade = 180')
  await expect(student.id('hint-ungradedTotal')).toContainText(
    'Counted so far: Inglese B2 (3). 12 credits are left.'
  )
  expect(await student.stored('plan:v1')).toEqual(aPlan({ goal: 110, thesisPoints: 6, ungradedTotal: 15 }))

  await student.tap('go-back')
  await expect(student.id('card-start')).toBeHidden()
  await student.tap('home-add-exam')
  await student.fill({ credits: 9, resultKind: 'riconosciuto' })
  await expect(student.id('effect-sentence')).toContainText('in the 141 credits left')
  await student.fill({ replacesUngraded: true })
  await expect(student.id('effect-sentence')).toContainText('28.29 in the 150 credits left')
  await student.tap('go-back')
  await student.tap('confirm-accept')
  await student.addExam({ name: 'Tirocinio', credits: 9, resultKind: 'idoneita' })
  await student.tap('tab-home')
  await student.tap('open-graduation')
  await expectFigures(student, { needed: '28.29' })
  await expect(student.id('field-goal')).toBeHidden()
  await expect(student.id('graduation-answers')).toContainText(
    'Your goal: 110Thesis points: 6 · Credits without a grade: 15'
  )
  await student.tap('graduation-answers')
  await expect(student.id('field-ungradedTotal')).toHaveValue('15')
  await expect(student.id('hint-ungradedTotal')).toContainText('3 credits are left')
})

test('the form says when a grade ends the goal or secures it, on the last exam too @journey', async ({
  student
}) => {
  const [early, last] = [forecasts[0], forecasts[9]]
  const effect = student.id('effect-sentence')
  await student.start({
    exams: early.exams.map(anExam),
    profile: { requiredCredits: 180 },
    plan: early.plan,
    tab: 'exams'
  })
  await student.tap('add-exam')
  await student.fill({ credits: 12, grade: 22 })
  await expect(effect).toContainText(
    /goal of 105 is out of reach: even 30 in the 18 credits left leaves you 1 point short/
  )
  await student.fill({ grade: 30, credits: 30 })
  await expect(effect).toContainText('your goal of 105 is secure: you would graduate with 106')
  await student.fill({ grade: 28, credits: 12 })
  await expect(effect).toContainText('you need an average of 26.04 in the 18 credits left')
  await student.tap('go-back')
  await student.tap('confirm-accept')

  await student.start({ exams: last.exams.slice(0, -1).map(anExam), plan: last.plan, tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ credits: last.exams.at(-1).credits, grade: 22 })
  await expect(effect).toContainText('110 e lode is out of reach: you would graduate with 110.')
  await student.fill({ grade: 30 })
  await expect(effect).toContainText('up to the commission: you would graduate with 110 (lode possible)')
})

test('until the questions are answered, Home asks them and the form gives no verdict', async ({
  student
}) => {
  for (const [question, stored] of [
    ['Give your degree’s credits', { plan: aPlan({ goal: 105, thesisPoints: 5 }) }],
    ['Give your thesis points', { plan: aPlan({ goal: 110 }), profile: { requiredCredits: 180 } }]
  ]) {
    await student.start({ exams: threeExams(), ...stored })
    await expect(student.id('open-graduation')).toContainText(question)
    await expect(student.id('card-needed')).toBeHidden()
    await student.tap('home-add-exam')
    await student.fill({ credits: 6, grade: 18 })
    await expect(student.id('effect-sentence')).toHaveText('With this result, your degree base is 91.14.')
    await student.tap('go-back')
    await student.tap('confirm-accept')
  }
})

test('with one exam left, Home and Graduation name it and give a whole grade @journey', async ({
  student
}) => {
  await student.start({
    exams: threeExams(),
    profile: { requiredCredits: 24 },
    plan: aPlan({ goal: 100, thesisPoints: 2, planned: [aPlannedExam({ name: 'Reti' })] })
  })
  await expect(student.id('card-verdict')).toHaveText('You need 25 in Reti to graduate with 100.')
  await student.tap('open-graduation')
  await expectFigures(student, { lead: 'You need 25in Reti to graduate with 100.' })
})

test('where whole exams are dropped, no average and no pass is promised', async ({ student }) => {
  await openGraduation(student, {
    exams: Array.from({ length: 4 }, () => anExam({ credits: 12 })),
    profile: { requiredCredits: 63 },
    plan: aPlan({
      rules: { dropCount: 1 },
      goal: 100,
      thesisPoints: 0,
      ungradedTotal: 0,
      planned: [aPlannedExam({ credits: 12 }), aPlannedExam({ credits: 3 })]
    })
  })
  await expectFigures(student, { lead: /in each exam.*gives a final mark of.*try unequal grades in What if/ })
  await expect(student.id('graduation-lead')).not.toContainText(/any pass|average|at least|you need/i)
  await expect(student.page.getByText('Mean by your course’s rules')).toBeVisible()
})

test('an untouched plan invites, shows Home’s own figures and stores nothing', async ({ student }) => {
  await student.start({ exams: threeExams() })
  await expect(student.id('open-graduation')).toContainText('Plan your graduation')
  await student.tap('open-graduation')
  await expectFigures(student, { mean: '27.60', start: '101.20' })
  await expect(student.id('graduation-final')).toBeHidden()
  expect(await student.stored('plan:v1')).toBeNull()
})

test('the page and the card answer with the average needed, and a tap shows the working @journey', async ({
  student
}) => {
  await student.start(workedExample())
  await expect(student.id('card-start')).toHaveText('101.13')
  await expect(student.id('card-verdict')).toHaveText(
    'An average of 26.97 in the 15 credits left (2 exams) is enough to graduate with 105.'
  )
  await student.tap('open-graduation')
  await expectFigures(student, {
    lead: 'An average of 26.97in the 15 credits left (2 exams) is enough to graduate with 105.',
    withAll18: '94',
    withAllLode: '110 lode possible'
  })
  await student.tap('graduation-start')
  for (const line of [
    '1 lode, worth 33',
    'Chimica (19): 9 of 12 credits',
    '741 ÷ 27 = 27.4444…',
    '27.4444… × 110 ÷ 30 = 100.6296…',
    '100.6296… + 0.5 = 101.1296…'
  ])
    await expect(student.id('working')).toContainText(line)
})

test('the goal and the points are saved as they are typed', async ({ student }) => {
  await openAnswers(student, workedExample())
  await student.tap('goal-lode')
  await expectFigures(student, { short: '3', lead: /^It takes lodi/ })
  await student.fill({ goal: 90, bonusPoints: '1,5' })
  await expectFigures(student, { needed: '18.00', lead: /^Any pass will do/, withAll18: '95' })
  await openAnswers(student)
  await expect(student.id('field-goal')).toHaveValue('90')
  await expect(student.id('field-bonusPoints')).toHaveValue('1.5')
})

test('points out of range leave the earlier value, and ask before they are lost', async ({ student }) => {
  await openAnswers(student, workedExample())
  await student.id('field-thesisPoints').clear()
  await student.id('field-thesisPoints').pressSequentially('16', { delay: 80 })
  await expect(student.id('error-thesisPoints')).toContainText('Not saved. Enter 0 to 15')
  await expectFigures(student, { needed: '26.97' })
  expect(await student.stored('plan:v1')).toMatchObject({ thesisPoints: 4 })
  await student.tap('go-back')
  await student.tap('confirm-cancel')
  await expect(student.id('field-thesisPoints')).toHaveValue('16')
})

test('a failed write is shown at its field, and can be tried again', async ({ student }) => {
  await openAnswers(student, workedExample())
  const mend = await student.breakWrites()
  await student.fill({ thesisPoints: 6 })
  await student.expectToast('Could not save')
  await expect(student.id('error-thesisPoints')).toContainText('Not saved')
  await expectFigures(student, { needed: '26.97' })
  await mend()
  await student.tap('retry-points')
  await expectFigures(student, { withAll18: '96' })
  await expect(student.id('error-thesisPoints')).toBeHidden()
})

test('the starting mark follows the rules as they change, and Home’s statistics do not @journey', async ({
  student
}) => {
  await openGraduation(student, { exams: threeExams() })
  await student.tap('open-rules')
  await expect(student.id('field-multiplier')).toBeHidden()
  await student.fill({ lodeValue: '32,5' })
  await expect(student.id('rules-effect')).toContainText('101.20 → 106.70')
  await student.tap('save-rules')
  await expectFigures(student, { mean: '29.10', start: '106.70' })
  await student.tap('go-back')
  await student.expectStats({ weightedMean: '27.60', weightedBase: '101.20' })
})

test('rules that are not valid or not saved stay in the form', async ({ student, page }) => {
  await openGraduation(student, workedExample())
  await student.tap('open-rules')
  await student.tap('mean-arithmetic')
  await expect(student.id('error-dropCount')).toContainText('but not credits')
  await student.tap('dropUnit-exams')
  await student.breakWrites()
  await student.tap('save-rules')
  await student.expectToast('Could not save')
  await page.goBack()
  await student.tap('confirm-cancel')
  await expect(student.id('mean-arithmetic')).toBeChecked()
  expect((await student.stored('plan:v1')).rules.mean).toBe('weighted')
})

test('the rules can go back to the standard ones', async ({ student }) => {
  await openGraduation(student, { exams: threeExams(), plan: aPlan({ rules: PISA, goal: 100 }) })
  await student.tap('open-rules')
  await expect(student.id('field-multiplier')).toHaveValue('3')
  await student.tap('reset-rules')
  await student.tap('save-rules')
  await expectFigures(student, { start: '101.20' })
  expect(await student.stored('plan:v1')).toEqual(aPlan({ goal: 100 }))
})
