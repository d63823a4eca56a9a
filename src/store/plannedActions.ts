import isEqual from 'fast-deep-equal'
import type { CalendarDay } from '@/domain/calendarDay'
import { withId } from '@/domain/changes'
import type { DegreeValues } from '@/domain/degrees/degree'
import { type Attempt, attemptOf, withoutAttempts } from '@/domain/exams/attempt'
import type { Exam } from '@/domain/exams/exam'
import { nameKey } from '@/domain/exams/examMatching'
import { NOT_TRIED, type PlannedExam, plannedFrom } from '@/domain/planned/plannedExam'
import { withAttempt } from '@/domain/planned/sittings'
import { examList, plannedList } from './lists'
import type { RecordQueue } from './recordQueue'
import type { UndoStep } from './undo'

/** The offer ends if the exam is recorded meanwhile, since it would then count twice. */
function undoOfDeleting(before: DegreeValues, exam: PlannedExam): UndoStep {
  const key = nameKey(exam.name)
  const names = new Map(before.exams.map(({ id, name }) => [id, name]))
  return {
    ...plannedList.undoOfDeleting(before, exam, exam.name),
    endsOffers: ({ exams }) => exams.some(({ id, name }) => names.get(id) !== name && nameKey(name) === key)
  }
}

/** A move can be taken back for as long as the exam to take is as the move left it. */
function undoOfMoving(before: DegreeValues, exam: Exam, planned: PlannedExam): UndoStep {
  const { revert, isOutdated } = examList.undoOfDeleting(before, exam, exam.name)
  return {
    subject: { kind: 'move', id: exam.id, name: exam.name },
    revert: (later) => ({ ...revert(later), ...plannedList.without(later, planned.id) }),
    isOutdated: (later) => isOutdated(later) || !isEqual(withId(later.plan.planned, planned.id), planned)
  }
}

export const plannedActions = ({ queued, change, action }: RecordQueue, newId: () => string) => ({
  addPlanned: action(plannedList.put),

  /** Only the attempts in `removed` go, so one that another tab has noted meanwhile stays. */
  editPlanned: action(
    (record, id: string, changes: Partial<PlannedExam>, removed: readonly Attempt[] = []) => {
      const exam = plannedList.get(record, id)
      return plannedList.put(record, {
        ...exam,
        ...changes,
        attempts: withoutAttempts(exam.attempts, removed)
      })
    }
  ),

  noteAttempt: action((record, id: string, attempt: Attempt, next: CalendarDay | null) =>
    plannedList.put(record, { ...withAttempt(plannedList.get(record, id), attempt), date: next })
  ),

  /** Moves a recorded exam back to the exams to take. Resolves to its id there. */
  moveBack: queued(async (examId: string, asRefused: boolean) => {
    const id = newId()
    await change((record) => {
      const exam = examList.get(record, examId)
      const planned = asRefused ? withAttempt(plannedFrom(id, exam), attemptOf(exam)) : plannedFrom(id, exam)
      const undo = () => undoOfMoving(record, exam, planned)
      return { ...examList.without(record, examId), ...plannedList.put(record, planned), undo }
    })
    return id
  }),

  deleteAllPlanned: action(() => ({ plan: { planned: [] }, endsUndo: true })),

  clearTriedGrades: action(({ plan }) => ({
    plan: { planned: plan.planned.map((exam) => ({ ...exam, ...NOT_TRIED })) }
  })),

  deletePlanned: action((record, id: string) => {
    const exam = plannedList.get(record, id)
    return { ...plannedList.without(record, id), undo: () => undoOfDeleting(record, exam) }
  })
})
