import { createContext, use, useRef, useSyncExternalStore } from 'react'
import type { StoreApi } from 'zustand'

/** Knows whether a screen can be seen, and tells its components when it can be again. */
export class Sight {
  readonly listeners = new Set<() => void>()

  private shown = false

  /** `isNext` knows of a navigation before the render that makes it, which saves a second render, but not of every one. */
  constructor(private readonly isNext: () => boolean) {}

  isInSight = () => this.shown || this.isNext()

  setShown(shown: boolean) {
    this.shown = shown
    if (shown) for (const listener of this.listeners) listener()
  }
}

export const SightContext = createContext(new Sight(() => true))

/** A store's hook, for which a screen that is out of sight does not redraw: it catches up when it is shown. */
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
