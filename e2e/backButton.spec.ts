import { csvFile, csvRow, previewRow } from './support/importing'
import { threeExams } from './support/samples'
import { expect, slowDown, test } from './support/test'

const expectTab = (student, tab) => expect(student.id(`tab-${tab}`)).toHaveAttribute('aria-selected', 'true')

const back = ({ page }) => page.goBack()

async function expectBackLeavesApp(student) {
  // A moment later, since leaving the app would cut the call short.
  await student.page.evaluate(() => void setTimeout(() => history.back()))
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
    await back(student)
    await expect(page.getByRole(role)).toBeHidden()
    await expectTab(student, tab)
    expect(await student.stored()).toHaveLength(3)

    if (tab !== 'home') await back(student)
    await expectTab(student, 'home')
    await expectBackLeavesApp(student)
  })
}

test('a dialog that was closed with a key takes no press of Back', async ({ student, page }) => {
  await student.start({ exams: threeExams() })
  await student.tap('stat-weightedMean')
  await expect(student.dialog()).toBeVisible()
  await page.keyboard.press('Escape')
  await expectBackLeavesApp(student)
})

test('Back after saving the first exam from Home goes to Home @journey', async ({ student }) => {
  await student.start({ exams: [] })
  await student.tap('add-first-exam')
  await student.fill({ name: 'Chimica', credits: 6, grade: 28 })
  await student.tap('save-exam')
  await expect(student.page).toHaveURL(/Exams/)
  await back(student)
  await expectTab(student, 'home')
  await expectBackLeavesApp(student)
})

test('a reload keeps the tab, and Back and Forward still work @journey', async ({ student, page }) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.tap('tab-charts')
  await expect(page).toHaveURL(/Charts/)
  await page.reload()
  await expectTab(student, 'charts')
  await back(student)
  await expectTab(student, 'home')
  await page.goForward()
  await expectTab(student, 'charts')
})

test('Back is not lost while a reloaded tab is being drawn', async ({ student, page }) => {
  await student.start({ exams: threeExams(), tab: 'charts' })
  await expect(page).toHaveURL(/Charts/)
  await slowDown(page, 4)
  await page.addInitScript(() =>
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid=tab-charts]')) return
      observer.disconnect()
      history.back()
    }).observe(document, { childList: true, subtree: true })
  )
  await page.reload({ waitUntil: 'commit' })
  await expectTab(student, 'home')
  await page.goForward()
  await expectTab(student, 'charts')
})

test('Back on a changed form asks, and a second Back closes only the question @journey', async ({
  student
}) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ name: 'Chimica' })
  await back(student)
  await expect(student.dialog()).toContainText('Discard your changes?')
  await back(student)
  await expect(student.dialog()).toBeHidden()
  await expect(student.id('field-name')).toHaveValue('Chimica')
  await back(student)
  await student.tap('confirm-accept')
  await back(student)
  await expectTab(student, 'home')
})

test('Back asks each time on a changed form, however often it is pressed', async ({ student }) => {
  await student.start({ exams: [] })
  await student.tap('add-first-exam')
  await student.fill({ name: 'Chimica' })
  for (let press = 1; press <= 9; press++) {
    await back(student)
    await expect(student.dialog()).toHaveCount(press % 2)
  }
  await student.tap('confirm-cancel')
  await expect(student.id('field-name')).toHaveValue('Chimica')
})

test('Back after a tap adds no entry, for which Chrome would skip the app', async ({ student, page }) => {
  const entries = () => page.evaluate(() => navigation.entries().map(({ key }) => key))
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.tap('add-exam')
  await student.fill({ name: 'Chimica' })
  for (let round = 0; round < 3; round++) {
    const before = await entries()
    for (let press = 0; press < 3; press++) await back(student)
    await expect(student.dialog()).toBeVisible()
    expect(await entries()).toEqual(before)
    await student.tap('confirm-cancel')
  }
})

test.describe('on a slow phone', () => {
  test.beforeEach(async ({ student, page }) => {
    await student.start({ exams: threeExams(), tab: 'exams' })
    await expect(student.rows()).toHaveCount(3)
    await slowDown(page, 4)
  })

  for (const [way, backTwice] of Object.entries({
    'one after the other': (page) => page.goBack().then(() => page.goBack()),
    'the second as the first arrives': (page) =>
      page.evaluate(() => {
        addEventListener('popstate', () => history.back(), { once: true })
        history.back()
      }),
    'which the browser joins': (page) => page.evaluate(() => history.go(-2))
  })) {
    test(`two quick Backs, ${way}, close a row’s editor and then ask`, async ({ student, page }) => {
      await student.importFile(csvFile(csvRow('Reti', 35), csvRow('Logica', 20)))
      await student.tap('import-invalid-row')
      await student.fill({ grade: 25 })
      await student.tap('save-exam')
      await previewRow(student, 'Logica').getByText('Logica').click()
      await expect(student.id('field-name')).toHaveValue('Logica')
      await backTwice(page)
      await student.tap('confirm-cancel')
      await expect(previewRow(student, 'Reti')).toBeVisible()
    })
  }

  test('closing a page takes no step in the history, which could cancel a reload', async ({
    student,
    page
  }) => {
    const steps = []
    await page.exposeFunction('reportStep', () => steps.push('step'))
    await page.evaluate(() => addEventListener('popstate', () => window.reportStep()))
    await student.tap('add-exam')
    await student.tap('go-back')
    await expect(page).toHaveURL(/Exams/)
    await student.tap('add-exam')
    await student.tap('go-back')
    await page.reload()
    await expectTab(student, 'exams')
    expect(steps).toEqual([])
  })
})

test.describe('a changed profile', () => {
  test.beforeEach(async ({ student }) => {
    await student.start({ exams: threeExams(), tab: 'profile' })
    await student.fill({ firstName: 'Giulia' })
  })

  for (const [way, leave, destination] of [
    ['a tap on another tab', (student) => student.tap('tab-charts'), 'charts'],
    ['Back', back, 'home']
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
