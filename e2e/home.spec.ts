import { thirdYear } from './support/graduation'
import { anExam, manyExams, threeExams } from './support/samples'
import { expect, test } from './support/test'

test('check 1: an empty app shows placeholders and the Add button @journey', async ({ student }) => {
  await student.start()
  await student.expectStats({ takenCount: 0, inAverageCount: 0, totalCredits: 0, lodeCount: 0 })
  await student.expectStats({
    arithmeticMean: '—',
    weightedMean: '—',
    arithmeticBase: '—',
    weightedBase: '—'
  })
  await expect(student.id('credits-progress')).toBeHidden()
  await student.tap('add-first-exam')
  await expect(student.id('field-name')).toBeFocused()
})

test('check 2: three exams give the right statistics @journey', async ({ student }) => {
  await student.start()
  await student.addExam({ name: 'Analisi I', credits: 9, grade: 30, lode: true })
  await student.addExam({ name: 'Fisica I', credits: 6, grade: 24 })
  await student.addExam({ name: 'Inglese B2', credits: 3, resultKind: 'idoneita' })
  await expect(student.rows()).toHaveText([/Inglese B2.*3 creditsIdoneo/, /Fisica I.*24$/, /Analisi I.*30L/])
  await student.expectStats({ takenCount: 3, inAverageCount: 2, totalCredits: 18, lodeCount: 1 })
  await student.expectStats({ arithmeticMean: '27.00', weightedMean: '27.60' })
  await student.expectStats({ arithmeticBase: '99.00', weightedBase: '101.20' })
})

test('a statistic shows its working, each exam’s part, and the exams left out @journey', async ({
  student
}) => {
  await student.start({ exams: threeExams() })
  const weighted = ['Fisica I24 × 6 = 144', 'Analisi I30 × 9 = 270', 'Inglese B2Idoneo']
  const arithmetic = ['Fisica I24', 'Analisi I30', 'Inglese B2Idoneo']
  const results = ['Inglese B2Idoneo', 'Fisica I24', 'Analisi I30L']
  for (const [field, working, parts] of [
    ['weightedMean', '414 ÷ 15 credits = 27.60', weighted],
    ['weightedBase', '414 ÷ 15 × 110 ÷ 30 = 101.20', weighted],
    ['arithmeticMean', '54 ÷ 2 exams = 27.00', arithmetic],
    ['arithmeticBase', '54 ÷ 2 × 110 ÷ 30 = 99.00', arithmetic],
    ['inAverageCount', '3 − 1 without a grade = 2', results],
    ['lodeCount', '1 with lode, out of 2 with a grade', ['Analisi I30L']],
    ['takenCount', '2 with a grade + 1 without = 3', results],
    [
      'totalCredits',
      '15 with a grade + 3 without = 18',
      ['Inglese B23 credits', 'Fisica I6 credits', 'Analisi I9 credits']
    ]
  ]) {
    await student.tap(`stat-${field}`)
    await expect(student.id('working')).toHaveText(working)
    await expect(student.id('working-exam')).toHaveText(parts)
    await student.tap('close-working')
  }
})

test('with its only grade switched off, no figure asks for a graded exam', async ({ student }) => {
  await student.start({
    exams: [anExam({ inAverage: false })],
    profile: { requiredCredits: 180 },
    plan: { goal: 100, thesisPoints: 0, ungradedTotal: 180 }
  })
  await student.tap('stat-weightedMean')
  await expect(student.id('working')).toHaveText('This figure needs a grade that counts in the average.')
  await expect(student.dialog()).toContainText('as you switched them offAnalisi I')
  await expect(student.dialog()).not.toContainText('Rounded')
  await student.tap('close-working')
  await student.tap('open-graduation')
  await expect(student.id('graduation-lead')).toContainText('needs an exam in the average')
  await student.tap('open-rules')
  await expect(student.id('rules-effect')).toContainText('once a grade counts in the average')
})

test('while stored data cannot be read, Home does not ask for a profile', async ({ student }) => {
  await student.breakNextRead()
  await student.start({ exams: threeExams() })
  await expect(student.id('unreadable')).toBeVisible()
  await expect(student.id('set-up-profile')).toBeHidden()
})

test('a course with the arithmetic mean leads with it, and all eight figures stay', async ({
  student,
  page
}) => {
  await student.start({ exams: threeExams(), plan: { rules: { mean: 'arithmetic' } } })
  await expect(page.getByTestId(/^stat-/)).toHaveText([
    '27.00',
    '99.00',
    '3',
    '2',
    '18',
    '1',
    '27.60',
    '101.20'
  ])
})

for (const locale of ['en-GB', 'it-IT']) {
  test.describe(locale, () => {
    test.use({ locale })
    test('with everything in use, Home fits 390×844 without scrolling @journey', async ({
      student,
      page
    }) => {
      await student.start(thirdYear())
      const stats = page.getByTestId(/^stat-/)
      await expect(stats).toHaveCount(8)
      const others = ['card-start', 'credits-progress', 'next-sitting', 'next-deadline', 'card-verdict']
      for (const figure of [...(await stats.all()), ...others.map(student.id)])
        await expect(figure).toBeInViewport({ ratio: 1 })
    })
  })
}

test('the empty state never flashes while the record loads', async ({ student, page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawEmptyState ||= !!document.querySelector('[data-testid=add-first-exam]')
    }).observe(document, { childList: true, subtree: true })
  })
  await student.start({ exams: manyExams(2000) })
  expect(await page.evaluate(() => window.sawEmptyState)).toBe(false)
})

test('a reload stays on the tab', async ({ student, page }) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await expect(page).toHaveURL(/Exams/)
  await page.reload()
  await expect(student.rows()).toHaveCount(3)
})

test.describe('on an Italian device', () => {
  test.use({ locale: 'it-IT' })
  test('words and decimals are Italian @journey', async ({ student, page }) => {
    await student.start({ exams: threeExams() })
    await expect(page.getByRole('button', { name: 'Media ponderata: 27,60' })).toBeVisible()
    await expect(page.getByRole('button', { name: 'Base di laurea ponderata: 101,20' })).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'it')
    await student.tap('tab-exams')
    await expect(student.row('Fisica I')).toContainText('14 giu 2024 · 6 CFU')
  })
})

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' })
  test('the app is English', async ({ student, page }) => {
    await student.start({ exams: threeExams() })
    await expect(page.getByRole('button', { name: 'Weighted mean: 27.60' })).toBeVisible()
  })
})

test('a long name leaves the "+" in sight', async ({ student }) => {
  await student.start({ exams: threeExams(), profile: { firstName: 'a'.repeat(100) } })
  await expect(student.id('home-add-exam')).toBeInViewport({ ratio: 1 })
})
