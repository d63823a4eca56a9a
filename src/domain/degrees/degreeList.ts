import { object, type ObjectSchema, string } from 'yup'
import { choice } from '../validation'
import { FIRST_DEGREE_ID } from './degree'

/** A degree is `gone` from its deletion until its values are cleared. The shorter word lets a full store take it. */
export type DegreeEntry = { id: string; state: 'listed' | 'gone' }

/** Which degrees there are, oldest first, and which one the app opens on. */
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

const idsIn = ({ entries }: DegreeList, wanted: DegreeEntry['state']) =>
  entries.flatMap(({ id, state }) => (state === wanted ? id : []))

/** There is always a degree. */
export function listedIds(list: DegreeList) {
  const ids = idsIn(list, 'listed')
  return ids.length > 0 ? ids : [FIRST_DEGREE_ID]
}

export const goneIds = (list: DegreeList) => idsIn(list, 'gone').filter((id) => !listedIds(list).includes(id))

export const withEntries = (list: DegreeList, listed: string[], gone: string[]): DegreeList => ({
  ...list,
  entries: [
    ...listed.map((id) => ({ id, state: 'listed' as const })),
    ...gone.filter((id) => !listed.includes(id)).map((id) => ({ id, state: 'gone' as const }))
  ]
})
