// Writes dist/. Further arguments go to `expo export`.
import { runExpo } from './lib/expoCli'
import { writeServiceWorker } from './lib/serviceWorker'

// Relative addresses let the same files work at a site's root and in any folder.
runExpo(['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)], {
  env: { WEB_BASE_URL: '.' }
})
void writeServiceWorker('dist')
