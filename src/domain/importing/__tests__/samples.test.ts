import { readFileSync } from 'node:fs'
import { listReport } from '../../../../scripts/lib/listReport'
import { decodeFile } from '../read/tableFromText'
import files from './fixtures/expected.json'
import lists from './fixtures/lists/expected.json'
import { brief, HEADER, NOW } from './readings'

const fixture = (name) => readFileSync(`src/domain/importing/__tests__/fixtures/${name}`)
const reportOn = (name, options?) => listReport(decodeFile(fixture(name)), { now: NOW, ...options })

test.each(Object.entries(files).filter(([, known]) => !known.refused))('%s', async (name, known) => {
  const report = await reportOn(name)
  const {
    validRows,
    invalidLines,
    statistics = {},
    exams = known.names?.map((examName) => ({ name: examName }))
  } = known
  expect(report).toMatchObject({ validRows, invalidLines, statistics, ...(exams && { exams }) })
})

test.each(Object.entries(lists).filter(([, known]) => !known.refused))(
  'lists/%s',
  async (name, { args, invalidLines, ...known }) => {
    const report = await reportOn(`lists/${name}`, { fillsIn: true, credits: args[2] && Number(args[2]) })
    expect(report).toMatchObject({ ...known, invalidLines: invalidLines.map((line) => ({ line })) })
  }
)

test.each([
  ['missing-columns.csv', 'missing: date, course_year, type'],
  ['month-first.csv', 'month-first (06/25/2024 on line 3)'],
  ['ditto-marks.csv', 'quote on line 2 would swallow line 3']
])('%s leaves a question open', async (name, cause) => {
  expect(await reportOn(name)).toEqual({ refused: expect.stringContaining(cause) })
})

test('a note without credits has them asked for, and its numerals stay in the names', async () => {
  expect((await reportOn('lists/note-no-credits.txt', { fillsIn: true })).refused).toContain(
    'missing: credits.'
  )
  expect(
    (await reportOn('lists/note-no-credits.txt', { fillsIn: true, credits: 6 })).exams.map(brief)
  ).toEqual(['Analisi 2 25/6', 'Fisica 1 28/6', 'Disegno 22/6'])
})

test('a certificate that came column by column is refused', async () => {
  await expect(reportOn('lists/certificate-by-columns.txt')).rejects.toMatchObject({
    details: { reason: 'byColumns' }
  })
})

test('filling in never makes up the credits', async () => {
  expect((await reportOn('lists/no-credits.csv', { fillsIn: true })).refused).toContain('missing: credits.')
})

test('an open quote and another encoding refuse the file', async () => {
  await expect(reportOn('open-quote.csv')).rejects.toMatchObject({
    details: { reason: 'openQuote', line: 3 }
  })
  expect(() => decodeFile(fixture('windows-1252.csv'))).toThrow('notUtf8')
})

test('a list with no valid row gives every reason, in terms of its own separator', async () => {
  const text = [
    HEADER,
    ',2024-02-31,0,35,1,9,libero,',
    'Probabilità, statistica,2024-07-03,6,24,0,1,other,',
    'A,2024-07-03,6,30L,0,1,other,'
  ]
  expect(await listReport(text.join('\n').replaceAll(',', ';'), { now: NOW })).toMatchObject({
    refused: expect.stringContaining('no valid rows'),
    invalidLines: [
      {
        reason:
          'name missing, date not valid, credits out of range, result out of range, course_year out of range, type not valid'
      },
      { reason: 'too many cells; put text that has a semicolon in quotes' },
      { reason: 'lode contradicts the result' }
    ]
  })
})
