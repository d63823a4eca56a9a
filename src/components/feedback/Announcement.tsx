import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { AppText, type AppTextProps } from '../basics/AppText'

/** Text that screen readers speak when it appears: by its role on the web, by the call on phones. */
export function Announcement({ children, ...words }: AppTextProps & { children: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children)
  }, [children])
  return (
    <AppText role="alert" {...words}>
      {children}
    </AppText>
  )
}
