const PAUSE_MS = 100

/** Runs a task after a pause and, where the browser can tell, once it is idle. Returns a function that cancels it. */
export function whenIdle(task: () => void) {
  let wanted = true
  const run = () => wanted && task()
  setTimeout(() => ('requestIdleCallback' in globalThis ? requestIdleCallback(run) : run()), PAUSE_MS)
  return () => void (wanted = false)
}

/** Runs a task once the latest render is on screen. Returns a function that cancels it. */
export function afterPaint(task: () => void) {
  let timer: ReturnType<typeof setTimeout>
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)))
  return () => {
    cancelAnimationFrame(frame)
    clearTimeout(timer)
  }
}
