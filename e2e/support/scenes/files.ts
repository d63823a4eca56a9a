import { expect } from '@playwright/test'
import { list, scene, shows } from './steps'

export const filesScenes = {
  'empty list': scene({ tab: 'exams' }, shows('no-exams')),
  menu: scene(list, 'exams-menu', (student) => expect(student.id('menu-surface')).toHaveCSS('opacity', '1')),
  'delete all': scene(list, 'exams-menu', 'menu-delete-all', shows('confirm-word'))
}
