import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { list, scene, shows } from './steps'

const BACKUP = readFileSync('src/store/__tests__/fixtures/backup-v1.json', 'utf8')

const picks = (content) => (student) => student.importFile(content)

const withVersion = (...steps) =>
  scene(list, picks(BACKUP), 'backup-restore', shows('undo-bar'), 'tab-profile', 'open-backups', ...steps)

export const filesScenes = {
  backups: withVersion(shows('earlier-version')),
  'earlier version': withVersion('earlier-version', shows('backup-replaces')),
  'deleting a version': withVersion('version-delete', shows('confirm-accept')),
  'restore into an empty app': scene({ tab: 'exams' }, picks(BACKUP), shows('backup-restore')),
  'restore over a record': scene(list, picks(BACKUP), shows('backup-replaces')),
  'restore refusal': scene(list, picks(BACKUP.slice(0, 99)), shows('import-refused')),
  'empty list': scene({ tab: 'exams' }, shows('no-exams')),
  menu: scene(list, 'exams-menu', (student) => expect(student.id('menu-surface')).toHaveCSS('opacity', '1')),
  'delete all': scene(list, 'exams-menu', 'menu-delete-all', shows('confirm-word'))
}
