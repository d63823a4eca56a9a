import { aPlannedExam, detailsOf, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { appending, backupWith, openRecord, reopen, replacing } from './openRecord'

const named = (name) => someDetails({ name })

async function withThreeExams() {
  const exams = threeExams()
  const device = memoryStore({ 'exams:v1': JSON.stringify(exams) })
  return { exams, device, record: await openRecord(device) }
}

test('restores id, fields and position, and keeps later changes', async () => {
  const { exams, record } = await withThreeExams()
  await record.deleteExam(exams[1].id)
  await record.addExam('new', named('Chimica'))
  await record.editExam(exams[0].id, { name: 'Analisi 1' })
  await record.undoLatest()
  expect(record.names()).toEqual(['Analisi 1', 'Fisica I', 'Inglese B2', 'Chimica'])
  expect(record.state()).toMatchObject({ exams: expect.arrayContaining([exams[1]]), undoSteps: [] })
})

test('recovers every deletion, the latest first', async () => {
  const { exams, record } = await withThreeExams()
  for (const { id } of [exams[1], exams[0], exams[2]]) await record.deleteExam(id)
  await record.undoLatest()
  expect(record.names()).toEqual(['Inglese B2'])
  await record.undoLatest()
  await record.undoLatest()
  expect(record.state().exams).toEqual(exams)
})

test('ends with Delete all', async () => {
  const { exams, record } = await withThreeExams()
  await record.deleteExam(exams[1].id)
  const [, undone] = await Promise.all([record.deleteAllExams(), record.undoLatest()])
  expect([undone, record.names()]).toEqual([false, []])
})

test('stays on offer if its write fails', async () => {
  const { device, exams, record } = await withThreeExams()
  await record.deleteExam(exams[1].id)
  device.faultFor = (operation) => operation === 'write' && 'refuse'
  await expect(record.undoLatest()).rejects.toMatchObject({ code: 'writeFailed' })
  expect(record.state().undoSteps).toMatchObject([{ subject: { name: 'Fisica I' } }])
})

test('time running out does not take a deletion that has just joined the offer', async () => {
  const { exams, record } = await withThreeExams()
  await record.deleteExam(exams[0].id)
  await Promise.all([record.deleteExam(exams[1].id), record.withdrawUndo(record.state().undoSteps)])
  expect(record.state().undoSteps).toHaveLength(2)
})

test.each([
  [
    'imported in another tab',
    async (device, _, exam) => (await openRecord(device)).importExams(appending(exam))
  ],
  ['typed again', (_, record, exam) => record.addExam('again', exam)]
])('brings an exam back whole, although its like was %s', async (_, addTwin) => {
  const { device, exams, record } = await withThreeExams()
  await record.deleteExam(exams[1].id)
  await addTwin(device, record, { ...detailsOf(exams[1]), notes: 'Another module' })
  expect(await record.undoLatest()).toBe(true)
  expect(record.state().exams).toEqual([...exams, expect.objectContaining({ notes: 'Another module' })])
})

test('brings back one of two twins', async () => {
  const { exams, record } = await withThreeExams()
  await record.addExam('twin', detailsOf(exams[1]))
  await record.deleteExam('twin')
  await record.addExam('new', named('Chimica'))
  await record.undoLatest()
  expect(record.names()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2', 'Fisica I', 'Chimica'])
})

const WHOLESALE = [
  ['Delete all', (record) => record.deleteAllExams()],
  ['deleting all planned exams', (record) => record.deleteAllPlanned()],
  ['Replace all', (record) => record.importExams(replacing([named('Chimica')]), true)],
  ['a restore', async (record) => record.restoreBackup(await backupWith(record, { exams: threeExams() }))]
]

test.each(WHOLESALE)('%s ends every earlier offer, in every tab', async (_, replace) => {
  const { device, exams, record } = await withThreeExams()
  const other = await openRecord(device)
  await record.deleteExam(exams[0].id)
  await other.deleteExam(exams[1].id)
  await replace(other)
  expect(other.state().undoSteps.map(({ subject }) => subject.kind)).not.toContain('deletion')
  expect(await record.undoLatest()).toBe(false)
  expect([record.state().undoSteps, record.state().exams]).toEqual([[], other.state().exams])
})

test('takes back an import with its changes to the plan', async () => {
  const { device, exams, record } = await withThreeExams()
  const planned = [aPlannedExam({ name: 'Chimica' })]
  await record.addPlanned(planned[0])
  await record.importExams((lists) => ({
    exams: lists.exams.map((exam) => ({ ...exam, notes: 'Imported' })),
    planned: [aPlannedExam({ name: 'Logica' })]
  }))
  await record.undoLatest()
  expect((await reopen(device)).state()).toMatchObject({ exams, plan: { planned } })
})

test('takes back a restore, also after a backup', async () => {
  const { device, exams, record } = await withThreeExams()
  await record.saveProfile({ firstName: 'Marco' })
  const profile = { ...record.state().profile, firstName: 'Giulia' }
  await record.restoreBackup(await backupWith(record, { exams: [], profile }))
  await record.logBackup(await record.makeBackup())
  await record.undoLatest()
  expect((await reopen(device)).state()).toMatchObject({ exams, profile: { firstName: 'Marco' } })
})

test('one tap too many does not wipe an import', async () => {
  const { record } = await withThreeExams()
  await record.importExams(appending(named('Chimica'), named('Logica')))
  await record.deleteExam(record.state().exams[3].id)
  await record.undoLatest()
  expect([record.state().undoSteps, record.names().length]).toEqual([[], 5])
})

test.each([
  ['an edit', (tab) => tab.editExam(tab.state().exams[0].id, { notes: 'Mine' })],
  ['the profile', (tab) => tab.saveProfile({ firstName: 'Giulia' })],
  ['the plan', (tab) => tab.saveRules({ lodeValue: 33 })]
])('an import is no longer taken back after a change in another tab: %s', async (_, change) => {
  const { device, record } = await withThreeExams()
  await record.importExams(appending(named('Chimica')))
  await change(await openRecord(device))
  expect([await record.undoLatest(), record.names().length]).toEqual([false, 4])
})

test('recording a deleted planned exam ends the offer, and a namesake from before does not', async () => {
  const { record } = await withThreeExams()
  const planned = aPlannedExam({ name: 'Fisica 1' })
  await record.addPlanned(planned)
  await record.deletePlanned(planned.id)
  await record.addExam('other', named('Chimica'))
  expect(record.state().undoSteps).toHaveLength(1)
  await record.addExam('passed', named('fisica I'))
  expect(record.state().undoSteps).toEqual([])
})

test('brings back a planned exam', async () => {
  const { record } = await withThreeExams()
  const planned = [aPlannedExam(), aPlannedExam()]
  await record.updatePlan((plan) => ({ ...plan, planned }))
  await record.deletePlanned(planned[0].id)
  expect(record.state().plan.planned).toEqual([planned[1]])
  await record.undoLatest()
  expect(record.state().plan.planned).toEqual(planned)
})
