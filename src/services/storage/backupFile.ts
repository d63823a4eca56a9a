import { MAX_DEADLINES } from '@/domain/deadlines/deadline'
import { type Degree, FIRST_DEGREE_ID, isDegreeEmpty, MAX_DEGREES } from '@/domain/degrees/degree'
import { degreeIdSchema } from '@/domain/degrees/degreeList'
import { MAX_BACKUP_BYTES, MAX_EXAMS } from '@/domain/limits'
import { MAX_PLANNED } from '@/domain/planned/plannedExam'
import { isObject, validate } from '@/domain/validation'
import { FORMATS } from './formats'
import { withoutPassed, withoutRecognised } from './migrations'

const FORMAT = 'university-exam-record-backup'
const VERSION = 3

export type Backup = { createdAt: string; openId: string; degrees: readonly Degree[] }

type Stored = Record<string, unknown>

type BackupErrorCode = 'tooLarge' | 'unreadable' | 'cutShort' | 'foreign' | 'newer' | 'damaged'

export type BackupReading = { backup: Backup; error?: undefined } | { error: BackupErrorCode }

export const isEmptyRecord = ({ degrees }: Pick<Backup, 'degrees'>) => degrees.every(isDegreeEmpty)

export const backupText = (backup: Backup) => JSON.stringify({ format: FORMAT, version: VERSION, ...backup })

/** Tells whether a file starts like a JSON object, which no list of exams does. */
export const looksLikeBackup = (bytes: Uint8Array) =>
  /^\s*\{\s*(?:"|\}|$)/.test(new TextDecoder().decode(bytes.subarray(0, 100)))

const lengthOf = (list: unknown) => (Array.isArray(list) ? list.length : 0)

/** The entries are counted first, because validating millions of them takes seconds. */
const isTooLarge = (degrees: Stored[]) =>
  degrees.length > MAX_DEGREES ||
  degrees.reduce((sum, { exams }) => sum + lengthOf(exams), 0) > MAX_EXAMS ||
  degrees.some(
    ({ plan }) =>
      isObject(plan) && (lengthOf(plan.planned) > MAX_PLANNED || lengthOf(plan.deadlines) > MAX_DEADLINES)
  )

function loadDegree(stored: Stored, version: number): Degree | undefined {
  const id = validate(degreeIdSchema, stored.id).value
  const exams = FORMATS.exams.load(stored.exams)
  const profile = FORMATS.profile.load(stored.profile)
  const plan = FORMATS.plan.load(stored.plan)
  if (!id || exams.damaged || profile.damaged || plan.damaged) return undefined
  const degree = {
    id,
    exams: exams.value,
    profile: profile.value,
    plan: withoutRecognised(plan.value, exams.value)
  }
  return version === 1 ? { ...degree, plan: withoutPassed(degree.plan, degree.exams) } : degree
}

/** Each part goes through the migrations and checks of stored data, which do not depend on the clock. */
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
  // Version 1 is one degree, with its parts at the top.
  const stored = json.version === 1 ? [{ ...json, id: FIRST_DEGREE_ID }] : json.degrees
  if (!Array.isArray(stored) || !stored.every(isObject)) return { error: 'damaged' }
  if (isTooLarge(stored)) return { error: 'tooLarge' }

  const { createdAt, openId, version } = json
  const degrees = stored.flatMap((degree) => loadDegree(degree, version) ?? [])
  const open = degrees.find(({ id }) => id === openId) ?? degrees.at(-1)
  const isWhole = new Set(degrees.map(({ id }) => id)).size === stored.length
  if (!open || !isWhole || typeof createdAt !== 'string' || Number.isNaN(Date.parse(createdAt)))
    return { error: 'damaged' }
  return { backup: { createdAt, openId: open.id, degrees } }
}
