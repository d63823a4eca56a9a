// An imported pass is linked to an exam to take by the rules of the Exam Form, and saved by the same function.
import { COURSE_FIELDS } from '../../exams/course'
import type { Exam } from '../../exams/exam'
import { type Column, EXAM_FIELDS } from '../../exams/examFields'
import type { PlannedExam } from '../../planned/plannedExam'
import { type Link, linkedCourse } from '../../saving/link'
import { closestFirst, creditsUncovered, similarPlanned } from '../../saving/linkRules'
import { saveExam, type SavingProblem } from '../../saving/saveExam'
import type { RowChoices } from './choices'
import { examKey } from './matching'

type Planned = readonly PlannedExam[]

export type Pass = {
  line: number
  exam: Exam
  former?: Exam
  /** The columns that the list does not give take their values from the link. */
  givenColumns: readonly Column[]
}

export type PlanQuestion = { line: number; name: string; planned: PlannedExam }

/** `linkedExam` has what the link gives it, such as staying out of the means. It is absent if there is a `problem`. */
export type LinkedPass = { link: Link; linkedExam?: Exam; problem?: SavingProblem }

type Request = {
  passes: readonly Pass[]
  /** An exam to take that the list names is accounted for, so no other row is asked about it. */
  listedNames: ReadonlySet<string>
  answers: RowChoices['planAnswers']
  /** Tells whether the import, leaving these exams to take, would first bring the credits past the degree's. */
  overfillsDegree: (planned: Planned) => boolean
  now: string
}

function fieldsFromLink(link: Link, { exam, givenColumns }: Pass) {
  const course = linkedCourse(link)
  const missing = COURSE_FIELDS.filter(
    (field) =>
      field in course &&
      !givenColumns.includes(EXAM_FIELDS[field].column) &&
      (field !== 'inAverage' || exam.grade !== null) &&
      (field !== 'replacesUngraded' || exam.resultKind === 'riconosciuto')
  )
  return Object.fromEntries(missing.map((field) => [field, course[field]]))
}

export function linkPasses({ passes, listedNames, answers, overfillsDegree, now }: Request, before: Planned) {
  let planned = before
  const linked = new Map<number, LinkedPass>()
  const questions = new Map<number, PlanQuestion>()

  function link(pass: Pass, target: PlannedExam) {
    const { line, exam, former } = pass
    const chosen = { planned: target, creditsLeft: creditsUncovered(target, exam, former) }
    const saving = { id: exam.id, changes: fieldsFromLink(chosen, pass), link: chosen }
    const result = saveExam({ exams: [exam], planned }, saving, now)
    if (result.problem) return void linked.set(line, { link: chosen, problem: result.problem })
    linked.set(line, { link: chosen, linkedExam: result.exams[0] })
    planned = result.planned
  }

  /** Several rows may be asked about one exam, since they may be its modules. */
  function askAbout(candidateFor: (exam: Exam) => PlannedExam | undefined) {
    for (const pass of passes) {
      const { line, exam } = pass
      const candidate = !linked.has(line) && !questions.has(line) && candidateFor(exam)
      if (!candidate) continue
      questions.set(line, { line, name: exam.name, planned: candidate })
      if (answers.get(line) === 'same') link(pass, candidate)
    }
  }

  const namesakesOf = (exam: Exam) => planned.filter((other) => examKey(other) === examKey(exam))
  const unlisted = () => planned.filter((other) => !listedNames.has(examKey(other)))

  for (const pass of passes) {
    const [namesake, twin] = namesakesOf(pass.exam)
    if (namesake && !twin) link(pass, namesake)
  }
  askAbout((exam) => closestFirst(namesakesOf(exam), exam)[0] ?? similarPlanned(unlisted(), exam)[0])
  // An open question about a name may account for the extra credits.
  if ([...questions.keys()].every((line) => answers.has(line)))
    askAbout((exam) => (overfillsDegree(planned) ? closestFirst(unlisted(), exam)[0] : undefined))

  return { planned, linked, questions: [...questions.values()] }
}
