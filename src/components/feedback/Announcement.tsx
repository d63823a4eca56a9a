import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Words, type WordsProps } from '../basics/Words'

/** Text that screen readers speak when it appears: by its role on the web, by the call on phones. */
export function Announcement({ children, ...words }: WordsProps & { children: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children)
  }, [children])
  return (
    <Words role="alert" {...words}>
      {children}
    </Words>
  )
}
