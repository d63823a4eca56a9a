import { breakCopyOnce } from './support/secondCopy'
import { Student } from './support/student'
import { readFileSync } from 'node:fs'
import { manyExams, threeExams } from './support/samples'
import { expect, test } from './support/test'

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

async function trySaving(student) {
  await student.tap('tab-exams')
  await student.tap('add-exam')
  await student.fill(CHIMICA)
  await student.tap('save-exam')
}

const fillStorage = (page, free = 0) =>
  page.evaluate((spare) => {
    let filler = ''
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size))
        filler += 'x'.repeat(size)
      } catch {}
    }
    localStorage.setItem('filler', filler.slice(spare))
  }, free)

test('corrupt JSON is kept through a save and a restart, and can be exported and discarded @journey', async ({
  student,
  page
}) => {
  const corrupt = '[{"name":"Probabilità","grade":2'
  await student.start({ exams: corrupt })
  await expect(student.id('damaged-exams')).toContainText('damaged')
  await student.addExam(CHIMICA)
  await student.restart()
  const { bytes } = await student.download(() =>
    page.getByRole('button', { name: 'Export raw text' }).click()
  )
  expect(String(bytes)).toBe(corrupt)

  await page.getByRole('button', { name: 'Discard' }).click()
  await student.tap('confirm-accept')
  await expect(student.id('damaged-exams')).toBeHidden()
  await expect(student.dialog()).toBeHidden()
  await student.expectStats({ takenCount: 1 })
  expect(await student.storedKeys()).toEqual(['exams:v1', 'record:revision'])
})

test('one broken entry leaves the good ones, and Delete all clears the notice', async ({ student }) => {
  await student.start({ exams: [{ name: 'Rotto' }, ...threeExams()] })
  await expect(student.id('damaged-exams')).toBeVisible()
  await student.expectStats({ takenCount: 3, weightedMean: '27.60' })
  await student.tap('tab-charts')
  await expect(student.id('chart-plot')).toBeVisible()
  await expect(student.id('damaged-exams')).toBeVisible()
  await student.addExam(CHIMICA)
  await student.chooseFromMenu('delete-all')
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await expect(student.id('damaged-exams').filter({ visible: true })).toHaveCount(0)
  expect([await student.stored(), await student.storedKeys()]).toEqual([[], ['exams:v1', 'record:revision']])
})

test('after a failed read nothing is written, and a restart finds the exams @journey', async ({
  student
}) => {
  await student.breakNextRead()
  await student.start({ exams: threeExams() })
  await expect(student.id('unreadable')).toContainText('Close and reopen the app')
  await student.tap('tab-exams')
  await expect(student.id('unreadable').last()).toBeVisible()
  await expect(student.id('no-exams')).toBeHidden()
  await expect(student.id('add-exam')).toBeHidden()
  await student.chooseFromMenu('export')
  await student.expectToast('could not be read')
  await student.tap('tab-profile')
  await student.tap('save-profile')
  await student.expectToast('could not be read')
  await student.restart()
  await student.expectStats({ takenCount: 3 })
})

test('the last resort resets what cannot be read', async ({ student, page }) => {
  await student.breakNextRead()
  await student.start({ exams: threeExams() })
  await page.getByRole('button', { name: 'Delete unreadable data' }).click()
  await expect(student.id('confirm-accept')).toBeDisabled()
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await student.addExam(CHIMICA)
  expect(await student.stored()).toMatchObject([CHIMICA])
})

test('full storage gives a plain message and keeps the record @journey', async ({ student, page }) => {
  const exams = threeExams()
  await student.start({ exams })
  await fillStorage(page)
  await trySaving(student)
  await student.expectToast('free storage')
  expect(await student.stored()).toEqual(exams)
  await student.restart()
  await student.tap('tab-exams')
  await student.deleteRow(student.row('Fisica I'))
  await expect.poll(() => student.stored()).toEqual([exams[0], exams[2]])
})

test('after a restore that nearly fills the storage, the app goes on', async ({ student, page }) => {
  const frozen = JSON.parse(readFileSync('src/store/__tests__/fixtures/backup-v1.json', 'utf8'))
  await student.start()
  await fillStorage(page, 11_000)
  await student.importFile(JSON.stringify({ ...frozen, exams: manyExams(28) }), () =>
    student.tap('home-restore')
  )
  await student.tap('backup-restore')
  await student.expectToast('Backup restored')
  await student.addExam(CHIMICA)
  expect(await student.stored()).toHaveLength(29)
})

for (const fault of ['throws', 'hangs']) {
  test(`a second copy that ${fault} after the store was lost is told of, and kept`, async ({
    student,
    page
  }) => {
    await student.start({ exams: manyExams(23) })
    await student.addExam({ ...CHIMICA, name: 'Logica' })
    await page.evaluate(() => localStorage.clear())
    await breakCopyOnce(page, fault)
    await student.restart()
    await expect(student.id('copy-unreadable')).toBeVisible()
    await student.addExam(CHIMICA)
    await student.restart()
    await student.expectStats({ takenCount: 24 })
    await expect(student.id('copy-unreadable')).toHaveCount(0)
    await student.tap('diverged-open')
    await expect(student.id('backup-contents')).toContainText('1 exam · 6 credits')
    await student.restart()
    await student.tap('diverged-dismiss')
    await expect(student.id('diverged')).toHaveCount(0)
    await student.restart()
    await expect(student.id('diverged')).toHaveCount(0)
  })
}

test('a store that cannot be read shows the second copy, and the last resort keeps it', async ({
  student,
  page
}) => {
  await student.start({ exams: threeExams() })
  await student.addExam(CHIMICA)
  await student.breakNextRead()
  await student.restart()
  await expect(student.id('unreadable').first()).toContainText('second copy')
  await student.expectStats({ takenCount: 4 })
  await page.getByRole('button', { name: 'Delete unreadable data' }).click()
  await expect(student.dialog()).not.toContainText('all your exams')
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await student.expectToast('Unreadable data deleted')
  expect(await student.stored()).toHaveLength(4)
})

test('a full record names its limit', async ({ student }) => {
  await student.start({ exams: manyExams(5000) })
  await trySaving(student)
  await student.expectToast('at most 5,000 exams')
})

test('two tabs used in turn see and keep each other’s changes @journey', async ({ student, context }) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  const other = new Student(await context.newPage(), student.url)
  await other.start({ tab: 'exams' })

  await student.row('Fisica I').click()
  await other.row('Fisica I').click()
  await other.fill({ notes: 'Orale', credits: 12 })
  await other.tap('save-exam')
  await other.addExam(CHIMICA)
  await student.fill({ grade: 27 })
  await expect(student.id('grade-effect')).toContainText('26.89 → 28.22')
  await student.tap('save-exam')
  await other.deleteRow(other.row('Inglese B2'))

  await expect(student.rows()).toHaveText([/Chimica/, /Fisica I.*27/, /Analisi/])
  expect((await student.stored())[1]).toMatchObject({ grade: 27, notes: 'Orale' })
})
