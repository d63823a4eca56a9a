import { aDeadline, anExam, aPlannedExam, IDONEITA, RICONOSCIUTO } from '@/__tests__/support/builders'
import { standingText } from '@/languages/deadlineText'
import { i18n } from '@/languages/i18n'
import { usualDays } from '../deadline'
import { progressOf, unmetDeadlines, whyNotCounted } from '../progress'

const NOTHING = { exams: [], planned: [] }
const deadline = aDeadline({ credits: 20, from: '2024-08-11', by: '2025-08-10' })
const EDGES = ['2024-08-10', '2024-08-11', '2025-08-10', '2025-08-11']
const onEachEdge = (build) => EDGES.map((date, index) => build({ date, credits: 2 ** index }))

test('the first and the last day count, for exams and for sittings, and the days beside them do not', () => {
  const lists = { exams: onEachEdge(anExam), planned: [...onEachEdge(aPlannedExam), aPlannedExam()] }
  expect(progressOf(deadline, lists, '2025-01-01')).toMatchObject({
    earned: 6,
    missing: 14,
    sittingCredits: 6
  })
  expect(progressOf({ ...deadline, from: null }, lists, '2025-01-01').earned).toBe(7)
})

test('every result counts, and recognised credits only if the deadline says so', () => {
  const results = [IDONEITA, { inAverage: false }, RICONOSCIUTO]
  const exams = results.map((result) => anExam({ date: '2025-01-01', credits: 7, ...result }))
  const progress = (countsRecognised) =>
    progressOf({ ...deadline, countsRecognised }, { exams, planned: [] }, '2025-01-01')
  expect([progress(false), progress(true)]).toMatchObject([
    { earned: 14, missing: 6 },
    { earned: 21, missing: 0 }
  ])
})

test.each([
  [null, '2025-08-10', null],
  [null, '2025-08-11', 'undated'],
  ['2024-08-11', '2024-08-10', 'outside'],
  ['2024-08-11', '2024-08-11', 'undated'],
  ['2024-08-11', '2025-08-11', 'undated']
])(
  'with a first day of %s, an exam imported on %s without a date is left out as %s',
  (from, date, reason) => {
    expect(whyNotCounted({ ...deadline, from }, anExam({ date, dateUnknown: true }))).toBe(reason)
  }
)

test('exams without a date leave a deadline open, unless the others decide it', () => {
  const standing = (dated, undated) => {
    const exams = [
      anExam({ date: '2025-01-01', credits: dated }),
      anExam({ date: '2025-02-01', credits: undated, dateUnknown: true })
    ]
    return standingText(i18n.getFixedT('en'), progressOf(deadline, { exams, planned: [] }, '2025-09-01'))
  }
  expect([standing(20, 6), standing(14, 6), standing(12, 6)]).toEqual([
    'Met',
    'Depends on 1 exam with no date',
    'Over, with at least 2 credits missing'
  ])
})

test.each([
  ['2025-08-10', '2025-08-10', 0],
  ['2025-08-11', '2025-08-10', -1],
  // Italy's clocks change on 30 March and 26 October.
  ['2025-03-29', '2025-03-31', 2],
  ['2025-10-25', '2025-10-27', 2],
  ['2024-02-28', '2024-03-01', 2]
])('from %s to %s there are %i days left', (today, by, days) => {
  expect(progressOf(aDeadline({ by }), NOTHING, today).daysLeft).toBe(days)
})

test('a deadline that passes unmet stays beside the nearest running one, until it is dismissed', () => {
  const later = aDeadline({ by: '2026-08-10' })
  function shown(deadlines, today) {
    const { running, over } = unmetDeadlines(deadlines, NOTHING, today)
    return [running?.deadline, over?.deadline]
  }
  expect(shown([later, deadline], '2025-08-10')).toEqual([deadline, undefined])
  expect(shown([later, deadline], '2025-08-11')).toEqual([later, deadline])
  expect(shown([{ ...later, dismissed: true }, deadline], '2026-08-11')).toEqual([undefined, deadline])
})

test('the starting points end on the next 10 August, which may be today', () => {
  expect(usualDays('scholarship', '2025-08-10')).toEqual({ from: null, by: '2025-08-10' })
  expect(usualDays('noTaxArea', '2025-08-11')).toEqual({ from: '2025-08-11', by: '2026-08-10' })
})

test('a sitting whose result is awaited still covers its deadline, also once that is over', () => {
  const attempts = [{ date: '2025-06-20', grade: null, outcome: 'waiting' }]
  const planned = [aPlannedExam({ credits: 20, date: '2025-09-10', attempts })]
  const progress = progressOf(deadline, { exams: [], planned }, '2025-09-01')
  expect([progress.sittingCredits, standingText(i18n.getFixedT('en'), progress)]).toEqual([
    20,
    'Over, and depends on results that you have yet to enter'
  ])
})
