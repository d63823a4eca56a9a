import { once } from 'node:events'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import sirv from 'sirv'
import { writeServiceWorker } from '../../scripts/lib/serviceWorker'
import { test as base } from './test'

const PATH = 'projects/libretto'

export const filesOf = (folder) =>
  readdirSync(folder, { recursive: true }).filter((name) => statSync(join(folder, name)).isFile())

export const isKeptOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller)

/** Turns the build in `folder` into a later one: its scripts have other names, and the app has another title. */
export async function makeNextRelease(folder) {
  const rename = (text) => text.replace(/\b(index|lazyScreens)-[0-9a-f]{32}/g, `$1-${'f'.repeat(32)}`)
  for (const name of filesOf(folder).filter((name) => /^(_expo|index\.html|manifest)/.test(name))) {
    const text = readFileSync(join(folder, name), 'utf8')
    rmSync(join(folder, name))
    writeFileSync(join(folder, rename(name)), rename(text).replace(/(appName:['"]|"name": ")/g, '$1Next '))
  }
  await writeServiceWorker(folder)
}

/** Gives the test a host of its own, which has the app in a folder, and can be stopped or given a new release. */
export const test = base.extend({
  serviceWorkers: 'allow',
  host: async ({}, use) => {
    const root = mkdtempSync(join(tmpdir(), 'exam-record-host-'))
    const folder = join(root, PATH)
    cpSync(process.env.APP_FOLDER, folder, { recursive: true })
    const serveFile = sirv(root, { dev: true })
    let fault
    const server = createServer((request, response) =>
      (fault?.pattern.test(request.url) ? fault.answer : serveFile)(request, response)
    )
    await once(server.listen(0, '127.0.0.1'), 'listening')
    const stop = () => server.close().closeAllConnections()
    await use({
      url: `http://127.0.0.1:${server.address().port}/${PATH}/`,
      folder,
      stop,
      release: () => makeNextRelease(folder),
      /** Answers the matching addresses wrongly, until `mend`. */
      fail: (pattern, answer) => (fault = { pattern, answer }),
      mend: () => (fault = undefined)
    })
    stop()
    rmSync(root, { recursive: true })
  },
  appUrl: ({ host }, use) => use(host.url)
})

export const hangUp = (request) => request.socket.destroy()

/** An answer that the browser may keep for a year, as hosts allow for files with a hash in their name. */
export const lasting = (type, body) => (_request, response) =>
  response.writeHead(200, { 'Content-Type': type, 'Cache-Control': 'max-age=31536000, immutable' }).end(body)

export const builtFile = (name) => readFileSync(join(process.env.APP_FOLDER, name))
