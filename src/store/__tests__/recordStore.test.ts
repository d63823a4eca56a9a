import { anExam, detailsOf, manyExams, someDetails, threeExams } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { openRecord, reopen } from './openRecord'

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
  expect([...seenDuringWrite, record.names().length]).toEqual([3, 4])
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

describe('undo', () => {
  test('restores id, fields and place, and keeps later changes', async () => {
    const { exams, record } = await withThreeExams()
    await record.deleteExam(exams[1].id)
    await record.addExam('new', named('Chimica'))
    await record.editExam(exams[0].id, { name: 'Analisi 1' })
    await record.undoDeletion(record.state().undoOffer)
    expect(record.names()).toEqual(['Analisi 1', 'Fisica I', 'Inglese B2', 'Chimica'])
    expect(record.state()).toMatchObject({ exams: expect.arrayContaining([exams[1]]), undoOffer: null })
  })

  test.each([
    ['a later delete', (record) => record.deleteExam(record.state().exams[0].id)],
    ['Delete all', (record) => record.deleteAllExams()],
    ['Replace all', (record) => record.importExams([named('Chimica')], 'replace')]
  ])('ends with %s', async (_, change) => {
    const { exams, record } = await withThreeExams()
    await record.deleteExam(exams[1].id)
    const offer = record.state().undoOffer
    const [, undone] = await Promise.all([change(record), record.undoDeletion(offer)])
    expect(undone).toBe(false)
    expect(record.names()).not.toContain('Fisica I')
  })

  test('stays on offer if its write fails', async () => {
    const { device, exams, record } = await withThreeExams()
    await record.deleteExam(exams[1].id)
    device.faultFor = (operation) => operation === 'write' && 'refuse'
    await expect(record.undoDeletion(record.state().undoOffer)).rejects.toMatchObject({ code: 'writeFailed' })
    expect(record.state().undoOffer.exam).toEqual(exams[1])
  })
})

test('an import is one write, and can skip what is recorded', async () => {
  const { device, exams, record } = await withThreeExams()
  expect(await record.importExams([...exams.map(detailsOf), named('Chimica')], 'appendNew')).toBe(1)
  expect(record.names()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2', 'Chimica'])
  expect(device.writes).toBe(1)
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
    await expect(record.importExams(withNotes('€'), 'replace')).rejects.toMatchObject({
      code: 'tooManyBytes'
    })
    expect(await record.importExams(withNotes('e'), 'replace')).toBe(1500)
  })

  test('a record that is over both limits can still shrink', async () => {
    const exams = manyExams(5002).map((exam) => ({ ...exam, notes: 'e'.repeat(300) }))
    const record = await openRecord(holding(exams))
    await record.deleteExam(exams[0].id)
    expect(record.names()).toHaveLength(5001)
  })
})
