import type { ProfileDetails } from '@/domain/profile/profile'
import type { RecordPart } from '@/services/storage/formats'
import type { Lock, RecordStorage } from '@/services/storage/recordStorage'
import { backupActions } from './backupActions'
import { degreeActions } from './degreeActions'
import { examActions } from './examActions'
import { planActions } from './planActions'
import { plannedActions } from './plannedActions'
import { createRecordQueue, timestamp } from './recordQueue'
import type { UndoStep } from './undo'

/** Every action either takes effect, in storage first and then on screen, or rejects with a `RecordError`. */
export function createRecordStore(storage: RecordStorage, lock: Lock, newId: () => string) {
  const queue = createRecordQueue(storage, lock)
  const { store, queued, confirm, change, action, current } = queue

  const actions = {
    ...examActions(queue, newId),
    ...planActions(queue),
    ...plannedActions(queue, newId),
    ...degreeActions(queue, newId),
    ...backupActions(queue, newId),

    /** Shows the record, on the degree of `openId` if that is given, and only then checks its snapshot. */
    async load(openId?: string | null) {
      const open = queued(async () => {
        await storage.load()
        confirm({ loaded: true, degreeId: openId ?? storage.record().degreeList.openId })
      })
      await Promise.all([open(), queued(storage.repair)()])
    },

    /** Shows what another browser tab has written. Resolves to whether that tab has removed the open degree. */
    refresh: queued(async () => {
      const { switchCount } = current()
      await storage.load()
      return confirm().switchCount !== switchCount
    }),

    saveProfile: action(({ profile }, changes: Partial<ProfileDetails>) => ({
      profile: { ...profile, ...changes, updatedAt: timestamp() }
    })),

    /** Resolves to false if the step is no longer on offer. An undone step is outdated, and so leaves the list. */
    undo: queued(async (step: UndoStep) => {
      let offered = false
      await change((record) => ((offered = record.undoSteps.includes(step)) ? step.revert(record) : {}))
      return offered
    }),

    /** Ends the offer, unless another step has joined it. */
    withdrawUndo: queued(async (steps: readonly UndoStep[]) => {
      if (store.getState().undoSteps === steps) confirm({ undoSteps: [] })
    }),

    readDamagedTexts: queued((part: RecordPart) => storage.getDamagedTexts(part, current().degreeId)),
    discardDamaged: queued((part: RecordPart) => storage.discardDamaged(part, current().degreeId)),
    resetUnreadable: queued(storage.dropUnreadable),

    readVersion: queued(storage.versions.read),
    deleteVersion: queued(storage.versions.remove),
    dismissVersionNotice: queued(storage.versions.dismiss)
  }

  return { store, actions }
}
