import type { CopyStore } from './keyValueStore'
import { readStamp, stampEntry, stampKey, valueEntry, type Version } from './stamp'

/** `removesItems` is asked only if the write fails. */
export type CopyWrite = Version & { removesItems(): boolean }

/** The record's second copy. It throws no error: a read that fails gives undefined. */
export const secondCopy = (device: CopyStore) => ({
  textOf: (key: string) => device.read(key).catch(() => undefined),

  stampOf: (key: string) => device.read(stampKey(key)).then(readStamp, () => undefined),

  async write(writes: CopyWrite[]) {
    if (writes.length === 0) return
    try {
      // The texts go first, so that a stamp never vouches for an older one.
      await device.write([...writes.map(valueEntry), ...writes.map(stampEntry)])
    } catch {
      // A copy that has fallen behind is better than none, unless it would bring back what was deleted.
      const outdated = writes.filter((write) => write.removesItems())
      await device.remove(outdated.flatMap(({ key }) => [key, stampKey(key)])).catch(() => undefined)
    }
  }
})

export type SecondCopy = ReturnType<typeof secondCopy>
