import type { Exam, ExamDetails } from '../../exams/exam'
import { type Column, EXAM_FIELDS } from '../../exams/examFields'
import { type ExamLists, MAX_PLANNED } from '../../graduation/plan'
import type { NotPassedRow } from '../apply/classifyRows'
import { type ComparedRow, examKey } from './compareRows'

export type ImportMode = 'append' | 'replace'

export const DECISIONS = ['skip', 'update', 'add'] as const
export type Decision = (typeof DECISIONS)[number]

/** What the student chose for single rows, by line. */
export type RowChoices = {
  leftOut: ReadonlySet<number>
  /** What Append does with a row that matches a recorded exam. It skips those without an entry. */
  decisions: ReadonlyMap<number, Decision>
  addsToPlan: boolean
}

export type ImportRequest = RowChoices & {
  mode: ImportMode
  rows: ComparedRow[]
  notPassed: NotPassedRow[]
  given: Column[]
}

export type Stamp = { newId: () => string; now: string }

/** Changes only what the list gives, so that a note or a date typed in the app stays. */
function updated(exam: Exam, row: ExamDetails, given: Column[], now: string): Exam {
  const fields = (Object.keys(EXAM_FIELDS) as (keyof ExamDetails)[]).filter(
    (field) => field !== 'name' && given.includes(EXAM_FIELDS[field].column)
  )
  const { inAverage, ...rest }: Exam = {
    ...exam,
    ...Object.fromEntries(fields.map((field) => [field, row[field]])),
    updatedAt: now
  }
  return inAverage === false && rest.grade !== null ? { ...rest, inAverage } : rest
}

export type PlanObstacle = 'recorded' | 'planned' | 'noCredits' | 'planFull'

/** Why a row that is not passed yet cannot go to the plan, by line. */
function planObstacles(rows: NotPassedRow[], { exams, planned }: ExamLists) {
  const obstacles = new Map<number, PlanObstacle>()
  if (rows.length === 0) return obstacles
  const [recordedNames, plannedNames] = [new Set(exams.map(examKey)), new Set(planned.map(examKey))]
  let room = MAX_PLANNED - planned.length
  for (const row of rows) {
    if (recordedNames.has(examKey(row))) obstacles.set(row.line, 'recorded')
    else if (plannedNames.has(examKey(row))) obstacles.set(row.line, 'planned')
    else if (row.credits === null) obstacles.set(row.line, 'noCredits')
    else if (room-- <= 0) obstacles.set(row.line, 'planFull')
  }
  return obstacles
}

/** The record and the plan after an import, and what it did. */
export function importChange(request: ImportRequest, before: ExamLists, { newId, now }: Stamp) {
  const { mode, rows, given, leftOut, decisions } = request
  const stillPlanned = [...before.planned]
  const plannedNames = new Set(stillPlanned.map(examKey))

  /** A pass takes the place, and so the id, of its planned namesake. */
  function idFor(exam: ExamDetails) {
    const index =
      plannedNames.size > 0 && plannedNames.has(examKey(exam))
        ? stillPlanned.findIndex((planned) => examKey(planned) === examKey(exam))
        : -1
    return index === -1 ? newId() : stillPlanned.splice(index, 1)[0]!.id
  }

  const added: Exam[] = []
  const updates = new Map<string, Exam>()
  for (const row of rows) {
    if (leftOut.has(row.line)) continue
    if (mode === 'replace' || row.status === 'new' || decisions.get(row.line) === 'add')
      added.push({ id: idFor(row.exam), ...row.exam, createdAt: now, updatedAt: now })
    else if (row.status === 'changed' && decisions.get(row.line) === 'update')
      updates.set(row.recorded.id, updated(row.recorded, row.exam, given, now))
  }
  const appended = () =>
    added.length + updates.size === 0
      ? before.exams
      : [...before.exams.map((exam) => updates.get(exam.id) ?? exam), ...added]
  const exams = mode === 'replace' ? added : appended()

  const wanted = request.notPassed.filter(({ line }) => !leftOut.has(line))
  const obstacles = planObstacles(wanted, { exams, planned: stillPlanned })
  const plannable = wanted.filter(({ line }) => !obstacles.has(line))
  const newlyPlanned = (request.addsToPlan ? plannable : []).map(({ name, credits }) => ({
    id: newId(),
    name,
    credits: credits!,
    graded: true,
    grade: null,
    lode: false
  }))

  return {
    exams,
    planned:
      newlyPlanned.length === 0 && stillPlanned.length === before.planned.length
        ? before.planned
        : [...stillPlanned, ...newlyPlanned],
    added,
    updated: [...updates.values()],
    newlyPlanned,
    plannableCount: plannable.length,
    obstacles
  }
}

export type ImportOutcome = ReturnType<typeof importChange>
