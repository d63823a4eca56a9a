import { AxeBuilder } from '@axe-core/playwright'
import { layoutFaults } from './support/layoutFaults'
import { SCENES } from './support/scenes'
import { expect, test } from './support/test'

test.use({ expectedError: /Planted/ })

for (const [name, reach] of Object.entries(SCENES)) {
  test(`${name}: axe finds nothing serious`, async ({ student, page }) => {
    await reach(student)
    const { violations } = await new AxeBuilder({ page }).analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([])
    expect(await page.evaluate(layoutFaults)).toEqual([])
  })

  test.describe(() => {
    test.use({ locale: 'it-IT', viewport: { width: 320, height: 568 } })
    for (const size of ['normal', 'double']) {
      test(`${name}: nothing is clipped at 320 points, in Italian, with ${size} text`, async ({
        student,
        page
      }) => {
        if (size === 'double') await student.doubleTextSize()
        await reach(student)
        expect(await page.evaluate(layoutFaults)).toEqual([])
      })
    }
  })
}

test('the browser’s font size sets the app’s', async ({ student }) => {
  await student.doubleTextSize()
  await student.start()
  await expect(student.id('stat-takenCount')).toHaveCSS('font-size', '42px')
})

test('in a desktop browser the app stands in a centred column', async ({ student, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await student.start()
  expect(await student.id('home').boundingBox()).toMatchObject({ x: 380, width: 520 })
})
