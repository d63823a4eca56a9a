import { create } from 'zustand'
import { EMPTY_BACKUP_LOG } from '@/domain/backupLog'
import { EMPTY_PLAN, type Plan } from '@/domain/plan'
import { EMPTY_PROFILE } from '@/domain/profile'
import type { RecordValues } from '@/services/storage/formats'
import type { Lock, RecordStorage, StorageStatus } from '@/services/storage/recordStorage'
import type { UndoStep } from './undo'

export type RecordState = RecordValues & {
  loaded: boolean
  storageStatus: StorageStatus
  /** What Undo can take back, oldest first. */
  undoSteps: readonly UndoStep[]
}

/** A planned exam whose id is in the record has been passed. */
export function withoutPassed(plan: Plan, exams: RecordValues['exams']): Plan {
  if (plan.planned.length === 0) return plan
  const passed = new Set(exams.map(({ id }) => id))
  const planned = plan.planned.filter(({ id }) => !passed.has(id))
  return planned.length < plan.planned.length ? { ...plan, planned } : plan
}

/** The state on screen, and the queue through which it changes. */
export function createRecordQueue(storage: RecordStorage, lock: Lock) {
  const useStore = create<RecordState>(() => ({
    loaded: false,
    exams: [],
    profile: EMPTY_PROFILE,
    plan: EMPTY_PLAN,
    backupLog: EMPTY_BACKUP_LOG,
    storageStatus: { unreadable: [], damaged: [] },
    undoSteps: []
  }))

  let queue: Promise<unknown> = Promise.resolve()
  /** What the running action has confirmed so far. It is shown in one update when the action ends. */
  let confirmed: Partial<RecordState> = {}

  async function show() {
    const storageStatus = await storage.getStatus()
    const shown = useStore.getState()
    const next = { ...shown, ...confirmed }
    confirmed = {}
    if (JSON.stringify(storageStatus) !== JSON.stringify(shown.storageStatus))
      next.storageStatus = storageStatus
    useStore.setState({ ...next, plan: withoutPassed(next.plan, next.exams) })
  }

  /** Runs actions one at a time, in order, so that none builds on a value that another is replacing. */
  const queued =
    <Args extends unknown[], Result>(action: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> => {
      const result = queue.then(() => lock(() => action(...args)).finally(show))
      queue = result.catch(() => undefined)
      return result
    }

  function confirm<Changes extends Partial<RecordState>>(changes: Changes) {
    Object.assign(confirmed, changes)
    return changes
  }

  return { useStore, queued, confirm }
}

export type RecordQueue = ReturnType<typeof createRecordQueue>
