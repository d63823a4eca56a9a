const PAUSE_MS = 100

/** Runs a task after a pause, once nothing else is waiting, which Safari cannot tell. Returns what cancels it. */
export function whenIdle(task: () => void) {
  let wanted = true
  const run = () => wanted && task()
  setTimeout(() => ('requestIdleCallback' in globalThis ? requestIdleCallback(run) : run()), PAUSE_MS)
  return () => void (wanted = false)
}

/** Runs a task once what has been drawn is on screen. Returns what cancels it. */
export function afterPaint(task: () => void) {
  let timer: ReturnType<typeof setTimeout>
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)))
  return () => {
    cancelAnimationFrame(frame)
    clearTimeout(timer)
  }
}
