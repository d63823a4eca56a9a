import type { InitialState, NavigationContainerRef } from '@react-navigation/native'
import type { StackRoutes } from './routes'

/** A phone always starts on Home, and its Back button needs no history. */
export const initialState = (): InitialState | undefined => undefined

export const followBrowserHistory = (_navigation: NavigationContainerRef<StackRoutes>) => (): void =>
  undefined
