import { csvFile as fileOf, csvRow as row, previewRow } from './support/importing'
import { anExam, detailsOf, manyExams, sampleFile, threeExams } from './support/samples'
import { expect, test } from './support/test'

const openList = (student, exams = threeExams()) => student.start({ exams, tab: 'exams' })

test('check 8: an export comes back unchanged through Replace all @journey', async ({ student, page }) => {
  const [, ...others] = threeExams()
  const exams = [anExam({ name: '=Probabilità, "A"; 🎓', notes: "'-due\nrighe" }), ...others]
  await page.clock.setFixedTime('2025-07-01T00:15:00+02:00')
  await openList(student, exams)
  const { name, bytes } = await student.download(() => student.chooseFromMenu('export'))
  expect(name).toBe('exams-2025-07-01.csv')
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])

  await student.importFile(bytes)
  await student.tap('import-replace')
  await expect(student.dialog()).toContainText('Your record of 3 exams')
  await student.tap('confirm-accept')
  await student.expectToast('3 exams imported')
  const stored = await student.stored()
  expect(stored.map(detailsOf)).toEqual(exams.map(detailsOf))
  expect(stored[0].id).not.toBe(exams[0].id)
})

test('check 9: a bad row is reported and skipped, and the mended file doubles nothing @journey', async ({
  student
}) => {
  await openList(student, [])
  await student.importFile(fileOf(row('A'), row('B', 35), row('C'), row('D')), () =>
    student.tap('empty-import')
  )
  await expect(student.id('import-valid-count')).toHaveText('3 valid rows')
  await expect(student.id('import-invalid-row')).toHaveText([/^Line 3: result out of range/])
  await student.id('import-append').dblclick()
  await expect(student.rows()).toHaveCount(3)

  await student.importFile(fileOf(row('A'), row('B', 25), row('C'), row('D')))
  await expect(student.id('import-group-same')).toContainText('Already recorded (3)')
  await student.tap('import-append')
  await expect(student.rows()).toHaveCount(4)

  await student.importFile(fileOf(row('A')))
  await previewRow(student, 'A').getByText('A', { exact: true }).click()
  await student.tap('decide-add')
  await student.tap('import-append')
  await expect(student.row('A')).toHaveCount(2)
})

test('the preview lists ignored columns', async ({ student, page }) => {
  await openList(student)
  await student.importFile(sampleFile('typed-by-hand.csv'))
  await expect(page.getByText('Ignored columns: Docente')).toBeVisible()
})

test('with no exams, Export says why it does nothing', async ({ student }) => {
  await openList(student, [])
  await student.chooseFromMenu('export')
  await student.expectToast('no exams to export')
})

test('a refused file gets its cause, and changes nothing', async ({ student }) => {
  const exams = threeExams()
  await openList(student, exams)
  await student.importFile('')
  await expect(student.id('import-refused')).toContainText('The list is empty')
  for (const [content, cause] of [
    [[0x89, 0x50, 0x4e, 0x47], 'From a PDF, select all and copy'],
    [sampleFile('open-quote.csv'), 'opened on line 3'],
    ['Ciao, come stai?', 'No exams were found'],
    [fileOf(...Array(5001).fill(row('A'))), 'more than 5,000 rows'],
    ['x'.repeat(2 * 1024 * 1024 + 1), 'larger than 2 MB']
  ]) {
    await student.importFile(content, () => student.tap('import-pick-again'))
    await expect(student.id('import-refused')).toContainText(cause)
  }
  await student.tap('import-paste')
  await expect(student.id('paste-text')).toBeVisible()
  expect(await student.stored()).toEqual(exams)
})

test('a file with no valid row shows a few bad lines, or one message for many, and cannot be imported', async ({
  student
}) => {
  await openList(student)
  await student.importFile(fileOf(row('A', 35), row('', 'x')))
  await expect(student.id('import-refused')).toContainText('no valid rows')
  await expect(student.id('import-invalid-row')).toHaveText([
    /result out of range/,
    /name missing, result not valid/
  ])
  await expect(student.id('import-append')).toBeDisabled()
  await expect(student.id('import-replace')).toBeDisabled()

  await student.id('go-back').filter({ visible: true }).click()
  await student.importFile(fileOf(...Array(80).fill(row('A', 35))))
  await expect(student.id('import-refused')).toContainText('Line 2: result out of range')
  await expect(student.id('import-columns')).toBeVisible()
  await expect(student.id('import-invalid-row')).toHaveCount(0)
})

test('Replace all names the invalid rows', async ({ student }) => {
  await openList(student)
  await student.importFile(fileOf(row('A'), row('B', 35)))
  await student.tap('import-replace')
  await expect(student.dialog()).toContainText('by 1 exam from the list.1 invalid row is left out.')
})

test('an exam that is out of the means stays so through an export', async ({ student }) => {
  await openList(student, [anExam({ grade: 24 }), anExam({ name: 'Tesi', grade: 30, inAverage: false })])
  const { bytes } = await student.download(() => student.chooseFromMenu('export'))
  await student.importFile(bytes)
  await student.tap('import-replace')
  await student.tap('confirm-accept')
  await student.expectToast('2 exams imported')
  await student.expectStats({ weightedMean: '24.00', takenCount: 2, inAverageCount: 1 })
})

test('a failed Replace all leaves the old record whole @journey', async ({ student }) => {
  const exams = threeExams()
  await openList(student, exams)
  await student.importFile(fileOf(row('A')))
  await student.breakWrites()
  await student.tap('import-replace')
  await student.tap('confirm-accept')
  await student.expectToast('Could not save')
  await expect(student.id('import-append')).toBeVisible()
  expect(await student.stored()).toEqual(exams)
})

test('an import past the record’s limit says so first', async ({ student }) => {
  await openList(student, manyExams(4999))
  await student.importFile(fileOf(row('A'), row('B')))
  await expect(student.id('import-limit')).toContainText('at most 5,000 exams, and this would make 5,001')
  await expect(student.id('import-append')).toBeDisabled()
  await student.id('import-leave-out').first().click()
  await student.tap('import-append')
  await student.expectToast('1 exam imported')
  expect(await student.stored()).toHaveLength(5000)
})

test('Replace all with more text than a record holds says so, and cannot be confirmed', async ({
  student
}) => {
  await openList(student)
  await student.importFile(fileOf(...Array(3000).fill(row('A') + 'x'.repeat(500))))
  await student.tap('import-replace')
  await expect(student.dialog()).toContainText('at most 1,900,000 bytes')
  await expect(student.id('confirm-accept')).toHaveCount(0)
})

test('a long file shows progress, and thousands of bad rows scroll', async ({ student, page }) => {
  await openList(student, [])
  await page.evaluate(() => {
    window.progress = new Set()
    new MutationObserver(() =>
      window.progress.add(document.querySelector('[role=progressbar]')?.getAttribute('aria-valuenow'))
    ).observe(document.body, { childList: true, subtree: true, attributes: true })
  })
  await student.importFile(fileOf(row('A'), ...Array(4999).fill(row('B', 35))))
  await expect(student.id('import-invalid-count')).toHaveText('4,999 invalid rows')
  expect(await page.evaluate(() => [...window.progress].some((done) => done > 0))).toBe(true)

  await expect(async () => {
    await student.id('import-lines').evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(page.getByText('Line 5001:')).toBeInViewport({ timeout: 500 })
  }).toPass({ timeout: 20_000 })
  expect(await student.id('import-invalid-row').count()).toBeLessThan(200)
})
