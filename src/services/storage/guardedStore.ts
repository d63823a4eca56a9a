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

  /** Only a rejected text is replaced: another browser tab may have written since. */
  async function putBack(key: string) {
    await read(key)
    const doubt = unsettled.get(key)
    if (doubt) await put(key, doubt.confirmed)
    unsettled.delete(key)
  }

  async function putBackAllBut(keys: string[]) {
    for (const key of [...unsettled.keys()]) {
      if (!keys.includes(key)) await putBack(key)
    }
  }

  async function write(key: string, text: StoredText) {
    const confirmed = await read(key)
    if (unreadableKeys.size > 0) throw new RecordError('unreadable')
    await putBackAllBut([key])
    try {
      await put(key, text)
      unsettled.delete(key)
    } catch (error) {
      if (text !== confirmed)
        unsettled.set(key, { confirmed, rejected: new Set(unsettled.get(key)?.rejected).add(text) })
      await putBack(key)
      throw error
    }
  }

  const failWrite = (error: unknown) =>
    Promise.reject(error instanceof RecordError ? error : new RecordError('writeFailed'))

  return {
    read,

    keys: () => device.getAllKeys().catch(failWrite),

    unreadableKeys: () => [...unreadableKeys],

    write: (key: string, text: StoredText) => write(key, text).catch(failWrite),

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
