import isEqual from 'fast-deep-equal'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import { withId, withItem } from '@/domain/changes'
import {
  type Degree,
  type DegreeValues,
  EMPTY_DEGREE,
  FIRST_DEGREE_ID,
  isSameDegree
} from '@/domain/degrees/degree'
import { withDegrees } from '@/domain/degrees/degreeList'
import { exceededLimit } from '@/domain/limits'
import type { WholeRecord } from '@/services/storage/entries'
import { type Gone, RecordError } from '@/services/storage/recordError'
import type { Lock, RecordStorage } from '@/services/storage/recordStorage'
import type { SaveOptions } from '@/services/storage/saveRecord'
import type { StorageStatus } from '@/services/storage/storageStatus'
import { type RecordChange, survivesSwitch, type UndoStep, validSteps } from './undo'

/** `exams`, `profile` and `plan` are those of the open degree, which each browser tab has for itself. */
export type RecordState = WholeRecord &
  DegreeValues & {
    degreeId: string
    /** It grows whenever another degree replaces the open one, which a restore can do under the same id. */
    switchCount: number
    loaded: boolean
    storageStatus: StorageStatus
    undoSteps: readonly UndoStep[]
  }

export type Change = RecordChange &
  Pick<SaveOptions, 'replaces' | 'restoredKey' | 'discardedKeys'> & {
    /** It ends the earlier offers to undo, in every tab: those of all the `degrees` given, or else of the open one. */
    endsUndo?: boolean
    /** Makes the step to offer from the record after the change. */
    undo?: (after: RecordState) => UndoStep
  }

export const timestamp = () => new Date().toISOString()

export const openIn = ({ degrees, degreeId }: RecordState) => withId(degrees, degreeId)!

function degreesAfter(before: RecordState, requested: Change) {
  const { degrees, exams = before.exams, profile = before.profile } = requested
  const changed = { ...before.plan, ...requested.plan }
  const plan = shallow(changed, before.plan) ? before.plan : changed
  return degrees ?? withItem(before.degrees, { id: before.degreeId, exams, profile, plan })
}

/** Keeps the objects of `known` for all that is unchanged, so that it is not rendered again and Undo can tell. */
function reuseUnchanged(known: readonly Degree[], degrees: readonly Degree[]) {
  const reused = degrees.map((degree) => known.find((other) => shallow(other, degree)) ?? degree)
  return shallow<readonly Degree[]>(reused, known) ? known : reused
}

export function createRecordQueue(storage: RecordStorage, lock: Lock) {
  const store = createStore<RecordState>(() => ({
    ...storage.record(),
    ...EMPTY_DEGREE,
    degreeId: FIRST_DEGREE_ID,
    switchCount: 0,
    loaded: false,
    storageStatus: {
      unreadable: [],
      rescued: [],
      damaged: [],
      awaitsCopy: false,
      ...storage.versions.status()
    },
    undoSteps: []
  }))

  let queue: Promise<unknown> = Promise.resolve()
  /** The storage has confirmed this state. It is shown in one update when the running action ends. */
  let state = store.getState()
  /** This state was on screen when the running action was asked for. */
  let stateAtRequest = state
  let undoEndedAt = 0

  /** Takes the storage's latest record into the state, with any `changes` that are not stored. */
  function confirm(changes?: Partial<Omit<RecordState, keyof WholeRecord>>) {
    const record = storage.record()
    const next = { ...state, ...record, degrees: reuseUnchanged(state.degrees, record.degrees), ...changes }
    const open =
      withId(next.degrees, next.degreeId) ??
      withId(next.degrees, next.degreeList.openId) ??
      next.degrees.at(-1)!
    const { id: degreeId, exams, profile, plan } = open
    const isStillOpen = isSameDegree(openIn(state), open)
    const endedAt = storage.undoEndedAt(degreeId)
    const steps = isStillOpen ? next.undoSteps : next.undoSteps.filter(survivesSwitch)
    const switchCount = state.switchCount + (isStillOpen ? 0 : 1)
    state = { ...next, degreeId, exams, profile, plan, switchCount }
    state.undoSteps = validSteps(isStillOpen && endedAt > undoEndedAt ? [] : steps, state)
    undoEndedAt = isStillOpen ? Math.max(undoEndedAt, endedAt) : endedAt
    return state
  }

  async function show() {
    const storageStatus = await storage.getStatus(confirm().degreeId)
    if (!isEqual(storageStatus, state.storageStatus)) confirm({ storageStatus })
    if (!shallow(state, store.getState())) store.setState(state)
  }

  /** Runs actions one at a time, in order, so that none builds on a value that another is replacing. */
  const queued =
    <Args extends unknown[], Result>(task: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> => {
      const onScreen = store.getState()
      function run() {
        stateAtRequest = onScreen
        return task(...args)
      }
      const result = queue.then(() => lock(run).finally(show))
      queue = result.catch(() => undefined)
      return result
    }

  /** Resolves to the latest stored record. What can be read is shown even if it rejects for the rest. */
  async function read() {
    await storage.catchUp()
    const latest = confirm()
    if (!storage.isComplete()) throw new RecordError('unreadable')
    return latest
  }

  /** Every change goes this way: it builds on the latest values, keeps within the limits, and is saved whole or not at all. */
  async function change(make: (record: RecordState) => Change): Promise<RecordState> {
    const before = await read()
    if (before.switchCount !== stateAtRequest.switchCount) throw new RecordError('otherDegreeOpen')
    const requested = make(before)
    const degrees = degreesAfter(before, requested)
    const limit = exceededLimit(before.degrees, degrees)
    if (limit) throw new RecordError(limit)

    const { backupLog = before.backupLog, openId, replaces, restoredKey, discardedKeys } = requested
    const ids = degrees.map(({ id }) => id)
    const changedIds = requested.degrees ? ids : [before.degreeId]
    // The header forgets a degree that is gone, so one that comes back must end its old offers again.
    const addedIds = ids.filter((id) => !withId(before.degrees, id))
    const isSaved = await storage.save(
      { degrees, backupLog, degreeList: withDegrees(before.degreeList, ids, openId) },
      {
        replaces,
        restoredKey,
        discardedKeys,
        endsUndoIn: requested.endsUndo ? changedIds : addedIds,
        mayLoseVersion: !stateAtRequest.storageStatus.canKeepVersion
      }
    )
    if (!isSaved) return change(make)

    const after = confirm({ degreeId: openId ?? before.degreeId })
    if (!requested.undo || after.degrees === before.degrees) return after
    return confirm({ undoSteps: [...after.undoSteps, requested.undo(after)] })
  }

  const action = <Args extends unknown[]>(make: (record: RecordState, ...args: Args) => Change) =>
    queued((...args: Args) => change((record) => make(record, ...args)))

  return { store, queued, confirm, read, change, action, current: () => state }
}

export type RecordQueue = ReturnType<typeof createRecordQueue>

/** Another browser tab may have removed the item. */
export function find<Item extends { id: string }>(items: readonly Item[], id: string, gone: Gone) {
  const item = withId(items, id)
  if (!item) throw new RecordError(gone)
  return item
}
