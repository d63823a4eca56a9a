import { FieldEntry, type FieldEntryProps } from './FieldEntry'
import { Labelled } from './Labelled'

export function TypedField({ warning, ...entry }: FieldEntryProps & { warning?: string }) {
  return (
    <Labelled field={entry.field} label={entry.label} error={entry.error} warning={warning}>
      <FieldEntry {...entry} />
    </Labelled>
  )
}
