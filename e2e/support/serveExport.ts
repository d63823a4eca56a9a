import { cpSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { serveFolder } from '../../scripts/lib/staticServer'

/** Serves a copy of dist/ from outside the project, as a host of static files would. */
export default async function serveExport() {
  const copy = mkdtempSync(join(tmpdir(), 'exam-record-'))
  cpSync('dist', copy, { recursive: true })
  const server = await serveFolder(copy)
  process.env.APP_FOLDER = copy
  process.env.APP_URL = server.url
  return () => {
    server.close()
    rmSync(copy, { recursive: true })
  }
}
