import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { ImportError } from '../importError'
import { HEADER, read, ROW } from './readings'

const NAMES = [
  'Analisi I',
  'Fisica 2',
  'Media digitali',
  'Storia dell’arte',
  'Probabilità, statistica',
  'C++',
  'Inglese B2',
  'Basi di dati'
]
const MONTHS = 'gen feb mar apr mag giu lug ago set ott nov dic'.split(' ')

const anyExam = fc
  .record({
    date: fc.tuple(
      fc.integer({ min: 2015, max: 2025 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 28 })
    ),
    credits: fc.constantFrom(5, 6, 9, 12, 15),
    mark: fc.integer({ min: 18, max: 33 }),
    courseYear: fc.integer({ min: 1, max: 3 }),
    examType: fc.constantFrom('mandatory', 'elective', 'other')
  })
  .map(({ date, mark, ...rest }) => ({
    ...rest,
    date: date.map((part) => String(part).padStart(2, '0')).join('-'),
    resultKind: { 32: 'idoneita', 33: 'riconosciuto' }[mark] ?? 'grade',
    grade: mark > 31 ? null : Math.min(mark, 30),
    lode: mark === 31,
    notes: null
  }))

const anyCareer = fc
  .array(anyExam, { minLength: 1, maxLength: NAMES.length })
  .map((exams) => exams.map((exam, index) => ({ ...exam, name: NAMES[index] })))

/** Each column's titles, and the ways to spell an exam's cell. */
const COLUMNS = {
  name: { titles: ['name', 'Esame', 'ATTIVITÀ DIDATTICA', 'Nome_corso'], cells: ({ name }) => [name] },
  date: {
    titles: ['date', 'Data', 'data esame'],
    cells({ date }) {
      const [year, month, day] = date.split('-')
      return [
        date,
        `${day}/${month}/${year}`,
        `${+day}.${+month}.${year}`,
        `${+day} ${MONTHS[month - 1]} ${year}`,
        `${day}/${month}/${year.slice(2)} 9:30`
      ]
    }
  },
  credits: {
    titles: ['credits', 'CFU', 'Peso in crediti', 'ECTS'],
    cells: ({ credits }) => [`${credits}`, `${credits},0`, `${credits}.0`]
  },
  result: {
    titles: ['result', 'Voto', 'Esito', 'Grade', 'Stato'],
    cells({ resultKind, grade, lode }) {
      if (lode) return ['30L', '30 e lode', '30/30 cum laude']
      if (grade) return [`${grade}`, `${grade}/30`, `verbalizzato: ${grade}`]
      return resultKind === 'idoneita' ? ['Idoneità', 'APPR', 'superata'] : ['riconosciuto', 'Convalidata']
    }
  },
  courseYear: {
    titles: ['course_year', 'Anno', 'year'],
    cells: ({ courseYear }) => [`${courseYear}°`, 'I'.repeat(courseYear)]
  },
  examType: {
    titles: ['type', 'Tipo', 'Tipologia'],
    cells: ({ examType }) => [
      examType,
      { mandatory: 'Obbligatoria', elective: 'a scelta', other: 'altro' }[examType]
    ]
  }
}

const delimited = (separator) => (cells) =>
  cells.map((cell) => (cell.includes(separator.trim() || separator) ? `"${cell}"` : cell)).join(separator)

const LAYOUTS = {
  comma: delimited(','),
  typed: delimited(', '),
  semicolon: delimited(';'),
  tab: delimited('\t'),
  markdown: (cells) => `| ${cells.join(' | ')} |`,
  twoLines: (cells, nameAt) =>
    nameAt === -1
      ? cells.join('\t')
      : `${cells[nameAt]}\n${cells.filter((_, index) => index !== nameAt).join('\t')}`
}

const anyStyle = fc.record({
  order: fc.shuffledSubarray(Object.keys(COLUMNS), { minLength: 6 }),
  layout: fc.constantFrom(...Object.keys(LAYOUTS)),
  hasHeader: fc.boolean(),
  above: fc.constantFrom([], ['Il mio libretto', '']),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  picks: fc.array(fc.nat(59), { minLength: 60, maxLength: 60 })
})

function write(career, { order, layout, hasHeader, above, lineEnd, picks }) {
  let count = 0
  const pick = (options) => options[picks[count++] % options.length]
  const titles = order.map((field) => pick(COLUMNS[field].titles))
  const header = hasHeader
    ? [
        LAYOUTS[layout](titles, -1),
        ...(layout === 'markdown' ? [LAYOUTS.markdown(titles.map(() => ':--'))] : [])
      ]
    : []
  const rows = career.map((exam) =>
    LAYOUTS[layout](
      order.map((field) => pick(COLUMNS[field].cells(exam))),
      order.indexOf('name')
    )
  )
  return [...above, ...header, ...rows].join(lineEnd)
}

test('a career gives the same exams in any layout, column order and spelling', async () => {
  await fc.assert(
    fc.asyncProperty(anyCareer, anyStyle, async (career, style) => {
      const { exams, invalid, questions, missing } = await read(write(career, style))
      expect({ exams, invalid, questions, missing }).toEqual({
        exams: career,
        invalid: [],
        questions: [],
        missing: []
      })
    }),
    { ...SEEDED, numRuns: 1000 }
  )
})

test('any text gives rows, a question or a refusal', async () => {
  const pieces = fc.constantFrom(
    HEADER,
    ROW,
    'Esame',
    'Voto',
    'CFU',
    'Totale',
    'Fisica',
    ...'",;\t|\n\r *[\0-6',
    '""',
    '30L',
    '13/13/13',
    '\u200b'
  )
  const nearList = fc.array(pieces, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''))
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        nearList,
        nearList.map((text) => `Esame\tVoto\n${text}`)
      ),
      async (text) => {
        const outcome = await read(text).catch((error) => error)
        if (outcome instanceof Error) return expect(outcome).toBeInstanceOf(ImportError)
        const lines = [
          outcome.valid,
          outcome.waiting,
          outcome.invalid,
          outcome.notPassed,
          outcome.toCheck,
          outcome.skipped
        ]
          .flat()
          .map(({ line }) => line)
        expect(lines.length + outcome.questions.length).toBeGreaterThan(0)
        expect(new Set(lines).size).toBe(lines.length)
      }
    ),
    { ...SEEDED, numRuns: 1500 }
  )
})
