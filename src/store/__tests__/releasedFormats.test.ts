import { readFileSync } from 'node:fs'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { parseReleased } from '@/__tests__/support/plans'
import { printableStats } from '../../../scripts/lib/printableStats'
import { statsOf } from '@/domain/exams/statistics'
import { aPlannedExam } from '@/__tests__/support/builders'
import { readBackup } from '@/services/storage/backupFile'
import { openRecord, reachableNames } from './openRecord'

// The fixtures are values that the app itself wrote. Never edit them: a new format gets fixtures of its own.
const fixture = (name) => readFileSync(`src/store/__tests__/fixtures/${name}.json`, 'utf8')

test('what version 1 stored opens whole', async () => {
  const [exams, profile] = [fixture('exams-v1'), fixture('profile-v1')]
  const state = (await openRecord(memoryStore({ 'exams:v1': exams, 'profile:v1': profile }))).state()
  expect(state).toMatchObject({
    exams: JSON.parse(exams),
    profile: JSON.parse(profile),
    storageStatus: { damaged: [], unreadable: [] }
  })
  expect(printableStats(statsOf(state.exams))).toMatchObject({
    takenCount: 4,
    totalCredits: 24,
    weightedMean: '27.60'
  })
})

test('what version 1 let through opens whole: a nameless exam and an over-long faculty', async () => {
  const exams = [{ ...JSON.parse(fixture('exams-v1'))[0], name: '\u200b' }]
  const profile = { ...JSON.parse(fixture('profile-v1')), faculty: 'a'.repeat(1500) }
  const device = memoryStore({ 'exams:v1': JSON.stringify(exams), 'profile:v1': JSON.stringify(profile) })
  expect((await openRecord(device)).state()).toMatchObject({ exams, profile, storageStatus: { damaged: [] } })
})

test('a plan of version 1 opens whole', async () => {
  const state = (await openRecord(memoryStore({ 'plan:v1': fixture('plan-v1') }))).state()
  const plan = JSON.parse(fixture('plan-v1'))
  const planned = plan.planned.map((exam) => ({ ...exam, date: null, notes: null, attempts: [] }))
  expect([state.plan, state.storageStatus.damaged]).toEqual([
    { ...plan, planned, ungradedTotal: null, deadlines: [], finished: null },
    []
  ])
})

test('two degrees open whole, with a final mark, a sitting, attempts and a deadline', async () => {
  const state = (await openRecord(memoryStore(JSON.parse(fixture('store-two-degrees'))))).state()
  const { degrees, openId } = parseReleased(fixture('backup-v2'))
  expect(state).toMatchObject({ degrees, degreeId: openId, storageStatus: { damaged: [], unreadable: [] } })
  expect(state.degrees[0].plan.finished).toEqual({ date: '2025-07-18', mark: 110, lode: true })
  expect(state.plan).toMatchObject({
    planned: [{ date: '2027-02-01', notes: 'Aula 3', attempts: [{ grade: null }, { grade: 21 }] }],
    deadlines: [{ credits: 25, from: '2026-08-11', by: '2027-08-10' }]
  })
})

describe('what release 1.3.0 stored', () => {
  const { store, copy } = JSON.parse(fixture('device-1.3.0'))
  const { degrees, openId } = JSON.parse(fixture('backup-v3'))

  test.each([
    ['from the store', store],
    ['from the snapshot alone', {}]
  ])('opens whole %s, with its earlier version', async (_, stored) => {
    const device = memoryStore(stored)
    device.copy.disk = new Map(Object.entries(copy))
    const record = await openRecord(device)
    expect(record.state()).toMatchObject({ degrees, degreeId: openId, storageStatus: { damaged: [] } })
    expect((await reachableNames(record))[1]).toEqual(['Logica'])
  })

  test('is read whole from its backup', () => {
    expect(readBackup(new TextEncoder().encode(fixture('backup-v3')))).toMatchObject({
      backup: { degrees, openId }
    })
  })
})

describe('the fillers of release 1.1.0', () => {
  const filled = fixture('plan-v1-filled')
  const KEPT = ['Basi di dati', 'Reti', 'Prova finale', 'Esame 2', 'Esame 3', 'Esame 4']
  const namesIn = ({ plan }) => plan.planned.map(({ name }) => name)

  test.each(['Esame', 'Exam'])(
    'named %s go if they are untouched, and every other row stays',
    async (word) => {
      const state = (await openRecord(memoryStore({ 'plan:v1': filled.replace(/Esame/g, word) }))).state()
      expect([namesIn(state), state.storageStatus.damaged]).toEqual([
        KEPT.map((name) => name.replace('Esame', word)),
        []
      ])
    }
  )

  test('go from a backup too', () => {
    const text = JSON.stringify({ ...JSON.parse(fixture('backup-v1')), plan: JSON.parse(filled) })
    expect(namesIn(readBackup(new TextEncoder().encode(text)).backup.degrees[0])).toEqual(KEPT)
  })

  test('are not confused with an exam of that name that is planned later', async () => {
    const device = memoryStore({ 'plan:v1': filled })
    await (await openRecord(device)).addPlanned(aPlannedExam({ name: 'Esame 1' }))
    expect(namesIn((await openRecord(device)).state())).toEqual([...KEPT, 'Esame 1'])
  })
})

test('fields that an older value lacks get their starting values, and are no damage', async () => {
  const device = memoryStore({
    'profile:v1': '{"surname":"Bianchi"}',
    'plan:v1': '{"rules":{"lodeValue":33}}'
  })
  expect((await openRecord(device)).state()).toMatchObject({
    profile: { surname: 'Bianchi', faculty: null },
    plan: { rules: { lodeValue: 33, lodeThreshold: 111 }, planned: [] },
    storageStatus: { damaged: [] }
  })
})
