import { useLayoutEffect, useRef, useState } from 'react'
import { useAfterPress } from './useAfterPress'

/** What each field of a draft calls. They outlast a change of the draft, so that a key redraws only its own field. */
export function useFieldHandlers<Draft extends object>(
  draft: Draft,
  change: (changes: Partial<Draft>) => void,
  touch: (field: string) => unknown
) {
  const [fields] = useState(() => Object.keys(draft) as (keyof Draft & string)[])
  const latest = useRef(draft)
  useLayoutEffect(() => void (latest.current = draft))
  // An error that appeared during a press would move the control under the finger.
  const afterPress = useAfterPress()

  return new Map(
    fields.map((field) => [
      field,
      {
        set: (value: unknown) => change({ [field]: value } as Partial<Draft>),
        // An empty field waits for Save, as the student may be coming back to it.
        blur: () => afterPress(() => latest.current[field] !== '' && touch(field))
      }
    ])
  )
}
