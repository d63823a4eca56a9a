import type { GuardedStore } from './guardedStore'
import type { StoredText } from './keyValueStore'

const JOURNAL = 'journal:v1'
const STAGED = 'journal:v1:staged:'
const NO_VALUE = 'journal:v1:no-value'

type Entry = [key: string, text: StoredText]

/**
 * Lets several keys change all or not at all. While the journal's key exists, each staged text counts in place of its key's.
 * So the old texts are staged, the new ones are written in place, and removing that key commits them, which takes no room.
 */
export function journalStore(store: GuardedStore) {
  const isOpen = async () => (await store.read(JOURNAL)) !== null
  const isStaged = async (key: string) => (await isOpen()) && (await store.read(STAGED + key)) !== null
  const stage = (key: string, text: StoredText) => store.write(STAGED + key, text ?? NO_VALUE)

  async function read(key: string) {
    const text = await store.read((await isStaged(key)) ? STAGED + key : key)
    return text === NO_VALUE ? null : text
  }

  /** In this order, no step takes more room than the first or the last. */
  async function shrinkingFirst(entries: Entry[]) {
    const growth = new Map<string, number>()
    for (const [key, text] of entries)
      growth.set(key, (text?.length ?? 0) - ((await store.read(key))?.length ?? 0))
    return [...entries].sort(([a], [b]) => growth.get(a)! - growth.get(b)!)
  }

  /** Puts the staged texts in place if they count, and clears the journal away. */
  async function settle() {
    const keys = (await store.keys()).flatMap((key) =>
      key.startsWith(STAGED) ? key.slice(STAGED.length) : []
    )
    const open = await isOpen()
    const entries: Entry[] = []
    for (const key of keys) entries.push([key, await read(key)])
    for (const [key, text] of await shrinkingFirst(entries)) {
      if (open) await store.write(key, text)
      await store.write(STAGED + key, null)
    }
    if (open) await store.write(JOURNAL, null)
  }

  // What is left over waits for the next write or start.
  const tryToSettle = () => settle().catch(() => undefined)

  return {
    ...store,
    read,
    settle,

    /** A journal that there is no room to settle stops nothing: the text that counts is the one replaced. */
    async write(key: string, text: StoredText) {
      if (await isOpen()) await tryToSettle()
      await ((await isStaged(key)) ? stage(key, text) : store.write(key, text))
    },

    /** Writes one group of entries after the other. */
    async writeTogether(...groups: Entry[][]) {
      await settle()
      try {
        for (const [key] of groups.flat()) await stage(key, await store.read(key))
        await store.write(JOURNAL, 'open')
        for (const group of groups)
          for (const [key, text] of await shrinkingFirst(group)) await store.write(key, text)
        await store.write(JOURNAL, null)
      } finally {
        await tryToSettle()
      }
    }
  }
}

export type JournaledStore = ReturnType<typeof journalStore>
