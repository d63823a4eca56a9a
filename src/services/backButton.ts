import { BackHandler, Platform } from 'react-native'
import { createStore } from 'zustand'

/** What takes Back before the navigators do, the latest last. On the web, the browser's history asks it. */
export const backHandlers = createStore<(() => void)[]>(() => [])

/** Takes Android's or the browser's Back, and returns the function that gives it up. */
export function onBack(handler: () => void) {
  if (Platform.OS === 'web') {
    backHandlers.setState((handlers) => [...handlers, handler], true)
    return () => backHandlers.setState((handlers) => handlers.filter((other) => other !== handler), true)
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler()
    return true
  })
  return () => subscription.remove()
}
