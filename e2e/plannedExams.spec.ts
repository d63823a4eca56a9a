import { aPlan } from '../src/__tests__/support/plans'
import {
  expectFigures,
  expectForecast,
  inRow,
  openGraduation,
  openPlanned,
  showPlanned,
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
  await expect(student.id('open-planned')).toContainText('2 exams · 15 credits')
  await student.tap('open-planned')
  await student.chooseFromMenu('delete-planned')
  await student.tap('confirm-accept')
  await student.expectStats({ takenCount: 4 })
  await student.tap('open-graduation')
  await expectFigures(student, { rest: '12' })
  await expect(student.id('graduation-surplus')).toBeHidden()
})

test('a guess is told of on Home, and is no part of the form’s “before”', async ({ student }) => {
  await openPlanned(student, workedExample())
  await inRow(student, 'Reti', 'try-grade').click()
  await student.tap('expected-27')
  await student.tap('close-working')
  await student.tap('tab-home')
  await expect(student.id('open-graduation')).toContainText('expected grades are in this figure')
  await showPlanned(student)
  await tellOutcome(student, 'Reti', 'passed')
  await student.fill({ grade: 28 })
  await expect(student.id('exam-effect')).toContainText('26.97 → 25.41')
})

test('a module, a renaming, a retake and planning a recorded name all show what stays planned', async ({
  student
}) => {
  const planned = async () =>
    (await student.stored('plan:v1')).planned.map(({ name, credits }) => `${name} ${credits}`)
  await openPlanned(student, workedExample())
  await tellOutcome(student, 'Reti', 'passed')
  await student.fill({ credits: 6, grade: 28 })
  await expect(student.id('suggestions')).toContainText('the other 3 credits are still to take')
  await student.tap('save-exam')
  await expect(inRow(student, 'Reti', 'also-recorded')).toContainText(/module is passed.*\(28\)/)
  await tellOutcome(student, 'Reti', 'passed')
  await student.fill({ date: '2025-01-10' })
  await expect(student.id('duplicate-warning')).toBeHidden()
  await student.tap('go-back')
  await student.tap('confirm-accept')

  await student.tap('add-exam')
  await student.fill({ name: 'chimica', credits: 12 })
  await expect(student.id('duplicate-warning')).toContainText('Also recorded')
  await student.tap('save-planned')
  await tellOutcome(student, 'chimica', 'passed')
  await student.fill({ grade: 25 })
  await student.tap('open-duplicate')
  await student.tap('save-exam')
  await expect.poll(planned).toEqual(['Reti di calcolatori 3', 'Basi di dati 6'])

  await student.tap('exams-passed')
  await student.row('Fisica').click()
  await student.fill({ name: 'Basi di dati' })
  await expect(student.id('suggestions')).toContainText('out of your exams to take')
  await student.tap('save-exam')
  await expect.poll(planned).toEqual(['Reti di calcolatori 3'])
  expect(await student.stored()).toHaveLength(5)
})

test('a planned exam is added, edited, deleted and brought back', async ({ student }) => {
  await openPlanned(student, { exams: threeExams() })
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
  await student.tap('expected-24')
  await student.tap('save-planned')
  await expectForecast(student, { final: '95' })

  await student.swipe(student.id('planned-row'))
  await student.tap('row-delete')
  await student.tap('confirm-accept')
  await expect(student.id('no-planned')).toBeVisible()
  await student.tap('exams-passed')
  await student.tap('undo-delete')
  await expect(student.id('planned-row')).toContainText('24?')
  await expectForecast(student, { final: '95' })
  await student.expectStats({ takenCount: 3, totalCredits: 18 })
})

test('a grade is tried on the row, which stays under the finger', async ({ student }) => {
  await openPlanned(student, workedExample())
  await inRow(student, 'Reti', 'try-grade').click()
  await student.tap('expected-30L')
  await expect(student.id('tried-outcome')).toContainText('any pass will do')
  const place = await student.id('expected-18').boundingBox()
  await student.tap('expected-18')
  await expect(student.id('tried-outcome')).toContainText(/105 it takes .* more thesis/)
  expect(await student.id('expected-18').boundingBox()).toEqual(place)
  await student.tap('expected-open')
  await student.tap('close-working')
  await expectForecast(student, { needed: '26.97' })
})

test('Passed moves the exam to the record, under any name', async ({ student }) => {
  await openPlanned(student, workedExample())
  await tellOutcome(student, 'Reti', 'passed')
  await expect(student.id('field-credits')).toHaveValue('9')
  await expect(student.id('field-grade')).toBeFocused()
  await student.fill({ name: 'Reti logiche', grade: 28 })
  await expect(student.id('exam-effect')).toContainText(/101.13 → 101.64.*26.97 → 25.41/)
  await student.tap('save-exam')
  await expectForecast(student, { start: '101.64', needed: '25.41' })
  expect((await student.stored()).at(-1)).toMatchObject({ name: 'Reti logiche', grade: 28 })
  await expect.poll(() => plannedIds(student)).toEqual(['basi'])
})

test('typing a name suggests the planned exams, and moves nothing', async ({ student }) => {
  await student.start({ ...workedExample(), tab: 'exams' })
  await student.tap('add-exam')
  await expect(student.id('suggestion')).toHaveCount(2)
  const top = async () => (await student.id('field-credits').boundingBox()).y
  const before = await top()
  await student.fill({ name: 'Storia' })
  await expect(student.id('suggestion')).toHaveCount(0)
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
  await student.tap('save-exam')
  await student.expectToast('Storia')
  expect(await plannedIds(student)).toEqual(['reti', 'basi'])
})

test('the preview says when the rules would drop a grade', async ({ student }) => {
  await student.start({ ...workedExample(), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ credits: 12, grade: 18 })
  await expect(student.id('exam-effect')).toContainText(/leave out 9 of its 12 credits.*would count again/)
  await student.fill({ credits: 6 })
  await expect(student.id('exam-effect')).toContainText('would leave this grade out')
  await student.fill({ grade: 22 })
  await expect(student.id('exam-effect')).toContainText('101.13 → 97.50')
  await expect(student.id('exam-effect')).not.toContainText('leave')
})

test('without rules or a goal, the preview has no graduation figure', async ({ student }) => {
  await student.start({ exams: threeExams(), plan: aPlan({ planned: [aPlannedExam()] }), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ credits: 6, grade: 18 })
  await expect(student.id('exam-effect')).toHaveText('Weighted mean27.60 → 24.86Weighted base101.20 → 91.14')
})

test('with an arithmetic mean, the preview and the toast lead with it', async ({ student }) => {
  await student.start({ exams: threeExams(), plan: aPlan({ rules: { mean: 'arithmetic' } }), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ name: 'Anatomia', credits: 12, grade: 21 })
  await expect(student.id('exam-effect')).toContainText(/^Arithmetic mean27.00 → 25.00/)
  await student.tap('save-exam')
  await student.expectToast('Arithmetic mean: 25.00')
})

test('two tabs keep each other’s rules, edits and passes', async ({ student, context }) => {
  await openGraduation(student, workedExample())
  const other = new Student(await context.newPage(), student.url)
  await openGraduation(other)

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
  await inBothTabs((tab) => tellOutcome(tab, 'Reti', 'passed'), 'save-exam', { grade: 30 }, { grade: 18 })

  expect(await other.stored('plan:v1')).toMatchObject({
    thesisPoints: 6,
    rules: { lodeValue: 32, pointsPerLode: 1 },
    planned: [{ name: 'Basi', credits: 12 }]
  })
  expect((await other.stored()).slice(4)).toMatchObject([{ grade: 30 }, { grade: 18 }])
})
