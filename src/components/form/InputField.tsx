import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Range } from '@/domain/validation'
import { useTextScale } from '@/theme'
import { WrappingRow } from '../layout/Boxes'
import { Field } from './Field'
import { FormInput, type FormInputProps, rangeProps } from './FormInput'
import { inputStyles } from './Input'

type Props = FormInputProps & {
  range?: Range
  children?: ReactNode
}

export function InputField({ range, hint, children, ...input }: Props) {
  const width = 16 + 60 * useTextScale()
  const entry = (
    <FormInput {...(range && { ...rangeProps(range), style: [inputStyles.narrow, { width }] })} {...input} />
  )
  return (
    <Field field={input.field} label={input.label} error={input.error} hint={hint}>
      {children === undefined ? (
        entry
      ) : (
        <WrappingRow gap="choices" style={styles.row}>
          {entry}
          {children}
        </WrappingRow>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' }
})
