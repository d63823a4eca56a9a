/**
 * An in-memory AsyncStorage that can fail as the iOS one does. `faultFor(operation, key)` picks each call's fate:
 * - 'refuse': nothing happens;
 * - 'cache': a write fails, yet reads see it, and the next successful write of any key saves it;
 * - 'drop': a read fails and forgets the key, and the next successful write makes that permanent.
 * As in a browser, a write that grows the store past `quota` characters is refused.
 */
export function memoryStore(initial = {}) {
  const store = {
    disk: new Map(Object.entries(initial)),
    cache: new Map(Object.entries(initial)),
    copy: memoryCopy(),
    lock: memoryLock(),
    writes: 0,
    quota: Infinity,
    size: () => [...store.cache].reduce((sum, [key, text]) => sum + key.length + text.length, 0),
    faultFor: (_operation, _key) => null,
    wait: async () => {},

    restart() {
      store.cache = new Map(store.disk)
    },

    async getItem(key) {
      await store.wait()
      const fault = store.faultFor('read', key)
      if (fault === 'drop') store.cache.delete(key)
      if (fault) throw new Error('read failed')
      return store.cache.get(key) ?? null
    },
    getAllKeys: async () => [...store.cache.keys()],
    async setItem(key, text) {
      const growth = text.length - (store.cache.get(key)?.length ?? -key.length)
      if (growth > 0 && store.quota < Infinity && store.size() + growth > store.quota) throw new Error('full')
      await write(key, () => store.cache.set(key, text))
    },
    removeItem: (key) => write(key, () => store.cache.delete(key))
  }

  async function write(key, apply) {
    await store.wait()
    store.writes += 1
    const fault = store.faultFor('write', key)
    if (fault !== 'refuse') apply()
    if (fault) throw new Error('write failed')
    store.disk = new Map(store.cache)
  }

  return store
}

/** An in-memory place for the snapshot. A call fails if `failsAt(operation)` says so. */
function memoryCopy() {
  const copy = {
    disk: new Map(),
    failsAt: (_operation) => false,
    keys: () => call('read', () => [...copy.disk.keys()]),
    read: (key) => call('read', () => copy.disk.get(key) ?? null),
    write: (entries) => call('write', () => entries.forEach(([key, text]) => copy.disk.set(key, text))),
    remove: (keys) => call('remove', () => keys.forEach((key) => copy.disk.delete(key)))
  }

  async function call(operation, run) {
    if (copy.failsAt(operation)) throw new Error(`${operation} failed`)
    return run()
  }

  return copy
}

/** A lock like the browser's. */
function memoryLock() {
  let last = Promise.resolve()
  return (task) => {
    const result = last.then(task)
    last = result.catch(() => undefined)
    return result
  }
}
