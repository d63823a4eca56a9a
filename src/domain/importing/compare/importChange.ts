import { dayOf } from '../../calendarDay'
import type { DegreeValues } from '../../degrees/degree'
import { type Exam, type ExamDetails, isInAverage, NAME_MAX_LENGTH } from '../../exams/exam'
import { type Column, COLUMNS, EXAM_FIELDS } from '../../exams/examFields'
import { memoize } from '../../memoize'
import type { ExamLists } from '../../planned/plannedExam'
import { creditsGained, exceedsDegree } from '../../saving/linkRules'
import { fitsLength } from '../../validation'
import type { NotPassedRow } from '../apply/examRow'
import { decisionOn, type ImportMode, type RowChoices } from './choices'
import { type ComparedRow, givenColumns } from './compareRows'
import { linkPasses, type Pass } from './linkPasses'
import { examKey } from './matching'
import { planChange } from './planChange'

export type ImportRequest = RowChoices & {
  mode: ImportMode
  rows: ComparedRow[]
  notPassed: NotPassedRow[]
  /** The degree's credits tell when a pass may stand for a placeholder among the exams to take. */
  degree?: DegreeValues
}

export type Stamp = { newId: () => string; now: string }

/** Changes only the differences that the preview shows, so that a note or a date typed in the app stays. */
function updated(exam: Exam, row: ExamDetails, differences: Column[], now: string): Exam {
  const fields = (Object.keys(EXAM_FIELDS) as (keyof ExamDetails)[]).filter((field) =>
    differences.includes(EXAM_FIELDS[field === 'dateUnknown' ? 'date' : field].column)
  )
  const { inAverage, ...rest }: Exam = {
    ...exam,
    ...Object.fromEntries(fields.map((field) => [field, row[field]])),
    updatedAt: now
  }
  return inAverage === false && rest.grade !== null ? { ...rest, inAverage } : rest
}

const importedAsOf = ({ listedName }: ComparedRow) =>
  listedName && fitsLength(listedName, NAME_MAX_LENGTH) ? { importedAs: listedName } : undefined

/** A list says nothing of attempts, and an exam that stays undated must not seem to have been passed later. */
const inheritedFrom = ({ attempts, date, dateUnknown }: Exam, successor: ExamDetails) => ({
  ...(attempts && { attempts }),
  ...(dateUnknown && successor.dateUnknown && { date })
})

/** Finds the recorded exams that have something which their replacements lack. */
function erasedBy(recorded: readonly Exam[], successors: ReadonlyMap<Exam, Exam>) {
  return {
    notes: recorded.filter((exam) => exam.notes && !successors.get(exam)?.notes?.includes(exam.notes)),
    dates: recorded.filter((exam) => !exam.dateUnknown && successors.get(exam)?.dateUnknown),
    attempts: recorded.filter((exam) => exam.attempts?.length && !successors.has(exam)),
    exclusions: recorded.filter(
      (exam) => exam.inAverage === false && isInAverage(successors.get(exam) ?? exam)
    )
  }
}

/** Returns the lists after an import, and what it did. They must not be stored while `unanswered` has a line. */
export function importChange(request: ImportRequest, before: ExamLists, { newId, now }: Stamp) {
  const { mode, rows, notPassed, degree } = request
  const additions = new Map<number, Exam>()
  const updates = new Map<number, Exam>()
  const renamed: Exam[] = []
  const successors = new Map<Exam, Exam>()
  const passes: Pass[] = []
  const unanswered: number[] = []
  const hasPlanned = before.planned.length > 0

  for (const row of rows) {
    const { line } = row
    const decision = decisionOn(row, request)
    if (request.leftOut.has(line) || (row.status === 'new' && decision !== 'add')) continue
    const match = row.status === 'new' || decision === 'add' ? undefined : row
    const remembered = importedAsOf(row)

    if (mode === 'replace' || !match) {
      additions.set(line, {
        id: newId(),
        ...row.exam,
        ...remembered,
        ...(match && inheritedFrom(match.recorded, row.exam)),
        createdAt: now,
        updatedAt: now
      })
      if (match) successors.set(match.recorded, additions.get(line)!)
    } else if (!decision) unanswered.push(line)
    else if (decision === 'update' && match.differences.length > 0)
      updates.set(line, updated({ ...match.recorded, ...remembered }, row.exam, match.differences, now))
    else if (remembered && remembered.importedAs !== match.recorded.importedAs)
      renamed.push({ ...match.recorded, ...remembered })

    const exam = additions.get(line) ?? updates.get(line)
    const former = decision && match?.recorded
    if (hasPlanned && exam && creditsGained(exam, former) > 0)
      passes.push({ line, exam, former, givenColumns: updates.has(line) ? COLUMNS : givenColumns(row) })
  }

  function recordWith(added: Exam[], changed: Exam[]) {
    if (mode === 'replace') return added
    if (added.length + changed.length + renamed.length === 0) return before.exams
    const byId = new Map([...renamed, ...changed].map((exam) => [exam.id, exam]))
    return [...before.exams.map((exam) => byId.get(exam.id) ?? exam), ...added]
  }

  const unlinked = recordWith([...additions.values()], [...updates.values()])
  const exceeds = (lists: ExamLists) => !!degree && exceedsDegree(lists, degree)
  const overfillsDegree = memoize(
    (planned: ExamLists['planned']) => !exceeds(before) && exceeds({ exams: unlinked, planned })
  )
  const listedNames = new Set(
    hasPlanned ? [...passes.map(({ exam }) => exam), ...notPassed].map(examKey) : []
  )
  const { linked, ...afterPasses } = linkPasses(
    { passes, listedNames, answers: request.planAnswers, overfillsDegree, now },
    before.planned
  )
  const withLinks = (exams: Map<number, Exam>) =>
    [...exams].map(([line, exam]) => linked.get(line)?.linkedExam ?? exam)
  const added = withLinks(additions)
  const changed = withLinks(updates)

  const listed = new Set(rows.map((row) => row.status !== 'new' && row.recorded))
  const unaccounted = mode === 'replace' ? [] : before.exams.filter((exam) => !listed.has(exam))
  const { questions, ...plan } = planChange(
    { notPassed, choices: request, listedNames, exams: unlinked, unaccounted, today: dayOf(new Date(now)) },
    afterPasses.planned,
    newId
  )
  const planQuestions = [...afterPasses.questions, ...questions].sort((a, b) => a.line - b.line)
  for (const { line } of planQuestions) if (!request.planAnswers.has(line)) unanswered.push(line)
  for (const [line, { problem }] of linked) if (problem) unanswered.push(line)
  return {
    exams: recordWith(added, changed),
    added,
    updated: changed,
    ...plan,
    erased: erasedBy(mode === 'replace' ? before.exams : [], successors),
    linked,
    planQuestions,
    unanswered
  }
}

export type ImportOutcome = ReturnType<typeof importChange>
