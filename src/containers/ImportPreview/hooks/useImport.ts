import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { compareRows } from '@/domain/importing/compare/compareRows'
import {
  importChange,
  type ImportMode,
  type ImportOutcome,
  type RowChoices
} from '@/domain/importing/compare/importChange'
import { passedLimit } from '@/domain/limits'
import { leadingMeanText } from '@/languages/figures'
import { newExamId, record, useRecord } from '@/store/record'

function doneText(t: TFunction, outcome: ImportOutcome) {
  const parts = (['added', 'updated', 'newlyPlanned'] as const)
    .filter((part) => outcome[part].length > 0)
    .map((part) => t(`import.done.${part}`, { count: outcome[part].length }))
  return parts.join(', ') || t('import.done.nothing')
}

/** Compares a list with the record, foresees what importing it would do, and imports it. */
export function useImport(list: ParsedList, choices: RowChoices) {
  const { t } = useTranslation()
  const live = { exams: useRecord((state) => state.exams), plan: useRecord((state) => state.plan) }
  // From the tap on, the preview keeps describing the record that it was offered for.
  const [frozen, setFrozen] = useState<typeof live>()
  const { exams, plan } = frozen ?? live
  const { valid, notPassed, given } = list
  const rows = compareRows(valid, given, exams)

  function foresee(mode: ImportMode) {
    // As long as the real ones, so that the record's size is foreseen exactly.
    const [id, now] = [newExamId(), new Date().toISOString()]
    const outcome = importChange(
      { ...choices, mode, rows, notPassed, given },
      { exams, planned: plan.planned },
      { newId: () => id, now }
    )
    return { ...outcome, limit: passedLimit({ exams }, { exams: outcome.exams }) }
  }

  /** Resolves to what was done, or to undefined if nothing could be written. */
  async function run(mode: ImportMode) {
    setFrozen({ exams, plan })
    let outcome: ImportOutcome | undefined
    const written = await withErrorToast(
      record.importExams((latest, stamp) => {
        // Another browser tab may have changed the record since the preview was drawn.
        const compared = latest.exams === exams ? rows : compareRows(valid, given, latest.exams)
        outcome = importChange({ ...choices, mode, rows: compared, notPassed, given }, latest, stamp)
        return { exams: outcome.exams, planned: outcome.planned }
      }, mode === 'replace')
    )
    if (!written || !outcome) return void setFrozen(undefined)
    showToast('success', doneText(t, outcome), leadingMeanText(t, outcome.exams, plan))
    return outcome
  }

  return { recorded: exams, plan, rows, foresee, run }
}

export type Foreseen = ReturnType<ReturnType<typeof useImport>['foresee']>
