const ANSWERED_KEY = 'keep-storage-answered'

/** Other browsers decide by themselves. Nothing but its name tells them apart: Chromium also reports "prompt". */
const browserPrompts = () => navigator.userAgent.includes('Firefox/')

/** Asks the browser not to clear the record when it runs short of space. */
const keepStorage = () => void navigator.storage?.persist?.()

/** Does nothing where the request would bring up a prompt. */
export function keepStorageQuietly() {
  if (!browserPrompts()) keepStorage()
}

/** Whether the request needs the student, who has answered neither the app nor the browser. */
export async function mustAskToKeepStorage() {
  if (!browserPrompts() || !navigator.storage || localStorage.getItem(ANSWERED_KEY)) return false
  const { state } = await navigator.permissions.query({ name: 'persistent-storage' })
  return state === 'prompt'
}

export function answerKeepStorage(wanted: boolean) {
  if (wanted) keepStorage()
  localStorage.setItem(ANSWERED_KEY, 'true')
}
