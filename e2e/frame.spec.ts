import { manyExams, threeExams } from './support/samples'
import { expect, test } from './support/test'

test('Save stays above a keyboard that covers the page, as Safari’s does', async ({ student, page }) => {
  const setViewport = (height, scale) =>
    page.evaluate(
      (values) => {
        for (const [name, value] of Object.entries(values))
          Object.defineProperty(visualViewport, name, { value, configurable: true })
        visualViewport.dispatchEvent(new Event('resize'))
      },
      { height, scale }
    )
  const footOf = async (testId) =>
    student.id(testId).evaluate((element) => element.getBoundingClientRect().bottom)

  await student.start()
  await student.tap('add-first-exam')
  const resting = await footOf('save-exam')
  await student.unfold()
  await student.id('field-notes').focus()
  await setViewport(500, 1)
  expect(await footOf('save-exam')).toBe(resting - (844 - 500))
  await expect(student.id('field-notes')).toBeInViewport({ ratio: 1 })

  // A pinch, with the keyboard gone.
  await setViewport(422, 2)
  expect(await footOf('save-exam')).toBe(resting)
})

test('the tabs and Save stay clear of a home bar and a notch', async ({ student, page }) => {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { left: 30, right: 20, bottom: 34 } })
  await student.start()
  // Chromium reports these insets to any page, and iOS only to one that asks.
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /viewport-fit=cover/)

  async function expectClear(testId) {
    const { x, y, width, height } = await student.id(testId).boundingBox()
    expect(Math.min(x - 30, 390 - 20 - (x + width), 844 - 34 - (y + height)), testId).toBeGreaterThanOrEqual(
      0
    )
  }
  await expectClear('tab-home')
  await expectClear('tab-profile')
  await student.tap('add-first-exam')
  await expectClear('save-exam')
})

test('a covered list is out of the keyboard’s reach, and keeps its place', async ({ student, page }) => {
  await student.start({ exams: manyExams(40), tab: 'exams' })
  const scrollTop = () => student.id('exam-list').evaluate((list) => list.scrollTop)
  const takesFocus = () =>
    student.id('exam-search').evaluate((input) => (input.focus(), input.matches(':focus')))
  await student.id('exam-list').hover()
  await page.mouse.wheel(0, 300)
  await expect.poll(scrollTop).toBe(300)

  for (const [cover, uncover] of [
    ['tab-charts', 'tab-exams'],
    ['add-exam', 'go-back']
  ]) {
    await student.tap(cover)
    expect(await takesFocus()).toBe(false)
    await student.tap(uncover)
    expect([await takesFocus(), await scrollTop()]).toEqual([true, 300])
  }
})

test.describe('an error in one screen', () => {
  test.use({ expectedError: /Planted/ })

  test('leaves the other tabs, and a way to try again', async ({ student, page }) => {
    await student.start({ exams: threeExams() })
    const mend = await student.plantError()
    await student.tap('tab-exams')
    await expect(student.id('crash')).toContainText('Something went wrong')
    await student.expectStats({ takenCount: 3 })
    await mend()
    await student.tap('tab-exams')
    await page.getByRole('button', { name: 'Try again' }).click()
    await expect(student.rows()).toHaveCount(3)
  })

  test('leaves a way back from the form', async ({ student }) => {
    await student.start()
    await student.plantError()
    await student.tap('add-first-exam')
    await student.id('crash').getByRole('button', { name: 'Back' }).click()
    await expect(student.id('add-first-exam')).toBeVisible()
  })
})
