import type { KeyValueStore, StoredText } from './keyValueStore'
import { RecordError } from './recordError'

/**
 * Makes a failure of the device's store mean that nothing happened, which iOS does not promise:
 * a failed write stays in its cache, a failed read drops the key, and any later write can make either permanent.
 */
export function guardStore(device: KeyValueStore) {
  const unreadableKeys = new Set<string>()
  /** For each key whose failed writes may still be in the cache: those writes, and the text to put back. */
  const unsettled = new Map<string, { confirmed: StoredText; rejected: Set<StoredText> }>()

  const put = (key: string, text: StoredText) =>
    text === null ? device.removeItem(key) : device.setItem(key, text)

  async function read(key: string): Promise<StoredText> {
    if (unreadableKeys.has(key)) throw new RecordError('unreadable')
    const text = await device.getItem(key).catch(() => {
      unreadableKeys.add(key)
      throw new RecordError('unreadable')
    })
    const doubt = unsettled.get(key)
    if (doubt?.rejected.has(text)) return doubt.confirmed
    unsettled.delete(key)
    return text
  }

  async function putBack(key: string) {
    const doubt = unsettled.get(key)
    if (doubt) await put(key, doubt.confirmed)
    unsettled.delete(key)
  }

  async function putBackAllBut(keys: string[]) {
    for (const key of [...unsettled.keys()]) {
      if (!keys.includes(key)) await putBack(key)
    }
  }

  async function overwrite(key: string, confirmed: StoredText, text: StoredText) {
    await putBackAllBut([key])
    try {
      await put(key, text)
      unsettled.delete(key)
    } catch (error) {
      unsettled.set(key, { confirmed, rejected: new Set(unsettled.get(key)?.rejected).add(text) })
      await putBack(key)
      throw error
    }
  }

  const failWrite = () => Promise.reject(new RecordError('writeFailed'))

  return {
    read,

    keys: () => device.getAllKeys().catch(failWrite),

    unreadableKeys: () => [...unreadableKeys],

    /** `confirmed` is the text that `read` last gave for the key. */
    async replace(key: string, confirmed: StoredText, text: StoredText) {
      // Another browser tab may have written since, and its text must not be put back over.
      for (const doubted of [...unsettled.keys()]) await read(doubted)
      if (unreadableKeys.size > 0) throw new RecordError('unreadable')
      await overwrite(key, confirmed, text).catch(failWrite)
    },

    /** Gives up the values that could not be read, which allows writing again. */
    async dropUnreadable() {
      const keys = [...unreadableKeys]
      await putBackAllBut(keys).catch(failWrite)
      for (const key of keys) {
        await device.removeItem(key).catch(failWrite)
        unsettled.delete(key)
        unreadableKeys.delete(key)
      }
    }
  }
}

export type GuardedStore = ReturnType<typeof guardStore>
