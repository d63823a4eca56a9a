import { test } from './support/host'
import { expect } from './support/test'

const LAZY_FILE = /lazyScreens-/

// A first visit has no service worker yet.
test.use({ serviceWorkers: 'block', expectedError: /ERR_FAILED|404|MIME type|Unexpected token/ })

/** Home shows before the page's load event, which waits for the second file. */
async function openHome({ page, url, id }) {
  await page.goto(url, { waitUntil: 'commit' })
  await expect(id('add-first-exam')).toBeVisible()
}

test('a screen that is still downloading says so, has a way back, and opens by itself', async ({
  student,
  page
}) => {
  const held = new Promise((resolve) => void page.route(LAZY_FILE, resolve))
  await openHome(student)
  await student.tap('add-first-exam')
  await expect(student.id('downloading').getByRole('progressbar')).toBeVisible()
  await student.tap('go-back')
  await student.tap('add-first-exam')
  await (await held).continue()
  await expect(student.id('field-name')).toBeFocused()
})

for (const [answer, respond] of [
  ['nothing', (route) => route.abort()],
  ['404', (route) => route.fulfill({ status: 404 })],
  ['index.html', (route) => route.fulfill({ path: `${process.env.APP_FOLDER}/index.html` })]
]) {
  test(`Try again recovers after the host answered ${answer}`, async ({ student, page }) => {
    await page.route(LAZY_FILE, respond)
    await openHome(student)
    await student.tap('add-first-exam')
    await page.getByRole('button', { name: 'Try again' }).click()
    await expect(student.id('download-failed')).toBeVisible()
    await page.unrouteAll()
    await page.getByRole('button', { name: 'Try again' }).click()
    await expect(student.id('field-name')).toBeVisible()
  })
}

test('Try again recovers after a new release replaced the file', async ({ student, page, host }) => {
  await page.route(LAZY_FILE, (route) => route.abort())
  await openHome(student)
  await student.tap('tab-exams')
  await expect(student.id('download-failed')).toBeVisible()
  await host.release()
  await page.unrouteAll()
  await page.getByRole('button', { name: 'Try again' }).click()
  await expect(student.id('add-exam')).toBeVisible()
  await expect(page).toHaveTitle('Next Exam Record')
})
