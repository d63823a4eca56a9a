import { readFileSync } from 'node:fs'
import { aPlan } from '../src/__tests__/support/plans'
import { anExam, aPlannedExam, manyExams, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

const FROZEN = readFileSync('src/store/__tests__/fixtures/backup-v1.json', 'utf8')
const { exams, profile } = JSON.parse(FROZEN)
const plan = aPlan({ ...JSON.parse(FROZEN).plan, planned: JSON.parse(FROZEN).plan.planned.map(aPlannedExam) })

const backUp = (student, open = () => student.chooseFromMenu('backup')) => student.download(open)
const storedValues = (student) => Promise.all(['exams:v1', 'profile:v1', 'plan:v1'].map(student.stored))

async function figures(student) {
  await student.tap('tab-home')
  const home = await student.page.getByTestId(/^stat-/).allTextContents()
  await student.tap('open-graduation')
  await expect(student.id('graduation-needed')).toBeVisible()
  return [...home, ...(await student.page.getByTestId(/^graduation-/).allTextContents())]
}

test('a backup moves exams, profile and plan to an empty app', async ({ student, browser }) => {
  await student.start({ exams, profile, plan, tab: 'exams' })
  const { name, bytes } = await backUp(student)
  expect(name).toMatch(/^exam-record-\d{4}-\d\d-\d\d-\d{6}\.json$/)

  const newPhone = new Student(await browser.newPage(), student.url)
  await newPhone.start()
  await newPhone.importFile(bytes, () => newPhone.tap('home-restore'))
  await expect(newPhone.id('backup-contents')).toContainText('5 exams · 30 credits')
  await expect(newPhone.id('backup-replaces')).toBeHidden()
  await newPhone.tap('backup-restore')
  await newPhone.expectToast('Backup restored')
  await newPhone.restart()
  expect(await storedValues(newPhone)).toEqual([exams, profile, plan])
  expect(await figures(newPhone)).toEqual(await figures(student))
  await newPhone.page.close()
})

test('through Import, the preview says what is replaced, and a failed restore changes nothing', async ({
  student
}) => {
  const before = threeExams()
  await student.start({ exams: before, profile: { firstName: 'Marco' }, tab: 'exams' })
  await student.importFile(FROZEN)
  await expect(student.id('backup-replaces')).toHaveText(
    /3 exams · 18 credits.*27\.60.*Marco.*No graduation plan/
  )
  const mend = await student.breakWrites()
  await student.tap('backup-restore')
  await student.expectToast('Could not save')
  expect(await storedValues(student)).toEqual([before, { firstName: 'Marco' }, null])
  await mend()
  await student.tap('backup-restore')
  await student.expectStats({ takenCount: 5 })
})

test('after a tap on Restore, whatever is refused gets a cause that speaks of backups', async ({
  student
}) => {
  await student.start({ tab: 'exams' })
  let open = 'empty-restore'
  for (const [content, cause] of [
    [FROZEN.slice(0, 700), 'backup is cut short'],
    ['{"name":"something else"}', 'not a backup'],
    ['', 'backup is cut short'],
    [[0xff, 0xd8, 0xff, 0xe0], 'not a backup'],
    [JSON.stringify({ ...JSON.parse(FROZEN), version: 99 }), 'newer version'],
    ['<!doctype html><title>Drive</title>', 'not a backup'],
    [' '.repeat(7e6), 'larger than any backup']
  ]) {
    await student.importFile(content, () => student.tap(open))
    await expect(student.id('import-refused')).toContainText(cause)
    open = 'import-pick-again'
  }
  expect(await student.stored()).toBeNull()
})

test('Restore is beside Back up, names what would be lost, and can be undone', async ({ student }) => {
  const own = [{ ...exams[0], credits: 1 }, ...exams.slice(1), anExam({ name: 'Nuovo', grade: 29 })]
  await student.start({ exams: own, profile, plan, tab: 'exams' })
  await student.importFile(FROZEN, () => student.chooseFromMenu('restore'))
  await expect(student.id('restore-losses')).toHaveText(
    new RegExp(`^1 exam would be lostNuovo291 exam would change.*${exams[0].name}`)
  )
  await student.tap('go-back')
  await student.tap('tab-profile')
  await student.importFile(FROZEN, () => student.tap('profile-restore'))
  await student.tap('backup-restore')
  await student.expectStats({ takenCount: 5 })
  await student.tap('undo-delete')
  await student.expectToast('Restore undone')
  expect(await storedValues(student)).toEqual([own, profile, plan])
})

test('Back up on Profile holds the fields just typed, and a double tap makes one file', async ({
  student,
  page
}) => {
  await student.start({ tab: 'profile' })
  let files = 0
  page.on('download', () => (files += 1))
  await student.tap('backup-share')
  await student.expectToast('nothing to back up')
  await student.fill({ firstName: 'Giulia', enrolmentYear: 12 })
  await student.tap('backup-share')
  await expect(student.id('error-enrolmentYear')).toBeVisible()
  await student.fill({ enrolmentYear: 2023 })
  const { bytes } = await backUp(student, () => student.id('backup-share').dblclick({ delay: 60 }))
  expect(JSON.parse(bytes).degrees[0].profile).toMatchObject({ firstName: 'Giulia', enrolmentYear: 2023 })
  await expect(student.id('last-backup')).toContainText('Last backup')
  await student.tap('tab-home')
  expect(files).toBe(1)
})

test('a record at its limits is backed up, and restored over another as large', async ({ student }) => {
  const bare = manyExams(5000).map((exam) => ({ ...exam, notes: '' }))
  const notes = 'e'.repeat(Math.floor((1_900_000 - JSON.stringify(bare).length) / 5000))
  const full = bare.map((exam) => ({ ...exam, notes }))
  const planned = Array.from({ length: 200 }, (_, id) => ({
    ...plan.planned[0],
    id: `${id}`,
    name: '🎓'.repeat(120)
  }))
  await student.start({ exams: full, profile, plan: { ...plan, planned }, tab: 'exams' })
  const { bytes } = await backUp(student)
  await student.deleteRow(student.rows().first())
  await student.importFile(bytes)
  await student.tap('backup-restore')
  await student.expectToast('Backup restored')
  expect(JSON.stringify(await student.stored()) === JSON.stringify(full)).toBe(true)
})

test('Home suggests a backup after five changes, until it is dismissed or made', async ({ student }) => {
  const now = new Date().toISOString()
  await student.start({ exams: [1, 2, 3, 4].map(() => anExam({ createdAt: now, updatedAt: now })) })
  await expect(student.id('backup-reminder')).toBeHidden()
  await student.addExam({ name: 'Chimica', credits: 6, grade: 28 })
  await student.tap('tab-home')
  await student.tap('reminder-dismiss')
  await expect(student.id('backup-reminder')).toBeHidden()
  await student.restart()
  await expect(student.id('backup-reminder')).toBeHidden()
  await student.tap('tab-profile')
  await expect(student.id('last-backup')).toHaveText('No backup yet')
})

test('a backup from the reminder ends it, and Profile shows its date', async ({ student, page }) => {
  await page.clock.setFixedTime('2027-01-06T10:00:00Z')
  await student.start({ exams: threeExams() })
  await backUp(student, () => student.tap('reminder-backup'))
  await expect(student.id('backup-reminder')).toBeHidden()
  await student.tap('tab-profile')
  await expect(student.id('last-backup')).toHaveText('Last backup: 6 Jan 2027')
})

test('Delete all offers a backup first, and leaves the plan', async ({ student }) => {
  await student.start({ exams, profile, plan, tab: 'exams' })
  await student.chooseFromMenu('delete-all')
  await expect(student.dialog()).toContainText('graduation plan stay')
  const { bytes } = await backUp(student, () => student.tap('backup-first-share'))
  expect(JSON.parse(bytes).degrees[0].exams).toEqual(exams)
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await expect.poll(() => storedValues(student)).toEqual([[], profile, plan])
})
