import { csvFile, csvRow, paste, previewRow } from './support/importing'
import { anExam, sampleFile, threeExams } from './support/samples'
import { expect, test } from './support/test'

const LISTS = JSON.parse(sampleFile('lists/expected.json'))

const aPlanned = (id, name) => ({ id, name, credits: 9, graded: true, grade: null, lode: false })

for (const [name, { args, exams, notPassed, invalidLines, statistics }] of Object.entries(LISTS)) {
  test(`pasting ${name} gives its exams`, async ({ student }) => {
    await student.start({ tab: 'exams' })
    await paste(student, sampleFile(`lists/${name}`))
    if (args.includes('--credits')) await student.tap('credits-6')
    if (name !== 'own-sheet.csv') await student.tap('import-fill-in')
    await expect(student.id('import-effect')).toContainText(`→ ${statistics.weightedMean}`)
    await expect(student.id('import-effect')).toContainText(`→ ${statistics.totalCredits}`)
    await expect(student.id('import-invalid-row')).toContainText(invalidLines.map((line) => `Line ${line}:`))
    await expect(student.id('import-not-passed-row')).toContainText(notPassed)
    await student.tap('import-append')
    await expect(student.rows()).toHaveCount(exams.length)
    expect(await student.stored()).toMatchObject(exams)
    await student.expectStats(statistics)
  })
}

test('a clean file asks nothing, and its import can be undone', async ({ student }) => {
  const exams = [anExam({ name: 'Reti' })]
  await student.start({ exams, tab: 'exams' })
  await student.importFile(sampleFile('clean.csv'))
  await expect(student.id('import-row')).toHaveCount(4)
  await expect(student.id('import-question').or(student.id('import-fill-in'))).toHaveCount(0)
  await student.tap('import-append')
  await expect(student.rows()).toHaveCount(5)
  await student.tap('undo-delete')
  await expect(student.rows()).toHaveCount(1)
  expect(await student.stored()).toEqual(exams)
})

for (const [text, answer, exams] of [
  [sampleFile('month-first.csv'), 'monthFirst', [{ date: '2024-02-12' }, { date: '2024-06-25' }]],
  [sampleFile('ditto-marks.csv'), 'rows', [{ name: 'Fisica' }, { name: 'Chimica' }]],
  ['Esame;Data;CFU;Voto;Esito;Anno;Tipo\nReti;1/2/2024;6;28;Superato;1;altro', 'result-3', [{ grade: 28 }]]
]) {
  test(`an open question holds the import back until the answer ${answer}`, async ({ student }) => {
    await student.start({ tab: 'exams' })
    await student.importFile(text)
    await expect(student.id('import-question')).toBeVisible()
    await expect(student.id('import-append')).toBeDisabled()
    await student.tap(`answer-${answer}`)
    await student.tap('import-append')
    await expect(student.rows()).toHaveCount(exams.length)
    expect(await student.stored()).toMatchObject(exams)
  })
}

test('the proposed values and a column’s meaning can be changed, and the credits must be given', async ({
  student
}) => {
  await student.start({ tab: 'exams' })
  await paste(student, 'Esame;Voto;Docente\nReti;33;Rossi')
  await student.tap('import-fill-in')
  await expect(student.id('error-credits')).toBeVisible()
  await student.tap('import-fill-change')
  await student.fill({ credits: 8, date: '2024-06-03', courseYear: 2, examType: 'elective' })
  await student.tap('import-fill-in')
  await student.tap('answer-lode')
  await student.tap('import-columns')
  await student.tap('import-column-2')
  await student.tap('meaning-notes')
  await student.tap('import-append')
  await expect(student.rows()).toHaveCount(1)
  expect(await student.stored()).toMatchObject([
    {
      credits: 8,
      date: '2024-06-03',
      courseYear: 2,
      examType: 'elective',
      grade: 30,
      lode: true,
      notes: 'Rossi'
    }
  ])
})

test('rows are mended and left out on the spot, and Back loses no mend unasked', async ({
  student,
  page
}) => {
  await student.start({ tab: 'exams' })
  await student.importFile(csvFile(csvRow('Reti', 35), csvRow('Logica', 20), csvRow('Ottica', 18)))
  await student.tap('import-invalid-row')
  await expect(student.id('error-grade')).toBeVisible()
  await student.fill({ grade: 25 })
  await student.tap('save-exam')
  await expect(student.id('import-invalid-row')).toHaveCount(0)

  await previewRow(student, 'Logica').getByText('Logica').click()
  await expect(student.id('field-name')).toHaveValue('Logica')
  await page.goBack()
  await expect(student.id('field-name')).toBeHidden()
  await page.goBack()
  await student.tap('confirm-cancel')

  await previewRow(student, 'Ottica').getByTestId('import-leave-out').click()
  await expect(student.id('import-effect')).toContainText('→ 22.50')
  await student.tap('import-append')
  await expect(student.rows()).toHaveCount(2)
  expect(await student.stored()).toMatchObject([{ name: 'Reti', grade: 25 }, { name: 'Logica' }])
})

test('a corrected grade shows what differs, and Update keeps the note', async ({ student }) => {
  const [first, ...others] = threeExams()
  await student.start({ exams: [{ ...first, notes: 'Orale' }, ...others], tab: 'exams' })
  await paste(student, 'Esame;Data;CFU;Voto\nANALISI 1;12/2/2024;9;29\nFisica I;14/6/2024;6;24')
  await student.tap('import-fill-in')
  await expect(student.id('import-remark')).toHaveText('result: 30L → 29')
  await student.tap('decide-update')
  await student.tap('import-append')
  await student.expectToast('1 exam updated')
  expect(await student.stored()).toMatchObject([
    { id: first.id, name: 'Analisi I', grade: 29, lode: false, notes: 'Orale' },
    ...others
  ])
})

test('a pass leaves the plan, what is not passed joins it, and the course’s mean leads', async ({
  student
}) => {
  const plan = {
    rules: { mean: 'arithmetic' },
    planned: [aPlanned('algebra', 'Algebra lineare'), aPlanned('reti', 'Reti')]
  }
  await student.start({ plan, tab: 'exams' })
  await paste(student, sampleFile('lists/esse3-two-lines.txt'))
  await student.tap('import-fill-in')
  await expect(student.id('import-effect')).toContainText('Arithmetic mean— → 27.00')
  await expect(student.id('import-plan')).toContainText('Add 1 exam to my plan')
  await student.tap('import-plan')
  await student.tap('import-append')
  await student.expectToast('3 exams imported, 1 added to your plan')
  expect((await student.stored())[0].id).toBe('algebra')
  expect((await student.stored('plan:v1')).planned).toMatchObject([
    { id: 'reti' },
    { name: 'SISTEMI OPERATIVI', credits: 9 }
  ])
})

test('pasted text is kept for editing, and is not dropped without a question', async ({ student }) => {
  await student.start({ tab: 'exams' })
  await paste(student, 'Analisi 28 9')
  await student.tap('import-edit-text')
  await expect(student.id('paste-text')).toHaveValue('Analisi 28 9')
  await student.id('go-back').filter({ visible: true }).click()
  await expect(student.dialog()).toContainText('Discard')
})
