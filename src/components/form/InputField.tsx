import { Field } from './Field'
import { FormInput, type FormInputProps } from './FormInput'

export function InputField(input: FormInputProps) {
  return (
    <Field field={input.field} label={input.label} error={input.error}>
      <FormInput {...input} />
    </Field>
  )
}
