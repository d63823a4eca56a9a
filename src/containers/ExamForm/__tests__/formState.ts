// Drives the Exam Form's own state over the app's store, as its controls do, without rendering them.
import { act, renderHook } from '@testing-library/react-native'
import { aPlan } from '@/__tests__/support/plans'
import { printableStats } from '../../../../scripts/lib/printableStats'
import { statsOf } from '@/domain/exams/statistics'
import { currentRecord, record } from '@/store/record'
import { useExamForm } from '../hooks/useExamForm'

export const exams = () => currentRecord().exams
export const planned = () => currentRecord().plan.planned
export const meanOf = (list = exams()) => printableStats(statsOf(list)).weightedMean

export async function startWith({ exams = [], requiredCredits = null, ...plan } = {}) {
  await record.load()
  await record.saveProfile({ requiredCredits })
  await record.updatePlan(() => aPlan(plan))
  await record.importExams((lists) => ({ ...lists, exams }))
}

export function openForm(start = {}) {
  const { result, unmount } = renderHook(() => useExamForm(start))
  const state = () => result.current
  const run = (action) => act(async () => void (await action(state())))

  return {
    state,
    close: unmount,
    draft: () => state().form.draft,
    target: () => state().form.draft.linking.target,
    question: () => state().questions.question,

    /** A name's last letters are typed one by one, so that it passes through the names that it starts with. */
    async type(values) {
      for (const [field, value] of Object.entries(values)) {
        const text = ['credits', 'grade'].includes(field) ? String(value) : value
        const keys = field === 'name' ? [text.slice(0, -2), text.slice(0, -1)] : []
        for (const typed of [...keys, text]) await run(({ form }) => form.set[field](typed))
      }
    },

    suggest: (exam) => run(({ form }) => form.suggest(exam)),
    link: (target) => run(({ form }) => form.chooseLink(target)),
    answer: (target) => run(({ questions }) => questions.answerLink(target)),
    keepDegree: () => run(({ questions }) => questions.keepDegree()),
    save: () => run(({ finish }) => finish(() => undefined)),
    saveAndAdd: () => run(({ saveAndRestart }) => saveAndRestart()),
    refuse: (next = null) => run(({ form }) => form.submit((entered) => state().refuse(entered, next)))
  }
}
