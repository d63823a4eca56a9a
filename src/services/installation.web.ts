import { safariContext } from './safari'
import { onWindowEvent } from './windowEvents'

const OPEN_TAB_LOCK = 'exam-record:open-tab'
const HINT_DISMISSED_KEY = 'install-hint-dismissed'
const FIRST_RETRY_MS = 5000

/** Holds a lock for as long as this tab is open, which lets the tabs count each other. */
const joinOpenTabs = () =>
  new Promise<void>((joined) => {
    void navigator.locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => new Promise(() => joined()))
  })

async function isOnlyTab() {
  const { held = [] } = await navigator.locks.query()
  return held.filter(({ name }) => name === OPEN_TAB_LOCK).length === 1
}

async function install() {
  const { active, installing } = await navigator.serviceWorker.register('sw.js')
  if (active || !installing) return true
  await new Promise((resolve) => installing.addEventListener('statechange', resolve))
  return installing.state !== 'redundant'
}

const onlineOrAfter = (ms: number) =>
  new Promise((resolve) => {
    setTimeout(resolve, ms)
    addEventListener('online', resolve, { once: true })
  })

/** A browser retries a failed update by itself, but forgets a first worker that failed. */
async function installUntilDone() {
  for (let wait = FIRST_RETRY_MS; !(await install().catch(() => false)); wait *= 2) await onlineOrAfter(wait)
}

/**
 * Installs the service worker, once `codeLoaded` has freed the network. A browser starts a waiting version only after
 * every tab has closed, so this starts it on a reload too, unless another tab is open or the student has
 * already touched the app.
 */
export async function keepAppOffline(codeLoaded: Promise<unknown>) {
  if (__DEV__ || !('serviceWorker' in navigator)) return
  let untouched = true
  for (const input of ['pointerdown', 'keydown'] as const) onWindowEvent(input, () => (untouched = false))

  await Promise.all([joinOpenTabs(), codeLoaded])
  await installUntilDone()
  const { waiting } = await navigator.serviceWorker.ready
  if (!waiting || !(await isOnlyTab()) || !untouched) return
  navigator.serviceWorker.oncontrollerchange = () => untouched && reloadApp()
  waiting.postMessage({ type: 'SKIP_WAITING' })
}

/** Without the host or the worker, a reload would replace the app with the browser's error page. */
export const canReloadApp = () =>
  fetch(location.pathname, { cache: 'reload' }).then(
    ({ ok }) => ok,
    () => false
  )

export const reloadApp = () => location.reload()

/** Safari erases a site's data after seven idle days, unless the site is installed. */
export function installHintFor() {
  const safari = safariContext()
  return safari && !safari.installed && !localStorage.getItem(HINT_DISMISSED_KEY) ? safari.device : null
}

export const dismissInstallHint = () => localStorage.setItem(HINT_DISMISSED_KEY, 'true')
