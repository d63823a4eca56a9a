import { type FormikErrors, useFormik } from 'formik'
import { useState } from 'react'
import type { Verdict } from '@/domain/schema'
import { FieldFocus } from './fieldFocus'

type Options<Draft, Value> = {
  /** Its keys are in the order of the fields on screen, which decides the first error. */
  initial: Draft
  check: (draft: Draft) => Verdict<Value>
  errorText: (field: keyof Draft, draft: Draft) => string | undefined
  /** Applies the rules by which one field changes another. */
  settle?: (draft: Draft) => Draft
}

/** A form that validates on blur and on Save, and moves to its first error. */
export function useDraftForm<Draft extends object, Value>({
  initial,
  check,
  errorText,
  settle
}: Options<Draft, Value>) {
  type Field = keyof Draft & string

  const [focus] = useState(() => new FieldFocus())
  const problemsOf = (draft: Draft) => (check(draft).problems ?? {}) as FormikErrors<Draft>
  const formik = useFormik<Draft>({
    initialValues: initial,
    validate: problemsOf,
    onSubmit: async (draft) => check(draft).value
  })
  const draft = formik.values

  function change(changes: Partial<Draft>) {
    const changed = { ...draft, ...changes }
    void formik.setValues(settle?.(changed) ?? changed)
  }

  /** What a field needs to show its error. */
  function feedback(field: Field) {
    const invalid = formik.touched[field] && formik.errors[field]
    return {
      field,
      error: invalid ? errorText(field, draft) : undefined,
      // An empty field waits for Save: its error would move the control that is being tapped.
      onBlur: () => void (draft[field] !== '' && formik.setFieldTouched(field))
    }
  }

  const submit = async (save: (value: Value) => Promise<void>) => {
    const value: Value | undefined = await formik.submitForm()
    if (value) return save(value)
    const problems = problemsOf(draft)
    const firstInvalid = Object.keys(draft).find((field) => field in problems)
    if (firstInvalid) focus.moveTo(firstInvalid)
  }

  return {
    draft,
    dirty: formik.dirty,
    focus,
    change,
    feedback,
    submit,
    restart: (values: Draft) => formik.resetForm({ values }),
    /** What a text input needs to edit a field. */
    typed: (field: Field) => ({
      ...feedback(field),
      value: String(draft[field]),
      onChangeText: (text: string) => change({ [field]: text } as Partial<Draft>)
    })
  }
}

export type DraftForm<Draft extends object, Value> = ReturnType<typeof useDraftForm<Draft, Value>>
