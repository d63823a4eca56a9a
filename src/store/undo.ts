import type { DegreeValues } from '@/domain/degrees/degree'
import type { WholeRecord } from '@/services/storage/entries'

type BulkKind = 'import' | 'restore' | 'degree'

/** The whole record, with the values of the open degree at hand. */
type OpenRecord = WholeRecord & DegreeValues & { degreeId: string }

/** It gives values of the open degree, or else all the `degrees`. `openId` opens one, here and at the next start. */
export type RecordChange = Partial<DegreeValues & Omit<WholeRecord, 'degreeList'> & { openId: string }>

export type UndoSubject = { kind: 'deletion' | 'move'; id: string; name: string } | { kind: BulkKind }

export type UndoStep = {
  subject: UndoSubject
  /** The changes that take the step back. */
  revert(record: OpenRecord): RecordChange
  /** Whether taking it back would now destroy later work, or bring back what is there. */
  isOutdated(record: OpenRecord): boolean
  /** Whether the record has moved on in a way that ends this offer and all the others. */
  endsOffers?(record: OpenRecord): boolean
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
