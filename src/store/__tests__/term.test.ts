import { aDeadline, anExam, aPlannedExam, someDetails } from '@/__tests__/support/builders'
import { memoryStore } from '@/__tests__/support/memoryStore'
import { aPlan } from '@/__tests__/support/plans'
import { openRecord, reopen } from './openRecord'

async function open({ exams = [], ...plan }) {
  const device = memoryStore({ 'exams:v1': JSON.stringify(exams), 'plan:v1': JSON.stringify(aPlan(plan)) })
  return { device, record: await openRecord(device) }
}

const failedOn = (date) => ({ date, grade: null })
const plannedOf = (record) => record.state().plan.planned

test('two tabs that note one sitting make one attempt, and removing one keeps the other tab’s', async () => {
  const { device, record } = await open({ planned: [aPlannedExam({ id: 'reti' })] })
  const other = await openRecord(device)
  await record.noteAttempt('reti', failedOn('2025-02-01'), '2025-03-01')
  await other.noteAttempt('reti', failedOn('2025-02-01'), '2025-03-01')
  await other.noteAttempt('reti', { date: '2025-01-10', grade: 19 }, '2025-03-01')
  expect(plannedOf(other)[0].attempts.map(({ date }) => date)).toEqual(['2025-01-10', '2025-02-01'])
  await record.editPlanned('reti', {}, [failedOn('2025-02-01')])
  expect(plannedOf(await reopen(device))).toMatchObject([{ date: '2025-03-01', attempts: [{ grade: 19 }] }])
})

describe('moving back', () => {
  const exam = anExam({ grade: 21, courseYear: 2, examType: 'elective', notes: 'Orale' })

  test('keeps what the student said of the course, and notes the grade only if it was refused', async () => {
    const { record } = await open({ exams: [exam, { ...exam, id: 'twin' }] })
    await record.moveBack(exam.id, true)
    await record.moveBack('twin', false)
    const kept = {
      name: exam.name,
      credits: 9,
      grade: null,
      courseYear: 2,
      examType: 'elective',
      notes: 'Orale'
    }
    expect(record.state().exams).toEqual([])
    expect(plannedOf(record)).toMatchObject([
      { ...kept, attempts: [{ date: exam.date, grade: 21 }] },
      { ...kept, attempts: [] }
    ])
  })

  test.each([
    ['given a date', (record, id) => record.editPlanned(id, { date: '2025-06-01' })],
    ['passed again', (record) => record.addExam('again', someDetails(), { planned: plannedOf(record)[0] })]
  ])('cannot be undone once the exam is %s, in any tab', async (_, change) => {
    const { device, record } = await open({ exams: [exam] })
    const id = await record.moveBack(exam.id, true)
    await change(await openRecord(device), id)
    expect(await record.undoLatest()).toBe(false)
  })

  test('can be undone after another tab has changed the rest of the plan', async () => {
    const { device, record } = await open({ exams: [exam] })
    await record.moveBack(exam.id, true)
    await (await openRecord(device)).addDeadline(aDeadline())
    await record.undoLatest()
    expect(record.state()).toMatchObject({
      exams: [exam],
      plan: { planned: [], deadlines: [{ credits: 30 }] }
    })
  })
})

test('the 21st deadline and the 51st attempt are refused', async () => {
  const attempts = Array.from({ length: 50 }, (_, index) => failedOn(`${1970 + index}-01-01`))
  const deadlines = Array.from({ length: 20 }, () => aDeadline())
  const { record } = await open({ planned: [aPlannedExam({ id: 'reti', attempts })], deadlines })
  await expect(record.addDeadline(aDeadline())).rejects.toMatchObject({ code: 'tooManyDeadlines' })
  await expect(record.noteAttempt('reti', failedOn('2025-01-01'), null)).rejects.toMatchObject({
    code: 'tooManyAttempts'
  })
})

test.each([
  [{ planned: [aPlannedExam({ date: '2025-02-30' })] }],
  [{ planned: [aPlannedExam({ attempts: [null] })] }],
  [{ planned: [aPlannedExam({ attempts: [{ date: '2025-01-01', grade: 17 }] })] }],
  [{ deadlines: [aDeadline({ from: '2025-08-11' })] }],
  [{ deadlines: 'none' }]
])('a bad stored value is noticed as damage: %j', async (plan) => {
  const { record } = await open({ goal: 100, ...plan })
  expect(record.state()).toMatchObject({
    plan: { goal: 100, planned: [], deadlines: [] },
    storageStatus: { damaged: ['plan'] }
  })
})

test('attempts stay with the pass, and come back when it is moved back', async () => {
  const attempts = [failedOn('2024-01-22')]
  const { device, record } = await open({ planned: [aPlannedExam({ name: 'Analisi I', attempts })] })
  await record.addExam('analisi', someDetails({ grade: 22 }), { planned: plannedOf(record)[0] })
  const later = await reopen(device)
  await later.moveBack('analisi', true)
  expect(plannedOf(later)[0].attempts).toEqual([...attempts, { date: '2024-02-12', grade: 22 }])
})
