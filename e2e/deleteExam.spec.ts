import { anExam, manyExams, threeExams } from './support/samples'
import { expect, test } from './support/test'

const openList = (student, exams = threeExams()) => student.start({ exams, tab: 'exams' })

for (const by of ['mouse', 'touch']) {
  test.describe(`by ${by}`, () => {
    test.use({ hasTouch: by === 'touch' })
    const tap = (target, options?) => (by === 'touch' ? target.tap(options) : target.click(options))

    test('check 6: a swipe deletes one exam @journey', async ({ student }) => {
      await openList(student)
      await student.swipe(student.row('Inglese B2'), by)
      await tap(student.id('row-delete'))
      await expect(student.id('field-name')).toBeHidden()
      await tap(student.id('confirm-accept'))
      await student.expectStats({
        takenCount: 2,
        totalCredits: 15,
        arithmeticMean: '27.00',
        weightedMean: '27.60'
      })
    })

    test('a long press opens the confirmation, and lifting the finger answers nothing', async ({
      student,
      page
    }) => {
      await openList(student, manyExams(9))
      for (const index of [0, 4, 5]) {
        await student.drag(student.rows().nth(index), { by, holdMs: 700 })
        await page.waitForTimeout(200)
        await expect(student.dialog()).toContainText(`Esame ${9 - index}`)
        await page.keyboard.press('Escape')
      }
      await expect(student.id('field-name')).toBeHidden()
      expect(await student.stored()).toHaveLength(9)
    })

    test('one row is open at a time, and Cancel or a tap elsewhere closes it', async ({ student, page }) => {
      await openList(student)
      const left = async (name) => (await student.row(name).boundingBox()).x
      await student.swipe(student.row('Inglese B2'), by)
      await student.swipe(student.row('Fisica I'), by)
      await expect
        .poll(async () => [await left('Inglese B2'), (await left('Fisica I')) < 0])
        .toEqual([20, true])
      await expect(student.id('row-delete')).toHaveCount(1)

      for (const close of [
        () => tap(student.id('row-delete')).then(() => tap(student.id('confirm-cancel'))),
        () => tap(student.row('Analisi I')),
        () => tap(student.row('Fisica I')),
        () => tap(student.id('exam-list')),
        () => tap(student.id('exam-search')),
        () => tap(page.getByRole('heading', { name: 'Exams' })),
        () => student.drag(student.row('Fisica I'), { by, dx: 110 })
      ]) {
        await close()
        await expect(student.id('row-delete')).toHaveCount(0)
        await expect.poll(() => left('Fisica I')).toBe(20)
        await expect(student.id('field-name')).toBeHidden()
        await student.swipe(student.row('Fisica I'), by)
        await expect(student.id('row-delete')).toBeVisible()
      }
    })

    test('scrolling closes a row and never opens one', async ({ student, page }) => {
      await openList(student, manyExams(40))
      await student.swipe(student.row('Esame 38'), by)
      await expect(student.id('row-delete')).toBeVisible()
      if (by === 'mouse') await page.mouse.wheel(0, 100)
      else await student.drag(student.row('Esame 35'), { by, dx: -60, dy: -200 })
      await expect.poll(() => student.id('exam-list').evaluate((list) => list.scrollTop)).toBeGreaterThan(50)
      await expect(student.id('row-delete')).toHaveCount(0)
      await expect(student.dialog()).toBeHidden()
    })

    test('a tap after a swipe opens the form again', async ({ student }) => {
      await openList(student)
      await student.drag(student.row('Fisica I'), { by, dx: 60 })
      await expect(student.id('row-delete')).toHaveCount(0)
      await tap(student.row('Fisica I'))
      await expect(student.id('field-name')).toHaveValue('Fisica I')
    })
  })
}

test('the keyboard alone deletes, and gets its place back after Escape @journey', async ({
  student,
  page
}) => {
  await openList(student)
  await student.id('exam-search').focus()
  await expect(async () => {
    await page.keyboard.press('Tab')
    await expect(student.row('Fisica I')).toBeFocused({ timeout: 100 })
  }).toPass({ intervals: [0] })
  await page.keyboard.press('Delete')
  await expect(student.dialog()).toBeFocused()
  await page.keyboard.press('Escape')
  await expect(student.row('Fisica I')).toBeFocused()
  await page.keyboard.press('Delete')
  await student.id('confirm-accept').press('Enter')
  await expect(student.rows()).toHaveText([/Inglese/, /Analisi/])
})

test('the confirmation names the exam and its effect, and the scrim changes nothing @journey', async ({
  student,
  page
}) => {
  await openList(student)
  await student.longPress(student.row('Analisi I'))
  await expect(student.dialog()).toContainText('Analisi I12 Feb 2024 · 9 credits30L')
  await expect(student.id('grade-effect')).toHaveText(
    'Weighted mean27.60 → 24.00Without this result, your degree base is 88.00.'
  )
  await page.mouse.click(10, 10)
  await expect(student.dialog()).toBeHidden()
  expect(await student.stored()).toHaveLength(3)
})

test('exactly one twin goes, during a search that stays as typed @journey', async ({ student }) => {
  const twins = [anExam(), anExam(), anExam()]
  await openList(student, [...twins, anExam({ name: 'Fisica I' })])
  await student.id('exam-search').fill('anal')
  await expect(student.rows()).toHaveCount(3)
  await student.longPress(student.rows().nth(1))
  await student.id('confirm-accept').dblclick()
  await expect(student.rows()).toHaveCount(2)
  await expect(student.id('exam-search')).toHaveValue('anal')
  await expect(student.id('toast')).toBeHidden()
  expect((await student.stored()).slice(0, 2)).toEqual([twins[0], twins[2]])
})

for (const way of ['row', 'form']) {
  test(`deep in 5,000 exams, deleting from the ${way} keeps the scroll position`, async ({ student }) => {
    await openList(student, manyExams(5000))
    await expect(student.rows().first()).toBeVisible()
    const [first, second] = [
      await student.rows().nth(0).boundingBox(),
      await student.rows().nth(1).boundingBox()
    ]
    await student.id('exam-list').evaluate((list, top) => (list.scrollTop = top), 3000 * (second.y - first.y))
    await student.row('Esame 1997').hover()
    const above = await student.row('Esame 1998').boundingBox()

    if (way === 'row') await student.longPress(student.row('Esame 1997'))
    else
      await student
        .row('Esame 1997')
        .click()
        .then(() => student.tap('delete-exam'))
    await student.tap('confirm-accept')
    await expect(student.row('Esame 1997')).toHaveCount(0)
    expect(await student.row('Esame 1998').boundingBox()).toEqual(above)
    expect(await student.stored()).toHaveLength(4999)
  })
}

test('the last graded exam takes the means with it, and the last exam leaves the empty state @journey', async ({
  student
}) => {
  await openList(student, threeExams().slice(1))
  await student.deleteRow(student.row('Fisica I'))
  await student.expectStats({ takenCount: 1, weightedMean: '—', arithmeticBase: '—' })
  await student.tap('tab-exams')
  await student.deleteRow(student.row('Inglese B2'))
  await expect(student.id('no-exams')).toBeVisible()
})

test('a failed write leaves the row and the statistics @journey', async ({ student }) => {
  await openList(student)
  await student.breakWrites()
  await student.deleteRow(student.row('Fisica I'))
  await student.expectToast('Could not save')
  await expect(student.rows()).toHaveCount(3)
  await expect(student.id('undo-delete')).toBeHidden()
  await student.expectStats({ takenCount: 3, weightedMean: '27.60' })
})

test('the "+" makes way for the Delete of the lowest row', async ({ student, page }) => {
  await openList(student, manyExams(40))
  const add = await student.id('add-exam').boundingBox()
  const [x, y] = [add.x + add.width / 2, add.y + add.height / 2]
  const name = await page.evaluate(
    (top) => document.elementFromPoint(100, top).closest('[data-testid=exam-row]').ariaLabel.split(',')[0],
    y
  )
  await student.swipe(student.row(name))
  await expect(student.id('row-delete')).toBeVisible()
  await expect.poll(async () => (await student.row(name).boundingBox()).x).toBeLessThan(-60)
  await page.mouse.click(x, y)
  await expect(student.dialog()).toContainText(name)
  await student.tap('confirm-cancel')
  await expect(student.id('add-exam')).toBeVisible()
})
