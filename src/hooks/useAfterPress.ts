import { useEffect, useRef } from 'react'
import { onWindowEvent } from '@/services/windowEvents'

/** Holds an action back until no pointer is down. A browser blurs a field as a press starts, and a phone after it. */
export function useAfterPress() {
  const waiting = useRef<(() => void)[] | null>(null)

  useEffect(() => {
    function release() {
      // The click follows the release within the same task.
      for (const action of waiting.current ?? []) setTimeout(action)
      waiting.current = null
    }
    const stops = [
      onWindowEvent('pointerdown', () => (waiting.current = waiting.current ?? [])),
      onWindowEvent('pointerup', release),
      onWindowEvent('pointercancel', release)
    ]
    return () => stops.forEach((stop) => stop())
  }, [])

  return (action: () => void) => void (waiting.current?.push(action) ?? setTimeout(action))
}
