import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { CommonActions } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/Boxes'
import { ToastFloor } from '@/components/layout/FootBars'
import { UndoBar } from '@/containers/UndoBar'
import { leaveTab } from '@/hooks/useLeaveGuard'
import { controlRole } from '@/services/screenReader'
import { colors, space, useLargeText } from '@/theme'
import { LazyScreen } from './LazyScreen'
import type { TabRoutes } from './routes'
import { usePreloadedTabs } from './usePreloadedTabs'

const ICONS = { Home: 'home', Exams: 'book', Charts: 'stats-chart', Profile: 'person' } as const

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const hasPreloaded = usePreloadedTabs({ state, navigation })
  const source = state.routes.find(({ name }) => name === 'Exams')!.key
  const reveal = (revealId: string) =>
    navigation.dispatch({ ...CommonActions.setParams({ revealId }), source })
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {hasPreloaded && <LazyScreen route={{ name: 'ExamFormWarmUp' }} />}
      <UndoBar onExamRestored={reveal} />
      <ToastFloor role="tablist" style={[surfaces.ruled, styles.strip]}>
        {state.routes.map(({ key, name, params }, index) => (
          <Tab
            key={key}
            name={name as keyof TabRoutes}
            revealId={(params as TabRoutes['Exams'])?.revealId}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </ToastFloor>
    </View>
  )
}

type TabProps = {
  name: keyof TabRoutes
  /** This is the one parameter that outlasts a change of tab. So the list opens on Passed, or on the exam to reveal. */
  revealId?: string
  active: boolean
  navigation: BottomTabBarProps['navigation']
}

function Tab({ name, revealId, active, navigation }: TabProps) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const color = active ? 'primary' : 'textSecondary'
  return (
    <Tappable
      testID={`tab-${name.toLowerCase()}`}
      role={controlRole('tab')}
      aria-selected={active}
      allowDoubleTap
      onPress={() => active || leaveTab(() => navigation.navigate(name, revealId ? { revealId } : undefined))}
      style={[styles.tab, largeText && styles.roomyTab]}
    >
      <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} color={color} size={22} />
      <Caption color={color} maxFontSizeMultiplier={2}>
        {t(`tabs.${name}`)}
      </Caption>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  strip: { flexDirection: 'row' },
  tab: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: space.line, paddingVertical: space.small },
  roomyTab: { flexBasis: 'auto' }
})
