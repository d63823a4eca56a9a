import { csvFile, csvRow, paste, previewRow } from './support/importing'
import { anExam, aPlannedExam, sampleFile } from './support/samples'
import { expect, test } from './support/test'

const LISTS = Object.entries(JSON.parse(sampleFile('lists/expected.json'))).filter(
  ([, { refused }]) => !refused
)
const PARTS = 3

for (let part = 0; part < PARTS; part++) {
  test(`each sample list gives its exams when pasted, part ${part + 1}`, async ({ student, page }) => {
    await page.setViewportSize({ width: 390, height: 1400 })
    await student.start({ tab: 'exams' })
    for (const [name, { args, exams, notPassed, invalidLines, statistics }] of LISTS.filter(
      (_, index) => index % PARTS === part
    )) {
      await test.step(name, async () => {
        await paste(student, sampleFile(`lists/${name}`))
        await expect(student.id('import-columns')).toBeVisible()
        if (args.includes('--credits')) await student.tap('credits-6')
        if (exams.some(({ date }) => !date)) await student.tap('import-fill-in')
        await expect(student.id('import-effect')).toContainText(`→ ${statistics.weightedMean}`)
        await expect(student.id('import-effect')).toContainText(`→ ${statistics.totalCredits}`)
        await expect(student.id('import-invalid-row')).toHaveText(
          invalidLines.map((line) => new RegExp(`^Line ${line}:`))
        )
        await expect(student.id('import-not-passed-row')).toHaveText(
          notPassed.map((exam) => new RegExp(`^${exam}`))
        )
        await student.tap('import-append')
        await expect(student.rows()).toHaveCount(exams.length)
        expect(await student.stored()).toMatchObject(exams)
        await student.tap('undo-delete')
        await expect(student.rows()).toHaveCount(0)
      })
    }
  })
}

test('a portal’s table opens on its exams and its mean, with Append ready @journey', async ({
  student,
  page
}) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await student.start({ tab: 'exams' })
  await paste(student, sampleFile('lists/esse3-one-line.txt'))
  for (const shown of ['import-effect', 'import-plan', 'import-row'])
    await expect(student.id(shown).first()).toBeInViewport({ ratio: 0.9 })
  await expect(student.id('import-filled')).toContainText('Mandatory')
  await expect(student.id('import-append')).toBeEnabled()
  for (const absent of ['import-fill-in', 'import-invalid-count', 'import-replace'])
    await expect(student.id(absent)).toHaveCount(0)

  await student.tap('import-filled')
  await student.fill({ examType: 'elective' })
  await expect(student.id('import-append')).toBeDisabled()
  await student.tap('import-fill-in')
  await student.tap('import-append')
  await student.expectToast('3 exams imported')
  expect((await student.stored())[0].examType).toBe('elective')
})

test('a certificate’s marked grades are asked about, and its printed figures compared', async ({
  student
}) => {
  await student.start({ tab: 'exams' })
  await paste(student, 'BOTANICA 12/02/2024 28/30 6\nZOOLOGIA (*) 03/07/2024 24/30 9\nMedia ponderata 28,00')
  await expect(student.id('import-append')).toBeDisabled()
  await student.tap('answer-inAverage')
  await expect(student.id('import-printed-warning')).toContainText(
    '25.60 from these rows, but 28,00 on line 3'
  )
  await expect(student.id('import-append')).toBeEnabled()
  await student.tap('answer-outOfAverage')
  await expect(student.id('import-printed')).toHaveText('Weighted mean: 28.00, as the text says.')
  await student.tap('import-append')
  await student.expectToast('2 exams imported')
  expect(await student.stored()).toMatchObject([{ grade: 28 }, { grade: 24, inAverage: false }])
})

test('a note’s unclear rows hold Append back until each is confirmed, corrected or left out @journey', async ({
  student
}) => {
  const rowToCheck = (name) => student.id('import-check-row').filter({ hasText: name })
  const note = [
    'Analisi 28 9 cfu',
    'Linguistica 6 cfu 25 (prof severo)',
    "Anatomia (12 cfu) 27 gen '25",
    'Idraulica - 9 CFU - scritto 22',
    'Inglese 3 cfu ok',
    'Aula studio 6 cfu 21'
  ]
  await student.start({ tab: 'exams' })
  await paste(student, note.join('\n'))
  await student.tap('import-fill-in')
  await expect(student.id('import-unanswered')).toContainText('5 questions')
  await student.tap('import-confirm-all')
  await expect(student.id('import-check-row')).toHaveCount(3)
  await rowToCheck('Idraulica').getByTestId('check-notPassed').click()
  await rowToCheck('Aula').getByTestId('import-leave-out').click()
  await expect(student.id('import-append')).toBeDisabled()
  await rowToCheck('Inglese').getByTestId('check-passed').click()
  await student.fill({ resultKind: 'idoneita' })
  await student.tap('save-exam')
  await student.tap('import-append')
  await student.expectToast('4 exams imported')
  await expect(student.rows().filter({ hasText: 'No date' })).toHaveCount(4)
  expect(await student.stored()).toMatchObject([
    { name: 'Analisi', grade: 28, dateUnknown: true },
    { name: 'Linguistica', grade: 25, notes: 'prof severo' },
    { name: 'Anatomia', grade: 27 },
    { name: 'Inglese', resultKind: 'idoneita' }
  ])
})

test('a row that is answered as out of the average stays so through an edit', async ({ student }) => {
  await student.start({ tab: 'exams' })
  await paste(student, 'Analisi 28 9 cfu\nTedesco 6 cfu 30 non fa media')
  await student.tap('import-fill-in')
  await student.tap('check-outOfAverage')
  await student.id('import-row').getByText('Tedesco').click()
  await student.fill({ name: 'Tedesco B1' })
  await student.tap('save-exam')
  await student.tap('import-append')
  await student.expectToast('2 exams imported')
  expect(await student.stored()).toMatchObject([
    { grade: 28 },
    { name: 'Tedesco B1', grade: 30, inAverage: false }
  ])
})

test('cards that are read in another order lose what was chosen by line, and say so', async ({ student }) => {
  await student.start({ tab: 'exams' })
  await paste(student, '28\nAnalisi 1\n9 CFU\n30L\nFisica\n6 CFU')
  await student.tap('answer-nameFirst')
  await student.id('import-waiting-row').getByText('Analisi 1').click()
  await student.fill({ name: 'Ottica' })
  await student.tap('save-exam')
  await student.tap('answer-valuesFirst')
  await student.expectToast('without your changes')
  await student.tap('answer-nameFirst')
  await expect(student.id('import-waiting-row')).toContainText(['Analisi 1'])
  await student.tap('answer-valuesFirst')
  await student.tap('import-fill-in')
  await student.tap('import-append')
  await student.expectToast('2 exams imported')
  expect(await student.stored()).toMatchObject([
    { name: 'Analisi 1', grade: 28 },
    { name: 'Fisica', grade: 30 }
  ])
})

test('a clean file asks nothing, and its import can be undone @journey', async ({ student }) => {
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
  ['Esame;Data;CFU;Voto;Voto\nReti;1/2/2024;6;28;24', 'result-4', [{ grade: 24 }]]
]) {
  test(`an open question holds the import back until the answer ${answer}`, async ({ student }) => {
    await student.start({ tab: 'exams' })
    await student.importFile(text)
    await expect(student.id('import-question')).toBeVisible()
    await expect(student.id('import-append')).toBeDisabled()
    await expect(student.id('import-invalid-row')).toHaveCount(0)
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
  await student.tap('answer-lode')
  await expect(student.id('import-waiting-row')).toContainText('RetiNo date · No credits30L')
  await expect(student.id('import-append')).toBeDisabled()
  await student.tap('import-fill-in')
  await expect(student.id('error-credits')).toBeVisible()
  await student.tap('import-fill-change')
  await student.fill({ credits: 8, date: '2024-06-03', courseYear: 2, examType: 'elective' })
  await student.tap('import-fill-in')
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

test('rows are corrected and left out on the spot, and Back loses no edit unasked', async ({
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

test('a corrected row keeps its lode, and follows its own date and the values filled in later', async ({
  student
}) => {
  await student.start({ tab: 'exams' })
  await paste(student, 'Esame;Data;CFU;Voto\nLogica;1/2/2023;6;20\nReti;1/2/2025;60;30L\nOttica;;6;18')
  await expect(student.id('import-missing')).toContainText('The exam on line 4 has no date.')
  await student.tap('import-invalid-row')
  await student.fill({ credits: 6 })
  await student.tap('save-exam')
  await student.tap('import-fill-change')
  await student.fill({ date: '2024-03-01', examType: 'elective' })
  await student.tap('import-fill-in')
  await student.tap('import-append')
  await student.expectToast('3 exams imported')
  expect(await student.stored()).toMatchObject([
    { date: '2023-02-01', courseYear: 1 },
    { date: '2025-02-01', credits: 6, grade: 30, lode: true, courseYear: 3, examType: 'elective' },
    { date: '2024-03-01', courseYear: 2 }
  ])
})

test('a row that is not passed can be corrected for the plan, or given its result', async ({ student }) => {
  const open = (name) => student.id('import-not-passed-row').getByText(name).click()
  await student.start({ tab: 'exams' })
  await paste(student, 'Esame;Data;CFU;Voto\nLogica;1/2/2024;6;20\nRet;;;\nOttica;;9;')
  await open('Ret')
  await student.fill({ name: 'Reti', credits: 60 })
  await student.tap('save-exam')
  await expect(student.id('error-credits')).toBeVisible()
  await student.fill({ credits: 6 })
  await student.tap('save-exam')

  await open('Ottica')
  await student.tap('import-passed')
  await student.fill({ grade: 27, date: '2024-06-03' })
  await student.tap('save-exam')
  await expect(previewRow(student, 'Ottica')).toBeVisible()
  await expect(student.id('import-filled')).not.toContainText(/date:/i)
  await student.tap('import-plan')
  await student.tap('import-append')
  await student.expectToast('2 exams imported, 1 added to the exams to take')
  expect((await student.stored())[1]).toMatchObject({ name: 'Ottica', grade: 27, date: '2024-06-03' })
  expect((await student.stored('plan:v1')).planned).toMatchObject([{ name: 'Reti', credits: 6 }])
})

test('a pass leaves the plan, what is not passed joins it, and the course’s mean leads @journey', async ({
  student
}) => {
  const plan = {
    rules: { mean: 'arithmetic' },
    planned: [
      aPlannedExam({ name: 'Algebra lineare' }),
      aPlannedExam({ name: 'Reti' }),
      aPlannedExam({ name: 'Inglese B1', credits: 5 })
    ]
  }
  await student.start({ plan, tab: 'exams' })
  await paste(student, sampleFile('lists/esse3-two-lines.txt'))
  await expect(student.id('import-taken')).toHaveText([
    'Takes the place of “Algebra lineare”, which you had to take.',
    'A module of “Inglese B1”: 2 credits are still to take.'
  ])
  await expect(student.id('import-effect')).toContainText('Arithmetic mean— → 27.00')
  await expect(student.id('import-plan')).toContainText('Add 1 exam to those to take')
  await student.tap('import-plan')
  await student.tap('import-append')
  await student.expectToast('3 exams imported, 1 added to the exams to take')
  expect((await student.stored('plan:v1')).planned).toMatchObject([
    { name: 'Reti' },
    { name: 'Inglese B1', credits: 2 },
    { name: 'SISTEMI OPERATIVI', credits: 9 }
  ])
})

test('refused text gets its cause, is kept for editing, and is not dropped unasked', async ({ student }) => {
  const text = String(sampleFile('lists/certificate-by-columns.txt'))
  await student.start({ tab: 'exams' })
  await paste(student, text)
  await expect(student.id('import-refused')).toContainText('column by column')
  await student.tap('import-edit-text')
  await expect(student.id('paste-text')).toHaveValue(text)
  await student.id('go-back').filter({ visible: true }).click()
  await expect(student.dialog()).toContainText('Discard')
})
