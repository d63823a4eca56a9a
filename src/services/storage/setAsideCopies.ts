import type { GuardedStore } from './guardedStore'
import { RecordError } from './recordError'

/** The copies of one value's damaged texts, each under a numbered key of its own. */
export function setAsideCopies(store: GuardedStore, valueKey: string) {
  const prefix = `${valueKey}:set-aside:`

  const keys = async () => (await store.keys()).filter((key) => key.startsWith(prefix)).sort()

  async function entries() {
    const found = await keys().catch(() => Promise.reject(new RecordError('writeFailed')))
    return Promise.all(found.map(async (key) => ({ key, text: await store.read(key) })))
  }

  return {
    exist: async () => (await keys()).length > 0,

    texts: async () => (await entries()).flatMap(({ text }) => text ?? []),

    async add(text: string) {
      const existing = await entries()
      if (existing.some((copy) => copy.text === text)) return
      const numbers = existing.map(({ key }) => Number(key.slice(prefix.length)) || 0)
      await store.replace(`${prefix}${Math.max(0, ...numbers) + 1}`, null, text)
    },

    async removeAll() {
      for (const { key, text } of await entries()) await store.replace(key, text, null)
    }
  }
}
