import { createStore } from 'zustand'
import { useWhileInSight } from '@/services/inSight'

type ShownToast = { serial: number | null; height: number }

/** Which toast is on screen, and the room that it needs. */
export const shownToast = createStore<ShownToast>(() => ({ serial: null, height: 0 }))

export const useToast = <Selected>(select: (toast: ShownToast) => Selected) =>
  useWhileInSight(shownToast, select)

/** Each action starts with this, so that no toast outlives what it reports. */
export function clearToast() {
  if (shownToast.getState().serial !== null) shownToast.setState({ serial: null, height: 0 })
}
