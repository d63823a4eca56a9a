import { Platform } from 'react-native'

export function onWindowEvent<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void
) {
  if (Platform.OS !== 'web') return () => undefined
  window.addEventListener(name, listener, { capture: true, passive: false })
  return () => window.removeEventListener(name, listener, true)
}
