import { Platform, View, type ViewProps } from 'react-native'

export function Inert({ when, ...view }: ViewProps & { when: boolean }) {
  return (
    <View {...view} aria-hidden={when} collapsable={false} {...Platform.select({ web: { inert: when } })} />
  )
}
