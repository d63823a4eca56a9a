import { anExam, career, detailsOf, manyExams, someDetails, threeExams } from './support/samples'
import { expect, test } from './support/test'

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

async function openForm(student, exams = threeExams()) {
  await student.start({ exams, tab: 'exams' })
  await student.tap('add-exam')
}

test.describe('speed', () => {
  test('three taps record a typical exam @journey', async ({ student, page }) => {
    await page.clock.setFixedTime('2025-07-01T10:00:00Z')
    await openForm(student)
    await expect(student.id('field-name')).toBeFocused()
    await expect(student.id('field-credits')).toHaveValue('')
    await expect(student.id('field-grade')).toHaveValue('')
    await page.keyboard.type('Chimica')
    await student.tap('credits-6')
    await page.keyboard.type('28')
    await student.tap('save-exam')
    await student.expectToast('Weighted mean: 27.71')
    expect(detailsOf((await student.stored())[3])).toEqual(
      someDetails({ ...CHIMICA, date: '2025-07-01', courseYear: 2, examType: 'mandatory' })
    )
  })

  test('the return key leads from the name to a saved exam @journey', async ({ student, page }) => {
    await openForm(student, [])
    await expect(student.id('field-name')).toBeFocused()
    await page.keyboard.type('Chimica\n6\n28\n')
    await expect(student.rows()).toHaveText([/Chimica.*6 credits28/])
  })

  test('each field asks for the right keyboard', async ({ student }) => {
    await openForm(student)
    await expect(student.id('field-name')).toHaveAttribute('enterkeyhint', 'next')
    await expect(student.id('field-credits')).toHaveAttribute('inputmode', 'numeric')
    await expect(student.id('field-grade')).toHaveAttribute('inputmode', 'numeric')
    await expect(student.id('field-grade')).toHaveAttribute('enterkeyhint', 'done')
  })

  test('holding a step button repeats, and letting go stops it', async ({ student, page }) => {
    await openForm(student)
    await student.tap('grade-up')
    await expect(student.id('field-grade')).toHaveValue('18')
    await page.mouse.down()
    await expect(student.id('field-grade')).toHaveValue('30')
    await page.mouse.up()
    await student.tap('grade-down')
    await page.waitForTimeout(400)
    await expect(student.id('field-grade')).toHaveValue('29')
  })

  test('Save and add another takes a whole career, keeping date and year @journey', async ({ student }) => {
    test.slow()
    await openForm(student, [])
    for (const exam of career()) {
      await student.fill(detailsOf(exam))
      await student.tap('save-and-add')
      await expect(student.id('field-name')).toHaveValue('')
    }
    await expect(student.id('field-name')).toBeFocused()
    await expect(student.id('field-grade')).toHaveValue('')
    await expect(student.id('field-date')).toHaveValue('2020-11-15')
    await expect(student.id('courseYear-3')).toBeChecked()
    await student.restart()
    await student.expectStats({
      takenCount: 24,
      totalCredits: 180,
      weightedMean: '23.66',
      weightedBase: '86.74'
    })
  })
})

test.describe('with the keyboard open', () => {
  for (const locale of ['en-GB', 'it-IT']) {
    test.describe(locale, () => {
      test.use({ locale, viewport: { width: 390, height: 500 } })
      test('name, credits, grade and Save fit together', async ({ student }) => {
        await openForm(student)
        await student.fill({ name: 'Analisi I', credits: 9, grade: 30 })
        // Typing the grade scrolls on to its effect.
        await expect(student.id('grade-effect')).toBeInViewport({ ratio: 1 })
        await student.id('field-name').evaluate((name) => name.scrollIntoView())
        for (const id of ['field-name', 'field-credits', 'field-grade', 'field-lode', 'save-exam']) {
          await expect(student.id(id)).toBeInViewport({ ratio: 1 })
        }
      })
    })
  }

  test.describe('on a small phone', () => {
    test.use({ hasTouch: true })
    // The keyboard's height decides what the scrolling form brings under the finger.
    for (const height of [310, 340, 370, 400]) {
      test(`a double tap on a credits chip only chooses it, in ${height} points`, async ({
        student,
        page
      }) => {
        await page.setViewportSize({ width: 360, height })
        await openForm(student)
        await student.fill({ name: 'Chimica' })
        const { x, y, width } = await student.id('credits-6').boundingBox()
        const tapChip = () => page.touchscreen.tap(x + width / 4, y + 12)
        await tapChip()
        await page.waitForTimeout(60)
        await tapChip()
        await expect(student.id('field-credits')).toHaveValue('6')
        await expect(student.id('field-grade')).toBeFocused()
        await expect(student.id('field-grade')).toHaveValue('')
      })
    }
  })

  test('the focused field stays in view', async ({ student, page }) => {
    await openForm(student)
    await student.unfold()
    await student.tap('field-notes')
    await page.setViewportSize({ width: 390, height: 420 })
    await expect(student.id('field-notes')).toBeInViewport({ ratio: 1 })
    await expect(student.id('save-exam')).toBeInViewport({ ratio: 1 })
  })
})

test('the effect shows before saving @journey', async ({ student }) => {
  await openForm(student)
  await student.fill(CHIMICA)
  await expect(student.id('grade-effect')).toContainText(
    'Weighted mean27.60 → 27.71With this result, your degree base is 101.62.'
  )
  for (const resultKind of ['idoneita', 'riconosciuto']) {
    await student.fill({ resultKind })
    await expect(student.id('grade-effect')).toHaveText(
      'Weighted mean27.60 → 27.60With this result, your degree base stays 101.20.'
    )
  }
})

test.describe('the saved row is in view', () => {
  test('deep among long and short names, though a search hid it', async ({ student, page }) => {
    const exams = manyExams(4999).map((exam, index) =>
      index % 3 ? exam : { ...exam, name: 'Diritto '.repeat(14) + index }
    )
    await student.start({ exams, tab: 'exams' })
    await student.id('exam-search').fill('esame 49')
    await student.addExam({ ...CHIMICA, date: '2013-05-05' })
    await expect(student.id('exam-search')).toHaveValue('')
    await expect(student.row('Chimica')).toBeInViewport({ ratio: 1 })
    await page.waitForTimeout(1500)
    await expect(student.row('Chimica')).toBeInViewport({ ratio: 1 })
  })

  test('at the top of a list that was scrolled down', async ({ student }) => {
    await student.start({ exams: manyExams(400), tab: 'exams' })
    await student.id('exam-list').evaluate((list) => (list.scrollTop = 9000))
    await student.addExam(CHIMICA)
    await expect(student.row('Chimica')).toBeInViewport({ ratio: 1 })
  })

  test('as the oldest of all, clear of the "+"', async ({ student }) => {
    await student.start({ exams: manyExams(400) })
    await student.addExam({ ...CHIMICA, date: '1999-01-01' })
    await expect(student.row('Chimica')).toBeInViewport({ ratio: 1 })
    const [row, add] = [
      await student.row('Chimica').boundingBox(),
      await student.id('add-exam').boundingBox()
    ]
    expect(row.y + row.height).toBeLessThanOrEqual(add.y)
  })

  test('when the form was opened from Home @journey', async ({ student }) => {
    await student.start()
    await student.tap('add-first-exam')
    await student.fill(CHIMICA)
    await student.tap('save-exam')
    await expect(student.row('Chimica')).toBeInViewport({ ratio: 1 })
  })
})

test.describe('errors', () => {
  test('check 3: a graded exam needs a grade @journey', async ({ student }) => {
    await openForm(student, [])
    await student.fill({ name: 'Chimica', credits: 6, resultKind: 'grade' })
    await student.tap('save-exam')
    await expect(student.id('error-grade')).toHaveText('Enter a whole grade from 18 to 30.')
    await expect(student.id('error-grade')).toHaveRole('alert')
    await expect(student.id('field-grade')).toBeFocused()
    await expect(student.id('field-name')).toHaveValue('Chimica')
    expect(await student.stored()).toEqual([])
  })

  test('check 4: lode needs a 30, and is cleared on leaving it @journey', async ({ student }) => {
    await openForm(student)
    await student.fill({ grade: 28 })
    await expect(student.id('field-lode')).toBeHidden()
    await student.fill({ grade: 30, lode: true })
    await expect(student.id('field-lode')).toBeChecked()
    await student.tap('grade-down')
    await student.tap('grade-up')
    await expect(student.id('field-lode')).not.toBeChecked()
    await student.fill({ lode: true, resultKind: 'idoneita' })
    await student.fill({ resultKind: 'grade' })
    await expect(student.id('field-grade')).toHaveValue('')
    await expect(student.id('field-lode')).toBeHidden()
  })

  test('leaving a field shows its error, and mending it clears the error', async ({ student }) => {
    await openForm(student)
    await student.fill({ credits: 36, name: 'Anatomia' })
    await expect(student.id('error-credits')).toContainText('modules')
    await student.fill({ credits: '7.5' })
    await expect(student.id('error-credits')).toContainText('whole number')
    await student.fill({ credits: 12 })
    await expect(student.id('error-credits')).toBeHidden()
  })

  test('Save moves to the first error, even below the fold @journey', async ({ student, page }) => {
    await page.setViewportSize({ width: 390, height: 500 })
    await openForm(student)
    await student.fill({ date: '2099-01-01', notes: 'a'.repeat(501), ...CHIMICA })
    await student.tap('save-exam')
    await expect(student.id('field-date')).toBeFocused()
    await expect(student.id('error-date')).toBeInViewport({ ratio: 1 })
    await expect(student.id('error-notes')).toContainText('500')
  })

  test('the duplicate warning appears while typing and never blocks @journey', async ({ student }) => {
    await openForm(student, [anExam({ name: 'Probabilità' })])
    await student.fill({ date: '2024-02-12', credits: 6, grade: 25, name: 'probabilita' })
    await expect(student.id('duplicate-warning')).toBeVisible()
    await student.tap('save-exam')
    await expect(student.rows()).toHaveCount(2)
  })
})

test.describe('nothing is lost or doubled', () => {
  test('double taps open one form and save one exam @journey', async ({ student }) => {
    await student.start({ exams: threeExams(), tab: 'exams' })
    await student.id('add-exam').dblclick()
    await expect(student.id('field-name')).toHaveCount(1)
    await student.fill(CHIMICA)
    await student.id('save-and-add').dblclick()
    await expect(student.id('field-name')).toHaveValue('')
    await expect(student.id('error-name')).toBeHidden()
    await student.fill({ ...CHIMICA, name: 'Biologia' })
    await student.id('save-exam').dblclick()
    await expect(student.rows()).toHaveCount(5)
    await expect(student.id('tab-exams')).toHaveAttribute('aria-selected', 'true')
  })

  for (const [form, opens, button] of [
    ['an exam', ['home-add-exam'], 'save-and-add'],
    ['a planned exam', ['tab-exams', 'exams-to-take', 'add-exam'], 'save-planned-and-add']
  ]) {
    test(`a second tap on Save and add another says that ${form} is saved`, async ({ student, page }) => {
      const errors = page.getByTestId(/^error-/)
      await student.start({ exams: threeExams() })
      for (const id of opens) await student.tap(id)
      await student.tap(button)
      await expect(student.id('error-name')).toBeVisible()
      await student.fill({ name: 'Chimica', credits: 6, ...(form === 'an exam' && { grade: 28 }) })
      await student.tap(button)
      await student.expectToast('Chimica')

      await student.tap(button)
      await student.expectToast('Already saved')
      await expect(errors).toHaveCount(0)
      await expect(student.id('field-name')).toBeFocused()

      await student.fill({ name: 'Biologia' })
      await student.tap(button)
      await expect(student.id('error-credits')).toBeVisible()
    })
  }

  test('a failed write keeps the form, and the retry makes one exam @journey', async ({ student }) => {
    await openForm(student)
    await student.fill(CHIMICA)
    const mend = await student.breakWrites()
    await student.tap('save-exam')
    await student.expectToast('Could not save')
    await expect(student.id('field-name')).toHaveValue('Chimica')
    await mend()
    await student.tap('save-exam')
    await expect(student.rows()).toHaveCount(4)
  })

  for (const [way, leave] of Object.entries({
    'the back button': (student) => student.tap('go-back'),
    'the browser’s Back': (student) => student.page.evaluate(() => history.back())
  })) {
    test(`${way} asks before leaving a changed form @journey`, async ({ student, page }) => {
      await openForm(student)
      await expect(page).toHaveURL(/ExamForm/)
      await leave(student)
      await student.tap('add-exam')
      await student.fill({ name: 'Chimica' })
      await leave(student)
      await student.tap('confirm-cancel')
      await expect(student.id('field-name')).toHaveValue('Chimica')
      await expect(page).toHaveURL(/ExamForm/)
      await leave(student)
      await student.tap('confirm-accept')
      await expect(student.id('field-name')).toBeHidden()
      await expect(page).toHaveURL(/Exams/)
      await expect(student.rows()).toHaveCount(3)
    })
  }

  test('Save in the question before leaving stores a valid form, and shows the error of another @journey', async ({
    student
  }) => {
    await openForm(student)
    await student.fill({ name: 'Chimica', credits: 6 })
    await student.tap('go-back')
    await student.tap('confirm-save')
    await expect(student.id('error-grade')).toBeVisible()
    expect(await student.stored()).toHaveLength(3)

    await student.fill({ grade: 28 })
    await student.tap('go-back')
    await student.tap('confirm-save')
    await expect(student.id('field-name')).toBeHidden()
    await expect(student.row('Chimica')).toHaveText(/6 credits28$/)
  })

  test('closing the page asks too', async ({ student, page }) => {
    await openForm(student)
    await student.fill({ name: 'Chimica' })
    const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })])
    expect(question.type()).toBe('beforeunload')
    await question.accept()
  })
})

for (const [timezoneId, now] of [
  ['Europe/Rome', '2025-03-10T00:15:00+01:00'],
  ['America/Los_Angeles', '2025-03-10T23:45:00-07:00']
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })
    test('today is the local day, and the day picked is the day stored @journey', async ({
      student,
      page
    }) => {
      await page.clock.setFixedTime(now)
      await openForm(student, [])
      await expect(student.id('field-date')).toHaveValue('2025-03-10')
      await student.fill({ ...CHIMICA, date: '2025-03-12' })
      await student.tap('save-exam')
      await expect(student.id('error-date')).toBeVisible()
      await student.fill({ date: '2025-03-11' })
      await student.tap('save-exam')
      await expect(student.rows()).toHaveText([/11 Mar 2025/])
      expect(await student.stored()).toMatchObject([{ date: '2025-03-11' }])
    })
  })
}

test('a form that stays open overnight lets the new day be picked', async ({ student, page }) => {
  await page.clock.install({ time: new Date('2025-06-10T23:00:00+02:00') })
  await student.start()
  await student.tap('add-first-exam')
  await expect(student.id('field-date')).toHaveAttribute('max', '2025-06-11')
  await page.clock.fastForward('50:00:00')
  await expect(student.id('field-date')).toHaveAttribute('max', '2025-06-14')
})
