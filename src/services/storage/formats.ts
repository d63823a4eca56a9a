import type { Exam } from '@/domain/exam'
import { storedExamSchema } from '@/domain/examSchema'
import { EMPTY_PROFILE, type Profile } from '@/domain/profile'
import { profileSchema } from '@/domain/profileSchema'
import { isObject, validate } from '@/domain/validation'

/** The sound part of a stored value, and whether anything had to be left out. */
export type Salvage<Value> = { value: Value; damaged: boolean }

/** Stored objects are kept as they are, so fields that this version does not know survive. */
export type StoredFormat<Value> = { key: string; empty: Value; salvage(json: unknown): Salvage<Value> }

export const examsFormat: StoredFormat<readonly Exam[]> = {
  key: 'exams:v1',
  empty: [],
  salvage(json) {
    if (!Array.isArray(json)) return { value: [], damaged: true }
    const ids = new Set<string>()
    const value = json.filter((entry): entry is Exam => {
      // A repeated id counts as damage, since an id must lead to one exam.
      if (!isObject(entry) || validate(storedExamSchema, entry).errors || ids.has(entry.id as string))
        return false
      ids.add(entry.id as string)
      return true
    })
    return { value, damaged: value.length < json.length }
  }
}

export const profileFormat: StoredFormat<Profile> = {
  key: 'profile:v1',
  empty: EMPTY_PROFILE,
  salvage(json) {
    if (!isObject(json)) return { value: EMPTY_PROFILE, damaged: true }
    const stored = { ...EMPTY_PROFILE, ...json }
    const broken = Object.keys(validate(profileSchema, stored).errors ?? {})
    const cleared = Object.fromEntries(broken.map((field) => [field, null]))
    return { value: { ...stored, ...cleared }, damaged: broken.length > 0 }
  }
}
