// Each of these would take far longer if a step were quadratic, which the time-out then shows.
import { manyExams } from '@/__tests__/support/builders'
import { MAX_EXAMS, MAX_FILE_BYTES } from '../../limits'
import { compareRows } from '../compare/compareRows'
import { open, read } from './readings'

const filled = (piece, length = MAX_FILE_BYTES - 100) => piece.repeat(Math.floor(length / piece.length))

const countsOf = (list) => {
  const kinds = ['valid', 'waiting', 'invalid', 'notPassed', 'toCheck'].filter(
    (kind) => list[kind].length > 0
  )
  return kinds.map((kind) => `${list[kind].length} ${kind}`).join()
}

test.each([
  ['dots on one line', filled('.'), 'noTable'],
  ['digits on one line', filled('1'), 'noTable'],
  ['spaces in a row', `Analisi${filled(' ')}28 9`, '1 waiting'],
  [
    'a header of 500,000 columns, then others',
    `Esame;Voto${filled(';x', 1e6)}${filled('\nEsame;Voto', 1e5)}\nA;28`,
    '1 waiting'
  ],
  ['long lines of digits', filled(`Analisi 28 9 ${filled('1', 4900)}x\n`), '426 toCheck'],
  ['long lines of numbers', filled(`Analisi ${filled('28 9 cfu ', 4900)}\n`, 2e5), '40 toCheck'],
  ['one card without end', `Analisi\n${filled('9\n', 100_000)}`, '1 toCheck'],
  ['one status without end', `Analisi\n${filled('da fare\n', 400_000)}`, '1 notPassed'],
  ['one name without end', `${filled('Storia di\n', 400_000)}Roma 28 9`, '1 waiting']
])('%s', async (_, text, outcome) => {
  expect(await open(text).then(countsOf, (error) => error.details.reason)).toBe(outcome)
})

test('as many cards as a record holds are read, and compared with as many renamed exams', async () => {
  const exams = manyExams(MAX_EXAMS)
  const text = exams.map(({ name, date, credits, grade }) => `${name}b\n${date} · ${credits} CFU\n${grade}`)
  const { valid } = await read(text.join('\n'), {}, { now: new Date(2026, 0, 1) })
  expect(compareRows(valid, exams).map(({ recorded }) => recorded)).toEqual(exams)
  await expect(open(`${text.join('\n')}\nReti\n6 CFU\n28`)).rejects.toThrow('tooManyRows')
})
