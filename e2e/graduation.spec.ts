import { aPlan } from '../src/__tests__/support/plans'
import forecasts from '../src/domain/graduation/__tests__/fixtures/forecast.json'
import cases from '../src/domain/graduation/__tests__/fixtures/graduation.json'
import { expectFigures, openGraduation, PISA, setRules, workedExample } from './support/graduation'
import { anExam, aPlannedExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

for (const { exams, plan, expected, published } of cases.filter((known) => known.published)) {
  test(`the career with the published mean ${published.mean}, entered through the screens`, async ({
    student
  }) => {
    await openGraduation(student, { exams: exams.map(anExam) })
    await setRules(student, plan.rules)
    await student.fill({ thesisPoints: plan.thesisPoints })
    const final = expected.withAll18.replace('L', ' lode possible')
    await expectFigures(student, { mean: expected.mean, start: expected.start, final })
    expect(await student.stored('plan:v1')).toEqual(aPlan(plan))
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
    const passed = exams.reduce((sum, { grade, credits }) => sum + (grade ? 0 : credits), 0)
    await student.fill({ thesisPoints, ungradedCredits: (ungradedCredits ?? passed) - passed })

    const { mean, start, needed, restCredits, verdict, pointsShort } = expected
    const [withAll18, withAllLode] = [expected.withAll18, expected.withAllLode].map((mark) =>
      mark.replace('L', ' lode possible')
    )
    await expectFigures(student, {
      mean,
      start,
      ...(restCredits > 0 ? { withAll18, withAllLode, rest: String(restCredits) } : { final: withAll18 }),
      ...(needed && { needed }),
      ...(pointsShort > 0 && { short: String(pointsShort) }),
      lead: {
        average: new RegExp(`an average of ${needed} in`),
        short: new RegExp(
          `^To graduate with ${goal} it takes ${pointsShort} more thesis or bonus points?, even with 30 in all.`
        ),
        lodi: /it takes lodi or, with 30 in all, 3 more/,
        met: /your goal is met/,
        missed: /miss 110L by 1 point/
      }[verdict]
    })
    await student.tap('go-back')
    await expect(student.id('card-needed')).toHaveText(needed ?? String(restCredits > 0 ? pointsShort : 110))
  })
}

test('three questions give an answer, which is the largest thing on the page', async ({ student, page }) => {
  const largest = () =>
    page.getByTestId(/^graduation-/).evaluateAll((figures) => {
      const sizeOf = (figure) => parseFloat(getComputedStyle(figure).fontSize)
      return figures.sort((a, b) => sizeOf(b) - sizeOf(a))[0].dataset.testid
    })
  await openGraduation(student, { exams: threeExams() })
  await expectFigures(student, { lead: /How many credits/ })
  await student.tap('degreeCredits-180')
  await expectFigures(student, { lead: /What mark do you aim for/ })
  await student.tap('goal-110')
  await expectFigures(student, { lead: /How many points do you expect for the thesis/ })
  expect(await largest()).toBe('graduation-start')
  await expect(student.id('hint-goal')).toBeHidden()

  await student.fill({ thesisPoints: 6, ungradedCredits: 163 })
  await expect(student.id('error-ungradedCredits')).toContainText('0 to 162')
  await student.fill({ ungradedCredits: 12 })
  await expectFigures(student, { lead: 'To graduate with 110 you need an average of 28.29 in 150 credits.' })
  expect(await largest()).toBe('graduation-needed')
  await expect(student.id('credits-account')).toHaveText('18 passed + 150 others + 12 without a grade = 180')
  await expect(student.id('hint-ungradedCredits')).toBeHidden()
  expect(await student.stored('plan:v1')).toEqual(aPlan({ goal: 110, thesisPoints: 6, ungradedCredits: 15 }))

  await student.tap('go-back')
  await expect(student.id('card-start')).toBeHidden()
  await student.tap('home-add-exam')
  await student.fill({ credits: 9, resultKind: 'riconosciuto' })
  await expect(student.id('exam-effect')).toContainText('come out of the 12 that you expect without a grade')
  await student.tap('go-back')
  await student.tap('confirm-accept')
  await student.addExam({ name: 'Tirocinio', credits: 9, resultKind: 'idoneita' })
  await student.tap('tab-home')
  await student.tap('open-graduation')
  await expectFigures(student, { needed: '28.29', rest: '150' })
  await expect(student.id('field-ungradedCredits')).toHaveValue('3')
})

test('the form says when a grade ends the goal or secures it, on the last exam too', async ({ student }) => {
  const [early, last] = [forecasts[0], forecasts[9]]
  const effect = student.id('exam-effect')
  await student.start({
    exams: early.exams.map(anExam),
    profile: { requiredCredits: 180 },
    plan: early.plan,
    tab: 'exams'
  })
  await student.tap('add-exam')
  await student.fill({ credits: 12, grade: 22 })
  await expect(effect).toContainText(/^This result ends your goal of 105.*average 26.82 → 1 point short/)
  await expect(effect).not.toContainText('Starting mark')
  await student.fill({ grade: 30, credits: 30 })
  await expect(effect).toContainText(/^This result secures your goal of 105.*met, with 106$/)
  await student.fill({ grade: 28, credits: 12 })
  await expect(effect).toContainText(/^Weighted mean.*Average needed for 10526.82 → 26.04/)
  await student.tap('go-back')
  await student.tap('confirm-accept')

  await student.start({ exams: last.exams.slice(0, -1).map(anExam), plan: last.plan, tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ credits: last.exams.at(-1).credits, grade: 22 })
  await expect(effect).toContainText(/ends your goal of 110L.*→ missed by 1 point/)
  await student.fill({ grade: 30 })
  await expect(effect).toContainText(/makes 110 e lode possible.*→ met, with 110 \(lode possible\)/)
})

test('until the questions are answered, Home asks them and the form gives no verdict', async ({
  student
}) => {
  for (const [question, stored] of [
    ['How many credits', { plan: aPlan({ goal: 105, thesisPoints: 5 }) }],
    ['How many points', { plan: aPlan({ goal: 110 }), profile: { requiredCredits: 180 } }]
  ]) {
    await student.start({ exams: threeExams(), ...stored })
    await expect(student.id('open-graduation')).toContainText(question)
    await expect(student.id('card-needed')).toBeHidden()
    await student.tap('home-add-exam')
    await student.fill({ credits: 6, grade: 18 })
    await expect(student.id('exam-effect')).toHaveText(/^Weighted mean.*91.14$/)
    await student.tap('go-back')
    await student.tap('confirm-accept')
  }
})

test('a guess for another exam neither secures nor ends the goal', async ({ student }) => {
  const { exams, plan } = forecasts[0]
  for (const [guess, grade, outcome] of [
    [30, 24, 'met, with 105'],
    [25, 27, 'missed by 1 point']
  ]) {
    const planned = [aPlannedExam({ name: 'Basi di dati', credits: 18, grade: guess })]
    await student.start({
      exams: exams.map(anExam),
      profile: { requiredCredits: 180 },
      plan: { ...plan, planned }
    })
    await student.tap('home-add-exam')
    await student.fill({ credits: 12, grade })
    await expect(student.id('exam-effect')).toContainText(
      new RegExp(`^Weighted mean.*${outcome}.*expected grades`)
    )
    await student.tap('go-back')
    await student.tap('confirm-accept')
  }
})

test('where whole exams are dropped, no average and no pass is promised', async ({ student }) => {
  await openGraduation(student, {
    exams: Array.from({ length: 4 }, () => anExam({ credits: 12 })),
    profile: { requiredCredits: 63 },
    plan: aPlan({
      rules: { dropCount: 1 },
      goal: 100,
      ungradedCredits: 0,
      planned: [aPlannedExam({ credits: 12 }), aPlannedExam({ credits: 3 })]
    })
  })
  await expectFigures(student, { lead: /in every exam.*Unequal grades can give less/ })
  await expect(student.id('graduation-lead')).not.toContainText(/any pass|average/)
  await expect(student.page.getByText('Mean by your course’s rules')).toBeVisible()
})

test('an untouched plan invites, shows Home’s own figures and stores nothing', async ({ student }) => {
  await student.start({ exams: threeExams() })
  await expect(student.id('open-graduation')).toContainText('Plan your graduation')
  await student.tap('open-graduation')
  await expectFigures(student, { mean: '27.60', start: '101.20', final: '101' })
  expect(await student.stored('plan:v1')).toBeNull()
})

test('the page and the card answer with the average needed, and a tap shows the working', async ({
  student
}) => {
  await student.start(workedExample())
  await expect(student.id('open-graduation')).toContainText(/Starting mark101.13Average needed for 10526.97/)
  await student.tap('open-graduation')
  await expectFigures(student, {
    lead: 'To graduate with 105 you need an average of 26.97 in 15 credits (2 exams). This covers only the exams listed.',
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
  await openGraduation(student, workedExample())
  await student.tap('goal-lode')
  await expectFigures(student, { short: '3', lead: /it takes lodi/ })
  await student.fill({ goal: 90, bonusPoints: '1,5' })
  await expectFigures(student, { needed: '18.00', lead: /any pass will do/, withAll18: '95' })
  await student.restart()
  await student.tap('open-graduation')
  await expect(student.id('field-goal')).toHaveValue('90')
  await expect(student.id('field-bonusPoints')).toHaveValue('1.5')
})

test('points out of range leave the earlier value, and ask before they are lost', async ({ student }) => {
  await openGraduation(student, workedExample())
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
  await openGraduation(student, workedExample())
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

test('the starting mark follows the rules as they change, and Home’s statistics do not', async ({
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
