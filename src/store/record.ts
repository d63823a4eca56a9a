import { randomUUID } from 'expo-crypto'
import { deviceLock, deviceStorage } from '@/services/storage/deviceStorage'
import { whileInSight } from './inSight'
import { createRecordStore } from './recordStore'

export const newExamId = () => randomUUID()

const { useStore, actions } = createRecordStore(deviceStorage, deviceLock, newExamId)

export const record = actions
export const useRecord = whileInSight(useStore)

/** False while stored data cannot be read, when every change would be refused. */
export const useCanSave = () => useRecord((state) => state.storageStatus.unreadable.length === 0)
