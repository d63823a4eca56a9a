// A pass with fewer credits than its planned exam is a module, and what stays planned is its remainder.
import type { PlannedExam } from './plan'
import { creditsOf } from './plannedExams'

type Recorded = readonly { id: string }[]

export const remainderOf = (planned: readonly PlannedExam[], examId: string) =>
  planned.find(({ modules }) => modules?.some(({ id }) => id === examId))

export const recordedModule = <Exam extends Recorded[number]>(
  exams: readonly Exam[],
  planned?: PlannedExam
) => planned?.modules?.flatMap(({ id }) => exams.find((exam) => exam.id === id) ?? []).at(-1)

/** With the credits back of each module that is no longer recorded, or that is being saved again as `savedId`. */
export function stillOwed(exam: PlannedExam, exams: Recorded, savedId?: string): PlannedExam {
  const all = exam.modules ?? []
  const modules = all.filter(({ id }) => id !== savedId && exams.some((other) => other.id === id))
  if (modules.length === all.length) return exam
  return { ...exam, modules, credits: exam.credits + creditsOf(all) - creditsOf(modules) }
}

/** For a module that is planned by itself again, so that its remainder does not owe it too. */
export const withoutModule = (remainder: PlannedExam, examId: string): PlannedExam => ({
  ...remainder,
  modules: remainder.modules?.filter(({ id }) => id !== examId)
})
