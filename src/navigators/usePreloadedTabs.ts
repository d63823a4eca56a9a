import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useEffect, useRef, useState } from 'react'
import { whenIdle } from '@/services/scheduling'
import { useHasLazyScreens } from './LazyScreen'

/** Renders the tabs ahead of their first tap, one in each idle moment. A change of tab goes first. Tells when it is done. */
export function usePreloadedTabs({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const ready = useHasLazyScreens()
  const rendered = useRef(new Set<string>())
  const [isDone, setDone] = useState(false)
  useEffect(() => {
    rendered.current.add(state.routeNames[state.index]!)
    const next = state.routeNames.find((name) => !rendered.current.has(name))
    if (!ready || isDone) return
    // Preloading changes the state, which brings the next tab's turn.
    return whenIdle(() => {
      if (!next) return setDone(true)
      rendered.current.add(next)
      navigation.preload(next)
    })
  }, [ready, isDone, state, navigation])
  return isDone
}
