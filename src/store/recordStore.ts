import { quietFrom } from '@/domain/backupLog'
import type { Exam, ExamDetails } from '@/domain/exam'
import { MAX_EXAMS } from '@/domain/limits'
import { MAX_PLANNED, type Plan } from '@/domain/plan'
import type { ProfileDetails } from '@/domain/profile'
import type { Backup } from '@/services/storage/backupFile'
import type { RecordPart } from '@/services/storage/formats'
import { RecordError } from '@/services/storage/recordError'
import type { Lock, RecordStorage } from '@/services/storage/recordStorage'
import { createRecordQueue, withoutPassed } from './recordQueue'
import { type Lists, undone, type UndoStep, type UndoSubject } from './undo'

const timestamp = () => new Date().toISOString()

function find<Item extends { id: string }>(items: readonly Item[], id: string) {
  const item = items.find((other) => other.id === id)
  if (!item) throw new RecordError('examGone')
  return item
}

function checkLimits(before: Partial<Lists>, { exams = [], planned = [] }: Partial<Lists>) {
  if (exams.length > Math.max(MAX_EXAMS, before.exams?.length ?? 0)) throw new RecordError('tooManyExams')
  if (planned.length > Math.max(MAX_PLANNED, before.planned?.length ?? 0))
    throw new RecordError('tooManyPlanned')
}

/** Every action either takes effect, in storage first and then on screen, or rejects with a `RecordError`. */
export function createRecordStore(storage: RecordStorage, lock: Lock, newId: () => string) {
  const { useStore, queued, confirm } = createRecordQueue(storage, lock)
  const { getState } = useStore

  const latestExams = async () => confirm({ exams: await storage.getExams() }).exams
  const latestProfile = async () => confirm({ profile: await storage.getProfile() }).profile
  const latestPlan = async () => confirm({ plan: await storage.getPlan() }).plan
  const latestBackupLog = async () => confirm({ backupLog: await storage.getBackupLog() }).backupLog
  const readEverything = () => [latestExams(), latestProfile(), latestPlan(), latestBackupLog()] as const

  async function save(values: Parameters<RecordStorage['saveAll']>[0]) {
    await storage.saveAll(values)
    confirm(values)
  }

  async function changeExams(change: (exams: readonly Exam[]) => readonly Exam[]) {
    const before = await latestExams()
    const exams = change(before)
    checkLimits({ exams: before }, { exams })
    await storage.saveExams(exams)
    return confirm({ exams }).exams
  }

  /** Changes the exams, the planned exams or both. */
  async function changeLists(change: (lists: Lists) => Lists) {
    const [exams, storedPlan] = await Promise.all([latestExams(), latestPlan()])
    const plan = withoutPassed(storedPlan, exams)
    const before = { exams, planned: plan.planned }
    const after = change(before)
    checkLimits(before, after)
    await save({
      ...(after.exams !== exams && { exams: after.exams }),
      ...(after.planned !== storedPlan.planned && { plan: { ...plan, planned: after.planned } })
    })
    return { before, after }
  }

  function offerUndo(subject: UndoSubject, change: Pick<UndoStep, 'before' | 'after'>) {
    confirm({ undoSteps: [...getState().undoSteps, { subject, ...change }] })
  }

  const deleteFrom = (list: keyof Lists) =>
    queued(async (id: string) => {
      const change = await changeLists((lists) => {
        const doomed = find<{ id: string }>(lists[list], id)
        return { ...lists, [list]: lists[list].filter((item) => item !== doomed) }
      })
      offerUndo(
        { kind: 'deletion', id, name: find<{ id: string; name: string }>(change.before[list], id).name },
        change
      )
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
      await latestExams()
      await storage.saveExams([], { discardDamaged: true })
      confirm({ exams: [], undoSteps: [] })
    }),

    /** `change` runs on the latest stored lists. Resolves to what it returned. */
    importExams: queued(
      async (change: (lists: Lists, source: { newId: () => string; now: string }) => Lists) => {
        const { before, after } = await changeLists((lists) => change(lists, { newId, now: timestamp() }))
        if (before.exams !== after.exams || before.planned !== after.planned)
          offerUndo({ kind: 'import' }, { before, after })
        return after
      }
    ),

    saveProfile: queued(async (changes: Partial<ProfileDetails>) => {
      const profile = { ...(await latestProfile()), ...changes, updatedAt: timestamp() }
      await storage.saveProfile(profile)
      confirm({ profile })
    }),

    updatePlan: queued(async (change: (plan: Plan) => Plan) => {
      const before = withoutPassed(await latestPlan(), getState().exams)
      const plan = change(before)
      checkLimits(before, plan)
      await save({ plan })
    }),

    /** Fails if anything cannot be read, so that a backup is never silently incomplete. */
    makeBackup: queued(async (): Promise<Backup> => {
      const [exams, profile, plan] = await Promise.all(readEverything())
      return { createdAt: timestamp(), exams, profile, plan: withoutPassed(plan, exams) }
    }),

    logBackup: queued(async (backup: Backup) => {
      await latestBackupLog()
      await save({ backupLog: logOf(backup) })
    }),

    dismissBackupReminder: queued(async () => {
      await save({
        backupLog: { ...(await latestBackupLog()), quietSince: quietFrom(getState().exams, timestamp()) }
      })
    }),

    restoreBackup: queued(async (backup: Backup) => {
      const { exams, profile, plan } = backup
      checkLimits({}, { exams, planned: plan.planned })
      await Promise.all(readEverything())
      await save({ exams, profile, plan, backupLog: logOf(backup) })
      confirm({ undoSteps: [] })
    }),

    readDamagedTexts: queued(storage.getDamagedTexts),

    discardDamaged: queued((part: RecordPart) => storage.discardDamaged(part).then(readRecord)),

    resetUnreadable: queued(() => storage.resetUnreadable().then(readRecord))
  }

  return { useStore, actions }
}

const logOf = ({ createdAt, exams }: Backup) => ({
  lastBackupAt: createdAt,
  quietSince: quietFrom(exams, createdAt)
})
