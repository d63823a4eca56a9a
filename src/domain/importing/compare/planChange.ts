// What an import does to the plan: passes leave it, and exams that are not passed yet may join it.
import type { CalendarDay } from '../../calendarDay'
import type { Exam } from '../../exams/exam'
import { remainderOf, stillOwed } from '../../graduation/modules'
import { withPassed } from '../../graduation/passing'
import { MAX_PLANNED, type PlannedExam } from '../../graduation/plan'
import { NO_SITTINGS, OPEN } from '../../graduation/plannedExams'
import type { NotPassedRow } from '../apply/examRow'
import type { RowChoices } from './choices'
import { examKey, THESIS } from './matching'
import { resemblances, shorterNames } from './resemblance'

type Planned = readonly PlannedExam[]

export type PlanRow = { line: number; name: string; credits: number | null }

export type Pass = PlanRow & {
  id: string
  credits: number
  date: CalendarDay
  /** The recorded exam that it updates or replaces. */
  formerId?: string
  /** False if it has had its effect on the plan under this name. */
  isNew: boolean
  /** False where the preview shows no question about it. */
  mayAsk: boolean
}

/** A row resembles a planned exam. */
export type PlanQuestion = { line: number; name: string; planned: PlannedExam }

export type PlanObstacle = 'recorded' | 'likeRecorded' | 'planned' | 'noCredits' | 'planFull'

const UNGRADED = /\b(?:tirocinio?|stage|internship|traineeship|idoneita)\b/

type Request = {
  passes: Pass[]
  notPassed: NotPassedRow[]
  choices: RowChoices
  /** The record after the import. */
  exams: readonly Exam[]
  /** Those of its exams that no row of the list stands for. */
  unaccounted: readonly Exam[]
}

export function planChange(
  { passes: saved, notPassed, choices, exams, unaccounted }: Request,
  before: Planned,
  newId: () => string
) {
  let planned = before
  /** The planned exams whose place is taken, as they were, by the line of the pass. */
  const taken = new Map<number, PlannedExam>()
  function takePlace(pass: Pass, exam: PlannedExam) {
    // An earlier row may have been another module of it.
    const owed = stillOwed(planned.find(({ id }) => id === exam.id) ?? exam, exams, pass.id)
    taken.set(pass.line, owed)
    planned = withPassed(planned, owed, pass)
  }

  const remainders = before.filter(({ modules }) => modules)
  const passes: Pass[] = []
  for (const pass of saved) {
    const remainder = pass.formerId && remainderOf(remainders, pass.formerId)
    if (remainder) takePlace(pass, remainder)
    else if (pass.isNew) passes.push(pass)
  }

  const plannedNames = new Set(before.map(examKey))
  for (const pass of plannedNames.size > 0 ? passes : []) {
    const namesakes = plannedNames.has(examKey(pass))
      ? planned.filter((exam) => examKey(exam) === examKey(pass))
      : []
    const namesake = namesakes.find(({ credits }) => credits === pass.credits) ?? namesakes[0]
    if (namesake) takePlace(pass, namesake)
  }

  const wanted = notPassed.filter(({ line }) => !choices.leftOut.has(line))
  const obstacles = new Map<number, PlanObstacle>()
  const recordedNames = new Set(wanted.length > 0 ? exams.map(examKey) : [])
  const isRecordedShorter = shorterNames(wanted.length > 0 ? unaccounted : [])
  for (const row of wanted) {
    if (recordedNames.has(examKey(row))) obstacles.set(row.line, 'recorded')
    else if (plannedNames.has(examKey(row))) obstacles.set(row.line, 'planned')
    else if (isRecordedShorter(row)) obstacles.set(row.line, 'likeRecorded')
    else if (row.credits === null) obstacles.set(row.line, 'noCredits')
  }
  const hasNoObstacle = ({ line }: PlanRow) => !obstacles.has(line)

  // A planned exam that the list names is accounted for. Any other may have been renamed.
  const listedNames = new Set(before.length > 0 ? [...passes, ...notPassed].map(examKey) : [])
  const alike = resemblances<Pass | NotPassedRow, PlannedExam>(
    [
      ...passes.filter(({ line, mayAsk }) => mayAsk && !taken.has(line)),
      ...(choices.addsToPlan ? wanted.filter(hasNoObstacle) : [])
    ],
    planned.filter((exam) => !listedNames.has(examKey(exam)))
  )
  const planQuestions: PlanQuestion[] = []
  for (const [row, exam] of alike) {
    planQuestions.push({ line: row.line, name: row.name, planned: exam })
    if (choices.planAnswers.get(row.line) !== 'same') continue
    if ('mayAsk' in row) takePlace(row, exam)
    else obstacles.set(row.line, 'planned')
  }

  const room = Math.max(0, MAX_PLANNED - planned.length)
  for (const { line } of wanted.filter(hasNoObstacle).slice(room)) obstacles.set(line, 'planFull')
  const plannable = wanted.filter(hasNoObstacle)
  const newlyPlanned = (choices.addsToPlan ? plannable : []).map((row): PlannedExam => ({
    id: newId(),
    name: row.name,
    credits: row.credits!,
    ...OPEN,
    ...NO_SITTINGS,
    graded: ![THESIS, UNGRADED].some((words) => words.test(examKey(row)))
  }))

  return {
    planned: newlyPlanned.length > 0 ? [...planned, ...newlyPlanned] : planned,
    newlyPlanned,
    plannableCount: plannable.length,
    obstacles,
    taken,
    planQuestions: planQuestions.sort((a, b) => a.line - b.line)
  }
}
