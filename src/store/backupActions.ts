import { quietFrom } from '@/domain/backupLog'
import type { Backup } from '@/services/storage/backupFile'
import { checkLimits, type RecordAccess, timestamp } from './recordAccess'
import { type RecordQueue, withoutPassed } from './recordQueue'

const logOf = ({ createdAt, exams }: Backup) => ({
  lastBackupAt: createdAt,
  quietSince: quietFrom(exams, createdAt)
})

export const backupActions = (
  { useStore, queued, confirm }: RecordQueue,
  { latest, readEverything, save }: RecordAccess
) => ({
  /** Fails if anything cannot be read, so that a backup is never silently incomplete. */
  makeBackup: queued(async (): Promise<Backup> => {
    const [exams, profile, plan] = await Promise.all(readEverything())
    return { createdAt: timestamp(), exams, profile, plan: withoutPassed(plan, exams) }
  }),

  logBackup: queued(async (backup: Backup) => {
    await save({ backupLog: { ...(await latest.backupLog()), ...logOf(backup) } })
  }),

  dismissBackupReminder: queued(async () => {
    const quietSince = quietFrom(useStore.getState().exams, timestamp())
    await save({ backupLog: { ...(await latest.backupLog()), quietSince } })
  }),

  restoreBackup: queued(async (backup: Backup) => {
    const { exams, profile, plan } = backup
    checkLimits({}, { exams, profile, plan })
    await Promise.all(readEverything())
    await save({ exams, profile, plan, backupLog: logOf(backup) })
    confirm({ undoSteps: [] })
  })
})
