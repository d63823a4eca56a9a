import { listsOf } from '@/domain/degrees/degree'
import type { Stamp } from '@/domain/importing/compare/importChange'
import type { ExamLists } from '@/domain/planned/plannedExam'
import { type Saved, saveExam, type Saving } from '@/domain/saving/saveExam'
import { keyOf } from '@/services/storage/keys'
import { RecordError } from '@/services/storage/recordError'
import { examList } from './lists'
import { type RecordQueue, timestamp } from './recordQueue'
import { bulkChange } from './undo'

type Import = (lists: ExamLists, stamp: Stamp) => ExamLists

const changeOf = ({ exams, planned }: ExamLists) => ({ exams, plan: { planned } })

export const examActions = ({ queued, change, action }: RecordQueue, newId: () => string) => ({
  /** Resolves to the record, with the exam that holds the result. The form chooses the id, so a repeat makes no second exam. */
  saveExam: queued(async (saving: Saving) => {
    let saved: Saved['saved'] | undefined
    const after = await change((record) => {
      const result = saveExam(listsOf(record), saving, timestamp())
      if (result.problem) throw new RecordError(result.problem)
      saved = result.saved
      return changeOf(result)
    })
    return { ...after, saved: saved! }
  }),

  deleteExam: action((record, id: string) => {
    const exam = examList.get(record, id)
    return { ...examList.without(record, id), undo: () => examList.undoOfDeleting(record, exam, exam.name) }
  }),

  deleteAllExams: action(({ degreeId }) => ({
    exams: [],
    endsUndo: true,
    discardedKeys: [keyOf('exams', degreeId)]
  })),

  importExams: action((record, run: Import, replacesAll: boolean = false) => ({
    ...changeOf(run(listsOf(record), { newId, now: timestamp() })),
    endsUndo: replacesAll,
    replaces: replacesAll ? 'replaceAll' : undefined,
    undo: (after) => bulkChange('import', record, after)
  }))
})
