import { DEGREE_PARTS, FIRST_DEGREE_ID } from '@/domain/degrees/degree'
import { FORMATS, PARTS, type RecordPart } from './formats'

const DEGREE_PREFIX = /^degree:([^:]+):/

/** The first degree has the plain keys, under which the app stored its record before it had several. */
export function keyOf(part: RecordPart, degreeId = FIRST_DEGREE_ID) {
  const isOwn = degreeId !== FIRST_DEGREE_ID && DEGREE_PARTS.some((own) => own === part)
  return isOwn ? `degree:${degreeId}:${FORMATS[part].key}` : FORMATS[part].key
}

export const keysOfDegree = (degreeId: string) => DEGREE_PARTS.map((part) => keyOf(part, degreeId))

export const partOf = (key: string) => PARTS.find((part) => keyOf(part) === key.replace(DEGREE_PREFIX, ''))

export const degreeIdOf = (key: string) => DEGREE_PREFIX.exec(key)?.[1] ?? FIRST_DEGREE_ID
