import { randomUUID } from 'node:crypto'
import { createRecordStorage } from '@/services/storage/recordStorage'
import { createRecordStore } from '../recordStore'

/** Starts the app's store on a device, as a launch or a second browser tab does. */
export async function openRecord(device) {
  const { useStore, actions } = createRecordStore(createRecordStorage(device), randomUUID)
  await actions.load()
  return {
    ...actions,
    state: useStore.getState,
    names: () => useStore.getState().exams.map((exam) => exam.name)
  }
}

export function reopen(device) {
  device.restart()
  return openRecord(device)
}
