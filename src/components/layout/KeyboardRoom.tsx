import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { KeyboardAvoidingView, KeyboardProvider as Provider } from 'react-native-keyboard-controller'

/** Preloading focuses a hidden field, which can flash iOS's keyboard at launch. */
export function KeyboardProvider({ children }: { children: ReactNode }) {
  return <Provider preload={false}>{children}</Provider>
}

/** `covered` is the room at the foot that the keyboard may take, such as the home bar's inset. */
export type KeyboardRoomProps = ViewProps & { covered?: number }

/** Shrinks in step with the keyboard. React Native's own view misses a keyboard that is already open. */
export function KeyboardRoom({ covered = 0, ...view }: KeyboardRoomProps) {
  return <KeyboardAvoidingView {...view} behavior="padding" keyboardVerticalOffset={-covered} />
}
