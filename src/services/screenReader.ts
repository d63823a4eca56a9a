import { AccessibilityInfo, Platform, type View } from 'react-native'

/** A browser does not tell, and react-native-web always answers yes. */
export const isScreenReaderOn = async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled()

/** iOS has no trait for these roles, so VoiceOver would not say that the control can be tapped. */
export const controlRole = (role: 'tab' | 'menuitem') => (Platform.OS === 'ios' ? 'button' : role)

/** A phone sends the event at once, but mounts a new view only after the work in hand. */
const MOUNTING_MS = 100

/** On a phone, a view's own `focus()` does nothing. Returns what cancels a move that is still to come. */
export function moveReaderTo(view: View | null) {
  if (Platform.OS === 'web') return view?.focus()
  const timer = setTimeout(() => view && AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), MOUNTING_MS)
  return () => clearTimeout(timer)
}
