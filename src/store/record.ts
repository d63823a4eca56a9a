import { randomUUID } from 'expo-crypto'
import { deviceLock, deviceStorage } from '@/services/storage/deviceStorage'
import { createRecordStore } from './recordStore'

export const newExamId = () => randomUUID()

export const { useStore: useRecord, actions: record } = createRecordStore(
  deviceStorage,
  deviceLock,
  newExamId
)

/** False while stored data cannot be read, when every change would be refused. */
export const useCanSave = () => useRecord((state) => state.storageStatus.unreadable.length === 0)
