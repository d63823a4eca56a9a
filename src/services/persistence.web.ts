const ANSWERED_KEY = 'keep-storage-answered'

/** Only Firefox asks the student. It is detected by name, because Chromium also reports the state "prompt". */
const browserPrompts = () => navigator.userAgent.includes('Firefox/')

/** Asks the browser not to clear the record when it runs short of space. */
const keepStorage = () => void navigator.storage?.persist?.()

/** Does nothing where the request would bring up a prompt. */
export function keepStorageQuietly() {
  if (!browserPrompts()) keepStorage()
}

/** Resolves to true if the browser would prompt, and the student has answered neither it nor the app. */
export async function mustAskToKeepStorage() {
  if (!browserPrompts() || !navigator.storage || localStorage.getItem(ANSWERED_KEY)) return false
  const { state } = await navigator.permissions.query({ name: 'persistent-storage' })
  return state === 'prompt'
}

export function answerKeepStorage(wanted: boolean) {
  if (wanted) keepStorage()
  localStorage.setItem(ANSWERED_KEY, 'true')
}
