import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { type AppTextProps, Caption } from '../basics/AppText'

type Props = AppTextProps & {
  children: string
  /** A phone speaks this after the text, because a second announcement would cut the first one short. */
  followedBy?: string
}

/** Screen readers speak this text when it appears: by its role on the web, and by the call on phones. */
export function Announcement({ children, followedBy, ...words }: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(followedBy ? `${children}\n${followedBy}` : children)
  }, [children, followedBy])
  return (
    <Caption color="text" role="alert" {...words}>
      {children}
    </Caption>
  )
}
