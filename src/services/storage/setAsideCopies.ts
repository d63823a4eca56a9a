import type { JournaledStore } from './journaledStore'

/** The copies of one value's damaged texts, each under a numbered key of its own. */
export function setAsideCopies(store: JournaledStore, valueKey: string) {
  const prefix = `${valueKey}:set-aside:`

  const isCopy = (key: string) => key.startsWith(prefix)

  async function entries() {
    const found = (await store.keys()).filter(isCopy).sort()
    return Promise.all(found.map(async (key) => ({ key, text: await store.read(key) })))
  }

  return {
    isAmong: (keys: readonly string[]) => keys.some(isCopy),

    texts: async () => (await entries()).flatMap(({ text }) => text ?? []),

    async add(text: string) {
      const existing = await entries()
      if (existing.some((copy) => copy.text === text)) return
      const numbers = existing.map(({ key }) => Number(key.slice(prefix.length)) || 0)
      await store.write(`${prefix}${Math.max(0, ...numbers) + 1}`, text)
    },

    async removeAll() {
      for (const key of (await store.keys()).filter(isCopy)) await store.write(key, null)
    }
  }
}
