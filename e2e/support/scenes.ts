import { expect } from '@playwright/test'
import { anExam, career, IDONEITA, RICONOSCIUTO, sampleFile } from './samples'

const LONG_NAME =
  'Istituzioni di diritto pubblico comparato e dell’Unione europea, con laboratorio di analisi delle fonti e dei casi (A–L)'

/** The widest content: a 120-character name, the longest result and a base of 110.00. */
const exams = () => [
  anExam({ name: LONG_NAME, date: '2025-09-30', grade: 30, lode: true, credits: 12 }),
  anExam({ name: 'Diritto privato', date: '2025-10-01', ...RICONOSCIUTO }),
  anExam({ name: 'Inglese B2', ...IDONEITA })
]

const profile = {
  firstName: 'Mariafrancesca',
  surname: 'Della Valle',
  degreeType: 'singleCycle',
  faculty: 'Giurisprudenza',
  requiredCredits: 300
}

/** A scene that starts on the stored values and then takes steps: test ids to tap, or functions. */
const scene =
  (stored, ...steps) =>
  async (student) => {
    await student.start(stored)
    for (const step of steps) await (typeof step === 'string' ? student.tap(step) : step(student))
  }

const shows = (testId) => (student) => expect(student.id(testId).first()).toBeVisible()
const fills = (values) => (student) => student.fill(values)
const imports = (name) => (student) => student.importFile(sampleFile(name))
const tapsLastButtonOf = (testId) => (student) => student.id(testId).last().getByRole('button').last().click()
const holdsLongRow = (student) => student.row(LONG_NAME).click({ delay: 700, position: { x: 20, y: 20 } })

const filled = { exams: exams(), profile }
const list = { ...filled, tab: 'exams' }
const damaged = { exams: JSON.stringify([...exams(), 7]), tab: 'exams' }

const afterFailedRead =
  (...steps) =>
  async (student) => {
    await student.breakNextRead()
    await scene(filled, ...steps)(student)
  }

/** Every screen and dialog, by name. */
export const SCENES = {
  'empty Home': scene({}),
  Home: scene(filled),
  'a statistic’s working': scene(filled, 'stat-weightedBase', shows('working')),
  'damage notice': scene(damaged, shows('damaged-exams')),
  'discard question': scene(damaged, tapsLastButtonOf('damaged-exams'), shows('confirm-accept')),
  'unreadable notice': afterFailedRead(shows('unreadable')),
  'reset question': afterFailedRead(tapsLastButtonOf('unreadable'), shows('confirm-word')),
  'error in a screen': scene({}, (student) => student.plantError(), 'add-first-exam', shows('crash')),
  'empty list': scene({ tab: 'exams' }, shows('no-exams')),
  list: scene(list, shows('exam-row')),
  'no matches': scene(list, (student) => student.id('exam-search').fill('zzz'), shows('no-matches')),
  'swiped row': scene(list, (student) => student.swipe(student.rows().first()), shows('row-delete')),
  menu: scene(list, 'exams-menu', (student) => expect(student.id('menu-surface')).toHaveCSS('opacity', '1')),
  'delete confirmation': scene(list, holdsLongRow, shows('delete-effect')),
  'undo bar': scene(list, holdsLongRow, 'confirm-accept', (student) => expect(student.rows()).toHaveCount(2)),
  'delete all': scene(list, 'exams-menu', 'menu-delete-all', shows('confirm-word')),
  'new form': scene(list, 'add-exam', shows('field-name')),
  'filled form': scene(list, 'add-exam', fills({ name: 'Fisica I', credits: 6, grade: 30, lode: true })),
  'ungraded form': scene(list, 'add-exam', fills({ credits: 3, resultKind: 'riconosciuto' })),
  'form errors': scene(list, 'add-exam', fills({ credits: 45 }), 'save-exam', shows('error-name')),
  'edit form': scene(list, (student) => student.rows().first().click(), shows('delete-exam')),
  'deleted exam’s form': scene(
    list,
    (student) => student.rows().first().click(),
    'delete-exam',
    'confirm-accept',
    (student) => expect(student.page).toHaveURL(/Exams/),
    (student) => student.page.goForward(),
    shows('exam-gone')
  ),
  'leave question': scene(list, 'add-exam', fills({ name: 'Fisica' }), 'go-back', shows('confirm-accept')),
  toast: scene(list, 'add-exam', fills({ name: 'Fisica I', credits: 6, grade: 27 }), 'save-exam', (student) =>
    expect(student.id('toast'))
      .toBeVisible()
      .then(() => student.page.waitForTimeout(800))
  ),
  'chart hint': scene({ tab: 'charts' }, shows('chart-hint')),
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map((number) => [
      `chart ${number}`,
      scene({ exams: career(), tab: 'charts' }, `chart-${number}`, shows('chart-plot'))
    ])
  ),
  profile: scene({ ...filled, tab: 'profile' }, shows('save-profile')),
  'profile errors': scene(
    { tab: 'profile' },
    fills({ enrolmentYear: 1900, requiredCredits: 401 }),
    'save-profile',
    shows('error-requiredCredits')
  ),
  'import preview': scene(list, imports('bad-rows.csv'), shows('import-invalid-row')),
  'replace question': scene(list, imports('clean.csv'), 'import-replace', shows('confirm-accept')),
  'import refusal': scene(list, imports('windows-1252.csv'), shows('import-refused'))
}
