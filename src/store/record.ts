import { randomUUID } from 'expo-crypto'
import { useWhileInSight } from '@/services/inSight'
import { deviceLock, deviceStorage } from '@/services/storage/deviceStorage'
import { openIn, type RecordState } from './recordQueue'
import { createRecordStore } from './recordStore'

export const newId = () => randomUUID()

export const { store: recordStore, actions: record } = createRecordStore(deviceStorage, deviceLock, newId)

/** Reads the record once, for an event handler or a screen's initial state. */
export const currentRecord = recordStore.getState

export const useRecord = <Selected>(select: (state: RecordState) => Selected) =>
  useWhileInSight(recordStore, select)

/** It is false while stored data cannot be read, when every change would be refused. */
export const useCanSave = () => useRecord((state) => state.storageStatus.unreadable.length === 0)

export const useOpenDegree = () => useRecord(openIn)
