// Each step brings a value from any release up to date. It runs before the value is checked, and keeps unknown fields.
import { type ExamScore, replacesGraded } from '@/domain/exams/exam'
import { STANDARD_RULES } from '@/domain/graduation/courseRules'
import { EMPTY_PLAN, type Plan } from '@/domain/graduation/plan'
import { creditsOf, NO_SITTINGS } from '@/domain/planned/plannedExam'
import { EMPTY_PROFILE } from '@/domain/profile/profile'
import { isObject } from '@/domain/validation'

type Stored = Record<string, unknown>

export const migrateProfile = (stored: Stored): Stored => ({ ...EMPTY_PROFILE, ...stored })

/** Release 1.1.0 filled the missing credits with such exams. The forecast's rest now stands for them. */
const isUntouchedFiller = (exam: unknown) =>
  isObject(exam) &&
  /^(?:Exam|Esame) \d+$/.test(String(exam.name)) &&
  exam.graded === true &&
  exam.grade === null &&
  Number(exam.credits) <= 6

/** Release 1.2.0 listed the `modules` that were passed of an exam to take. Its `credits` were already what is left. */
const migratePlanned = ({ modules, ...stored }: Stored): Stored => ({ ...NO_SITTINGS, ...stored })

/** Until release 1.3.0, a thesis of 0 points was an answer only once the ungraded credits were answered too. */
function migrateAnswers({ ungradedCredits = null, ...stored }: Stored): Stored {
  if (ungradedCredits !== null) return { ...stored, ungradedCredits, ungradedTotal: ungradedCredits }
  return stored.thesisPoints === 0 ? { ...stored, thesisPoints: null } : stored
}

export function migratePlan(stored: Stored): Stored {
  const isCurrent = 'ungradedTotal' in stored
  const plan: Stored = { ...EMPTY_PLAN, ...(isCurrent ? stored : migrateAnswers(stored)) }
  const hasFillers = !isCurrent && !('ungradedCredits' in stored)
  if (Array.isArray(plan.planned))
    plan.planned = plan.planned
      .filter((exam) => !hasFillers || !isUntouchedFiller(exam))
      .map((exam) => (isObject(exam) ? migratePlanned(exam) : exam))
  return isObject(plan.rules) ? { ...plan, rules: { ...STANDARD_RULES, ...plan.rules } } : plan
}

/** Release 1.1.0 gave a passed exam the planned one's id, and could leave that in the stored plan. */
export function withoutPassed(plan: Plan, exams: readonly { id: string }[]): Plan {
  if (plan.planned.length === 0) return plan
  const passed = new Set(exams.map(({ id }) => id))
  const planned = plan.planned.filter(({ id }) => !passed.has(id))
  return planned.length < plan.planned.length ? { ...plan, planned } : plan
}

/** Release 1.2.0 counted recognised exams in its `ungradedCredits`. That field marks a plan until this step has the exams. */
export function withoutRecognised(plan: Plan & Stored, exams: readonly ExamScore[]): Plan {
  if (!('ungradedCredits' in plan)) return plan
  const { ungradedCredits, ...migrated } = plan
  const recognised = creditsOf(exams.filter(replacesGraded))
  return { ...migrated, ungradedTotal: plan.ungradedTotal && Math.max(0, plan.ungradedTotal - recognised) }
}
