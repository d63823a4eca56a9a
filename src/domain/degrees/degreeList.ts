import { object, type ObjectSchema, string } from 'yup'
import { choice } from '../validation'
import { FIRST_DEGREE_ID } from './degree'

/** Only release 1.2.0 marked a degree as `gone`, and the migration of its storage removes those. */
export type DegreeEntry = { id: string; state: 'listed' | 'gone' }

export type DegreeList = { openId: string; entries: readonly DegreeEntry[] }

export const FIRST_LIST: DegreeList = {
  openId: FIRST_DEGREE_ID,
  entries: [{ id: FIRST_DEGREE_ID, state: 'listed' }]
}

/** It becomes part of a key and of a file's name. */
export const degreeIdSchema = string()
  .typeError('invalid')
  .required('invalid')
  .matches(/^[a-z\d-]{1,40}$/, 'invalid')

export const degreeEntrySchema: ObjectSchema<DegreeEntry> = object({
  id: degreeIdSchema,
  state: choice(['listed', 'gone']).required('invalid')
})

export const openDegreeSchema = object({ openId: degreeIdSchema })

/** There is always a degree. */
export const listedIds = ({ entries }: DegreeList) =>
  entries.length > 0 ? entries.map(({ id }) => id) : [FIRST_DEGREE_ID]

/** Returns the same list if it says this already. */
export function withDegrees(list: DegreeList, ids: readonly string[], openId = list.openId): DegreeList {
  if (openId === list.openId && ids.join() === listedIds(list).join()) return list
  return { ...list, openId, entries: ids.map((id) => ({ id, state: 'listed' })) }
}
