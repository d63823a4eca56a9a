import { Platform } from 'react-native'

/** Listens to a browser's window, and returns the function that stops. A phone has no such events. */
export function onWindowEvent<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void
) {
  if (Platform.OS !== 'web') return () => undefined
  window.addEventListener(name, listener, { capture: true, passive: false })
  return () => window.removeEventListener(name, listener, true)
}
