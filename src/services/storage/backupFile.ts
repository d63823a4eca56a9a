import { MAX_DEADLINES } from '@/domain/deadlines/deadline'
import { isPlanEmpty, MAX_PLANNED } from '@/domain/graduation/plan'
import { MAX_BACKUP_BYTES, MAX_EXAMS } from '@/domain/limits'
import { isProfileEmpty } from '@/domain/profile/profile'
import { isObject } from '@/domain/validation'
import { FORMATS, type RecordValues } from './formats'

const FORMAT = 'university-exam-record-backup'
const VERSION = 1

export type Backup = Omit<RecordValues, 'backupLog'> & { createdAt: string }

type BackupErrorCode = 'tooLarge' | 'unreadable' | 'cutShort' | 'foreign' | 'newer' | 'damaged'

export type BackupReading = { backup: Backup; error?: undefined } | { error: BackupErrorCode }

export const isEmptyRecord = ({ exams, profile, plan }: Omit<Backup, 'createdAt'>) =>
  exams.length === 0 && isProfileEmpty(profile) && isPlanEmpty(plan)

export const backupText = (backup: Backup) => JSON.stringify({ format: FORMAT, version: VERSION, ...backup })

/** Whether a file opens as a JSON object does, which no list of exams would. */
export const looksLikeBackup = (bytes: Uint8Array) =>
  /^\s*\{\s*(?:"|\}|$)/.test(new TextDecoder().decode(bytes.subarray(0, 100)))

const lengthOf = (list: unknown) => (Array.isArray(list) ? list.length : 0)

/** Each part goes through the migrations and checks of stored data, in which the clock has no part. */
export function readBackup(bytes: Uint8Array): BackupReading {
  if (bytes.length > MAX_BACKUP_BYTES) return { error: 'tooLarge' }
  let json: unknown
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch {
    return { error: bytes.length === 0 || looksLikeBackup(bytes) ? 'cutShort' : 'foreign' }
  }
  if (!isObject(json) || json.format !== FORMAT || typeof json.version !== 'number')
    return { error: 'foreign' }
  if (json.version > VERSION) return { error: 'newer' }
  // Counted first, since checking millions of entries takes seconds.
  const { planned, deadlines } = isObject(json.plan) ? json.plan : ({} as Record<string, unknown>)
  if (
    lengthOf(json.exams) > MAX_EXAMS ||
    lengthOf(planned) > MAX_PLANNED ||
    lengthOf(deadlines) > MAX_DEADLINES
  )
    return { error: 'tooLarge' }

  const { createdAt } = json
  const exams = FORMATS.exams.load(json.exams)
  const profile = FORMATS.profile.load(json.profile)
  const plan = FORMATS.plan.load(json.plan)
  if (
    typeof createdAt !== 'string' ||
    Number.isNaN(Date.parse(createdAt)) ||
    exams.damaged ||
    profile.damaged ||
    plan.damaged
  )
    return { error: 'damaged' }
  return { backup: { createdAt, exams: exams.value, profile: profile.value, plan: plan.value } }
}
