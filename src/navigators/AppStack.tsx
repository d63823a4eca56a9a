import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { surfaces } from '@/components/layout/Boxes'
import { SubtitleContext } from '@/components/layout/TitleBar'
import { useOpenDegreeName } from '@/containers/shared/record/openDegree'
import { useRecord } from '@/store/record'
import { navigationTheme } from '@/theme/navigationTheme'
import { followBrowserHistory, initialState } from './browserHistory'
import { LazyScreen } from './LazyScreen'
import type { StackRoutes } from './routes'
import { ScreenFrame } from './ScreenFrame'
import { Tabs } from './Tabs'

const Stack = createStackNavigator<StackRoutes>()
type AppNavigator = typeof Stack

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This is how `useNavigation` learns the routes.
  interface RootNavigator extends AppNavigator {}
}

const PAGE_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without a bounded card, the web build scrolls the whole page and pinned buttons leave the screen.
  cardStyle: surfaces.fill,
  // On the web the frame hides a covered screen, which is cheaper to undo than the stack's way.
  ...Platform.select({ web: { detachPreviousScreen: false } })
}

export function AppStack() {
  const { t } = useTranslation()
  const navigation = useNavigationContainerRef<StackRoutes>()
  const switchCount = useRecord((state) => state.switchCount)
  const degreeName = useOpenDegreeName()
  useEffect(() => followBrowserHistory(navigation), [navigation])
  return (
    <NavigationContainer
      theme={navigationTheme}
      ref={navigation}
      initialState={initialState()}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <SubtitleContext value={degreeName}>
        <Stack.Navigator
          screenOptions={PAGE_OPTIONS}
          screenLayout={({ children, navigation, route }) => (
            <ScreenFrame onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
              {children}
            </ScreenFrame>
          )}
        >
          {/* No screen outlives its degree, so none can write to another. A new key leaves only Home. */}
          <Stack.Group navigationKey={String(switchCount)}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ExamForm" component={LazyScreen} />
            <Stack.Screen name="ImportPreview" component={LazyScreen} />
            <Stack.Screen name="CourseRules" component={LazyScreen} />
            <Stack.Screen name="Graduation" component={LazyScreen} />
            <Stack.Screen name="WhatIf" component={LazyScreen} />
            <Stack.Screen name="PasteList" component={LazyScreen} />
            <Stack.Screen name="PlannedExam" component={LazyScreen} />
            <Stack.Screen name="Sitting" component={LazyScreen} />
            <Stack.Screen name="Deadlines" component={LazyScreen} />
            <Stack.Screen name="Deadline" component={LazyScreen} />
            <Stack.Screen name="Degrees" component={LazyScreen} />
            <Stack.Screen name="NewDegree" component={LazyScreen} />
            <Stack.Screen name="Degree" component={LazyScreen} />
            <Stack.Screen name="Backups" component={LazyScreen} />
            <Stack.Screen name="EarlierVersion" component={LazyScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </SubtitleContext>
    </NavigationContainer>
  )
}
