import { aDeadline } from '../../../src/__tests__/support/builders'
import { aPlan } from '../../../src/__tests__/support/plans'
import { aPlannedExam } from '../samples'
import { filled, fills, scene, shows, tapsFirst } from './steps'

const plan = aPlan({
  thesisPoints: 4.5,
  goal: 'lode',
  planned: [
    aPlannedExam({
      name: 'Istituzioni di diritto processuale amministrativo',
      credits: 30,
      date: '2025-12-15',
      attempts: [{ date: '2025-09-30', grade: 19 }]
    }),
    aPlannedExam({ name: 'Reti', grade: 30, lode: true, date: '2090-02-01' }),
    aPlannedExam({ name: 'Diritto privato' }),
    aPlannedExam({ name: 'Prova finale', graded: false })
  ],
  deadlines: [
    aDeadline({
      name: 'Borsa di studio regionale, secondo anno',
      credits: 400,
      from: '2025-08-11',
      by: '2090-08-10'
    }),
    aDeadline()
  ]
})

const term = { ...filled, plan }
const toTake = (...steps) => scene({ ...term, tab: 'exams' }, 'exams-to-take', ...steps)
const sitting = (outcome, ...steps) => scene(term, 'next-sitting', `outcome-${outcome}`, ...steps)

export const termScenes = {
  'Home with a sitting and two deadlines': scene(term, shows('next-deadline'), shows('missed-deadline')),
  'exams to take': toTake((student) => student.id('exam-search').fill('r'), shows('other-matches')),
  'no exams to take': scene({ tab: 'exams' }, 'exams-to-take', shows('no-planned')),
  'all exams to take': toTake(shows('how-did-it-go')),
  'planning a name again': toTake(
    'add-exam',
    fills({ name: 'Reti', credits: 6 }),
    'save-planned',
    shows('confirm-accept')
  ),
  'planned exam form': toTake(
    tapsFirst('edit-planned'),
    fills({ name: '' }),
    'save-planned',
    shows('error-name')
  ),
  'how did it go': scene(term, 'next-sitting', shows('outcome-skipped')),
  'refused grade’s error': sitting('refused', 'save-sitting', shows('error-grade')),
  'refused grade’s effect': sitting('refused', fills({ grade: 19 }), shows('grade-effect')),
  'passed a part': sitting('part', shows('field-part')),
  'waiting for the result': sitting('waiting', shows('field-next')),
  'form of a passed exam': sitting('passed', fills({ grade: 18 }), shows('refuse-grade')),
  'refusing a grade': sitting('passed', fills({ grade: 18 }), 'refuse-grade', shows('field-next')),
  'moving back': scene(
    { ...term, tab: 'exams' },
    (student) => student.rows().nth(1).click(),
    'move-back',
    shows('field-asRefused')
  ),
  deadlines: scene(term, 'open-deadlines', tapsFirst('deadline-exams'), shows('counted-exam')),
  'deadline form': scene(
    { tab: 'profile' },
    'profile-deadlines',
    'add-deadline',
    'save-deadline',
    shows('error-by')
  )
}
