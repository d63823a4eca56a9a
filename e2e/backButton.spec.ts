import { threeExams } from './support/samples'
import { expect, test } from './support/test'

const expectTab = (student, tab) => expect(student.id(`tab-${tab}`)).toHaveAttribute('aria-selected', 'true')

/** Presses Back once the history has caught up with the screen, which is `depth` steps from Home. */
async function back({ page }, depth) {
  await expect.poll(() => page.evaluate(() => history.state?.depth)).toBe(depth)
  // A moment later, since leaving the app would cut the call short.
  await page.evaluate(() => void setTimeout(() => history.back()))
}

async function expectBackLeavesApp(student) {
  await back(student, 0)
  await expect(student.page).toHaveURL(/metadata\.json$/)
}

for (const [name, tab, role, open] of [
  ['a dialog on Home', 'home', 'dialog', (student) => student.tap('stat-weightedMean')],
  ['a dialog on the list', 'exams', 'dialog', (student) => student.longPress(student.row('Fisica I'))],
  ['the menu', 'exams', 'menu', (student) => student.tap('exams-menu')]
]) {
  test(`Back closes ${name}, and nothing else`, async ({ student, page }) => {
    await student.start({ exams: threeExams(), tab })
    await open(student)
    await expect(page.getByRole(role)).toBeVisible()
    await back(student, 1)
    await expect(page.getByRole(role)).toBeHidden()
    await expectTab(student, tab)
    expect(await student.stored()).toHaveLength(3)

    if (tab !== 'home') await back(student, 1)
    await expectTab(student, 'home')
    await expectBackLeavesApp(student)
  })
}

test('a dialog that was closed with a key leaves no entry behind', async ({ student, page }) => {
  await student.start({ exams: threeExams() })
  await student.tap('stat-weightedMean')
  await expect(student.dialog()).toBeVisible()
  await page.keyboard.press('Escape')
  await expectBackLeavesApp(student)
})

test('Back after saving the first exam from Home goes to Home', async ({ student }) => {
  await student.start({ exams: [] })
  await student.tap('add-first-exam')
  await student.fill({ name: 'Chimica', credits: 6, grade: 28 })
  await student.tap('save-exam')
  await expect(student.page).toHaveURL(/Exams/)
  await back(student, 1)
  await expectTab(student, 'home')
  await expectBackLeavesApp(student)
})

test('a reload keeps the tab, and Back and Forward still work', async ({ student, page }) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.tap('tab-charts')
  await expect(page).toHaveURL(/Charts/)
  await page.reload()
  await expectTab(student, 'charts')
  await back(student, 1)
  await expectTab(student, 'home')
  await page.goForward()
  await expectTab(student, 'charts')
})

test('Back on a changed form asks, and a second Back closes only the question', async ({ student }) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ name: 'Chimica' })
  await back(student, 2)
  await expect(student.dialog()).toContainText('Discard your changes?')
  await back(student, 2)
  await expect(student.dialog()).toBeHidden()
  await expect(student.id('field-name')).toHaveValue('Chimica')
  await back(student, 2)
  await student.tap('confirm-accept')
  await back(student, 1)
  await expectTab(student, 'home')
})

test.describe('a changed profile', () => {
  test.beforeEach(async ({ student }) => {
    await student.start({ exams: threeExams(), tab: 'profile' })
    await student.fill({ firstName: 'Giulia' })
  })

  for (const [way, leave, destination] of [
    ['a tap on another tab', (student) => student.tap('tab-charts'), 'charts'],
    ['Back', (student) => back(student, 1), 'home']
  ]) {
    test(`asks before ${way}`, async ({ student }) => {
      await leave(student)
      await student.tap('confirm-cancel')
      await expectTab(student, 'profile')
      await expect(student.id('field-firstName')).toHaveValue('Giulia')

      await leave(student)
      await student.tap('confirm-accept')
      await expectTab(student, destination)
      await student.tap('tab-profile')
      await expect(student.id('field-firstName')).toHaveValue('')
    })
  }

  test('asks before the page closes', async ({ page }) => {
    const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })])
    expect(dialog.type()).toBe('beforeunload')
    await dialog.dismiss()
  })

  test('stops asking once it is saved', async ({ student }) => {
    await student.tap('save-profile')
    await student.expectToast('Profile saved')
    await student.tap('tab-charts')
    await expectTab(student, 'charts')
  })
})
