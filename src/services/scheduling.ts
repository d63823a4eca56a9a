const PAUSE_MS = 100

/** Runs a task when nothing else is waiting or, in Safari, which cannot tell, after a pause. Returns what cancels it. */
export function whenIdle(task: () => void) {
  if (typeof requestIdleCallback === 'undefined') {
    const timer = setTimeout(task, PAUSE_MS)
    return () => clearTimeout(timer)
  }
  const request = requestIdleCallback(task)
  return () => cancelIdleCallback(request)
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
