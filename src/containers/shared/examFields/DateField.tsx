import { memo } from 'react'
import { DateInput } from '@/components/form/DateInput'
import type { DateInputProps } from '@/components/form/dateInputProps'
import { Field } from '@/components/form/Field'

export const DateField = memo(function DateField(input: DateInputProps) {
  return (
    <Field field={input.field} label={input.label} error={input.error}>
      <DateInput {...input} />
    </Field>
  )
})
