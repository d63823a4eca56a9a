import { createStore, delMany, get, keys, setMany } from 'idb-keyval'
import type { CopyStore } from './keyValueStore'

const TIMEOUT_MS = 3000

const database = createStore('exam-record', 'second-copy')

let stalled = false

/** IndexedDB can leave a request unanswered. Until it answers, no change waits for it again. */
const ask = <Result>(request: () => Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    function giveUp() {
      stalled = true
      reject(new Error('IndexedDB does not answer'))
    }
    if (stalled) return giveUp()
    const answer = request()
    const timer = setTimeout(giveUp, TIMEOUT_MS)
    void answer.then(resolve, reject).finally(() => {
      clearTimeout(timer)
      stalled = false
    })
  })

export const copyStore: CopyStore = {
  keys: () => ask(() => keys<string>(database)),
  read: async (key) => (await ask(() => get<string>(key, database))) ?? null,
  write: (entries) => ask(() => setMany(entries, database)),
  remove: (removed) => ask(() => delMany(removed, database))
}
