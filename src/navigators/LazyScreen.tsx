import { type ComponentType, createElement, useEffect } from 'react'
import { create } from 'zustand'
import { LoadingPage } from '@/screens/LoadingPage'
import { canReloadApp, reloadApp } from '@/services/installation'

type Screens = typeof import('@/screens/lazyScreens')

// React.lazy would suspend on its first render even when the code has arrived, and never retry a failed load.
const useScreens = create<{ screens?: Screens; failed: boolean }>(() => ({ failed: false }))

export const useHasLazyScreens = () => useScreens(({ screens }) => screens !== undefined)

export async function loadLazyScreens() {
  useScreens.setState({ failed: false })
  try {
    useScreens.setState({ screens: await import('@/screens/lazyScreens') })
  } catch {
    useScreens.setState({ failed: true })
  }
}

/**
 * Only a reload forgets a host's wrong answer, or finds the files of a newer release.
 * It loses nothing typed, since every form is among the screens that are missing.
 */
async function retry() {
  const [canReload] = await Promise.all([canReloadApp(), loadLazyScreens()])
  if (canReload && useScreens.getState().failed) reloadApp()
}

/** Home does not wait for this screen's code, which on the web is in a second file, half of the app's size. */
export function LazyScreen(props: { route: { name: keyof Screens } }) {
  const { screens, failed } = useScreens()
  useEffect(() => {
    if (useScreens.getState().failed) void loadLazyScreens()
  }, [])
  if (!screens) return <LoadingPage failed={failed} onRetry={retry} />
  return createElement(screens[props.route.name] as ComponentType<object>, props)
}
