import { paste, previewRow } from './support/importing'
import { anExam, aPlannedExam, threeExams } from './support/samples'
import { expect, test } from './support/test'

const answer = (student, name, testId) => previewRow(student, name).getByTestId(testId).click()
const planned = async (student) => (await student.stored('plan:v1')).planned

test('exams that were renamed are asked about, in the record and in the plan @journey', async ({
  student
}) => {
  const exams = [
    anExam({ name: 'Analisi 1' }),
    anExam({ name: 'Micro', date: '2024-06-14', credits: 6, grade: 24 })
  ]
  const plan = { planned: [aPlannedExam({ name: 'Basi dati' }), aPlannedExam({ name: 'Diritto' })] }
  await student.start({ exams, plan, tab: 'exams' })
  await paste(
    student,
    `Esame;Data;CFU;Voto
ANALISI MATEMATICA I;12/02/2024;9;28
MICROECONOMIA;14/06/2024;6;24
BASI DI DATI;20/01/2025;6;30
DIRITTO ROMANO;21/01/2025;6;21`
  )
  await expect(previewRow(student, 'ANALISI MATEMATICA I')).toContainText('looks like your “Analisi 1”')
  await expect(student.id('decide-update')).toHaveCount(0)
  await expect(student.id('import-unanswered')).toContainText('4 questions')
  await student.id('import-group-unsure').getByTestId('all-import-same').click()
  await expect(student.id('import-append')).toBeDisabled()

  await expect(previewRow(student, 'BASI DI DATI')).not.toBeInViewport()
  await student.tap('import-unanswered')
  await expect(previewRow(student, 'BASI DI DATI')).toBeInViewport()
  await answer(student, 'BASI DI DATI', 'import-same')
  await expect(student.id('import-taken')).toHaveText(
    'Takes the place of “Basi dati”, which you had to take.'
  )

  await student.tap('import-replace')
  await expect(student.dialog()).toContainText('This looks like “Diritto”, which you have to take')
  await expect(student.id('confirm-accept')).toHaveCount(0)
  await student.dialog().getByTestId('import-another').click()
  await expect(student.dialog()).toContainText('Replace all exams?')
  await student.tap('confirm-cancel')

  await student.tap('import-append')
  await student.expectToast('2 exams imported')
  expect(await student.stored()).toMatchObject([...exams, { name: 'BASI DI DATI' }, { grade: 21 }])
  expect(await planned(student)).toMatchObject([{ name: 'Diritto' }])
})

test('credits corrected in a sheet without dates update the exam, and a module is added', async ({
  student
}) => {
  const exams = threeExams()
  await student.start({ exams, tab: 'exams' })
  await paste(student, 'Fisica I;24;9\nAnalisi I;25;6')
  await student.tap('import-fill-in')
  await expect(previewRow(student, 'Fisica I')).toContainText('credits: 6 → 9')
  await answer(student, 'Fisica I', 'decide-update')
  await answer(student, 'Analisi I', 'import-another')
  await student.tap('import-append')
  await student.expectToast('1 exam imported, 1 exam updated')
  expect(await student.stored()).toMatchObject([
    exams[0],
    { id: exams[1].id, date: '2024-06-14', credits: 9 },
    exams[2],
    { name: 'Analisi I', grade: 25 }
  ])
})

test('Update keeps a note where the list’s is empty, and stores one typed after Skip', async ({
  student
}) => {
  const [first, second, third] = threeExams()
  await student.start({ exams: [{ ...first, notes: 'Orale' }, second, third], tab: 'exams' })
  await paste(student, 'Esame;Data;CFU;Voto;Note\nANALISI 1;12/2/2024;9;29;\nFisica I;14/6/2024;6;25;')
  await expect(student.id('import-remark')).toHaveText(['result: 30L → 29', 'result: 24 → 25'])
  await answer(student, 'ANALISI 1', 'decide-update')
  await answer(student, 'Fisica I', 'decide-skip')
  await previewRow(student, 'Fisica I').getByText('Fisica I').click()
  await student.fill({ notes: 'Scritto' })
  await student.tap('save-exam')
  await expect(previewRow(student, 'Fisica I').getByTestId('decide-update')).toBeChecked()
  await student.tap('import-append')
  await student.expectToast('2 exams updated')
  expect(await student.stored()).toMatchObject([
    { id: first.id, name: 'Analisi I', grade: 29, lode: false, notes: 'Orale' },
    { id: second.id, grade: 25, notes: 'Scritto' },
    third
  ])
})

test('nothing is stored if another tab’s exam raises a question just before the write', async ({
  student,
  page
}) => {
  const exams = threeExams()
  await student.start({ exams, tab: 'exams' })
  await paste(student, 'Esame;Data;CFU;Voto\nChimica;1/7/2024;6;25')
  await expect(student.id('import-append')).toBeEnabled()
  // A page is not told of its own writes, just as it is told of another tab's a moment late.
  const changed = [...exams, anExam({ name: 'Chimica' })]
  await page.evaluate((text) => localStorage.setItem('exams:v1', text), JSON.stringify(changed))
  await student.tap('import-append')
  await student.expectToast('nothing was imported')
  await expect(previewRow(student, 'Chimica')).toContainText('You already have “Chimica”')
  expect(await student.stored()).toEqual(changed)

  await student.tap('import-another')
  await student.tap('import-append')
  await expect(student.row('Chimica')).toHaveCount(2)
})
