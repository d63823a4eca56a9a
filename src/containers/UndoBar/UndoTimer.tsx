import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useHasOverlay } from '@/components/overlays/useOverlay'
import { useIsTyping } from '@/hooks/useTyping'
import { isScreenReaderOn } from '@/services/screenReader'
import { record } from '@/store/record'
import type { UndoStep } from '@/store/undo'

const OFFER_MS = 8_000
const SCREEN_READER_OFFER_MS = 30_000

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

const isInBackground = () => AppState.currentState === 'background'

/** Withdraws the offer once it has been visible for long enough. It is a component of its own, so that the bar does not render again with it. */
export function UndoTimer({ steps }: { steps: readonly UndoStep[] }) {
  const [duration, setDuration] = useState(OFFER_MS)
  const elapsed = useRef(0)
  const focused = useIsFocused()
  const covered = useHasOverlay()
  const typing = useIsTyping()
  const inBackground = useSyncExternalStore(onAppStateChange, isInBackground)
  const isVisible = focused && !covered && !typing && !inBackground

  useEffect(() => {
    void isScreenReaderOn().then((on) => on && setDuration(SCREEN_READER_OFFER_MS))
  }, [])

  useEffect(() => {
    elapsed.current = 0
  }, [steps])

  useEffect(() => {
    if (!isVisible) return
    const start = Date.now()
    const timer = setTimeout(() => record.withdrawUndo(steps), duration - elapsed.current)
    return () => {
      clearTimeout(timer)
      elapsed.current += Date.now() - start
    }
  }, [steps, duration, isVisible])

  return null
}
