import * as fc from 'fast-check'
import { SEEDED } from '@/__tests__/support/arbitraries'
import { isOpen } from '../answers'
import { draftOfRow, withEdit } from '../apply/rowEdits'
import { readDraft } from '../../exams/examDraft'
import { NO_CHOICES } from '../compare/choices'
import { compareRows } from '../compare/compareRows'
import { importChange } from '../compare/importChange'
import { ImportError } from '../importError'
import { anyCareer, anyStyle, print } from './careers'
import { brief, NOW, open, read } from './readings'

const anyPrint = fc.tuple(anyCareer, anyStyle).map(([career, style]) => ({ ...print(career, style), style }))

const check = (numRuns, ...args) => fc.assert(fc.asyncProperty(...args), { ...SEEDED, numRuns })

/** The list as a student gets it who answers truly how the cards are laid out. Undefined after any other question, or a refusal. */
async function readPrint({ text, style }, context?) {
  const answers = { cardOrder: style.layout === 'badgeCard' ? 'valuesFirst' : 'nameFirst' }
  const list = await read(text, answers, context).catch((error) => {
    if (!(error instanceof ImportError)) throw error
  })
  const isDecided =
    list && list.unfilled.length === 0 && !list.questions.some((question) => isOpen(question, answers))
  return isDecided ? { ...list, answers: { ...answers, fillIn: list.fillIn } } : undefined
}

function append({ valid, notPassed }, exams) {
  let serial = exams.length
  return importChange(
    { ...NO_CHOICES, mode: 'append', rows: compareRows(valid, exams), notPassed },
    { exams, planned: [] },
    { newId: () => `exam-${++serial}`, now: NOW.toISOString() }
  )
}

test('a career in any layout is read as it is, or asked about, or refused, and mostly it is read', async () => {
  const runs = 500
  let readWhole = 0
  await check(runs, anyPrint, async (printed) => {
    const list = await readPrint(printed)
    if (!list) return
    const { exams } = printed
    const said = (exam) => `${brief(exam)} ${exams[0].date ? exam.date : ''}`
    expect(exams.map(said)).toEqual(expect.arrayContaining(list.exams.map(said)))
    expect([list.exams.length + list.invalid.length + list.toCheck.length, list.notPassed]).toEqual([
      exams.length,
      []
    ])
    if (list.exams.length === exams.length) readWhole++
  })
  expect(readWhole / runs).toBeGreaterThan(0.9)
})

test('every line that holds a result is in a row, also with other lines lost', async () => {
  await check(200, anyPrint, fc.array(fc.nat(), { maxLength: 3 }), async ({ text, resultLines }, picks) => {
    const lines = text.split('\n')
    for (const pick of picks)
      if (!resultLines.includes((pick % lines.length) + 1)) lines[pick % lines.length] = ''
    const list = await open(lines.join('\n')).catch((error) => expect(error).toBeInstanceOf(ImportError))
    if (!list) return
    const shown = [list.valid, list.waiting, list.invalid, list.toCheck]
      .flat()
      .flatMap(({ raw }) => raw.split('\n'))
    expect(shown).toEqual(expect.arrayContaining(resultLines.map((line) => lines[line - 1])))
  })
})

test('importing a list again, days later, adds nothing unasked after any rename or edit', async () => {
  const anyEdit = fc.constantFrom(
    {},
    { name: 'Il mio preferito' },
    { name: 'Il peggiore', credits: 7 },
    { credits: 7 },
    { resultKind: 'grade', grade: 21, lode: false },
    { date: '2018-05-05', notes: 'Orale' },
    { date: '2018-05-05', credits: 1, resultKind: 'idoneita', grade: null, lode: false }
  )
  await check(150, anyPrint, fc.array(anyEdit, { maxLength: 12 }), async (printed, edits) => {
    const first = await readPrint(printed)
    if (!first) return

    const exams = append(first, []).exams.map((exam, index) => ({ ...exam, ...edits[index] }))
    const again = await readPrint(printed, { now: new Date(2026, 0, 17) })
    expect(append(again, exams).added).toEqual([])
  })
})

test('what the preview shows is what is stored, with whatever the student typed in a row', async () => {
  const anyTyping = fc.record(
    {
      name: fc.constantFrom('Media', '12345 Altro nome'),
      credits: fc.constantFrom('1', '30'),
      date: fc.constant('2018-05-05'),
      courseYear: fc.constantFrom(2, 6),
      examType: fc.constant('elective'),
      notes: fc.constant('=Orale')
    },
    { requiredKeys: [] }
  )
  await check(100, anyPrint, fc.nat(), anyTyping, async (printed, pick, typing) => {
    const list = await readPrint(printed)
    if (!list?.valid.length) return
    const row = list.valid[pick % list.valid.length]
    const edited = readDraft({ ...draftOfRow(row), ...typing })
    const corrected = await read(printed.text, withEdit(list.answers, row, edited))
    const { exams } = append(corrected, [])
    expect(exams).toMatchObject(corrected.exams)
    // A course year that the student left alone follows the date.
    const { courseYear, ...kept } = edited
    const expected = typing.date && courseYear === row.exam.courseYear ? kept : edited
    expect({
      inAverage: undefined,
      dateUnknown: undefined,
      replacesUngraded: undefined,
      ...exams[list.valid.indexOf(row)]
    }).toMatchObject(expected)
  })
})
