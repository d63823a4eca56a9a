import type { Exam } from '@/domain/exam'
import { passedLimit } from '@/domain/limits'
import type { ExamLists } from '@/domain/plan'
import type { RecordValues } from '@/services/storage/formats'
import { RecordError } from '@/services/storage/recordError'
import type { RecordStorage } from '@/services/storage/recordStorage'
import { type RecordQueue, withoutPassed } from './recordQueue'

export const timestamp = () => new Date().toISOString()

export function checkLimits(before: Partial<RecordValues>, changes: Partial<RecordValues>) {
  const limit = passedLimit(before, changes)
  if (limit) throw new RecordError(limit)
}

/** The reads and writes that actions are made of. Each passes on to the screen what the storage has confirmed. */
export function recordAccess(storage: RecordStorage, { confirm }: RecordQueue) {
  const latest = {
    exams: async () => confirm({ exams: await storage.getExams() }).exams,
    profile: async () => confirm({ profile: await storage.getProfile() }).profile,
    plan: async () => confirm({ plan: await storage.getPlan() }).plan,
    backupLog: async () => confirm({ backupLog: await storage.getBackupLog() }).backupLog
  }

  async function save(values: Partial<RecordValues>) {
    await storage.saveAll(values)
    confirm(values)
  }

  return {
    latest,
    save,

    readEverything: () => [latest.exams(), latest.profile(), latest.plan(), latest.backupLog()] as const,

    async changeExams(change: (exams: readonly Exam[]) => readonly Exam[]) {
      const before = await latest.exams()
      const exams = change(before)
      checkLimits({ exams: before }, { exams })
      await storage.saveExams(exams)
      return confirm({ exams }).exams
    },

    /** Changes the exams, the planned exams or both. */
    async changeLists(change: (lists: ExamLists) => ExamLists) {
      const [exams, storedPlan] = await Promise.all([latest.exams(), latest.plan()])
      const plan = withoutPassed(storedPlan, exams)
      const before = { exams, planned: plan.planned }
      const after = change(before)
      checkLimits({ exams, plan }, { exams: after.exams, plan: { ...plan, planned: after.planned } })
      await save({
        ...(after.exams !== exams && { exams: after.exams }),
        ...(after.planned !== storedPlan.planned && { plan: { ...plan, planned: after.planned } })
      })
      return { before, after }
    }
  }
}

export type RecordAccess = ReturnType<typeof recordAccess>
