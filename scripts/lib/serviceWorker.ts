import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { generateSW, type ManifestTransform } from 'workbox-build'

/** Without the check, a host that answers a missing script with index.html would have that kept in its place. */
const withIntegrity =
  (folder: string): ManifestTransform =>
  (entries) => ({
    manifest: entries.map((entry) => {
      if (!entry.url.endsWith('.js')) return entry
      const digest = createHash('sha256')
        .update(readFileSync(join(folder, entry.url)))
        .digest('base64')
      return { ...entry, integrity: `sha256-${digest}` }
    })
  })

/** Adds sw.js to a web build. It keeps every file of that build, and a newer one waits for its turn. */
export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would skip the icon font, which lies under assets/node_modules.
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    ignoreURLParametersMatching: [/./],
    manifestTransforms: [withIntegrity(folder)],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js')
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}
