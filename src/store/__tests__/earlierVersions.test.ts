import {
  aDeadline,
  aDegree,
  anExam,
  aPlannedExam,
  manyExams,
  someDetails
} from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { killedAtEachWrite, openRecord, reachableNames, reopen, replacing } from './openRecord'

const backupOf = (...degrees) => ({ createdAt: '2026-01-01T00:00:00.000Z', openId: degrees[0].id, degrees })
const restore = (record, name) =>
  record.restoreBackup(backupOf(aDegree({ id: 'first', exams: [anExam({ name })] })))
const replaceAll = (record, name) => record.importExams(replacing([{ name }]), true)
const versionsOf = (record) => record.state().storageStatus.versions
const textsOn = ({ disk, copy }) => [...disk.values(), ...copy.disk.values()].join()

async function withOriginal({ isPurgeable = false } = {}) {
  const device = memoryStore()
  device.copy.isPurgeable = isPurgeable
  const record = await openRecord(device)
  await record.addExam('original', someDetails({ name: 'Original' }))
  return { device, record }
}

describe.each([
  ['restore', restore],
  ['replaceAll', replaceAll]
])('%s', (reason, replace) => {
  test('can be taken back after a second one and a restart, with every degree', async () => {
    const { device, record } = await withOriginal()
    await record.saveRules({ lodeValue: 33 })
    await record.startDegree('master')
    await record.addExam('reti', someDetails({ name: 'Reti' }))
    await record.addPlanned(aPlannedExam())
    await record.addDeadline(aDeadline())
    const { degrees, degreeId, backupLog } = await record.logBackup(await record.makeBackup())
    await replace(record, 'Wrong')
    await replace(record, 'Wrong again')

    const later = await reopen(device)
    expect(versionsOf(later)).toMatchObject([{ reason }, { reason, examCount: 2 }])
    const version = await later.readVersion(versionsOf(later)[1].key)
    await later.restoreBackup(version)
    expect((await reopen(device)).state()).toEqual(expect.objectContaining({ degrees, degreeId, backupLog }))
  })

  test('changes nothing if no version can be kept, until the student has been told', async () => {
    const { device, record } = await withOriginal()
    device.copy.failsAt = (operation) => operation === 'write'
    await expect(replace(record, 'New')).rejects.toMatchObject({ code: 'versionNotKept' })
    expect([record.names(), record.state().storageStatus.canKeepVersion]).toEqual([['Original'], false])
    await replace(record, 'New')
    expect(await reachableNames(await reopen(device))).toEqual([['New']])
  })

  test('that fails leaves no version, and none of its text', async () => {
    const { device, record } = await withOriginal()
    device.faultFor = (operation) => operation === 'write' && 'refuse'
    await expect(replace(record, 'Failed')).rejects.toMatchObject({ code: 'writeFailed' })
    expect(textsOn(device)).not.toContain('Failed')
    device.faultFor = () => null
    expect(await reachableNames(await reopen(device))).toEqual([['Original']])
  })

  test.each([false, true])(
    'that is killed leaves the original within reach (purgeable: %s)',
    async (isPurgeable) => {
      const { device, record } = await withOriginal({ isPurgeable })
      const shown = new Set()
      for (const killed of await killedAtEachWrite(device, () => replace(record, 'New'))) {
        const reachable = await reachableNames(await openRecord(killed))
        expect(reachable.at(-1)).toEqual(['Original'])
        shown.add(reachable[0].join())
      }
      expect([...shown]).toEqual(['Original', 'New'])
    }
  )
})

test('the five latest are kept, whatever the clock says, and an empty record is not', async () => {
  const record = await openRecord(memoryStore())
  await restore(record, '1')
  expect(versionsOf(record)).toEqual([])
  const now = jest.spyOn(Date, 'now')
  for (let number = 2; number <= 7; number++) {
    now.mockReturnValue(1e12 - number)
    await restore(record, `${number}`)
  }
  now.mockRestore()
  expect((await reachableNames(record)).join()).toBe('7,6,5,4,3,2')
})

test('restoring the oldest of five versions and undoing that loses neither record', async () => {
  const { record } = await withOriginal()
  for (const name of '12345') await restore(record, name)
  await record.restoreBackup(await record.readVersion(versionsOf(record).at(-1).key))
  await record.undoLatest()
  expect((await reachableNames(record)).join()).toBe('5,5,4,3,2,Original')
})

test('restores that are undone push no older version out', async () => {
  const { record } = await withOriginal()
  await restore(record, 'Wrong')
  for (const name of '123456') {
    await restore(record, name)
    await record.undoLatest()
  }
  expect((await reachableNames(record)).join()).toBe('Wrong,Wrong,Original')
})

test('the damaged text of a degree that a restore replaces comes back with its version', async () => {
  const text = JSON.stringify([anExam(), 7])
  const record = await openRecord(memoryStore({ 'exams:v1': text }))
  await record.restoreBackup(backupOf(aDegree({ id: 'other', exams: [anExam()] })))
  await record.restoreBackup(await record.readVersion(versionsOf(record)[0].key))
  expect(await record.readDamagedTexts('exams')).toEqual([text])
})

test('Delete all makes no version and leaves those there are, and a deleted version leaves no text', async () => {
  const { device, record } = await withOriginal()
  await restore(record, 'Restored')
  await record.deleteAllExams()
  expect(await reachableNames(record)).toEqual([[], ['Original']])
  await record.deleteVersion(versionsOf(record)[0].key)
  expect(versionsOf(record)).toEqual([])
  expect(textsOn(device)).not.toMatch(/Original|Restored/)
})

test('a version outlives a folder that the system purges', async () => {
  const { device, record } = await withOriginal({ isPurgeable: true })
  await restore(record, 'Wrong')
  device.copy.disk.clear()
  expect(await reachableNames(await reopen(device))).toEqual([['Wrong'], ['Original']])
})

test('a version is not written back when the store and the snapshot are both lost', async () => {
  const { device, record } = await withOriginal()
  await restore(record, 'Wrong')
  device.disk.clear()
  for (const key of device.copy.disk.keys()) if (key.startsWith('snapshot')) device.copy.disk.delete(key)
  expect(await reachableNames(await reopen(device))).toEqual([[], ['Original']])
})

test('a restore needs no room in the store for the record that it replaces, even under other keys', async () => {
  const exams = manyExams(5000)
  const device = memoryStore({ 'exams:v1': JSON.stringify(exams) })
  const record = await openRecord(device)
  device.quota = device.size() + 500
  await record.restoreBackup(backupOf(aDegree({ id: 'other', exams })))
  expect([record.state().degreeId, versionsOf(record)[0].examCount]).toEqual(['other', 5000])
})
