import { expect } from '@playwright/test'
import { aPlan } from '../../src/__tests__/support/plans'
import { anExam, aPlannedExam } from './samples'

export const PISA = { lodeValue: 33, dropCount: 1, multiplier: 3, offset: 18 }

/** The example of docs/graduation.md: starting mark 101.13, and 26.97 needed for 105. */
export const workedExample = () => ({
  exams: [
    anExam({ name: 'Analisi I', grade: 30, lode: true, credits: 9 }),
    anExam({ name: 'Fisica', grade: 24, credits: 6 }),
    anExam({ name: 'Chimica', grade: 19, credits: 12 }),
    anExam({ name: 'Algebra', grade: 27, credits: 9 })
  ],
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

export async function openGraduation(student, stored) {
  await student.start(stored)
  await student.tap('open-graduation')
}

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
