import { create } from 'zustand'

type ShownToast = { serial: number | null; height: number }

/** Which toast is on screen, and the room that it needs. */
export const useToast = create<ShownToast>(() => ({ serial: null, height: 0 }))

/** Each action starts with this, so that no toast outlives what it reports. */
export function clearToast() {
  if (useToast.getState().serial !== null) useToast.setState({ serial: null, height: 0 })
}
