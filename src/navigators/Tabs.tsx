import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { CrashGuard } from '@/components/feedback/CrashGuard'
import { surfaces } from '@/components/layout/surfaces'
import { Unreachable } from '@/components/layout/Unreachable'
import { ChartsTab } from '@/screens/ChartsTab'
import { ExamsTab } from '@/screens/ExamsTab'
import { HomeTab } from '@/screens/HomeTab'
import { ProfileTab } from '@/screens/ProfileTab'
import type { TabRoutes } from './routes'
import { TabStrip } from './TabStrip'

const Tab = createBottomTabNavigator<TabRoutes>()

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      {/* `getComponent` leaves a tab's modules unloaded until its first visit. */}
      <Tab.Screen name="Exams" getComponent={() => ExamsTab} />
      <Tab.Screen name="Charts" getComponent={() => ChartsTab} />
      <Tab.Screen name="Profile" getComponent={() => ProfileTab} />
    </Tab.Navigator>
  )
}

/** On the web, other tabs stay in the page behind the current one. */
function TabFrame({ children }: { children: ReactNode }) {
  return (
    <Unreachable when={!useIsFocused()} style={surfaces.fill}>
      <CrashGuard>{children}</CrashGuard>
    </Unreachable>
  )
}
