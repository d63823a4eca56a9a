import { anExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

async function editFisica(student, exams = threeExams()) {
  await student.start({ exams, tab: 'exams' })
  await student.row('Fisica I').click()
}

test('check 5: an edit updates the statistics, and keeps id and createdAt @journey', async ({ student }) => {
  const exams = threeExams()
  await editFisica(student, exams)
  await expect(student.id('field-grade')).toHaveValue('24')
  await expect(student.id('duplicate-warning')).toBeHidden()
  await student.fill({ grade: 27 })
  await expect(student.id('grade-effect')).toContainText('27.60 → 28.80')
  await student.tap('save-exam')
  await student.expectStats({ weightedMean: '28.80', takenCount: 3 })
  expect((await student.stored())[1]).toEqual({ ...exams[1], grade: 27, updatedAt: expect.any(String) })
})

test('taking a grade away shows that the mean moves', async ({ student }) => {
  await editFisica(student)
  await student.fill({ resultKind: 'idoneita' })
  await expect(student.id('grade-effect')).toContainText('27.60 → 30.00')
})

test('a stray tap on Idoneità leaves an exam switched out of the average', async ({ student }) => {
  await editFisica(student, [anExam({ name: 'Fisica I', inAverage: false })])
  await student.fill({ resultKind: 'idoneita' })
  await student.fill({ resultKind: 'grade', grade: 27 })
  await student.tap('save-exam')
  await expect(student.rows()).toHaveText([/Not in average27$/])

  await student.row('Fisica I').click()
  await student.fill({ resultKind: 'idoneita' })
  await expect(student.id('form-more')).toHaveText(/Year 1 · Mandatory\W*$/)
  await student.tap('save-exam')
  await expect(student.rows()).toHaveText([/Idoneo$/])
  expect((await student.stored())[0]).not.toHaveProperty('inAverage')
})

test('one of two modules does not point at the other, and warns only of the same date', async ({
  student
}) => {
  await student.start({ exams: [anExam(), anExam({ date: '2024-06-14' })], tab: 'exams' })
  await student.rows().first().click()
  await expect(student.id('field-date')).toHaveValue('2024-06-14')
  await expect(student.id('duplicate-warning')).toBeHidden()
  await student.fill({ date: '2024-02-12' })
  await expect(student.id('duplicate-warning')).toContainText('already have this exam on this date')
  await expect(student.id('link-replace')).toBeHidden()
})

test('an exam can be edited after the clock moves back past its date', async ({ student }) => {
  await editFisica(student, [anExam({ name: 'Fisica I', date: '2099-01-01' })])
  await student.fill({ grade: 19 })
  await student.tap('save-exam')
  await student.expectToast('19.00')
})

test('deleting from a changed form asks once @journey', async ({ student }) => {
  await editFisica(student)
  await student.fill({ name: 'Fisica generale' })
  await student.tap('delete-exam')
  await expect(student.dialog()).toContainText('Fisica I')
  await student.tap('confirm-accept')
  await expect(student.id('undo-delete')).toBeVisible()
  await expect(student.dialog()).toBeHidden()
  await expect(student.rows()).toHaveText([/Inglese/, /Analisi/])
})

test('the browser’s Forward to a deleted exam says that it is gone', async ({ student, page }) => {
  await editFisica(student)
  await page.goBack()
  await student.deleteRow(student.row('Fisica I'))
  await expect(student.rows()).toHaveCount(2)
  await page.goForward()
  await expect(student.id('exam-gone')).toBeVisible()
})

test('saving an exam that is already gone says so', async ({ student, page }) => {
  await editFisica(student)
  await student.fill({ grade: 27 })
  await page.evaluate(() => localStorage.setItem('exams:v1', '[]'))
  await student.tap('save-exam')
  await student.expectToast('no longer in your record')
  await expect(student.id('grade-effect')).toContainText('no longer in your record')
  await expect(student.id('field-grade')).toHaveValue('27')
  expect(await student.stored()).toEqual([])
})
