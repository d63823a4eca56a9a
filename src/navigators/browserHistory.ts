import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native'
import { Platform } from 'react-native'
import type { StackRoutes, TabRoutes } from './routes'

const RESTORED_TABS: (keyof TabRoutes)[] = ['Exams', 'Charts', 'Profile']

/**
 * Makes the browser's Back button work. The screen is named in the query, so any static server can answer a reload.
 * A reload returns to a tab, or else to Home: a form's draft and a picked file do not outlive the page.
 */
export const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState(state) {
    const name = findFocusedRoute(state)?.name
    return !name || name === 'Home' || name === 'Tabs' ? '/' : `/?screen=${name}`
  },
  getStateFromPath(path) {
    const tab = RESTORED_TABS.find((name) => path.endsWith(`?screen=${name}`)) ?? 'Home'
    return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }] }
  }
}
