import { createStore } from 'zustand'
import { withoutPassed } from '@/domain/graduation/passing'
import { passedLimit } from '@/domain/limits'
import { eachPart, FORMATS, PARTS, type RecordValues } from '@/services/storage/formats'
import { type Gone, RecordError } from '@/services/storage/recordError'
import type { Lock, RecordStorage, SaveOptions, StorageStatus } from '@/services/storage/recordStorage'
import { standingSteps, type UndoStep } from './undo'

export type RecordState = RecordValues & {
  loaded: boolean
  storageStatus: StorageStatus
  /** What Undo can take back, oldest first. */
  undoSteps: readonly UndoStep[]
}

export type Change = Partial<RecordValues> &
  SaveOptions & {
    /** The step to offer, given the record after the change. */
    undo?: (after: RecordValues) => UndoStep
  }

export const timestamp = () => new Date().toISOString()

/** The state on screen, and the queue through which it changes. */
export function createRecordQueue(storage: RecordStorage, lock: Lock) {
  const store = createStore<RecordState>(() => ({
    ...(eachPart((part) => FORMATS[part].empty) as RecordValues),
    loaded: false,
    storageStatus: { unreadable: [], rescued: [], damaged: [], awaitsCopy: false },
    undoSteps: []
  }))

  let queue: Promise<unknown> = Promise.resolve()
  /** What the storage has confirmed. It is shown in one update when the running action ends. */
  let state = store.getState()
  let era = 0

  function confirm(changes: Partial<RecordState>) {
    state = { ...state, ...changes }
    state.undoSteps = standingSteps(storage.era() > era ? [] : state.undoSteps, state)
    era = Math.max(era, storage.era())
    return state
  }

  async function show() {
    const storageStatus = await storage.getStatus()
    if (JSON.stringify(storageStatus) !== JSON.stringify(state.storageStatus)) confirm({ storageStatus })
    store.setState(state)
  }

  /** Runs actions one at a time, in order, so that none builds on a value that another is replacing. */
  const queued =
    <Args extends unknown[], Result>(action: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> => {
      const result = queue.then(() => lock(() => action(...args)).finally(show))
      queue = result.catch(() => undefined)
      return result
    }

  /** The latest stored values. Those that can be read are shown even if it rejects for another. */
  async function read() {
    const results = await Promise.allSettled(PARTS.map(async (part) => ({ [part]: await storage.get(part) })))
    const stored: RecordState = Object.assign(
      { ...state },
      ...results.map((result) => 'value' in result && result.value)
    )
    confirm({ ...stored, plan: withoutPassed(stored.plan, stored.exams), loaded: true })
    for (const result of results) if ('reason' in result) throw result.reason
    return stored
  }

  /** Every change goes this way: it builds on the latest values, keeps within the limits, and is saved whole or not at all. */
  async function change(make: (record: RecordState) => Change): Promise<RecordState> {
    const stored = await read()
    if (state.plan !== stored.plan) await storage.save({ plan: state.plan })
    const before = state
    const made = make(before)
    const parts = PARTS.filter((part) => made[part] && (made[part] !== before[part] || made.endsEra))
    const changes: Partial<RecordValues> = Object.fromEntries(parts.map((part) => [part, made[part]]))
    const limit = passedLimit({ ...eachPart((part) => before[part]) } as RecordValues, changes)
    if (limit) throw new RecordError(limit)

    await storage.save(changes, made)
    const after = confirm(changes)
    return made.undo && parts.length > 0
      ? confirm({ undoSteps: [...after.undoSteps, made.undo(after)] })
      : after
  }

  return { store, queued, confirm, read, change }
}

export type RecordQueue = ReturnType<typeof createRecordQueue>

/** Another browser tab may have removed the item. */
export function find<Item extends { id: string }>(items: readonly Item[], id: string, gone: Gone) {
  const item = items.find((other) => other.id === id)
  if (!item) throw new RecordError(gone)
  return item
}
