import { workedExample } from './support/graduation'
import { anExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

async function openForm(student, exams = threeExams()) {
  await student.start({ exams })
  await student.tap('home-add-exam')
}

test('the duplicate warning stays in sight with Save, and is softer for another date', async ({
  student
}) => {
  await openForm(student)
  await student.fill({ name: 'analisi 1' })
  await expect(student.id('duplicate-warning')).toContainText('Already recorded on 12 Feb 2024 (30L)')
  await student.fill({ date: '2024-02-12', notes: 'Orale' })
  await expect(student.id('duplicate-warning')).toContainText('already have this exam on this date')
  await expect(student.id('duplicate-warning')).toBeInViewport({ ratio: 1 })
  await expect(student.id('save-exam')).toBeInViewport({ ratio: 1 })
})

test('the warning opens the recorded exam with the new grade and date, still unsaved', async ({
  student
}) => {
  const exams = threeExams()
  await openForm(student, exams)
  await student.fill({ name: 'fisica 1', grade: 30, lode: true, date: '2025-07-01' })
  await student.tap('open-duplicate')
  await expect(student.id('retake-note')).toHaveText('Saving replaces the result of 14 Jun 2024 (24).')
  await expect(student.id('exam-effect')).toContainText('27.60 → 30.00')
  await student.tap('go-back')
  await student.tap('confirm-cancel')
  expect(await student.stored()).toEqual(exams)

  await student.tap('save-exam')
  await student.expectToast('Saved: Fisica I')
  await expect(student.rows()).toHaveCount(3)
  const retaken = { grade: 30, lode: true, date: '2025-07-01', updatedAt: expect.any(String) }
  expect((await student.stored())[1]).toEqual({ ...exams[1], ...retaken })
})

test('with only a name typed, the warning opens the recorded exam as it is', async ({ student }) => {
  await openForm(student)
  await student.fill({ name: 'fisica I' })
  await student.tap('open-duplicate')
  await expect(student.id('field-grade')).toHaveValue('24')
  await expect(student.id('field-date')).toHaveValue('2024-06-14')
  await expect(student.id('retake-note')).toBeHidden()
  await student.tap('go-back')
  await expect(student.id('home-add-exam')).toBeVisible()
})

for (const [state, name, note, stored, height] of [
  ['a warning and a plan', 'Fisica', 'duplicate-warning', workedExample(), 640],
  ['a suggestion', 'Reti', 'suggestion', workedExample(), 560],
  ['a warning and the keyboard', 'Fisica I', 'duplicate-warning', { exams: threeExams() }, 360]
]) {
  test(`with ${state}, the whole effect is in sight as the grade is typed`, async ({ student, page }) => {
    await page.setViewportSize({ width: 360, height })
    await student.start(stored)
    await student.tap('home-add-exam')
    await student.fill({ name })
    await expect(student.id(note)).toBeVisible()
    await student.tap('credits-12')
    await page.keyboard.type('18')
    await expect(student.id('exam-effect')).toContainText('→')
    for (const id of ['field-grade', 'exam-effect', 'save-exam'])
      await expect(student.id(id)).toBeInViewport({ ratio: 1 })
  })
}

test('a name that is not in the plan gets no remark', async ({ student }) => {
  await student.start(workedExample())
  await student.tap('home-add-exam')
  await expect(student.id('suggestions')).toBeVisible()
  await student.fill({ name: 'Storia' })
  await expect(student.id('suggestions')).toBeHidden()
})

test('each exam starts as Mandatory, and a line by Save shows what will be stored', async ({
  student,
  page
}) => {
  await page.clock.setFixedTime('2027-01-06T10:00:00Z')
  await openForm(student)
  await expect(student.id('draft-summary')).toContainText('6 Jan 2027 · Year 2 · Mandatory')
  await expect(student.id('examType-other')).not.toBeInViewport()
  await student.tap('draft-summary')
  for (const id of ['field-date', 'courseYear-2', 'examType-other'])
    await expect(student.id(id)).toBeInViewport({ ratio: 1 })

  await student.fill({ ...CHIMICA, date: '2026-07-01', courseYear: 3, examType: 'other', inAverage: true })
  await expect(student.id('draft-summary')).toContainText('1 Jul 2026 · Year 3 · Other · Not in average')
  await student.tap('save-and-add')
  await expect(student.id('draft-summary')).toHaveText(/^1 Jul 2026 · Year 3 · Mandatory\W*$/)
})

test('an exam switched out of the average keeps its grade, and can be switched back', async ({ student }) => {
  await openForm(student, [anExam({ grade: 24, credits: 6 })])
  await expect(student.id('field-inAverage')).toBeChecked()
  await student.fill({ name: 'Tesi', credits: 6, grade: 30, inAverage: true })
  await expect(student.id('exam-effect')).toContainText('the averages don’t move')
  await student.tap('save-exam')
  await expect(student.row('Tesi')).toHaveText(/Not in average30$/)
  await student.expectStats({ weightedMean: '24.00', totalCredits: 12, takenCount: 2, inAverageCount: 1 })
  await student.tap('stat-inAverageCount')
  await expect(student.dialog()).toContainText('2 − 0 without a grade − 1 switched off = 1')
  await expect(student.dialog()).toContainText('as you switched them offTesi30')
  await student.tap('close-working')

  await student.tap('tab-exams')
  await student.row('Tesi').click()
  await student.tap('field-inAverage')
  await student.tap('save-exam')
  await student.expectStats({ weightedMean: '27.00' })
  expect((await student.stored())[1]).not.toHaveProperty('inAverage')
})

test('Riconosciuto says how to record a recognised grade', async ({ student }) => {
  await openForm(student)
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
