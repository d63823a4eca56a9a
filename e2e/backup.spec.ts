import { readFileSync } from 'node:fs'
import { aPlan } from '../src/__tests__/support/plans'
import { laterDegrees } from './support/degrees'
import { anExam, aPlannedExam, manyExams, threeExams } from './support/samples'
import { breakCopyOnce } from './support/secondCopy'
import { Student } from './support/student'
import { expect, test } from './support/test'

const FROZEN = readFileSync('src/store/__tests__/fixtures/backup-v1.json', 'utf8')
const { exams, profile } = JSON.parse(FROZEN)
const plan = aPlan({ ...JSON.parse(FROZEN).plan, planned: JSON.parse(FROZEN).plan.planned.map(aPlannedExam) })

const backUp = (student, open = () => student.chooseFromMenu('backup')) => student.download(open)
const storedValues = (student) => Promise.all(['exams:v1', 'profile:v1', 'plan:v1'].map(student.stored))

async function openBackups(student) {
  await student.tap('tab-profile')
  await student.tap('open-backups')
}

async function figures(student) {
  await student.tap('tab-home')
  const home = await student.page.getByTestId(/^stat-/).allTextContents()
  await student.tap('open-graduation')
  await expect(student.id('graduation-needed')).toBeVisible()
  return [...home, ...(await student.page.getByTestId(/^graduation-/).allTextContents())]
}

test('a backup moves exams, profile and plan to an empty app @journey', async ({ student, browser }) => {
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
  const restoreWrites = await student.breakWrites()
  await student.tap('backup-restore')
  await student.expectToast('Could not save')
  expect(await storedValues(student)).toEqual([before, { firstName: 'Marco' }, null])
  await restoreWrites()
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

test('Restore is beside Back up, names what would be lost, and can be undone @journey', async ({
  student
}) => {
  const own = [{ ...exams[0], credits: 1 }, ...exams.slice(1), anExam({ name: 'Nuovo', grade: 29 })]
  await student.start({ exams: own, profile, plan, tab: 'exams' })
  await student.importFile(FROZEN, () => student.chooseFromMenu('restore'))
  await expect(student.id('restore-losses')).toHaveText(
    new RegExp(`^1 exam would be lostNuovo291 exam would change.*${exams[0].name}`)
  )
  await student.tap('go-back')
  await openBackups(student)
  await student.importFile(FROZEN, () => student.tap('backups-restore'))
  await student.tap('backup-restore')
  await student.expectStats({ takenCount: 5 })
  await student.tap('undo-delete')
  await student.expectToast('Restore undone')
  expect(await storedValues(student)).toEqual([own, profile, plan])
})

test('an empty app makes no backup, and a double tap makes one file', async ({ student, page }) => {
  await student.start()
  let files = 0
  page.on('download', () => (files += 1))
  await openBackups(student)
  await student.tap('backup-share')
  await student.expectToast('nothing to back up')
  await student.tap('go-back')
  await student.fill({ firstName: 'Giulia' })
  await student.tap('save-profile')
  await student.expectToast('Profile saved')
  await student.tap('open-backups')
  const { bytes } = await backUp(student, () => student.id('backup-share').dblclick({ delay: 60 }))
  expect(JSON.parse(bytes).degrees[0].profile).toMatchObject({ firstName: 'Giulia' })
  await expect(student.id('last-backup')).toContainText('Last backup')
  await student.tap('go-back')
  expect(files).toBe(1)
})

test('after two wrong restores, a wrong Replace all and a restart, the original record comes back whole', async ({
  student
}) => {
  await student.start({ exams, profile, plan })
  const before = await figures(student)
  await student.tap('go-back')
  const twoDegrees = readFileSync('src/store/__tests__/fixtures/backup-v2.json')
  for (const wrong of [twoDegrees, JSON.stringify({ ...JSON.parse(FROZEN), exams: manyExams(7) })]) {
    await openBackups(student)
    await student.importFile(wrong, () => student.tap('backups-restore'))
    await expect(student.id('version-note')).toContainText('is kept as an earlier version')
    await student.tap('backup-restore')
    await student.expectToast('Backup restored')
  }
  await student.tap('tab-exams')
  await student.importFile('name,date,credits,result,course_year,type\nStoria,2024-02-12,9,18,1,other')
  await student.tap('import-replace')
  await expect(student.id('version-note')).toContainText('is kept as an earlier version')
  await student.tap('confirm-accept')
  await expect(student.rows()).toHaveCount(1)

  await student.restart()
  await openBackups(student)
  await expect(student.id('earlier-version')).toHaveText([/7 exams.*import/, /restore/, /5 exams.*restore/])
  await student.id('earlier-version').last().click()
  await student.tap('backup-restore')
  await expect(student.id('undo-bar')).toContainText('Earlier version restored')
  await student.restart()
  expect(await storedValues(student)).toEqual([exams, profile, plan])
  expect(await figures(student)).toEqual(before)

  await student.tap('go-back')
  await openBackups(student)
  await expect(student.id('last-backup')).toHaveText('No backup yet')
  await student.id('version-delete').first().click()
  await student.tap('confirm-accept')
  await expect(student.id('earlier-version')).toHaveCount(3)
  await student.tap('go-back')
  await student.tap('tab-exams')
  await student.chooseFromMenu('delete-all')
  await expect(student.id('versions-stay')).toContainText('3 earlier versions')
})

test('if no version can be kept, the preview says so beside its button and offers a file', async ({
  student,
  page
}) => {
  await breakCopyOnce(page)
  await student.start({ exams: manyExams(30), tab: 'exams' })
  await student.importFile(FROZEN)
  await expect(student.id('version-note')).toContainText('cannot be kept')
  await expect(student.id('version-note')).toBeInViewport({ ratio: 1 })
  await expect(student.id('backup-first-share')).toBeInViewport()
  await student.tap('backup-restore')
  await student.expectStats({ takenCount: 5 })
})

test('a record at its limits is backed up, and restored over itself', async ({ student }) => {
  const filledTo = (bytes, items) => {
    const bare = items.map((item) => ({ ...item, notes: '' }))
    const room = Math.floor((bytes - JSON.stringify(bare).length) / bare.length)
    return bare.map((item) => ({ ...item, notes: 'e'.repeat(room) }))
  }
  const full = filledTo(1_900_000, manyExams(5000))
  const attempts = Array.from({ length: 28 }, (_, year) => ({ date: `${1990 + year}-02-12`, grade: null }))
  const toTake = Array.from({ length: 200 }, () => aPlannedExam({ name: 'e'.repeat(120), attempts }))
  const degree = { profile, plan: { ...plan, planned: filledTo(316_000, toTake) } }
  const keys = laterDegrees({ a: degree, b: degree, c: degree, d: degree, e: { ...degree, exams: full } })
  await student.start({ ...degree, keys, tab: 'exams' })
  const { bytes } = await backUp(student)
  expect(bytes.length).toBeGreaterThan(3_780_000)
  await student.deleteRow(student.rows().first())
  await student.importFile(bytes)
  await student.tap('backup-restore')
  await student.expectToast('Backup restored')
  expect(JSON.stringify(await student.stored('degree:e:exams:v1')) === JSON.stringify(full)).toBe(true)
  await openBackups(student)
  await expect(student.id('earlier-version')).toHaveCount(1)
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
  await openBackups(student)
  await expect(student.id('last-backup')).toHaveText('No backup yet')
})

test('a backup from the reminder ends it, and Backups shows its date', async ({ student, page }) => {
  await page.clock.setFixedTime('2027-01-06T10:00:00Z')
  await student.start({ exams: threeExams() })
  await backUp(student, () => student.tap('reminder-backup'))
  await expect(student.id('backup-reminder')).toBeHidden()
  await openBackups(student)
  await expect(student.id('last-backup')).toHaveText('Last backup: 6 Jan 2027')
})

test('Delete all offers a backup first, and leaves the plan @journey', async ({ student }) => {
  await student.start({ exams, profile, plan, tab: 'exams' })
  await student.chooseFromMenu('delete-all')
  await expect(student.dialog()).toContainText('graduation plan stay')
  const { bytes } = await backUp(student, () => student.tap('backup-first-share'))
  expect(JSON.parse(bytes).degrees[0].exams).toEqual(exams)
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await expect.poll(() => storedValues(student)).toEqual([[], profile, plan])
})
