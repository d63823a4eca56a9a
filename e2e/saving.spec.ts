import { aPlan } from '../src/__tests__/support/plans'
import { inRow, openPlanned, showPlanned, tellOutcome, workedExample } from './support/graduation'
import { anExam, aPlannedExam, career, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

const planned = async (student) =>
  (await student.stored('plan:v1')).planned.map(({ name, credits }) => `${name} ${credits}`)

const linkOption = (student, name) => student.id('link-option').filter({ hasText: name })

async function openForm(student, stored) {
  await student.start(stored)
  await student.tap('home-add-exam')
}

test('a whole career is planned and passed, and an undone deletion outlasts a restart @journey', async ({
  student
}) => {
  test.slow()
  const exams = career()
  // Every fourth exam is planned under a longer name than the one that it is passed under.
  const isShortened = (index) => index % 4 === 1
  await openPlanned(student, { profile: { requiredCredits: 180 } })
  await student.tap('add-exam')
  for (const [index, { name, credits, grade }] of exams.entries()) {
    await student.fill({
      name: isShortened(index) ? `${name} con laboratorio` : name,
      credits,
      graded: !grade
    })
    await student.tap('save-planned-and-add')
    await expect(student.id('field-name')).toHaveValue('')
  }
  await student.tap('save-planned')
  expect(await planned(student)).toHaveLength(24)

  await student.tap('exams-passed')
  await student.tap('add-exam')
  for (const [index, { name, credits, date, grade }] of exams.entries()) {
    await student.fill({ name, credits: isShortened(index) ? credits : null, date, grade })
    await student.tap('save-and-add')
    if (isShortened(index)) await linkOption(student, `${name} con laboratorio`).click()
    await expect(student.id('field-name')).toHaveValue('')
  }
  await student.tap('save-exam')

  await student.deleteRow(student.row('Esame 24'))
  await expect(student.row('Esame 24')).toBeHidden()
  await student.tap('undo-delete')
  await student.expectToast('Restored: Esame 24')
  await student.restart()
  await student.expectStats({
    takenCount: 24,
    inAverageCount: 22,
    totalCredits: 180,
    lodeCount: 0,
    arithmeticMean: '23.64',
    weightedMean: '23.66',
    arithmeticBase: '86.67',
    weightedBase: '86.74'
  })
  await expect(student.id('home-graduated')).toBeVisible()
  await showPlanned(student)
  await expect(student.id('no-planned')).toBeVisible()
})

test('a similar name is a question on the line, which Yes answers and Change takes back @journey', async ({
  student
}) => {
  await openForm(student, workedExample())
  await student.fill({ credits: 9, name: 'Reti', grade: 28 })
  await expect(student.id('exam-link')).toContainText('Is this “Reti di calcolatori”')
  await student.tap('link-yes')
  await expect(student.id('exam-link')).toContainText('Saving removes “Reti di calcolatori”')
  await student.tap('link-change')
  await expect(linkOption(student, 'Reti di calcolatori')).toBeChecked()
  await student.tap('link-none')
  await expect(student.id('exam-link')).toContainText('No other exam changes')
  await student.tap('save-exam')
  await student.expectToast('Saved: Reti')
  expect(await planned(student)).toEqual(['Reti di calcolatori 9', 'Basi di dati 6'])
})

test('Save asks about a placeholder once the credits pass the degree’s, and the final mark follows @journey', async ({
  student
}) => {
  await openForm(student, {
    exams: threeExams(),
    profile: { requiredCredits: 24 },
    plan: aPlan({ goal: 105, thesisPoints: 2, planned: [aPlannedExam({ name: 'Esame a scelta' })] })
  })
  await student.fill({ name: 'Astronomia', credits: 6, grade: 24 })
  await student.tap('save-exam')
  await expect(student.dialog()).toContainText('past your degree’s 24 credits')
  await student.tap('close-sheet')
  expect(await student.stored()).toHaveLength(3)

  await student.tap('save-exam')
  await linkOption(student, 'Esame a scelta').click()
  await student.expectStats({ takenCount: 4, weightedMean: '26.57' })
  await expect(student.id('card-verdict')).toHaveText('You would graduate with 99 and miss 105 by 6 points.')
  expect(await planned(student)).toEqual([])
})

test('a module leaves its other credits to take, until a later one ends the exam @journey', async ({
  student
}) => {
  await openPlanned(student, workedExample())
  await tellOutcome(student, 'Reti', 'passed')
  await student.fill({ credits: 6, grade: 28, date: '2025-01-10' })
  await expect(student.id('module-keep')).toBeChecked()
  await expect(student.id('module-keep')).toHaveText('Keep 3 to take')
  await student.tap('save-exam')
  await expect(inRow(student, 'Reti', 'also-recorded')).toHaveText(
    'Also recorded: 6 credits on 10 Jan 2025 (28).'
  )
  expect(await planned(student)).toEqual(['Reti di calcolatori 3', 'Basi di dati 6'])

  await tellOutcome(student, 'Reti', 'passed')
  await student.fill({ credits: 2, grade: 25 })
  await student.tap('module-end')
  await student.tap('save-exam')
  await expect.poll(() => planned(student)).toEqual(['Basi di dati 6'])
})

test('a retake replaces the recorded grade, which its form then shows as an attempt @journey', async ({
  student
}) => {
  const exams = [anExam({ name: 'Fisica I', grade: 24, credits: 6 }), anExam({ grade: 28, credits: 6 })]
  await openForm(student, { exams })
  await student.fill({ name: 'fisica 1', date: '2025-07-01' })
  await student.tap('link-replace')
  await student.fill({ grade: 26 })
  await expect(student.id('exam-link')).toContainText('Replaces the 24 of 12 Feb 2024.')
  await expect(student.id('grade-effect')).toContainText('26.00 → 27.00')
  await student.tap('go-back')
  await student.tap('confirm-cancel')
  expect(await student.stored()).toEqual(exams)

  await student.tap('save-exam')
  await student.expectToast('Saved: Fisica I')
  await expect(student.rows()).toHaveText([/^Fisica I1 Jul 2025.*26$/, /^Analisi I/])
  await student.row('Fisica I').click()
  await expect(student.id('attempt')).toContainText('12 Feb 2024: 24, replaced by a retake')
})

test('renaming a recorded exam to a planned name says that it leaves the plan', async ({ student }) => {
  await student.start({ ...workedExample(), tab: 'exams' })
  await student.row('Fisica').click()
  await student.fill({ name: 'Basi di dati' })
  await expect(student.id('exam-link')).toContainText('Saving removes it from your exams to take')
  await student.tap('save-exam')
  await expect.poll(() => planned(student)).toEqual(['Reti di calcolatori 9'])
  expect(await student.stored()).toHaveLength(4)
})

test('a planned exam that is passed in two tabs is recorded once, and the second tab says why @journey', async ({
  student,
  context
}) => {
  await openPlanned(student, workedExample())
  const other = new Student(await context.newPage(), student.url)
  await openPlanned(other)
  for (const [tab, grade] of [
    [student, 30],
    [other, 18]
  ]) {
    await tellOutcome(tab, 'Reti', 'passed')
    await tab.fill({ grade })
  }
  await student.tap('save-exam')
  await expect(other.id('exam-link')).toContainText('was passed, changed or deleted in another tab')
  await other.tap('save-exam')
  await other.expectToast('another tab')
  await expect(other.id('field-grade')).toHaveValue('18')
  expect((await other.stored()).slice(4)).toMatchObject([{ name: 'Reti di calcolatori', grade: 30 }])
  expect(await planned(other)).toEqual(['Basi di dati 6'])
})

test('an exam dated after the graduation goes on in a new degree, with what was entered @journey', async ({
  student
}) => {
  const exams = threeExams()
  await openForm(student, {
    exams,
    plan: aPlan({ finished: { date: '2025-03-20', mark: 104, lode: false } })
  })
  await student.fill({ name: 'Ottimizzazione', credits: 9, grade: 29, date: '2025-07-01' })
  await expect(student.id('after-graduation')).toContainText('after your graduation, on 20 Mar 2025')
  for (const id of ['save-exam', 'degree-start', 'newDegree-master']) await student.tap(id)
  await expect(student.id('grade-effect')).toContainText('— → 29.00')
  await expect(student.id('field-name')).toHaveValue('Ottimizzazione')
  await student.tap('save-exam')
  await expect(student.rows()).toHaveText([/^Ottimizzazione1 Jul 2025 · 9 credits29$/])
  await student.restart()
  await student.expectStats({ takenCount: 1, weightedMean: '29.00' })
  expect(await student.stored()).toEqual(exams)
})
