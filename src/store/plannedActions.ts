import type { CalendarDay } from '@/domain/calendarDay'
import type { Attempt } from '@/domain/exams/attempt'
import type { ExamDetails } from '@/domain/exams/exam'
import { nameKey } from '@/domain/exams/examMatching'
import { remainderOf, withoutModule } from '@/domain/graduation/modules'
import type { Plan, PlannedExam } from '@/domain/graduation/plan'
import { plannedFrom, withoutPlanned, withPlanned } from '@/domain/graduation/plannedExams'
import { withAttempt } from '@/domain/graduation/sittings'
import { find, type RecordQueue } from './recordQueue'
import { movingBack, plannedDeletion } from './undoDeletion'

const plannedIn = (plan: Plan, id: string) => find(plan.planned, id, 'plannedGone')

const refusing = (exam: PlannedExam, { date, grade }: Attempt) => withAttempt(exam, { date, grade })

/** What a student does with the exams to take. */
export function plannedActions({ queued, change }: RecordQueue, newId: () => string) {
  const put = queued((make: (plan: Plan) => PlannedExam) =>
    change(({ plan }) => ({ plan: withPlanned(plan, make(plan)) }))
  )

  return {
    addPlanned: (exam: PlannedExam) => put(() => exam),

    /** The attempts of `removedDays` go, and one that another tab has noted meanwhile stays. */
    editPlanned: (id: string, changes: Partial<PlannedExam>, removedDays: readonly CalendarDay[] = []) =>
      put((plan) => {
        const exam = plannedIn(plan, id)
        return {
          ...exam,
          ...changes,
          attempts: exam.attempts.filter(({ date }) => !removedDays.includes(date))
        }
      }),

    noteAttempt: (id: string, attempt: Attempt, next: CalendarDay | null) =>
      put((plan) => ({ ...withAttempt(plannedIn(plan, id), attempt), date: next })),

    /** Refuses the grade of an exam that is being entered. It stays planned as `plannedId`, or else is planned as `id`. */
    refuseGrade: (id: string, details: ExamDetails, next: CalendarDay | null, plannedId?: string) =>
      put((plan) => {
        const entered = plannedFrom(id, details)
        const planned = plannedId === undefined ? entered : plannedIn(plan, plannedId)
        return { ...refusing(planned, details), notes: details.notes ?? planned.notes, date: next }
      }),

    /** Moves a recorded exam back to the exams to take. Resolves to its id there. */
    moveBack: queued(async (examId: string, asRefused: boolean) => {
      const id = newId()
      await change((record) => {
        const exam = find(record.exams, examId, 'examGone')
        const exams = record.exams.filter((other) => other !== exam)
        // Recorded namesakes are its other modules.
        const modules = exams
          .filter((other) => nameKey(other.name) === nameKey(exam.name))
          .map(({ id, credits }) => ({ id, credits }))
        const moved = { ...plannedFrom(id, exam), ...(modules.length > 0 && { modules }) }
        const planned = asRefused ? refusing(moved, exam) : moved
        const plan = withPlanned(record.plan, planned)
        const remainder = remainderOf(plan.planned, examId)
        return {
          exams,
          plan: remainder ? withPlanned(plan, withoutModule(remainder, examId)) : plan,
          undo: () => movingBack(exam, planned, record)
        }
      })
      return id
    }),

    deleteAllPlanned: queued(() => change(({ plan }) => ({ plan: { ...plan, planned: [] }, endsEra: true }))),

    deletePlanned: queued((id: string) =>
      change((record) => {
        const doomed = plannedIn(record.plan, id)
        return { plan: withoutPlanned(record.plan, id), undo: () => plannedDeletion(doomed, record) }
      })
    )
  }
}
