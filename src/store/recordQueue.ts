import { createStore } from 'zustand'
import { withItem } from '@/domain/changes'
import {
  type Degree,
  DEGREE_PARTS,
  type DegreeValues,
  EMPTY_DEGREE,
  FIRST_DEGREE_ID,
  isSameDegree
} from '@/domain/degrees/degree'
import { passedLimit } from '@/domain/limits'
import { withoutPassed } from '@/services/storage/migrations'
import { type Gone, RecordError } from '@/services/storage/recordError'
import type { Lock, RecordStorage, StorageStatus } from '@/services/storage/recordStorage'
import {
  EMPTY_RECORD,
  idToOpen,
  readRecord,
  type RecordChange,
  reusing,
  saveRecord,
  type WholeRecord
} from '@/services/storage/wholeRecord'
import { outlastsSwitch, standingSteps, type UndoStep } from './undo'

/** `exams`, `profile` and `plan` are those of the open degree, which each browser tab has for itself. */
export type RecordState = WholeRecord &
  DegreeValues & {
    degreeId: string
    /** Grows whenever another degree takes the open one's place, which a restore can do under the same id. */
    opening: number
    loaded: boolean
    storageStatus: StorageStatus
    /** What Undo can take back, oldest first. */
    undoSteps: readonly UndoStep[]
  }

/** It gives values of the open degree, or else all the `degrees`. `openId` opens one here too. */
export type Change = Partial<DegreeValues & RecordChange> & {
  /** The step to offer, given the record after the change. */
  undo?: (after: RecordState) => UndoStep
}

export const timestamp = () => new Date().toISOString()

export const openIn = ({ degrees, degreeId }: RecordState) => degrees.find(({ id }) => id === degreeId)!

function degreesAfter(before: RecordState, made: Change) {
  const changed = DEGREE_PARTS.filter((part) => made[part]).map((part) => ({ [part]: made[part] }))
  return made.degrees ?? withItem(before.degrees, Object.assign({ ...openIn(before) }, ...changed))
}

const withSoundPlan = (degree: Degree) => ({ ...degree, plan: withoutPassed(degree.plan, degree.exams) })

/** The state on screen, and the queue through which it changes. */
export function createRecordQueue(storage: RecordStorage, lock: Lock) {
  const store = createStore<RecordState>(() => ({
    ...EMPTY_RECORD,
    ...EMPTY_DEGREE,
    degreeId: FIRST_DEGREE_ID,
    opening: 0,
    loaded: false,
    storageStatus: { unreadable: [], rescued: [], damaged: [], awaitsCopy: false },
    undoSteps: []
  }))

  let queue: Promise<unknown> = Promise.resolve()
  /** What the storage has confirmed. It is shown in one update when the running action ends. */
  let state = store.getState()
  let era = 0
  /** The opening that was on screen when the running action was asked for. */
  let askedIn = state.opening

  function confirm(changes: Partial<RecordState>) {
    const next = { ...state, ...changes }
    const degreeId = idToOpen(
      next.degrees.map(({ id }) => id),
      next.degreeId,
      next.degreeList.openId
    )
    const open = openIn({ ...next, degreeId })
    const { exams, profile, plan } = open
    const stays = isSameDegree(openIn(state), open)
    const latestEra = storage.era(degreeId)
    const steps = stays ? next.undoSteps : next.undoSteps.filter(outlastsSwitch)
    state = { ...next, degreeId, exams, profile, plan, opening: state.opening + (stays ? 0 : 1) }
    state.undoSteps = standingSteps(stays && latestEra > era ? [] : steps, state)
    era = stays ? Math.max(era, latestEra) : latestEra
    return state
  }

  async function show() {
    const storageStatus = await storage.getStatus(state.degreeId)
    if (JSON.stringify(storageStatus) !== JSON.stringify(state.storageStatus)) confirm({ storageStatus })
    store.setState(state)
  }

  /** Runs actions one at a time, in order, so that none builds on a value that another is replacing. */
  const queued =
    <Args extends unknown[], Result>(action: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> => {
      const { opening } = store.getState()
      function run() {
        askedIn = opening
        return action(...args)
      }
      const result = queue.then(() => lock(run).finally(show))
      queue = result.catch(() => undefined)
      return result
    }

  /** The latest stored values. Those that can be read are shown even if it rejects for another. */
  async function read() {
    const { record, failure } = await readRecord(storage, state)
    confirm({
      ...record,
      degrees: reusing(state.degrees, record.degrees.map(withSoundPlan)),
      degreeId: state.loaded ? state.degreeId : record.degreeList.openId,
      loaded: true
    })
    if (failure) throw failure
    return record
  }

  /** Every change goes this way: it builds on the latest values, keeps within the limits, and is saved whole or not at all. */
  async function change(make: (record: RecordState) => Change): Promise<RecordState> {
    const stored = await read()
    if (state.opening !== askedIn) throw new RecordError('otherDegreeOpen')
    if (state.degrees !== stored.degrees) await saveRecord(storage, stored, { degrees: state.degrees })
    const before = state
    const made = make(before)
    const degrees = degreesAfter(before, made)
    const limit = passedLimit(before.degrees, degrees)
    if (limit) throw new RecordError(limit)

    const saved = await saveRecord(storage, before, { ...made, degrees })
    const after = confirm({ ...saved, degreeId: made.openId ?? before.degreeId })
    const isChanged = after.degrees !== before.degrees || made.rewritesAll
    return made.undo && isChanged ? confirm({ undoSteps: [...after.undoSteps, made.undo(after)] }) : after
  }

  return { store, queued, confirm, read, change, current: () => state }
}

export type RecordQueue = ReturnType<typeof createRecordQueue>

/** Another browser tab may have removed the item. */
export function find<Item extends { id: string }>(items: readonly Item[], id: string, gone: Gone) {
  const item = items.find((other) => other.id === id)
  if (!item) throw new RecordError(gone)
  return item
}
