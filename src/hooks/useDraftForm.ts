import { type FormikErrors, useFormik } from 'formik'
import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ErrorCode, FieldErrors, Validated } from '@/domain/validation'
import { FieldFocus } from './fieldFocus'
import { useFieldHandlers } from './useFieldHandlers'
import { clearToast } from './useToast'

type Options<Draft, Value> = {
  /** Its keys are in the order of the fields on screen, which decides the first error. */
  initial: Draft
  validate: (draft: Draft) => Validated<Value>
  errorText: (t: TFunction, field: keyof Draft, code: ErrorCode, draft: Draft) => string
  /** Applies the rules by which one field changes another. */
  settle?: (draft: Draft, before: Draft) => Draft
}

const unsettled = <Draft>(draft: Draft) => draft

/** A form that validates on blur and on Save, and moves to its first error. */
export function useDraftForm<Draft extends object, Value>({
  initial,
  validate,
  errorText,
  settle = unsettled
}: Options<Draft, Value>) {
  type Field = keyof Draft & string

  const { t } = useTranslation()
  const [focus] = useState(() => new FieldFocus())
  const errorsOf = (draft: Draft) => (validate(draft).errors ?? {}) as FieldErrors<Draft>
  const formik = useFormik<Draft>({
    initialValues: initial,
    validate: (draft) => errorsOf(draft) as FormikErrors<Draft>,
    onSubmit: async () => undefined
  })
  const draft = formik.values
  const errors = formik.errors as FieldErrors<Draft>

  const { setValues, setFieldTouched } = formik
  // A new error waits for the field's blur, so only those that are known need another look.
  const hasErrors = Object.keys(errors).length > 0

  const change = (changes: Partial<Draft>) =>
    void setValues((before) => settle({ ...before, ...changes }, before), hasErrors)

  const handlers = useFieldHandlers(draft, change, setFieldTouched)

  const setter = <Name extends Field>(field: Name): ((value: Draft[Name]) => void) => handlers.get(field)!.set

  /** What a field needs to show its error. */
  function feedback(field: Field) {
    const code = formik.touched[field] && errors[field]
    return {
      field,
      error: code ? errorText(t, field, code, draft) : undefined,
      onBlur: handlers.get(field)!.blur
    }
  }

  async function submit(save: (value: Value) => Promise<void>) {
    clearToast()
    const { value, errors: invalid = {} } = validate(draft)
    if (value) return save(value)
    // Shows every error.
    await formik.submitForm()
    const firstInvalid = Object.keys(draft).find((field) => field in invalid)
    if (firstInvalid) focus.moveTo(firstInvalid)
  }

  return {
    draft,
    initial: formik.initialValues,
    dirty: formik.dirty,
    focus,
    change,
    setter,
    feedback,
    submit,
    /** Starts again from `values`, with any `edits` as changes on top of them. */
    restart(values: Draft, edits?: Partial<Draft>) {
      formik.resetForm({ values })
      if (edits) void formik.setValues({ ...values, ...edits }, false)
    },
    /** What a text input needs to edit a field. */
    typed: (field: Field) => ({
      ...feedback(field),
      value: String(draft[field]),
      onChangeText: setter(field) as (text: string) => void
    })
  }
}

export type DraftForm<Draft extends object, Value> = ReturnType<typeof useDraftForm<Draft, Value>>
