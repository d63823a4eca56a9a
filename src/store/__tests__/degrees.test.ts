import {
  aDeadline,
  aDegree,
  anExam,
  aPlannedExam,
  manyExams,
  someDetails,
  threeExams
} from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { EMPTY_PLAN } from '@/domain/graduation/plan'
import { appending, backupWith, killedAtEachWrite, openRecord, reopen, valuesOn } from './openRecord'

const BACHELOR = ['Analisi I', 'Fisica I', 'Inglese B2']

const PROFILE = {
  firstName: 'Giulia',
  surname: 'Bianchi',
  gender: 'female',
  faculty: 'Informatica',
  degreeType: 'bachelor',
  enrolmentYear: 2021,
  requiredCredits: 180
}

const namesIn = (record) => record.state().degrees.map(({ exams }) => exams.map(({ name }) => name))

async function withBachelor() {
  const device = memoryStore({
    'exams:v1': JSON.stringify(threeExams()),
    'profile:v1': JSON.stringify(PROFILE)
  })
  return { device, record: await openRecord(device) }
}

async function withMaster() {
  const { device, record } = await withBachelor()
  const { degreeId: master } = await record.startDegree('master')
  await record.addExam('reti', someDetails({ name: 'Reti', date: '2026-01-20' }))
  return { device, record, master }
}

test('a new degree takes only the name and gender, and the old one stays as it is stored', async () => {
  const { device, record } = await withBachelor()
  await record.saveRules({ lodeValue: 33 })
  await record.addPlanned(aPlannedExam())
  await record.addDeadline(aDeadline())
  const before = valuesOn(device)
  await record.startDegree('master')

  const { exams, profile, plan } = (await reopen(device)).state()
  expect([exams, plan]).toEqual([[], EMPTY_PLAN])
  expect(profile).toMatchObject({
    ...PROFILE,
    faculty: null,
    degreeType: 'master',
    enrolmentYear: null,
    requiredCredits: 120
  })
  expect(valuesOn(device)).toEqual(expect.arrayContaining(before))
})

test('a switch writes the list of degrees alone, and the next start opens on it', async () => {
  const { device, record } = await withMaster()
  const written = []
  device.faultFor = (operation, key) => void (operation === 'write' && written.push(key))
  await record.openDegree('first')
  expect(written).toEqual(['degrees:v1', 'record:revision'])
  expect([record.names(), (await reopen(device)).names()]).toEqual([BACHELOR, BACHELOR])
})

test('Delete all and Undo concern the open degree alone', async () => {
  const { record, master } = await withMaster()
  await record.openDegree('first')
  await record.deleteExam(record.state().exams[0].id)
  const [step] = record.state().undoSteps
  await record.openDegree(master)
  expect(await record.undo(step)).toBe(false)
  await record.deleteAllExams()
  expect(namesIn(record)).toEqual([BACHELOR.slice(1), []])
})

test('a change asked for during a switch is refused', async () => {
  const { record } = await withMaster()
  const [, adding] = [record.openDegree('first'), record.addExam('late', someDetails())]
  await expect(adding).rejects.toMatchObject({ code: 'otherDegreeOpen' })
  expect(namesIn(record)).toEqual([BACHELOR, ['Reti']])
})

describe('a second browser tab', () => {
  test('that switches does not move this one', async () => {
    const { device, record } = await withMaster()
    await (await openRecord(device)).openDegree('first')
    expect(await record.refresh()).toBe(false)
    await record.importExams(appending({ name: 'Logica' }))
    expect(namesIn(record)).toEqual([BACHELOR, ['Reti', 'Logica']])
  })

  test('that deletes the degree leaves a change nowhere to land', async () => {
    const { device, record, master } = await withMaster()
    await (await openRecord(device)).deleteDegree(master)
    await expect(record.addExam('late', someDetails())).rejects.toMatchObject({ code: 'otherDegreeOpen' })
    expect([record.names(), namesIn(await reopen(device))]).toEqual([BACHELOR, [BACHELOR]])
  })

  test('that restores another degree under the same keys does too', async () => {
    const { device, record } = await withBachelor()
    const other = await openRecord(device)
    const medicine = aDegree({
      id: 'first',
      exams: [anExam({ name: 'Anatomia' })],
      profile: { faculty: 'Medicina' }
    })
    await other.restoreBackup(await backupWith(other, medicine))
    await expect(record.addExam('late', someDetails())).rejects.toMatchObject({ code: 'otherDegreeOpen' })
    expect(record.names()).toEqual(['Anatomia'])
  })

  test('cannot delete the last degree', async () => {
    const { device, record, master } = await withMaster()
    await (await openRecord(device)).deleteDegree('first')
    await expect(record.deleteDegree(master)).rejects.toMatchObject({ code: 'lastDegree' })
    expect(namesIn(record)).toEqual([['Reti']])
  })
})

describe('a deleted degree leaves none of its text', () => {
  const textsOn = (device) => [...device.disk.values(), ...device.copy.disk.values()].join()

  test('in a full store too', async () => {
    const { device, record } = await withMaster()
    device.quota = device.size()
    await record.deleteDegree('first')
    expect(namesIn(await reopen(device))).toEqual([['Reti']])
    expect(textsOn(device)).not.toMatch(/Analisi|Informatica/)
  })

  test('from the next start, if clearing it was cut off', async () => {
    const { device, record } = await withMaster()
    const [, ...afterSnapshot] = await killedAtEachWrite(device, () => record.deleteDegree('first'))
    expect(textsOn(afterSnapshot[0])).toContain('Analisi')
    for (const killed of afterSnapshot) {
      expect(namesIn(await openRecord(killed))).toEqual([['Reti']])
      expect(textsOn(killed)).not.toMatch(/Analisi|Informatica/)
    }
  })
})

test.each([
  ['is full', (device) => (device.quota = device.size())],
  ['cannot be read', (device) => (device.faultFor = (_, key) => key === 'backup-log:v1' && 'drop')]
])('another degree opens while the store %s', async (_, harm) => {
  const { device, record, master } = await withMaster()
  await record.openDegree('first')
  harm(device)
  const later = await reopen(device)
  await later.openDegree(master)
  expect(later.names()).toEqual(['Reti'])
})

test.each([
  ['the store is lost', (device) => device.disk.clear()],
  [
    'their list and the snapshot are lost',
    ({ disk, copy }) => [disk.delete('degrees:v1'), copy.disk.clear()]
  ],
  [
    'their list is damaged and the snapshot lost',
    ({ disk, copy }) => [disk.set('degrees:v1', '{'), copy.disk.clear()]
  ]
])('every degree comes back when %s', async (_, harm) => {
  const { device } = await withMaster()
  harm(device)
  expect(namesIn(await reopen(device))).toEqual([BACHELOR, ['Reti']])
})

test('no backup is made while another degree cannot be read', async () => {
  const { device } = await withMaster()
  device.copy.disk.clear()
  device.faultFor = (_, key) => key === 'exams:v1' && 'drop'
  const record = await reopen(device)
  expect([record.names(), record.state().storageStatus.unreadable]).toEqual([['Reti'], ['otherDegree']])
  await expect(record.makeBackup()).rejects.toMatchObject({ code: 'unreadable' })
})

test('the limit on exams holds for all the degrees together', async () => {
  const record = await openRecord(memoryStore({ 'exams:v1': JSON.stringify(manyExams(5000)) }))
  await record.startDegree('master')
  await expect(record.addExam('more', someDetails())).rejects.toMatchObject({ code: 'tooManyExams' })
})

test('a degree from a backup goes in by its first exam, and Undo takes it out', async () => {
  const { device, record } = await withMaster()
  await record.addDegree(aDegree({ exams: [anExam({ name: 'Storia', date: '2025-07-01' })] }))
  expect([record.names(), namesIn(record)]).toEqual([['Storia'], [BACHELOR, ['Storia'], ['Reti']]])
  await record.undoLatest()
  expect([record.names(), namesIn(await reopen(device))]).toEqual([['Reti'], [BACHELOR, ['Reti']]])
})

test('a bachelor’s from a backup goes before a master’s that has no exam yet', async () => {
  const record = await openRecord(memoryStore({ 'profile:v1': '{"degreeType":"master"}' }))
  await record.addDegree(aDegree({ exams: threeExams() }))
  expect(namesIn(record)).toEqual([BACHELOR, []])
})

test('a restore ends another tab’s offer in a degree that it removes and its Undo brings back', async () => {
  const { device, record } = await withMaster()
  const other = await openRecord(device)
  await other.deleteExam(other.state().exams[0].id)
  await record.restoreBackup({ ...(await record.makeBackup()), degrees: [aDegree({ id: 'first' })] })
  await record.undoLatest()
  expect(await other.undoLatest()).toBe(false)
})

test('a restore can still be undone after a look at another degree', async () => {
  const { record } = await withMaster()
  const backup = await record.makeBackup()
  await record.addExam('cloud', someDetails({ name: 'Cloud' }))
  await record.restoreBackup(backup)
  await record.openDegree('first')
  await record.undoLatest()
  expect(record.names()).toEqual(['Reti', 'Cloud'])
})
