import { CommonActions, type InitialState, type NavigationContainerRef } from '@react-navigation/native'
import { flushSync } from 'react-dom'
import { backHandlers } from '@/services/backButton'
import { afterPaint } from '@/services/scheduling'
import { onWindowEvent } from '@/services/windowEvents'
import type { StackRoutes, TabRoutes } from './routes'

type Navigation = NavigationContainerRef<StackRoutes>

type Step = { name: string; reopen: CommonActions.Action }

const RESTORED_TABS: (keyof TabRoutes)[] = ['Exams', 'Charts', 'Profile']

const TOUCHES = ['pointerdown', 'keydown', 'click'] as const

/** These are for the presses of Back that close no screen: they close a dialog, or bring up a form's question. */
const SPARE_ENTRIES = 3

const entryDepth = (): number | undefined => history.state?.depth

/** This is the browser history's depth when the app first rendered. */
let startingDepth = 0

/** A reload returns to a tab, or else to Home: a form's draft and a picked file do not outlive the page. */
export function initialState(): InitialState {
  startingDepth = entryDepth() ?? 0
  const screen = new URLSearchParams(location.search).get('screen')
  const tab = RESTORED_TABS.find((name) => name === screen) ?? 'Home'
  return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }] }
}

function stepsOf(navigation: Navigation): Step[] {
  const [tabs, ...pages] = navigation.getRootState()?.routes ?? []
  const tab = tabs?.state?.routes[tabs.state.index ?? 0]?.name ?? 'Home'
  return [
    ...(tab === 'Home' ? [] : [{ name: tab, reopen: CommonActions.navigate('Tabs', { screen: tab }) }]),
    ...pages.map(({ name, params }) => ({ name, reopen: CommonActions.navigate(name, params) }))
  ]
}

/**
 * Makes the browser's Back do what Android's does. React Navigation's linking cannot, as it knows no dialog.
 *
 * An entry stands for no screen: it is a press of Back that reaches the app. So one that is left over is used again,
 * and the app need not step through the history to match its screens, which would race with Back and with a reload.
 */
export function followBrowserHistory(navigation: Navigation) {
  let depth = startingDepth
  // Forward reopens what each entry showed last.
  const shownAt: Step[][] = []
  let touchedSinceBack = false

  const latestHandler = () => backHandlers.getState().at(-1)
  const isAtRest = () => !latestHandler() && stepsOf(navigation).length === 0

  function entriesWanted() {
    if (isAtRest()) return 0
    // Chrome's Back skips the whole app once it adds an entry untouched, so that waits until none is left.
    if (!touchedSinceBack) return 1
    const hasPage = (navigation.getRootState()?.index ?? 0) > 0
    return stepsOf(navigation).length + (hasPage || latestHandler() ? SPARE_ENTRIES : 0)
  }

  /** The screen is named in the query, so that any static host can answer a reload. */
  function address() {
    const screen = stepsOf(navigation).at(-1)?.name
    return location.pathname + (screen ? `?screen=${screen}` : '')
  }

  function sync() {
    for (const wanted = entriesWanted(); depth < wanted;) history.pushState({ depth: ++depth }, '', address())
    shownAt[depth] = stepsOf(navigation)
    // Changing the address makes the browser lay the page out, so it waits for the paint.
    afterPaint(
      () =>
        location.pathname + location.search === address() ||
        history.replaceState(history.state, '', address())
    )
  }

  function back(presses: number) {
    // Nothing is left to close, so the student's step carries on past the entries that are left over.
    if (isAtRest()) return history.back()
    // Each press must find what the one before it opened or closed.
    for (let press = 0; press < presses && !isAtRest(); press++)
      flushSync(latestHandler() ?? navigation.goBack)
  }

  function forward() {
    if (latestHandler()) return
    for (const { reopen } of shownAt[depth]?.slice(stepsOf(navigation).length) ?? [])
      navigation.dispatch(reopen)
  }

  function arrive() {
    const from = depth
    // An entry without a depth is a new one, as after editing the address's fragment.
    const arrivedAt = entryDepth()
    depth = arrivedAt ?? from + 1
    touchedSinceBack = false
    if (arrivedAt === undefined) history.replaceState({ depth }, '')
    else if (depth < from) back(from - depth)
    else forward()
    sync()
  }

  history.replaceState({ depth: entryDepth() ?? depth }, '')
  shownAt[depth] = stepsOf(navigation)
  // Back may have been pressed since the first screen was rendered.
  queueMicrotask(arrive)
  const stops = [
    navigation.addListener('state', sync),
    backHandlers.subscribe(sync),
    ...TOUCHES.map((touch) => onWindowEvent(touch, () => (touchedSinceBack = true))),
    // Makes up for the entries that Back has used, on a screen that stayed.
    onWindowEvent('click', sync),
    onWindowEvent('popstate', arrive)
  ]
  return () => stops.forEach((stop) => stop())
}
