import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { copyStore } from './copyStore'
import { createRecordStorage, type Lock } from './recordStorage'

export const deviceStorage = createRecordStorage(AsyncStorage, copyStore)

/** Only a browser has other tabs that write to the record. */
export const deviceLock: Lock = async (task) =>
  Platform.OS === 'web' ? navigator.locks.request('exam-record', task) : task()
