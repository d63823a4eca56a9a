import type { Exam } from '../exams/exam'
import { fingerprint } from '../exams/examFields'
import type { ExamLists } from '../graduation/plan'

/** What restoring a backup would take from the record. An exam that it holds under another id is not lost. */
export function lossesOf(record: ExamLists, backup: ExamLists) {
  const inRecord = new Set(record.exams.map(({ id }) => id))
  const byId = new Map(backup.exams.map((exam) => [exam.id, exam]))
  const spare = new Map<string, number>()
  for (const key of backup.exams.filter(({ id }) => !inRecord.has(id)).map((exam) => fingerprint(exam)))
    spare.set(key, (spare.get(key) ?? 0) + 1)

  const [lost, changed]: [Exam[], Exam[]] = [[], []]
  for (const exam of record.exams) {
    const [own, key] = [byId.get(exam.id), fingerprint(exam)]
    const twins = spare.get(key) ?? 0
    if (own && fingerprint(own) !== key) changed.push(exam)
    else if (!own && twins > 0) spare.set(key, twins - 1)
    else if (!own) lost.push(exam)
  }
  const stillPlanned = new Set(backup.planned.map(({ name }) => name))
  return { lost, changed, lostPlanned: record.planned.filter(({ name }) => !stillPlanned.has(name)) }
}
