import { randomUUID } from 'expo-crypto'
import { deviceStorage } from '@/services/storage/deviceStorage'
import { createRecordStore } from './recordStore'

export const { useStore: useRecord, actions: record } = createRecordStore(deviceStorage, randomUUID)
