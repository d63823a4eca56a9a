import { thirdYear, workedExample } from './support/graduation'
import { anExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

async function openForm(student, exams = threeExams()) {
  await student.start({ exams })
  await student.tap('home-add-exam')
}

test('a recorded name is mentioned, and the warning of the same date stays in sight with Save', async ({
  student
}) => {
  await openForm(student)
  await student.fill({ name: 'analisi 1' })
  await expect(student.id('exam-link')).toContainText('Already recorded on 12 Feb 2024 (30L)')
  await expect(student.id('duplicate-warning')).toBeHidden()
  await student.fill({ date: '2024-02-12', notes: 'Orale' })
  await expect(student.id('duplicate-warning')).toContainText('already have this exam on this date')
  await expect(student.id('duplicate-warning')).toBeInViewport({ ratio: 1 })
  await expect(student.id('save-exam')).toBeInViewport({ ratio: 1 })
})

for (const [state, name, note, stored, height] of [
  ['a recorded name and a plan', 'Fisica', 'link-replace', workedExample(), 640],
  ['a similar name', 'Reti', 'suggestion', workedExample(), 560],
  ['a recorded name and the keyboard', 'Fisica I', 'link-replace', { exams: threeExams() }, 360]
]) {
  test(`with ${state}, the whole effect is in sight as the grade is typed`, async ({ student, page }) => {
    await page.setViewportSize({ width: 360, height })
    await student.start(stored)
    await student.tap('home-add-exam')
    await student.fill({ name })
    await expect(student.id(note)).toBeVisible()
    await student.id('field-credits').focus()
    await page.keyboard.type('12\n18')
    await expect(student.id('grade-effect')).toContainText('→')
    for (const id of ['field-grade', 'grade-effect', 'save-exam'])
      await expect(student.id(id)).toBeInViewport({ ratio: 1 })
  })
}

test('name, credits, date, grade, its effect and Save fit 360×740 together @journey', async ({
  student,
  page
}) => {
  await page.setViewportSize({ width: 360, height: 740 })
  await student.start(thirdYear())
  await student.tap('home-add-exam')
  await student.fill({ name: 'Reti di calcolatori', grade: 27 })
  await expect(student.id('grade-effect')).toContainText('→')
  for (const id of [
    'field-name',
    'exam-link',
    'field-credits',
    'field-date',
    'field-grade',
    'grade-effect',
    'save-exam'
  ])
    await expect(student.id(id), id).toBeInViewport({ ratio: 1 })
})

test('the effect stays in sight while the grade is stepped from 18 to 30 @journey', async ({ student }) => {
  await student.start(thirdYear())
  await student.tap('home-add-exam')
  await student.fill({ name: 'Reti di calcolatori' })
  for (let grade = 18; grade <= 30; grade++) {
    await student.tap('grade-up')
    await expect(student.id('field-grade')).toHaveValue(String(grade))
    for (const id of ['grade-up', 'grade-effect'])
      await expect(student.id(id), id).toBeInViewport({ ratio: 1 })
  }
})

test('the folded form has at most 18 controls, and offers credits only while they are empty @journey', async ({
  student,
  page
}) => {
  const controls = page
    .locator('main:visible')
    .locator('input:not([aria-hidden=true]), textarea, [role=button], [role=radio], [role=switch]')
  async function expectFew(state) {
    await expect(student.id(state).first()).toBeVisible()
    expect(await controls.count(), state).toBeGreaterThan(10)
    expect(await controls.count(), state).toBeLessThanOrEqual(18)
  }
  await student.start(thirdYear())
  await student.tap('home-add-exam')
  await expectFew('suggestion')
  await student.fill({ name: 'Storia' })
  await expectFew('credits-6')
  await student.fill({ name: 'Reti di calcolatori', grade: 30 })
  await expectFew('field-lode')
  await expect(student.id('credits-6')).toBeHidden()
  await student.fill({ credits: 6 })
  await expectFew('module-keep')
})

test('the fold opens by itself for existing notes, and for an error inside it @journey', async ({
  student
}) => {
  await student.start({ exams: [anExam({ notes: 'Orale' })], tab: 'exams' })
  await student.rows().click()
  await expect(student.id('field-notes')).toHaveValue('Orale')
  await student.tap('go-back')

  await student.tap('add-exam')
  await expect(student.id('form-more')).toHaveAttribute('aria-expanded', 'false')
  await student.fill({ ...CHIMICA, notes: 'a'.repeat(500) })
  await student.tap('form-more')
  await expect(student.id('field-notes')).toBeHidden()
  await student.fill({ notes: 'a'.repeat(501) })
  await student.tap('form-more')
  await student.tap('save-exam')
  await expect(student.id('error-notes')).toBeInViewport({ ratio: 1 })
})

test('the fold shows what will be stored, and stays open for the next exam, which starts as Mandatory @journey', async ({
  student
}) => {
  await openForm(student)
  await expect(student.id('form-more')).toContainText('Year 2 · Mandatory')
  await expect(student.id('examType-other')).toBeHidden()
  await student.tap('form-more')
  for (const id of ['courseYear-2', 'examType-other'])
    await expect(student.id(id)).toBeInViewport({ ratio: 1 })

  await student.fill({ ...CHIMICA, date: '2025-07-01', courseYear: 3, examType: 'other', inAverage: true })
  await expect(student.id('form-more')).toContainText('Year 3 · Other · Not in average')
  await student.tap('save-and-add')
  await expect(student.id('form-more')).toHaveText(/Year 3 · Mandatory\W*$/)
  await expect(student.id('examType-mandatory')).toBeChecked()
  await expect(student.id('field-date')).toHaveValue('2025-07-01')
})

test('an exam switched out of the average keeps its grade, and can be switched back @journey', async ({
  student
}) => {
  await openForm(student, [anExam({ grade: 24, credits: 6 })])
  await student.unfold()
  await expect(student.id('field-inAverage')).toBeChecked()
  await student.fill({ name: 'Tesi', credits: 6, grade: 30, inAverage: true })
  await expect(student.id('grade-effect')).toContainText('24.00 → 24.00')
  await student.tap('save-exam')
  await expect(student.row('Tesi')).toHaveText(/Not in average30$/)
  await student.expectStats({ weightedMean: '24.00', totalCredits: 12, takenCount: 2, inAverageCount: 1 })
  await student.tap('stat-inAverageCount')
  await expect(student.dialog()).toContainText('2 − 0 without a grade − 1 switched off = 1')
  await expect(student.dialog()).toContainText('as you switched them offTesi30')
  await student.tap('close-working')

  await student.tap('tab-exams')
  await student.row('Tesi').click()
  await student.fill({ inAverage: true })
  await student.tap('save-exam')
  await student.expectStats({ weightedMean: '27.00' })
  expect((await student.stored())[1]).not.toHaveProperty('inAverage')
})

test('Riconosciuto says how to record a recognised grade', async ({ student }) => {
  await openForm(student)
  await student.unfold()
  await student.fill({ resultKind: 'riconosciuto' })
  await expect(student.id('hint-resultKind')).toContainText('record it as a Grade')
  await expect(student.id('field-inAverage')).toBeHidden()
})

test('after Save and add another, Save on the untouched form shows the list', async ({ student }) => {
  await openForm(student)
  await student.fill(CHIMICA)
  await student.tap('save-and-add')
  await expect(student.id('field-name')).toHaveValue('')
  await student.tap('save-exam')
  await expect(student.rows()).toHaveCount(4)
})

test('a typed 30L is 30 with lode', async ({ student }) => {
  await openForm(student)
  await student.fill({ name: 'Chimica', credits: 6 })
  await student.id('field-grade').pressSequentially('30L')
  await expect(student.id('field-lode')).toBeChecked()
  await student.tap('save-exam')
  await expect(student.row('Chimica')).toHaveText(/30L$/)
})

test('an error that appears does not take the tap that caused it', async ({ student }) => {
  await openForm(student)
  await student.fill({ credits: 31 })
  await student.id('kind-idoneita').click({ delay: 300, position: { x: 20, y: 4 } })
  await expect(student.id('kind-idoneita')).toBeChecked()
  await expect(student.id('error-credits')).toBeVisible()
})

test('an invisible name and an over-long one get different messages', async ({ student }) => {
  await openForm(student)
  await student.fill({ ...CHIMICA, name: '\u200b' })
  await student.tap('save-exam')
  await expect(student.id('error-name')).toHaveText('Enter the exam’s name.')
  await student.fill({ name: 'a'.repeat(121) })
  await expect(student.id('error-name')).toHaveText('Use at most 120 characters.')
})

test.describe('in Samoa', () => {
  test.use({ timezoneId: 'Pacific/Apia' })
  test('the day that its clocks skipped is still a day', async ({ student }) => {
    await student.start({ exams: [anExam({ date: '2011-12-30' })], tab: 'exams' })
    await expect(student.rows()).toHaveText([/30 Dec 2011/])
  })
})
