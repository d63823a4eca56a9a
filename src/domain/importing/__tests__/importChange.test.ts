import { anExam, IDONEITA, manyExams } from '@/__tests__/support/builders'
import { MAX_PLANNED } from '../../graduation/plan'
import { compareRows } from '../compare/compareRows'
import { exportExams } from '../csvExport/exportExams'
import { importChange } from '../compare/importChange'
import { draftOfRow, withMends } from '../apply/mending'
import { brief, read } from './readings'

const TITLES = 'Esame;Data;CFU;Voto\n'
const NOW = '2026-01-15T10:00:00.000Z'
const aPlanned = (name) => ({
  id: `planned-${name}`,
  name,
  credits: 6,
  graded: true,
  grade: null,
  lode: false
})

async function compare(text, exams) {
  const { valid, given } = await read(text)
  return compareRows(valid, given, exams)
}

async function importing(text, { exams = [], planned = [] }, choices = {}) {
  const { valid, given, notPassed } = await read(text)
  const request = { mode: 'append', leftOut: new Set(), decisions: new Map(), addsToPlan: false, ...choices }
  let serial = 0
  return importChange(
    { ...request, rows: compareRows(valid, given, exams), notPassed, given },
    { exams, planned },
    { newId: () => `new-${++serial}`, now: NOW }
  )
}

describe('comparing', () => {
  const recorded = anExam({ name: 'Probabilità II', notes: 'Orale', courseYear: 3 })

  test.each([
    ['Probabilità II;12/2/2024;9;28', { status: 'same' }],
    ["MAT0012 - PROBABILITA' 2;12/2/2024;9;28\nFisica;1/1/2024;6;18", { status: 'same' }],
    ['Probabilità II;12/2/2024;6;27', { status: 'changed', differences: ['credits', 'result'] }],
    ['Probabilità II;13/2/2024;9;28', { status: 'changed', differences: ['date'] }],
    ['Probabilità II;13/2/2024;9;30', { status: 'new', namesake: recorded }],
    ['Probabilità I;12/2/2024;9;28', { status: 'new', namesake: undefined }]
  ])('%j is %j', async (rows, outcome) => {
    expect((await compare(TITLES + rows, [recorded]))[0]).toMatchObject(outcome)
  })

  test('a value that was filled in is not compared', async () => {
    expect(await compare('Esame;CFU;Voto\nProbabilità II;9;28', [recorded])).toMatchObject([
      { status: 'same' }
    ])
  })

  test('the closest row takes the exam, and its twin is kept', async () => {
    const rows = await compare(
      `${TITLES}Analisi I;12/2/2024;9;27\nAnalisi I;12/2/2024;9;28\nAnalisi I;12/2/2024;9;28`,
      [anExam()]
    )
    expect(rows.map(({ status }) => status)).toEqual(['new', 'same', 'new'])
  })
})

describe('importing', () => {
  test('appending a sheet again after edits in the app adds nothing', async () => {
    const exams = manyExams(4)
    const edits = [{ notes: 'Orale' }, { name: 'ESAME 2' }, { grade: 30 }, { date: '2020-01-01' }]
    const before = { exams: exams.map((exam, index) => ({ ...exam, ...edits[index] })), planned: [] }
    const after = await importing(exportExams(exams), before)
    expect(after.exams).toBe(before.exams)
    expect(after.planned).toBe(before.planned)
  })

  test('Update changes only what the list gives', async () => {
    const exam = anExam({ notes: 'Orale', courseYear: 3, inAverage: false })
    const update = (result) =>
      importing(
        `${TITLES}ANALISI 1;12/2/2024;6;${result}`,
        { exams: [exam] },
        { decisions: new Map([[2, 'update']]) }
      )
    expect((await update('30L')).exams).toEqual([
      { ...exam, credits: 6, grade: 30, lode: true, updatedAt: NOW }
    ])
    expect((await update('ido')).exams).toEqual([
      { ...exam, credits: 6, ...IDONEITA, inAverage: undefined, updatedAt: NOW }
    ])
  })

  test.each([
    [{}, ['Analisi I 28/9', 'Fisica 24/6']],
    [{ decisions: new Map([[2, 'add']]), leftOut: new Set([3]) }, ['Analisi I 28/9', 'Analisi I 27/9']],
    [{ mode: 'replace' }, ['Analisi I 27/9', 'Fisica 24/6']],
    [{ mode: 'replace', leftOut: new Set([2]) }, ['Fisica 24/6']]
  ])('choices %#', async (choices, exams) => {
    const outcome = await importing(
      `${TITLES}Analisi I;12/2/2024;9;27\nFisica;1/3/2024;6;24`,
      { exams: [anExam()] },
      choices
    )
    expect(outcome.exams.map(brief)).toEqual(exams)
  })

  test('a pass takes the place of its planned namesake', async () => {
    const planned = [aPlanned('Reti'), aPlanned('Fisica I')]
    const outcome = await importing(`${TITLES}FISICA 1;1/3/2024;6;24\nFISICA 1;1/4/2024;6;25`, { planned })
    expect(outcome.exams.map(({ id }) => id)).toEqual(['planned-Fisica I', 'new-1'])
    expect(outcome.planned).toEqual([planned[0]])
  })

  test('what is not passed goes to the plan on request, without doubles and while there is room', async () => {
    const planned = Array.from({ length: MAX_PLANNED - 1 }, (_, index) => aPlanned(`Piano ${index}`))
    const text = `${TITLES}Fisica;1/3/2024;6;24\nAnalisi 1;;9;\nPiano 7;;6;\nTesi;;;\nReti;;12;\nLogica;;6;`
    expect((await importing(text, { planned })).planned).toBe(planned)
    const outcome = await importing(text, { exams: [anExam()], planned }, { addsToPlan: true })
    expect(outcome.planned).toEqual([...planned, { ...aPlanned('Reti'), id: 'new-2', credits: 12 }])
    expect([...outcome.obstacles.values()]).toEqual(['recorded', 'planned', 'noCredits', 'planFull'])
  })
})

test('a mended row keeps what could be read, and its place', async () => {
  const list = await read(
    `${TITLES}Probabilità; statistica;1/3/2024;6;24\nFisica;31/2/2024;7,5;30L\nReti;1/3/2024;6;24`
  )
  expect(list.invalid.map(({ candidate }) => draftOfRow(candidate))).toMatchObject([
    { name: 'Probabilità; statistica', date: '2024-03-01', credits: '6', grade: '24' },
    { name: 'Fisica', date: '', credits: '', grade: '30', lode: true }
  ])
  expect(withMends(list, new Map([[3, anExam()]]))).toMatchObject({
    valid: [{ line: 3 }, { line: 4 }],
    invalid: [{ line: 2 }]
  })
})
