import { useEffectEvent, useId, useLayoutEffect } from 'react'
import { create } from 'zustand'
import { clearToast } from '@/hooks/useToast'
import { onBack } from '@/services/backButton'
import { holdKeyboardFocus } from '@/services/keyboardFocus'

/** These are the ids of those that are open, the topmost last. */
const useOverlays = create<{ open: string[] }>(() => ({ open: [] }))

function addOverlay(id: string) {
  useOverlays.setState(({ open }) => ({ open: [...open, id] }))
  return () => useOverlays.setState(({ open }) => ({ open: open.filter((other) => other !== id) }))
}

export const useHasOverlay = () => useOverlays(({ open }) => open.length > 0)

/** While the caller is mounted, the app behind it is out of reach and Back or Escape dismisses it. */
export function useOverlay(onDismiss: () => void) {
  const id = useId()
  const dismiss = useEffectEvent(onDismiss)
  useLayoutEffect(() => {
    const releaseFocus = holdKeyboardFocus(() => dismiss())
    const releaseBack = onBack(() => dismiss())
    clearToast()
    const remove = addOverlay(id)
    return () => {
      remove()
      releaseBack()
      releaseFocus()
    }
  }, [id])
  return { isCovered: useOverlays(({ open }) => open.slice(0, -1).includes(id)) }
}
