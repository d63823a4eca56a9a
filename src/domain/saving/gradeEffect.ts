// Decides what matters most about a change of grades. The form, a refusal, a deletion and What if all show this.
import type { CalendarDay } from '../calendarDay'
import { inOrderOfUrgency, type Progress, progressOf, standingOf } from '../deadlines/progress'
import { type DegreeValues, listsOf } from '../degrees/degree'
import { type Hundredths, statsOf } from '../exams/statistics'
import { nearestHundredths } from '../graduation/exact'
import { currentMark, forecastOf, openPlanQuestion, openQuestion } from '../graduation/forecast'
import { hasOwnRules, leadingStats, type Plan } from '../graduation/plan'
import { type GoalStanding, goalStandingOf, isEasier, type Verdict } from '../graduation/verdict'
import type { ExamLists } from '../planned/plannedExam'

/** In a refusal, the side before the change is the record with the grade accepted. */
export type Occasion = 'saving' | 'refusal' | 'removal' | 'whatIf'

export type Side = Pick<DegreeValues, 'exams' | 'plan'>

export const sideOf = ({ exams, planned }: ExamLists, plan: Plan): Side => ({
  exams,
  plan: { ...plan, planned }
})

export type GradeChange = {
  occasion: Occasion
  before: Side
  after: Side
  requiredCredits: number | null
  today: CalendarDay
}

type Figures = { before: Hundredths | null; after: Hundredths | null }

/** Only a refusal `keeps` a goal that accepting would end, or `risks` one that accepting would secure. */
export type Consequence =
  | { kind: 'ends' | 'secures' | 'keeps' | 'risks' | 'verdict' }
  | { kind: 'deadline'; progress: Progress }
  | ({ kind: 'base' | 'start' } & Figures)

function goalChange(was: GoalStanding, is: GoalStanding, occasion: Occasion): Consequence | undefined {
  if (was === is) return undefined
  if (is !== 'open') return { kind: is === 'lost' ? 'ends' : 'secures' }
  return occasion === 'refusal' ? { kind: was === 'lost' ? 'keeps' : 'risks' } : undefined
}

function deadlineChange({ before, after, today }: GradeChange): Consequence | undefined {
  for (const deadline of inOrderOfUrgency(after.plan.deadlines, today)) {
    const progress = progressOf(deadline, listsOf(after), today)
    const [was, is] = [progressOf(deadline, listsOf(before), today), progress].map(standingOf)
    const matters = is === 'met' ? progress.daysLeft >= 0 : was === 'met' || was === 'covered'
    if (was !== is && matters) return { kind: 'deadline', progress }
  }
}

function startChange({ before, after }: GradeChange): Consequence {
  const kind = hasOwnRules(after.plan) ? 'start' : 'base'
  function valueIn({ exams, plan }: Side) {
    if (kind === 'base') return statsOf(exams)[leadingStats(plan).base]
    const mark = currentMark(exams, plan)
    return mark && nearestHundredths(mark.start)
  }
  return { kind, before: valueIn(before), after: valueIn(after) }
}

function forecastsOf({ occasion, before, after, requiredCredits }: GradeChange) {
  // What if also works without the degree's credits, and then says that it covers only the exams listed.
  const question =
    occasion === 'whatIf' ? openPlanQuestion(after.plan) : openQuestion(after.plan, requiredCredits)
  if (question || after.plan.finished) return {}
  const [was, is] = [before, after].map(({ exams, plan }) => forecastOf(exams, plan, requiredCredits))
  return { was, is }
}

function consequencesOf(change: GradeChange, was?: Verdict | null, is?: Verdict | null): Consequence[] {
  const goal = was && is ? goalChange(goalStandingOf(was), goalStandingOf(is), change.occasion) : undefined
  const deadline = change.after.plan.finished ? undefined : deadlineChange(change)
  // Refusing can help the goal and cost a deadline, and the student must then weigh both.
  if (deadline && change.occasion === 'refusal' && was && is && isEasier(is, was))
    return [goal ?? { kind: 'verdict' }, deadline]
  return [goal ?? deadline ?? (is ? { kind: 'verdict' } : startChange(change))]
}

export function gradeEffectOf(change: GradeChange) {
  const { occasion, before, after } = change
  const field = leadingStats(after.plan).mean
  const { was, is } = forecastsOf(change)
  return {
    mean: { field, before: statsOf(before.exams)[field], after: statsOf(after.exams)[field] },
    consequences: consequencesOf(change, was?.verdict, is?.verdict),
    forecast: is,
    plan: after.plan,
    occasion,
    // A tried exam is still to take, so it goes on counting towards a surplus.
    credits: (occasion === 'whatIf' ? was : is)?.credits
  }
}

export type GradeEffect = ReturnType<typeof gradeEffectOf>
