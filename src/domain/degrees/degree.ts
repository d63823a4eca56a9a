import type { Exam } from '../exams/exam'
import { oldestFirst } from '../exams/examOrder'
import { EMPTY_PLAN, isPlanEmpty, type Plan } from '../graduation/plan'
import type { ExamLists } from '../planned/plannedExam'
import {
  type DegreeType,
  EMPTY_PROFILE,
  isProfileEmpty,
  type Profile,
  usualCredits
} from '../profile/profile'

export const MAX_DEGREES = 6

export const FIRST_DEGREE_ID = 'first'

export type DegreeValues = { exams: readonly Exam[]; profile: Profile; plan: Plan }
export type DegreePart = keyof DegreeValues

export type Degree = DegreeValues & { id: string }

export const EMPTY_DEGREE: DegreeValues = { exams: [], profile: EMPTY_PROFILE, plan: EMPTY_PLAN }

export const DEGREE_PARTS = Object.keys(EMPTY_DEGREE) as DegreePart[]

export const isDegreeEmpty = ({ exams, profile, plan }: DegreeValues) =>
  exams.length === 0 && isProfileEmpty(profile) && isPlanEmpty(plan)

export const listsOf = ({ exams, plan }: Pick<DegreeValues, 'exams' | 'plan'>): ExamLists => ({
  exams,
  planned: plan.planned
})

export const examsOf = (degrees: readonly DegreeValues[]) =>
  degrees.length === 1 ? degrees[0]!.exams : degrees.flatMap(({ exams }) => exams)

export const plannedOf = (degrees: readonly DegreeValues[]) => degrees.flatMap(({ plan }) => plan.planned)

const examIdsOf = ({ exams, plan }: DegreeValues) => [...exams, ...plan.planned].map(({ id }) => id)

export function sharesExams(a: DegreeValues, b: DegreeValues) {
  const ids = new Set(examIdsOf(a))
  return examIdsOf(b).some((id) => ids.has(id))
}

export const isSameCourse = (a: DegreeValues, b: DegreeValues) =>
  a.profile.degreeType === b.profile.degreeType && a.profile.faculty === b.profile.faculty

/** Tells whether an open screen still belongs to its degree. A restore can put another under the first one's id. */
export const isSameDegree = (a: Degree, b: Degree) =>
  a.id === b.id && (isSameCourse(a, b) || a.exams.length === 0 || b.exams.length === 0 || sharesExams(a, b))

export const proposedType = ({ degreeType }: Profile): DegreeType | null =>
  degreeType === 'bachelor' ? 'master' : null

/** It takes nothing from the degree before but the student's name and gender. */
export function startingDegree(id: string, degreeType: DegreeType, before: Profile, now: string): Degree {
  const { firstName, surname, gender } = before
  const requiredCredits = usualCredits(degreeType)
  return {
    id,
    ...EMPTY_DEGREE,
    profile: { ...EMPTY_PROFILE, firstName, surname, gender, degreeType, requiredCredits, updatedAt: now }
  }
}

const firstDayOf = ({ exams }: Degree) => oldestFirst(exams)[0]?.date ?? '9999-12-31'

/** The oldest comes first, so a degree from a backup goes before the first that began later, or has no exam yet. */
export function withEarlierDegree(degrees: readonly Degree[], degree: Degree) {
  const start = firstDayOf(degree)
  const later = degrees.findIndex((other) => firstDayOf(other) > start)
  return later === -1 ? [...degrees, degree] : [...degrees.slice(0, later), degree, ...degrees.slice(later)]
}
