import { StyleSheet } from 'react-native'
import type { Range } from '@/domain/validation'
import { space, useTextScale } from '@/theme'
import { FormInput, type FormInputProps } from './FormInput'

export function RangeInput({ range, ...entry }: FormInputProps & { range: Range }) {
  const width = 16 + 60 * useTextScale()
  return (
    <FormInput
      {...entry}
      inputMode="numeric"
      placeholder={`${range.min}–${range.max}`}
      style={[styles.input, { width }]}
    />
  )
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: space.tight, textAlign: 'center' }
})
