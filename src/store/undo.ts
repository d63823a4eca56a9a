import { nameKey } from '@/domain/examMatching'
import type { ExamLists } from '@/domain/plan'
import { revert } from '@/domain/revert'

export type UndoSubject = { kind: 'deletion'; id: string; name: string } | { kind: 'import' }

export type UndoStep = { subject: UndoSubject; before: ExamLists; after: ExamLists }

export const undone = (current: ExamLists, { before, after }: UndoStep): ExamLists => ({
  exams: revert(
    current.exams,
    { before: before.exams, after: after.exams },
    ({ name, date }) => date + nameKey(name)
  ),
  planned: revert(current.planned, { before: before.planned, after: after.planned }, ({ name }) =>
    nameKey(name)
  )
})
