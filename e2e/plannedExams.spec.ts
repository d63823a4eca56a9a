import { aPlan } from '../src/__tests__/support/plans'
import {
  expectCredits,
  expectForecast,
  inRow,
  openAnswers,
  openPlanned,
  tellOutcome,
  workedExample
} from './support/graduation'
import { aPlannedExam, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

const plannedIds = async (student) => (await student.stored('plan:v1')).planned.map(({ id }) => id)

test('a plan past the degree’s credits says so at the figure, on Home too, until it is cleared', async ({
  student
}) => {
  await student.start({ ...workedExample(), profile: { requiredCredits: 48 } })
  await expect(student.id('open-graduation')).toContainText('3 credits more than your degree’s 48')
  await student.tap('open-graduation')
  await expect(student.id('graduation-surplus')).toContainText('3 credits more')
  await expect(student.id('credits-account')).toHaveText('Credits: 36 passed + 15 planned = 51')
  await expect(student.id('open-planned')).toContainText('2 exams · 15 credits')
  await student.tap('open-planned')
  await student.chooseFromMenu('delete-planned')
  await student.tap('confirm-accept')
  await student.expectStats({ takenCount: 4 })
  await student.tap('open-graduation')
  await expect(student.id('graduation-needed')).toBeVisible()
  await expect(student.id('graduation-surplus')).toBeHidden()
  await expect(student.id('credits-account')).toBeHidden()
  await expectCredits(student, '36 passed + 12 others = 48')
})

for (const [kind, name, warning] of [
  ['planned', 'basi di dati', 'already among your exams to take, with 6 credits'],
  ['recorded', 'chimica', 'already recorded, on 12 Feb 2024 (19)']
]) {
  test(`planning a name that is ${kind} asks first`, async ({ student }) => {
    await openPlanned(student, workedExample())
    await student.tap('add-exam')
    await student.fill({ name, credits: 3 })
    await student.tap('save-planned')
    await expect(student.dialog()).toContainText(warning)
    await student.tap('confirm-cancel')
    expect(await plannedIds(student)).toHaveLength(2)
    await student.tap('save-planned')
    await student.tap('confirm-accept')
    await expect(student.id('planned-row')).toHaveCount(3)
  })
}

test('a planned exam is added, edited, deleted and brought back @journey', async ({ student }) => {
  await openPlanned(student, {
    exams: threeExams(),
    profile: { requiredCredits: 33 },
    plan: aPlan({ goal: 100, thesisPoints: 0, ungradedTotal: 3 })
  })
  await student.tap('add-exam')
  await student.fill({ name: 'Reti', credits: 31 })
  await student.tap('save-planned')
  await expect(student.id('error-credits')).toBeVisible()
  await student.fill({ credits: 15 })
  await student.tap('save-planned-and-add')
  await expect(student.id('field-name')).toHaveValue('')
  await student.tap('save-planned')
  await expectForecast(student, { withAll18: '84', withAllLode: '106' })

  await student.tap('edit-planned')
  await student.fill({ name: 'Reti logiche' })
  await student.tap('save-planned')
  await expectForecast(student, { lead: /You need\s*27\s*in Reti logiche/ })

  await student.swipe(student.id('planned-row'))
  await student.tap('row-delete')
  await student.tap('confirm-accept')
  await expect(student.id('no-planned')).toBeVisible()
  await student.tap('exams-passed')
  await student.tap('undo-delete')
  await expect(student.id('planned-row')).toContainText('Reti logiche15 credits')
  await student.expectStats({ takenCount: 3, totalCredits: 18 })
})

test('Passed moves the exam to the record, under any name @journey', async ({ student }) => {
  await openPlanned(student, workedExample())
  await tellOutcome(student, 'Reti', 'passed')
  await expect(student.id('field-credits')).toHaveValue('9')
  await expect(student.id('field-grade')).toBeFocused()
  await student.fill({ name: 'Reti logiche', grade: 28 })
  await expect(student.id('grade-effect')).toContainText(/24.58 → 25.27.*you need 26 in Basi di dati/)
  await expect(student.id('exam-link')).toContainText('Saving removes “Reti di calcolatori”')
  await student.tap('save-exam')
  await expectForecast(student, { start: '101.64', needed: '26' })
  expect((await student.stored()).at(-1)).toMatchObject({ name: 'Reti logiche', grade: 28 })
  await expect.poll(() => plannedIds(student)).toEqual(['basi'])
})

test('typing a name suggests the planned exams, and moves nothing @journey', async ({ student }) => {
  await student.start({ ...workedExample(), tab: 'exams' })
  await student.tap('add-exam')
  await expect(student.id('suggestion')).toHaveCount(2)
  const top = async () => (await student.id('field-credits').boundingBox()).y
  const before = await top()
  await student.fill({ name: 'Storia' })
  await expect(student.id('exam-link')).toContainText('No other exam changes')
  expect(await top()).toBe(before)
  await student.fill({ name: 'dati' })
  await student.tap('suggestion')
  await expect(student.id('field-name')).toHaveValue('Basi di dati')
  expect(await top()).toBe(before)
  await student.fill({ grade: 27 })
  await student.tap('save-and-add')
  await expect(student.id('suggestion')).toHaveText(/^Reti/)

  // A planned name that is typed in full needs no tap.
  await student.fill({ name: 'reti di calcolatori', credits: 9, grade: 24 })
  await student.tap('save-exam')
  await expect.poll(() => plannedIds(student)).toEqual([])
  expect((await student.stored()).slice(4)).toMatchObject([
    { credits: 6 },
    { name: expect.stringMatching(/reti/i) }
  ])
})

test('an exam that is renamed after choosing a suggestion leaves the plan alone', async ({ student }) => {
  await student.start({ ...workedExample(), tab: 'exams' })
  await student.tap('add-exam')
  await student.id('suggestion').first().click()
  await student.fill({ name: 'Storia', grade: 27 })
  await expect(student.id('exam-link')).toContainText('No other exam changes')
  await expect(student.id('field-credits')).toHaveValue('')
  await student.tap('credits-3')
  await student.tap('save-exam')
  await student.tap('link-none')
  await student.expectToast('Storia')
  expect(await plannedIds(student)).toEqual(['reti', 'basi'])
})

test('with the course’s own rules and no goal, the preview gives the starting mark', async ({ student }) => {
  const { exams, plan } = workedExample()
  await student.start({ exams, plan: { ...plan, goal: null }, tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ credits: 6, grade: 22 })
  await expect(student.id('effect-sentence')).toHaveText('With this result, your starting mark is 97.50.')
})

test('without rules or a goal, the preview has no graduation figure', async ({ student }) => {
  await student.start({ exams: threeExams(), plan: aPlan({ planned: [aPlannedExam()] }), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ credits: 6, grade: 18 })
  await expect(student.id('grade-effect')).toContainText(
    'Weighted mean27.60 → 24.86With this result, your degree base is 91.14.'
  )
})

test('with an arithmetic mean, the preview and the toast lead with it', async ({ student }) => {
  await student.start({ exams: threeExams(), plan: aPlan({ rules: { mean: 'arithmetic' } }), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ name: 'Anatomia', credits: 12, grade: 21 })
  await expect(student.id('grade-effect')).toContainText(/^Arithmetic mean27.00 → 25.00/)
  await student.tap('save-exam')
  await student.expectToast('Arithmetic mean: 25.00')
})

test('two tabs keep each other’s rules and edits', async ({ student, context }) => {
  await openAnswers(student, workedExample())
  const other = new Student(await context.newPage(), student.url)
  await openAnswers(other)

  await student.fill({ thesisPoints: 5 })
  await expect(other.id('field-thesisPoints')).toHaveValue('5')
  await other.fill({ thesisPoints: 6 })
  await expect(student.id('field-thesisPoints')).toHaveValue('6')

  async function inBothTabs(open, save, ...values) {
    for (const tab of [student, other]) await open(tab)
    for (const tab of [student, other]) {
      await tab.fill(values.shift())
      await tab.tap(save)
      await expect(tab.id(save)).toBeHidden()
    }
  }
  await inBothTabs((tab) => tab.tap('open-rules'), 'save-rules', { lodeValue: 32 }, { pointsPerLode: 1 })
  for (const tab of [student, other]) await tab.tap('open-planned')
  await inBothTabs(
    (tab) => inRow(tab, 'Basi', 'edit-planned').click(),
    'save-planned',
    { name: 'Basi' },
    { credits: 12 }
  )

  expect(await other.stored('plan:v1')).toMatchObject({
    thesisPoints: 6,
    rules: { lodeValue: 32, pointsPerLode: 1 },
    planned: [{ id: 'reti' }, { name: 'Basi', credits: 12 }]
  })
})
