import { logOfBackup } from '@/domain/backups/backupLog'
import { type DegreeValues, withEarlierDegree } from '@/domain/degrees/degree'
import type { Backup } from '@/services/storage/backupFile'
import type { Restorable } from '@/services/storage/earlierVersions'
import { type RecordQueue, timestamp } from './recordQueue'
import { bulkChange } from './undo'

export const backupActions = ({ queued, read, change, current }: RecordQueue, newId: () => string) => ({
  /** Fails if anything cannot be read, so that a backup is never silently incomplete. */
  makeBackup: queued(async (): Promise<Backup> => {
    await read()
    return { createdAt: timestamp(), openId: current().degreeId, degrees: current().degrees }
  }),

  logBackup: queued((backup: Backup) =>
    change(({ backupLog }) => ({ backupLog: { ...backupLog, ...logOfBackup(backup, timestamp()) } }))
  ),

  dismissBackupReminder: queued(() =>
    change(({ backupLog }) => ({ backupLog: { ...backupLog, quietSince: timestamp() } }))
  ),

  restoreBackup: queued((backup: Restorable) =>
    change((record) => ({
      degrees: backup.degrees,
      openId: backup.openId,
      backupLog: backup.backupLog ?? logOfBackup(backup, timestamp()),
      endsUndo: true,
      replaces: 'restore',
      restoredKey: backup.versionKey,
      undo: (after) => bulkChange(backup.versionKey ? 'version' : 'restore', record, after)
    }))
  ),

  /** Adds a backup's degree beside the others, and opens it. */
  addDegree: queued((values: DegreeValues) =>
    change((record) => {
      const degree = { ...values, id: newId() }
      return {
        degrees: withEarlierDegree(record.degrees, degree),
        openId: degree.id,
        undo: (after) => bulkChange('degree', record, after)
      }
    })
  )
})
