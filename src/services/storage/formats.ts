import type { ObjectSchema, Schema } from 'yup'
import { type BackupLog, backupLogSchema, EMPTY_BACKUP_LOG } from '@/domain/backups/backupLog'
import { batchValidator } from '@/domain/batchValidator'
import { deadlineSchema } from '@/domain/deadlines/deadline'
import { type DegreeValues, EMPTY_DEGREE } from '@/domain/degrees/degree'
import { degreeEntrySchema, type DegreeList, FIRST_LIST, openDegreeSchema } from '@/domain/degrees/degreeList'
import { finishSchema } from '@/domain/degrees/finish'
import { storedExamSchema } from '@/domain/exams/examSchema'
import { rulesSchema, STANDARD_RULES } from '@/domain/graduation/courseRules'
import { EMPTY_PLAN, type Plan, planPointsSchema } from '@/domain/graduation/plan'
import { plannedExamSchema } from '@/domain/planned/plannedExamSchema'
import { EMPTY_PROFILE, profileSchema } from '@/domain/profile/profile'
import { isObject, validate } from '@/domain/validation'
import { migratePlan, migrateProfile } from './migrations'

export type RecordValues = DegreeValues & { backupLog: BackupLog; degreeList: DegreeList }
export type RecordPart = keyof RecordValues

/** This holds the valid part of a stored value, and says whether anything had to be left out. */
export type Salvage<Value> = { value: Value; damaged: boolean }

/** `load` migrates and then checks. Fields that this version does not know survive it. */
export type StoredFormat<Value> = { key: string; empty: Value; load(json: unknown): Salvage<Value> }

const migrated = (json: unknown, migrate: (stored: Record<string, unknown>) => unknown) =>
  isObject(json) ? migrate(json) : null

function validItems<Item extends { id: string }>(json: unknown, schema: ObjectSchema<Item>): Salvage<Item[]> {
  if (!Array.isArray(json)) return { value: [], damaged: true }
  const validateItem = batchValidator(schema)
  const items = new Map<string, Item>()
  for (const entry of json) {
    const item = isObject(entry) && validateItem(entry).value
    // A repeated id counts as damage, since an id must lead to one exam.
    if (item && !items.has(item.id)) items.set(item.id, item)
  }
  return { value: [...items.values()], damaged: items.size < json.length }
}

function validFields<Checked, Value extends Checked>(
  json: unknown,
  schema: Schema<Checked>,
  start: Value
): Salvage<Value> {
  if (!isObject(json)) return { value: start, damaged: true }
  const broken = Object.keys(validate(schema, json).errors ?? {}) as (keyof Value)[]
  const repaired = Object.fromEntries(broken.map((field) => [field, start[field]]))
  return { value: { ...start, ...json, ...repaired }, damaged: broken.length > 0 }
}

function loadPlan(json: unknown): Salvage<Plan> {
  const plan = validFields(migrated(json, migratePlan), planPointsSchema, EMPTY_PLAN)
  const rules = validFields(plan.value.rules, rulesSchema, STANDARD_RULES)
  const planned = validItems(plan.value.planned, plannedExamSchema)
  const deadlines = validItems(plan.value.deadlines, deadlineSchema)
  const finished = validate(finishSchema.nullable(), plan.value.finished)
  return {
    value: {
      ...plan.value,
      rules: rules.value,
      planned: planned.value,
      deadlines: deadlines.value,
      finished: finished.value ?? null
    },
    damaged: [plan, rules, planned, deadlines].some(({ damaged }) => damaged) || !!finished.errors
  }
}

function loadDegreeList(json: unknown): Salvage<DegreeList> {
  const list = validFields(json, openDegreeSchema, FIRST_LIST)
  const entries = validItems(list.value.entries, degreeEntrySchema)
  return { value: { ...list.value, entries: entries.value }, damaged: list.damaged || entries.damaged }
}

export const FORMATS: { [Part in RecordPart]: StoredFormat<RecordValues[Part]> } = {
  exams: { key: 'exams:v1', empty: EMPTY_DEGREE.exams, load: (json) => validItems(json, storedExamSchema) },
  profile: {
    key: 'profile:v1',
    empty: EMPTY_PROFILE,
    load: (json) => validFields(migrated(json, migrateProfile), profileSchema, EMPTY_PROFILE)
  },
  plan: { key: 'plan:v1', empty: EMPTY_PLAN, load: loadPlan },
  backupLog: {
    key: 'backup-log:v1',
    empty: EMPTY_BACKUP_LOG,
    load: (json) => validFields(json, backupLogSchema, EMPTY_BACKUP_LOG)
  },
  degreeList: { key: 'degrees:v1', empty: FIRST_LIST, load: loadDegreeList }
}

export const PARTS = Object.keys(FORMATS) as RecordPart[]
