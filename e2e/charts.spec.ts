import { anExam, career, IDONEITA, manyExams, threeExams } from './support/samples'
import { expect, test } from './support/test'

const CHARTS = [1, 2, 3, 4, 5, 6]

test('check 10: ungraded exams draw the two counts, and the rest give the hint', async ({ student }) => {
  await student.start({ exams: [anExam(IDONEITA)], tab: 'charts' })
  for (const number of CHARTS) {
    await student.tap(`chart-${number}`)
    if (number === 3 || number === 4) await expect(student.id('chart-plot')).toBeVisible()
    else await expect(student.id('chart-hint')).toContainText('Add graded exams to see charts')
  }
})

test('without exams every chart gives the hint', async ({ student }) => {
  await student.start({ tab: 'charts' })
  for (const number of CHARTS) {
    await student.tap(`chart-${number}`)
    await expect(student.id('chart-hint')).toBeVisible()
  }
})

test('each chart tells a screen reader its values', async ({ student }) => {
  await student.start({ exams: threeExams(), tab: 'charts' })
  const summaries = [
    /^Career trend\. Starts at 30\.00 and ends at 27\.60/,
    /Grade 24: 1; .*Grade 30: 0; Grade 30L: 1$/,
    /Course year 1: 2; Course year 2: 1; Course year 3: 0$/,
    /Mandatory: 2; .*Elective: 0; .*Other: 1$/,
    /Course year 1: Arithmetic mean 27\.00, Weighted mean 27\.60; Course year 2: no value/,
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

test('a chart follows a change at once', async ({ student }) => {
  await student.start({ exams: threeExams(), tab: 'charts' })
  await expect(student.id('chart-latest')).toContainText('27.60')
  await student.addExam({ name: 'Chimica', credits: 6, grade: 28 })
  await student.tap('tab-charts')
  await expect(student.id('chart-latest')).toContainText('27.71')
})

function drawingFaults(svg) {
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
            await student.id('chart-plot').locator('svg').evaluate(drawingFaults),
            `chart ${number}`
          ).toEqual([])
        }
      })
    }
  })
}
