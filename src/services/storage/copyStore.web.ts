import { createStore, delMany, get, setMany } from 'idb-keyval'
import type { CopyStore } from './keyValueStore'

const TIMEOUT_MS = 3000

const database = createStore('exam-record', 'second-copy')

/** IndexedDB can leave a request unanswered, which would hold up every change after it. */
const withTimeout = <Result>(request: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('IndexedDB did not answer')), TIMEOUT_MS)
    request.then(resolve, reject).finally(() => clearTimeout(timer))
  })

export const copyStore: CopyStore = {
  read: async (key) => (await withTimeout(get<string>(key, database))) ?? null,
  write: async (entries) => withTimeout(setMany(entries, database)),
  remove: async (keys) => withTimeout(delMany(keys, database))
}
