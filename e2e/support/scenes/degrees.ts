import { readFileSync } from 'node:fs'
import { aPlan } from '../../../src/__tests__/support/plans'
import { laterDegrees } from '../degrees'
import { filled, scene, shows, tapsFirst } from './steps'

const finished = { ...filled, plan: aPlan({ finished: { date: '2025-12-15', mark: 110, lode: true } }) }
const two = { ...filled, keys: laterDegrees({ second: finished }) }
const six = { keys: laterDegrees({ a: {}, b: {}, c: {}, d: {}, e: {} }), tab: 'profile' }

export const degreesScenes = {
  'new degree': scene({ tab: 'profile' }, 'degree-new', 'save-degree', shows('error-newDegree')),
  'no room for a degree': scene(six, 'degree-new', shows('degrees-full')),
  'Home of a finished degree': scene(two, shows('final-mark')),
  'Home of the only degree, finished': scene(finished, shows('home-next-degree')),
  'form that names its degree': scene({ ...two, tab: 'exams' }, 'add-exam', shows('save-exam')),
  degrees: scene(two, 'degree-switch', shows('degree-row')),
  'final mark': scene(two, 'degree-switch', tapsFirst('degree-edit'), 'save-finish', shows('error-mark')),
  'restore over several degrees': scene(
    { ...two, tab: 'exams' },
    (student) => student.importFile(readFileSync('src/store/__tests__/fixtures/backup-v2.json')),
    shows('restore-warning')
  ),
  'deleting a degree': scene(two, 'open-finished', 'delete-degree', shows('confirm-word'))
}
