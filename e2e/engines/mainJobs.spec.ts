import { expect } from '@playwright/test'
import { aPlan } from '../../src/__tests__/support/plans'
import { laterDegrees } from '../support/degrees'
import { layoutFaults } from '../support/layoutFaults'
import { aDeadline, aPlannedExam, threeExams } from '../support/samples'
import { PAGES } from './pages'
import { PHONE } from './support/engine'
import { test } from './support/test'
import { eventually } from './support/visitor'

/** Two degrees, a sitting and a deadline, so that Home leads to every page. */
const RECORD = laterDegrees({
  second: {
    exams: threeExams(),
    plan: aPlan({
      goal: 105,
      planned: [aPlannedExam({ name: 'Reti di calcolatori', date: '2025-12-15' })],
      deadlines: [aDeadline({ by: '2090-08-10' })]
    })
  }
})

const expectRows = (student, names) =>
  student.expectTexts('exam-row').toEqual(names.map((name) => expect.stringContaining(name)))

async function expectMean(student, mean) {
  await student.tap('tab-home')
  await student.expectTexts('stat-weightedMean').toEqual([mean])
}

async function addChimica(student) {
  await student.tap('tab-exams', 'add-exam')
  await student.fill({ name: 'Chimica', credits: '6', grade: '28' })
  await student.tap('save-exam')
  await student.sees('exam-row', 'Chimica')
}

/** The screen in sight takes the phone's whole width and no more, and cuts nothing off. */
async function expectToFit(engine) {
  const edges = () => {
    const screen = [...document.querySelectorAll('main')].find((main) => main.checkVisibility())
    const boxes = [screen, ...screen.querySelectorAll('input, textarea, svg, [role]')]
      .filter((element) => element.checkVisibility())
      .map((element) => element.getBoundingClientRect())
    const [left, right] = [
      Math.min(...boxes.map((box) => box.left)),
      Math.max(...boxes.map((box) => box.right))
    ]
    return [left, right, document.documentElement.scrollWidth].map(Math.round)
  }
  await eventually(() => engine.evaluate(edges)).toEqual([0, PHONE.width, PHONE.width])
  await eventually(() => engine.evaluate(layoutFaults)).toEqual([])
}

test('an exam is added, counted, and still there after a reload', async ({ student }) => {
  await student.start(RECORD)
  await addChimica(student)
  await expectMean(student, '27.71')
  await student.reload()
  await expectMean(student, '27.71')
  await student.tap('tab-exams')
  await expectRows(student, ['Chimica', 'Inglese B2', 'Fisica I', 'Analisi I'])
})

test('a deletion is undone, and another outlasts a reload', async ({ student }) => {
  await student.start(RECORD)
  await student.tap('tab-exams')
  await student.holdRow('Analisi I')
  await student.tap('confirm-accept')
  await expectRows(student, ['Inglese B2', 'Fisica I'])
  await student.tap('undo-delete')
  await expectRows(student, ['Inglese B2', 'Fisica I', 'Analisi I'])

  await student.holdRow('Fisica I')
  await student.tap('confirm-accept')
  await expectRows(student, ['Inglese B2', 'Analisi I'])
  await student.reload()
  await expectMean(student, '30.00')
})

test('a list is pasted from the clipboard, previewed and added', async ({ student, engine }) => {
  const list = [
    'Esame\tData\tCFU\tVoto\tAnno\tTipo',
    'Probabilità\t01/10/2024\t12\t27\t1\tobbligatorio',
    'Chimica\t02/10/2024\t6\t21\t1\tobbligatorio'
  ].join('\n')
  await student.copy(list)
  await student.start()
  await student.tap(...PAGES.PasteList.taps)
  await student.pasteInto('paste-text')
  await student.expectTexts('paste-text').toEqual([list])
  await student.tap('paste-continue')
  await student.expectTexts('import-row').toHaveLength(2)
  await expectToFit(engine)
  await student.tap('import-append')
  await expectRows(student, ['Chimica', 'Probabilità'])
  await expectMean(student, '25.00')
})

test('after one visit, the app starts and saves with the server gone', async ({ student, engine, host }) => {
  await student.start(RECORD)
  await eventually(() => engine.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated')
  host.close()
  await student.open('about:blank')
  await student.open(host.url)
  await addChimica(student)
  await student.reload()
  await expectMean(student, '27.71')
  expect(await engine.evaluate(async () => (await document.fonts.load('1em ionicons')).length)).toBe(1)
})

test('only Firefox explains a request to keep the storage', async ({ student, engineName }) => {
  await student.start()
  await addChimica(student)
  await expectMean(student, '28.00')
  await student.expectTexts('keep-hint').toHaveLength(engineName === 'firefox' ? 1 : 0)
})

for (const [name, { taps, shows }] of Object.entries(PAGES)) {
  test(`${name} opens, and fits the phone`, async ({ student, engine }) => {
    await student.start(RECORD)
    await student.tap(...taps)
    await student.sees(shows)
    await expectToFit(engine)
  })
}
