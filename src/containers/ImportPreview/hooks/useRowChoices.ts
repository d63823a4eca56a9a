import { useState } from 'react'
import type { Decision, RowChoices } from '@/domain/importing/compare/importChange'

const UNTOUCHED: RowChoices = { leftOut: new Set(), decisions: new Map(), addsToPlan: false }

export function useRowChoices() {
  const [choices, setChoices] = useState(UNTOUCHED)

  const actions = {
    toggleLeftOut: (line: number) =>
      setChoices((before) => {
        const leftOut = new Set(before.leftOut)
        if (!leftOut.delete(line)) leftOut.add(line)
        return { ...before, leftOut }
      }),
    decide: (line: number, decision: Decision) =>
      setChoices((before) => ({ ...before, decisions: new Map(before.decisions).set(line, decision) })),
    setAddsToPlan: (addsToPlan: boolean) => setChoices((before) => ({ ...before, addsToPlan }))
  }

  return { choices, actions }
}

export type RowActions = ReturnType<typeof useRowChoices>['actions']
