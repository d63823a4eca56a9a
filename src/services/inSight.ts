import { createContext, use, useRef, useSyncExternalStore } from 'react'
import type { StoreApi } from 'zustand'

export class Sight {
  readonly listeners = new Set<() => void>()

  private shown = false

  /** `isNext` reports most navigations before they are rendered, which saves the screen a second render. */
  constructor(private readonly isNext: () => boolean) {}

  isInSight = () => this.shown || this.isNext()

  setShown(shown: boolean) {
    this.shown = shown
    if (shown) for (const listener of this.listeners) listener()
  }
}

export const SightContext = createContext(new Sight(() => true))

/** Subscribes to a store without rendering a hidden screen again. The screen catches up when it is shown. */
export function useWhileInSight<State, Selected>(store: StoreApi<State>, select: (state: State) => Selected) {
  const sight = use(SightContext)
  const seen = useRef(store.getState())

  function subscribe(listener: () => void) {
    const unsubscribe = store.subscribe(listener)
    sight.listeners.add(listener)
    return () => {
      unsubscribe()
      sight.listeners.delete(listener)
    }
  }

  return useSyncExternalStore(subscribe, () => {
    if (seen.current !== store.getState() && sight.isInSight()) seen.current = store.getState()
    return select(seen.current)
  })
}
