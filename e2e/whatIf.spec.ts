import { aPlan } from '../src/__tests__/support/plans'
import {
  expectFigures,
  inTriedRow,
  openGraduation,
  openPlanned,
  tellOutcome,
  workedExample
} from './support/graduation'
import { aPlannedExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })

const triedGrades = async (student) => (await student.stored('plan:v1')).planned.map(({ grade }) => grade)

async function openWhatIf(student, stored) {
  await openPlanned(student, stored)
  await student.tap('open-what-if')
}

test('grades are stepped and typed, outlast a restart, and are cleared @journey', async ({ student }) => {
  await openWhatIf(student, workedExample())
  await expect(student.id('what-if-mean')).toHaveText('24.58')
  await expect(student.id('what-if-needed')).toHaveText('26.97')
  const step = inTriedRow(student, 'Reti', 'grade-up')
  const box = await step.boundingBox()
  for (const mean of ['24.67', '24.87']) {
    await step.click()
    await expect(student.id('what-if-mean')).toHaveText(mean)
  }
  await inTriedRow(student, 'Reti', 'field-grade').fill('28')
  await expect(student.id('grade-effect')).toContainText(/24.58 → 25.27.*you need 26 in Basi di dati/)
  expect(await step.boundingBox()).toEqual(box)
  expect(await triedGrades(student)).toEqual([28, null])

  await openGraduation(student)
  await student.tap('open-what-if')
  await expect(inTriedRow(student, 'Reti', 'field-grade')).toHaveValue('28')
  await student.tap('what-if-clear')
  await expect(student.id('what-if-mean')).toHaveText('24.58')
  await expect(inTriedRow(student, 'Reti', 'field-grade')).toHaveValue('')
  expect(await triedGrades(student)).toEqual([null, null])
})

test('a tried grade moves nothing on Home, on Graduation or in the form @journey', async ({ student }) => {
  await openWhatIf(student, workedExample())
  await inTriedRow(student, 'Basi', 'field-grade').fill('30')
  await inTriedRow(student, 'Basi', 'field-lode').click()
  await expect(student.id('what-if-mean')).toHaveText('25.36')
  await student.tap('go-back')
  await student.expectStats({ takenCount: 4, weightedMean: '24.58', lodeCount: 1 })
  await expect(student.id('card-needed')).toHaveText('26.97')
  await student.tap('open-graduation')
  await expectFigures(student, { needed: '26.97', start: '101.13', withAll18: '94' })
  await student.tap('open-planned')
  await tellOutcome(student, 'Reti', 'passed')
  await student.fill({ grade: 28 })
  await expect(student.id('grade-effect')).toContainText(/24.58 → 25.27.*you need 26 in Basi di dati/)
})

test('without a goal it gives the mean and the base, and text that is no grade tries nothing @journey', async ({
  student
}) => {
  const planned = [aPlannedExam({ id: 'reti', name: 'Reti' }), aPlannedExam({ name: 'Tesi', graded: false })]
  await openWhatIf(student, { exams: threeExams(), plan: aPlan({ planned }) })
  await expect(student.id('what-if-row')).toHaveText([/^Reti/])
  await student.fill({ grade: 18 })
  await expect(student.id('grade-effect')).toHaveText(
    'Weighted mean27.60 → 24.86With these grades, your degree base is 91.14.'
  )
  await student.fill({ grade: 35 })
  await student.id('field-grade').blur()
  await expect(student.id('error-tried-reti')).toContainText('18 to 30')
  await expect(student.id('what-if-mean')).toHaveText('27.60')
})

test('with no exams to take it offers to add one, and then lists it @journey', async ({ student }) => {
  await openGraduation(student, { exams: threeExams() })
  await student.tap('open-what-if')
  await student.tap('what-if-add')
  await student.fill({ name: 'Reti', credits: 6 })
  await student.tap('save-planned')
  await expect(student.id('what-if-row')).toHaveText([/^Reti6 credits/])
  await expect(student.id('what-if-row')).toBeVisible()
})

/** Opens a list of 30 exams, and scrolls to the last one's stepper. */
async function reachLastRow(student) {
  const planned = Array.from({ length: 30 }, (_, index) => aPlannedExam({ name: `Corso ${index + 1}` }))
  await openGraduation(student, { exams: threeExams(), plan: aPlan({ planned }) })
  await student.tap('open-what-if')
  await student.id('what-if-row').first().hover()
  const last = inTriedRow(student, 'Corso 30', 'grade-up')
  await expect(async () => {
    await student.page.mouse.wheel(0, 3000)
    await expect(last).toBeInViewport({ timeout: 300 })
  }).toPass({ timeout: 20_000 })
  return last
}

test('a long list scrolls to its last exam, and the mean stays in sight', async ({ student }) => {
  await (await reachLastRow(student)).click()
  await expect(student.id('what-if-mean')).toHaveText('27.71')
  await expect(student.id('grade-effect')).toBeInViewport({ ratio: 1 })
})

test('with double text, a long list scrolls to its last exam too', async ({ student }) => {
  await student.doubleTextSize()
  await (await reachLastRow(student)).click()
  await expect(student.id('what-if-mean')).toHaveText('27.71')
})
