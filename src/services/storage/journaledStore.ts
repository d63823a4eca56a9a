import type { GuardedStore } from './guardedStore'
import type { StoredText } from './keyValueStore'

const COMMITTED = 'journal:v1'
const STAGED = 'journal:v1:staged:'

/**
 * Lets several keys change all or not at all. Their texts are staged, and one write then commits them.
 * From there on reads give the staged texts, however far moving them into place has got.
 */
export function journalStore(store: GuardedStore) {
  const overwrite = async (key: string, text: StoredText) => store.replace(key, await store.read(key), text)
  const isCommitted = async () => (await store.read(COMMITTED)) !== null

  /** Completes a committed change, and clears away one that never was. */
  async function finish() {
    const staged = (await store.keys()).filter((key) => key.startsWith(STAGED))
    if (await isCommitted()) {
      for (const key of staged) {
        const text = await store.read(key)
        if (text !== null) await overwrite(key.slice(STAGED.length), text)
      }
      await overwrite(COMMITTED, null)
    }
    for (const key of staged) await overwrite(key, null)
  }

  async function replace(key: string, confirmed: StoredText, text: StoredText) {
    if (await isCommitted()) await finish()
    await store.replace(key, confirmed, text)
  }

  return {
    ...store,
    finish,
    replace,
    overwrite,

    read: async (key: string) =>
      ((await isCommitted()) ? await store.read(STAGED + key) : null) ?? store.read(key),

    async replaceAll(entries: [key: string, text: string][]) {
      await finish()
      try {
        for (const [key, text] of entries) await store.replace(STAGED + key, null, text)
        await store.replace(COMMITTED, null, 'committed')
      } finally {
        // Whatever is left over waits for the next write or start.
        await finish().catch(() => undefined)
      }
    }
  }
}

export type JournaledStore = ReturnType<typeof journalStore>
