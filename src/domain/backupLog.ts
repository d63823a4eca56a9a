import { object, type ObjectSchema, string } from 'yup'
import type { Exam } from './exam'

/** Both are timestamps. The reminder counts from `quietSince`: the last backup, or when it was last dismissed. */
export type BackupLog = { lastBackupAt: string | null; quietSince: string | null }

export const EMPTY_BACKUP_LOG: BackupLog = { lastBackupAt: null, quietSince: null }

const timestamp = string()
  .nullable()
  .defined()
  .test('timestamp', 'invalid', (text) => text === null || !Number.isNaN(Date.parse(text)))

export const backupLogSchema: ObjectSchema<BackupLog> = object({
  lastBackupAt: timestamp,
  quietSince: timestamp
})

const CHANGES_THAT_REMIND = 5
const WAIT_MS = 90 * 24 * 60 * 60 * 1000

/** The moment after which a change to these exams is news. It is later than `now` if the clock has moved back. */
export const quietFrom = (exams: readonly Exam[], now: string) =>
  exams.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), now)

export function isBackupDue(exams: readonly Exam[], { quietSince }: BackupLog, now: Date) {
  const changed = exams.filter(({ updatedAt }) => quietSince === null || updatedAt > quietSince)
  if (changed.length >= CHANGES_THAT_REMIND) return true
  return changed.some(({ createdAt }) => now.getTime() - Date.parse(quietSince ?? createdAt) >= WAIT_MS)
}
