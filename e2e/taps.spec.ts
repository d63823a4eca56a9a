// A tap is a press on the screen. Typing and the keyboard's return key are not counted.
import { aPlan } from '../src/__tests__/support/plans'
import { openPlanned, tellOutcome } from './support/graduation'
import { aPlannedExam, career, threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 740 } })

const withSitting = () => ({
  exams: threeExams(),
  plan: aPlan({ planned: [aPlannedExam({ name: 'Reti', credits: 9, date: '2025-12-15' })] })
})

/** Resolves to a function that gives the taps since. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0
    addEventListener('pointerdown', () => window.taps++, true)
  })
  return () => page.evaluate(() => window.taps)
}

for (const [way, start, openForm] of [
  ['its row', openPlanned, (student) => tellOutcome(student, 'Reti', 'passed')],
  [
    'its sitting on Home',
    (student, stored) => student.start(stored),
    (student) => student.tap('next-sitting').then(() => student.tap('outcome-passed'))
  ],
  [
    'a suggestion',
    (student, stored) => student.start(stored),
    (student) => student.tap('home-add-exam').then(() => student.tap('suggestion'))
  ]
]) {
  test(`three taps record a planned exam from ${way} @journey`, async ({ student, page }) => {
    await start(student, withSitting())
    const taps = await countTaps(page)
    await openForm(student)
    await expect(student.id('field-grade')).toBeFocused()
    await page.keyboard.type('27')
    await student.tap('save-exam')
    await student.expectToast('Saved: Reti')
    expect(await taps()).toBe(3)
    expect((await student.stored())[3]).toMatchObject({ credits: 9, grade: 27, date: '2025-12-15' })
    expect((await student.stored('plan:v1')).planned).toEqual([])
  })
}

test('a backlog of eight exams over two years takes two taps each, and three more', async ({
  student,
  page
}) => {
  const backlog = career()
    .filter(({ grade }) => grade)
    .slice(0, 8)
    .map(({ name, credits, grade }, index) => ({ name, credits, grade, courseYear: index < 4 ? 1 : 2 }))
  await student.start()
  const taps = await countTaps(page)
  await student.tap('add-first-exam')
  for (const [index, { name, credits, grade }] of backlog.entries()) {
    await expect(student.id('field-name')).toBeFocused()
    await expect(student.id('field-name')).toHaveValue('')
    await page.keyboard.type(name)
    await student.tap(`credits-${credits}`)
    await page.keyboard.type(String(grade))
    if (index === 4) await student.fill({ courseYear: 2 })
    await student.tap(index < 7 ? 'save-and-add' : 'save-exam')
  }
  await expect(student.rows()).toHaveCount(8)
  expect(await taps()).toBe(19)
  expect(await student.stored()).toMatchObject(backlog)
})
