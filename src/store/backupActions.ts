import { logOfBackup } from '@/domain/backups/backupLog'
import type { Backup } from '@/services/storage/backupFile'
import { type RecordQueue, timestamp } from './recordQueue'
import { bulkChange } from './undo'

export const backupActions = ({ queued, read, change }: RecordQueue) => ({
  /** Fails if anything cannot be read, so that a backup is never silently incomplete. */
  makeBackup: queued(async (): Promise<Backup> => {
    const { exams, profile, plan } = await read()
    return { createdAt: timestamp(), exams, profile, plan }
  }),

  logBackup: queued((backup: Backup) =>
    change(({ backupLog }) => ({ backupLog: { ...backupLog, ...logOfBackup(backup, timestamp()) } }))
  ),

  dismissBackupReminder: queued(() =>
    change(({ backupLog }) => ({ backupLog: { ...backupLog, quietSince: timestamp() } }))
  ),

  restoreBackup: queued((backup: Backup) =>
    change((record) => ({
      exams: backup.exams,
      profile: backup.profile,
      plan: backup.plan,
      backupLog: logOfBackup(backup, timestamp()),
      endsEra: true,
      undo: (after) => bulkChange('restore', record, after)
    }))
  )
})
