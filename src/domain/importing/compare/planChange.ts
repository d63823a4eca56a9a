import type { CalendarDay } from '../../calendarDay'
import { type Exam, type ExamDetails, NOTES_MAX_LENGTH } from '../../exams/exam'
import { areSimilar, THESIS } from '../../exams/examMatching'
import { groupBy } from '../../groupBy'
import { MAX_PLANNED, NO_SITTINGS, OPEN, type PlannedExam } from '../../planned/plannedExam'
import { similarPlanned } from '../../saving/linkRules'
import { anyDay } from '../../validation'
import type { NotPassedRow } from '../apply/examRow'
import { flagNamed } from '../cells/spellings'
import type { RowChoices } from './choices'
import type { PlanQuestion } from './linkPasses'
import { examKey } from './matching'

type Planned = readonly PlannedExam[]

export type PlanObstacle = 'recorded' | 'likeRecorded' | 'planned' | 'noCredits' | 'planFull'

const UNGRADED =
  /\b(?:tirocinio?|stage|internship|traineeship|idoneita|tpv|ade|attivita (?:didattic\w+ )?elettiv[ae])\b/

type Request = {
  notPassed: NotPassedRow[]
  choices: RowChoices
  today: CalendarDay
  listedNames: ReadonlySet<string>
  exams: readonly Exam[]
  /** No row of the list stands for these recorded exams. */
  unaccounted: readonly Exam[]
}

function plannedOf(row: NotPassedRow, id: string, today: CalendarDay): PlannedExam {
  const { texts, candidate } = row
  const { courseYear, examType, notes, date } = candidate as ExamDetails
  const isUngraded =
    flagNamed(texts.in_average) === 'no' || [THESIS, UNGRADED].some((words) => words.test(examKey(row)))
  return {
    id,
    name: row.name,
    credits: row.credits!,
    ...OPEN,
    ...NO_SITTINGS,
    ...(texts.course_year && { courseYear }),
    ...(texts.type && { examType }),
    notes: notes && [...notes].slice(0, NOTES_MAX_LENGTH).join(''),
    date: texts.date && anyDay.isValidSync(date) && date >= today ? date : null,
    graded: !isUngraded
  }
}

/** Tells whether one of `exams` has a row's credits and numerals and a similar name, as when it was recorded by hand. */
function recordedAlike(exams: readonly Exam[]) {
  const groupOf = (course: Pick<NotPassedRow, 'name' | 'credits'>) =>
    `${course.credits} ${examKey(course).replace(/\D/g, '')}`
  const groups = groupBy(exams, groupOf)
  return (row: NotPassedRow) => groups.get(groupOf(row))?.some((exam) => areSimilar(exam, row))
}

export function planChange(
  { notPassed, choices, listedNames, exams, unaccounted, today }: Request,
  planned: Planned,
  newId: () => string
) {
  const wanted = notPassed.filter(({ line }) => !choices.leftOut.has(line))
  const recordedNames = new Set(wanted.length > 0 ? exams.map(examKey) : [])
  const plannedNames = new Set(planned.map(examKey))
  const isRecordedAlike = recordedAlike(wanted.length > 0 ? unaccounted : [])
  const unlisted = choices.addsToPlan ? planned.filter((exam) => !listedNames.has(examKey(exam))) : []
  const questions: PlanQuestion[] = []
  const plannable: NotPassedRow[] = []

  function obstacleTo(row: NotPassedRow): PlanObstacle | undefined {
    if (recordedNames.has(examKey(row))) return 'recorded'
    if (plannedNames.has(examKey(row))) return 'planned'
    if (row.credits === null) return 'noCredits'
    if (planned.length + plannable.length >= MAX_PLANNED) return 'planFull'
    if (isRecordedAlike(row)) return 'likeRecorded'
    const [similar] = similarPlanned(unlisted, row)
    if (similar) questions.push({ line: row.line, name: row.name, planned: similar })
    return similar && choices.planAnswers.get(row.line) === 'same' ? 'planned' : undefined
  }

  const obstacles = new Map<number, PlanObstacle>()
  for (const row of wanted) {
    const obstacle = obstacleTo(row)
    if (obstacle) obstacles.set(row.line, obstacle)
    else plannable.push(row)
  }

  const newlyPlanned = choices.addsToPlan ? plannable.map((row) => plannedOf(row, newId(), today)) : []

  return {
    planned: newlyPlanned.length > 0 ? [...planned, ...newlyPlanned] : planned,
    newlyPlanned,
    plannableCount: plannable.length,
    obstacles,
    questions
  }
}
