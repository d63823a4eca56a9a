import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Platform } from 'react-native'
import { onBack } from '@/services/backButton'
import { onWindowEvent } from '@/services/windowEvents'

type Departure = { go: () => void }

let holdTabSwitch: ((departure: Departure) => void) | undefined

export const leaveTab = (go: () => void) => (holdTabSwitch ? holdTabSwitch({ go }) : go())

let isLeavingUnasked = false

/** Navigates without the question, as after a save or a confirmed delete. A navigator asks its screens within the call. */
export function leaveUnasked(navigate: () => void) {
  isLeavingUnasked = true
  try {
    navigate()
  } finally {
    isLeavingUnasked = false
  }
}

export function useClosePage() {
  const { goBack } = useNavigation()
  return () => leaveUnasked(goBack)
}

/** Holds back any way of leaving a changed form, on a page or on a tab, until the student has answered. */
export function useLeaveGuard(changed: boolean) {
  const navigation = useNavigation()
  const focused = useIsFocused()
  const [heldBack, setHeldBack] = useState<Departure | null>(null)

  useEffect(() => {
    if (!changed) return
    const stops = [
      onWindowEvent('beforeunload', (event) => event.preventDefault()),
      navigation.addListener('beforeRemove', (event) => {
        if (isLeavingUnasked) return
        event.preventDefault()
        setHeldBack({ go: () => navigation.dispatch(event.data.action) })
      })
    ]
    return () => stops.forEach((stop) => stop())
  }, [changed, navigation])

  // A tab is never removed, so the navigator has no event for leaving it.
  useEffect(() => {
    if (!changed || !focused || navigation.getState()?.type !== 'tab') return
    holdTabSwitch = setHeldBack
    const releaseBack = onBack(() => setHeldBack({ go: navigation.goBack }))
    return () => {
      holdTabSwitch = undefined
      releaseBack()
    }
  }, [changed, focused, navigation])

  useBackSwipeLock(changed)

  return {
    asking: heldBack !== null,
    stay: () => setHeldBack(null),
    leave() {
      setHeldBack(null)
      heldBack?.go()
    }
  }
}

/** Turns iOS's back swipe off. When a swipe is refused, the stack reopens the keyboard, which would cover the question. */
export function useBackSwipeLock(locked: boolean) {
  const navigation = useNavigation()
  useEffect(() => {
    if (!locked || Platform.OS !== 'ios') return
    navigation.setOptions({ gestureEnabled: false })
    return () => navigation.setOptions({ gestureEnabled: true })
  }, [locked, navigation])
}
