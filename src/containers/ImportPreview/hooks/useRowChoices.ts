import { useMemo, useState } from 'react'
import { type Decision, NO_CHOICES } from '@/domain/importing/compare/choices'

/** The actions keep their identity, so that a choice redraws only its own row. */
export function useRowChoices() {
  const [choices, setChoices] = useState(NO_CHOICES)

  const actions = useMemo(
    () => ({
      toggleLeftOut: (line: number) =>
        setChoices((before) => {
          const leftOut = new Set(before.leftOut)
          if (!leftOut.delete(line)) leftOut.add(line)
          return { ...before, leftOut }
        }),
      decide: (line: number, decision: Decision) =>
        setChoices((before) => ({ ...before, decisions: new Map(before.decisions).set(line, decision) })),
      setAddsToPlan: (addsToPlan: boolean) => setChoices((before) => ({ ...before, addsToPlan }))
    }),
    []
  )

  return { choices, actions }
}

export type RowActions = ReturnType<typeof useRowChoices>['actions']
