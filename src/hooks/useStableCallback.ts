import { useCallback, useLayoutEffect, useRef } from 'react'

/** One function that always calls the latest `callback`, so that a memoised child does not redraw for it. */
export function useStableCallback<Args extends unknown[], Result>(callback: (...args: Args) => Result) {
  const latest = useRef(callback)
  useLayoutEffect(() => {
    latest.current = callback
  })
  return useCallback((...args: Args) => latest.current(...args), [])
}
