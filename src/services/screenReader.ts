import { AccessibilityInfo, Platform, type View } from 'react-native'

/** A browser does not tell, and react-native-web always answers yes. */
export const isScreenReaderOn = async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled()

/** iOS has no trait for these roles, so VoiceOver would not say that the control can be tapped. */
export const controlRole = (role: 'tab' | 'menuitem') => (Platform.OS === 'ios' ? 'button' : role)

/** On a phone, a view's own `focus()` does nothing. */
export function moveReaderTo(view: View | null) {
  if (Platform.OS === 'web') view?.focus()
  else if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
}
