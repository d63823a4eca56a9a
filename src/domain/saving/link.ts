import isEqual from 'fast-deep-equal'
import { withId } from '../changes'
import { type Attempt, attemptOf, joinAttempts } from '../exams/attempt'
import { courseOf, joinNotes } from '../exams/course'
import type { Course, Exam } from '../exams/exam'
import { type ExamLists, plannedCourse, type PlannedExam } from '../planned/plannedExam'
import { answeredAttempts } from '../planned/sittings'

/** A link names the other exams that saving one changes, as they were when the screen showed them. */
export type Link = {
  planned?: PlannedExam
  /** These are the credits of `planned` that stay to take after a module. Without any, that exam goes. */
  creditsLeft?: number
  replaced?: Exam
}

export const NO_LINK: Link = {}

const resultOf = (exam: Exam) => [courseOf(exam), attemptOf(exam)]

/** Returns the link with its exams as they are stored now, or undefined if another browser tab has changed what it showed of them. */
export function currentLink(lists: ExamLists, link: Link): Link | undefined {
  const planned = withId(lists.planned, link.planned?.id)
  const replaced = withId(lists.exams, link.replaced?.id)
  const holds =
    isEqual(planned && plannedCourse(planned), link.planned && plannedCourse(link.planned)) &&
    isEqual(replaced && resultOf(replaced), link.replaced && resultOf(link.replaced))
  return holds ? { ...link, planned, replaced } : undefined
}

/** Returns the course fields that an exam takes from its link, where the student or the imported list gives no others. */
export const linkedCourse = ({ planned, replaced }: Link): Partial<Course> =>
  replaced ? courseOf(replaced) : planned ? plannedCourse(planned) : {}

export const linkedNotes = ({ planned, replaced }: Link) =>
  joinNotes(replaced?.notes ?? null, planned?.notes ?? null)

/** Returns the attempts that an exam takes over. Those of an exam to take stay with it while it has credits left. */
export function linkedAttempts({ planned, creditsLeft, replaced }: Link): readonly Attempt[] {
  const ofPlanned = planned && !creditsLeft ? answeredAttempts(planned) : []
  if (!replaced) return ofPlanned
  return joinAttempts(ofPlanned, [
    ...(replaced.attempts ?? []),
    attemptOf({ ...replaced, outcome: 'replaced' })
  ])
}
