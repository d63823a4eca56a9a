import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import type { KeyboardRoomProps } from './KeyboardRoom'

/** Safari lays its keyboard over the page, where other browsers shrink the page. This does it for Safari. */
export function KeyboardProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    const viewport = window.visualViewport!
    function fit() {
      // Pinching also shrinks the viewport, and must leave the layout alone.
      const height = Math.round(viewport.height * viewport.scale)
      const covered = height < document.documentElement.clientHeight - 1
      document.getElementById('root')!.style.height = covered ? `${height}px` : ''
      // Safari has pushed the page up to show the field.
      if (covered && viewport.scale === 1) window.scrollTo(0, 0)
    }
    viewport.addEventListener('resize', fit)
    viewport.addEventListener('scroll', fit)
    return () => {
      viewport.removeEventListener('resize', fit)
      viewport.removeEventListener('scroll', fit)
    }
  }, [])
  return children
}

export function KeyboardRoom({ style, children }: KeyboardRoomProps) {
  return <View style={style}>{children}</View>
}
