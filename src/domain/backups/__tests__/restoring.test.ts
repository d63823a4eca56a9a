import { aDeadline, aDegree, aPlannedExam, threeExams } from '@/__tests__/support/builders'
import { STANDARD_RULES } from '../../graduation/courseRules'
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
    deadlines: { lost: deadlines, changed: [] },
    details: []
  })
})

test('an exam that an import replaced with another grade would change, and is not lost', () => {
  const [analisi, fisica] = threeExams()
  const replaced = { ...analisi, id: 'imported', grade: 19, lode: false }
  expect(lossesOf([aDegree({ exams: [replaced, fisica] })], [aDegree({ exams: [analisi] })]).exams).toEqual({
    lost: [fisica],
    changed: [replaced]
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

test('exams whose ids repeat in a degree added from a backup change only if they really do', () => {
  const [analisi, ...others] = threeExams()
  const edited = { ...analisi, grade: 18, lode: false }
  const record = [aDegree({ exams: [edited, ...others] }), aDegree({ exams: [analisi, ...others] })]
  expect(lossesOf(record, record).exams).toEqual({ lost: [], changed: [] })
  expect(lossesOf(record, [record[1]]).exams).toEqual({ lost: [], changed: [edited] })
})

describe('the details that a restore loses', () => {
  const fieldsLost = (record, backup) => lossesOf(record, backup).details.map(({ field }) => field)
  const profile = { firstName: 'Giulia', studentId: '123' }

  test('are those that were set, and that the backup lacks or has otherwise', () => {
    const finished = { date: '2025-07-18', mark: 108, lode: false }
    const plan = { rules: { ...STANDARD_RULES, lodeValue: 33 }, goal: 105, thesisPoints: 4, finished }
    const own = aDegree({ profile, plan })
    const older = aDegree({
      id: own.id,
      profile: { firstName: 'Giulia', surname: 'Bianchi' },
      plan: { goal: 100 }
    })
    expect(fieldsLost([own], [older])).toEqual(['rules', 'thesisPoints', 'goal', 'finished', 'studentId'])
    expect(fieldsLost([own], [own])).toEqual([])
  })

  test('are not saved by another degree that has the same value', () => {
    const [own, other] = [aDegree({ plan: { goal: 105 } }), aDegree({ plan: { goal: 105 } })]
    expect(fieldsLost([own, other], [aDegree({ id: own.id }), other])).toEqual(['goal'])
  })
})

test('a master’s without exams is not taken for the first degree of a bachelor’s backup', () => {
  const master = aDegree({ id: 'first', profile: { degreeType: 'master' } })
  const bachelor = aDegree({ id: 'first', exams: threeExams(), profile: { degreeType: 'bachelor' } })
  expect(degreesMissingFrom([bachelor], [master])).toEqual([master])
})
