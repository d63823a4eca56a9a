import type { Deadline } from '@/domain/deadlines/deadline'
import type { DegreeValues } from '@/domain/degrees/degree'
import type { Exam } from '@/domain/exams/exam'
import { nameKey } from '@/domain/exams/examMatching'
import { remainderOf } from '@/domain/graduation/modules'
import type { PlannedExam } from '@/domain/graduation/plan'
import { withoutPlanned } from '@/domain/graduation/plannedExams'
import { differences } from '@/services/storage/differences'
import type { RecordChange, WholeRecord } from '@/services/storage/wholeRecord'

type BulkKind = 'import' | 'restore' | 'degree'

/** The whole record, with the values of the open degree at hand. */
type OpenRecord = WholeRecord & DegreeValues & { degreeId: string }

export type UndoSubject = { kind: 'deletion' | 'move'; id: string; name: string } | { kind: BulkKind }

export type UndoStep = {
  subject: UndoSubject
  /** The changes that take the step back. */
  revert(record: OpenRecord): Partial<DegreeValues & RecordChange>
  /** Whether taking it back would now destroy later work, or bring back what is there. */
  isOutdated(record: OpenRecord): boolean
  /** Whether the record has moved on in a way that ends this offer and all the others. */
  endsOffers?(record: OpenRecord): boolean
}

function deletion<Item extends { id: string }>(item: Item, name: string, from: readonly Item[]) {
  const place = from.indexOf(item)
  return {
    subject: { kind: 'deletion', id: item.id, name } as const,
    putInto: (items: readonly Item[]) => [...items.slice(0, place), item, ...items.slice(place)],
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
    // Recorded since, it would count twice.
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

/** A recorded exam that became `planned`. It can be taken back while that is as the move left it. */
export function movingBack(exam: Exam, planned: PlannedExam, before: DegreeValues): UndoStep {
  const { subject, putInto, isIn } = deletion(exam, exam.name, before.exams)
  const isAsLeft = (other: PlannedExam) =>
    other.id === planned.id && Object.keys(differences(planned, other)).length === 0
  const remainder = remainderOf(before.plan.planned, exam.id)
  const relinked = (other: PlannedExam) =>
    other.id === remainder?.id ? { ...other, modules: remainder.modules } : other
  return {
    subject: { ...subject, kind: 'move' },
    revert: ({ exams, plan }) => ({
      exams: putInto(exams),
      plan: withoutPlanned({ ...plan, planned: plan.planned.map(relinked) }, planned.id)
    }),
    isOutdated: ({ exams, plan }) => isIn(exams) || !plan.planned.some(isAsLeft)
  }
}

/** An import, a restore or a degree from a backup, which can be taken back until the next change. Making a backup is none. */
export function bulkChange(kind: BulkKind, before: OpenRecord, after: OpenRecord): UndoStep {
  return {
    subject: { kind },
    revert: ({ backupLog, degreeId }) => ({
      degrees: before.degrees,
      openId: before.degreeId === degreeId ? undefined : before.degreeId,
      backupLog: backupLog === after.backupLog ? before.backupLog : backupLog
    }),
    isOutdated: ({ degrees }) => degrees !== after.degrees
  }
}

/** These concern all the degrees, and the student may open another to see what they did. */
export const outlastsSwitch = ({ subject }: UndoStep) =>
  subject.kind === 'restore' || subject.kind === 'degree'

/** The same list if every step still stands. */
export function standingSteps(steps: readonly UndoStep[], record: OpenRecord): readonly UndoStep[] {
  if (steps.some((step) => step.endsOffers?.(record))) return []
  const standing = steps.filter((step) => !step.isOutdated(record))
  return standing.length === steps.length ? steps : standing
}
