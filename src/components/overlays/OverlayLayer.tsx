import { type ReactNode, useId, useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'

const useLayer = create<Record<string, ReactNode>>(() => ({}))

/** Draws its children over the whole app. Paper's portal would do, but its host loads all of Paper's themes at the start. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId()
  useLayoutEffect(() => useLayer.setState({ [id]: children }), [id, children])
  useLayoutEffect(() => () => useLayer.setState(({ [id]: _closed, ...open }) => open, true), [id])
  return null
}

export function OverlayLayer() {
  return Object.entries(useLayer()).map(([id, children]) => (
    <View key={id} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ))
}
