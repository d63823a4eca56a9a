import { chromium } from '@playwright/test'
import { browserLaunchOptions } from '../scripts/lib/chromium'
import { isKeptOffline, test } from './support/host'
import { paste } from './support/importing'
import { asFirefox, asSafari } from './support/scenes/app'
import { Student } from './support/student'
import { expect } from './support/test'

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

/** Has the browser look for a new release, as it does on each start, and waits until it has all of it. */
async function downloadRelease(page) {
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()))
  await expect.poll(() => isReleaseWaiting(page)).toBe(true)
}

const isReleaseWaiting = (page) => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)

test('after one visit, every screen works with the server gone @journey', async ({ student, page, host }) => {
  await student.start()
  await isKeptOffline(page)
  host.stop()
  await page.reload()

  await student.addExam(CHIMICA)
  await student.tap('tab-charts')
  await expect(page).toHaveURL(`${host.url}?screen=Charts`)
  await page.reload()
  await expect(student.id('chart-plot')).toBeVisible()
  await student.tap('tab-profile')
  await expect(student.id('save-profile')).toBeVisible()
  await student.expectStats({ weightedMean: '28.00' })
  await student.tap('open-graduation')
  await student.tap('open-rules')
  await expect(student.id('save-rules')).toBeVisible()
  await student.id('go-back').last().click()
  await student.tap('open-planned')
  await expect(student.id('no-planned')).toBeVisible()
  await student.tap('exams-passed')
  await student.tap('tab-exams')
  await paste(student, 'Esame;Data;CFU;Voto;Anno;Tipo\nFisica;01/10/2024;12;27;1;obbligatorio')
  await expect(student.id('import-append')).toBeVisible()
  expect(await page.evaluate(async () => (await document.fonts.load('1em ionicons')).length)).toBe(1)
})

test('a new release leaves a half-filled form alone, and takes over at the next start', async ({
  student,
  page,
  host
}) => {
  await student.start()
  await isKeptOffline(page)
  await student.tap('add-first-exam')
  await student.fill(CHIMICA)

  await host.release()
  await downloadRelease(page)
  await student.tap('save-exam')
  await student.tap('tab-charts')
  await expect(student.id('chart-plot')).toBeVisible()
  await expect(page).toHaveTitle('Exam Record')

  host.stop()
  await page.reload()
  await expect(page).toHaveTitle('Next Exam Record')
  await student.tap('tab-exams')
  await expect(student.rows()).toHaveText([/Chimica/])
})

test('a new release waits while another tab is open', async ({ student, page, context, host }) => {
  await student.start()
  await isKeptOffline(page)
  await host.release()
  await downloadRelease(page)

  const other = new Student(await context.newPage(), host.url)
  await other.start()
  // Long enough for a takeover, which nothing would announce.
  await page.waitForTimeout(2000)
  expect(await isReleaseWaiting(page)).toBe(true)

  await page.close()
  await other.page.reload()
  await expect(other.page).toHaveTitle('Next Exam Record')
})

test('Chromium finds the app installable', async ({ host }, testInfo) => {
  // Nothing can be installed from the private profile that the other tests use.
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    browserLaunchOptions()
  )
  try {
    const page = await context.newPage()
    await page.goto(host.url)
    await isKeptOffline(page)
    const devtools = await context.newCDPSession(page)
    expect(await devtools.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { startUrl: host.url }
    })
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] })
  } finally {
    await context.close()
  }
})

const countRequestsToKeep = (page) =>
  page.addInitScript(() => {
    window.requests = 0
    navigator.storage.persist = async () => ++window.requests > 0
  })

test('the browser is asked to keep the storage once there is an exam', async ({ student, page }) => {
  await countRequestsToKeep(page)
  await student.start()
  expect(await page.evaluate('requests')).toBe(0)
  await student.addExam(CHIMICA)
  await student.addExam({ ...CHIMICA, name: 'Fisica' })
  await student.expectStats({ takenCount: 2 })
  await expect(student.id('keep-hint')).toBeHidden()
  expect(await page.evaluate('requests')).toBe(1)
})

for (const [answer, requests] of [
  ['accept', 1],
  ['decline', 0]
]) {
  test(`Firefox, which prompts, waits for the student to ${answer}, and asks only once`, async ({
    student,
    page
  }) => {
    await asFirefox(student)
    await countRequestsToKeep(page)
    await student.start()
    await expect(student.id('keep-hint')).toBeHidden()
    await student.addExam(CHIMICA)
    await student.tap('tab-home')
    await expect(student.id('keep-hint')).toContainText('when space runs short')
    expect(await page.evaluate('requests')).toBe(0)
    await student.tap(`keep-${answer}`)
    await expect(student.id('keep-hint')).toBeHidden()
    expect(await page.evaluate('requests')).toBe(requests)

    await student.restart()
    await student.addExam({ ...CHIMICA, name: 'Fisica' })
    await student.expectStats({ takenCount: 2 })
    await expect(student.id('keep-hint')).toBeHidden()
    expect(await page.evaluate('requests')).toBe(0)
  })
}

test('only a Safari tab is told to install the app, until that is dismissed', async ({ student, page }) => {
  await student.start()
  await expect(student.id('install-hint')).toBeHidden()

  await asSafari(student)
  await student.restart()
  await expect(student.id('install-hint')).toContainText(/Add to Dock.*backup/)
  await expect(student.id('install-hint')).toBeInViewport()
  await student.tap('install-hint-dismiss')
  await student.restart()
  await expect(student.id('install-hint')).toBeHidden()

  await page.evaluate(() => localStorage.clear())
  await page.addInitScript(() => Object.assign(navigator, { standalone: true }))
  await student.restart()
  await expect(student.id('install-hint')).toBeHidden()
})
