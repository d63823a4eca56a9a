import { type ComponentType, createElement, useEffect } from 'react'
import { create } from 'zustand'
import { LoadingPage } from '@/screens/LoadingPage'
import { downloadAgain } from '@/services/codeDownload'

type Screens = typeof import('@/screens/lazyScreens')

// Not React.lazy, which suspends on its first draw even when the code has arrived, and never retries a failed load.
const useScreens = create<{ screens?: Screens; failed: boolean }>(() => ({ failed: false }))

const importScreens = () => import('@/screens/lazyScreens')

async function load(download: () => Promise<Screens>) {
  useScreens.setState({ failed: false })
  try {
    useScreens.setState({ screens: await download() })
  } catch {
    useScreens.setState({ failed: true })
  }
}

export const preloadLazyScreens = () => load(importScreens)

const retry = () => load(() => downloadAgain(importScreens))

/** A screen whose code Home does not wait for: on the web it is a second file, half of the app's size. */
export function lazyScreen<Props extends object>(pick: (screens: Screens) => ComponentType<Props>) {
  return function LazyScreen(props: Props) {
    const { screens, failed } = useScreens()
    useEffect(() => {
      if (useScreens.getState().failed) void retry()
    }, [])
    return screens ? createElement(pick(screens), props) : <LoadingPage failed={failed} onRetry={retry} />
  }
}
