import { aDeadline } from '../src/__tests__/support/builders'
import { aPlan } from '../src/__tests__/support/plans'
import { anExam, aPlannedExam, RICONOSCIUTO, threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })
test.beforeEach(({ page }) => page.clock.install({ time: new Date('2025-08-09T22:00+02:00') }))

const deadlines = async (student) => (await student.stored('plan:v1')).deadlines

test('a deadline starts from the no-tax area, counts its days alone, and is deleted with Undo @journey', async ({
  student
}) => {
  const exams = [
    ...threeExams(),
    anExam({ name: 'Erasmus', date: '2025-03-01', credits: 12, ...RICONOSCIUTO })
  ]
  const planned = [aPlannedExam({ date: '2025-08-10' }), aPlannedExam({ date: '2025-08-11' })]
  await student.start({ exams, plan: aPlan({ planned }), tab: 'profile' })
  await student.tap('profile-deadlines')
  await student.tap('add-deadline')
  await student.tap('start-noTaxArea')
  await student.fill({ credits: 401, from: '2025-08-11' })
  await student.tap('save-deadline')
  await expect(student.id('error-credits')).toContainText('1 to 400')
  await expect(student.id('error-from')).toContainText('cannot be after the last')
  await student.tap('start-noTaxArea')
  await student.fill({ credits: 20 })
  await student.tap('save-deadline')

  await expect(student.id('deadline')).toContainText('No-tax areaFrom 11 Aug 2024 to 10 Aug 2025')
  await expect(student.id('deadline-earned')).toHaveText('3')
  await expect(student.id('deadline-cover')).toContainText('worth 6 credits, which would leave 11 missing')
  await student.tap('edit-deadline')
  await student.tap('field-countsRecognised')
  await student.tap('save-deadline')
  await expect(student.id('deadline-earned')).toHaveText('15')
  await expect(student.id('deadline-cover')).toContainText('would be enough')

  const before = await deadlines(student)
  await student.tap('edit-deadline')
  await student.tap('delete-deadline')
  await expect(student.id('no-deadlines')).toBeVisible()
  await student.id('undo-delete').filter({ visible: true }).click()
  await expect(student.id('deadline-earned')).toHaveText('15')
  expect(await deadlines(student)).toEqual(before)
})

test('a wrong date is mended from the list of exams, which leads back to the deadline', async ({
  student
}) => {
  const plan = aPlan({ deadlines: [aDeadline({ credits: 9, from: '2024-08-11' })] })
  await student.start({ exams: threeExams(), plan })
  await student.tap('open-deadlines')
  await student.tap('deadline-exams')
  await expect(student.id('counted-exam')).toHaveText([/Inglese B220 Jan 2025/])
  await student.id('uncounted-exam').filter({ hasText: 'Fisica' }).click()
  await student.fill({ date: '2024-08-11' })
  await student.tap('save-exam')
  await expect(student.id('deadline-standing')).toHaveText('Met · tomorrow is the last day')
  await student.tap('go-back')
  await expect(student.id('open-deadlines')).toBeHidden()
})

test('Home follows the nearest deadline that is not met, through its last day', async ({ student, page }) => {
  const plan = aPlan({
    deadlines: [
      aDeadline({ name: 'Year block', credits: 40, by: '2025-11-30' }),
      aDeadline({ name: 'Met', credits: 18, by: '2025-08-09' }),
      aDeadline({ name: 'Scholarship', credits: 25 })
    ]
  })
  await student.start({ exams: threeExams(), plan, profile: { requiredCredits: 180 } })
  await expect(student.id('open-deadlines')).toContainText(
    'Scholarship7 credits missing · tomorrow is the last day'
  )
  await page.clock.fastForward('02:01:00')
  await expect(student.id('next-deadline')).toContainText('today is the last day')
  await page.clock.fastForward('24:00:00')
  await expect(student.id('open-deadlines')).toContainText('Year block22 credits missing · 111 days left')
  await student.tap('open-deadlines')
  await expect(student.id('deadline-standing')).toHaveText([/^22/, 'Over, with 7 credits missing', 'Met'])
})

test('a deadline that passes unmet stays on Home until it is dismissed @journey', async ({
  student,
  page
}) => {
  await student.start({
    exams: threeExams(),
    plan: aPlan({ deadlines: [aDeadline({ name: 'Scholarship', credits: 25 })] })
  })
  await expect(student.id('missed-deadline')).toBeHidden()
  await page.clock.fastForward('26:01:00')
  await expect(student.id('missed-deadline')).toContainText('ScholarshipOver, with 7 credits missing')
  await student.restart()
  await student.tap('dismiss-deadline')
  await expect(student.id('missed-deadline')).toBeHidden()
  await student.restart()
  await expect(student.id('missed-deadline')).toBeHidden()
  await student.tap('tab-profile')
  await student.tap('profile-deadlines')
  await expect(student.id('deadline-standing')).toHaveText('Over, with 7 credits missing')
})

test('“I have graduated” shows the mark on Home, and stops the countdowns @journey', async ({ student }) => {
  const plan = aPlan({
    deadlines: [aDeadline({ by: '2025-11-30' })],
    planned: [aPlannedExam({ date: '2025-09-10' })]
  })
  await student.start({ exams: threeExams(), plan, profile: { requiredCredits: 18 } })
  await expect(student.id('next-deadline')).toContainText('days left')
  await student.tap('home-graduated')
  await student.fill({ mark: 110, lode: true })
  await student.tap('save-finish')
  await expect(student.id('final-mark')).toHaveText('110 e lode')
  await expect(student.id('home-next-degree')).toBeVisible()
  for (const id of ['next-deadline', 'next-sitting', 'open-graduation', 'home-graduated'])
    await expect(student.id(id)).toBeHidden()
  await student.tap('tab-profile')
  await student.tap('profile-deadlines')
  await expect(student.id('deadline-standing')).toHaveText('12 credits missing')
})

test('twenty deadlines are the most', async ({ student }) => {
  await student.start({ plan: aPlan({ deadlines: Array.from({ length: 20 }, () => aDeadline()) }) })
  await student.tap('open-deadlines')
  await expect(student.id('deadlines-full')).toContainText('20 deadlines')
  await expect(student.id('add-deadline')).toBeHidden()
})

test('a sitting that is over is not called planned', async ({ student }) => {
  const plan = aPlan({
    deadlines: [aDeadline({ credits: 6 })],
    planned: [aPlannedExam({ date: '2025-07-25' })]
  })
  await student.start({ plan })
  await student.tap('open-deadlines')
  await expect(student.id('deadline-cover')).toContainText(
    'The sittings with no outcome yet are worth 6 credits'
  )
})
