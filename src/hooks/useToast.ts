import { create } from 'zustand'

/** `serial` tells which toast is on screen, and `floor` is the height of the bars that it must stay clear of. */
export const useToast = create<{ serial: number | null; floor: number }>(() => ({ serial: null, floor: 0 }))

/** Each action starts with this, so that no toast outlives what it reports. */
export function clearToast() {
  if (useToast.getState().serial !== null) useToast.setState({ serial: null })
}
