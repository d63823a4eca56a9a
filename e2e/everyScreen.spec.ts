import { AxeBuilder } from '@axe-core/playwright'
import { layoutFaults } from './support/layoutFaults'
import { SCENES } from './support/scenes'
import { expect, test } from './support/test'

test.use({ expectedError: /Planted/ })

// Axe judges the contrast of nothing that lies under another element, even the transparent layer that holds the toasts.
const WITHOUT_TOAST_LAYER = `
  div:has(> div > [data-testid=toastAnimatedContainer]) { visibility: hidden }
  [data-testid=toast] { visibility: visible }`

async function seriousViolations(page) {
  await page.addStyleTag({ content: WITHOUT_TOAST_LAYER })
  // The app has no frames, for which alone axe would open a second page.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] })
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
}

const SMALL_PHONE = { width: 320, height: 568 }

// The app reads its language, width and text size once, as it starts, so each text size needs a visit of its own.
test.describe('at 320 points, in Italian', () => {
  // Axe judges the contrast only of what is in sight.
  test.use({ locale: 'it-IT', viewport: { ...SMALL_PHONE, height: 1200 } })

  for (const [name, reach] of Object.entries(SCENES)) {
    test(`${name}: nothing is clipped, and axe finds nothing serious`, async ({ student, page }) => {
      await reach(student)
      // At this height too, since a menu closes when the window changes.
      expect.soft(await page.evaluate(layoutFaults)).toEqual([])
      expect.soft(await seriousViolations(page)).toEqual([])
      await shrinkToSmallPhone(page)
      expect(await page.evaluate(layoutFaults)).toEqual([])
    })

    test(`${name}: nothing is clipped with double text`, async ({ student, page }) => {
      await page.setViewportSize(SMALL_PHONE)
      await student.doubleTextSize()
      await reach(student)
      expect(await page.evaluate(layoutFaults)).toEqual([])
    })
  }

  test('the checks find planted faults', async ({ student, page }) => {
    await SCENES.profile(student)
    await student.id('field-firstName').evaluate((field) =>
      field.parentElement.insertAdjacentHTML(
        'afterend',
        `<div style="color: #ccc">Pallido</div>
         <div style="width: 10vh; overflow: hidden">Tagliatissimo</div>
         <div role="button" data-testid="tiny" style="width: 20px; height: 20px"></div>`
      )
    )
    expect(await page.evaluate(layoutFaults)).toEqual(['tiny is 20×20'])
    expect(await seriousViolations(page)).toEqual([
      expect.stringMatching(/^aria-command-name/),
      expect.stringMatching(/^color-contrast.*Pallido/)
    ])
    await shrinkToSmallPhone(page)
    expect(await page.evaluate(layoutFaults)).toContain('"Tagliatissimo" is cut off')
  })
})

async function shrinkToSmallPhone(page) {
  await page.setViewportSize(SMALL_PHONE)
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))))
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
