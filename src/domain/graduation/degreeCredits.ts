import { type ExamScore, isInAverage, replacesGraded } from '../exams/exam'
import { sumsOf } from '../exams/statistics'
import { creditsOf, type PlannedExam } from '../planned/plannedExam'
import type { Plan } from './plan'

const USUAL_EXAM_CREDITS = 9

export const ungradedExams = <Recorded extends ExamScore>(
  exams: readonly Recorded[],
  planned: readonly PlannedExam[]
) => [
  ...exams.filter((exam) => !isInAverage(exam) && !replacesGraded(exam)),
  ...planned.filter((exam) => !exam.graded && !replacesGraded(exam))
]

/** Splits the rest into exams of the student's usual size, as evenly as whole numbers allow. */
function split(rest: number, credits: number, exams: number) {
  if (rest === 0) return []
  const [size, per] = exams === 0 ? [USUAL_EXAM_CREDITS, 1] : [credits, exams]
  const count = Math.max(1, Math.floor((2 * rest * per + size) / (2 * size)))
  return Array.from(
    { length: count },
    (_, index) => Math.floor(rest / count) + (index < rest % count ? 1 : 0)
  )
}

/** Says where each credit of the degree stands. Without `required`, nothing is known beyond the exams listed. */
export function degreeCreditsOf(exams: readonly ExamScore[], plan: Plan, required: number | null) {
  const { totalCredits: passed, averagedCredits, inAverageCount } = sumsOf(exams)
  const planned = creditsOf(plan.planned)
  const gradedPlanned = plan.planned.filter(({ graded }) => graded)
  const graded = averagedCredits + creditsOf(gradedPlanned)

  const left = Math.max(0, (required ?? 0) - passed)
  const unlisted = (plan.ungradedTotal ?? 0) - creditsOf(ungradedExams(exams, plan.planned))
  const ungraded = Math.min(left, Math.max(0, unlisted))
  const rest = Math.max(0, left - planned - ungraded)
  const total = passed + planned + rest + ungraded
  return {
    required,
    passed,
    planned,
    /** These are graded credits that are neither recorded nor planned, and the exams that they stand for. */
    rest,
    restExams: split(rest, graded, inAverageCount + gradedPlanned.length),
    /** These are credits without a grade that are neither recorded nor planned. */
    ungraded,
    total,
    surplus: required === null || planned === 0 ? 0 : total - required,
    /** These credits are in no mean and beyond the student's answer, so they shorten the rest. */
    ungradedExcess: plan.ungradedTotal === null || left === 0 ? 0 : Math.max(0, -unlisted)
  }
}

export type DegreeCredits = ReturnType<typeof degreeCreditsOf>
