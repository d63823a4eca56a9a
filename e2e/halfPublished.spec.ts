import { createHash } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { generateSW } from 'workbox-build'
import { writeServiceWorker } from '../scripts/lib/serviceWorker'
import { builtFile, filesOf, hangUp, isKeptOffline, lasting, test } from './support/host'
import { expect } from './support/test'

test.use({
  expectedError: /ERR_|404|digest|Failed to fetch|fetching the script|Unexpected token|NetworkError/
})

const oldPage = () => lasting('text/html', builtFile('index.html'))

/** Has the browser look for a new release, as it does on each start, and waits until it has taken or refused it. */
const lookForRelease = (page) =>
  page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update()
    if (installing) await new Promise((settled) => installing.addEventListener('statechange', settled))
  })

/** With the host gone, the app starts, and every file that it gets is the one that was published. */
async function expectWholeRelease({ page, id }, host, title) {
  host.stop()
  await page.reload()
  await expect(page).toHaveTitle(title)
  await expect(id('add-first-exam')).toBeVisible()
  const names = filesOf(host.folder).filter((name) => !/^(\.nojekyll|sw\.js|metadata\.json)$/.test(name))
  const digestInPage = async (name) => {
    const digest = await crypto.subtle.digest('SHA-256', await (await fetch(name)).arrayBuffer())
    return btoa(String.fromCharCode(...new Uint8Array(digest)))
  }
  for (const name of names) {
    const published = createHash('sha256').update(readFileSync(join(host.folder, name)))
    expect(await page.evaluate(digestInPage, name), name).toBe(published.digest('base64'))
  }
}

for (const [fault, address, answer] of [
  ['the old index.html', /index\.html/, oldPage],
  ['the old manifest', /webmanifest/, () => lasting('application/json', builtFile('manifest.webmanifest'))],
  ['a page in place of the first script', /index-/, oldPage],
  ['the second script cut short', /lazyScreens-/, () => lasting('text/javascript', '__d(function(')]
]) {
  test(`a browser that met ${fault} in a new release takes the whole of it later`, async ({
    student,
    page,
    host
  }) => {
    await student.start()
    await isKeptOffline(page)
    await host.release()
    host.fail(address, answer())
    await lookForRelease(page)
    host.mend()
    await lookForRelease(page)
    await expectWholeRelease(student, host, 'Next Exam Record')
  })
}

test('a first visit that met a wrong file tries again by itself', async ({ student, page, host }) => {
  await page.clock.install()
  const met = new Promise((resolve) =>
    host.fail(/icon-512/, (request, response) => oldPage()(request, response).on('finish', resolve))
  )
  await student.start()
  await met
  host.mend()
  await expect(async () => {
    await page.clock.fastForward('01:00')
    expect(await page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true)
  }).toPass()
  await expectWholeRelease(student, host, 'Exam Record')
})

test('a host that alters index.html does not keep the app from working offline', async ({
  student,
  page,
  host
}) => {
  // As an optimiser does, which runs the page's scripts through a loader of its own.
  const [tag, script] = /<script src="(.*?)" defer>/.exec(builtFile('index.html'))
  const altered = String(builtFile('index.html')).replace(tag, '<script src="loader.js" defer>')
  const loader = `document.body.append(Object.assign(document.createElement('script'), { src: '${script}' }))`
  host.fail(/(\/|index\.html|loader\.js)$/, (request, response) => {
    const [type, body] = request.url.endsWith('.js') ? ['text/javascript', loader] : ['text/html', altered]
    response.writeHead(200, { 'Content-Type': type }).end(body)
  })
  await student.start()
  await isKeptOffline(page)
  await expectWholeRelease(student, host, 'Exam Record')
})

for (const [moment, address] of [
  ['before the worker has arrived', /lazyScreens-|sw\.js/],
  ['while the worker installs', /icon-512/]
]) {
  test(`after a network drop ${moment}, the app is kept once the network is back`, async ({
    student,
    page,
    context,
    host
  }) => {
    const dropped = new Promise((resolve) =>
      host.fail(address, (request) => hangUp(request) && /sw\.js|icon/.test(request.url) && resolve())
    )
    await student.start()
    await dropped
    await context.setOffline(true)
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.getRegistration())).toBeUndefined()
    host.mend()
    await context.setOffline(false)
    await isKeptOffline(page)
    await expectWholeRelease(student, host, 'Exam Record')
  })
}

test.describe('a browser whose worker is that of release 1.1.0', () => {
  /** That worker, which checks neither the page nor the font. */
  async function keepWithOldWorker(page, host) {
    await generateSW({
      globDirectory: host.folder,
      globPatterns: ['**/*'],
      globIgnores: ['metadata.json'],
      dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
      ignoreURLParametersMatching: [/./],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
      mode: 'development',
      swDest: join(host.folder, 'sw.js')
    })
    await page.goto(`${host.url}metadata.json`)
    await page.evaluate(async () => void (await navigator.serviceWorker.register('sw.js')))
    await isKeptOffline(page)
    host.mend()
  }

  test('leaves a page that never starts at a reload', async ({ student, page, host }) => {
    await host.release()
    host.fail(/index\.html/, oldPage())
    await keepWithOldWorker(page, host)
    await page.goto(host.url)
    await expect(page.locator('#spinner')).toBeVisible()

    writeFileSync(join(host.folder, 'added.txt'), 'A later release')
    await writeServiceWorker(host.folder)
    await lookForRelease(page)
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting))
      .toBeNull()
    await expectWholeRelease(student, host, 'Next Exam Record')
  })

  test('drops a wrong font, and waits its turn while the app runs', async ({ student, page, host }) => {
    host.fail(/\.ttf/, oldPage())
    await keepWithOldWorker(page, host)
    await student.start()
    await student.tap('add-first-exam')
    await host.release()
    await lookForRelease(page)
    expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state)).toBe(
      'installed'
    )
    await expectWholeRelease(student, host, 'Next Exam Record')
  })
})
