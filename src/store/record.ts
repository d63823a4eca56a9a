import { randomUUID } from 'expo-crypto'
import { deviceStorage } from '@/services/storage/deviceStorage'
import { createRecordStore } from './recordStore'

export const newExamId = () => randomUUID()

export const { useStore: useRecord, actions: record } = createRecordStore(deviceStorage, newExamId)
