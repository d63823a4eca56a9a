import { useEffectEvent, useLayoutEffect } from 'react'
import { create } from 'zustand'
import { clearToast } from '@/hooks/useToast'
import { onBack } from '@/services/backButton'
import { holdKeyboardFocus } from '@/services/keyboardFocus'

const useOverlays = create(() => ({ open: 0 }))

const countOverlay = (change: 1 | -1) => useOverlays.setState(({ open }) => ({ open: open + change }))

export const useHasOverlay = () => useOverlays(({ open }) => open > 0)

/** While the caller is mounted, the app behind it is out of reach and Back or Escape dismisses it. */
export function useOverlay(onDismiss: () => void) {
  const dismiss = useEffectEvent(onDismiss)
  useLayoutEffect(() => {
    const releaseFocus = holdKeyboardFocus(() => dismiss())
    const releaseBack = onBack(() => dismiss())
    clearToast()
    countOverlay(1)
    return () => {
      countOverlay(-1)
      releaseBack()
      releaseFocus()
    }
  }, [])
}
