import { readFileSync } from 'node:fs'
import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { anExam, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { parseReleased } from '@/__tests__/support/plans'
import { backupText, looksLikeBackup, readBackup } from '@/services/storage/backupFile'
import { killedAtEachWrite, openRecord, reopen, valuesOn } from './openRecord'

// The app itself wrote these files. Never edit them: a new format gets a fixture of its own.
const FROZEN = readFileSync('src/store/__tests__/fixtures/backup-v1.json', 'utf8')
const TWO_DEGREES = readFileSync('src/store/__tests__/fixtures/backup-v2.json', 'utf8')
const [bachelor, master] = parseReleased(TWO_DEGREES).degrees

const bytesOf = (text) => new TextEncoder().encode(text)
const read = (text) => readBackup(bytesOf(text))
const altered = (changes) => JSON.stringify({ ...JSON.parse(FROZEN), ...changes })
const holding = (degrees) => JSON.stringify({ ...JSON.parse(TWO_DEGREES), degrees })
const contentsOf = ({ exams, profile, plan }) => ({ exams, profile, plan })
const inUse = () =>
  memoryStore({ 'exams:v1': JSON.stringify(threeExams()), 'profile:v1': '{"firstName":"Marco"}' })

test('a backup of version 1 restores whole, and leaves no journal', async () => {
  const device = inUse()
  await (await openRecord(device)).restoreBackup(read(FROZEN).backup)
  expect(contentsOf((await reopen(device)).state())).toMatchObject(contentsOf(JSON.parse(FROZEN)))
  expect(
    valuesOn(device)
      .map(([key]) => key)
      .sort()
  ).toEqual(['backup-log:v1', 'exams:v1', 'plan:v1', 'profile:v1'])
})

test('a backup of version 2 restores every degree, and opens the one that was open', async () => {
  const device = inUse()
  await (await openRecord(device)).restoreBackup(read(TWO_DEGREES).backup)
  const record = await reopen(device)
  expect(record.state()).toMatchObject({ degrees: [bachelor, master], degreeId: master.id })
  expect(read(backupText(await record.makeBackup())).backup.degrees).toEqual(record.state().degrees)
})

test('any record comes back equal, with unknown fields and dates ahead of the clock', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyDetails), async (details) => {
      const exams = [...details, { date: '2999-01-01', teacher: 'Rossi' }].map((each) => anExam(each))
      const record = await openRecord(
        memoryStore({ 'exams:v1': JSON.stringify(exams), 'profile:v1': '{"enrolmentYear":2999}' })
      )
      const restored = await openRecord(memoryStore())
      await restored.restoreBackup(read(backupText(await record.makeBackup())).backup)
      expect(contentsOf(restored.state())).toEqual({ ...contentsOf(record.state()), exams })
    }),
    { ...SEEDED, numRuns: 40 }
  )
})

test('a file cut short anywhere is refused as such', () => {
  const bytes = bytesOf(FROZEN.trim())
  const outcomes = Array.from(bytes.slice(1), (_, index) => {
    const start = bytes.subarray(0, index + 1)
    return looksLikeBackup(start) && readBackup(start).error
  })
  expect(new Set(outcomes)).toEqual(new Set(['cutShort']))
})

test.each([
  ['foreign', '{"exams":[]}'],
  ['foreign', '<!doctype html><title>Drive</title>'],
  ['foreign', 'name,date,credits'],
  ['cutShort', ''],
  ['tooLarge', altered({ exams: Array(2e6).fill({}) })],
  ['tooLarge', altered({ plan: { planned: Array(2e6).fill({}) } })],
  ['newer', altered({ version: 4 })],
  ['tooLarge', holding(Array(7).fill(master))],
  ['damaged', holding([])],
  ['damaged', holding([master, master])],
  ['damaged', holding([bachelor, { ...master, id: '../exams' }])],
  ['damaged', holding([bachelor, { ...master, exams: [7] }])],
  ['damaged', altered({ exams: [anExam({ grade: 35 })] })],
  ['damaged', altered({ plan: undefined })],
  ['tooLarge', FROZEN.padEnd(7e6)]
])('a file is refused as %s', (error, text) => {
  expect(read(text)).toEqual({ error })
})

test('a backup that an editor has saved again is still one, and a list is not', () => {
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(FROZEN), null, 2).replace(/\n/g, '\r\n')}`
  expect([looksLikeBackup(bytesOf(resaved)), read(resaved)]).toEqual([true, read(FROZEN)])
  expect(looksLikeBackup(bytesOf('{Analisi},28,9'))).toBe(false)
})

test('no backup is made of a record that cannot be read', async () => {
  const device = inUse()
  device.faultFor = (_, key) => key === 'plan:v1' && 'drop'
  await expect((await openRecord(device)).makeBackup()).rejects.toMatchObject({ code: 'unreadable' })
})

describe.each([
  ['one degree over one', FROZEN, 0],
  ['one degree over three', FROZEN, 2],
  ['two degrees over two others', TWO_DEGREES, 1]
])('a restore of %s is all or nothing', (_, text, laterDegrees) => {
  const { backup } = read(text)
  const RESTORED = { degrees: backup.degrees, degreeId: backup.openId }
  const wholeOf = ({ degrees, degreeId }) => ({ degrees, degreeId })

  async function opened() {
    const device = inUse()
    const record = await openRecord(device)
    for (let index = 0; index < laterDegrees; index++) {
      await record.startDegree('master')
      await record.addExam(`later ${index}`, someDetails())
    }
    device.writes = 0
    return { device, record, before: wholeOf(record.state()) }
  }

  /** Runs `check` once for each write of a restore, counted from 1. */
  async function atEachWrite(check) {
    const whole = await opened()
    await whole.record.restoreBackup(backup)
    const outcomes = new Set()
    for (let write = 1; write <= whole.device.writes; write++)
      outcomes.add(await check({ ...(await opened()), write }))
    expect(outcomes).toEqual(new Set([true, false]))
  }

  test.each([
    ['refuse', 'once'],
    ['cache', 'once'],
    ['refuse', 'from then on'],
    ['cache', 'from then on']
  ])('if a write fails (%s, %s)', (fault, span) =>
    atEachWrite(async ({ device, record, write, before }) => {
      device.faultFor = (operation) =>
        operation === 'write' && (span === 'once' ? device.writes === write : device.writes >= write) && fault
      const restored = await record.restoreBackup(backup).then(
        () => true,
        () => false
      )
      const expected = restored ? RESTORED : before
      expect(wholeOf(record.state())).toEqual(expected)

      device.faultFor = () => null
      await record.openDegree('first')
      await record.addExam('next', someDetails())
      device.copy.disk.clear()
      const [first, ...others] = (await reopen(device)).state().degrees
      expect([{ ...first, exams: first.exams.slice(0, -1) }, ...others]).toEqual(expected.degrees)
      return restored
    })
  )

  test('if the app is killed at a write', async () => {
    const { device, record, before } = await opened()
    const outcomes = new Set()
    for (const killed of await killedAtEachWrite(device, () => record.restoreBackup(backup))) {
      const found = (await openRecord(killed)).state()
      const restored = found.profile.firstName !== 'Marco'
      expect(wholeOf(found)).toEqual(restored ? RESTORED : before)
      killed.copy.disk.clear()
      expect(wholeOf((await reopen(killed)).state())).toEqual(wholeOf(found))
      outcomes.add(restored)
    }
    expect(outcomes).toEqual(new Set([true, false]))
  })
})
