import { anExam, manyExams, threeExams } from './support/samples'
import { expect, test } from './support/test'

const record = () => [
  ...threeExams(),
  anExam({ name: 'Chimica', date: '2025-02-10', credits: 15, grade: 18, courseYear: 2, examType: 'elective' })
]

async function openChart(student, number, exams = record()) {
  await student.start({ exams, tab: 'charts' })
  await student.tap(`chart-${number}`)
  return student.id('chart-plot')
}

const tapLabel = (plot, text) =>
  plot.locator('text').getByText(text, { exact: true }).last().click({ force: true })

/** Lands a finger at a share of the plot's width and moves it by so many points. The result lifts it. */
async function touch(student, share, [dx, dy] = [0, 0]) {
  const { x, y, width } = await student.id('chart-plot').boundingBox()
  const cdp = await student.page.context().newCDPSession(student.page)
  const send = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints })
  const at = (step) => ({ x: x + width * share + (dx * step) / 8, y: y + 100 + (dy * step) / 8 })
  await send('touchStart', at(0))
  for (let step = 1; step <= 8 && (dx || dy); step++) await send('touchMove', at(step))
  return () => send('touchEnd')
}

test.use({ hasTouch: true })

for (const [name, number, figure, [first, second, third]] of [
  [
    'Career trend',
    1,
    'Weighted mean',
    [
      ['30.00', 'first'],
      ['27.60', '−2.40'],
      ['22.80', '−4.80']
    ]
  ],
  [
    'Degree base',
    6,
    'Weighted base',
    [
      ['110.00', 'first'],
      ['101.20', '−8.80'],
      ['83.60', '−17.60']
    ]
  ]
]) {
  const POINTS = [
    `12 Feb 2024 · Grade 30L${figure}Analisi I${first.join('')}`,
    `14 Jun 2024 · Grade 24${figure}Fisica I${second.join('')}`,
    `10 Feb 2025 · Grade 18${figure}Chimica${third.join('')}`
  ]

  test(`${name}: a finger shows the exam under it as it lands and as it moves`, async ({ student }) => {
    await openChart(student, number)
    await expect(student.id('chart-point')).toHaveText(POINTS[2])
    for (const [share, dx, point] of [
      [0.1, 0, 0],
      [0.1, 120, 1],
      [0.4, 185, 2],
      [0.9, -310, 0]
    ]) {
      const lift = await touch(student, share, [dx, 0])
      await expect(student.id('chart-point')).toHaveText(POINTS[point])
      await lift()
      await expect(student.id('chart-point')).toHaveText(POINTS[point])
    }
  })

  test(`${name}: a mouse drags along the line`, async ({ student }) => {
    const plot = await openChart(student, number)
    await student.drag(plot, { dx: -150 })
    await expect(student.id('chart-point')).toHaveText(POINTS[0])
  })

  test(`${name}: keys and buttons step through the exams, and each is spoken`, async ({ student }) => {
    const plot = await openChart(student, number)
    await expect(plot).toHaveRole('slider')
    await plot.press('ArrowLeft')
    await expect(plot).toHaveAttribute(
      'aria-valuetext',
      `Fisica I, 14 Jun 2024 · 6 credits, 24. ${figure}: ${second[0]} (${second[1]})`
    )
    for (const [key, point] of [
      ['End', 2],
      ['ArrowRight', 2],
      ['Home', 0],
      ['ArrowLeft', 0],
      ['ArrowUp', 1]
    ]) {
      await plot.press(key)
      await expect(student.id('chart-point')).toHaveText(POINTS[point])
    }
    await student.tap('chart-previous')
    await expect(student.id('chart-point')).toHaveText(POINTS[0])
    await expect(student.id('chart-previous')).toBeDisabled()
  })
}

test('a tap on a dot names its exam, also among exams two days apart', async ({ student }) => {
  const exams = [
    ['Algebra', '2022-01-20', 26],
    ['Reti', '2023-06-10', 28],
    ['Fisica', '2023-06-12', 19],
    ['Logica', '2023-06-14', 30],
    ['Tesi', '2024-12-10', 27]
  ].map(([name, date, grade]) => anExam({ name, date, grade }))
  const plot = await openChart(student, 6, exams)
  const path = await plot.locator('path[stroke-width="6"]').getAttribute('d')
  const dots = [...path.matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }))
  for (const miss of [-3, 3]) {
    for (const [index, { name }] of exams.entries()) {
      await plot.tap({ position: { x: dots[index].x + miss, y: dots[index].y } })
      await expect(student.id('chart-point')).toContainText(name)
    }
  }
})

for (const [width, locale, doubleText] of [
  [360, 'en-GB', false],
  [320, 'it-IT', false],
  [390, 'it-IT', true]
]) {
  test.describe(`${width} points, ${locale}${doubleText ? ', double-size text' : ''}`, () => {
    test.use({ locale, viewport: { width, height: 640 } })
    test('the plot stays put from one exam to the next', async ({ student }) => {
      if (doubleText) await student.doubleTextSize()
      const plot = await openChart(student, 6, [
        anExam({
          name: 'Diritto pubblico comparato '.repeat(4).trim(),
          date: '2023-05-28',
          grade: 30,
          lode: true
        }),
        anExam({ name: 'Fondamenti di informatica', date: '2023-11-20', grade: 18 }),
        anExam({ name: 'Reti', date: '2024-07-01', grade: 21 })
      ])
      const distance = async () =>
        (await plot.boundingBox()).y - (await student.id('chart-6').boundingBox()).y
      const atFirst = await distance()
      for (const name of ['Fondamenti', 'Diritto']) {
        await plot.press('ArrowLeft')
        await expect(student.id('chart-point')).toContainText(name)
        expect(await distance()).toBeCloseTo(atFirst, 1)
      }
    })
  })
}

test('a point opens its exam, and the line shows the saved change at that exam @journey', async ({
  student
}) => {
  const plot = await openChart(student, 1)
  await plot.press('ArrowLeft')
  await student.tap('chart-point')
  await student.fill({ grade: 30 })
  await student.tap('save-exam')
  await expect(student.id('tab-charts')).toHaveAttribute('aria-selected', 'true')
  await expect(student.id('chart-point')).toHaveText('14 Jun 2024 · Grade 30Weighted meanFisica I30.00±0.00')
})

test('when the exam at a point is deleted, the line shows the newest', async ({ student }) => {
  const plot = await openChart(student, 1)
  await plot.press('ArrowLeft')
  await student.tap('chart-point')
  await student.tap('delete-exam')
  await student.tap('confirm-accept')
  await expect(student.id('chart-point')).toHaveText('10 Feb 2025 · Grade 18Weighted meanChimica22.50−7.50')
})

for (const [name, number, label, title, exams] of [
  ['Grade frequency', 2, '30L', 'Grade 30L: 1 exam', ['Analisi I']],
  ['Frequency by year', 3, '2', 'Course year 2: 2 exams', ['Chimica', 'Inglese B2']],
  ['Frequency by type', 4, 'Mandatory', 'Mandatory: 2 exams', ['Fisica I', 'Analisi I']],
  ['Grade average', 5, '2', 'Course year 2: 1 exam in the average', ['Chimica']]
]) {
  test(`${name}: a tap lists a bar’s exams, and each opens`, async ({ student }) => {
    const plot = await openChart(student, number)
    await expect(student.id('chart-exams')).toBeHidden()
    // The counts above the bars are bold, and may read like a course year.
    await plot.locator('text:not([fill])').getByText(label, { exact: true }).last().tap({ force: true })
    await expect(student.id('chart-exams').getByRole('heading')).toHaveText(title)
    await expect(plot).toHaveAttribute('aria-valuetext', new RegExp(`^${title}`))
    await expect(student.id('chart-exam')).toContainText(exams)
    await expect(student.id('chart-exam')).toHaveCount(exams.length)
    await student.id('chart-exam').last().click()
    await expect(student.id('field-name')).toHaveValue(exams.at(-1))
  })
}

test('the keyboard chooses a bar and goes on to its exams', async ({ student, page }) => {
  await openChart(student, 3)
  await student.id('chart-6').focus()
  for (const key of ['Tab', 'ArrowRight', 'ArrowRight', 'Tab', 'Enter']) await page.keyboard.press(key)
  await expect(student.id('field-name')).toHaveValue('Chimica')
})

test('a long list comes a page at a time, to its end', async ({ student }) => {
  const plot = await openChart(student, 4, manyExams(160))
  await tapLabel(plot, 'Mandatory')
  await expect(student.id('chart-exam')).toHaveCount(50)
  await student.tap('show-more')
  await expect(student.id('chart-exam')).toHaveCount(80)
  await expect(student.id('show-more')).toBeHidden()
})

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test('a tap on a bar that lies on its side brings its exams into view', async ({ student }) => {
    await tapLabel(await openChart(student, 2), '24')
    await expect(student.id('chart-exam')).toContainText('Fisica I')
    await expect(student.id('chart-exam')).toBeInViewport({ ratio: 1 })
  })

  test('scrolling over bars scrolls, and chooses none', async ({ student }) => {
    const plot = await openChart(student, 2)
    const { y } = await plot.boundingBox()
    await (
      await touch(student, 0.5, [0, -120])
    )()
    await expect.poll(async () => (await plot.boundingBox()).y).toBeLessThan(y - 50)
    await expect(student.id('chart-exams')).toBeHidden()
  })

  test('with double text, a tap still finds its bar', async ({ student }) => {
    await student.doubleTextSize()
    await tapLabel(await openChart(student, 2), '24')
    await expect(student.id('chart-exam')).toContainText('Fisica I')
  })
})
