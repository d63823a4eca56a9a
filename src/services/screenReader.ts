import { AccessibilityInfo, Platform, type View } from 'react-native'

/** A browser does not tell whether one is on, and react-native-web always answers yes. */
export const isScreenReaderOn = async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled()

/** iOS has no trait for these roles, so VoiceOver would not say that the control can be tapped. */
export const controlRole = (role: 'tab' | 'menuitem') => (Platform.OS === 'ios' ? 'button' : role)

/** A phone reports a layout before the UI thread has mounted the view, and drops an event for a view that it lacks. */
const MOUNTING_MS = 100

/** On a phone, a view's own `focus()` does nothing. Returns a function that cancels a pending move. */
export function moveReaderTo(view: View | null) {
  if (Platform.OS === 'web') return view?.focus()
  const timer = setTimeout(() => view && AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), MOUNTING_MS)
  return () => clearTimeout(timer)
}
