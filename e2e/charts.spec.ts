import { anExam, career, IDONEITA, manyExams, threeExams } from './support/samples'
import { expect, test } from './support/test'

const CHARTS = [1, 2, 3, 4, 5, 6]

test('check 10: ungraded exams draw the two counts, and the rest give the hint @journey', async ({
  student
}) => {
  await student.start({ exams: [anExam(IDONEITA)], tab: 'charts' })
  for (const number of CHARTS) {
    await student.tap(`chart-${number}`)
    if (number === 3 || number === 4) await expect(student.id('chart-plot')).toBeVisible()
    else await expect(student.id('chart-hint')).toContainText('Add graded exams to see charts')
  }
})

test('without exams every chart asks for the exams that it needs', async ({ student }) => {
  await student.start({ tab: 'charts' })
  for (const number of CHARTS) {
    await student.tap(`chart-${number}`)
    await expect(student.id('chart-hint')).toContainText(
      number === 3 || number === 4 ? 'Add exams to see this chart' : 'Add graded exams to see charts'
    )
  }
})

test('while the exams cannot be read, the charts say so and ask for none', async ({ student }) => {
  await student.breakNextRead()
  await student.start({ exams: threeExams(), tab: 'charts' })
  await expect(student.id('chart-1')).toBeVisible()
  await expect(student.id('unreadable').filter({ visible: true })).toContainText('could not be read')
  await expect(student.id('chart-hint')).toBeHidden()
})

test('each chart tells a screen reader its values @journey', async ({ student }) => {
  await student.start({ exams: threeExams(), tab: 'charts' })
  const summaries = [
    /^Career trend\. Starts at 30\.00 and ends at 27\.60/,
    /Grade 24: 1 exam; .*Grade 30: 0 exams; Grade 30L: 1 exam$/,
    /Course year 1: 2 exams; Course year 2: 1 exam; Course year 3: 0 exams$/,
    /Mandatory: 2 exams; Elective: 0 exams; Other: 1 exam$/,
    /Course year 1: 2 exams in the average, Arithmetic mean 27\.00, Weighted mean 27\.60; Course year 2: 0 exams/,
    /^Degree base\. Starts at 110\.00 and ends at 101\.20/
  ]
  for (const number of CHARTS) {
    await student.tap(`chart-${number}`)
    await expect(student.id('chart-plot')).toHaveAccessibleName(summaries[number - 1])
  }
  await student.tap('chart-5')
  await expect(student.id('chart-plot').locator('rect')).toHaveCount(2)
  await expect(student.id('chart-legend')).toHaveText('Arithmetic meanWeighted mean')
})

test('an exam switched out of the means is in the frequencies and in no mean', async ({ student }) => {
  const extra = anExam({ name: 'Extra', date: '2025-06-01', grade: 18, inAverage: false })
  await student.start({ exams: [...threeExams(), extra], tab: 'charts' })
  const summaries = [
    /ends at 27\.60/,
    /Grade 18: 1 exam/,
    /year 1: 3 exams/,
    /Mandatory: 3 exams/,
    /year 1: 2 exams in the average, Arithmetic mean 27\.00, Weighted mean 27\.60/,
    /ends at 101\.20/
  ]
  for (const number of CHARTS) {
    await student.tap(`chart-${number}`)
    await expect(student.id('chart-plot')).toHaveAccessibleName(summaries[number - 1])
  }
})

test('with every grade switched out, the frequencies are drawn and the means say why not', async ({
  student
}) => {
  await student.start({ exams: [anExam({ grade: 25, inAverage: false })], tab: 'charts' })
  for (const number of CHARTS) {
    await student.tap(`chart-${number}`)
    if ([2, 3, 4].includes(number)) await expect(student.id('chart-plot')).toHaveAccessibleName(/: 1 exam/)
    else
      await expect(student.id('chart-hint')).toContainText('None of your graded exams counts in the average')
  }
})

test('a chart follows a change once it is in sight, and not before', async ({ student }) => {
  await student.start({ exams: threeExams(), tab: 'charts' })
  await expect(student.id('chart-value')).toHaveText('27.60')
  await student.addExam({ name: 'Chimica', credits: 6, grade: 28 })
  await student.expectStats({ weightedMean: '27.71' })
  await expect(student.id('chart-value')).toHaveText('27.60')
  await student.tap('tab-charts')
  await expect(student.id('chart-value')).toHaveText('27.71')
})

function drawingErrors(svg) {
  const frame = svg.getBoundingClientRect()
  const labels = [...svg.querySelectorAll('text')].map((label) => ({
    text: label.textContent,
    box: label.getBoundingClientRect()
  }))
  const overlap = (a, b) =>
    a.left < b.right && b.left < a.right && a.top + 1 < b.bottom && b.top + 1 < a.bottom
  const outside = (box) =>
    box.left < frame.left - 1 ||
    box.right > frame.right + 1 ||
    box.top < frame.top - 1 ||
    box.bottom > frame.bottom + 1
  return [
    ...(svg.outerHTML.match(/NaN|Infinity|undefined/) ?? []),
    ...(labels.length < 3 ? ['too few labels'] : []),
    ...labels.filter(({ box }) => outside(box)).map(({ text }) => `${text} is clipped`),
    ...labels.flatMap((a, index) =>
      labels.slice(index + 1).flatMap((b) => (overlap(a.box, b.box) ? `${a.text} touches ${b.text}` : []))
    )
  ]
}

const RECORDS = {
  'one exam': () => [anExam({ grade: 30, lode: true })],
  'equal grades': () => manyExams(8).map((exam) => ({ ...exam, grade: 18 })),
  'one day': () => manyExams(5).map((exam) => ({ ...exam, date: '2024-02-12' })),
  'two days': () => manyExams(2),
  'New Year': () => ['2023-12-30', '2024-01-02'].map((date) => anExam({ date })),
  'seventy years': () => ['1950-01-01', '2024-01-02'].map((date) => anExam({ date })),
  'a career': career,
  '5,000 exams': () => manyExams(5000)
}

for (const [width, locale, doubleText] of [
  [390, 'en-GB', false],
  [320, 'it-IT', false],
  [320, 'it-IT', true]
]) {
  test.describe(`${width} points, ${locale}${doubleText ? ', double-size text' : ''}`, () => {
    test.use({ locale, viewport: { width, height: 700 } })
    for (const [name, exams] of Object.entries(RECORDS)) {
      test(`labels are whole and apart with ${name}`, async ({ student }) => {
        if (doubleText) await student.doubleTextSize()
        await student.start({ exams: exams(), tab: 'charts' })
        for (const number of CHARTS) {
          await student.tap(`chart-${number}`)
          expect(
            await student.id('chart-plot').locator('svg').evaluate(drawingErrors),
            `chart ${number}`
          ).toEqual([])
        }
      })
    }
  })
}
