import { expect } from '@playwright/test'
import { fills, holdsLongRow, list, scene, shows } from './steps'

export const listScenes = {
  list: scene(list, shows('exam-row')),
  'no matches': scene(list, (student) => student.id('exam-search').fill('zzz'), shows('no-matches')),
  'swiped row': scene(list, (student) => student.swipe(student.rows().first()), shows('row-delete')),
  'delete confirmation': scene(list, holdsLongRow, shows('delete-effect')),
  'undo bar': scene(list, holdsLongRow, 'confirm-accept', (student) => expect(student.rows()).toHaveCount(2)),
  toast: scene(list, 'add-exam', fills({ name: 'Fisica I', credits: 6, grade: 27 }), 'save-exam', (student) =>
    expect(student.id('toast'))
      .toBeVisible()
      .then(() => student.page.waitForTimeout(800))
  )
}
