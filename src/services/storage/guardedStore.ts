import type { KeyValueStore, StoredText } from './keyValueStore'
import { RecordError } from './recordError'

export type Write = [key: string, text: StoredText]

/**
 * Makes a failure of the device's store mean that nothing happened, which iOS does not promise:
 * a failed write stays in its cache, a failed read drops the key, and any later write can make either permanent.
 */
export function guardStore(device: KeyValueStore) {
  const unreadableKeys = new Set<string>()
  /** These writes may have reached the store, but are not confirmed. The latest comes first. */
  let unconfirmed: { key: string; text: StoredText; oldText: StoredText }[] = []

  async function get(key: string) {
    if (unreadableKeys.has(key)) throw new RecordError('unreadable')
    return device.getItem(key).catch(() => {
      unreadableKeys.add(key)
      throw new RecordError('unreadable')
    })
  }

  async function put(key: string, text: StoredText) {
    if (unreadableKeys.size > 0) throw new RecordError('unreadable')
    await (text === null ? device.removeItem(key) : device.setItem(key, text)).catch(failWrite)
  }

  async function rollBack() {
    for (const { key, text, oldText } of [...unconfirmed]) {
      const putBack = () => put(key, oldText)
      // It gets three tries, since half a change is left otherwise. Any other text is another browser tab's.
      if ((await get(key)) === text) await putBack().catch(putBack).catch(putBack)
      unconfirmed.shift()
    }
  }

  /** Writes all of the texts, in order, or none. A key that `oldTexts` lacks is read first. */
  async function write(writes: Write[], oldTexts = new Map<string, StoredText>()) {
    await rollBack()
    try {
      for (const [key, text] of writes) {
        const oldText = oldTexts.has(key) ? oldTexts.get(key)! : await get(key)
        if (oldText === text) continue
        unconfirmed.unshift({ key, text, oldText })
        await put(key, text)
      }
      unconfirmed = []
    } finally {
      await rollBack().catch(() => undefined)
    }
  }

  return {
    write,
    remove: (keys: string[]) => write(keys.map((key) => [key, null])),
    keys: () => device.getAllKeys().catch(failWrite),
    unreadableKeys: () => [...unreadableKeys],

    async read(key: string) {
      const text = await get(key)
      const failed = unconfirmed.find((other) => other.key === key && other.text === text)
      return failed ? failed.oldText : text
    },

    /** Gives up the values that could not be read, which allows writing again. */
    async dropUnreadable() {
      unconfirmed = unconfirmed.filter(({ key }) => !unreadableKeys.has(key))
      for (const key of [...unreadableKeys]) {
        await device.removeItem(key).catch(failWrite)
        unreadableKeys.delete(key)
      }
      await rollBack()
    }
  }
}

const failWrite = () => Promise.reject(new RecordError('writeFailed'))

export type GuardedStore = ReturnType<typeof guardStore>
