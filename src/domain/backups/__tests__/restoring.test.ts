import { aDeadline, aDegree, aPlannedExam, threeExams } from '@/__tests__/support/builders'
import { lossesOf } from '../restoring'

test('a restore loses what the backup lacks, and changes what it holds otherwise, in any degree', () => {
  const [analisi, fisica, inglese] = threeExams()
  const twin = { ...analisi, id: 'twin' }
  const planned = [aPlannedExam(), aPlannedExam({ grade: 30 }), aPlannedExam({ date: '2025-06-10' })]
  const deadlines = [aDeadline()]
  const record = [
    aDegree({ exams: [analisi, fisica, inglese], plan: { planned } }),
    aDegree({ exams: [twin], plan: { deadlines } })
  ]
  const backup = aDegree({
    exams: [
      { ...analisi, id: 'reimported' },
      { ...fisica, grade: 18 }
    ],
    plan: { planned: planned.slice(1).map((exam) => ({ ...exam, grade: null, date: null })) }
  })
  expect(lossesOf(record, [backup])).toEqual({
    exams: { lost: [inglese, twin], changed: [fisica] },
    planned: { lost: [planned[0]], changed: [planned[2]] },
    deadlines: { lost: deadlines, changed: [] }
  })
})
