import type { ExamDetails } from '@/domain/exam'
import type { ExamLists, Plan } from '@/domain/plan'
import type { ProfileDetails } from '@/domain/profile'
import type { RecordPart } from '@/services/storage/formats'
import { RecordError } from '@/services/storage/recordError'
import type { Lock, RecordStorage } from '@/services/storage/recordStorage'
import { backupActions } from './backupActions'
import { checkLimits, recordAccess, timestamp } from './recordAccess'
import { createRecordQueue, withoutPassed } from './recordQueue'
import { undone, type UndoStep, type UndoSubject } from './undo'

function find<Items extends readonly { id: string }[]>(items: Items, id: string): Items[number] {
  const item = items.find((other) => other.id === id)
  if (!item) throw new RecordError('examGone')
  return item
}

/** Every action either takes effect, in storage first and then on screen, or rejects with a `RecordError`. */
export function createRecordStore(storage: RecordStorage, lock: Lock, newId: () => string) {
  const queue = createRecordQueue(storage, lock)
  const access = recordAccess(storage, queue)
  const { useStore, queued, confirm } = queue
  const { latest, readEverything, save, changeExams, changeLists } = access
  const { getState } = useStore

  function offerUndo(subject: UndoSubject, change: Pick<UndoStep, 'before' | 'after'>) {
    confirm({ undoSteps: [...getState().undoSteps, { subject, ...change }] })
  }

  const deleteFrom = (list: keyof ExamLists) =>
    queued(async (id: string) => {
      const change = await changeLists((lists) => {
        const doomed = find(lists[list], id)
        return { ...lists, [list]: lists[list].filter((item) => item !== doomed) }
      })
      offerUndo({ kind: 'deletion', id, name: find(change.before[list], id).name }, change)
    })

  async function readRecord() {
    // A value that cannot be read shows as a notice, by way of `storageStatus`.
    await Promise.allSettled(readEverything())
    confirm({ loaded: true })
  }

  /** What is shown does not depend on this, and the next start tries it again. */
  async function tidy() {
    await storage.reconcile().catch(() => undefined)
  }

  /** Until this succeeds, a passed exam stays in the stored plan, where it is neither shown nor counted. */
  const dropPassed = () => changeLists((lists) => lists).catch(() => undefined)

  const actions = {
    async load() {
      await Promise.all([queued(readRecord)(), queued(tidy)()])
    },

    /** The caller chooses the id: a planned exam's takes its place, and saving one form twice makes one exam. */
    addExam: queued(async (id: string, details: ExamDetails) => {
      const now = timestamp()
      const exam = { id, ...details, createdAt: now, updatedAt: now }
      const exams = await changeExams((before) => [...before.filter((other) => other.id !== id), exam])
      if (getState().plan.planned.some((planned) => planned.id === id)) await dropPassed()
      return exams
    }),

    editExam: queued((id: string, changes: Partial<ExamDetails>) =>
      changeExams((exams) => {
        const exam = find(exams, id)
        return exams.map((other) =>
          other === exam ? { ...exam, ...changes, updatedAt: timestamp() } : other
        )
      })
    ),

    deleteExam: deleteFrom('exams'),
    deletePlanned: deleteFrom('planned'),

    /** Resolves to false if the step is no longer on offer. */
    undo: queued(async (step: UndoStep) => {
      const { undoSteps } = getState()
      if (!undoSteps.includes(step)) return false
      await changeLists((lists) => undone(lists, step))
      confirm({ undoSteps: undoSteps.filter((other) => other !== step) })
      return true
    }),

    /** Ends the offer, unless another step has joined it. */
    withdrawUndo: queued(async (steps: readonly UndoStep[]) => {
      if (getState().undoSteps === steps) confirm({ undoSteps: [] })
    }),

    deleteAllExams: queued(async () => {
      await dropPassed()
      await latest.exams()
      await storage.saveExams([], { discardDamaged: true })
      confirm({ exams: [], undoSteps: [] })
    }),

    /** `change` runs on the latest stored lists. Resolves to what it returned. */
    importExams: queued(
      async (change: (lists: ExamLists, source: { newId: () => string; now: string }) => ExamLists) => {
        const { before, after } = await changeLists((lists) => change(lists, { newId, now: timestamp() }))
        if (before.exams !== after.exams || before.planned !== after.planned)
          offerUndo({ kind: 'import' }, { before, after })
        return after
      }
    ),

    saveProfile: queued(async (changes: Partial<ProfileDetails>) => {
      const profile = { ...(await latest.profile()), ...changes, updatedAt: timestamp() }
      await storage.saveProfile(profile)
      confirm({ profile })
    }),

    updatePlan: queued(async (change: (plan: Plan) => Plan) => {
      const before = withoutPassed(await latest.plan(), getState().exams)
      const plan = change(before)
      checkLimits({ plan: before }, { plan })
      await save({ plan })
    }),

    ...backupActions(queue, access),

    readDamagedTexts: queued(storage.getDamagedTexts),

    discardDamaged: queued((part: RecordPart) => storage.discardDamaged(part).then(readRecord)),

    resetUnreadable: queued(() => storage.resetUnreadable().then(readRecord))
  }

  return { useStore, actions }
}
