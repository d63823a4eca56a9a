import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { useTranslation } from 'react-i18next'
import { CrashGuard } from '@/components/feedback/CrashGuard'
import { surfaces } from '@/components/layout/surfaces'
import { ExamFormPage } from '@/screens/ExamFormPage'
import { ImportPreviewPage } from '@/screens/ImportPreviewPage'
import { navigationTheme } from '@/theme/libraryThemes'
import { browserHistory } from './browserHistory'
import type { StackRoutes } from './routes'
import { Tabs } from './Tabs'

const Stack = createStackNavigator<StackRoutes>()

export function AppStack() {
  const { t } = useTranslation()
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={browserHistory}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator
        // Without a bounded card, the web build scrolls the whole page and pinned buttons leave the screen.
        screenOptions={{ headerShown: false, cardStyle: surfaces.fill }}
        screenLayout={({ children, navigation, route }) => (
          <CrashGuard onBack={route.name === 'Tabs' ? undefined : () => navigation.goBack()}>
            {children}
          </CrashGuard>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ExamForm" getComponent={() => ExamFormPage} />
        <Stack.Screen name="ImportPreview" getComponent={() => ImportPreviewPage} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
