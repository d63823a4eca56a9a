import { MAX_PLANNED, type Plan, type PlannedExam } from './plan'

export const FILLER_CREDITS = 6

export type Expectation = Pick<PlannedExam, 'graded' | 'grade' | 'lode'>

export const OPEN: Expectation = { graded: true, grade: null, lode: false }

export const creditsOf = (planned: readonly PlannedExam[]) =>
  planned.reduce((sum, { credits }) => sum + credits, 0)

/** The same plan if it has no such exam. */
export function withoutPlanned(plan: Plan, id: string | undefined): Plan {
  const planned = plan.planned.filter((exam) => exam.id !== id)
  return planned.length < plan.planned.length ? { ...plan, planned } : plan
}

type Naming = { newId: () => string; nameOf: (number: number) => string }

/** Adds open exams until the plan holds `credits`, or is full. The last one takes what remains. */
export function filledUpTo(plan: Plan, credits: number, { newId, nameOf }: Naming): Plan {
  const planned = [...plan.planned]
  const names = new Set(planned.map(({ name }) => name))
  let gap = credits - creditsOf(planned)
  for (let number = 1; gap > 0 && planned.length < MAX_PLANNED; number++) {
    const name = nameOf(number)
    if (names.has(name)) continue
    planned.push({ id: newId(), name, credits: Math.min(gap, FILLER_CREDITS), ...OPEN })
    gap -= FILLER_CREDITS
  }
  return { ...plan, planned }
}
