// Each of these runs in the page by itself, and so can call no other.

/** The text, or a field's value, of each element with this id on the screen in sight. */
export const shownTexts = (testId: string) =>
  [...document.querySelectorAll(`[data-testid="${testId}"]`)]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .map((element) =>
      element.matches('input, textarea') ? (element as HTMLInputElement).value : element.textContent
    )

/** Scrolls to a control, and gives its centre if it stands still there, enabled and with nothing over it. */
export async function reachableCentre(testId: string, text: string) {
  const control = [...document.querySelectorAll(`[data-testid="${testId}"]:not([aria-disabled=true])`)].find(
    (element) => element.checkVisibility({ visibilityProperty: true }) && element.textContent.includes(text)
  )
  if (!control) return null
  control.scrollIntoView({ block: 'nearest' })
  const before = JSON.stringify(control.getBoundingClientRect())
  await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))
  const box = control.getBoundingClientRect()
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2]
  return JSON.stringify(box) === before && control.contains(document.elementFromPoint(x, y)) ? { x, y } : null
}

/** Waits for the paint, after which the app rewrites its address: a driver could take that for the next navigation. */
export async function finishPage() {
  for (let frame = 0; frame < 2; frame++)
    await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)))
  Object.assign(window, { finished: true })
}

export const isNewPage = () => !('finished' in window) && document.readyState === 'complete'

export const focusedId = () => document.activeElement?.getAttribute('data-testid')

/** Keeps every error where it outlasts a reload. Classic WebDriver reports none. */
export function recordErrors() {
  const keep = (...parts: unknown[]) =>
    sessionStorage.setItem('errors', `${sessionStorage.getItem('errors') ?? ''}${parts.join(' ')}\n`)
  console.error = keep
  addEventListener('error', ({ message }) => keep(message))
  addEventListener('unhandledrejection', ({ reason }) => keep(reason))
}

export const recordedErrors = () => sessionStorage.getItem('errors')

/** Puts long timers off by an hour, so that Undo is still offered however long a busy machine takes to tap it. */
export function stretchLongTimers() {
  const schedule = window.setTimeout
  const stretched = (task: TimerHandler, delay = 0, ...args: unknown[]) =>
    schedule(task, delay > 5000 ? delay + 3_600_000 : delay, ...args)
  Object.assign(window, { setTimeout: stretched })
}
