import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { onWindowEvent } from '@/services/windowEvents'

/** Holds back any way of leaving a changed form until the student has answered. */
export function useLeaveGuard(changed: boolean) {
  const navigation = useNavigation()
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null)
  const bypassed = useRef(false)

  usePreventRemove(changed, ({ data: { action } }) => {
    if (bypassed.current) navigation.dispatch(action)
    else setHeldBack(action)
  })

  useEffect(
    () => (changed ? onWindowEvent('beforeunload', (event) => event.preventDefault()) : undefined),
    [changed]
  )

  return {
    asking: heldBack !== null,
    stay: () => setHeldBack(null),
    leave() {
      setHeldBack(null)
      if (heldBack) navigation.dispatch(heldBack)
    },
    /** Leaves without the question, as after a save or a confirmed delete. */
    bypass(navigate: () => void) {
      bypassed.current = true
      navigate()
    }
  }
}
