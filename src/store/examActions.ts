import { type Saved, saveExam, type Saving } from '@/domain/saving/saveExam'
import { RecordError } from '@/services/storage/recordError'
import { find, type RecordQueue, timestamp } from './recordQueue'
import { examDeletion } from './undoDeletion'

export const examActions = ({ queued, change }: RecordQueue) => ({
  /** Resolves to the record, with the exam that holds the result. The form chooses the id, so a repeat makes no second exam. */
  saveExam: queued(async (saving: Saving) => {
    let saved: Saved['saved'] | undefined
    const after = await change(({ exams, plan }) => {
      const result = saveExam({ exams, planned: plan.planned }, saving, timestamp())
      if (result.problem) throw new RecordError(result.problem)
      saved = result.saved
      const { planned } = result
      return { exams: result.exams, plan: planned === plan.planned ? plan : { ...plan, planned } }
    })
    return { ...after, saved: saved! }
  }),

  deleteExam: queued((id: string) =>
    change((record) => {
      const deleted = find(record.exams, id, 'examGone')
      return {
        exams: record.exams.filter((exam) => exam !== deleted),
        undo: () => examDeletion(deleted, record)
      }
    })
  )
})
