import { AccessibilityInfo, Platform } from 'react-native'

/** A browser does not tell, and react-native-web always answers yes. */
export const isScreenReaderOn = async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled()
