import { DateInput } from '@/components/form/DateInput'
import type { DateInputProps } from '@/components/form/dateInputProps'
import { Field } from '@/components/form/Field'

export function DateField(input: DateInputProps) {
  return (
    <Field field={input.field} label={input.label} error={input.error}>
      <DateInput {...input} />
    </Field>
  )
}
