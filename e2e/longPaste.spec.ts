import { expect, test } from './support/test'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

test('a long pasted list shows its start, is read whole, and can be cleared', async ({ student, page }) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Esame ${index}\t28\t6`)
  await student.start()
  await page.evaluate((text) => navigator.clipboard.writeText(text), ['Esame\tVoto\tCFU', ...rows].join('\n'))
  await student.tap('home-paste')
  await student.id('paste-text').press('ControlOrMeta+v')
  await expect(student.id('paste-text')).toHaveValue(/^Esame\tVoto[^]{900,1000}…$/)
  await student.tap('paste-continue')
  await student.tap('import-fill-in')
  await expect(student.id('import-valid-count')).toContainText('5,000')
  await student.id('go-back').filter({ visible: true }).click()
  await student.tap('paste-clear')
  await expect(student.id('paste-text')).toHaveValue('')
})
