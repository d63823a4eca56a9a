import type { Exam, ExamDetails } from '../../exams/exam'
import { type Column, EXAM_FIELDS } from '../../exams/examFields'
import { attemptsKept } from '../../graduation/passing'
import type { ExamLists } from '../../graduation/plan'
import type { NotPassedRow } from '../apply/examRow'
import { decisionOn, type ImportMode, type RowChoices } from './choices'
import type { ComparedRow } from './compareRows'
import { type Pass, planChange } from './planChange'

export type ImportRequest = RowChoices & { mode: ImportMode; rows: ComparedRow[]; notPassed: NotPassedRow[] }

export type Stamp = { newId: () => string; now: string }

/** Changes only the differences that the preview shows, so that a note or a date typed in the app stays. */
function updated(exam: Exam, row: ExamDetails, differences: Column[], now: string): Exam {
  const fields = (Object.keys(EXAM_FIELDS) as (keyof ExamDetails)[]).filter((field) =>
    differences.includes(EXAM_FIELDS[field].column)
  )
  const { inAverage, ...rest }: Exam = {
    ...exam,
    ...Object.fromEntries(fields.map((field) => [field, row[field]])),
    updatedAt: now
  }
  return inAverage === false && rest.grade !== null ? { ...rest, inAverage } : rest
}

/** The record and the plan after an import, and what it did. It must not be stored while `unanswered` has a line. */
export function importChange(request: ImportRequest, before: ExamLists, { newId, now }: Stamp) {
  const { mode, notPassed } = request
  const additions = new Map<number, Exam>()
  const updates = new Map<string, Exam>()
  const passes: Pass[] = []
  const unanswered: number[] = []

  for (const row of request.rows) {
    const { line, exam } = row
    const decision = decisionOn(row, request)
    if (request.leftOut.has(line) || (row.status === 'new' && decision !== 'add')) continue
    const match = row.status === 'new' || decision === 'add' ? undefined : row
    const notePass = ({ id, name, credits, date }: Exam, isNew: boolean) =>
      passes.push({ line, id, name, credits, date, formerId: match?.recorded.id, isNew, mayAsk: !match })

    if (mode === 'replace' || !match) {
      const attempts = match?.recorded.attempts
      const added = { id: newId(), ...exam, ...(attempts && { attempts }), createdAt: now, updatedAt: now }
      additions.set(line, added)
      notePass(added, !match || !decision)
    } else if (!decision) unanswered.push(line)
    else if (decision === 'update' && match.differences.length > 0) {
      const update = updated(match.recorded, exam, match.differences, now)
      updates.set(update.id, update)
      notePass(update, match.differences.includes('name'))
    }
  }

  function recordWith(added: Exam[]) {
    if (mode === 'replace') return added
    if (added.length + updates.size === 0) return before.exams
    return [...before.exams.map((exam) => updates.get(exam.id) ?? exam), ...added]
  }

  const listed = new Set(request.rows.map((row) => row.status !== 'new' && row.recorded))
  const unaccounted = mode === 'replace' ? [] : before.exams.filter((exam) => !listed.has(exam))
  const plan = planChange(
    { passes, notPassed, choices: request, exams: recordWith([...additions.values()]), unaccounted },
    before.planned,
    newId
  )
  // The student's notes and attempts on a planned exam go with it.
  for (const [line, passed] of plan.taken) {
    const exam = additions.get(line)
    if (exam)
      additions.set(line, { ...exam, notes: exam.notes ?? passed.notes, ...attemptsKept(passed, exam) })
  }
  const added = [...additions.values()]
  for (const { line } of plan.planQuestions) if (!request.planAnswers.has(line)) unanswered.push(line)
  return { exams: recordWith(added), added, updated: [...updates.values()], ...plan, unanswered }
}

export type ImportOutcome = ReturnType<typeof importChange>
