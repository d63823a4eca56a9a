import { CommonActions, type InitialState, type NavigationContainerRef } from '@react-navigation/native'
import { backHandlers } from '@/services/backButton'
import { onWindowEvent } from '@/services/windowEvents'
import type { StackRoutes, TabRoutes } from './routes'

type Navigation = NavigationContainerRef<StackRoutes>

/** A screen that Back can leave, and the action that opens it again. */
type Step = { name: string; reopen: CommonActions.Action }

const RESTORED_TABS: (keyof TabRoutes)[] = ['Exams', 'Charts', 'Profile']

/** A reload returns to a tab, or else to Home: a form's draft and a picked file do not outlive the page. */
export function initialState(): InitialState {
  const screen = new URLSearchParams(location.search).get('screen')
  const tab = RESTORED_TABS.find((name) => name === screen) ?? 'Home'
  return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }] }
}

/** The way from Home to the screen in sight: another tab, if any, and then each pushed page. */
function stepsOf(navigation: Navigation): Step[] {
  const [tabs, ...pages] = navigation.getRootState()?.routes ?? []
  const tab = tabs?.state?.routes[tabs.state.index ?? 0]?.name ?? 'Home'
  return [
    ...(tab === 'Home' ? [] : [{ name: tab, reopen: CommonActions.navigate('Tabs', { screen: tab }) }]),
    ...pages.map(({ name, params }) => ({ name, reopen: CommonActions.navigate(name, params) }))
  ]
}

const entryDepth = (): number => history.state?.depth ?? 0

/**
 * Makes the browser's Back do what Android's does, by keeping one history entry for each step from Home.
 * React Navigation's linking cannot: it knows no dialog, and loses an entry when one action closes a page and switches tab.
 */
export function followBrowserHistory(navigation: Navigation) {
  // Reaches past the current entry, for Forward.
  let known: Step[] = []
  let travelling = false
  let timer: ReturnType<typeof setTimeout>

  function travel(distance: number) {
    travelling = true
    history.go(distance)
  }

  function sync() {
    if (travelling) return
    const steps = stepsOf(navigation)
    // Only a dialog on Home needs an entry of its own. Elsewhere it borrows the screen's.
    const depth = Math.max(steps.length, Math.min(1, backHandlers.getState().length))
    // The screen is named in the query, so that any static host can answer a reload.
    const url = location.pathname + (steps.length > 0 ? `?screen=${steps.at(-1)!.name}` : '')
    if (depth < entryDepth()) return travel(depth - entryDepth())
    known = depth > entryDepth() ? steps : [...steps, ...known.slice(steps.length)]
    for (let next = entryDepth() + 1; next <= depth; next++) history.pushState({ depth: next }, '', url)
    history.replaceState({ depth }, '', url)
  }

  function syncSoon() {
    clearTimeout(timer)
    timer = setTimeout(sync)
  }

  function followStudent(depth: number) {
    const from = stepsOf(navigation).length
    const handler = backHandlers.getState().at(-1)
    if (handler && depth < Math.max(from, 1)) handler()
    if (!handler) {
      for (let step = from; step > depth; step--) navigation.goBack()
      for (const { reopen } of known.slice(from, depth)) navigation.dispatch(reopen)
    }
    // If the screen stayed, return to its entry. Chrome's Back would skip one that was pushed anew without a tap.
    const refused = stepsOf(navigation).length - depth
    if (refused > 0) travel(refused)
  }

  function arrive() {
    const ours = travelling
    travelling = false
    // An entry without state is not the app's, as after editing the address's fragment.
    if (!ours && history.state) followStudent(entryDepth())
    syncSoon()
  }

  history.replaceState({ depth: entryDepth() }, '')
  sync()
  const stops = [
    navigation.addListener('state', syncSoon),
    backHandlers.subscribe(syncSoon),
    onWindowEvent('popstate', arrive),
    () => clearTimeout(timer)
  ]
  return () => stops.forEach((stop) => stop())
}
