import { aPlannedExam, detailsOf, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { appending, openRecord, reopen, replacing } from './openRecord'

const named = (name) => someDetails({ name })

async function withThreeExams() {
  const exams = threeExams()
  const device = memoryStore({ 'exams:v1': JSON.stringify(exams) })
  return { exams, device, record: await openRecord(device) }
}

test('restores id, fields and place, and keeps later changes', async () => {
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
  ['typed again', (_, record, exam) => record.addExam('again', { ...exam, name: 'fisica 1' })]
])('makes no double of an exam that was %s', async (_, bringBack) => {
  const { device, exams, record } = await withThreeExams()
  await record.deleteExam(exams[1].id)
  await bringBack(device, record, detailsOf(exams[1]))
  await record.undoLatest()
  expect(record.names()).toHaveLength(3)
})

test('brings back one of two twins', async () => {
  const { exams, record } = await withThreeExams()
  await record.addExam('twin', detailsOf(exams[1]))
  await record.deleteExam('twin')
  await record.addExam('new', named('Chimica'))
  await record.undoLatest()
  expect(record.names()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2', 'Fisica I', 'Chimica'])
})

test('takes back Replace all, and then the deletion before it', async () => {
  const { exams, record } = await withThreeExams()
  await record.deleteExam(exams[1].id)
  await record.importExams(replacing(exams.map(detailsOf)))
  await record.undoLatest()
  await record.undoLatest()
  expect(record.state().exams).toEqual(exams)
})

test('takes back an import’s updates and its changes to the plan, but not a later edit', async () => {
  const { device, exams, record } = await withThreeExams()
  const planned = [aPlannedExam({ name: 'Chimica' })]
  await record.updatePlan((plan) => ({ ...plan, planned }))
  await record.importExams((lists) => ({
    exams: [
      ...lists.exams.map((exam) => ({ ...exam, notes: 'Imported' })),
      { ...exams[0], id: planned[0].id }
    ],
    planned: [aPlannedExam({ name: 'Logica' })]
  }))
  await record.editExam(exams[2].id, { notes: 'Mine' })
  await record.undoLatest()
  const state = (await reopen(device)).state()
  expect(state.exams.map((exam) => exam.notes)).toEqual([null, null, 'Mine'])
  expect(state.plan.planned).toEqual(planned)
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
