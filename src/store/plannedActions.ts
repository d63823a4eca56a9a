import type { CalendarDay } from '@/domain/calendarDay'
import { type Attempt, attemptOf, withoutAttempts } from '@/domain/exams/attempt'
import { type Plan, withoutPlanned, withPlanned } from '@/domain/graduation/plan'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { NOT_TRIED, plannedFrom } from '@/domain/planned/plannedExams'
import { withAttempt } from '@/domain/planned/sittings'
import { find, type RecordQueue } from './recordQueue'
import { movingBack, plannedDeletion } from './undoDeletion'

const plannedIn = (plan: Plan, id: string) => find(plan.planned, id, 'plannedGone')

export function plannedActions({ queued, change }: RecordQueue, newId: () => string) {
  const put = queued((make: (plan: Plan) => PlannedExam) =>
    change(({ plan }) => ({ plan: withPlanned(plan, make(plan)) }))
  )

  return {
    addPlanned: (exam: PlannedExam) => put(() => exam),

    /** Only the attempts in `removed` go, so one that another tab has noted meanwhile stays. */
    editPlanned: (id: string, changes: Partial<PlannedExam>, removed: readonly Attempt[] = []) =>
      put((plan) => {
        const exam = plannedIn(plan, id)
        return { ...exam, ...changes, attempts: withoutAttempts(exam.attempts, removed) }
      }),

    noteAttempt: (id: string, attempt: Attempt, next: CalendarDay | null) =>
      put((plan) => ({ ...withAttempt(plannedIn(plan, id), attempt), date: next })),

    /** Moves a recorded exam back to the exams to take. Resolves to its id there. */
    moveBack: queued(async (examId: string, asRefused: boolean) => {
      const id = newId()
      await change((record) => {
        const exam = find(record.exams, examId, 'examGone')
        const moved = plannedFrom(id, exam)
        const planned = asRefused ? withAttempt(moved, attemptOf(exam)) : moved
        return {
          exams: record.exams.filter((other) => other !== exam),
          plan: withPlanned(record.plan, planned),
          undo: () => movingBack(exam, planned, record)
        }
      })
      return id
    }),

    deleteAllPlanned: queued(() =>
      change(({ plan }) => ({ plan: { ...plan, planned: [] }, endsUndo: true }))
    ),

    clearTriedGrades: queued(() =>
      change(({ plan }) => ({
        plan: { ...plan, planned: plan.planned.map((exam) => ({ ...exam, ...NOT_TRIED })) }
      }))
    ),

    deletePlanned: queued((id: string) =>
      change((record) => {
        const deleted = plannedIn(record.plan, id)
        return { plan: withoutPlanned(record.plan, id), undo: () => plannedDeletion(deleted, record) }
      })
    )
  }
}
