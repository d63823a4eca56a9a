import { aPlannedExam, threeExams } from '@/__tests__/support/builders'
import { lossesOf } from '../restoring'

test('a restore loses what the backup lacks, and changes what it holds otherwise', () => {
  const [analisi, fisica, inglese] = threeExams()
  const twin = { ...analisi, id: 'twin' }
  const planned = [aPlannedExam(), aPlannedExam()]
  const backup = {
    exams: [
      { ...analisi, id: 'reimported' },
      { ...fisica, grade: 18 }
    ],
    planned: [planned[1]]
  }
  expect(lossesOf({ exams: [analisi, fisica, inglese, twin], planned }, backup)).toEqual({
    lost: [inglese, twin],
    changed: [fisica],
    lostPlanned: [planned[0]]
  })
})
