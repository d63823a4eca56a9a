import { type FormikErrors, useFormik } from 'formik'
import type { TFunction } from 'i18next'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ErrorCode, FieldErrors, Validated } from '@/domain/validation'
import { FieldFocus } from './fieldFocus'
import { useAfterPress } from './useAfterPress'
import { clearToast } from './useToast'

type TypedField = {
  field: string
  value: string
  error?: string
  onChangeText: (text: string) => void
  onBlur: () => void
}

type Options<Draft, Value> = {
  /** Its keys are in the order of the fields on screen, which decides the first error. */
  initial: Draft
  validate: (draft: Draft) => Validated<Value, Draft>
  errorText: (t: TFunction, field: keyof Draft, code: ErrorCode, draft: Draft) => string
  /** Applies the rules by which one field changes another. `edited` names the fields that the student has just set. */
  normalize?: (draft: Draft, before: Draft, edited: string[]) => Draft
  /** `save` stores a valid value with this, which resolves to null if that fails. */
  store?: (value: Value, initial: Draft) => Promise<unknown>
}

type Setters<Draft> = { [Field in keyof Draft]: (value: Draft[Field]) => void }

const unchanged = <Draft>(draft: Draft) => draft

/** Makes one function for each field. It is a hook of its own, so that they outlast a change of the draft. */
function useHandlers<Draft extends object, Handler>(
  draft: Draft,
  handlerOf: (field: keyof Draft & string) => Handler
) {
  const [fields] = useState(() => Object.keys(draft) as (keyof Draft & string)[])
  return Object.fromEntries(fields.map((field) => [field, handlerOf(field)])) as Record<keyof Draft, Handler>
}

export function useDraftForm<Draft extends object, Value>(options: Options<Draft, Value>) {
  const { initial, validate, errorText, normalize = unchanged, store } = options
  const { t } = useTranslation()
  const [focus] = useState(() => new FieldFocus())
  const formik = useFormik<Draft>({
    initialValues: initial,
    validate: (draft) => (validate(draft).errors ?? {}) as FormikErrors<Draft>,
    onSubmit: async () => undefined
  })
  const { values: draft, initialValues, touched, setValues, setFieldTouched, submitForm, resetForm } = formik
  const errors = formik.errors as FieldErrors<Draft>

  // Handlers read the draft from here, so that a key renders only its own field again.
  const latest = useRef(draft)

  // A new error waits for the field's blur, so only those that are known need another look.
  const hasErrors = Object.keys(errors).length > 0
  // A change is known at once, so that a Save in the same event includes it.
  function change(changes: Partial<Draft>) {
    latest.current = normalize({ ...latest.current, ...changes }, latest.current, Object.keys(changes))
    void setValues(latest.current, hasErrors)
  }
  const set = useHandlers(
    draft,
    (field) => (value: unknown) => change({ [field]: value } as Partial<Draft>)
  ) as Setters<Draft>

  // An error that appeared during a press would move the control under the finger.
  const afterPress = useAfterPress()
  // A press on Save blurs a field too, but Save has then checked them all.
  const submitted = useRef<Draft>(undefined)
  // An empty field waits for Save, as the student may be coming back to it.
  const blur = useHandlers(
    draft,
    (field) => () =>
      afterPress(
        () => latest.current !== submitted.current && latest.current[field] !== '' && setFieldTouched(field)
      )
  )

  async function submit(save: (value: Value) => Promise<void>) {
    clearToast()
    submitted.current = latest.current
    const { value, errors: invalid = {} } = validate(latest.current)
    if (value) return save(value)
    // Submitting makes Formik show every error.
    await submitForm()
    const firstInvalid = Object.keys(latest.current).find((field) => field in invalid)
    if (firstInvalid) focus.moveTo(firstInvalid)
  }

  function restart(values: Draft, edits?: Partial<Draft>) {
    latest.current = { ...values, ...edits }
    resetForm({ values })
    if (edits) void setValues(latest.current, false)
  }

  function typed(field: keyof Draft & string): TypedField {
    const code = touched[field] && errors[field]
    return {
      field,
      value: String(draft[field]),
      error: code ? errorText(t, field, code, draft) : undefined,
      onChangeText: set[field] as (text: string) => void,
      onBlur: blur[field]
    }
  }

  return {
    draft,
    initial: initialValues,
    dirty: formik.dirty,
    focus,
    set,
    change,
    submit,
    save: (afterwards?: () => void) =>
      submit(async (value) => {
        if (await store?.(value, initialValues)) afterwards?.()
      }),
    restart,
    typed,
    chosen: <Field extends keyof Draft & string>(field: Field) => ({
      field,
      selected: draft[field],
      onChoose: set[field]
    }),
    switched: (field: keyof Draft & string) => ({
      testID: `field-${field}`,
      on: !!draft[field],
      onChange: set[field] as (on: boolean) => void
    })
  }
}

export type DraftForm<Draft extends object, Value> = ReturnType<typeof useDraftForm<Draft, Value>>

/** Returns `form.typed` as the same object until that field changes, so other fields' keys skip it. */
export function useField<Field>(form: { typed: (field: Field) => TypedField }, name: Field): TypedField {
  const { field, value, error, onChangeText, onBlur } = form.typed(name)
  return useMemo(
    () => ({ field, value, error, onChangeText, onBlur }),
    [field, value, error, onChangeText, onBlur]
  )
}
