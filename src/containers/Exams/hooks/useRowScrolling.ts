import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import { type FlatList, type FlatListProps, Platform } from 'react-native'
import { useRowHeights } from '@/hooks/useRowHeights'
import { sizes, space, useTextScale } from '@/theme'
import type { RowSwipe } from './useRowSwipe'

const ROWS_IN_SIGHT = 8
const REVEAL_MS = 1200

export const ADD_BUTTON_ROOM = sizes.floatingButton + space.gutter + space.small

const idOf = ({ id }: { id: string }) => id

export type RowScrolling<Row> = {
  rows: readonly Row[]
  query: string
  revealId?: string
  onRevealed: () => void
  swipe: RowSwipe
}

/** Starts each search at the top, and holds the exam to reveal in view while the rows around it are measured. */
export function useRowScrolling<Row extends { id: string }>(options: RowScrolling<Row>) {
  const { rows, query, revealId, onRevealed, swipe } = options
  const list = useRef<FlatList<Row>>(null)
  const scrollTop = useRef(0)
  const [listHeight, setListHeight] = useState(0)
  const { getItemLayout, measureRow, measureHeader, revision } = useRowHeights<Row>(
    idOf,
    42 + 40 * useTextScale()
  )
  const [scrolledOn, setScrolledOn] = useState<readonly Row[]>()

  const scrollTo = useEffectEvent((offset: number) => {
    scrollTop.current = offset
    list.current?.scrollToOffset({ offset, animated: false })
  })

  useLayoutEffect(() => {
    if (scrollTop.current > 0) scrollTo(0)
  }, [query])

  useEffect(() => {
    const index = revealId ? rows.findIndex(({ id }) => id === revealId) : -1
    if (index === -1 || listHeight === 0) return
    const { offset, length } = getItemLayout(rows, index)
    const spare = Math.max(0, listHeight - ADD_BUTTON_ROOM - length)
    const inView = offset >= scrollTop.current && offset <= scrollTop.current + spare
    if (!inView) scrollTo(Math.max(0, offset - spare / 2))
  }, [revealId, rows, listHeight, revision, getItemLayout])

  // Its time starts once the list is in sight, and ends early if the student moves on.
  useFocusEffect(() => {
    if (!revealId) return
    const timer = setTimeout(onRevealed, REVEAL_MS)
    return () => clearTimeout(timer)
  })
  const navigation = useNavigation()
  useEffect(() => {
    if (revealId) return navigation.addListener('blur', onRevealed)
  }, [navigation, revealId, onRevealed])

  const listProps = {
    keyExtractor: idOf,
    getItemLayout,
    initialNumToRender: ROWS_IN_SIGHT,
    // A browser renders rows beyond the screen only once the student scrolls. A phone's first fling would outrun that.
    windowSize: Platform.OS === 'web' && scrolledOn !== rows ? 1.1 : 5,
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => {
      if (nativeEvent.contentOffset.y === scrollTop.current) return
      scrollTop.current = nativeEvent.contentOffset.y
      setScrolledOn(rows)
      swipe.close()
    }
  } satisfies Partial<FlatListProps<Row>>

  return { list, listProps, measureRow, measureHeader }
}
