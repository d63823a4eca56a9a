import { DEGREE_PARTS, FIRST_DEGREE_ID } from '@/domain/degrees/degree'
import { FORMATS, type RecordPart } from './formats'

/** The first degree has the plain keys, under which the app stored its record before it had several. */
export function keyOf(part: RecordPart, degreeId: string) {
  const isOwn = degreeId !== FIRST_DEGREE_ID && DEGREE_PARTS.some((own) => own === part)
  return isOwn ? `degree:${degreeId}:${FORMATS[part].key}` : FORMATS[part].key
}

/** The degrees that have a value under any of these keys. */
export function degreesAmong(keys: readonly string[]) {
  const ids = new Set([FIRST_DEGREE_ID, ...keys.flatMap((key) => /^degree:([^:]+):/.exec(key)?.[1] ?? [])])
  return [...ids].filter((id) => DEGREE_PARTS.some((part) => keys.includes(keyOf(part, id))))
}
