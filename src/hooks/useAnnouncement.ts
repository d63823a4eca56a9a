import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a phone's screen reader speak a text whenever it changes. A browser follows `aria-live`, which a phone's text ignores. */
export function useAnnouncement(text: string) {
  const spoken = useRef(text)
  useEffect(() => {
    if (spoken.current !== text) AccessibilityInfo.announceForAccessibility(text)
    spoken.current = text
  }, [text])
}
