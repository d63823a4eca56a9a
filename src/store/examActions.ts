import type { ExamDetails } from '@/domain/exams/exam'
import { attemptsKept, placeTaken, planAfterPass } from '@/domain/graduation/passing'
import { find, type RecordQueue, timestamp } from './recordQueue'
import { examDeletion } from './undoDeletion'

export const examActions = ({ queued, change }: RecordQueue) => ({
  /** The form chooses the id, so that saving it twice makes one exam. It takes the place of `passedId`, or of a planned namesake. */
  addExam: queued((id: string, details: ExamDetails, passedId?: string) =>
    change(({ exams, plan }) => {
      if (exams.some((exam) => exam.id === id)) return {}
      const now = timestamp()
      const exam = { id, ...details, createdAt: now, updatedAt: now }
      const passed = placeTaken({ exams, planned: plan.planned }, { name: exam.name, passedId })
      return {
        exams: [...exams, { ...exam, ...attemptsKept(passed, exam) }],
        plan: planAfterPass(plan, passed, exam)
      }
    })
  ),

  editExam: queued((id: string, changes: Partial<ExamDetails>, passedId?: string) =>
    change(({ exams, plan }) => {
      const stored = find(exams, id, 'examGone')
      const edited = { ...stored, ...changes, updatedAt: timestamp() }
      const passed = placeTaken(
        { exams, planned: plan.planned },
        { name: edited.name, old: stored, passedId }
      )
      return {
        exams: exams.map((exam) => (exam === stored ? { ...edited, ...attemptsKept(passed, edited) } : exam)),
        plan: planAfterPass(plan, passed, edited)
      }
    })
  ),

  deleteExam: queued((id: string) =>
    change((record) => {
      const doomed = find(record.exams, id, 'examGone')
      return {
        exams: record.exams.filter((exam) => exam !== doomed),
        undo: () => examDeletion(doomed, record)
      }
    })
  )
})
