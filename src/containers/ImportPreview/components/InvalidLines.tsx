import { memo, type ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { useRowHeights } from '@/components/lists/useRowHeights'
import type { InvalidRow } from '@/domain/csv/importExams'
import { allowedText, invalidLineText } from '@/languages/importText'
import { colors, radii, space, textScale } from '@/theme'
import { excerpt } from '../excerpt'

const ESTIMATED_LINE_HEIGHT = 40 + 46 * textScale

const lineOf = (row: InvalidRow) => String(row.line)

/** The invalid rows, scrolling under whatever `children` draw. */
export function InvalidLines({ rows, children }: { rows: InvalidRow[]; children: ReactNode }) {
  const { getItemLayout, measureRow, measureHeader } = useRowHeights(lineOf, ESTIMATED_LINE_HEIGHT)
  return (
    <FlatList
      testID="import-lines"
      tabIndex={0}
      data={rows}
      keyExtractor={lineOf}
      getItemLayout={getItemLayout}
      renderItem={({ item }) => <InvalidLine row={item} onMeasure={measureRow} />}
      ListHeaderComponent={<View onLayout={measureHeader}>{children}</View>}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  )
}

type LineProps = { row: InvalidRow; onMeasure: (row: InvalidRow, height: number) => void }

const InvalidLine = memo(function InvalidLine({ row, onMeasure }: LineProps) {
  return (
    <View
      testID="import-invalid-row"
      accessible
      onLayout={({ nativeEvent }) => onMeasure(row, nativeEvent.layout.height + space.small)}
      style={styles.line}
    >
      <AppText font="control" color="error">
        {invalidLineText(row)}
      </AppText>
      {row.error.column && (
        <AppText font="meta" color="error">
          {allowedText(row.error)}
        </AppText>
      )}
      <AppText font="meta" color="textSecondary">
        {excerpt(row.raw, 160)}
      </AppText>
    </View>
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  line: {
    gap: space.tight,
    marginBottom: space.small,
    padding: space.medium,
    borderRadius: radii.input,
    backgroundColor: colors.errorPanel
  }
})
