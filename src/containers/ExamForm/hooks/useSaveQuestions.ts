import { useState } from 'react'
import { isAfterFinish } from '@/domain/degrees/finish'
import { type LinkQuestion, linkQuestionOf, type LinkTarget } from '@/domain/saving/examEntry'
import { saveExam, savingOf } from '@/domain/saving/saveExam'
import { currentRecord } from '@/store/record'
import { currentContext, type Entered, type EntryForm } from './useEntryForm'

type Save = (entered: Entered) => Promise<void>

function linkQuestionAtSave({ entry, details }: Entered, { original }: EntryForm['context']) {
  const context = currentContext(original)
  const after = saveExam(context, savingOf(original?.id ?? '', details, original), '')
  return linkQuestionOf(entry, context, currentRecord(), after.problem ? undefined : after)
}

/** Holds back Save, and Refuse too, while the form has a question. The answer then lets it go on. */
export function useSaveQuestions(form: EntryForm) {
  const [held, setHeld] = useState<{ question: LinkQuestion | 'degree'; save: Save }>()
  const { context } = form

  const submit = (save: Save, knowsDegree: boolean) =>
    form.submit(async (entered) => {
      const asksDegree = !knowsDegree && isAfterFinish(currentRecord().plan.finished, entered.details.date)
      const question = asksDegree ? 'degree' : linkQuestionAtSave(entered, context)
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
      form.answerLink(target)
      return resume()
    }
  }
}
