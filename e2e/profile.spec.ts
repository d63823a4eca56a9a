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

test('check 11: the profile persists, and Home shows progress against it', async ({ student }) => {
  await student.start({ exams: threeExams() })
  await student.tap('set-up-profile')
  await save(student, GIULIA)
  await student.expectToast('Profile saved')
  await student.restart()
  await expect(student.id('profile-band')).toHaveText("Giulia BianchiBachelor's · Ingegneria")
  await expect(student.id('credits-progress')).toContainText('18 / 180')
  await student.tap('tab-profile')
  await expect(student.id('field-studentId')).toHaveValue('00123456')
  expect(await student.stored('profile:v1')).toEqual({ ...GIULIA, updatedAt: expect.any(String) })
})

test('filled fields can be emptied again', async ({ student }) => {
  await student.start({ profile: GIULIA, tab: 'profile' })
  await save(student, {
    firstName: '',
    surname: '',
    faculty: '',
    requiredCredits: '',
    degreeType: 'bachelor'
  })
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
