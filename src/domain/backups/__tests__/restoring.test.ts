import { aDeadline, aDegree, aPlannedExam, threeExams } from '@/__tests__/support/builders'
import { degreesMissingFrom, lossesOf } from '../restoring'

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

test('a degree under a new id is known by an exam, passed or still to take', () => {
  const backup = [
    aDegree({ exams: threeExams() }),
    aDegree({ plan: { planned: [aPlannedExam()] } }),
    aDegree({ exams: threeExams() })
  ]
  const record = backup.slice(0, 2).map((degree) => ({ ...degree, id: `added-${degree.id}` }))
  expect(degreesMissingFrom(record, backup)).toEqual([backup[2]])
})
