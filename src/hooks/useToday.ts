import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { dayOf } from '@/domain/calendarDay'

const MINUTE_MS = 60_000

/** Timers stand still in the background, so coming back looks at the clock too. */
function watchClock(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS)
  const returns = AppState.addEventListener('change', listener)
  return () => {
    clearInterval(timer)
    returns.remove()
  }
}

/** Returns the device's day. A `new Date()` in a render would be cached, and outlast midnight. */
export const useToday = () => useSyncExternalStore(watchClock, () => dayOf(new Date()))
