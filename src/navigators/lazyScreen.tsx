import { type ComponentType, createElement, useEffect } from 'react'
import { create } from 'zustand'
import { LoadingPage } from '@/screens/LoadingPage'
import { downloadAgain } from '@/services/codeDownload'

type Screens = typeof import('@/screens/lazyScreens')

// Not React.lazy, which suspends on its first draw even when the code has arrived, and never retries a failed load.
const useScreens = create<{ screens?: Screens; failed: boolean }>(() => ({ failed: false }))

const importScreens = () => import('@/screens/lazyScreens')

/** Downloads the screens that come after Home. It reports a failure on screen, and never throws. */
export async function loadLazyScreens() {
  const { failed } = useScreens.getState()
  useScreens.setState({ failed: false })
  try {
    const screens = await (failed ? downloadAgain(importScreens) : importScreens())
    useScreens.setState({ screens })
    void screens.warmUp()
  } catch {
    useScreens.setState({ failed: true })
  }
}

/** A screen whose code Home does not wait for: on the web it is a second file, half of the app's size. */
export function lazyScreen<Props extends object>(pick: (screens: Screens) => ComponentType<Props>) {
  return function LazyScreen(props: Props) {
    const { screens, failed } = useScreens()
    useEffect(() => {
      if (useScreens.getState().failed) void loadLazyScreens()
    }, [])
    if (!screens) return <LoadingPage failed={failed} onRetry={loadLazyScreens} />
    return createElement(pick(screens), props)
  }
}
