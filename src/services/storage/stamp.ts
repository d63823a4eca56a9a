import { isObject } from '@/domain/validation'
import type { Differences } from './differences'
import type { StoredText } from './keyValueStore'

/** Stored beside a value, in the store and in the second copy. */
export type Stamp = {
  /** Grows with each write, and so tells which of the two is newer. */
  revision: number
  /** Grows each time the value is replaced whole, which ends the offers to undo in every tab. */
  era: number
  /** What each write changed while the copy could not be read, by an id of its own. They leave `revision` alone. */
  unshared?: Record<string, Differences>
  /** Set if the store had lost all or part of the value before those writes. */
  incomplete?: boolean
  /** The ids of such writes that this version has taken in. A store that loses later writes will name them again. */
  shared?: string[]
}

export const stampKey = (key: string) => `${key}:revision`

/** Release 1.1.0 stored the revision alone. */
export function readStamp(text: StoredText): Stamp {
  let json: unknown
  try {
    json = JSON.parse(text ?? '0')
  } catch {}
  const { revision, era, unshared, incomplete, shared }: Record<string, unknown> = isObject(json)
    ? json
    : { revision: json }
  return {
    revision: Number(revision) || 0,
    era: Number(era) || 0,
    unshared: isObject(unshared) ? (unshared as Stamp['unshared']) : undefined,
    incomplete: incomplete === true || undefined,
    shared: Array.isArray(shared) ? shared : undefined
  }
}

/** What the store has changed that the copy has not taken in. */
export function unsharedChanges({ unshared = {} }: Stamp, { shared = [] }: Stamp): Differences {
  const writes = Object.entries(unshared).filter(([id]) => !shared.includes(id))
  return Object.fromEntries(writes.flatMap(([, changes]) => Object.entries(changes)))
}

export type Version = { key: string; text: string; stamp: Stamp }

export const valueEntry = ({ key, text }: Version): [string, string] => [key, text]

export const stampEntry = ({ key, stamp }: Version): [string, string] => [
  stampKey(key),
  JSON.stringify(stamp)
]
