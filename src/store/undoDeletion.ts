import isEqual from 'fast-deep-equal'
import type { Deadline } from '@/domain/deadlines/deadline'
import type { DegreeValues } from '@/domain/degrees/degree'
import type { Exam } from '@/domain/exams/exam'
import { nameKey } from '@/domain/exams/examMatching'
import { withoutPlanned } from '@/domain/graduation/plan'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import type { UndoStep } from './undo'

function deletion<Item extends { id: string }>(item: Item, name: string, from: readonly Item[]) {
  const index = from.indexOf(item)
  return {
    subject: { kind: 'deletion', id: item.id, name } as const,
    putInto: (items: readonly Item[]) => [...items.slice(0, index), item, ...items.slice(index)],
    isIn: (items: readonly Item[]) => items.some(({ id }) => id === item.id)
  }
}

export function examDeletion(exam: Exam, before: DegreeValues): UndoStep {
  const { subject, putInto, isIn } = deletion(exam, exam.name, before.exams)
  return {
    subject,
    revert: ({ exams }) => ({ exams: putInto(exams) }),
    isOutdated: ({ exams }) => isIn(exams)
  }
}

export function plannedDeletion(exam: PlannedExam, before: DegreeValues): UndoStep {
  const { subject, putInto, isIn } = deletion(exam, exam.name, before.plan.planned)
  const key = nameKey(exam.name)
  const names = new Map(before.exams.map(({ id, name }) => [id, name]))
  return {
    subject,
    revert: ({ plan }) => ({ plan: { ...plan, planned: putInto(plan.planned) } }),
    isOutdated: ({ plan }) => isIn(plan.planned),
    // If it has been recorded since, it would count twice.
    endsOffers: ({ exams }) => exams.some(({ id, name }) => names.get(id) !== name && nameKey(name) === key)
  }
}

export function deadlineDeletion(deadline: Deadline, title: string, before: DegreeValues): UndoStep {
  const { subject, putInto, isIn } = deletion(deadline, title, before.plan.deadlines)
  return {
    subject,
    revert: ({ plan }) => ({ plan: { ...plan, deadlines: putInto(plan.deadlines) } }),
    isOutdated: ({ plan }) => isIn(plan.deadlines)
  }
}

/** A recorded exam became `planned`. That can be taken back for as long as the exam to take is as the move left it. */
export function movingBack(exam: Exam, planned: PlannedExam, before: DegreeValues): UndoStep {
  const { subject, putInto, isIn } = deletion(exam, exam.name, before.exams)
  const isAsLeft = (other: PlannedExam) => other.id === planned.id && isEqual(planned, other)
  return {
    subject: { ...subject, kind: 'move' },
    revert: ({ exams, plan }) => ({
      exams: putInto(exams),
      plan: withoutPlanned(plan, planned.id)
    }),
    isOutdated: ({ exams, plan }) => isIn(exams) || !plan.planned.some(isAsLeft)
  }
}
