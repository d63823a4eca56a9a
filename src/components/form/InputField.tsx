import { memo } from 'react'
import { Field } from './Field'
import { FormInput, type FormInputProps } from './FormInput'

export const InputField = memo(function InputField(input: FormInputProps) {
  return (
    <Field field={input.field} label={input.label} error={input.error}>
      <FormInput {...input} />
    </Field>
  )
})
