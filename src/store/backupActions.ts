import { logOfBackup } from '@/domain/backups/backupLog'
import { type DegreeValues, withEarlierDegree } from '@/domain/degrees/degree'
import type { Backup } from '@/services/storage/backupFile'
import type { Restorable } from '@/services/storage/earlierVersions'
import { type RecordQueue, timestamp } from './recordQueue'
import { bulkChange } from './undo'

export const backupActions = ({ queued, read, action }: RecordQueue, newId: () => string) => ({
  /** Fails if anything cannot be read, so that a backup is never silently incomplete. */
  makeBackup: queued(async (): Promise<Backup> => {
    const { degreeId, degrees } = await read()
    return { createdAt: timestamp(), openId: degreeId, degrees }
  }),

  logBackup: action(({ backupLog }, backup: Backup) => ({
    backupLog: { ...backupLog, ...logOfBackup(backup, timestamp()) }
  })),

  dismissBackupReminder: action(({ backupLog }) => ({
    backupLog: { ...backupLog, quietSince: timestamp() }
  })),

  restoreBackup: action((record, backup: Restorable) => ({
    degrees: backup.degrees,
    openId: backup.openId,
    backupLog: backup.backupLog ?? logOfBackup(backup, timestamp()),
    endsUndo: true,
    replaces: 'restore',
    restoredKey: backup.versionKey,
    undo: (after) => bulkChange(backup.versionKey ? 'version' : 'restore', record, after)
  })),

  addDegree: action((record, values: DegreeValues) => {
    const id = newId()
    const degrees = withEarlierDegree(record.degrees, { ...values, id })
    return { degrees, openId: id, undo: (after) => bulkChange('degree', record, after) }
  })
})
