import { threeExams } from './support/samples'
import { expect, test } from './support/test'

const exams = threeExams()

// The page's clock runs in step with the real one, and a test can skip it ahead.
test.beforeEach(async ({ student, page }) => {
  await page.clock.install()
  await student.start({ exams, tab: 'exams' })
  await student.deleteRow(student.row('Fisica I'))
  await expect(student.id('undo-delete')).toBeVisible()
})

test('Undo works from another tab, beside a toast, and keeps what was added meanwhile', async ({
  student
}) => {
  expect(await student.stored()).toEqual([exams[0], exams[2]])
  await student.addExam({ name: 'Chimica', credits: 6, grade: 28 })
  await student.expectToast('Exam saved')
  await student.tap('tab-home')
  await student.tap('undo-delete')
  await student.expectStats({ takenCount: 4, weightedMean: '27.71' })
  await expect(student.id('undo-delete')).toBeHidden()
  expect((await student.stored()).slice(0, 3)).toEqual(exams)
})

test('the offer ends after 8 seconds', async ({ student, page }) => {
  await page.clock.fastForward(5000)
  await expect(student.id('undo-delete')).toBeVisible()
  await page.clock.fastForward(3000)
  await expect(student.id('undo-delete')).toBeHidden({ timeout: 2000 })
})

test('a later delete takes over the offer, with its own 8 seconds', async ({ student, page }) => {
  await page.clock.fastForward(4000)
  await student.deleteRow(student.row('Analisi I'))
  await expect(student.rows()).toHaveCount(1)
  await page.clock.fastForward(4000)
  await student.tap('undo-delete')
  await expect(student.rows()).toHaveText([/Inglese/, /Analisi/])
})

test('the offer stays if restoring fails', async ({ student, page }) => {
  const mend = await student.breakWrites()
  await page.clock.fastForward(4000)
  await student.tap('undo-delete')
  await student.expectToast('Could not save')
  await mend()
  await page.clock.fastForward(4000)
  await student.tap('undo-delete')
  await expect(student.rows()).toHaveCount(3)
})

test('Replace all withdraws the offer', async ({ student }) => {
  await student.importFile('esame,data,cfu,voto,anno,tipo\nChimica,1/7/2024,6,28,1,altro')
  await student.tap('import-replace')
  await student.tap('confirm-accept')
  await expect(student.rows()).toHaveText([/Chimica/])
  expect(await student.id('undo-delete').count()).toBe(0)
})
