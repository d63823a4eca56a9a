import { readFileSync } from 'node:fs'
import { aDeadline } from '../src/__tests__/support/builders'
import { aPlan } from '../src/__tests__/support/plans'
import { laterDegrees, switchTo } from './support/degrees'
import { anExam, aPlannedExam, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })

const bachelor = {
  exams: threeExams(),
  profile: { firstName: 'Giulia', degreeType: 'bachelor', faculty: 'Informatica', requiredCredits: 180 },
  plan: aPlan({
    goal: 105,
    planned: [aPlannedExam({ date: '2090-02-01' })],
    deadlines: [aDeadline({ by: '2090-08-10' })]
  })
}
const master = {
  exams: [anExam({ name: 'Reti', date: '2025-11-03', credits: 6, grade: 21 })],
  profile: { degreeType: 'master' }
}
const both = { ...bachelor, keys: laterDegrees({ master }) }

const BACHELOR = { takenCount: 3, weightedMean: '27.60' }
const MASTER = { takenCount: 1, weightedMean: '21.00' }

const openDegree = (student) => student.id('open-degree').filter({ visible: true })

async function secondTab(student, context) {
  const other = new Student(await context.newPage(), student.url)
  await other.restart()
  return other
}

test('a master’s starts afresh, every screen names it, and the bachelor’s is two taps away @journey', async ({
  student
}) => {
  await student.start({ ...bachelor, tab: 'profile' })
  await expect(student.id('degree-new')).toBeVisible()
  await expect(student.page.getByTestId(/^(open-degree|degree-switch)$/)).toHaveCount(0)
  await student.tap('degree-new')
  await expect(student.id('field-newDegree')).toContainText("Master's")
  await student.tap('save-degree')
  await expect(student.id('degree-switch')).toContainText('Master')
  await expect(student.id('home')).toContainText('0 / 120')
  await expect(student.id('home')).not.toContainText('105')

  for (const control of ['tab-charts', 'tab-profile', 'tab-exams', 'add-exam']) {
    await student.tap(control)
    await expect(openDegree(student)).toHaveText([/Master/])
  }
  await student.fill({ name: 'Reti', credits: 6, grade: 21 })
  await student.tap('save-exam')
  await student.expectStats(MASTER)
  await switchTo(student, 'Informatica')
  await student.restart()
  await student.expectStats(BACHELOR)
  await student.tap('degree-switch')
  await expect(student.id('degree-row')).toHaveText([
    /Informatica18 credits.*27\.60Open$/,
    /6 credits.*21\.00$/
  ])
})

test('a finished degree shows its real mark, and nothing that is still to come', async ({ student }) => {
  const ahead = student.page.getByTestId(/^(open-graduation|next-sitting|next-deadline)$/)
  await student.start({ ...bachelor, tab: 'profile' })
  await student.tap('profile-degrees')
  await student.tap('degree-edit')
  await student.fill({ mark: 111, date: '2090-01-01' })
  await student.tap('save-finish')
  await expect(student.id('error-mark')).toContainText('66 to 110')
  await expect(student.id('error-date')).toContainText('later than tomorrow')
  await student.fill({ mark: '110L', date: '2025-07-18' })
  await student.tap('save-finish')
  await student.expectToast('Degree finished')
  await student.restart()
  await expect(student.id('open-finished')).toContainText(/110.*lode.*18 Jul 2025/)
  await expect(ahead).toHaveCount(0)

  await student.tap('open-finished')
  await student.tap('degree-unfinish')
  await expect(ahead).toHaveCount(3)
})

test('export, import, Undo and Delete all concern the open degree alone', async ({ student }) => {
  await student.start({ ...both, tab: 'exams' })
  const { name, bytes } = await student.download(() => student.chooseFromMenu('export'))
  expect(name).toMatch(/^exams-2-masters-\d{4}-\d\d-\d\d\.csv$/)
  expect(String(bytes).match(/Reti|Analisi/g)).toEqual(['Reti'])
  await student.importFile('name,date,credits,result,course_year,type\nAnalisi I,2024-02-12,9,30L,1,other')
  await expect(student.id('import-append')).toBeVisible()
  await expect(openDegree(student)).toHaveText([/Master/])
  await student.tap('import-append')
  await expect(student.rows()).toHaveCount(2)
  await student.deleteRow(student.row('Reti'))
  await expect(student.rows()).toHaveCount(1)
  await switchTo(student, 'Informatica')
  expect(await student.id('undo-bar').count()).toBe(0)

  await switchTo(student, 'Master')
  await student.tap('tab-exams')
  await student.chooseFromMenu('delete-all')
  await expect(student.dialog()).toContainText('Master')
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await expect(student.id('no-exams')).toBeVisible()
  expect(await student.stored()).toEqual(bachelor.exams)
})

test('deleting a degree names what goes and offers a backup, which brings both back @journey', async ({
  student
}) => {
  await student.start(both)
  await student.tap('degree-switch')
  await student.id('degree-edit').first().click()
  await student.tap('delete-degree')
  await expect(student.dialog()).toContainText(/Informatica\?3 exams · 18 credits.*1 deadline/)
  const { bytes } = await student.download(() => student.tap('backup-first-share'))
  await expect(student.id('confirm-accept')).toBeDisabled()
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await student.expectToast('Degree deleted')
  await student.restart()
  await student.expectStats(MASTER)
  await expect(student.id('degree-switch')).toBeHidden()
  expect(JSON.stringify(await student.storage())).not.toMatch(/Analisi|Giulia/)

  await student.tap('tab-exams')
  await student.importFile(bytes)
  await expect(student.id('backup-contents')).toContainText(/3 exams.*1 exam/)
  await student.tap('backup-restore')
  await student.expectToast('Backup restored')
  await switchTo(student, 'Informatica')
  await student.expectStats(BACHELOR)
})

test('a restore says beside its button what would be lost, and a missing degree can be added alone', async ({
  student
}) => {
  await student.start({ ...both, tab: 'exams' })
  await student.importFile(readFileSync('src/store/__tests__/fixtures/backup-v2.json'))
  await expect(student.id('restore-warning')).toHaveText(
    /1 degree would be lost: Master.*2 exams would be lost. 2 exams would change/
  )
  await expect(student.id('restore-warning')).toBeInViewport({ ratio: 1 })
  await expect(student.id('backup-add')).toHaveCount(2)
  await student.id('backup-add').last().click()
  await student.tap('degree-switch')
  await expect(student.id('degree-row')).toHaveText([/27\.60/, /21\.00/, /28\.00/])
})

test('a backup of version 1 can be added as another degree, and Undo takes it out', async ({ student }) => {
  await student.start({ ...master, tab: 'exams' })
  await student.importFile(readFileSync('src/store/__tests__/fixtures/backup-v1.json'))
  await student.tap('backup-add')
  await expect(student.id('degree-switch')).toContainText('Ingegneria')
  await expect(student.id('stat-takenCount')).toHaveText('5')
  await student.id('undo-delete').filter({ visible: true }).click()
  await expect(student.id('degree-switch')).toBeHidden()
  await student.expectStats(MASTER)
})

test('a new master’s student without exams brings in the bachelor’s, or sees what a restore would lose', async ({
  student
}) => {
  await student.start({ profile: master.profile, plan: aPlan({ goal: 108 }), tab: 'exams' })
  await student.importFile(readFileSync('src/store/__tests__/fixtures/backup-v1.json'))
  await expect(student.id('restore-losses')).toHaveText(/2 details.*aim for108Degree typeMaster/)
  await expect(student.id('backup-first-share')).toBeVisible()
  await student.tap('backup-add')
  await student.tap('degree-switch')
  await expect(student.id('degree-row')).toHaveText([/Ingegneria/, /Master/])
})

test('a reload stays on this tab’s degree after another tab has switched', async ({ student, context }) => {
  await student.start(both)
  await switchTo(await secondTab(student, context), 'Informatica')
  await student.restart()
  await student.expectStats(MASTER)
  await (await secondTab(student, context)).expectStats(BACHELOR)
})

test.describe('a form that began in one degree', () => {
  test.beforeEach(async ({ student }) => {
    await student.start({ ...both, tab: 'exams' })
    await student.tap('add-exam')
    await student.fill({ name: 'Logica', credits: 6, grade: 27 })
  })

  test('saves there after a second tab has switched', async ({ student, context }) => {
    await switchTo(await secondTab(student, context), 'Informatica')
    await student.tap('save-exam')
    await student.expectStats({ takenCount: 2, weightedMean: '24.00' })
    expect(await student.stored()).toEqual(bachelor.exams)
  })

  test('closes, and says why, when a second tab deletes the degree', async ({ student, context }) => {
    const other = await secondTab(student, context)
    await other.tap('degree-switch')
    await other.id('degree-edit').last().click()
    await other.tap('delete-degree')
    await other.id('confirm-word').fill('DELETE')
    await other.tap('confirm-accept')
    await student.expectToast('removed in another tab')
    await expect(student.id('save-exam')).toBeHidden()
    await student.expectStats(BACHELOR)
  })
})

test('after a switch, Forward reopens no page of the other degree', async ({ student, page }) => {
  await student.start({ ...both, tab: 'exams' })
  await student.row('Reti').click()
  await student.tap('go-back')
  await switchTo(student, 'Informatica')
  await student.tap('tab-exams')
  await page.goForward()
  await expect(student.rows()).toHaveCount(3)
  await page.goBack()
  await expect(student.id('stat-takenCount')).toBeVisible()
})
