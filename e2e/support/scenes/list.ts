import { expect } from '@playwright/test'
import { fills, holdsLongRow, list, scene, shows } from './steps'

const saved = (result, ...steps) =>
  scene(
    list,
    'add-exam',
    fills({ name: 'Fisica I', credits: 6, ...result }),
    'save-exam',
    shows('exam-row'),
    ...steps
  )

export const listScenes = {
  list: scene(list, shows('exam-row')),
  'grouped list': scene({ ...list, plan: { groupsByYear: true } }, shows('year-heading')),
  'no matches': scene(list, (student) => student.id('exam-search').fill('zzz'), shows('no-matches')),
  'swiped row': scene(list, (student) => student.swipe(student.rows().first()), shows('row-delete')),
  'delete confirmation': scene(list, holdsLongRow, shows('grade-effect')),
  'undo bar': scene(list, holdsLongRow, 'confirm-accept', (student) => expect(student.rows()).toHaveCount(2)),
  toast: saved({ grade: 27 }, shows('toast')),
  'toast for a 30L': saved({ grade: 30, lode: true }, shows('lode-celebration'))
}
