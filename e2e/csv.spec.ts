import { anExam, CSV_HEADER, detailsOf, manyExams, sampleFile, threeExams } from './support/samples'
import { expect, test } from './support/test'

const row = (name, result = 28) => `${name},2024-07-01,6,${result},0,1,mandatory,`
const fileOf = (...rows) => [CSV_HEADER, ...rows].join('\n')
const openList = (student, exams = threeExams()) => student.start({ exams, tab: 'exams' })

test('check 8: an export comes back unchanged through Replace all', async ({ student, page }) => {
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

test('check 9: a bad row is reported and skipped, and the mended file doubles nothing', async ({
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
  await expect(student.id('import-skip')).toHaveText('Skip 3 exams already in your record')
  await expect(student.id('import-skip')).toBeChecked()
  await student.tap('import-append')
  await expect(student.rows()).toHaveCount(4)

  await student.importFile(fileOf(row('A')))
  await student.tap('import-skip')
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
  await expect(student.id('import-refused')).toContainText('The file is empty')
  for (const [content, cause] of [
    [[0x89, 0x50, 0x4e, 0x47], 'Workbooks and pictures cannot be imported'],
    [sampleFile('missing-columns.csv'), 'missing: date, course_year, type'],
    [sampleFile('month-first.csv'), 'month-first (06/25/2024 on line 3)'],
    [sampleFile('open-quote.csv'), 'opened on line 3'],
    [sampleFile('two-name-columns.csv'), '“Corso” and “Esame”'],
    [fileOf(row('A', 35)), 'no valid rows. Line 2: result out of range. Allowed: 18 to 30'],
    [fileOf(...Array(5001).fill(row('A'))), 'more than 5,000 rows'],
    ['x'.repeat(2 * 1024 * 1024 + 1), 'larger than 2 MB']
  ]) {
    await student.importFile(content, () => student.tap('import-pick-again'))
    await expect(student.id('import-refused')).toContainText(cause)
  }
  expect(await student.stored()).toEqual(exams)
})

test('a failed Replace all leaves the old record whole', async ({ student }) => {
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

test('an import past the record’s limit is refused', async ({ student }) => {
  await openList(student, manyExams(4999))
  await student.importFile(fileOf(row('A'), row('B')))
  await student.tap('import-append')
  await student.expectToast('at most 5,000 exams')
  expect(await student.stored()).toHaveLength(4999)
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
  await expect(student.id('import-invalid-count')).toHaveText('4999 invalid rows')
  expect(await page.evaluate(() => [...window.progress].some((done) => done > 0))).toBe(true)

  await expect(async () => {
    await student.id('import-lines').evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(page.getByText('Line 5001:')).toBeInViewport({ timeout: 500 })
  }).toPass({ timeout: 20_000 })
  expect(await student.id('import-invalid-row').count()).toBeLessThan(200)
})
