import { aPlan } from '../../../src/__tests__/support/plans'
import { inTriedRow } from '../graduation'
import { aPlannedExam } from '../samples'
import { filled, fills, scene, shows } from './steps'

const plan = aPlan({
  rules: { lodeValue: 33, dropUnit: 'credits', dropCount: 9, pointsPerLode: 0.5, rounding: 'up' },
  thesisPoints: 4.5,
  goal: 'lode',
  planned: [
    aPlannedExam({ name: 'Istituzioni di diritto processuale amministrativo', credits: 30 }),
    aPlannedExam({ name: 'Reti', grade: 27 }),
    aPlannedExam({ name: 'Diritto privato' }),
    aPlannedExam({ name: 'Prova finale', graded: false })
  ]
})

const planned = { ...filled, plan }
const page = (stored, ...steps) => scene(stored, 'open-graduation', shows('graduation-lead'), ...steps)

export const graduationScenes = {
  'Home with a plan': scene(planned, shows('card-needed')),
  'empty graduation': page({}),
  'graduation without a plan': page(filled, shows('field-goal')),
  graduation: page(planned, shows('graduation-answers')),
  'graduation unfolded': page(planned, 'graduation-answers', shows('field-ungradedTotal')),
  'graduation past the degree’s credits': page(
    { ...planned, profile: { requiredCredits: 60 } },
    shows('graduation-surplus')
  ),
  'graduation errors': page(
    planned,
    'graduation-answers',
    fills({ goal: 120, thesisPoints: 16 }),
    shows('error-thesisPoints')
  ),
  'graduation working': page(planned, 'graduation-withAllLode', shows('working')),
  'course rules': page(filled, 'open-rules', shows('more-rules')),
  'course rules errors': page(
    planned,
    'open-rules',
    fills({ multiplier: 9 }),
    'save-rules',
    shows('error-multiplier')
  ),
  'What if': page(planned, 'open-what-if', shows('what-if-clear')),
  'What if with a lode and an error': page(
    planned,
    'open-what-if',
    async (student) => {
      await inTriedRow(student, 'Istituzioni', 'field-grade').fill('35')
      await inTriedRow(student, 'Reti', 'field-grade').fill('30')
    },
    shows('field-lode')
  ),
  'empty What if': page(filled, 'open-what-if', shows('what-if-add'))
}
