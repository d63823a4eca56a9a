import { act } from '@testing-library/react-native'
import { anExam, aPlannedExam, RICONOSCIUTO } from '@/__tests__/support/builders'
import { showToast } from '@/components/overlays/Toasts'
import { dayOf } from '@/domain/calendarDay'
import { COURSE_FIELDS, courseOf } from '@/domain/exams/course'
import { forecastOf } from '@/domain/graduation/forecast'
import { nearSittings } from '@/domain/planned/sittings'
import { retakeOf } from '@/domain/saving/examEntry'
import { currentRecord, record } from '@/store/record'
import { exams, meanOf, openForm, planned, startWith } from './formState'

jest.mock('@/components/overlays/Toasts', () => ({ showToast: jest.fn() }))

const NONE = {}
const toTake = (name, credits = 6, more = {}) => aPlannedExam({ name, credits, ...more })
const briefly = (list) => list.map(({ name, credits }) => `${name} ${credits}`)
const replace = (form, exam) => form.link(retakeOf(exam, form.draft(), form.state().form.context))

async function enter(values, start) {
  const form = openForm(start)
  await form.type(values)
  return form
}

async function save(values, start) {
  const form = await enter(values, start)
  await form.save()
  form.close()
}

describe('the link', () => {
  test.each([
    ['that exam', () => ({ planned: planned()[1] }), ['Analisi 2 9']],
    ['none', () => NONE, ['Analisi 2 9', 'Analisi Matematica 1 9']]
  ])('of a similar name is asked for by Save, and the answer “%s” saves', async (_, answer, left) => {
    await startWith({ planned: [toTake('Analisi 2', 9), toTake('Analisi Matematica 1', 9)] })
    const form = await enter({ name: 'Analisi 1', credits: 9, grade: 28 })
    await form.save()
    expect([form.question(), exams()]).toEqual(['similar', []])
    await form.answer(answer())
    expect([briefly(exams()), briefly(planned())]).toEqual([['Analisi 1 9'], left])
  })

  test('to a placeholder is asked for when the credits pass the degree’s, and the final mark follows', async () => {
    const passed = Array.from({ length: 6 }, () => anExam({ credits: 29, grade: 24 }))
    await startWith({
      exams: passed,
      planned: [toTake('Esame a scelta')],
      requiredCredits: 180,
      goal: 94,
      thesisPoints: 5
    })
    const form = await enter({ name: 'Crittografia', credits: 6, grade: 24 })
    await form.save()
    expect([form.question(), exams()]).toEqual(['surplus', passed])
    await form.answer({ planned: planned()[0] })
    expect(forecastOf(exams(), currentRecord().plan, 180)).toMatchObject({
      open: null,
      final: { total: 93 },
      verdict: { kind: 'missed', pointsShort: 1 }
    })
  })

  test('is not asked for while the credits fit the degree, or once they are past it already', async () => {
    await startWith({ planned: [toTake('Esame a scelta')], requiredCredits: 12 })
    await save({ name: 'Reti', credits: 6, grade: 24 })
    const form = await enter({ name: 'Logica', credits: 6, grade: 24 })
    await form.saveAndAdd()
    await form.answer(NONE)
    await form.type({ name: 'Storia', credits: 6, grade: 24 })
    await form.save()
    expect([form.question(), exams().length, planned().length]).toEqual([undefined, 3, 1])
  })

  test('follows the name, and takes back what it filled in', async () => {
    const known = { courseYear: 2, examType: 'elective', date: '2025-02-03' }
    await startWith({ planned: [toTake('Fisica I', 9, known), toTake('Inglese', 3, { graded: false })] })
    const form = await enter({ name: 'fisica 1' })
    expect(form.draft()).toMatchObject({ ...known, name: 'fisica 1', credits: '9' })
    await form.type({ name: 'Inglese' })
    expect(form.draft()).toMatchObject({ credits: '3', resultKind: 'idoneita', courseYear: 1 })
    await form.type({ name: 'Storia' })
    expect(form.draft()).toMatchObject({
      credits: '',
      resultKind: 'grade',
      examType: 'mandatory',
      date: dayOf(new Date())
    })
    expect(form.target()).toEqual(NONE)
  })

  test('never replaces what the student has set, even to the value that another link had', async () => {
    await startWith({
      planned: [toTake('Fisica I', 6, { graded: false }), toTake('Fisica II', 9, { courseYear: 2 })]
    })
    const form = await enter({ credits: 6, grade: 27, courseYear: 1, name: 'Fisica II' })
    expect(form.draft()).toMatchObject({ credits: '6', grade: '27', courseYear: 1 })
  })

  test.each([
    ['opened the form from it', () => openForm({ passed: planned()[0] }), ['Logica 6']],
    ['chose it', () => choosing({ planned: planned()[0] }), ['Logica 6']],
    ['chose none', () => choosing(NONE), ['Reti 6', 'Logica 6']]
  ])('stays under any name once the student %s', async (_, open, left) => {
    await startWith({ planned: [toTake('Reti'), toTake('Logica')] })
    const form = await open()
    await form.type({ name: 'Logica', credits: 6, grade: 24 })
    await form.save()
    expect(briefly(planned())).toEqual(left)
  })

  async function choosing(target) {
    const form = openForm()
    await form.link(target)
    return form
  }

  test('is none for a recorded name, and a question for a name that is planned twice', async () => {
    await startWith({
      exams: [anExam({ name: 'Fisica' })],
      planned: [toTake('Fisica tecnica'), toTake('Reti'), toTake('Reti')]
    })
    await save({ name: 'Fisica', credits: 6, grade: 24 })
    const form = await enter({ name: 'Reti', credits: 6, grade: 24 })
    await form.save()
    expect([exams().length, planned().length, form.question()]).toEqual([2, 3, 'similar'])
  })

  test.each([
    ['from its row', () => openForm({ passed: planned()[0] })],
    ['by its name', () => enter({ name: 'Reti' })]
  ])('to an exam that another tab passes meanwhile, %s, stores nothing and says why', async (_, open) => {
    await startWith({ planned: [toTake('Reti')] })
    const tabs = [await open(), await open()]
    for (const [index, tab] of tabs.entries()) {
      await tab.type({ grade: 30 - index })
      await tab.save()
    }
    expect([exams(), planned()]).toMatchObject([[{ grade: 30 }], []])
    expect(showToast).toHaveBeenLastCalledWith('error', expect.stringContaining('in another tab'))
  })

  test('holds when another tab only notes an attempt, which the exam then keeps', async () => {
    await startWith({ planned: [toTake('Reti')] })
    const form = await enter({ name: 'Reti', grade: 24 })
    const attempt = { date: '2025-01-10', grade: null }
    await act(() => record.noteAttempt(planned()[0].id, attempt, null))
    await form.save()
    expect(exams()).toMatchObject([{ attempts: [attempt] }])
  })
})

test('an answer to Save’s question keeps the date that the form showed, and the verdict waits for it', async () => {
  await startWith({ planned: [aPlannedExam({ name: 'Basi di dati', credits: 9, date: '2025-07-10' })] })
  const form = await enter({ name: 'Basi', credits: 9, grade: 27 })
  const { date } = form.draft()
  expect(form.state().isUndecided).toBe(true)
  await form.save()
  await form.answer({ planned: planned()[0] })
  expect([exams()[0].date, date === '2025-07-10', planned()]).toEqual([date, false, []])
})

test('an exam that was planned without a grade stays out of the mean if it gets one', async () => {
  await startWith({
    exams: [anExam({ grade: 24 })],
    planned: [aPlannedExam({ name: 'Tesi', graded: false })]
  })
  await save({ resultKind: 'grade', grade: 30 }, { passed: planned()[0] })
  expect([meanOf(), exams()[1].inAverage]).toEqual(['24.00', false])
})

describe('a pass of 5 credits in 12', () => {
  beforeEach(() => startWith({ planned: [toTake('Fisica', 12, { date: '2090-02-01' })] }))
  const passModule = (more) => save({ credits: 5, grade: 27, ...more }, { passed: planned()[0] })
  const edit = (values) => save(values, { original: exams()[0] })

  test('leaves 7 to take with their sitting, and the next exam leaves those alone', async () => {
    const form = await enter({ credits: 5, grade: 27 }, { passed: planned()[0] })
    await form.saveAndAdd()
    await form.type({ name: 'Storia', credits: 6, grade: 24 })
    await form.save()
    expect([briefly(exams()), planned()]).toMatchObject([
      ['Fisica 5', 'Storia 6'],
      [{ credits: 7, date: '2090-02-01' }]
    ])
  })

  test('ends the exam if the student says so', async () => {
    await passModule({ endsPlanned: true })
    expect(planned()).toEqual([])
  })

  test.each([
    [{ credits: 12 }, []],
    [{ credits: 9 }, ['Fisica 3']],
    [{ credits: 9, endsPlanned: true }, []],
    [{ credits: 3 }, ['Fisica 7']],
    [{ grade: 30 }, ['Fisica 7']],
    [{ name: 'Fisica mod. A' }, ['Fisica 7']]
  ])('edited to %j leaves %j', async (values, left) => {
    await passModule()
    await edit(values)
    expect([exams()[0].credits, exams()[0].name, briefly(planned())]).toEqual([
      values.credits ?? 5,
      values.name ?? 'Fisica',
      left
    ])
  })

  test('is not owed again once it is deleted', async () => {
    await passModule()
    await record.deleteExam(exams()[0].id)
    expect(briefly(planned())).toEqual(['Fisica 7'])
    await save({ name: 'Fisica', grade: 24 })
    expect([briefly(exams()), planned()]).toEqual([['Fisica 7'], []])
  })
})

test('renaming a recorded exam links it, or asks, as a new name does', async () => {
  await startWith({
    exams: [anExam({ name: 'Logca', credits: 6 }), anExam({ name: 'AM', courseYear: 3 })],
    planned: [toTake('Logica'), toTake('Analisi matematica I', 9, { courseYear: 1 })]
  })
  await save({ name: 'Logica' }, { original: exams()[0] })
  const form = await enter({ name: 'Analisi 1' }, { original: exams()[1] })
  await form.save()
  expect([form.question(), planned().length]).toEqual(['similar', 1])
  await form.answer({ planned: planned()[0] })
  expect([exams()[1], planned()]).toMatchObject([{ name: 'Analisi 1', courseYear: 3 }, []])
})

describe('a retake', () => {
  const first = anExam({ name: 'Fisica I', credits: 6, grade: 24, courseYear: 2, notes: 'Scritto' })
  const recorded = [first, anExam({ credits: 6, grade: 28 })]
  const OLD = { date: first.date, grade: 24, outcome: 'replaced' }

  test('is previewed and stored in place of the old grade, which becomes an attempt', async () => {
    await startWith({ exams: recorded })
    const form = await enter({ name: 'fisica 1', credits: 6, grade: 26, notes: 'Orale' })
    expect(meanOf(form.state().preview.exams)).toBe('26.00')
    await replace(form, first)
    expect(meanOf(form.state().preview.exams)).toBe('27.00')
    await form.save()
    expect([meanOf(), exams()]).toEqual([
      '27.00',
      [
        {
          ...first,
          grade: 26,
          date: dayOf(new Date()),
          notes: 'Scritto\nOrale',
          attempts: [OLD],
          updatedAt: expect.any(String)
        },
        recorded[1]
      ]
    ])
  })

  test('chosen before the grade is typed has the new date, and the switch for the mean as it was set', async () => {
    await startWith({ exams: recorded })
    const form = await enter({ name: 'Fisica I', inAverage: false })
    await replace(form, first)
    expect(form.draft()).toMatchObject({ credits: '6', grade: '', date: dayOf(new Date()), inAverage: false })
  })

  test('of an exam with no date has its own date, and gives the old grade none', async () => {
    await startWith({ exams: [anExam({ name: 'Fisica', grade: 20, dateUnknown: true })] })
    const form = await enter({ name: 'Fisica', credits: 9, grade: 26 })
    await form.link({ replaced: exams()[0] })
    await form.save()
    expect(exams()).toMatchObject([{ dateUnknown: undefined, attempts: [{ grade: 20, dateUnknown: true }] }])
  })

  test('removes the exam to take that stood for it', async () => {
    await startWith({ exams: recorded, planned: [toTake('Fisica I', 9), toTake('Reti')] })
    const form = await enter({ grade: 26 }, { passed: planned()[0] })
    await replace(form, first)
    await form.save()
    expect([meanOf(), briefly(planned())]).toEqual(['27.00', ['Reti 6']])
  })

  test('that is refused leaves the old grade, and nothing new to take', async () => {
    await startWith({ exams: recorded })
    const form = await enter({ name: 'Fisica I', grade: 21 })
    await replace(form, first)
    await form.refuse()
    expect([exams()[0], planned()]).toMatchObject([
      { grade: 24, date: first.date, attempts: [{ grade: 21 }] },
      []
    ])
  })
})

describe('notes', () => {
  beforeEach(() =>
    startWith({
      planned: [toTake('Reti', 9, { notes: 'Aula 3' }), toTake('Logica', 6, { notes: 'Con progetto' })]
    })
  )

  test('are those of the suggestion that was tapped last', async () => {
    const form = openForm()
    await form.suggest(planned()[0])
    await form.type({ name: 'Lo' })
    await form.suggest(planned()[1])
    await form.type({ grade: 24 })
    await form.save()
    expect([exams(), briefly(planned())]).toMatchObject([
      [{ name: 'Logica', credits: 6, notes: 'Con progetto' }],
      ['Reti 9']
    ])
  })

  test('of the exam to take are kept with the new ones', async () => {
    await save({ name: 'Reti', grade: 24, notes: 'Prof severo' })
    expect(exams()[0].notes).toBe('Aula 3\nProf severo')
  })

  test('that are too long together are refused, and neither is cut', async () => {
    await save({ name: 'Reti', grade: 24, notes: 'a'.repeat(494) })
    expect([exams(), planned().length]).toEqual([[], 2])
    expect(showToast).toHaveBeenLastCalledWith('error', expect.stringContaining('too long'))
  })
})

describe('the course fields', () => {
  const course = { name: 'Spagnolo', credits: 4, courseYear: 3, examType: 'elective', notes: 'Orale' }

  test.each([
    [{ resultKind: 'grade', inAverage: false }, { grade: 30 }],
    [RICONOSCIUTO, {}],
    [{ ...RICONOSCIUTO, replacesUngraded: true }, {}]
  ])('survive moving back and passing again: %j', async (kind, result) => {
    const exam = anExam({ ...course, ...kind })
    await startWith({ exams: [exam] })
    await record.moveBack(exam.id, false)
    await save({ name: course.name, ...result })
    expect([courseOf(exams()[0]), exams()[0].attempts]).toEqual([courseOf(exam), undefined])
  })

  test.each([
    [false, true],
    [true, undefined]
  ])(
    'say that recognising an exam to take with graded: %s replaces an ungraded one: %s',
    async (graded, replacesUngraded) => {
      await startWith({ planned: [aPlannedExam({ name: 'Tirocinio', graded })] })
      await save({ name: 'Tirocinio', resultKind: 'riconosciuto' })
      expect(exams()[0].replacesUngraded).toBe(replacesUngraded)
    }
  )

  test('all survive a refusal and the later pass', async () => {
    const entered = { ...course, resultKind: 'grade', inAverage: false }
    await startWith()
    const form = await enter({ ...entered, grade: 21, date: '2025-01-10' })
    await form.refuse()
    await save({ grade: 28 }, { passed: planned()[0] })
    // Only a grade can be refused, and that switch belongs to a recognised exam.
    expect([...Object.keys(entered), 'replacesUngraded'].sort()).toEqual([...COURSE_FIELDS].sort())
    expect(exams()).toMatchObject([{ ...entered, attempts: [{ date: '2025-01-10', grade: 21 }] }])
  })

  test('that are set in a refusal reach the exam to take, whose credits a refused module leaves alone', async () => {
    await startWith({ planned: [toTake('Reti', 12, { notes: 'Aula 3' })] })
    const form = await enter({
      name: 'reti',
      credits: 5,
      grade: 19,
      courseYear: 2,
      inAverage: false,
      notes: 'Orale'
    })
    await form.refuse('2090-01-01')
    expect(planned()).toMatchObject([
      { name: 'Reti', credits: 12, courseYear: 2, graded: false, notes: 'Aula 3\nOrale', date: '2090-01-01' }
    ])
  })

  test('give way when the student later expects a grade', async () => {
    await startWith({ exams: [anExam(RICONOSCIUTO)] })
    await record.editPlanned(await record.moveBack(exams()[0].id, false), { graded: true })
    expect(openForm({ passed: planned()[0] }).draft()).toMatchObject({ resultKind: 'grade', inAverage: true })
  })

  test('follow a second refusal that puts the exam back in the mean', async () => {
    await startWith()
    for (const inAverage of [false, true])
      await (await enter({ name: 'Reti', credits: 6, grade: 19, inAverage })).refuse()
    expect(planned().map(courseOf)).toEqual([expect.not.objectContaining({ inAverage: false })])
  })
})

test('two parts of one day, registered as one 28, give the portal’s mean', async () => {
  await startWith({ exams: [anExam({ credits: 6, grade: 22 })], planned: [toTake('Anatomia', 12)] })
  const parts = [27, 28].map((grade) => ({ date: '2025-01-10', grade, outcome: 'part' }))
  for (const part of parts) await record.noteAttempt(planned()[0].id, part, null)
  expect([meanOf(), briefly(planned())]).toEqual(['22.00', ['Anatomia 12']])
  await save({ grade: 28, date: '2025-01-10' }, { passed: planned()[0] })
  expect([meanOf(), exams()[1].attempts]).toEqual(['26.00', parts])
})

test.each([
  ['a pass', (form) => form.save(), () => exams()[0], { date: '2025-01-10' }, undefined],
  [
    'a refusal',
    (form) => form.refuse(),
    () => planned()[0],
    { date: null },
    [{ date: '2025-01-10', grade: 21 }]
  ]
])('%s ends the wait for a result, and keeps its day', async (_, answer, exam, expected, attempts) => {
  await startWith({ planned: [toTake('Reti', 6, { date: '2025-01-10' })] })
  await record.noteAttempt(planned()[0].id, { date: '2025-01-10', grade: null, outcome: 'waiting' }, null)
  expect(nearSittings(planned(), '2027-01-01')).toEqual({ due: [], next: [] })
  await answer(await enter({ name: 'Reti', grade: 21 }))
  expect(exam()).toMatchObject(expected)
  expect(exam().attempts).toEqual(attempts)
})

test('an exam dated after the graduation is saved only once the student keeps it in that degree', async () => {
  await startWith({ finished: { date: '2025-07-18', mark: 104, lode: false } })
  await save({ name: 'Reti', credits: 6, grade: 24, date: '2025-07-18' })
  const form = await enter({ name: 'Logica', credits: 6, grade: 24, date: '2025-07-19' })
  await form.save()
  expect([form.question(), exams().length]).toEqual(['degree', 1])
  await form.keepDegree()
  expect(exams()).toHaveLength(2)
})
