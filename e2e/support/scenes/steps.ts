import { expect } from '@playwright/test'
import { anExam, IDONEITA, RICONOSCIUTO, sampleFile } from '../samples'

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
export const scene =
  (stored, ...steps) =>
  async (student) => {
    await student.start(stored)
    for (const step of steps) await (typeof step === 'string' ? student.tap(step) : step(student))
  }

export const shows = (testId) => (student) =>
  expect(student.id(testId).filter({ visible: true }).first()).toBeVisible()
export const fills = (values) => (student) => student.fill(values)
export const imports = (name) => (student) => student.importFile(sampleFile(name))
export const tapsFirst = (testId) => (student) => student.id(testId).first().click()
export const tapsLastButtonOf = (testId) => (student) =>
  student.id(testId).last().getByRole('button').last().click()
export const holdsLongRow = (student) =>
  student.row(LONG_NAME).click({ delay: 700, position: { x: 20, y: 20 } })

export const filled = { exams: exams(), profile }
export const list = { ...filled, tab: 'exams' }
export const damaged = { exams: JSON.stringify([...exams(), 7]), tab: 'exams' }

export const afterFailedRead =
  (...steps) =>
  async (student) => {
    await student.breakNextRead()
    await scene(filled, ...steps)(student)
  }
