import { anExam, aPlannedExam, IDONEITA, RICONOSCIUTO, someDetails } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { EMPTY_PLAN } from '@/domain/graduation/plan'
import { readBackup } from '@/services/storage/backupFile'
import { appending, openRecord, reopen } from './openRecord'

const planned = [aPlannedExam({ name: 'Chimica' }), aPlannedExam({ name: 'Logica' })]
const holding = (plan) => memoryStore({ 'plan:v1': JSON.stringify({ ...EMPTY_PLAN, planned, ...plan }) })

test('a passed exam leaves the plan, and Delete all does not bring it back', async () => {
  const device = holding({ goal: 105 })
  const record = await openRecord(device)
  await record.addExam('new', someDetails(), { planned: planned[0] })
  expect(JSON.parse(device.disk.get('plan:v1')).planned).toEqual([planned[1]])
  await record.deleteAllExams()
  expect((await reopen(device)).state().plan).toMatchObject({ goal: 105, planned: [planned[1]] })
})

test('an exam is not passed if the plan cannot be written', async () => {
  const device = holding()
  const record = await openRecord(device)
  device.faultFor = (operation, key) => operation === 'write' && key === 'plan:v1' && 'refuse'
  await expect(record.addExam('new', someDetails(), { planned: planned[0] })).rejects.toMatchObject({
    code: 'writeFailed'
  })
  expect((await reopen(device)).state()).toMatchObject({ exams: [], plan: { planned } })
})

test('a passed exam that release 1.1.0 left in the plan counts once, also after Delete all', async () => {
  const device = holding()
  await device.setItem('exams:v1', JSON.stringify([anExam({ id: planned[0].id })]))
  const record = await openRecord(device)
  expect(record.state().plan.planned).toEqual([planned[1]])
  await record.deleteAllExams()
  expect((await reopen(device)).state().plan.planned).toEqual([planned[1]])
})

test('passing one row in two tabs makes one exam, and the second tab is told why', async () => {
  const device = holding()
  const tabs = [await openRecord(device), await openRecord(device)]
  const link = { planned: planned[0] }
  await tabs[0].addExam('first', someDetails({ grade: 30 }), link)
  await expect(tabs[1].addExam('second', someDetails({ grade: 18 }), link)).rejects.toMatchObject({
    code: 'linkChanged'
  })
  expect((await reopen(device)).state()).toMatchObject({
    exams: [{ grade: 30 }],
    plan: { planned: [planned[1]] }
  })
})

describe('the answers of release 1.2.0', () => {
  const exams = [anExam({ ...RICONOSCIUTO, credits: 12 }), anExam({ ...IDONEITA, credits: 3 })]
  const storing = (plan) =>
    memoryStore({ 'exams:v1': JSON.stringify(exams), 'plan:v1': JSON.stringify(plan) })

  test.each([
    [
      { thesisPoints: 0, ungradedCredits: 27 },
      { thesisPoints: 0, ungradedTotal: 15 }
    ],
    [
      { thesisPoints: 4, ungradedCredits: 5 },
      { thesisPoints: 4, ungradedTotal: 0 }
    ],
    [
      { thesisPoints: 0, ungradedCredits: null },
      { thesisPoints: null, ungradedTotal: null }
    ],
    [{ thesisPoints: 0 }, { thesisPoints: null, ungradedTotal: null }]
  ])('%j become %j, from the store and from a backup', async (stored, answers) => {
    const { plan, storageStatus } = (await openRecord(storing(stored))).state()
    expect([plan, storageStatus.damaged]).toEqual([{ ...EMPTY_PLAN, ...answers }, []])

    const degrees = [{ id: 'first', exams, profile: {}, plan: stored }]
    const file = {
      format: 'university-exam-record-backup',
      version: 2,
      createdAt: '2027-01-01T10:00:00.000Z',
      openId: 'first',
      degrees
    }
    expect(readBackup(new TextEncoder().encode(JSON.stringify(file))).backup.degrees[0].plan).toEqual(plan)
  })

  test('lose the recognised credits once, whatever is recognised or imported later', async () => {
    const device = storing({ ungradedCredits: 27 })
    const record = await openRecord(device)
    await record.addExam('erasmus', someDetails({ ...RICONOSCIUTO, credits: 6 }))
    await record.importExams(appending(someDetails(IDONEITA)))
    expect((await reopen(device)).state().plan.ungradedTotal).toBe(15)
  })

  test('do not turn a later answer of 0 thesis points back into a question', async () => {
    const device = storing({ thesisPoints: 0, ungradedCredits: null })
    await (await openRecord(device)).updatePlan((plan) => ({ ...plan, thesisPoints: 0 }))
    expect((await reopen(device)).state().plan.thesisPoints).toBe(0)
  })
})

test('rules that clash with another tab’s are refused', async () => {
  const device = holding()
  await (await openRecord(device)).saveRules({ mean: 'arithmetic' })
  const saving = (await openRecord(device)).saveRules({ dropUnit: 'credits', dropCount: 9 })
  await expect(saving).rejects.toMatchObject({ code: 'rulesClash' })
})

test('a damaged plan keeps what is sound, and its text is set aside', async () => {
  const device = holding({
    goal: 105,
    thesisPoints: 99,
    rules: { lodeValue: 33, rounding: 'down' },
    planned: [7, planned[0]],
    later: 1
  })
  const text = device.disk.get('plan:v1')
  await (await openRecord(device)).updatePlan((plan) => ({ ...plan, bonusPoints: 1 }))
  const record = await reopen(device)
  expect(record.state().plan).toEqual({
    ...EMPTY_PLAN,
    rules: { ...EMPTY_PLAN.rules, lodeValue: 33 },
    goal: 105,
    thesisPoints: null,
    bonusPoints: 1,
    planned: [planned[0]],
    later: 1
  })
  expect(await record.readDamagedTexts('plan')).toEqual([text])
})

test('the 201st planned exam is refused', async () => {
  const record = await openRecord(holding({ planned: Array.from({ length: 200 }, () => aPlannedExam()) }))
  const oneMore = (plan) => ({ ...plan, planned: [...plan.planned, aPlannedExam()] })
  await expect(record.updatePlan(oneMore)).rejects.toMatchObject({ code: 'tooManyPlanned' })
})
