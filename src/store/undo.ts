import type { Exam } from '@/domain/exam'
import { nameKey } from '@/domain/examMatching'
import type { PlannedExam } from '@/domain/plan'
import { revert } from '@/domain/revert'

export type Lists = { exams: readonly Exam[]; planned: readonly PlannedExam[] }

export type UndoSubject = { kind: 'deletion'; id: string; name: string } | { kind: 'import' }

export type UndoStep = { subject: UndoSubject; before: Lists; after: Lists }

export const undone = (current: Lists, { before, after }: UndoStep): Lists => ({
  exams: revert(
    current.exams,
    { before: before.exams, after: after.exams },
    ({ name, date }) => date + nameKey(name)
  ),
  planned: revert(current.planned, { before: before.planned, after: after.planned }, ({ name }) =>
    nameKey(name)
  )
})
