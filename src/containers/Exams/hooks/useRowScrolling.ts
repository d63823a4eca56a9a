import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native'
import type { Exam } from '@/domain/exam'
import { sizes, space, textScale } from '@/theme'
import { RowHeights } from '../rowHeights'

const ESTIMATED_ROW_HEIGHT = 42 + 40 * textScale
const REVEAL_MS = 1200

/** The strip at the foot of the list over which the "+" floats. */
export const ADD_BUTTON_ROOM = sizes.floatingButton + space.gutter + space.small

type Options = {
  rows: readonly Exam[]
  query: string
  revealId?: string
  onRevealed: () => void
  onScroll: () => void
}

/** Starts each search at the top, and holds the exam to reveal in view while the rows around it are measured. */
export function useRowScrolling({ rows, query, revealId, onRevealed, onScroll }: Options) {
  const list = useRef<FlatList<Exam>>(null)
  const viewport = useRef({ top: 0, height: 0 })
  const [heights] = useState(() => new RowHeights(ESTIMATED_ROW_HEIGHT))
  const [layoutVersion, setLayoutVersion] = useState(0)

  const scrollTo = useCallback((offset: number) => {
    viewport.current.top = offset
    list.current?.scrollToOffset({ offset, animated: false })
  }, [])

  useLayoutEffect(() => {
    if (viewport.current.top > 0) scrollTo(0)
  }, [query, scrollTo])

  useEffect(() => {
    const index = revealId ? rows.findIndex(({ id }) => id === revealId) : -1
    if (index === -1) return
    const { offset, length } = heights.layoutOf(rows, index)
    const { top, height } = viewport.current
    const clear = height - ADD_BUTTON_ROOM
    if (offset < top || offset + length > top + clear)
      scrollTo(Math.max(0, offset - Math.max(0, clear - length) / 2))
  }, [revealId, rows, heights, layoutVersion, scrollTo])

  const endReveal = useEffectEvent(onRevealed)
  useEffect(() => {
    if (!revealId) return
    const timer = setTimeout(() => endReveal(), REVEAL_MS)
    return () => clearTimeout(timer)
  }, [revealId])

  const measureRow = useCallback(
    (id: string, height: number) => {
      if (height > 0 && heights.setRow(id, height)) setLayoutVersion((version) => version + 1)
    },
    [heights]
  )

  const listProps = {
    getItemLayout: (data, index) => heights.layoutOf(data ?? [], index),
    onScroll: ({ nativeEvent }) => {
      if (nativeEvent.contentOffset.y !== viewport.current.top) onScroll()
      viewport.current.top = nativeEvent.contentOffset.y
    },
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height
      if (revealId) setLayoutVersion((version) => version + 1)
    }
  } satisfies Partial<FlatListProps<Exam>>

  const measureHeader = ({ nativeEvent }: LayoutChangeEvent) => heights.setHeader(nativeEvent.layout.height)

  return { list, listProps, measureRow, measureHeader }
}
