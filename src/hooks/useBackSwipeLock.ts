import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { Platform } from 'react-native'

/** Turns iOS's back swipe off. When a swipe is refused, the stack reopens the keyboard, which would cover the question. */
export function useBackSwipeLock(locked: boolean) {
  const navigation = useNavigation()
  useEffect(() => {
    if (!locked || Platform.OS !== 'ios') return
    navigation.setOptions({ gestureEnabled: false })
    return () => navigation.setOptions({ gestureEnabled: true })
  }, [locked, navigation])
}
