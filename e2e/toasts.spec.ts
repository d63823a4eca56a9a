import { threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

/** The titles and pinned controls that the toast lies over. What is in a list or a form can be scrolled clear of it. */
const coveredControls = (student) =>
  student.id('toast').evaluate((toast) => {
    const { left, right, top, bottom } = toast.getBoundingClientRect()
    const covered = new Set()
    for (let x = left; x < right; x += 4) {
      for (let y = top; y < bottom; y += 4)
        covered.add(document.elementFromPoint(x, y)?.closest('button, input, [role=button], h1'))
    }
    const scrolls = (element) =>
      !!element && (getComputedStyle(element).overflowY === 'auto' || scrolls(element.parentElement))
    return [...covered].filter((control) => control && !scrolls(control)).map((control) => control.outerHTML)
  })

test('a toast names its exam, and covers no pinned control or title on the form, the list or Home @journey', async ({
  student
}) => {
  async function expectClear(text) {
    await student.expectToast(text)
    await expect(student.id('toast')).toBeInViewport({ ratio: 1 })
    await expect.poll(() => coveredControls(student), { timeout: 2000 }).toEqual([])
  }
  await student.start({ exams: threeExams() })
  await student.tap('home-add-exam')
  await student.fill(CHIMICA)
  await student.tap('save-and-add')
  await expectClear('Saved: Chimica')

  const mend = await student.breakWrites()
  await student.fill({ ...CHIMICA, name: 'Diritto '.repeat(14) })
  await student.tap('save-exam')
  await expectClear('Could not save')
  await mend()
  await student.tap('save-exam')
  await expectClear('Weighted mean')

  await student.deleteRow(student.row('Chimica'))
  await student.tap('tab-home')
  await student.tap('undo-delete')
  await expectClear('Restored: Chimica')
})

test('a toast goes with the next action', async ({ student, page }) => {
  const expectGone = async () => expect(await student.id('toast').count()).toBe(0)
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.deleteRow(student.row('Fisica I'))
  await student.tap('undo-delete')
  await student.expectToast('Restored')
  await student.longPress(student.row('Analisi I'))
  await expectGone()
  await student.tap('confirm-accept')

  await student.tap('add-exam')
  await student.fill(CHIMICA)
  await student.tap('save-and-add')
  await student.expectToast('Saved')
  await page.keyboard.type('B')
  await expectGone()
})

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false]
]) {
  test(`with motion set to ${reducedMotion}, the sign for a 30L ${moves ? 'springs' : 'stands still'}`, async ({
    student,
    page
  }) => {
    await page.emulateMedia({ reducedMotion })
    await student.start({ exams: threeExams() })
    await student.addExam(CHIMICA)
    await student.expectToast('Saved: Chimica')
    await expect(student.id('lode-celebration')).toBeHidden()

    await page.evaluate(() => {
      window.transforms = new Set()
      new MutationObserver(() => {
        const sign = document.querySelector('[data-testid=lode-celebration]')
        if (sign) window.transforms.add(sign.style.transform)
      }).observe(document, { attributes: true, childList: true, subtree: true })
    })
    await student.addExam({ name: 'Logica', credits: 6, grade: 30, lode: true })
    await student.expectToast('30 e lode, well done!')
    await expect(student.id('lode-celebration')).toBeHidden()
    const poses = await page.evaluate(() => window.transforms.size)
    if (moves) expect(poses).toBeGreaterThan(1)
    else expect(poses).toBe(1)
  })
}
