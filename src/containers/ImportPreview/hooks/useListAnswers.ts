import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import type { Answers, CheckAnswer } from '@/domain/importing/answers'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { withChecks } from '@/domain/importing/apply/rowEdits'
import { type Decision, NO_CHOICES, type PlanAnswer, withAnswer } from '@/domain/importing/compare/choices'

type Rows = readonly { line: number }[]

/** These decide where a row starts, so after a change a line may hold another exam. */
const REGROUPING = ['quotes', 'cardOrder'] as const

export function useListAnswers() {
  const { t } = useTranslation()
  const [answers, setAnswers] = useState<Answers>({})
  const [choices, setChoices] = useState(NO_CHOICES)

  function onAnswer(answer: Answers) {
    const next = { ...answers, ...answer }
    if (REGROUPING.every((kind) => next[kind] === answers[kind])) return setAnswers(next)
    if (answers.edits || answers.checks || choices !== NO_CHOICES) showToast('info', t('import.regrouped'))
    setAnswers({ ...next, edits: undefined, checks: undefined })
    setChoices(NO_CHOICES)
  }

  const actions = {
    check: (checks: (readonly [line: number, CheckAnswer])[]) =>
      setAnswers((before) => withChecks(before, checks)),
    toggleLeftOut: (line: number) =>
      setChoices((before) => {
        const leftOut = new Set(before.leftOut)
        if (!leftOut.delete(line)) leftOut.add(line)
        return { ...before, leftOut }
      }),
    decide: (rows: Rows, decision: Decision) =>
      setChoices((before) => ({ ...before, decisions: withAnswer(before.decisions, rows, decision) })),
    /** An earlier Skip or ⊖ would drop what the student has just typed in the row. */
    stopSkipping: (line: number) =>
      setChoices((before) => {
        const decisions = new Map(before.decisions)
        const leftOut = new Set(before.leftOut)
        if (decisions.get(line) === 'skip') decisions.delete(line)
        leftOut.delete(line)
        return { ...before, decisions, leftOut }
      }),
    answerForPlan: (rows: Rows, answer: PlanAnswer) =>
      setChoices((before) => ({ ...before, planAnswers: withAnswer(before.planAnswers, rows, answer) })),
    setAddsToPlan: (addsToPlan: boolean) => setChoices((before) => ({ ...before, addsToPlan }))
  }

  return { answers, onAnswer, choices, actions }
}

export type ListAnswers = ReturnType<typeof useListAnswers>
export type RowActions = ListAnswers['actions']

export type AnswerProps = Pick<ListAnswers, 'answers' | 'onAnswer'> & { list: ParsedList }
