import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { writeServiceWorker } from '../../scripts/lib/serviceWorker'
import { serveFolder } from '../../scripts/lib/staticServer'
import { test as base } from './test'

const SCRIPTS = '_expo/static/js/web'

/** Turns the build in `folder` into a later one: its scripts have other names, and the app has another title. */
async function makeNextRelease(folder) {
  const rename = (text) => text.replace(/\b(index|lazyScreens)-[0-9a-f]{32}/g, `$1-${'f'.repeat(32)}`)
  for (const name of [
    'index.html',
    ...readdirSync(join(folder, SCRIPTS)).map((name) => join(SCRIPTS, name))
  ]) {
    const text = readFileSync(join(folder, name), 'utf8')
    rmSync(join(folder, name))
    writeFileSync(join(folder, rename(name)), rename(text).replace(/(appName:['"])/g, '$1Next '))
  }
  await writeServiceWorker(folder)
}

/** Gives the test a host of its own, which has the app in a folder, and can be stopped or given a new release. */
export const test = base.extend({
  host: async ({}, use) => {
    const root = mkdtempSync(join(tmpdir(), 'exam-record-host-'))
    const folder = join(root, 'projects/libretto')
    cpSync(process.env.APP_FOLDER, folder, { recursive: true })
    const server = await serveFolder(root, { live: true })
    await use({
      url: `${server.url}projects/libretto/`,
      stop: server.close,
      release: () => makeNextRelease(folder)
    })
    server.close()
    rmSync(root, { recursive: true })
  },
  appUrl: ({ host }, use) => use(host.url)
})
