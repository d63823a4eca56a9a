import { randomUUID } from 'node:crypto'
import { anExam } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { examsOf } from '@/domain/degrees/degree'
import { createRecordStorage } from '@/services/storage/recordStorage'
import { createRecordStore } from '../recordStore'

/** Starts the app's store on a device, as a launch or a second browser tab does. */
export async function openRecord(device) {
  const { store, actions } = createRecordStore(
    createRecordStorage(device, device.copy),
    device.lock,
    randomUUID
  )
  await actions.load()
  return {
    ...actions,
    addExam: (id, details, link) => actions.saveExam({ id, details, link }),
    editExam: (id, changes, link) => actions.saveExam({ id, changes, link }),
    state: store.getState,
    names: () => store.getState().exams.map((exam) => exam.name),
    undoLatest: () => actions.undo(store.getState().undoSteps.at(-1))
  }
}

export function reopen(device) {
  device.restart()
  return openRecord(device)
}

export const appending =
  (...details) =>
  (lists) => ({ ...lists, exams: [...lists.exams, ...details.map(anExam)] })

export const replacing = (details) => (lists) => ({ ...lists, exams: details.map(anExam) })

/** The stored values, without the header. */
export const valuesOn = (device) => [...device.disk].filter(([key]) => !key.endsWith(':revision'))

/** A backup of a record with one degree, which has other values in it. */
export async function backupWith(record, values) {
  const backup = await record.makeBackup()
  return { ...backup, degrees: [{ ...backup.degrees[0], ...values }] }
}

/** The record on screen, and then each earlier version. */
export function reachableRecords(record) {
  const { versions } = record.state().storageStatus
  return Promise.all([record.state(), ...versions.map(({ key }) => record.readVersion(key))])
}

export const reachableNames = async (record) =>
  (await reachableRecords(record)).map(({ degrees }) => examsOf(degrees).map(({ name }) => name))

/** Runs `task`, and gives the device as a kill would leave it before each write to the store or the copy. */
export async function killedAtEachWrite(device, task) {
  const devices = []
  device.faultFor = device.copy.failsAt = (operation) => {
    if (operation === 'read') return
    const killed = memoryStore(Object.fromEntries(device.disk))
    Object.assign(killed.copy, { disk: new Map(device.copy.disk), isPurgeable: device.copy.isPurgeable })
    devices.push(killed)
  }
  await task()
  return devices
}
