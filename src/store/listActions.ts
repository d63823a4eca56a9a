import type { ExamLists } from '@/domain/planned/plannedExam'
import { keyOf } from '@/services/storage/keys'
import { type RecordQueue, timestamp } from './recordQueue'
import { bulkChange } from './undo'

type Import = (lists: ExamLists, source: { newId: () => string; now: string }) => ExamLists

export const listActions = ({ queued, change }: RecordQueue, newId: () => string) => ({
  deleteAllExams: queued(() =>
    change(({ degreeId }) => ({ exams: [], endsUndo: true, discardedKeys: [keyOf('exams', degreeId)] }))
  ),

  /** `run` gets the latest stored lists. */
  importExams: queued((run: Import, replacesAll: boolean = false) =>
    change((record) => {
      const { plan } = record
      const { exams, planned } = run(
        { exams: record.exams, planned: plan.planned },
        { newId, now: timestamp() }
      )
      return {
        exams,
        plan: planned === plan.planned ? undefined : { ...plan, planned },
        endsUndo: replacesAll,
        replaces: replacesAll ? 'replaceAll' : undefined,
        undo: (after) => bulkChange('import', record, after)
      }
    })
  )
})
