import { type ComponentType, createElement, useEffect } from 'react'
import { useErrorBoundary } from 'react-error-boundary'
import { create } from 'zustand'

type Screens = typeof import('@/screens/lazyScreens')

// Not React.lazy, which suspends on its first draw even when the code has arrived, and never retries a failed load.
const useScreens = create<{ screens?: Screens }>(() => ({}))

const loadScreens = async () => useScreens.setState({ screens: await import('@/screens/lazyScreens') })

/** If this fails, the next screen that is opened tries again. */
export const preloadLazyScreens = () => loadScreens().catch(() => undefined)

/** A screen whose code Home does not wait for: on the web it is a second file, half of the app's size. */
export function lazyScreen<Props extends object>(pick: (screens: Screens) => ComponentType<Props>) {
  return function LazyScreen(props: Props) {
    const { screens } = useScreens()
    const { showBoundary } = useErrorBoundary()
    useEffect(() => {
      if (!screens) loadScreens().catch(showBoundary)
    }, [screens, showBoundary])
    return screens ? createElement(pick(screens), props) : null
  }
}
