import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/**
 * Tells a list where each row lies, so that it can jump to any of thousands without rendering those in between.
 * Text wraps, so rows that were rendered count at their measured height and the rest at the shortest seen.
 */
class RowHeights<Row> {
  private readonly measured = new Map<string, number>()
  private shortest: number | undefined
  private header = 0
  private cache: { rows: ArrayLike<Row>; offsets: Float64Array } | undefined

  constructor(
    private readonly keyOf: (row: Row) => string,
    private readonly estimate: number
  ) {}

  private heightOf(row: Row) {
    return this.measured.get(this.keyOf(row)) ?? this.shortest ?? this.estimate
  }

  /** Returns whether the height was a surprise, which moves other rows. */
  setRow(row: Row, height: number) {
    const surprise = height !== this.heightOf(row)
    this.measured.set(this.keyOf(row), height)
    this.shortest = Math.min(height, this.shortest ?? height)
    if (surprise) this.cache = undefined
    return surprise
  }

  setHeader(height: number) {
    this.header = height
  }

  layoutOf(rows: ArrayLike<Row>, index: number) {
    if (this.cache?.rows !== rows) {
      const offsets = new Float64Array(rows.length + 1)
      for (let row = 0; row < rows.length; row++) offsets[row + 1] = offsets[row]! + this.heightOf(rows[row]!)
      this.cache = { rows, offsets }
    }
    const top = this.cache.offsets[index] ?? 0
    return { index, offset: this.header + top, length: (this.cache.offsets[index + 1] ?? top) - top }
  }
}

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
