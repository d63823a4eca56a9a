import { BackHandler, Platform } from 'react-native'
import { createStore } from 'zustand'

/** On the web, these handlers get the browser's Back before the navigators do. The latest is last. */
export const backHandlers = createStore<(() => void)[]>(() => [])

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
