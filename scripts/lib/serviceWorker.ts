import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import { getManifest } from 'workbox-build'
import type { Release } from './offlineWorker'

async function releaseIn(folder: string): Promise<Release> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would skip the icon font, which lies under assets/node_modules.
    globIgnores: ['index.html', 'sw.js', 'metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 10_000_000
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))

  const files = manifestEntries.map(({ url }) => {
    const digest = createHash('sha256')
      .update(readFileSync(join(folder, url)))
      .digest('base64')
    // Kept under its digest, so that no copy which an earlier worker took unchecked can stand in for it.
    return { url, revision: digest, integrity: `sha256-${digest}` }
  })
  return { page: readFileSync(join(folder, 'index.html'), 'utf8'), files }
}

/** Adds sw.js to a web build: offlineWorker.ts, with that build's page and the digests of its other files. */
export async function writeServiceWorker(folder: string) {
  await build({
    entryPoints: [join(__dirname, 'offlineWorker.ts')],
    define: { RELEASE: JSON.stringify(await releaseIn(folder)) },
    bundle: true,
    minify: true,
    target: 'es2020',
    outfile: join(folder, 'sw.js')
  })
}
