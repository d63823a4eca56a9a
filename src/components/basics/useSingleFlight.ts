import { useRef } from 'react'

/** Ignores calls while an earlier one is still running, so that two fast taps act once. */
export function useSingleFlight<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const running = useRef(false)
  return async (...args: Args) => {
    if (running.current) return
    running.current = true
    try {
      await action(...args)
    } finally {
      running.current = false
    }
  }
}
