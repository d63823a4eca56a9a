import { useMemo, useState } from 'react'
import { showToast } from '@/components/overlays/Toasts'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { compareRows } from '@/domain/importing/compare/compareRows'
import type { ImportMode, RowChoices } from '@/domain/importing/compare/choices'
import { importChange, type ImportOutcome } from '@/domain/importing/compare/importChange'
import { passedLimit } from '@/domain/limits'
import { leadingMeanText } from '@/languages/figures'
import { i18n } from '@/languages/i18n'
import { newExamId, record, useRecord } from '@/store/record'
import { withErrorToast } from '../../shared/withErrorToast'

function doneText(outcome: ImportOutcome) {
  const parts = (['added', 'updated', 'newlyPlanned'] as const)
    .filter((part) => outcome[part].length > 0)
    .map((part) => i18n.t(`import.done.${part}`, { count: outcome[part].length }))
  return parts.join(', ') || i18n.t('import.done.nothing')
}

/** Compares a list with the record, foresees what importing it would do, and imports it. */
export function useImport(list: ParsedList, choices: RowChoices) {
  const live = { exams: useRecord((state) => state.exams), plan: useRecord((state) => state.plan) }
  // From the tap on, the preview keeps describing the record that it was offered for.
  const [frozen, setFrozen] = useState<typeof live>()
  const { exams, plan } = frozen ?? live
  const { valid, notPassed } = list
  const rows = useMemo(() => compareRows(valid, exams), [valid, exams])

  const foresee = useMemo(() => {
    // As long as the real ones, so that the record's size is foreseen exactly.
    const [id, now] = [newExamId(), new Date().toISOString()]
    return (mode: ImportMode) => {
      const outcome = importChange(
        { ...choices, mode, rows, notPassed },
        { exams, planned: plan.planned },
        { newId: () => id, now }
      )
      return { ...outcome, limit: passedLimit({ exams }, { exams: outcome.exams }) }
    }
  }, [choices, rows, notPassed, exams, plan])

  /** Resolves to what was done, or to undefined if nothing could be written. */
  async function run(mode: ImportMode) {
    setFrozen({ exams, plan })
    let outcome: ImportOutcome | undefined
    const written = await withErrorToast(
      record.importExams((latest, stamp) => {
        // Another browser tab may have changed the record since the preview was drawn.
        const compared = latest.exams === exams ? rows : compareRows(valid, latest.exams)
        outcome = importChange({ ...choices, mode, rows: compared, notPassed }, latest, stamp)
        return { exams: outcome.exams, planned: outcome.planned }
      })
    )
    if (!written || !outcome) return void setFrozen(undefined)
    showToast('success', doneText(outcome), leadingMeanText(outcome.exams, plan))
    return outcome
  }

  return { recorded: exams, plan, rows, foresee, run }
}

export type Foreseen = ReturnType<ReturnType<typeof useImport>['foresee']>
