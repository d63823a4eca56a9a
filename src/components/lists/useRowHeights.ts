import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { RowHeights } from './rowHeights'

/** Gives a FlatList its `getItemLayout`. `revision` changes whenever a measurement has moved rows. */
export function useRowHeights<Row>(keyOf: (row: Row) => string, estimate: number) {
  const [heights] = useState(() => new RowHeights(keyOf, estimate))
  const [revision, setRevision] = useState(0)

  return {
    revision,
    getItemLayout: (rows: ArrayLike<Row> | null | undefined, index: number) =>
      heights.layoutOf(rows ?? [], index),
    measureHeader: ({ nativeEvent }: LayoutChangeEvent) => heights.setHeader(nativeEvent.layout.height),
    measureRow(row: Row, height: number) {
      // A hidden screen reports its rows as empty.
      if (height > 0 && heights.setRow(row, height)) setRevision((count) => count + 1)
    }
  }
}
