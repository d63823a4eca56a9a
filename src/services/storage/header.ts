import { isObject } from '@/domain/validation'
import type { StoredText } from './keyValueStore'

export const HEADER_KEY = 'record:revision'

/** The store and the snapshot each have one, which says which state of the record they hold. */
export type Header = {
  /** It changes when the record is replaced, or goes on without a snapshot that cannot be read. */
  id: string
  /** It grows with every change, also across a change of id. */
  revision: number
  /** A store with fewer values than this has lost some. */
  keyCount: number
  /** This holds, for each degree, the revision that last ended the offers to undo in every tab. */
  undoEndedAt: Record<string, number>
  /** The store went on from this state under a new id. It is set until a snapshot is written again. */
  forkedFrom?: { id: string; revision: number; wasIncomplete: boolean }
}

/** It stands for a store that is new, lost, or from a release without headers. */
export const NO_HEADER: Header = { id: 'first', revision: 0, keyCount: 0, undoEndedAt: {} }

export function parseHeader(text: StoredText): Header {
  try {
    const header: Header = JSON.parse(text ?? '')
    return Number.isSafeInteger(header.revision) && isObject(header.undoEndedAt) ? header : NO_HEADER
  } catch {
    return NO_HEADER
  }
}

/** Tells whether `later` went on from all of `earlier`, which then has nothing to offer. */
export const descendsFrom = (later: Header, earlier: Header) =>
  !later.forkedFrom?.wasIncomplete &&
  [later, later.forkedFrom].some((state) => state?.id === earlier.id && state.revision >= earlier.revision)
