import isEqual from 'fast-deep-equal'
import type { Deadline } from '../deadlines/deadline'
import {
  type Degree,
  type DegreeValues,
  EMPTY_DEGREE,
  examsOf,
  FIRST_DEGREE_ID,
  isSameCourse,
  plannedOf,
  sharesExams
} from '../degrees/degree'
import { courseOf } from '../exams/course'
import type { Exam } from '../exams/exam'
import { fingerprint } from '../exams/examFields'
import { nameKey } from '../exams/examMatching'
import { ownRules } from '../graduation/courseRules'
import { groupBy } from '../groupBy'
import type { PlannedExam } from '../planned/plannedExam'

type Degrees = readonly Degree[]

function supplyOf(keys: readonly string[]) {
  const supply = groupBy(keys, String)
  return (key: string) => supply.get(key)?.pop() !== undefined
}

const nameOf = ({ name }: { name: string | null }) => nameKey(name ?? '')

/** An item that the backup holds under another id, as it does before an import replaced them all, is not lost. */
function losses<Item extends { id: string; name: string | null }>(
  record: readonly Item[],
  backup: readonly Item[],
  keyOf: (item: Item) => string
) {
  const inRecord = new Set(record.map(({ id }) => id))
  // A degree that was added from a backup keeps its exams' ids, so one id can stand for several items.
  const byId = groupBy(backup, ({ id }) => id)
  const spare = backup.filter(({ id }) => !inRecord.has(id))
  const takeTwin = supplyOf(spare.map(keyOf))
  const differing = record.filter(
    (item) => !(byId.get(item.id)?.some((other) => keyOf(other) === keyOf(item)) ?? takeTwin(keyOf(item)))
  )
  const takeNamesake = supplyOf(spare.filter((item) => takeTwin(keyOf(item))).map(nameOf))

  const byChange = groupBy(differing, (item) => byId.has(item.id) || takeNamesake(nameOf(item)))
  return { lost: byChange.get(false) ?? [], changed: byChange.get(true) ?? [] }
}

const examKey = (exam: Exam) => fingerprint(exam) + JSON.stringify(exam.attempts ?? [])

// An expected grade is a guess, and no loss.
const plannedKey = (exam: PlannedExam) =>
  JSON.stringify([courseOf(exam), exam.graded, exam.date, exam.attempts])

const deadlineKey = ({ name, credits, from, by, countsRecognised }: Deadline) =>
  JSON.stringify([name, credits, from, by, countsRecognised])

const deadlinesOf = (degrees: Degrees) => degrees.flatMap(({ plan }) => plan.deadlines)

/** Every record's first degree has the same id, and one that was added from a backup has a new one. */
const isCounterpart = (a: Degree, b: Degree) =>
  (a.id === b.id && (a.id !== FIRST_DEGREE_ID || isSameCourse(a, b))) || sharesExams(a, b)

export const degreesMissingFrom = (others: Degrees, degrees: Degrees) =>
  degrees.filter((degree) => !others.some((other) => isCounterpart(degree, other)))

function detailsOf({ profile: { updatedAt, ...profile }, plan }: DegreeValues) {
  const { planned, deadlines, groupsByYear, rules, ...answers } = plan
  return { rules: ownRules(rules).length > 0 ? rules : null, ...answers, ...profile }
}

export type LostDetail = { degree: Degree; field: keyof ReturnType<typeof detailsOf> }

/** A detail is not lost if it was never set, or if the backup has it for that degree. */
function lostDetails(degree: Degree, backup: Degrees): LostDetail[] {
  const counterparts = backup.filter((other) => isCounterpart(degree, other))
  const others = [EMPTY_DEGREE, ...(counterparts.length > 0 ? counterparts : backup)].map(detailsOf)
  const own = detailsOf(degree)
  return (Object.keys(detailsOf(EMPTY_DEGREE)) as LostDetail['field'][])
    .filter((field) => !others.some((other) => isEqual(other[field], own[field])))
    .map((field) => ({ degree, field }))
}

export const lossesOf = (record: Degrees, backup: Degrees) => ({
  exams: losses(examsOf(record), examsOf(backup), examKey),
  planned: losses(plannedOf(record), plannedOf(backup), plannedKey),
  deadlines: losses(deadlinesOf(record), deadlinesOf(backup), deadlineKey),
  details: record.flatMap((degree) => lostDetails(degree, backup))
})

export type Losses = ReturnType<typeof lossesOf>
