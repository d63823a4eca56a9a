import { aPlan } from '../src/__tests__/support/plans'
import cases from '../src/domain/graduation/__tests__/fixtures/graduation.json'
import { expectFigures, openGraduation, PISA, setRules, workedExample } from './support/graduation'
import { anExam, threeExams } from './support/samples'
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
    expect(await student.stored('plan:v1')).toEqual(plan)
  })
}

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
  await expect(student.id('open-graduation')).toContainText(/Starting mark101.13Average for 10526.97/)
  await student.tap('open-graduation')
  await expectFigures(student, {
    lead: 'To graduate with 105 you need an average of 26.97 in 15 credits.',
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
  await expectFigures(student, { needed: 'Out of reach' })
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
  await student.tap('save-rules')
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
