import { useState } from 'react'
import { isAfterFinish } from '@/domain/degrees/finish'
import { doubtsOf, isLinkOpen, type LinkTarget } from '@/domain/saving/examEntry'
import { exceedsDegree } from '@/domain/saving/linkRules'
import { saveExam, savingOf } from '@/domain/saving/saveExam'
import { currentRecord } from '@/store/record'
import { currentContext, type Entered, type EntryForm } from './useEntryForm'

export type LinkQuestion = 'similar' | 'surplus'

type Save = (entered: Entered) => Promise<void>

function linkQuestion(
  { entry, details }: Entered,
  { original }: EntryForm['context']
): LinkQuestion | undefined {
  const context = currentContext(original)
  if (!isLinkOpen(entry, context)) return undefined
  if (doubtsOf(entry, context).length > 0) return 'similar'
  const after = saveExam(context, savingOf(original?.id ?? '', details, original), '')
  const overfills =
    !after.problem && exceedsDegree(after, currentRecord()) && !exceedsDegree(context, currentRecord())
  return overfills ? 'surplus' : undefined
}

/** Holds back Save, and Refuse too, while the form has a question. The answer then lets it go on. */
export function useSaveQuestions(form: EntryForm) {
  const [held, setHeld] = useState<{ question: LinkQuestion | 'degree'; save: Save }>()
  const { context } = form

  const submit = (save: Save, knowsDegree: boolean) =>
    form.submit(async (entered) => {
      const asksDegree = !knowsDegree && isAfterFinish(currentRecord().plan.finished, entered.details.date)
      const question = asksDegree ? 'degree' : linkQuestion(entered, context)
      if (question) setHeld({ question, save })
      else await save(entered)
    })

  async function resume() {
    setHeld(undefined)
    if (held) await submit(held.save, true)
  }

  return {
    submit: (save: Save) => submit(save, !!context.original),
    question: held?.question,
    cancel: () => setHeld(undefined),
    keepDegree: resume,
    answerLink(target: LinkTarget) {
      form.chooseLink(target)
      return resume()
    }
  }
}
