import type { CopyStore } from './keyValueStore'

/** A value's text, and the revision that tells which of two is newer. */
export type Version = { key: string; text: string; revision: number }

export const revisionKey = (key: string) => `${key}:revision`

/** The text goes first, so that a revision never vouches for an older one. */
export const entriesOf = ({ key, text, revision }: Version): [string, string][] => [
  [key, text],
  [revisionKey(key), String(revision)]
]

/** The record's second copy. It throws no error: a read that fails gives undefined. */
export function secondCopy(device: CopyStore) {
  const read = (key: string) => device.read(key).catch(() => undefined)
  return {
    textOf: read,

    async revisionOf(key: string) {
      const text = await read(revisionKey(key))
      return text === undefined ? undefined : Number(text) || 0
    },

    async write(versions: Version[]) {
      const entries = versions.flatMap(entriesOf)
      // A copy that has fallen behind could bring back what the student has deleted since.
      await device
        .write(entries)
        .catch(() => device.remove(entries.map(([key]) => key)))
        .catch(() => undefined)
    }
  }
}

export type SecondCopy = ReturnType<typeof secondCopy>
