import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import { useFrozenRecord } from '@/containers/shared/record/useFrozenRecord'
import { withItem } from '@/domain/changes'
import { type Degree, listsOf } from '@/domain/degrees/degree'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { ImportMode, RowChoices } from '@/domain/importing/compare/choices'
import { compareRows } from '@/domain/importing/compare/compareRows'
import { importChange, type ImportOutcome, type ImportRequest } from '@/domain/importing/compare/importChange'
import { exceededLimit } from '@/domain/limits'
import { leadingMeanText } from '@/languages/figures'
import { RecordError } from '@/services/storage/recordError'
import { newId, record } from '@/store/record'
import { openIn } from '@/store/recordQueue'

function doneText(t: TFunction, outcome: ImportOutcome) {
  const parts = (['added', 'updated', 'newlyPlanned'] as const)
    .filter((part) => outcome[part].length > 0)
    .map((part) => t(`import.done.${part}`, { count: outcome[part].length }))
  return parts.join(', ') || t('import.done.nothing')
}

/** It takes all the degrees, since the limits hold for them together. */
function foreseen(request: ImportRequest, degree: Degree, degrees: readonly Degree[]) {
  // These are as long as the real ones, so that the record's size is foreseen exactly.
  const id = newId()
  const now = new Date().toISOString()
  const outcome = importChange(request, listsOf(degree), { newId: () => id, now })
  return { ...outcome, limit: exceededLimit(degrees, withItem(degrees, { ...degree, exams: outcome.exams })) }
}

export type Foreseen = ReturnType<typeof foreseen>

async function write(request: ImportRequest, { exams, plan }: Degree) {
  let outcome: ImportOutcome | undefined
  await record.importExams((latest, stamp) => {
    // Another browser tab may have changed the record since the preview was shown, which can raise new questions.
    const isAsShown = latest.exams === exams && latest.planned === plan.planned
    const rows = isAsShown ? request.rows : compareRows(request.rows, latest.exams, latest.planned)
    outcome = importChange({ ...request, rows }, latest, stamp)
    if (outcome.unanswered.length > 0) throw new RecordError('recordChanged')
    return outcome
  }, request.mode === 'replace')
  return outcome
}

export function useImport({ valid, notPassed }: ParsedList, choices: RowChoices) {
  const { t } = useTranslation()
  const { shown, store } = useFrozenRecord((state) => state)
  const { degrees } = shown
  const degree = openIn(shown)
  const rows = compareRows(valid, degree.exams, degree.plan.planned)
  const requestOf = (mode: ImportMode) => ({ ...choices, mode, rows, notPassed, degree })

  async function run(mode: ImportMode) {
    const outcome = await store(write(requestOf(mode), degree))
    if (outcome) showToast('success', doneText(t, outcome), leadingMeanText(t, outcome.exams, degree.plan))
    return outcome
  }

  return { degree, rows, foresee: (mode: ImportMode) => foreseen(requestOf(mode), degree, degrees), run }
}
