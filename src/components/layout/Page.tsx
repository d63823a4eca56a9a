import { useIsFocused } from '@react-navigation/native'
import type { ParseKeys } from 'i18next'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors } from '@/theme'
import { KeyboardRoom } from './KeyboardRoom'
import { SubtitleContext, TitleBar, useIsPushed } from './TitleBar'

type Props = {
  children: ReactNode
  title?: ParseKeys
  branded?: boolean
  /** A page over the tabs is white, unless it holds cards. */
  hasCards?: boolean
  /** Set it on a page that is about all the degrees, so that its title does not name the open one. */
  hidesSubtitle?: boolean
}

/** Owns a screen's safe area, status bar and room for the keyboard. */
export function Page({ children, title, branded, hasCards, hidesSubtitle }: Props) {
  const { t } = useTranslation()
  const isPushed = useIsPushed()
  const subtitle = use(SubtitleContext)
  const { top, bottom } = useSafeAreaInsets()
  // Under a tab, the tab bar keeps clear of the home bar.
  const marginBottom = isPushed ? bottom : 0
  const backgroundColor = isPushed && !hasCards ? colors.card : colors.page
  return (
    <KeyboardRoom covered={marginBottom} style={styles.page}>
      <FocusedStatusBar light={branded} />
      <View style={{ height: top, backgroundColor: branded ? colors.primary : colors.card }} />
      <View role="main" style={{ flex: 1, marginBottom, backgroundColor }}>
        <SubtitleContext value={hidesSubtitle ? undefined : subtitle}>
          {title && <TitleBar title={t(title)} />}
          {children}
        </SubtitleContext>
      </View>
    </KeyboardRoom>
  )
}

function FocusedStatusBar({ light }: { light?: boolean }) {
  return useIsFocused() && <StatusBar barStyle={light ? 'light-content' : 'dark-content'} />
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card }
})
