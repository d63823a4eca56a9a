import { expect } from '@playwright/test'
import { filled, fills, list, scene, shows } from './steps'

export const formsScenes = {
  'duplicate warning': scene(
    list,
    'add-exam',
    fills({ name: 'Diritto privato', date: '2025-10-01' }),
    shows('duplicate-warning')
  ),
  retake: scene(
    list,
    'add-exam',
    fills({ name: 'Diritto privato', grade: 28 }),
    'link-replace',
    shows('attempt')
  ),
  'unsaved profile': scene({ tab: 'profile' }, fills({ degreeType: 'master' }), shows('profile-unsaved')),
  'new form': scene(list, 'add-exam', shows('field-name')),
  'filled form': scene(list, 'add-exam', fills({ name: 'Fisica I', credits: 6, grade: 30, lode: true })),
  'unfolded form': scene(list, 'add-exam', 'form-more', shows('field-notes')),
  'ungraded form': scene(list, 'add-exam', fills({ credits: 3, resultKind: 'riconosciuto' })),
  'form errors': scene(list, 'add-exam', fills({ credits: 45 }), 'save-exam', shows('error-name')),
  'edit form': scene(list, (student) => student.rows().first().click(), shows('delete-exam')),
  'deleted exam’s form': scene(
    list,
    (student) => student.rows().first().click(),
    (student) => student.page.goBack(),
    (student) => student.rows().first().press('Delete'),
    'confirm-accept',
    (student) => expect(student.rows()).toHaveCount(2),
    (student) => student.page.goForward(),
    shows('exam-gone')
  ),
  'leave question': scene(list, 'add-exam', fills({ name: 'Fisica' }), 'go-back', shows('confirm-save')),
  profile: scene({ ...filled, tab: 'profile' }, shows('save-profile')),
  'picker of the gender': scene({ tab: 'profile' }, 'field-gender', shows('gender-undisclosed')),
  'picker of the degree type': scene(
    { ...filled, tab: 'profile' },
    'field-degreeType',
    shows('clear-degreeType')
  ),
  'profile errors': scene(
    { tab: 'profile' },
    fills({ enrolmentYear: 1900, requiredCredits: 401 }),
    'save-profile',
    shows('error-requiredCredits')
  )
}
