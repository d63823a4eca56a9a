import { aPlan } from '../src/__tests__/support/plans'
import { inRow, openPlanned, showPlanned, tellOutcome } from './support/graduation'
import { aDeadline, aPlannedExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })
test.beforeEach(({ page }) => page.clock.install({ time: new Date('2026-01-10T10:00+01:00') }))

const planning = (...planned) => ({
  exams: threeExams(),
  plan: aPlan({ planned: planned.map(aPlannedExam) })
})
const planned = async (student) => (await student.stored('plan:v1')).planned
const UNTOUCHED = { takenCount: 3, totalCredits: 18, weightedMean: '27.60' }

test('dated exams come first, soonest first, and Home shows the next one only if there is one', async ({
  student
}) => {
  await student.start(planning({ name: 'Tesi' }))
  await expect(student.id('next-sitting')).toBeHidden()
  await showPlanned(student)
  for (const [name, date] of [
    ['Reti', '2026-02-03'],
    ['Fisica II', '2026-01-22']
  ]) {
    await student.tap('add-exam')
    await student.fill({ name, credits: 9, date, notes: 'Aula 3' })
    await student.tap('save-planned')
  }
  await expect(student.id('planned-row')).toHaveText([/^Fisica II22 Jan 2026 · 9 credits/, /^Reti/, /^Tesi/])
  await student.tap('tab-charts')
  await student.tap('tab-exams')
  await expect(student.id('exams-passed')).toBeChecked()
  await student.expectStats(UNTOUCHED)
  await expect(student.id('next-sitting')).toContainText('Fisica IIIn 12 days')
  await student.tap('next-sitting')
  await expect(student.id('exams-to-take')).toBeChecked()
  await student.tap('tab-home')
  await student.tap('tab-exams')
  await expect(student.id('exams-passed')).toBeChecked()
})

test('a half-typed date is an error, and not “no date”', async ({ student, page }) => {
  await openPlanned(student)
  await student.tap('add-exam')
  await student.fill({ name: 'Reti', credits: 6 })
  await student.id('field-date').focus()
  await page.keyboard.type('0202')
  await student.tap('save-planned')
  await expect(student.id('error-date')).toContainText('a whole date')
  await student.tap('clear-date')
  await student.tap('save-planned')
  await student.expectToast('Planned: Reti')
  expect(await planned(student)).toMatchObject([{ name: 'Reti', date: null }])
})

test('left open overnight, Home asks how it went, and Passed opens the form on that day @journey', async ({
  student,
  page
}) => {
  await student.start(planning({ name: 'Fisica II', date: '2026-01-11', notes: 'Con lo scritto' }))
  await expect(student.id('next-sitting')).toContainText('Fisica IITomorrow')
  await page.clock.fastForward('14:01:00')
  await expect(student.id('next-sitting')).toContainText('Fisica IIToday. How did it go?')
  await page.clock.fastForward('48:00:00')
  await expect(student.id('next-sitting')).toContainText('11 Jan 2026. How did it go?')

  await student.tap('next-sitting')
  await student.tap('outcome-passed')
  await student.fill({ grade: 27 })
  await student.tap('save-exam')
  await student.expectStats({ takenCount: 4 })
  await expect(student.id('next-sitting')).toBeHidden()
  expect((await student.stored())[3]).toMatchObject({ date: '2026-01-11', notes: 'Con lo scritto' })
})

test('attempts keep the exam planned, enter no statistic, and can be removed @journey', async ({
  student
}) => {
  await openPlanned(student, planning({ name: 'Reti', date: '2026-01-05' }))
  await tellOutcome(student, 'Reti', 'failed')
  await student.fill({ next: '2026-01-05' })
  await student.tap('save-sitting')
  await expect(student.id('error-next')).toContainText('after the sitting of 5 Jan 2026')
  await student.fill({ next: '2026-01-09' })
  await student.tap('save-sitting')
  await expect(student.id('planned-row')).toContainText('9 Jan 2026 · 6 credits · 2nd attempt')

  await tellOutcome(student, 'Reti', 'refused')
  await student.fill({ grade: 21 })
  await student.tap('save-sitting')
  await expect(student.id('planned-row')).toContainText('Reti6 credits · 3rd attempt')

  await student.tap('edit-planned')
  await expect(student.id('attempt')).toContainText(['5 Jan 2026: not passed', '9 Jan 2026: 21 refused'])
  await student.id('remove-attempt').first().click()
  await student.tap('save-planned')
  await expect(student.id('planned-row')).toContainText('2nd attempt')
  await student.expectStats(UNTOUCHED)
  expect(await planned(student)).toMatchObject([
    { date: null, attempts: [{ date: '2026-01-09', grade: 21 }] }
  ])
})

test('a sitting that was not taken is no attempt', async ({ student }) => {
  await student.start(planning({ name: 'Reti', date: '2026-01-05' }))
  await student.tap('next-sitting')
  await student.tap('outcome-skipped')
  await student.fill({ next: '2026-01-30' })
  await student.tap('save-sitting')
  await expect(student.id('next-sitting')).toContainText('RetiIn 20 days')
  expect(await planned(student)).toMatchObject([{ attempts: [] }])
})

test('a grade is refused in the form, for a planned exam and for a new one', async ({ student }) => {
  await student.start(planning({ name: 'Reti', credits: 9, date: '2026-01-10' }))
  for (const [name, next] of [
    ['reti', '2026-02-02'],
    ['Chimica', '']
  ]) {
    await student.tap('tab-home')
    await student.tap('home-add-exam')
    await student.fill({ name, credits: 9 })
    await expect(student.id('refuse-grade')).toBeHidden()
    await student.fill({ grade: 21 })
    await student.tap('refuse-grade')
    await student.fill({ next })
    await student.tap('confirm-accept')
    await expect(student.id('exams-to-take')).toBeChecked()
  }
  await expect(student.id('planned-row')).toHaveText([
    /^Reti2 Feb 2026.*2nd attempt/,
    /^Chimica9 credits · 2nd/
  ])
  await student.expectStats(UNTOUCHED)
})

test('a refusal is compared with accepting the grade, and names the deadline that it costs @journey', async ({
  student
}) => {
  const { exams, plan } = planning({ name: 'Reti', date: '2026-01-10' })
  const deadlines = [aDeadline({ name: 'Borsa', credits: 24, by: '2026-02-28' })]
  await student.start({ exams, plan: { ...plan, deadlines } })
  await student.tap('next-sitting')
  await student.tap('outcome-passed')
  await student.fill({ grade: 18 })
  await expect(student.id('effect-sentence')).toHaveText(
    'With this result, you have the credits for “Borsa”.'
  )
  await student.tap('refuse-grade')
  const card = student.dialog().getByTestId('grade-effect')
  await expect(card).toContainText('accepting and refusing24.86 → 27.60')
  await expect(card).toContainText(
    'If you refuse, “Borsa” is not met, and no planned sittings cover the gap.'
  )
  await student.fill({ next: '2026-02-10' })
  await expect(card).toContainText('“Borsa” is not met yet, and rests on your planned sittings')
  await student.tap('confirm-accept')
  await expect(student.id('next-sitting')).toContainText('RetiIn 31 days')
  await student.expectStats(UNTOUCHED)
})

test('a part and a wait for the result are noted, and the pass keeps the day that was awaited @journey', async ({
  student
}) => {
  await openPlanned(student, planning({ name: 'Reti', date: '2026-01-05' }))
  await tellOutcome(student, 'Reti', 'part')
  await student.fill({ part: 'Scritto', grade: 27, next: '2026-01-08' })
  await student.tap('save-sitting')
  await expect(student.id('planned-row')).toContainText('Scritto passed (27)')
  await tellOutcome(student, 'Reti', 'waiting')
  await student.tap('save-sitting')
  await expect(student.id('planned-row')).toContainText('Waiting for the result of 8 Jan 2026')
  await student.expectStats(UNTOUCHED)
  await expect(student.id('next-sitting')).toBeHidden()

  await showPlanned(student)
  await tellOutcome(student, 'Reti', 'passed')
  await expect(student.id('attempt')).toContainText(['5 Jan 2026: Scritto passed (27)'])
  await student.fill({ grade: 28 })
  await student.tap('save-exam')
  await expect(student.id('no-planned')).toBeVisible()
  expect((await student.stored())[3]).toMatchObject({
    date: '2026-01-08',
    grade: 28,
    attempts: [{ part: 'Scritto' }]
  })
})

test('an unanswered sitting does not hide the next ones on Home', async ({ student }) => {
  await student.start(
    planning(
      { name: 'Reti', date: '2026-01-05' },
      { name: 'Logica', date: '2026-01-22' },
      { name: 'Ottica', date: '2026-01-22' }
    )
  )
  await expect(student.id('next-sitting')).toContainText('Reti5 Jan 2026. How did it go?')
  await expect(student.id('other-sittings')).toHaveText('Next: Logica, in 12 days · 1 more that day')
})

test('a recorded exam goes back to the exams to take, and Undo brings it back whole @journey', async ({
  student
}) => {
  const exams = threeExams()
  await student.start({ exams, tab: 'exams' })
  await student.row('Fisica I').click()
  await student.tap('move-back')
  await expect(student.dialog().getByTestId('grade-effect')).toContainText('27.60 → 30.00')
  await student.fill({ asRefused: true })
  await student.tap('confirm-accept')
  await expect(inRow(student, 'Fisica I', 'edit-planned')).toContainText('6 credits · 2nd attempt')
  expect(await student.stored()).toHaveLength(2)

  await student.tap('undo-delete')
  await expect(student.rows()).toHaveCount(3)
  expect([await student.stored(), await planned(student)]).toEqual([exams, []])
})

test('a search says when the other segment has matches', async ({ student }) => {
  await student.start({ ...planning({ name: 'Fisica II' }, { name: 'Reti' }), tab: 'exams' })
  await student.id('exam-search').fill('reti')
  await expect(student.id('other-matches')).toHaveText('1 match among the exams to take')
  await student.tap('other-matches')
  await expect(student.id('planned-row')).toHaveText([/^Reti/])
  await expect(student.id('other-matches')).toBeHidden()
})

test('of 200 exams to take, only those in sight are drawn', async ({ student }) => {
  await openPlanned(student, planning(...Array(200).fill({})))
  await expect(student.id('planned-row').first()).toBeVisible()
  expect(await student.id('planned-row').count()).toBeLessThan(15)
})

test('a typed name brings its sitting’s date, until the student sets one', async ({ student }) => {
  await student.start({ ...planning({ name: 'Reti', date: '2025-12-15' }), tab: 'exams' })
  await student.tap('add-exam')
  for (const [typed, date] of [
    [{ name: 'reti' }, '2025-12-15'],
    [{ name: 'reti neurali' }, '2026-01-10'],
    [{ date: '2026-01-08', name: 'reti' }, '2026-01-08']
  ]) {
    await student.fill(typed)
    await expect(student.id('field-date')).toHaveValue(date)
  }
})

test('an import sets a refused grade apart, and leaves it out', async ({ student }) => {
  await student.start({
    ...planning({ name: 'Reti', attempts: [{ date: '2025-12-15', grade: 21 }] }),
    tab: 'exams'
  })
  await student.importFile('Esame;Data;CFU;Voto\nReti;15/12/2025;6;21\nLogica;16/12/2025;6;30')
  await expect(student.id('import-group-refused')).toContainText('Grades that you refused (1)')
  await expect(student.id('decide-skip')).toBeChecked()
  await student.tap('import-append')
  await student.expectToast('1 exam imported')
  expect(await planned(student)).toMatchObject([{ name: 'Reti' }])
})
