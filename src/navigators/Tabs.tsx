import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary'
import { surfaces } from '@/components/layout/surfaces'
import { Inert } from '@/components/layout/Inert'
import { HomeTab } from '@/screens/HomeTab'
import { lazyScreen } from './lazyScreen'
import type { TabRoutes } from './routes'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()

const ExamsTab = lazyScreen((screens) => screens.ExamsTab)
const ChartsTab = lazyScreen((screens) => screens.ChartsTab)
const ProfileTab = lazyScreen((screens) => screens.ProfileTab)

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Exams" component={ExamsTab} />
      <Tab.Screen name="Charts" component={ChartsTab} />
      <Tab.Screen name="Profile" component={ProfileTab} />
    </Tab.Navigator>
  )
}

/** On the web, other tabs stay in the page behind the current one. */
function TabFrame({ children }: { children: ReactNode }) {
  return (
    <Inert when={!useIsFocused()} style={surfaces.fill}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </Inert>
  )
}
