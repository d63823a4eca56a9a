import { StyleSheet } from 'react-native'
import { FormInput, type FormInputProps } from './FormInput'
import type { Range } from '@/domain/validation'
import { space, textScale } from '@/theme'

/** A short input for a whole number, which shows its range while it is empty. */
export function RangeInput({ range, ...entry }: FormInputProps & { range: Range }) {
  return (
    <FormInput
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
