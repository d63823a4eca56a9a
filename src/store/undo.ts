import type { DegreeValues } from '@/domain/degrees/degree'
import type { Plan } from '@/domain/graduation/plan'
import type { WholeRecord } from '@/services/storage/entries'

type BulkKind = 'import' | 'restore' | 'version' | 'degree'

type OpenRecord = WholeRecord & DegreeValues & { degreeId: string }

/** It gives values of the open degree, with only the changed fields of its plan, or else all the `degrees`. `openId` opens one, here and at the next start. */
export type RecordChange = Partial<
  Omit<OpenRecord, 'plan' | 'degreeList' | 'degreeId'> & { plan: Partial<Plan>; openId: string }
>

export type UndoSubject = { kind: 'deletion' | 'move'; id: string; name: string } | { kind: BulkKind }

export type UndoStep = {
  subject: UndoSubject
  revert(record: OpenRecord): RecordChange
  /** Tells whether taking it back would now destroy later work, or bring back what is there. */
  isOutdated(record: OpenRecord): boolean
  /** Tells whether the record has moved on in a way that ends this offer and all the others. */
  endsOffers?(record: OpenRecord): boolean
}

/** An import, a restore or an added degree can be undone until the degrees next change. */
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

/** These steps concern all the degrees, so the student may open another one to check before undoing. */
export const survivesSwitch = ({ subject }: UndoStep) =>
  ['restore', 'version', 'degree'].includes(subject.kind)

/** Returns the same list if every step can still be undone. */
export function validSteps(steps: readonly UndoStep[], record: OpenRecord): readonly UndoStep[] {
  if (steps.some((step) => step.endsOffers?.(record))) return []
  const valid = steps.filter((step) => !step.isOutdated(record))
  return valid.length === steps.length ? steps : valid
}
