import { anExam, aPlannedExam, IDONEITA, someDetails } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { EMPTY_PLAN } from '@/domain/graduation/plan'
import { openRecord, reopen } from './openRecord'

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

test('the ungraded credits that are left are stored with those passed', async () => {
  const record = await openRecord(holding())
  await record.addExam('english', someDetails({ ...IDONEITA, credits: 3 }))
  await record.saveUngradedLeft(12)
  expect(record.state().plan.ungradedCredits).toBe(15)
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
    thesisPoints: 0,
    bonusPoints: 1,
    ungradedCredits: null,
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
