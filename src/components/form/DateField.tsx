import { DateInput } from './DateInput'
import type { DateInputProps } from './dateInputProps'
import { Field } from './Field'

export function DateField(input: DateInputProps) {
  return (
    <Field field={input.field} label={input.label} error={input.error}>
      <DateInput {...input} />
    </Field>
  )
}
