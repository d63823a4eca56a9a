import { readFileSync } from 'node:fs'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { parseReleased } from '@/__tests__/support/plans'
import { readBackup } from '@/services/storage/backupFile'
import { openRecord } from './openRecord'

// Release 1.2.0 wrote these fixtures. One module is recorded, and the other was deleted after it was passed.
const fixture = (name) => readFileSync(`src/store/__tests__/fixtures/${name}.json`, 'utf8')

const [written] = parseReleased(fixture('backup-v2-modules')).degrees

async function fromStore() {
  const state = (await openRecord(memoryStore(JSON.parse(fixture('store-modules'))))).state()
  expect(state.storageStatus).toMatchObject({ damaged: [], unreadable: [] })
  return state.degrees
}

const fromBackup = async () =>
  readBackup(new TextEncoder().encode(fixture('backup-v2-modules'))).backup.degrees

test.each([
  ['store', fromStore],
  ['backup', fromBackup]
])('a %s with modules and attempts opens whole, with the credits that its rows showed', async (_, open) => {
  const degrees = await open()
  const planned = written.plan.planned.map(({ modules, ...exam }) => exam)
  expect(degrees).toEqual([{ ...written, plan: { ...written.plan, planned } }])
  expect(degrees[0]).toMatchObject({
    exams: [{ credits: 5 }, { attempts: [{ grade: null }, { grade: 19 }] }],
    plan: { planned: [{ credits: 7, attempts: [{ date: '2026-01-20' }] }, { credits: 6 }] }
  })
})
