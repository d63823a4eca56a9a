import { expect } from '@playwright/test'
import { aPlan } from '../../src/__tests__/support/plans'
import { aDeadline, anExam, aPlannedExam, career } from './samples'

export const PISA = { lodeValue: 33, dropCount: 1, multiplier: 3, offset: 18 }

/** The example of docs/graduation.md: starting mark 101.13, and 26.97 needed for 105. */
export const workedExample = () => ({
  exams: [
    anExam({ name: 'Analisi I', grade: 30, lode: true, credits: 9 }),
    anExam({ name: 'Fisica', grade: 24, credits: 6 }),
    anExam({ name: 'Chimica', grade: 19, credits: 12 }),
    anExam({ name: 'Algebra', grade: 27, credits: 9 })
  ],
  profile: { requiredCredits: 51 },
  plan: aPlan({
    rules: { lodeValue: 33, pointsPerLode: 0.5, dropUnit: 'credits', dropCount: 9 },
    thesisPoints: 4,
    goal: 105,
    planned: [
      aPlannedExam({ id: 'reti', name: 'Reti di calcolatori', credits: 9 }),
      aPlannedExam({ id: 'basi', name: 'Basi di dati', credits: 6 })
    ]
  })
})

/** A student who uses everything: a profile, rules, a goal, sittings and a deadline. */
export const thirdYear = () => ({
  exams: career().slice(0, 17),
  profile: {
    firstName: 'Giulia',
    surname: 'Bianchi',
    degreeType: 'bachelor',
    faculty: 'Ingegneria',
    requiredCredits: 180
  },
  plan: aPlan({
    rules: { lodeValue: 33 },
    thesisPoints: 6,
    ungradedTotal: 12,
    goal: 95,
    planned: ['Reti di calcolatori', 'Basi di dati', 'Sistemi operativi', 'Economia', 'Logica'].map(
      (name, index) => aPlannedExam({ name, credits: 9, date: `2090-02-1${index}` })
    ),
    deadlines: [aDeadline({ name: 'Borsa di studio', credits: 160, by: '2090-08-10' })]
  })
})

export async function openGraduation(student, stored) {
  await student.start(stored)
  await student.tap('open-graduation')
}

/** Opens Graduation and unfolds its questions, which the stored plan has answered. */
export async function openAnswers(student, stored) {
  await openGraduation(student, stored)
  await student.tap('graduation-answers')
}

/** The sum of the degree's credits is in the working of the leading figure. */
export async function expectCredits(student, text) {
  await student.tap('graduation-lead')
  await expect(student.id('credits-account')).toContainText(text)
  await student.tap('close-working')
}

export const inTriedRow = (student, name, testId) =>
  student.id('what-if-row').filter({ hasText: name }).getByTestId(testId)

export async function expectFigures(student, figures) {
  for (const [name, text] of Object.entries(figures))
    await expect(student.id(`graduation-${name}`)).toHaveText(text)
}

export async function setRules(student, { mean, dropUnit, rounding, ...typed }) {
  for (const id of [
    'open-rules',
    'more-rules',
    `mean-${mean}`,
    `dropUnit-${dropUnit}`,
    `rounding-${rounding}`
  ])
    await student.tap(id)
  await student.fill(typed)
  await student.tap('save-rules')
  await expect(student.id('save-rules')).toBeHidden()
}

export async function openPlanned(student, stored) {
  await student.start(stored)
  await showPlanned(student)
}

export async function showPlanned(student) {
  await student.tap('tab-exams')
  await student.tap('exams-to-take')
}

export const inRow = (student, name, testId) =>
  student.id('planned-row').filter({ hasText: name }).getByTestId(testId)

export async function tellOutcome(student, name, outcome) {
  await inRow(student, name, 'how-did-it-go').click()
  await student.tap(`outcome-${outcome}`)
}

/** Looks at Graduation from a tab, and goes on to the exams to take. */
export async function expectForecast(student, figures) {
  await student.tap('tab-home')
  await student.tap('open-graduation')
  await expectFigures(student, figures)
  await student.tap('open-planned')
}
