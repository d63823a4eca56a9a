import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useEffect, useRef } from 'react'
import { whenIdle } from '@/services/scheduling'
import { useHasLazyScreens } from './lazyScreen'

/** Renders the tabs ahead of their first tap, one in each idle moment. A change of tab goes first. */
export function usePreloadedTabs({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const ready = useHasLazyScreens()
  const rendered = useRef(new Set<string>())
  useEffect(() => {
    rendered.current.add(state.routeNames[state.index]!)
    const next = state.routeNames.find((name) => !rendered.current.has(name))
    if (!ready || !next) return
    // Preloading changes the state, which brings the next tab's turn.
    return whenIdle(() => {
      rendered.current.add(next)
      navigation.preload(next)
    })
  }, [ready, state, navigation])
}
