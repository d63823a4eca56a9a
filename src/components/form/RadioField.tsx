import { type FieldProps, Field } from './Field'
import { RadioGroup } from './RadioGroup'

type Props<Value> = FieldProps & {
  hint?: string
  values: readonly Value[]
  labelOf: (value: Value) => string
  selected: Value | null
  onChoose: (value: Value) => void
  /** Each choice's test id is this, or the field's name, and the value. */
  idPrefix?: string
}

export function RadioField<Value extends string | number>(props: Props<Value>) {
  const { field, label, error, hint, values, labelOf, selected, onChoose, idPrefix = field } = props
  const choices = values.map((value) => ({ value, label: labelOf(value), testID: `${idPrefix}-${value}` }))
  return (
    <Field field={field} label={label} error={error} hint={hint}>
      <RadioGroup
        testID={`field-${field}`}
        label={label}
        choices={choices}
        selected={selected}
        onChoose={onChoose}
      />
    </Field>
  )
}
