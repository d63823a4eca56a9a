import AsyncStorage from '@react-native-async-storage/async-storage'
import { copyStore } from './copyStore'
import { createRecordStorage, type Lock } from './recordStorage'

export const deviceStorage = createRecordStorage(AsyncStorage, copyStore)

/** Only a browser has other tabs that write to the record, and a lock between them. */
export const deviceLock: Lock = async (task) =>
  globalThis.navigator?.locks ? navigator.locks.request('exam-record', task) : task()
