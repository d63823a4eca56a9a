import { StyleSheet } from 'react-native'
import { FieldEntry, type FieldEntryProps } from '@/components/form/FieldEntry'
import type { Range } from '@/domain/rules'
import { space, textScale } from '@/theme'

/** A short input for a whole number, which shows its range while it is empty. */
export function RangeEntry({ range, ...entry }: FieldEntryProps & { range: Range }) {
  return (
    <FieldEntry
      {...entry}
      inputMode="numeric"
      placeholder={`${range.min}–${range.max}`}
      style={styles.input}
    />
  )
}

const styles = StyleSheet.create({
  input: { width: 16 + 60 * textScale, paddingHorizontal: space.tight, textAlign: 'center' }
})
