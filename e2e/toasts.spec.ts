import { threeExams } from './support/samples'
import { expect, test } from './support/test'

test.use({ viewport: { width: 360, height: 640 } })

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

/** The controls in sight that the toast lies over. */
const coveredControls = (student) =>
  student.id('toast').evaluate((toast) => {
    const { left, right, top, bottom } = toast.getBoundingClientRect()
    const covered = new Set()
    for (let x = left; x < right; x += 4) {
      for (let y = top; y < bottom; y += 4)
        covered.add(document.elementFromPoint(x, y)?.closest('button, input, [role=button]'))
    }
    return [...covered].filter(Boolean).map((control) => control.outerHTML)
  })

test('a toast names its exam, and covers no control on the form, the list or Home', async ({ student }) => {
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
