import { useSyncExternalStore } from 'react'
import { dayOf } from '@/domain/calendarDay'

const MINUTE_MS = 60_000

function everyMinute(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS)
  return () => clearInterval(timer)
}

/** The device's day. A `new Date()` in what is drawn would be cached, and outlast midnight. */
export const useToday = () => useSyncExternalStore(everyMinute, () => dayOf(new Date()))
