import { Choices } from './Choices'
import { type FieldProps, Labelled } from './Labelled'

type Props<Value> = FieldProps & {
  values: readonly Value[]
  labelOf: (value: Value) => string
  selected: Value | null
  onChoose: (value: Value) => void
  /** Each choice's test id is this, or the field's name, and the value. */
  idPrefix?: string
}

export function ChoiceField<Value extends string | number>(props: Props<Value>) {
  const { field, label, values, labelOf, selected, onChoose, idPrefix = field } = props
  const choices = values.map((value) => ({ value, label: labelOf(value), testID: `${idPrefix}-${value}` }))
  return (
    <Labelled field={field} label={label}>
      <Choices
        testID={`field-${field}`}
        label={label}
        choices={choices}
        selected={selected}
        onChoose={onChoose}
      />
    </Labelled>
  )
}
