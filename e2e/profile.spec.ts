import { manyExams, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

const GIULIA = {
  firstName: 'Giulia',
  surname: 'Bianchi',
  gender: 'female',
  studentId: '00123456',
  university: 'Università di Pisa',
  faculty: 'Ingegneria',
  enrolmentYear: 2023,
  degreeType: 'bachelor',
  requiredCredits: 180
}

async function save(student, values) {
  await student.fill(values)
  await student.tap('save-profile')
}

test('check 11: the profile persists, and Home shows progress against it @journey', async ({ student }) => {
  await student.start({ exams: threeExams() })
  await student.tap('set-up-profile')
  await save(student, GIULIA)
  await student.expectToast('Profile saved')
  await student.restart()
  await expect(student.id('home')).toHaveText(/^Giulia Bianchi\W*Bachelor's · Ingegneria/)
  await expect(student.id('credits-progress')).toContainText('18 / 180')
  await student.tap('tab-profile')
  await expect(student.id('field-studentId')).toHaveValue('00123456')
  expect(await student.stored('profile:v1')).toEqual({ ...GIULIA, updatedAt: expect.any(String) })
})

test('filled fields can be emptied again', async ({ student }) => {
  await student.start({ profile: GIULIA, tab: 'profile' })
  for (const id of ['field-gender', 'clear-gender', 'field-degreeType', 'clear-degreeType'])
    await student.tap(id)
  await save(student, {
    firstName: '',
    surname: '',
    faculty: '',
    university: '',
    studentId: '',
    enrolmentYear: '',
    requiredCredits: ''
  })
  await student.expectToast('Profile saved')
  expect(await student.stored('profile:v1')).toMatchObject({ gender: null, degreeType: null })
  await student.tap('tab-home')
  await expect(student.id('set-up-profile')).toBeVisible()
  await expect(student.id('credits-progress')).toBeHidden()
})

test('the bar stops at full, and its text keeps the true figure', async ({ student, page }) => {
  await student.start({ exams: manyExams(12), profile: { requiredCredits: 60 } })
  await expect(student.id('credits-progress')).toContainText('78 / 60')
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60')
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuetext', '78 of 60')
})

test('values past a limit are refused, and a failed write keeps the form', async ({ student }) => {
  await student.start({ tab: 'profile' })
  await save(student, { enrolmentYear: 1949, requiredCredits: 401 })
  await expect(student.id('field-enrolmentYear')).toBeFocused()
  await expect(student.id('error-requiredCredits')).toContainText('1 to 400')

  await student.breakWrites()
  await save(student, { enrolmentYear: 2020, requiredCredits: 120 })
  await student.expectToast('Could not save')
  await expect(student.id('field-requiredCredits')).toHaveValue('120')
  expect(await student.stored('profile:v1')).toBeNull()
})

test('another tab’s save neither wipes typed text nor is undone', async ({ student, context }) => {
  await student.start({ tab: 'profile' })
  await student.fill({ firstName: 'Giulia' })
  const other = new Student(await context.newPage(), student.url)
  await other.start({ tab: 'profile' })
  await save(other, { surname: 'Bianchi' })
  await expect(student.id('field-surname')).toHaveValue('Bianchi')
  await student.tap('save-profile')
  await expect
    .poll(() => student.stored('profile:v1'))
    .toMatchObject({ firstName: 'Giulia', surname: 'Bianchi' })
})

test('unsaved edits are marked, and leaving asks', async ({ student }) => {
  await student.start({ profile: GIULIA, tab: 'profile' })
  await student.fill({ firstName: 'Anna' })
  await expect(student.id('profile-unsaved')).toHaveText('Not saved yet: First name')
  await student.tap('tab-home')
  await student.tap('confirm-cancel')
  await expect(student.id('field-firstName')).toHaveValue('Anna')
  await student.tap('tab-home')
  await student.tap('confirm-accept')
  await student.tap('tab-profile')
  await expect(student.id('field-firstName')).toHaveValue('Giulia')

  await save(student, { firstName: ' Anna ' })
  await expect(student.id('profile-unsaved')).toBeHidden()
  await student.tap('tab-home')
  await expect(student.id('home')).toContainText('Anna Bianchi')
})

test('the links are in sight at the top, and leaving by one offers to save the edits @journey', async ({
  student
}) => {
  await student.start({ profile: GIULIA, tab: 'profile' })
  for (const id of ['open-backups', 'profile-deadlines', 'profile-degrees'])
    await expect(student.id(id)).toBeInViewport({ ratio: 1 })
  await student.fill({ firstName: 'Anna' })
  await student.tap('profile-deadlines')
  await student.tap('confirm-save')
  await expect(student.id('no-deadlines')).toBeVisible()
  expect(await student.stored('profile:v1')).toMatchObject({ ...GIULIA, firstName: 'Anna' })
})

test('a degree type fills in empty credits, and a profile without a name counts as set up', async ({
  student
}) => {
  await student.start({ tab: 'profile' })
  await student.fill({ degreeType: 'master' })
  await expect(student.id('field-requiredCredits')).toHaveValue('120')
  for (const id of ['field-degreeType', 'clear-degreeType', 'save-profile']) await student.tap(id)
  await student.expectToast('Profile saved')
  await student.tap('tab-home')
  await expect(student.id('credits-progress')).toContainText('0 / 120')
  await expect(student.id('set-up-profile')).toBeHidden()
})

test('credits that a degree type filled in follow the next type, also on a later visit', async ({
  student
}) => {
  await student.start({ tab: 'profile' })
  await student.fill({ degreeType: 'master' })
  await save(student, { degreeType: 'bachelor' })
  await student.expectToast('Profile saved')
  await student.restart()
  await expect(student.id('credits-progress')).toContainText('0 / 180')
  await student.tap('tab-profile')
  await student.fill({ degreeType: 'master' })
  await expect(student.id('field-requiredCredits')).toHaveValue('120')
  await student.fill({ requiredCredits: 121, degreeType: 'bachelor' })
  await expect(student.id('field-requiredCredits')).toHaveValue('121')
})

test('stored values past today’s rules neither fill Home nor block other fields', async ({ student }) => {
  const stored = { firstName: 'Maria '.repeat(250).trim(), faculty: 'a'.repeat(1500), enrolmentYear: 2099 }
  await student.start({ profile: stored })
  await expect(student.id('stat-weightedMean')).toBeInViewport({ ratio: 1 })
  await student.tap('tab-profile')
  await save(student, { surname: 'b'.repeat(1500) })
  await expect(student.id('error-surname')).toHaveText('Use at most 100 characters.')
  await save(student, { surname: 'Bianchi' })
  await expect.poll(() => student.stored('profile:v1')).toMatchObject({ ...stored, surname: 'Bianchi' })
})
