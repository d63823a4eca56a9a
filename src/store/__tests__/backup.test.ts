import { readFileSync } from 'node:fs'
import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { anExam, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { backupText, looksLikeBackup, readBackup } from '@/services/storage/backupFile'
import { openRecord, reopen, valuesOn } from './openRecord'

// The app itself wrote this file. Never edit it: a new format gets a fixture of its own.
const FROZEN = readFileSync('src/store/__tests__/fixtures/backup-v1.json', 'utf8')

const bytesOf = (text) => new TextEncoder().encode(text)
const read = (text) => readBackup(bytesOf(text))
const altered = (changes) => JSON.stringify({ ...JSON.parse(FROZEN), ...changes })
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
  ['newer', altered({ version: 2 })],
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

describe('a restore is all or nothing', () => {
  const { backup } = read(FROZEN)

  /** Runs `check` once for each write of a restore, counted from 1. */
  async function atEachWrite(check) {
    const whole = inUse()
    await (await openRecord(whole)).restoreBackup(backup)
    const outcomes = new Set()
    for (let write = 1; write <= whole.writes; write++) {
      const device = inUse()
      const record = await openRecord(device)
      outcomes.add(await check({ device, record, write, before: contentsOf(record.state()) }))
    }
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
      const expected = restored ? contentsOf(backup) : before
      expect(contentsOf(record.state())).toEqual(expected)

      device.faultFor = () => null
      await record.addExam('next', someDetails())
      device.copy.disk.clear()
      const { exams, ...rest } = contentsOf((await reopen(device)).state())
      expect({ ...rest, exams: exams.slice(0, -1) }).toEqual(expected)
      return restored
    })
  )

  test('if the app is killed at a write', () =>
    atEachWrite(async ({ device, record, write, before }) => {
      let killed
      device.faultFor = (operation) => {
        if (operation !== 'write' || device.writes !== write) return
        killed = memoryStore(Object.fromEntries(device.disk))
        killed.copy.disk = new Map(device.copy.disk)
      }
      await record.restoreBackup(backup)
      const found = contentsOf((await openRecord(killed)).state())
      const restored = found.profile.firstName !== 'Marco'
      expect(found).toEqual(restored ? contentsOf(backup) : before)
      expect([...killed.disk.keys()].filter((key) => key.startsWith('journal'))).toEqual([])
      return restored
    }))
})
