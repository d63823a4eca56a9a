import { manyExams, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

const exams = threeExams()

// The page's clock runs in step with the real one, and a test can skip it ahead.
test.beforeEach(async ({ student, page }) => {
  await page.clock.install()
  await student.start({ exams, tab: 'exams' })
  await student.deleteRow(student.row('Fisica I'))
  await expect(student.id('undo-delete')).toBeVisible()
})

test('Undo works from another tab, beside a toast, and keeps what was added meanwhile @journey', async ({
  student
}) => {
  expect(await student.stored()).toEqual([exams[0], exams[2]])
  await student.addExam({ name: 'Chimica', credits: 6, grade: 28 })
  await student.expectToast('Saved: Chimica')
  await student.tap('tab-home')
  await student.tap('undo-delete')
  await student.expectStats({ takenCount: 4, weightedMean: '27.71' })
  await expect(student.id('undo-delete')).toBeHidden()
  expect((await student.stored()).slice(0, 3)).toEqual(exams)
})

test('the offer ends after 8 seconds @journey', async ({ student, page }) => {
  await page.clock.fastForward(5000)
  await expect(student.id('undo-delete')).toBeVisible()
  await page.clock.fastForward(3000)
  await expect(student.id('undo-delete')).toBeHidden({ timeout: 2000 })
})

test('a later delete joins the offer with 8 seconds of its own, and each comes back by name', async ({
  student,
  page
}) => {
  await page.clock.fastForward(4000)
  await student.deleteRow(student.row('Analisi I'))
  await expect(student.id('undo-bar')).toContainText('Deleted: Analisi I1 more to undo')
  await page.clock.fastForward(4000)
  await student.tap('undo-delete')
  await expect(student.rows()).toHaveText([/Inglese/, /Analisi/])
  await expect(student.id('undo-bar')).toContainText('Deleted: Fisica I')
  await student.tap('undo-delete')
  await expect.poll(() => student.stored()).toEqual(exams)
})

test('two quick taps undo two deletions @journey', async ({ student }) => {
  await student.deleteRow(student.row('Analisi I'))
  await expect(student.id('undo-bar')).toContainText('1 more to undo')
  await student.id('undo-delete').dblclick()
  await expect(student.rows()).toHaveText([/Inglese/, /Fisica/, /Analisi/])
  expect(await student.stored()).toEqual(exams)
})

test('its time stands still while a form or a dialog hides it', async ({ student, page }) => {
  await student.tap('add-exam')
  await expect(student.id('field-name')).toBeVisible()
  await page.clock.fastForward(20_000)
  await student.tap('go-back')
  await student.longPress(student.row('Analisi I'))
  await page.clock.fastForward(20_000)
  await student.tap('confirm-cancel')
  await student.tap('undo-delete')
  await expect(student.rows()).toHaveCount(3)
})

test.describe('in Italian', () => {
  test.use({ locale: 'it-IT' })
  test('it does not read like Cancel', ({ student }) =>
    expect(student.id('undo-delete')).toHaveText('Ripristina'))
})

test('the offer stays if restoring fails', async ({ student, page }) => {
  const mend = await student.breakWrites()
  await page.clock.fastForward(4000)
  await student.tap('undo-delete')
  await student.expectToast('Could not save')
  await mend()
  await page.clock.fastForward(20_000)
  await student.tap('undo-delete')
  await expect(student.rows()).toHaveCount(3)
})

test('its time stands still while the student types in the search', async ({ student, page }) => {
  await student.id('exam-search').pressSequentially('ana')
  await page.clock.fastForward(20_000)
  await student.tap('undo-delete')
  await expect(student.row('Fisica I')).toBeVisible()
})

test('the exam comes back whole beside one of the same name and date', async ({ student }) => {
  await student.addExam({ name: 'Fisica I', credits: 3, grade: 30, date: exams[1].date })
  await student.tap('undo-delete')
  await student.expectToast('Restored: Fisica I')
  expect(await student.stored()).toMatchObject([...exams, { credits: 3 }])
})

test('an import can be undone only until the next change', async ({ student }) => {
  await student.importFile('esame,data,cfu,voto,anno,tipo\nChimica,14/6/2024,6,27,1,obbligatorio')
  await student.tap('import-append')
  await expect(student.id('undo-bar')).toContainText('List imported')
  await student.deleteRow(student.row('Analisi I'))
  for (const name of ['Analisi I', 'Fisica I']) {
    await expect(student.id('undo-bar')).toContainText(`Deleted: ${name}`)
    await student.tap('undo-delete')
  }
  await expect(student.id('undo-bar')).toBeHidden()
  await expect(student.rows()).toHaveCount(4)
})

test('Delete all in another tab ends the offer', async ({ student, context }) => {
  await student.id('exam-search').focus()
  const other = new Student(await context.newPage(), student.url)
  await other.start({ tab: 'exams' })
  await expect(student.id('undo-bar')).toBeVisible()
  await other.chooseFromMenu('delete-all')
  await other.id('confirm-word').fill('DELETE')
  await other.tap('confirm-accept')
  await expect(student.id('no-exams')).toBeVisible()
  expect(await student.id('undo-bar').count()).toBe(0)
})

test('a restored exam is scrolled into view, also from another tab', async ({ student, page }) => {
  await student.start({ exams: manyExams(60), tab: 'exams' })
  await student.deleteRow(student.row('Esame 60'))
  await student.id('exam-list').evaluate((list) => (list.scrollTop = 3000))
  await expect(student.row('Esame 59')).not.toBeInViewport()
  await student.tap('undo-delete')
  await expect(student.row('Esame 60')).toBeInViewport()
  // Until then the list holds it in view.
  await page.clock.fastForward(5000)

  await student.deleteRow(student.row('Esame 59'))
  await student.id('exam-list').evaluate((list) => (list.scrollTop = 3000))
  await expect(student.row('Esame 58')).not.toBeInViewport()
  await student.tap('tab-home')
  await student.tap('undo-delete')
  await student.expectToast('Restored: Esame 59')
  await page.clock.fastForward(5000)
  await student.tap('tab-exams')
  await expect(student.row('Esame 59')).toBeInViewport()
})
