import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { CrashGuard } from '@/components/feedback/CrashGuard'
import { surfaces } from '@/components/layout/surfaces'
import { Unreachable } from '@/components/layout/Unreachable'
import { HomeTab } from '@/screens/HomeTab'
import { laterScreen } from './laterScreen'
import type { TabRoutes } from './routes'
import { TabStrip } from './TabStrip'

const Tab = createBottomTabNavigator<TabRoutes>()

const ExamsTab = laterScreen((screens) => screens.ExamsTab)
const ChartsTab = laterScreen((screens) => screens.ChartsTab)
const ProfileTab = laterScreen((screens) => screens.ProfileTab)

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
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
    <Unreachable when={!useIsFocused()} style={surfaces.fill}>
      <CrashGuard>{children}</CrashGuard>
    </Unreachable>
  )
}
