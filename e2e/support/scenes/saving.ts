import { aPlan } from '../../../src/__tests__/support/plans'
import { laterDegrees } from '../degrees'
import { aPlannedExam } from '../samples'
import { filled, fills, scene, shows } from './steps'

const LONG_NAME = 'Istituzioni di diritto processuale amministrativo'

const plan = aPlan({
  thesisPoints: 4.5,
  goal: 'lode',
  ungradedTotal: 12,
  planned: [
    aPlannedExam({
      name: LONG_NAME,
      credits: 30,
      notes: 'Portare il codice',
      attempts: [{ date: '2025-09-30', grade: 27, outcome: 'part', part: 'Scritto' }]
    }),
    aPlannedExam({ name: 'Reti di calcolatori' }),
    aPlannedExam({ name: 'Diritto privato' })
  ]
})

const form = (values, ...steps) => scene({ ...filled, plan }, 'home-add-exam', fills(values), ...steps)

const finished = { ...filled, plan: aPlan({ finished: { date: '2025-12-15', mark: 110, lode: true } }) }
const late = (...steps) =>
  scene(
    { keys: laterDegrees({ second: finished }) },
    'home-add-exam',
    fills({ name: 'Reti', credits: 6, grade: 27 }),
    ...steps
  )

export const savingScenes = {
  'form with a suggestion': form({ name: 'ret' }, shows('suggestion')),
  'link as a question': form({ credits: 6, name: 'Istituzioni di diritto' }, shows('link-yes')),
  'link to a recorded and planned name': form({ name: 'Diritto privato', grade: 24 }, shows('link-replace')),
  'link sheet': form({ name: 'Diritto privato' }, 'link-change', shows('link-option')),
  'link asked by Save': form({ name: 'Reti', credits: 6, grade: 24 }, 'save-exam', shows('link-none')),
  'module choice': form(
    { name: LONG_NAME, credits: 12, grade: 24 },
    shows('module-keep'),
    shows('linked-notes')
  ),
  'recognised credits': form({ credits: 6, resultKind: 'riconosciuto' }, shows('field-replacesUngraded')),
  'form after the graduation': late(shows('after-graduation')),
  'choice of a degree': late('save-exam', shows('degree-option')),
  'choice of a new degree': late('save-exam', 'degree-start', shows('newDegree-master'))
}
