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
      // Each key gets three tries, because giving up leaves half a change in the store.
      const putBack = () => put(key, oldText)
      try {
        await putBack().catch(putBack).catch(putBack)
      } catch (error) {
        if ((await get(key)) === text) throw error
      }
      unconfirmed.shift()
    }
  }

  /** Finishes an earlier rollback, but for the keys that another browser tab has written since. */
  async function resumeRollBack() {
    const texts = await Promise.all(unconfirmed.map(({ key }) => get(key)))
    unconfirmed = unconfirmed.filter(({ text }, index) => text === texts[index])
    await rollBack()
  }

  /** Writes all of the texts, in order, or none. A key that `knownTexts` lacks is read first. */
  async function write(writes: Write[], knownTexts = new Map<string, StoredText>()) {
    await resumeRollBack()
    // All reads come before the first write, because nothing can be put back after a read has failed.
    const oldTexts = await Promise.all(
      writes.map(([key]) => (knownTexts.has(key) ? knownTexts.get(key) : get(key)))
    )
    try {
      for (const [index, [key, text]] of writes.entries()) {
        const oldText = oldTexts[index] ?? null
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
      await resumeRollBack()
    }
  }
}

const failWrite = () => Promise.reject(new RecordError('writeFailed'))

export type GuardedStore = ReturnType<typeof guardStore>
