import { object, type ObjectSchema, string } from 'yup'
import { type DegreeValues, examsOf } from '../degrees/degree'
import type { Exam } from '../exams/exam'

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

/** No time in the log is ahead of the clock, whichever device made the backup. */
export function logOfBackup(
  { createdAt, degrees }: { createdAt: string; degrees: readonly DegreeValues[] },
  now: string
): BackupLog {
  const untilNow = (time: string) => (Date.parse(time) < Date.parse(now) ? time : now)
  const newest = examsOf(degrees).reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    createdAt
  )
  return { lastBackupAt: untilNow(createdAt), quietSince: untilNow(newest) }
}

/** A time ahead of the clock says nothing about what came first, so it is ignored. */
export function isBackupDue(exams: readonly Exam[], log: BackupLog, date: Date) {
  const now = date.toISOString()
  const since = log.quietSince !== null && log.quietSince <= now ? log.quietSince : null
  const changed = exams.filter(({ updatedAt }) => updatedAt > (since ?? '') && updatedAt <= now)
  if (changed.length >= CHANGES_THAT_REMIND) return true
  return changed.some(({ createdAt }) => date.getTime() - Date.parse(since ?? createdAt) >= WAIT_MS)
}
