import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { HomeTab } from '@/screens/HomeTab'
import { LazyScreen } from './LazyScreen'
import type { TabRoutes } from './routes'
import { ScreenFrame } from './ScreenFrame'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Exams" component={LazyScreen} />
      <Tab.Screen name="Charts" component={LazyScreen} />
      <Tab.Screen name="Profile" component={LazyScreen} />
    </Tab.Navigator>
  )
}
