import { Platform, View, type ViewProps } from 'react-native'

/** While `when` holds, neither a screen reader nor the keyboard reaches the children. */
export function Inert({ when, ...view }: ViewProps & { when: boolean }) {
  return (
    <View {...view} aria-hidden={when} collapsable={false} {...Platform.select({ web: { inert: when } })} />
  )
}
