import { builtFile, hangUp, isKeptOffline, lasting, test } from './support/host'
import { expect } from './support/test'

const LAZY_FILE = /lazyScreens-/

// A first visit has no service worker yet.
test.use({
  serviceWorkers: 'block',
  expectedError: /ERR_|404|MIME type|Unexpected token|digest|Failed to fetch/
})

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

const tryAgain = (page) => page.getByRole('button', { name: 'Try again' }).click()

test('Try again stays in the app while the network is down, and opens the screen once it is back', async ({
  student,
  page,
  host
}) => {
  host.fail(LAZY_FILE, hangUp)
  await openHome(student)
  await student.tap('add-first-exam')
  await expect(student.id('download-failed')).toBeVisible()
  host.fail(/./, hangUp)
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url() === host.url),
    tryAgain(page)
  ])
  await expect(student.id('download-failed')).toBeVisible()
  host.mend()
  await tryAgain(page)
  await expect(student.id('field-name')).toBeVisible()
})

for (const [answer, respond] of [
  ['404', (_request, response) => response.writeHead(404).end()],
  ['index.html', (_request, response) => response.end(builtFile('index.html'))]
]) {
  test(`Try again recovers after the host answered ${answer}`, async ({ student, page, host }) => {
    host.fail(LAZY_FILE, respond)
    await openHome(student)
    await student.tap('tab-exams')
    await Promise.all([page.waitForEvent('load'), tryAgain(page)])
    await expect(student.id('download-failed')).toBeVisible()
    host.mend()
    await tryAgain(page)
    await expect(student.id('add-exam')).toBeVisible()
  })
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' })

  test('Try again recovers from a wrong answer that the browser has cached', async ({
    student,
    page,
    host
  }) => {
    const wrongAnswer = lasting('text/html', builtFile('index.html'))
    host.fail(LAZY_FILE, (request, response) => wrongAnswer(request, response) && host.mend())
    await openHome(student)
    await isKeptOffline(page)
    await student.tap('tab-exams')
    await tryAgain(page)
    await expect(student.id('add-exam')).toBeVisible()
  })
})

test('Try again recovers after a new release replaced the file', async ({ student, page, host }) => {
  await page.route(LAZY_FILE, (route) => route.abort())
  await openHome(student)
  await student.tap('tab-exams')
  await expect(student.id('download-failed')).toBeVisible()
  await host.release()
  await page.unrouteAll()
  await tryAgain(page)
  await expect(student.id('add-exam')).toBeVisible()
  await expect(page).toHaveTitle('Next Exam Record')
})
