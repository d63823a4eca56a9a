import type { Deadline } from '../deadlines/deadline'
import { type Degree, examsOf, isSameDegree, sharesExams } from '../degrees/degree'
import type { Exam } from '../exams/exam'
import { fingerprint } from '../exams/examFields'
import type { PlannedExam } from '../graduation/plan'

type Degrees = readonly Degree[]

/** An item that the backup holds under another id is not lost. */
function losses<Item extends { id: string }>(
  record: readonly Item[],
  backup: readonly Item[],
  keyOf: (item: Item) => string
) {
  const inRecord = new Set(record.map(({ id }) => id))
  const byId = new Map(backup.map((item) => [item.id, item]))
  const spare = new Map<string, number>()
  for (const key of backup.filter(({ id }) => !inRecord.has(id)).map(keyOf))
    spare.set(key, (spare.get(key) ?? 0) + 1)

  const [lost, changed]: [Item[], Item[]] = [[], []]
  for (const item of record) {
    const [own, key] = [byId.get(item.id), keyOf(item)]
    const twins = spare.get(key) ?? 0
    if (own && keyOf(own) !== key) changed.push(item)
    else if (!own && twins > 0) spare.set(key, twins - 1)
    else if (!own) lost.push(item)
  }
  return { lost, changed }
}

const examKey = (exam: Exam) => fingerprint(exam)

// An expected grade is a guess, and no loss.
const plannedKey = ({ name, credits, date, notes, attempts }: PlannedExam) =>
  JSON.stringify([name, credits, date, notes, attempts])

const deadlineKey = ({ name, credits, from, by, countsRecognised }: Deadline) =>
  JSON.stringify([name, credits, from, by, countsRecognised])

const plannedOf = (degrees: Degrees) => degrees.flatMap(({ plan }) => plan.planned)
const deadlinesOf = (degrees: Degrees) => degrees.flatMap(({ plan }) => plan.deadlines)

/** One that was added from a backup has a new id, and is known by its exams. */
export const degreesMissingFrom = (others: Degrees, degrees: Degrees) =>
  degrees.filter(
    (degree) => !others.some((other) => isSameDegree(degree, other) || sharesExams(degree, other))
  )

/** What restoring a backup would take from the record, or change in it, over all the degrees. */
export const lossesOf = (record: Degrees, backup: Degrees) => ({
  exams: losses(examsOf(record), examsOf(backup), examKey),
  planned: losses(plannedOf(record), plannedOf(backup), plannedKey),
  deadlines: losses(deadlinesOf(record), deadlinesOf(backup), deadlineKey)
})

export type Losses = ReturnType<typeof lossesOf>
