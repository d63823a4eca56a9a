import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useEffect } from 'react'
import { whenIdle } from '@/services/scheduling'
import { useHasLazyScreens } from './lazyScreen'

const TABS = ['Exams', 'Charts', 'Profile']

/** Draws the other tabs ahead of their first tap, one in each idle moment, so that no press waits for long. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']) {
  const ready = useHasLazyScreens()
  useEffect(() => {
    let cancel: (() => void) | undefined
    function preload([next, ...later]: string[]) {
      if (!next) return
      cancel = whenIdle(() => {
        navigation.preload(next)
        preload(later)
      })
    }
    if (ready) preload(TABS)
    return () => cancel?.()
  }, [ready, navigation])
}
