import { read } from './readings'

const VALID = {
  name: 'Analisi I',
  date: '25/02/2024',
  credits: 9,
  result: 28,
  lode: '',
  course_year: 1,
  in_average: '',
  type: 'altro'
}

/** Reads a valid row followed by one with the given cells. */
function readSecondRow(cells, answers?) {
  const lines = [Object.keys(VALID), Object.values(VALID), Object.values({ ...VALID, ...cells })]
  return read(lines.map((line) => line.join(';')).join('\n'), answers)
}

const each = (column, cells, outcome) => cells.map((cell) => [{ [column]: cell }, outcome])

test.each([
  ...each(
    'date',
    [
      ...['2025/6/9', '2025.06.09', '9-6-2025', '09.06.2025', '9/6/25'],
      ...['2025-06-09T23:30:00.000Z', '09/06/2025 0.00', '9/6/25 11:30 PM'],
      ...['9 giu 2025', '9 Giugno 2025', 'lunedì 9 giugno 2025 ore 9:30', '09-Jun-25', 'June 9th, 2025']
    ],
    { date: '2025-06-09' }
  ),
  ...each('credits', ['9,0', '9.0', '09', ' 9 ', '\u00a09\u200b', '9 CFU', '9cfu', 'Crediti: 9'], {
    credits: 9
  }),
  ...each('result', ['24/30', '24 / 30', '24,0', 'Verbalizzato: 24', '24 - 01/02/2024', 'Ventiquattro/30'], {
    grade: 24,
    lode: false
  }),
  ...each(
    'result',
    ['30L', '30 l', '30 E LODE', '30/30 e lode', '30L/30', '30/30 cum laude', 'trenta e lode'],
    {
      grade: 30,
      lode: true
    }
  ),
  ...each(
    'result',
    ['IDONEITÀ', 'Idonea', 'ID', 'APPR', 'superata', 'Pass', 'ottimo', 'Buona', 'SUP', 'OTT', 'approved'],
    {
      resultKind: 'idoneita',
      grade: null
    }
  ),
  ...each('result', ['Riconosciuta', 'convalidato', 'RIC'], { resultKind: 'riconosciuto', grade: null }),
  ...['1', 'TRUE', 'vero', 'yes', 'Sì', 'x', 'L', 'Lode'].map((lode) => [
    { result: 30, lode },
    { lode: true }
  ]),
  ...['0', 'false', 'FALSO', 'no', ''].map((lode) => [{ result: 30, lode }, { lode: false }]),
  ...each('in_average', ['0', 'No', 'falso'], { inAverage: false }),
  ...each('course_year', ['2', '2°', 'II', '2,0', 'secondo anno'], { courseYear: 2 }),
  ...each('type', ['A Scelta', 'ELECTIVE', 'opzionale'], { examType: 'elective' }),
  ...['"Analisi" I', 'Schermi da 15"', "'900 italiano", '**Tesi**', 'Totale'].map((name) => [
    { name },
    { name }
  ]),
  ...each('name', ["'=1+1", '=1+1'], { name: '=1+1' })
])('%j is read', async (cells, details) => {
  expect((await readSecondRow(cells)).exams[1]).toMatchObject(details)
})

test.each([{ in_average: '1' }, { in_average: '0', result: 'idoneita' }])(
  '%j is not marked as out of the means',
  async (cells) => {
    expect(Object.keys((await readSecondRow(cells)).exams[1])).not.toContain('inAverage')
  }
)

test.each([
  ...each(
    'date',
    ['9-6-25', '31/02/2024', '06/25/2024', '45334', '2024-02/12', '9 xyz 2025'],
    ['date', 'invalid']
  ),
  ...each('date', ['2026-01-17'], ['date', 'future']),
  ...each('credits', ['7.5', '1e1', '0x12', '1.000'], ['credits', 'invalid']),
  ...each('result', ['35', '31', '17/30'], ['result', 'outOfRange']),
  ...each(
    'result',
    ['24/110', '27,5', 'lode', 'respinto', '28 circa', '28 - 30', '✅', 'constructor'],
    ['result', 'invalid']
  ),
  ...each('result', [''], ['result', 'missing']),
  ...each('result', ['28L'], ['lode', 'needsThirty']),
  [{ result: '30L', lode: 'no' }, ['lode', 'contradictory']],
  [{ result: '35', lode: '1' }, ['result', 'outOfRange']],
  ...each('lode', ['forse'], ['lode', 'invalid']),
  ...each('in_average', ['forse'], ['in_average', 'invalid']),
  ...each('course_year', ['2024'], ['course_year', 'outOfRange']),
  ...each('type', ['libero'], ['type', 'invalid']),
  ...each('type', ['altro;stray'], [null, 'extraCells'])
])('%j fails its row', async (cells, [column, code]) => {
  expect((await readSecondRow(cells)).invalid).toMatchObject([{ line: 3, errors: [{ column, code }] }])
})

test('a cell of 260,000 accents fails its row', async () => {
  const { invalid } = await readSecondRow({ result: '\u0301\u0323'.repeat(130_000) })
  expect(invalid).toMatchObject([{ errors: [{ column: 'result', code: 'invalid' }] }])
})

test('31 to 33 can be read as 30L', async () => {
  const offer = [{ kind: 'highGrades', required: false, count: 1 }]
  expect(await readSecondRow({ result: 33 })).toMatchObject({ questions: offer, exams: [{}] })
  expect(await readSecondRow({ result: 33 }, { highGrades: 'lode' })).toMatchObject({
    questions: offer,
    exams: [{}, { grade: 30, lode: true }]
  })
})

describe('the order of dates', () => {
  const listOf = (...dates) =>
    `Esame;Voto;CFU;Data\n${dates.map((date, index) => `${'ABC'[index]};28;6;${date}`).join('\n')}`
  const datesOf = async (...args) => (await read(...args)).exams.map(({ date }) => date)

  test.each([
    [['02/12/2024', '03/12/2024'], []],
    [['02/12/2024', '06/25/2024', '25/06/2024'], []],
    [['02/12/2024', '06/25/2024'], [{ kind: 'dateOrder', required: true, line: 3, date: '06/25/2024' }]],
    [['2024-02-12', '06/25/2024'], [{ kind: 'dateOrder', required: false, line: 3, date: '06/25/2024' }]]
  ])('%j asks %j', async (dates, questions) => {
    expect((await read(listOf(...dates))).questions).toEqual(questions)
  })

  test('follows the answer', async () => {
    const text = listOf('02/12/2024', '06/25/2024')
    expect(await datesOf(text, { dateOrder: 'monthFirst' })).toEqual(['2024-02-12', '2024-06-25'])
    expect(await datesOf(text, { dateOrder: 'dayFirst' })).toEqual(['2024-12-02'])
  })
})
