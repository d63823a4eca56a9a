import { threeExams } from './support/samples'
import { INSTALLED_IPHONE, posingAs } from './support/scenes/app'
import { expect, test } from './support/test'

/** Stands in for an iPhone's share sheet, which takes the files or rejects with the error of this name. */
async function startOnIphone(student, { error = null, takesFiles = true, ...device } = {}) {
  await posingAs({ ...INSTALLED_IPHONE, ...device })(student)
  await student.page.addInitScript(
    (sheet) => {
      navigator.canShare = () => sheet.takesFiles
      navigator.share = async ({ files: [file] }) => {
        window.shared = { name: file.name, type: file.type, text: await file.text() }
        if (sheet.error) throw new DOMException('Not shared', sheet.error)
      }
    },
    { error, takesFiles }
  )
  await student.start({ exams: threeExams(), tab: 'profile' })
  await student.tap('open-backups')
}

test('a backup goes to the share sheet, and counts once that has taken it', async ({ student, page }) => {
  await startOnIphone(student)
  await student.tap('backup-share')
  await expect(student.id('last-backup')).toContainText('Last backup')
  expect(await page.evaluate('shared')).toEqual({
    name: expect.stringMatching(/^exam-record-.*\.json$/),
    type: 'application/json',
    text: expect.stringContaining('Fisica I')
  })
})

for (const [outcome, error, toasts] of [
  ['closed is no error', 'AbortError', []],
  ['refused is an error', 'NotAllowedError', [/could not be exported/]]
]) {
  test(`a share sheet that is ${outcome}, and no backup`, async ({ student, page }) => {
    await startOnIphone(student, { error })
    await student.tap('backup-share')
    await page.waitForFunction('window.shared')
    expect(await student.stored('backup-log:v1')).toBeNull()
    await expect(student.id('toast')).toHaveText(toasts)
  })
}

test('a file that cannot be shared is downloaded, and the student is asked about it', async ({ student }) => {
  await startOnIphone(student, { takesFiles: false })
  await student.download(() => student.tap('backup-share'))
  await expect(student.dialog()).toContainText('Did you save or send the backup?')
  expect(await student.stored('backup-log:v1')).toBeNull()
  await student.tap('confirm-accept')
  await expect(student.id('last-backup')).toContainText('Last backup')
})

for (const [place, device] of [
  ['a tab of Safari', { standalone: false }],
  ['a Mac’s Dock', { maxTouchPoints: 0 }]
]) {
  test(`in ${place}, a backup is still a download`, async ({ student }) => {
    await startOnIphone(student, device)
    const { bytes } = await student.download(() => student.tap('backup-share'))
    expect(String(bytes)).toContain('Fisica I')
    await expect(student.id('last-backup')).toContainText('Last backup')
  })
}

test('Reset in the date picker, which returns to the default value, empties the field', async ({
  student
}) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.tap('exams-to-take')
  await student.tap('add-exam')
  await student.fill({ date: '2090-02-01' })
  await expect(student.id('clear-date')).toBeVisible()
  await student.id('field-date').fill(await student.id('field-date').evaluate((input) => input.defaultValue))
  await expect(student.id('field-date')).toHaveValue('')
  await expect(student.id('clear-date')).toBeHidden()
})
