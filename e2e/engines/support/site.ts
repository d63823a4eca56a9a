import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { writeServiceWorker } from '../../../scripts/lib/serviceWorker'
import { serveFolder } from '../../../scripts/lib/staticServer'
import { recordErrors, stretchLongTimers } from './inPage'

export type Host = Awaited<ReturnType<typeof serveFolder>>

/** A page beside the app. It reaches the storage before the app runs, and has a field to copy from. */
export const NOTES_PAGE = 'notes.html'

const FIRST_SCRIPT = `<script>(${recordErrors})(); (${stretchLongTimers})()</script>`

/** A copy of dist/, with the tests' script before the app's. */
export async function makeSite() {
  const folder = mkdtempSync(join(tmpdir(), 'exam-record-engines-'))
  cpSync('dist', folder, { recursive: true })
  const page = readFileSync('dist/index.html', 'utf8')
  writeFileSync(join(folder, 'index.html'), page.replace('</head>', `${FIRST_SCRIPT}</head>`))
  await writeServiceWorker(folder)
  writeFileSync(join(folder, NOTES_PAGE), '<!doctype html><textarea data-testid="notes"></textarea>')

  const used = new Set<string>()

  /** Serves it at an origin that is new to the browser, and so has no storage and no service worker. */
  async function serve(): Promise<Host> {
    const host = await serveFolder(folder)
    if (used.has(host.url)) return serve().finally(host.close)
    used.add(host.url)
    return host
  }

  return { serve, remove: () => rmSync(folder, { recursive: true }) }
}
