import { anExam, manyExams, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { createRecordStorage } from '@/services/storage/recordStorage'
import { appending, openRecord, reopen, replacing } from './openRecord'

const holding = (exams) => memoryStore({ 'exams:v1': JSON.stringify(exams) })
const named = (name) => someDetails({ name })

async function withThreeExams() {
  const exams = threeExams()
  const device = holding(exams)
  return { exams, device, record: await openRecord(device) }
}

test('quick changes run in order, and none undoes another', async () => {
  const device = memoryStore()
  const record = await openRecord(device)
  await Promise.all([
    record.addExam('a', named('A')),
    record.addExam('b', named('B')),
    record.deleteExam('a')
  ])
  expect((await reopen(device)).names()).toEqual(['B'])
})

test('two tabs used in turn keep each other’s changes', async () => {
  const device = memoryStore()
  const [one, two] = [await openRecord(device), await openRecord(device)]
  await one.addExam('a', named('A'))
  await two.addExam('b', named('B'))
  await one.saveProfile({ firstName: 'Giulia' })
  await two.saveProfile({ requiredCredits: 180 })
  const record = await reopen(device)
  expect(record.names()).toEqual(['A', 'B'])
  expect(record.state().profile).toMatchObject({ firstName: 'Giulia', requiredCredits: 180 })
})

test('the screen changes only after the write', async () => {
  const { device, record } = await withThreeExams()
  const seenDuringWrite = []
  device.faultFor = (operation) => void (operation === 'write' && seenDuringWrite.push(record.names().length))
  await record.addExam('new', someDetails())
  expect([...seenDuringWrite, record.names().length]).toEqual([3, 3, 4])
})

test('saving one form twice makes one exam', async () => {
  const record = await openRecord(memoryStore())
  await Promise.all([record.addExam('a', named('A')), record.addExam('a', named('A'))])
  expect(record.names()).toEqual(['A'])
})

test('an edit keeps id, createdAt and unknown fields', async () => {
  const exam = anExam({ teacher: 'Rossi' })
  const device = memoryStore({ 'exams:v1': JSON.stringify([exam]), 'profile:v1': '{"campus":"Leonardo"}' })
  const record = await openRecord(device)
  await record.editExam(exam.id, { grade: 29 })
  await record.saveProfile({ surname: 'Bianchi' })
  const { exams, profile } = (await reopen(device)).state()
  expect(exams).toEqual([{ ...exam, grade: 29, updatedAt: expect.not.stringContaining(exam.updatedAt) }])
  expect(profile).toMatchObject({ campus: 'Leonardo', surname: 'Bianchi' })
})

test('editing an exam that is gone says so', async () => {
  const { device, exams, record } = await withThreeExams()
  await (await openRecord(device)).deleteExam(exams[0].id)
  await expect(record.editExam(exams[0].id, { credits: 6 })).rejects.toMatchObject({ code: 'examGone' })
  expect(record.names()).toEqual(['Fisica I', 'Inglese B2'])
})

test('a stored exam loads even if the clock is now before its date', async () => {
  expect((await openRecord(holding([anExam({ date: '2999-01-01' })]))).names()).toEqual(['Analisi I'])
})

test('an import is one write of the exams', async () => {
  const { device, record } = await withThreeExams()
  const written = []
  device.faultFor = (operation, key) => void (operation === 'write' && written.push(key))
  await record.importExams(appending(named('Chimica'), named('Logica')))
  expect(record.names()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2', 'Chimica', 'Logica'])
  expect(written).toEqual(['exams:v1', 'record:revision'])
})

describe('limits', () => {
  test('the 5,001st exam is refused', async () => {
    const device = holding(manyExams(4999))
    const record = await openRecord(device)
    await record.addExam('last', someDetails())
    await expect(record.addExam('extra', someDetails())).rejects.toMatchObject({ code: 'tooManyExams' })
    expect((await reopen(device)).names()).toHaveLength(5000)
  })

  test('size is counted in UTF-8 bytes', async () => {
    const record = await openRecord(memoryStore())
    const withNotes = (letter) => Array(1500).fill(someDetails({ notes: letter.repeat(500) }))
    await expect(record.importExams(replacing(withNotes('€')))).rejects.toMatchObject({
      code: 'tooManyBytes'
    })
    expect((await record.importExams(replacing(withNotes('e')))).exams).toHaveLength(1500)
  })

  test('a record that is over both limits can still shrink', async () => {
    const exams = manyExams(5002).map((exam) => ({ ...exam, notes: 'e'.repeat(300) }))
    const record = await openRecord(holding(exams))
    await record.deleteExam(exams[0].id)
    expect(record.names()).toHaveLength(5001)
  })
})

test('the storage has the spec’s four functions', async () => {
  const device = memoryStore()
  const [storage, later] = [1, 2].map(() => createRecordStorage(device, device.copy))
  const [exams, profile] = [threeExams(), { ...(await storage.getProfile()), firstName: 'Giulia' }]
  expect(await storage.getExams()).toEqual([])
  await storage.saveExams(exams)
  await storage.saveProfile(profile)
  expect([await later.getExams(), await later.getProfile()]).toEqual([exams, profile])
})
