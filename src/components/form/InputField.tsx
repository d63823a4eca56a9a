import { FormInput, type FormInputProps } from './FormInput'
import { Field } from './Field'

export function InputField({ warning, ...entry }: FormInputProps & { warning?: string }) {
  return (
    <Field field={entry.field} label={entry.label} error={entry.error} warning={warning}>
      <FormInput {...entry} />
    </Field>
  )
}
