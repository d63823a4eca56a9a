import { aDegree, anExam, aPlannedExam, IDONEITA, manyExams } from '@/__tests__/support/builders'
import { readDraft, normalizeDraft } from '../../exams/examDraft'
import { MAX_PLANNED } from '../../planned/plannedExam'
import { listState } from '../apply/listState'
import { draftOfRow, withEdit } from '../apply/rowEdits'
import { NO_CHOICES, withAnswer } from '../compare/choices'
import { compareRows } from '../compare/compareRows'
import { importChange } from '../compare/importChange'
import { exportExams } from '../csvExport'
import { brief, open, read } from './readings'

const TITLES = 'Esame;Data;CFU;Voto\n'
const NOW = '2026-01-15T10:00:00.000Z'
const aPlanned = (name, credits = 6) => aPlannedExam({ id: `planned-${name}`, name, credits })

const compare = async (text, exams) => compareRows((await read(text)).valid, exams)

async function importing(text, { exams = [], planned = [] }, choices = {}, answers = {}) {
  const { valid, notPassed } = await read(text, answers)
  let serial = 0
  return importChange(
    { ...NO_CHOICES, mode: 'append', ...choices, rows: compareRows(valid, exams, planned), notPassed },
    { exams, planned },
    { newId: () => `new-${++serial}`, now: NOW }
  )
}

const deciding = (decision) => ({ decisions: new Map([[2, decision]]) })

describe('comparing', () => {
  const recorded = anExam({ name: 'Probabilità II', notes: 'Orale', courseYear: 3 })

  test.each([
    ['Probabilità II;12/2/2024;9;28', { status: 'same' }],
    ["MAT0012 - PROBABILITA' 2;12/2/2024;9;28\nFisica;1/1/2024;6;18", { status: 'same' }],
    ['Probabilità II;12/2/2024;6;27', { status: 'changed', differences: ['credits', 'result'] }],
    ['Probabilità II;13/2/2024;9;28', { status: 'changed', differences: ['date'] }],
    [
      'Probabilità II;13/2/2024;9;30',
      { status: 'unsure', doubt: 'sameName', differences: ['date', 'result'] }
    ],
    ['Calcolo;12/2/2024;9;28', { status: 'unsure', doubt: 'otherName', recorded, differences: [] }],
    ['Calcolo delle probabilità;13/2/2024;9;28', { status: 'unsure', doubt: 'otherName', recorded }],
    ['Calcolo delle probabilità;13/2/2024;9;27', { status: 'unsure', doubt: 'otherName', recorded }],
    ['Probabilità I;13/2/2024;9;27', { status: 'new' }],
    ['Probabilità e statistica II;13/2/2024;6;20', { status: 'unsure', doubt: 'otherName', recorded }],
    ['Fisica II;13/2/2024;9;28', { status: 'new', namesake: undefined }],
    ['Probabilità II;1/7/2024;3;30\nProbabilità II;12/2/2024;9;28', { status: 'new', namesake: recorded }]
  ])('%j is %j', async (rows, outcome) => {
    expect((await compare(TITLES + rows, [recorded]))[0]).toMatchObject(outcome)
  })

  test.each(['Esame;CFU;Voto\nProbabilità II;9;28', 'Esame;CFU;Voto;Data;Note\nProbabilità II;9;28;;'])(
    'neither a filled-in value nor an empty cell is compared in %j',
    async (text) => {
      expect(await compare(text, [recorded])).toMatchObject([{ status: 'same' }])
    }
  )

  test('the closest row takes the exam, and its twin is kept', async () => {
    const rows = await compare(
      `${TITLES}Analisi I;12/2/2024;9;27\nAnalisi I;12/2/2024;9;28\nAnalisi I;12/2/2024;9;28`,
      [anExam()]
    )
    expect(rows.map(({ status }) => status)).toEqual(['new', 'same', 'new'])
  })

  test('renamed exams are told apart by their numerals', async () => {
    const exams = [anExam({ name: 'Analisi 2' }), anExam({ name: 'Analisi 1' })]
    const rows = await compare('Esame;CFU;Voto\nANALISI MATEMATICA I;9;28\nANALISI MATEMATICA II;9;28', exams)
    expect(rows.map((row) => row.recorded.name)).toEqual(['Analisi 1', 'Analisi 2'])
  })

  test('without dates, credits and result alone raise a doubt only in a list that was imported before', async () => {
    const exams = [anExam({ name: 'AM1' }), anExam({ name: 'Reti', grade: 24 })]
    const statusOf = async (rows) => (await compare(`Esame;CFU;Voto\n${rows}`, exams))[0].status
    expect([await statusOf('Analisi;9;28'), await statusOf('Analisi;9;28\nReti;9;24')]).toEqual([
      'new',
      'unsure'
    ])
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
    expect(after.unanswered).toEqual([])
  })

  test('Update changes only what the list gives, and an empty cell erases nothing', async () => {
    const exam = anExam({ notes: 'Orale', courseYear: 3, inAverage: false })
    const update = (result) =>
      importing(
        `Esame;Data;CFU;Voto;Note;in_average\nANALISI 1;12/2/2024;6;${result};;`,
        { exams: [exam] },
        deciding('update')
      )
    expect((await update('30L')).exams).toEqual([
      { ...exam, credits: 6, grade: 30, lode: true, importedAs: 'ANALISI 1', updatedAt: NOW }
    ])
    expect((await update('ido')).exams).toEqual([
      { ...exam, credits: 6, ...IDONEITA, inAverage: undefined, importedAs: 'ANALISI 1', updatedAt: NOW }
    ])
  })

  test.each([
    [undefined, ['Fisica 24/6'], [2]],
    ['skip', ['Fisica 24/6'], []],
    ['update', ['Fisica 24/9'], []],
    ['add', ['Fisica 24/6', 'Fisica 24/9'], []]
  ])('corrected credits in a sheet without dates, answered %j', async (decision, exams, unanswered) => {
    const recorded = [anExam({ name: 'Fisica', grade: 24, credits: 6, date: '2026-01-13' })]
    const outcome = await importing('Esame;Voto;CFU\nFisica;24;9', { exams: recorded }, deciding(decision))
    expect([outcome.exams.map(brief), outcome.exams[0].date, outcome.unanswered]).toEqual([
      exams,
      '2026-01-13',
      unanswered
    ])
  })

  test('one answer serves all the doubts, and a renamed exam keeps the student’s name', async () => {
    const exams = [anExam({ name: 'Analisi 1' }), anExam({ name: 'Fisica', grade: 24, date: '2024-03-01' })]
    const text = `${TITLES}ANALISI MATEMATICA I;12/2/2024;9;28\nFISICA;1/7/2024;9;30`
    const decisions = withAnswer(new Map(), await compare(text, exams), 'update')
    const outcome = await importing(text, { exams }, { decisions })
    expect([outcome.exams.map(brief), outcome.updated.length, outcome.unanswered]).toEqual([
      ['Analisi 1 28/9', 'Fisica 30/9'],
      1,
      []
    ])
  })

  test.each([
    [{}, ['Analisi I 28/9', 'Fisica 24/6']],
    [{ ...deciding('add'), leftOut: new Set([3]) }, ['Analisi I 28/9', 'Analisi I 27/9']],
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
})

describe('a list without dates', () => {
  const NOTE = 'Analisi matematica 28 9 cfu\nChimica 28 9 cfu'

  test('gives unknown dates, unless the student types one', async () => {
    const { exams } = await importing(NOTE, {})
    expect(exams).toMatchObject(Array(2).fill({ date: '2026-01-15', dateUnknown: true }))
    const [row] = (await read(NOTE)).valid
    const typed = withEdit({}, row, readDraft({ ...draftOfRow(row), date: '2026-01-15' }))
    expect((await read(NOTE, typed)).exams.map((exam) => exam.dateUnknown)).toEqual([undefined, true])
    expect((await read(NOTE, { fillIn: { date: '2025-02-01' } })).exams[0]).toMatchObject({
      date: '2025-02-01'
    })
  })

  test('gets its dates from a later list, and takes none away', async () => {
    const dated = await importing(`${TITLES}Chimica;12/2/2024;9;28`, await importing(NOTE, {}))
    expect(dated.exams.map((exam) => [exam.date, exam.dateUnknown])).toEqual([
      ['2026-01-15', true],
      ['2024-02-12', undefined]
    ])
    expect((await importing(NOTE, dated)).exams).toBe(dated.exams)
  })

  test('adds only what is new after a rename, and asks only about an exam that was also corrected', async () => {
    const [first, second] = (await importing(NOTE, {})).exams
    const exams = [
      { ...first, name: 'AM1' },
      { ...second, name: 'La peggiore', grade: 24 }
    ]
    const again = await importing(`Reti 28 9 cfu\n${NOTE}`, { exams })
    expect([again.added.map(brief), again.unanswered]).toEqual([['Reti 28/9'], [3]])
  })

  test('does not ask again about a row that the student said is the same exam', async () => {
    const [text, exams] = ['Esame;CFU;Voto\nAnalisi matematica;9;28', [anExam({ name: 'Analisi' })]]
    expect((await importing(text, { exams })).unanswered).toEqual([2])
    const answered = await importing(text, { exams }, deciding('skip'))
    expect(await importing(text, answered)).toMatchObject({ exams: [{ name: 'Analisi' }], unanswered: [] })
  })
})

test('Replace all names the exams whose notes, dates or attempts it would erase', async () => {
  const attempts = [{ date: '2024-01-15', grade: 21 }]
  const exams = ['Reti', 'Logica', 'Ottica'].map((name) => anExam({ name, notes: 'Orale', attempts }))
  const text = 'Esame;CFU;Voto;Note\nReti;9;28;Orale\nLogica;9;28;'
  const { erased } = await importing(text, { exams }, { mode: 'replace' })
  expect(erased).toEqual({
    notes: exams.slice(1),
    dates: exams.slice(0, 2),
    attempts: exams.slice(2),
    exclusions: []
  })
})

test('Replace all names an exam that it would put back in the average', async () => {
  const exams = [anExam({ name: 'Spagnolo', inAverage: false })]
  const { erased } = await importing(`${TITLES}Spagnolo;12/2/2024;9;28`, { exams }, { mode: 'replace' })
  expect(erased.exclusions).toEqual(exams)
})

test('an exam that stays undated through Replace all is still known to be passed by its first day', async () => {
  const exams = [anExam({ name: 'Reti', date: '2024-05-01', dateUnknown: true })]
  const outcome = await importing('Esame;CFU;Voto\nReti;9;28', { exams }, { mode: 'replace' })
  expect(outcome.exams).toMatchObject([{ date: '2024-05-01', dateUnknown: true }])
})

describe('a second list asks about a row, and does not double its exam,', () => {
  const undated = (name, rest) => anExam({ name, importedAs: name, dateUnknown: true, ...rest })

  test.each([
    [
      'when the name is longer and the grade differs',
      undated('Analisi 1'),
      'Analisi matematica I;1/3/2024;9;25'
    ],
    ['when the name is longer and the credits differ', undated('Inglese'), 'LINGUA INGLESE;1/3/2024;4;28'],
    [
      'when only the first list’s name was like it',
      undated('AM', { importedAs: 'Analisi' }),
      'Analisi matematica;1/3/2024;9;25'
    ],
    [
      'when an undated exam has its credits and grade',
      undated('ASD'),
      'Algoritmi e strutture dati;1/3/2024;9;28'
    ]
  ])('%s', async (_, exam, row) => {
    const exams = [anExam({ name: 'Reti' }), exam]
    expect(await compare(`${TITLES}Reti;12/2/2024;9;28\n${row}`, exams)).toMatchObject([
      { status: 'same' },
      { status: 'unsure', recorded: exam }
    ])
  })

  test('but not about one that only shares a word', async () => {
    const exams = ['Diritto privato', 'Diritto romano'].map((name) => anExam({ name }))
    const rows = await compare(
      `${TITLES}Diritto penale;1/3/2024;6;25\nIstituzioni di diritto romano;2/3/2024;6;22`,
      exams
    )
    expect(rows).toMatchObject([{ status: 'new' }, { status: 'unsure', recorded: exams[1] }])
  })
})

describe('the plan', () => {
  test('an exam to take keeps its year, its type, its note and a date that is still to come', async () => {
    const rows = ['Reti;20/6/2026;6;;3;a scelta;Progetto', 'Logica;20/6/2025;6;ritirato;2;;']
    const { planned } = await importing(
      ['Esame;Data;CFU;Voto;Anno;Tipo;Note', ...rows].join('\n'),
      {},
      { addsToPlan: true }
    )
    expect(planned).toMatchObject([
      { date: '2026-06-20', courseYear: 3, examType: 'elective', notes: 'Progetto' },
      { date: null, courseYear: 2, notes: null }
    ])
  })

  test('a pass takes the place of its planned namesake, under an id of its own', async () => {
    const planned = [aPlanned('Reti'), aPlanned('Fisica I')]
    const outcome = await importing(`${TITLES}FISICA 1;1/3/2024;6;24\nFISICA 1;1/4/2024;3;25`, { planned })
    expect(outcome.exams.map(({ id }) => id)).toEqual(['new-1', 'new-2'])
    expect(outcome.planned).toEqual([planned[0]])
  })

  test('a module leaves the other credits planned, also when the list replaces the record later', async () => {
    const text = `${TITLES}Fisica;1/3/2024;5;24`
    const first = await importing(text, { planned: [aPlanned('Fisica', 12)] })
    expect(first.planned).toEqual([aPlanned('Fisica', 7)])
    expect((await importing(text, first, { mode: 'replace' })).planned).toEqual(first.planned)
  })

  test.each([
    [undefined, 2, [2]],
    ['another', 2, []],
    ['same', 1, []]
  ])('a pass that resembles a planned exam, answered %j', async (answer, plannedCount, unanswered) => {
    const planned = [aPlanned('Analisi 2', 9), aPlanned('Analisi numerica', 6)]
    const planAnswers = new Map(answer ? [[2, answer]] : [])
    const outcome = await importing(
      `${TITLES}ANALISI MATEMATICA II;1/3/2024;9;24`,
      { planned },
      { planAnswers }
    )
    expect(outcome.planQuestions).toMatchObject([{ line: 2, planned: planned[0] }])
    expect([outcome.planned.length, outcome.unanswered]).toEqual([plannedCount, unanswered])
  })

  test('a pass keeps both notes, the attempts, and the course fields that the list does not give', async () => {
    const attempts = [{ date: '2024-01-10', grade: 24, outcome: 'part' }]
    const known = { courseYear: 3, examType: 'elective', inAverage: false, attempts }
    const planned = [{ ...aPlanned('Reti'), ...known, resultKind: 'grade', graded: false, notes: 'Aula 3' }]
    const importOf = async (text) => (await importing(text, { planned })).exams
    expect(await importOf('Esame;CFU;Voto;Note\nReti;6;24;Orale')).toMatchObject([
      { ...known, grade: 24, notes: 'Aula 3\nOrale' }
    ])
    expect(await importOf('Esame;CFU;Voto;Anno;in_average\nReti;6;24;2;1')).toEqual([
      expect.not.objectContaining({ inAverage: false })
    ])
    expect(await importOf('Esame;CFU;Voto;Anno\nReti;6;24;2')).toMatchObject([
      { courseYear: 2, examType: 'elective' }
    ])
  })

  test('notes that are too long together hold the import back, and lose neither', async () => {
    const planned = [{ ...aPlanned('Reti'), notes: 'a'.repeat(300) }]
    const outcome = await importing(`Esame;CFU;Voto;Note\nReti;6;24;${'b'.repeat(300)}`, { planned })
    expect([outcome.unanswered, outcome.linked.get(2).problem, outcome.planned]).toEqual([
      [2],
      'notesTooLong',
      planned
    ])
  })

  test.each([
    [6, undefined, [2], 1],
    [6, 'same', [], 0],
    [6, 'another', [], 1],
    [12, undefined, [], 1]
  ])(
    'a pass beside a placeholder, in a degree of %i credits, answered %j',
    async (requiredCredits, answer, unanswered, left) => {
      const degree = aDegree({ profile: { requiredCredits } })
      const planAnswers = new Map(answer ? [[2, answer]] : [])
      const outcome = await importing(
        `${TITLES}Crittografia;1/3/2024;6;24`,
        { planned: [aPlanned('Esame a scelta')] },
        { degree, planAnswers }
      )
      expect([outcome.unanswered, outcome.planned.length]).toEqual([unanswered, left])
    }
  )

  test('a planned exam that the list names is not asked about, and a renamed one is not planned twice', async () => {
    const planned = [aPlanned('Fisica II'), aPlanned('Basi')]
    const text = `${TITLES}Fisica I;1/3/2024;6;24\nFisica 2;;6;\nBasi di dati;;6;`
    const outcome = await importing(
      text,
      { planned },
      { addsToPlan: true, planAnswers: new Map([[4, 'same']]) }
    )
    expect([outcome.planQuestions, outcome.planned]).toMatchObject([[{ line: 4 }], planned])
  })

  test.each([
    [['Economia aziendale', 'Economia politica'], 'ISTITUZIONI DI ECONOMIA POLITICA', 'Economia politica'],
    [['Diritto privato', 'Diritto pubblico'], 'DIRITTO PUBBLICO ITALIANO', 'Diritto pubblico'],
    [['Analisi 1', 'Analisi 2'], 'ANALISI MATEMATICA II', 'Analisi 2'],
    [['Reti', 'Tesi'], 'PROVA FINALE', 'Tesi']
  ])('of %j, the closest to %s is asked about', async (names, name, closest) => {
    const planned = names.map((each) => aPlanned(each))
    const { planQuestions } = await importing(`${TITLES}${name};1/3/2024;6;24`, { planned })
    expect(planQuestions).toMatchObject([{ planned: { name: closest } }])
  })

  test('modules that hold a planned name are asked about, and take its credits between them', async () => {
    const planned = [aPlanned('Reti', 12), aPlanned('Basi di dati', 12), aPlanned('Fisica I', 12)]
    const rows = ['RETI - MODULO 1', 'RETI - MODULO 2', 'BASI DI DATI E SISTEMI', 'FISICA II']
    const text = TITLES + rows.map((name) => `${name};1/3/2024;6;24`).join('\n')
    const planAnswers = new Map([2, 3, 4].map((line) => [line, 'same']))
    const outcome = await importing(text, { planned }, { planAnswers })
    expect([outcome.unanswered, outcome.planned]).toEqual([[], [{ ...planned[1], credits: 6 }, planned[2]]])
  })

  test('a row that was passed by hand under a shorter name is not planned again', async () => {
    const exams = [anExam({ name: 'Geometria', credits: 6 })]
    const text = `${TITLES}GEOMETRIA E ALGEBRA;;6;\nGEOMETRIA II;;6;`
    const outcome = await importing(text, { exams }, { addsToPlan: true })
    expect([[...outcome.obstacles], outcome.planned]).toMatchObject([
      [[2, 'likeRecorded']],
      [{ name: 'GEOMETRIA II' }]
    ])
  })

  test('a row for two recorded modules names the one that it does not update', async () => {
    const exams = [28, 24].map((grade) => anExam({ name: 'Reti', credits: 6, grade }))
    const { valid } = await read(`${TITLES}RETI;1/3/2024;12;26`)
    expect(compareRows(valid, exams)).toMatchObject([{ recorded: exams[0], namesake: exams[1] }])
  })

  test('what is not passed goes to the plan on request, without doubles and while there is room', async () => {
    const planned = Array.from({ length: MAX_PLANNED - 1 }, (_, index) => aPlanned(`Piano ${index}`))
    const text = `${TITLES}Fisica;1/3/2024;6;24\nAnalisi 1;;9;\nPiano 7;;6;\nTesi;;;\nReti;;12;\nLogica;;6;`
    expect((await importing(text, { planned })).planned).toBe(planned)
    const outcome = await importing(text, { exams: [anExam()], planned }, { addsToPlan: true })
    expect(outcome.planned).toEqual([...planned, { ...aPlanned('Reti', 12), id: 'new-2' }])
    expect([...outcome.obstacles.values()]).toEqual(['recorded', 'planned', 'noCredits', 'planFull'])
  })

  test('a thesis, a final exam and an internship are planned as ungraded', async () => {
    const names = [
      'Tesi di laurea',
      'PROVA FINALE',
      'Tirocinio II',
      'Idoneità inglese',
      'Internship',
      'TPV area medica',
      'ADE 2',
      'Protesi dentaria'
    ]
    const { planned } = await importing(
      TITLES + names.map((name) => `${name};;6;`).join('\n'),
      {},
      { addsToPlan: true }
    )
    expect(planned.map(({ graded }) => graded)).toEqual([...Array(7).fill(false), true])
  })
})

describe('editing', () => {
  /** The answers after the student opens a row, types this and taps Done. */
  const typing = (row, typed, answers = {}) =>
    withEdit(answers, row, readDraft(normalizeDraft({ ...draftOfRow(row), ...typed }, draftOfRow(row))))

  test('a row opens with what could be read, its lode too', async () => {
    const rows = [
      'Probabilità; statistica;1/3/2024;6;24;',
      'Fisica;31/2/2024;7,5;30;L',
      'Reti;1/3/2024;6;3O;1',
      'Logica;1/3/2024;6;28L;'
    ]
    const list = await read(['Esame;Data;CFU;Voto;Lode', ...rows].join('\n'))
    expect(list.invalid.map(draftOfRow)).toMatchObject([
      { name: 'Probabilità; statistica', date: '2024-03-01', credits: '6', grade: '24' },
      { name: 'Fisica', date: '', credits: '', grade: '30', lode: true },
      { grade: 'L' },
      { grade: '28L' }
    ])
  })

  test('a row that needs only a look is corrected by Done, and keeps its place', async () => {
    const text =
      'Esame;Data;CFU;Voto;Lode\nProbabilità; statistica;1/3/2024;6;24;\nFisica;1/3/2024;6;30L;no\nReti;1/3/2024;6;24;'
    const [first, second] = (await read(text)).invalid
    const { exams } = await read(text, typing(second, {}, typing(first, {})))
    expect(exams.map(brief)).toEqual(['Probabilità; statistica 24/6', 'Fisica 30L/6', 'Reti 24/6'])
  })

  test('the course year follows an edited date, unless the student chose one', async () => {
    const text = `${TITLES}Reti;1/3/2023;6;24\nFisica;31/2/2025;6;24`
    const [row] = (await read(text)).invalid
    const yearAfter = async (typed) =>
      (await read(text, typing(row, { date: '2025-02-28', ...typed }))).exams[1].courseYear
    expect([await yearAfter({}), await yearAfter({ courseYear: 5 })]).toEqual([3, 5])
  })

  test('values filled in later reach an edited row, but not what was typed in it', async () => {
    const text = 'Esame;Voto\nFisica;35\nReti;24'
    const answers = typing((await open(text)).invalid[0], { grade: '25', credits: '9' })
    expect((await open(text, answers)).waiting).toMatchObject([
      { waitsFor: ['date'] },
      { waitsFor: ['date', 'credits'] }
    ])
    const fillIn = { date: '2024-06-03', credits: 6, course_year: 2, type: 'elective' }
    expect((await read(text, { ...answers, fillIn })).exams).toMatchObject(
      [9, 6].map((credits) => ({ credits, date: '2024-06-03', courseYear: 2, examType: 'elective' }))
    )
  })

  test('a note and a name typed on a recorded row are stored', async () => {
    const [text, exam] = [`${TITLES}ANALISI 1;12/2/2024;9;28`, anExam()]
    const answers = typing((await read(text)).valid[0], { name: 'Analisi 1', notes: 'Orale' })
    expect((await importing(text, { exams: [exam] }, {}, answers)).exams).toEqual([
      { ...exam, name: 'Analisi 1', notes: 'Orale', importedAs: 'ANALISI 1', updatedAt: NOW }
    ])
  })

  test('a not-passed row becomes an exam with a result, and can be planned with credits', async () => {
    const text = `${TITLES}Fisica;1/3/2024;6;rifiutato\nTesi;;;`
    const [failed, thesis] = (await read(text)).notPassed
    const list = await read(text, typing(failed, { grade: '30L' }, withEdit({}, thesis, { credits: 12 })))
    expect([list.exams.map(brief), list.notPassed]).toMatchObject([
      ['Fisica 30L/6'],
      [{ name: 'Tesi', credits: 12 }]
    ])
  })
})

test.each([
  ['Esame;Voto;CFU;Data\nReti;28;6;1/2/2024', 'ready'],
  ['Esame;Voto;CFU\nReti;28;6', 'waiting'],
  ['Reti 28* 6\nFisica 24 6', 'asking'],
  [`Esame;Voto;CFU${'\nReti;A+;6'.repeat(80)}`, 'hopeless'],
  ['Esame;Voto;CFU\nReti;A+;6', 'ready']
])('the state of list %#', async (text, state) => {
  expect(listState(await open(text), {})).toBe(state)
})

describe.each(['append', 'replace'])('in mode %s', (mode) => {
  test.each([
    [12, []],
    [9, [3]],
    [6, [6]],
    [4, [6]]
  ])('a module of 6 credits that the list gives %i leaves %j to take', async (credits, remainder) => {
    const lists = { exams: [anExam({ name: 'Reti', credits: 6 })], planned: [aPlanned('Reti')] }
    const choices = { mode, ...(mode === 'append' && deciding('update')) }
    const { exams, planned } = await importing(`${TITLES}Reti;12/2/2024;${credits};28`, lists, choices)
    expect([exams, planned].map((list) => list.map((exam) => exam.credits))).toEqual([[credits], remainder])
  })

  test('a grade that was refused before the pass stays out, and the attempt stays', async () => {
    const attempts = [{ date: '2024-01-15', grade: 21 }]
    const text = `${TITLES}Reti;15/1/2024;9;21\nReti;12/2/2024;9;28`
    const outcome = await importing(text, { exams: [anExam({ name: 'Reti', attempts })] }, { mode })
    expect([outcome.exams, outcome.unanswered]).toMatchObject([[{ grade: 28, attempts }], []])
  })

  test.each([
    ['22/1/2025;6;21', {}, 0],
    ['22/1/2025;6;21', deciding('add'), 1],
    ['20/2/2025;6;21', {}, 1],
    ['22/1/2025;6;27', {}, 1]
  ])('a refused grade comes in only if the student says so: %s', async (cells, choices, added) => {
    const planned = [{ ...aPlanned('Chimica'), attempts: [{ date: '2025-01-22', grade: 21 }] }]
    const outcome = await importing(`${TITLES}Chimica;${cells}`, { planned }, { mode, ...choices })
    expect([outcome.exams.length, outcome.planned.length]).toEqual([added, 1 - added])
  })
})
