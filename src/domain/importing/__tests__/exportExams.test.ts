import * as fc from 'fast-check'
import { anyDetails, SEEDED } from '@/__tests__/support/arbitraries'
import { anExam, detailsOf, IDONEITA } from '@/__tests__/support/builders'
import { oldestFirst } from '../../exams/examOrder'
import { exportExams } from '../csvExport'
import { decodeFile } from '../read/tableFromText'
import { read, ROW } from './readings'

const roundTrip = (exams) => read(decodeFile(Buffer.from(exportExams(exams))))

test('an export has a byte-order mark, CRLF and the oldest exam first', () => {
  const exams = [
    anExam({ name: 'Inglese; B2', date: '2025-01-20', ...IDONEITA, notes: 'Detto "facile"' }),
    anExam({ grade: 30, lode: true })
  ]
  expect(exportExams(exams)).toBe(
    '\uFEFFname,date,credits,result,lode,course_year,type,notes\r\n' +
      'Analisi I,2024-02-12,9,30,1,1,mandatory,\r\n' +
      '"Inglese; B2",2025-01-20,9,idoneita,0,1,mandatory,"Detto ""facile"""\r\n'
  )
})

test.each([
  ['=1+1', "'=1+1"],
  ['+39', "'+39"],
  ['- orale', "'- orale"],
  ['@aula', "'@aula"],
  ["''=1", "'''=1"],
  ["'\tx", "''\tx"],
  ["'900", "'900"]
])('%j stays text in a spreadsheet', (text, cell) => {
  const cells = exportExams([anExam({ name: text, notes: text })])
    .split('\r\n')[1]
    .split(',')
  expect([cells[0], cells[7]]).toEqual([cell, cell])
})

test('the ninth column is written only when an exam is out of the means', async () => {
  const exams = [anExam(), anExam({ name: 'Tesi', inAverage: false })]
  expect(
    exportExams(exams)
      .split('\r\n')
      .map((line) => line.split(',')[8])
  ).toEqual(['in_average', '1', '0', undefined])
  expect((await roundTrip(exams)).exams).toStrictEqual(exams.map(detailsOf))
})

test('an unknown date comes back as unknown, by a column that is written only then', async () => {
  const exams = [anExam(), anExam({ name: 'Fisica', dateUnknown: true })]
  expect(exportExams(exams)).toContain(',notes,date_unknown\r\n')
  expect(await roundTrip(exams)).toMatchObject({ exams: exams.map(detailsOf), questions: [] })
})

test('invisible characters at the ends of a text come back', async () => {
  const exam = anExam({ name: '\u200bTesi', notes: 'Orale\u2060' })
  expect((await roundTrip([exam])).exams).toEqual([detailsOf(exam)])
})

test.each(['\n', '\r\n'])(
  'a note that holds an exam’s line after %j asks nothing, while added ditto marks do',
  async (lineEnd) => {
    const exam = anExam({ notes: `Vedi${lineEnd}${ROW}` })
    expect(await roundTrip([exam])).toMatchObject({ exams: [detailsOf(exam)], questions: [] })
    const edited = await read(`${exportExams([exam])}${ROW}"\r\n${ROW}"\r\n`)
    expect(edited.questions).toMatchObject([{ kind: 'quotes' }])
  }
)

test('export then import returns any exams unchanged, and asks nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyDetails.map(anExam), { minLength: 1 }), async (exams) => {
      const { exams: imported, invalid, skipped, questions } = await roundTrip(exams)
      expect(imported).toEqual(oldestFirst(exams).map(detailsOf))
      expect([...invalid, ...skipped, ...questions]).toEqual([])
    }),
    { ...SEEDED, numRuns: 500 }
  )
})
