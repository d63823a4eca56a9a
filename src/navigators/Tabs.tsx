import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { HomeTab } from '@/screens/HomeTab'
import { lazyScreen } from './lazyScreen'
import type { TabRoutes } from './routes'
import { ScreenFrame } from './ScreenFrame'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()

const ExamsTab = lazyScreen('ExamsTab')
const ChartsTab = lazyScreen('ChartsTab')
const ProfileTab = lazyScreen('ProfileTab')

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Exams" component={ExamsTab} />
      <Tab.Screen name="Charts" component={ChartsTab} />
      <Tab.Screen name="Profile" component={ProfileTab} />
    </Tab.Navigator>
  )
}
