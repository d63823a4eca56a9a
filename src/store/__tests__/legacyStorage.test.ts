import { readFileSync } from 'node:fs'
import { anExam, aPlannedExam, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { parseReleased } from '@/__tests__/support/plans'
import { readBackup } from '@/services/storage/backupFile'
import { killedAtEachWrite, openRecord, reachableNames, reopen } from './openRecord'

// Release 1.2.0 wrote these stores and copies, and opened on the degrees in `shown`. Never edit them.
const LEFT = JSON.parse(readFileSync('src/store/__tests__/fixtures/devices-1.2.0.json', 'utf8'))

function deviceWith({ store, copy }) {
  const device = memoryStore(store)
  device.copy.disk = new Map(Object.entries(copy))
  return device
}

const oldKeysOn = ({ disk, copy }) => [
  ...[...disk.keys()].filter((key) => /^journal|v1:revision$/.test(key)),
  ...[...copy.disk.keys()].filter((key) => key.includes(':v1'))
]

describe.each(['unfinishedJournal', 'copyAhead', 'storeGone', 'copyUnread', 'degreeHalfDeleted'])(
  '%s',
  (name) => {
    const whole = { degrees: parseReleased(LEFT[name].shown), storageStatus: { damaged: [], versions: [] } }

    test('opens as it did, from the store or the snapshot alone, and the old bookkeeping goes', async () => {
      const device = deviceWith(LEFT[name])
      expect((await openRecord(device)).state()).toMatchObject(whole)
      expect(oldKeysOn(device)).toEqual([])
      expect((await openRecord(memoryStore(Object.fromEntries(device.disk)))).state()).toMatchObject(whole)
      device.disk = new Map()
      expect((await reopen(device)).state()).toMatchObject(whole)
    })

    test('opens as it did if the first start is killed at any write', async () => {
      const device = deviceWith(LEFT[name])
      const killed = await killedAtEachWrite(device, () => openRecord(device))
      expect(killed.length).toBeGreaterThan(3)
      for (const each of killed) {
        expect((await openRecord(each)).state()).toMatchObject(whole)
        expect(oldKeysOn(each)).toEqual([])
      }
    })

    test('is built on even if no snapshot can be written', async () => {
      const device = deviceWith(LEFT[name])
      device.copy.failsAt = (operation) => operation === 'write'
      const record = await openRecord(device)
      expect(record.state()).toMatchObject(whole)
      const { degrees } = await record.addExam('new', someDetails())
      device.copy.failsAt = () => false
      expect((await reopen(device)).state().degrees).toEqual(degrees)
    })
  }
)

test('a store and a copy that had diverged are both within reach', async () => {
  const device = deviceWith(LEFT.storeGoneAndCopyUnread)
  expect(await reachableNames(await openRecord(device))).toEqual([['Chimica'], ['Analisi', 'Fisica', 'Reti']])
  expect(oldKeysOn(device)).toEqual([])
})

describe.each([
  ['storeGone', ['Analisi', 'Fisica', 'Reti'], [['Nuovo'], ['Analisi', 'Fisica', 'Reti']]],
  [
    'copyAhead',
    ['Analisi', 'Reti', 'Logica'],
    [
      ['Analisi', 'Fisica', 'Reti', 'Nuovo'],
      ['Analisi', 'Reti', 'Logica']
    ]
  ],
  ['unfinishedJournal', ['Analisi', 'Fisica', 'Reti'], [['Analisi', 'Fisica', 'Reti', 'Nuovo']]],
  [
    'copyUnread',
    ['Analisi', 'Fisica', 'Reti', 'Chimica'],
    [['Analisi', 'Fisica', 'Reti', 'Chimica', 'Nuovo']]
  ]
])('%s, with a copy that cannot be read yet,', (name, whole, afterChange) => {
  async function visit(change) {
    const device = deviceWith(LEFT[name])
    device.copy.failsAt = (operation) => operation === 'read'
    await change(await openRecord(device))
    await reopen(device)
    expect(Object.fromEntries(device.copy.disk)).toEqual(LEFT[name].copy)
    device.copy.failsAt = () => false
    return reachableNames(await reopen(device))
  }

  test('opens whole once it can be', async () => {
    expect(await visit(() => undefined)).toEqual([whole])
  })

  test('loses nothing to a change made meanwhile', async () => {
    expect(await visit((record) => record.addExam('new', someDetails({ name: 'Nuovo' })))).toEqual(
      afterChange
    )
  })
})

test('a degree that is deleted while the old copy cannot be read stays deleted', async () => {
  const device = deviceWith(LEFT.copyUnread)
  device.copy.failsAt = (operation) => operation === 'read'
  await (await openRecord(device)).deleteDegree('first')
  device.copy.failsAt = () => false
  expect(await reachableNames(await reopen(device))).toEqual([['Reti', 'Chimica']])
})

test('the revisions of release 1.1.0 still tell which is newer', async () => {
  const [older, newer] = [threeExams().slice(0, 1), threeExams()].map((exams) => JSON.stringify(exams))
  const device = deviceWith({
    store: { 'exams:v1': older, 'exams:v1:revision': '1790000000000' },
    copy: { 'exams:v1': newer, 'exams:v1:revision': '1790000000500' }
  })
  expect((await openRecord(device)).names()).toHaveLength(3)
})

describe('an exam to take with a passed exam’s id', () => {
  const planned = aPlannedExam()
  const exams = [anExam({ id: planned.id })]

  test('goes from a backup of version 1', () => {
    const frozen = JSON.parse(readFileSync('src/store/__tests__/fixtures/backup-v1.json', 'utf8'))
    const text = JSON.stringify({ ...frozen, exams, plan: { ...frozen.plan, planned: [planned] } })
    expect(readBackup(new TextEncoder().encode(text)).backup.degrees[0].plan.planned).toEqual([])
  })

  test('is left alone in a record that this release has written', async () => {
    const device = memoryStore()
    await (await openRecord(device)).importExams(() => ({ exams, planned: [planned] }))
    device.copy.disk.clear()
    expect((await reopen(device)).state().plan.planned).toEqual([planned])
  })
})
