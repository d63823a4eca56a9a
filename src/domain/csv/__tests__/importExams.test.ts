import { readFileSync } from 'node:fs'
import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { someDetails } from '@/__tests__/support/builders'
import { printableStats, statsOf } from '../../statistics'
import { importExams } from '../importExams'
import { ImportError } from '../refusal'
import expected from './fixtures/expected.json'

const NOW = new Date(2026, 0, 15)
const HEADER = 'name,date,credits,result,lode,course_year,type,notes'
const ROW = 'Analisi I,2024-02-12,9,28,0,1,mandatory,'

const fixture = (name) => readFileSync(`src/domain/csv/__tests__/fixtures/${name}`)
const read = (content, onProgress?) => importExams(Buffer.from(content), NOW, onProgress)
const refusalOf = (content) => read(content).catch((error) => error.details)

/** Reads a sound row followed by one with the given cells. */
function readSecondRow(cells) {
  const sound = {
    name: 'Analisi I',
    date: '25/02/2024',
    credits: 9,
    result: 28,
    lode: '',
    course_year: 1,
    type: 'altro'
  }
  const lines = [Object.keys(sound), Object.values(sound), Object.values({ ...sound, ...cells })]
  return read(lines.map((line) => line.join(';')).join('\n'))
}

describe('sample files', () => {
  test.each(Object.entries(expected).filter(([, known]) => !known.refused))('%s', async (name, known) => {
    const { exams, invalidRows } = await read(fixture(name))
    expect(exams).toHaveLength(known.validRows)
    if (known.exams) expect(exams).toEqual(known.exams)
    expect(invalidRows.map(({ line, error }) => ({ line, field: error.column }))).toEqual(known.invalidLines)
    expect(printableStats(statsOf(exams))).toEqual(known.statistics)
  })

  test.each([
    ['windows-1252.csv', { reason: 'notUtf8' }],
    ['missing-columns.csv', { reason: 'missingColumns', columns: ['date', 'course_year', 'type'] }],
    ['month-first.csv', { reason: 'monthFirst', line: 3, date: '06/25/2024' }],
    ['open-quote.csv', { reason: 'openQuote', line: 3 }],
    ['two-name-columns.csv', { reason: 'rivalColumns', column: 'name', titles: ['Corso', 'Esame'] }]
  ])('%s is refused', async (name, refusal) => {
    expect(await refusalOf(fixture(name))).toEqual(refusal)
  })
})

describe('cells', () => {
  const each = (column, cells, outcome) => cells.map((cell) => [{ [column]: cell }, outcome])

  test.each([
    ...each('date', ['2025/6/9', '2025.06.09', '9-6-2025', '09.06.2025', '9/6/25'], { date: '2025-06-09' }),
    ...each('date', ['2025-06-09T23:30:00.000Z', '09/06/2025 0.00', '9/6/25 11:30 PM'], {
      date: '2025-06-09'
    }),
    ...each('credits', ['9,0', '9.0', '09', ' 9 '], { credits: 9 }),
    ...each('result', ['24/30', '24 / 30', '24,0'], { grade: 24, lode: false }),
    ...each('result', ['30L', '30 l', '30 E LODE', '30/30 e lode', '30L/30'], { grade: 30, lode: true }),
    ...each('result', ['IDONEITÀ', 'idoneo', 'Idonea', 'IDO', 'APPR'], {
      resultKind: 'idoneita',
      grade: null
    }),
    ...['1', 'TRUE', 'vero', 'yes', 'Sì', 'x'].map((lode) => [{ result: 30, lode }, { lode: true }]),
    ...['0', 'false', 'FALSO', 'no', ''].map((lode) => [{ result: 30, lode }, { lode: false }]),
    ...each('type', ['A Scelta', 'ELECTIVE'], { examType: 'elective' }),
    ...each('name', ['"Analisi" I'], { name: '"Analisi" I' }),
    ...each('name', ['Schermi da 15"'], { name: 'Schermi da 15"' }),
    ...each('name', ["'=1+1", '=1+1'], { name: '=1+1' }),
    ...each('name', ["'900 italiano"], { name: "'900 italiano" })
  ])('%j is read', async (cells, details) => {
    expect((await readSecondRow(cells)).exams[1]).toMatchObject(details)
  })

  test.each([
    ...each('date', ['9-6-25', '31/02/2024', '06/25/2024', '45334', '2024-02/12'], ['date', 'invalid']),
    ...each('date', ['2026-01-17'], ['date', 'future']),
    ...each('credits', ['7.5', '1e1', '0x12', '1.000'], ['credits', 'invalid']),
    ...each('result', ['35', '17/30'], ['result', 'outOfRange']),
    ...each(
      'result',
      ['24/110', '27,5', 'lode', 'respinto', '28 circa', 'constructor'],
      ['result', 'invalid']
    ),
    ...each('result', [''], ['result', 'missing']),
    ...each('result', ['28L'], ['lode', 'needsThirty']),
    [{ result: '30L', lode: 'no' }, ['lode', 'contradictory']],
    ...each('lode', ['forse'], ['lode', 'invalid']),
    ...each('course_year', ['2024'], ['course_year', 'outOfRange']),
    ...each('type', ['libero'], ['type', 'invalid']),
    ...each('type', ['altro;stray'], [null, 'extraCells'])
  ])('%j fails its row', async (cells, [column, problem]) => {
    expect((await readSecondRow(cells)).invalidRows).toMatchObject([{ line: 3, error: { column, problem } }])
  })
})

describe('layout', () => {
  test.each([
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['carriage returns', `${HEADER}\r${ROW}\r`],
    ['a title with an open quote', `"Il mio libretto\n# nota\nsep=,\n${HEADER}\n${ROW}`],
    ['quoted titles', `"${HEADER.replaceAll(',', '","')}"\n${ROW}`],
    ['empty rows', `\n${HEADER}\n \n,,,\n"",""\n${ROW}\n\n  `],
    [
      'another order',
      'Tipo;Anno_di_corso;Esito;CREDITI;Data;Insegnamento\nobbligatorio;1;28;9;12/2/2024;Analisi I'
    ]
  ])('%s', async (_, content) => {
    expect(await read(content)).toEqual({ exams: [someDetails()], invalidRows: [], ignoredColumns: [] })
  })

  test('an empty first cell keeps its place', async () => {
    const { exams } = await read(`\t${HEADER}\n\n\t${ROW}`.replaceAll(',', '\t'))
    expect(exams).toEqual([someDetails()])
  })

  test('the column with the format’s own name wins, and the other is listed', async () => {
    expect(await read(`Corso,${HEADER},Docente\nIngegneria,${ROW},Rossi`)).toMatchObject({
      exams: [{ name: 'Analisi I' }],
      ignoredColumns: ['Corso', 'Docente']
    })
  })

  test('a quoted line break is kept as it is', async () => {
    expect((await read(`${HEADER}\r\n${ROW}"a\r\nb"\r\n`)).exams[0].notes).toBe('a\r\nb')
  })

  test('lines are counted as an editor counts them', async () => {
    const { invalidRows } = await read(`Titolo\r\n\r\n${HEADER}\r\n${ROW}"a\r\nb"\r\n\r\nFisica`)
    expect(invalidRows).toMatchObject([{ line: 7, raw: 'Fisica' }])
  })
})

describe('refusals', () => {
  test.each([
    ['an empty file', '\uFEFF\r\n', { reason: 'empty' }],
    ['a picture', [0x89, 0x50, 0x4e, 0x47], { reason: 'notUtf8' }],
    ['a header alone', HEADER, { reason: 'noRows' }],
    ['rows without a header', ROW, { reason: 'noHeader' }],
    ['5,001 rows', HEADER + `\n${ROW}`.repeat(5001), { reason: 'tooManyRows' }],
    ['over 2 MB', ' '.repeat(2 * 1024 * 1024 + 1), { reason: 'tooLarge' }],
    [
      'a quote closed by a later row’s',
      `${HEADER}\n${ROW}"aperta\n${ROW}"chiusa"`,
      { reason: 'openQuote', line: 2 }
    ],
    [
      'only invalid rows',
      `${HEADER}\n${ROW.replace('28', '35')}`,
      { reason: 'noValidRows', line: 2, error: { column: 'result', problem: 'outOfRange' } }
    ]
  ])('%s', async (_, content, refusal) => {
    expect(await refusalOf(content)).toEqual(refusal)
  })

  test('5,000 rows pass, not counting empty ones, and report progress', async () => {
    const onProgress = jest.fn()
    expect((await read(HEADER + `\n${ROW}\n,,`.repeat(5000), onProgress)).exams).toHaveLength(5000)
    expect(onProgress).toHaveBeenCalledWith(2000, 5000)
  })

  test('any bytes give rows or a refusal', async () => {
    const pieces = fc.constantFrom(
      HEADER,
      ROW,
      '"',
      '""',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      ' ',
      '30L',
      '13/13/13',
      '\0'
    )
    const nearCsv = fc.array(pieces, { maxLength: 30 }).map((parts) => `${HEADER}\n${parts.join('')}`)
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.string({ unit: 'binary' }), nearCsv), async (content) => {
        const outcome = await read(content).catch((error) => error)
        expect(outcome instanceof ImportError || outcome.exams.length > 0).toBe(true)
      }),
      { ...SEEDED, numRuns: 1000 }
    )
  })
})
