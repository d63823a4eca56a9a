// The form and the import both follow these rules to link an exam, or to ask about it.
import type { DegreeValues } from '../degrees/degree'
import type { Course } from '../exams/exam'
import { areSimilar, nameLikeness, namesakesOf } from '../exams/examMatching'
import { degreeCreditsOf } from '../graduation/degreeCredits'
import type { ExamLists, PlannedExam } from '../planned/plannedExam'

type Planned = readonly PlannedExam[]
type Size = Pick<Course, 'name' | 'credits'>

type Candidate = { name: string; credits: number | null }

/** Returns the credits that saving adds to a course. Those that the `original` had under that course's name count already. */
export function creditsGained(exam: Size, original?: Size, course: Pick<Course, 'name'> = exam) {
  const wasCounted = original && namesakesOf([exam, course], original.name).length > 0
  return wasCounted ? Math.max(0, exam.credits - original.credits) : exam.credits
}

export const creditsUncovered = (planned: PlannedExam, exam: Size, original?: Size) =>
  Math.max(0, planned.credits - creditsGained(exam, original, planned))

/** Returns the exam to take that a name links to without a question, which is the only one of that name. */
export function plannedNamed(planned: Planned, name: string) {
  const [namesake, twin] = namesakesOf(planned, name)
  return twin ? undefined : namesake
}

export const closestFirst = (planned: Planned, exam: Candidate) =>
  planned
    .map((other) => ({
      other,
      likeness: nameLikeness(exam, other),
      distance: Math.abs(other.credits - (exam.credits || other.credits))
    }))
    .sort((a, b) => b.likeness - a.likeness || a.distance - b.distance)
    .map(({ other }) => other)

export const similarPlanned = (planned: Planned, exam: Candidate) =>
  closestFirst(
    planned.filter((other) => areSimilar(exam, other)),
    exam
  )

/** Tells whether the exams to take bring the forecast's sum of credits past the degree's, as a forgotten placeholder does. */
export const exceedsDegree = (
  { exams, planned }: ExamLists,
  { plan, profile }: Omit<DegreeValues, 'exams'>
) => degreeCreditsOf(exams, { ...plan, planned }, profile.requiredCredits).surplus > 0
