const ANSWERED_KEY = 'keep-storage-answered'

/** Only Firefox asks the student. It is detected by name, because Chromium also reports the state "prompt". */
const browserPrompts = () => navigator.userAgent.includes('Firefox/')

const keepStorage = () => void navigator.storage?.persist?.()

/** Does nothing where the request would bring up a prompt. */
export function keepStorageQuietly() {
  if (!browserPrompts()) keepStorage()
}

export async function mustAskToKeepStorage() {
  if (!browserPrompts() || !navigator.storage || localStorage.getItem(ANSWERED_KEY)) return false
  const { state } = await navigator.permissions.query({ name: 'persistent-storage' })
  return state === 'prompt'
}

export function answerKeepStorage(wanted: boolean) {
  if (wanted) keepStorage()
  localStorage.setItem(ANSWERED_KEY, 'true')
}
