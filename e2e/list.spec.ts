import { thirdYear } from './support/graduation'
import { anExam, CSV_HEADER, manyExams, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

test('search ignores case and accents, and says when nothing matches @journey', async ({ student }) => {
  await student.start({ exams: [...threeExams(), anExam({ name: 'Probabilità (C++)' })], tab: 'exams' })
  await student.id('exam-search').fill('PROBABILITA (c++')
  await expect(student.rows()).toHaveText([/Probabilità/])
  await student.id('exam-search').fill('chimica')
  await expect(student.id('no-matches')).toHaveText(/No exams match your search/)
})

test('search takes words in any order, an apostrophe for an accent, and 1 for I', async ({ student }) => {
  await student.start({
    exams: [...threeExams(), anExam({ name: 'Probabilità e statistica' })],
    tab: 'exams'
  })
  for (const [query, found] of [
    ["probabilita'", /Probabilità/],
    ['analisi 1', /Analisi I/],
    ['stat prob', /Probabilità/]
  ]) {
    await student.id('exam-search').fill(query)
    await expect(student.rows()).toHaveText([found])
  }
})

test('a search ends when it would hide an imported exam', async ({ student }) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.id('exam-search').fill('fisica')
  await student.importFile(
    `${CSV_HEADER}\nFisica II,2025-02-01,6,28,0,2,mandatory,\nChimica,2025-02-02,6,28,0,2,mandatory,`
  )
  await student.tap('import-append')
  await expect(student.id('exam-search')).toHaveValue('')
  await expect(student.rows()).toHaveCount(5)
})

test('a swiped row closes when a search hides it, and the "+" comes back', async ({ student, page }) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.tap('exam-search')
  await student.swipe(student.row('Fisica I'), 'touch')
  await expect(student.id('add-exam')).toBeHidden()
  await page.keyboard.type('analisi')
  await expect(student.rows()).toHaveText([/Analisi I/])
  await expect(student.id('add-exam')).toBeVisible()
  await student.row('Analisi I').click()
  await expect(student.id('field-name')).toHaveValue('Analisi I')
})

test('a long list draws few rows, and the "+" leaves the last one clear', async ({ student }) => {
  await student.start({ exams: manyExams(5000), tab: 'exams' })
  await expect(student.rows().first()).toContainText('Esame 5000')
  await expect(async () => {
    await student.id('exam-list').evaluate((list) => (list.scrollTop = list.scrollHeight))
    const [last, add] = [
      await student.row('Esame 1').boundingBox({ timeout: 500 }),
      await student.id('add-exam').boundingBox()
    ]
    expect(last.y + last.height).toBeLessThanOrEqual(add.y)
  }).toPass()
  expect(await student.rows().count()).toBeLessThan(80)
})

test('the list is grouped by course year, also after a restart, until it is ordered by date again @journey', async ({
  student
}) => {
  await student.start({ exams: threeExams(), tab: 'exams' })
  await student.chooseFromMenu('group')
  const headings = ['Year 23 credits', 'Year 115 credits · mean 27.60']
  await expect(student.id('year-heading')).toHaveText(headings)
  await student.start({ tab: 'exams' })
  await expect(student.id('year-heading')).toHaveText(headings)
  await student.chooseFromMenu('group')
  await expect(student.id('year-heading')).toHaveCount(0)
  await expect(student.rows()).toHaveText([/Inglese/, /Fisica/, /Analisi/])
})

for (const [list, segment, lastId, groupsByYear] of [
  ['the list by date', 'exams-passed', 'exam-row', false],
  ['the grouped list', 'exams-passed', 'exam-row', true],
  ['the exams to take', 'exams-to-take', 'planned-row', false]
]) {
  test(`at the end of ${list}, the "+" covers no row`, async ({ student, page }) => {
    await page.setViewportSize({ width: 360, height: 640 })
    const { exams, plan } = thirdYear()
    await student.start({ exams, plan: { ...plan, groupsByYear }, tab: 'exams' })
    await student.tap(segment)
    await expect(async () => {
      await student.id('exam-list').evaluate((rows) => (rows.scrollTop = rows.scrollHeight))
      await expect(student.id(lastId).last()).toBeInViewport({ ratio: 1, timeout: 500 })
      const [last, add] = [
        await student.id(lastId).last().boundingBox(),
        await student.id('add-exam').boundingBox()
      ]
      expect(last.y + last.height).toBeLessThanOrEqual(add.y)
    }).toPass()
  })
}

test('a new search starts at its first match', async ({ student }) => {
  await student.start({ exams: manyExams(400), tab: 'exams' })
  await student.id('exam-list').evaluate((list) => (list.scrollTop = 9000))
  await expect(student.row('Esame 285')).toBeVisible()
  await student.id('exam-search').fill('esame 3')
  await expect(student.row('Esame 399')).toBeInViewport({ ratio: 1 })
})

test('check 7: Delete all needs the typed word, and keeps the profile @journey', async ({ student }) => {
  await student.start({ exams: threeExams(), profile: { firstName: 'Giulia' }, tab: 'exams' })
  await student.chooseFromMenu('delete-all')
  await expect(student.dialog()).toContainText('All 3 exams')
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-cancel')
  await expect(student.rows()).toHaveCount(3)

  await student.chooseFromMenu('delete-all')
  await expect(student.id('confirm-word')).toHaveValue('')
  await student.id('confirm-word').fill('ELIMINA')
  await expect(student.id('confirm-accept')).toBeDisabled()
  await student.id('confirm-word').fill('delete')
  await expect(student.id('confirm-accept')).toBeDisabled()
  await expect(student.id('confirm-hint')).toHaveText('Use capital letters: DELETE')
  await student.id('confirm-word').fill(' DELETE ')
  await student.tap('confirm-accept')
  await expect(student.id('no-exams')).toContainText('No exams yet')
  expect([await student.stored(), await student.stored('profile:v1')]).toEqual([[], { firstName: 'Giulia' }])
})

test('a failed Delete all leaves every exam, and a successful one withdraws Undo', async ({ student }) => {
  async function deleteAll() {
    await student.chooseFromMenu('delete-all')
    await student.id('confirm-word').fill('DELETE')
    await student.tap('confirm-accept')
  }
  await student.start({ exams: threeExams(), tab: 'exams' })
  const mend = await student.breakWrites()
  await deleteAll()
  await student.expectToast('Could not save')
  await expect(student.rows()).toHaveCount(3)

  await mend()
  await student.deleteRow(student.row('Fisica I'))
  await expect(student.id('undo-delete')).toBeVisible()
  await deleteAll()
  await expect(student.id('no-exams')).toBeVisible()
  expect(await student.id('undo-delete').count()).toBe(0)
})

test('with only damaged data left, Delete all speaks of that', async ({ student }) => {
  await student.start({ exams: '[7]', tab: 'exams' })
  await student.chooseFromMenu('delete-all')
  await expect(student.dialog()).toContainText('Delete the damaged exam data?The damaged data that was kept')
  await student.id('confirm-word').fill('DELETE')
  await student.tap('confirm-accept')
  await student.expectToast('Damaged exam data deleted')
})

test('Delete all stops asking once another tab has deleted the last exam', async ({ student, context }) => {
  await student.start({ exams: [anExam()], tab: 'exams' })
  await student.chooseFromMenu('delete-all')
  await expect(student.dialog()).toContainText('1 exam will be deleted')
  const other = new Student(await context.newPage(), student.url)
  await other.start({ tab: 'exams' })
  await other.deleteRow(other.rows())
  await expect(student.dialog()).toBeHidden()
  await other.tap('undo-delete')
  await expect(student.rows()).toHaveCount(1)
  await expect(student.dialog()).toBeHidden()
})

test.describe('in Italian', () => {
  test.use({ locale: 'it-IT' })
  test('Delete all takes ELIMINA as well as DELETE', async ({ student }) => {
    await student.start({ exams: threeExams(), tab: 'exams' })
    await student.chooseFromMenu('delete-all')
    await expect(student.dialog()).toContainText('Scrivi ELIMINA per confermare')
    await student.id('confirm-word').fill('DELETE')
    await expect(student.id('confirm-accept')).toBeEnabled()
    await student.id('confirm-word').fill('elimina')
    await expect(student.id('confirm-accept')).toBeDisabled()
    await expect(student.id('confirm-hint')).toHaveText('Scrivilo in maiuscolo: ELIMINA')
    await student.id('confirm-word').fill('ELIMINA')
    await student.tap('confirm-accept')
    await expect(student.id('no-exams')).toBeVisible()
  })
})
