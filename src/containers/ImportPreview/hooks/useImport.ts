import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { withItem } from '@/domain/changes'
import type { Degree } from '@/domain/degrees/degree'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { ImportMode, RowChoices } from '@/domain/importing/compare/choices'
import { compareRows } from '@/domain/importing/compare/compareRows'
import { importChange, type ImportOutcome, type ImportRequest } from '@/domain/importing/compare/importChange'
import { exceededLimit } from '@/domain/limits'
import { leadingMeanText } from '@/languages/figures'
import { newId, record, useRecord } from '@/store/record'
import { openIn } from '@/store/recordQueue'

function doneText(t: TFunction, outcome: ImportOutcome) {
  const parts = (['added', 'updated', 'newlyPlanned'] as const)
    .filter((part) => outcome[part].length > 0)
    .map((part) => t(`import.done.${part}`, { count: outcome[part].length }))
  return parts.join(', ') || t('import.done.nothing')
}

/** All the degrees, since the limits hold for them together. */
type Shown = { degrees: readonly Degree[]; open: Degree }

function foreseen(request: ImportRequest, { degrees, open }: Shown) {
  const before = { exams: open.exams, planned: open.plan.planned }
  // As long as the real ones, so that the record's size is foreseen exactly.
  const [id, now] = [newId(), new Date().toISOString()]
  const outcome = importChange(request, before, { newId: () => id, now })
  return { ...outcome, limit: exceededLimit(degrees, withItem(degrees, { ...open, exams: outcome.exams })) }
}

export type Foreseen = ReturnType<typeof foreseen>

class Unanswered extends Error {}

/** Resolves to what was done, or to undefined if the stored record raises a question that has no answer. */
async function store(request: ImportRequest, { exams, plan }: Degree) {
  let outcome: ImportOutcome | undefined
  try {
    await record.importExams((latest, stamp) => {
      // Another browser tab may have changed the record since the preview was shown.
      const isAsShown = latest.exams === exams && latest.planned === plan.planned
      const rows = isAsShown ? request.rows : compareRows(request.rows, latest.exams, latest.planned)
      outcome = importChange({ ...request, rows }, latest, stamp)
      if (outcome.unanswered.length > 0) throw new Unanswered()
      return { exams: outcome.exams, planned: outcome.planned }
    }, request.mode === 'replace')
  } catch (error) {
    if (error instanceof Unanswered) return undefined
    throw error
  }
  return outcome
}

/** While frozen, the preview keeps describing the record that it was offered for. */
function useShownRecord() {
  const degrees = useRecord((state) => state.degrees)
  const live = { degrees, open: useRecord(openIn) }
  const [frozen, setFrozen] = useState<Shown>()
  return { shown: frozen ?? live, freeze: () => setFrozen(live), thaw: () => setFrozen(undefined) }
}

/** Compares a list with the record, foresees what importing it would do, and imports it. */
export function useImport({ valid, notPassed }: ParsedList, choices: RowChoices) {
  const { t } = useTranslation()
  const { shown, freeze, thaw } = useShownRecord()
  const { exams, plan, profile } = shown.open
  const rows = compareRows(valid, exams, plan.planned)

  const foresee = (mode: ImportMode) =>
    foreseen({ ...choices, mode, rows, notPassed, degree: shown.open }, shown)

  async function run(mode: ImportMode) {
    freeze()
    const written = await withErrorToast(
      store({ ...choices, mode, rows, notPassed, degree: shown.open }, shown.open)
    )
    const outcome = written?.result
    if (outcome) showToast('success', doneText(t, outcome), leadingMeanText(t, outcome.exams, plan))
    else thaw()
    if (written && !outcome) showToast('error', t('import.recordChanged'))
    return outcome
  }

  return { recorded: exams, plan, requiredCredits: profile.requiredCredits, rows, foresee, run }
}
