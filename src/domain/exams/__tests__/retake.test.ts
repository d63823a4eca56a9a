import { someDetails } from '@/__tests__/support/builders'
import { blankDraft } from '../examDraft'
import { retakeOf } from '../retake'

const initial = blankDraft('2025-07-01')

test.each([
  [{ name: 'analisi 1', credits: '6', courseYear: 3 }, {}],
  [
    { grade: '30', lode: true },
    { resultKind: 'grade', grade: '30', lode: true, date: '2025-07-01' }
  ],
  [{ resultKind: 'idoneita' }, { resultKind: 'idoneita', grade: '', lode: false, date: '2025-07-01' }],
  [{ date: '2025-06-20' }, { date: '2025-06-20' }],
  [{ notes: ' Orale ' }, { notes: 'Scritto\nOrale' }]
])('a draft with %j carries over %j', (typed, carried) => {
  expect(retakeOf({ ...initial, ...typed }, initial, someDetails({ notes: 'Scritto' }))).toEqual(carried)
})
