// Whether a row is a planned or recorded exam under another name.
import { numeralsOf, stemsOf } from './matching'

type Course = { name: string; credits: number | null }

const sharedWords = (a: Course, b: Course) => stemsOf(a).filter((stem) => stemsOf(b).includes(stem)).length

/** As `Reti` is in `Reti - modulo 1`, though `Analisi I` is not in `Analisi II`. */
const isNamedIn = (short: Course, long: Course) =>
  sharedWords(short, long) === Math.max(1, stemsOf(short).length) &&
  ['', numeralsOf(long)].includes(numeralsOf(short))

/** From 0, for none, up. It takes the credits and a word of the name, or else the whole name. */
function closeness(row: Course, exam: Course) {
  const shared = sharedWords(exam, row)
  const sameCredits = row.credits === exam.credits
  if (shared === 0 || !(sameCredits || isNamedIn(exam, row))) return 0
  const share = shared / (stemsOf(row).length + stemsOf(exam).length)
  return share + (numeralsOf(row) === numeralsOf(exam) ? 0.2 : 0) + (sameCredits ? 0.1 : 0)
}

/** The planned exam that each row is most like, the closest first. Several modules may share one, up to its credits. */
export function resemblances<Row extends Course, Exam extends Course & { credits: number }>(
  rows: readonly Row[],
  planned: readonly Exam[]
) {
  const candidates = rows.flatMap((row) =>
    planned.flatMap((exam) => {
      const score = closeness(row, exam)
      return score > 0 ? { row, exam, score } : []
    })
  )
  const pairs = new Map<Row, Exam>()
  const creditsLeft = new Map(planned.map((exam) => [exam, exam.credits]))
  for (const { row, exam } of candidates.sort((a, b) => b.score - a.score)) {
    const left = creditsLeft.get(exam)!
    if (pairs.has(row) || left <= 0) continue
    pairs.set(row, exam)
    creditsLeft.set(exam, left - (row.credits ?? left))
  }
  return pairs
}

/** Tells whether one of `exams` has a row's credits and a shorter form of its name, as when it was recorded by hand. */
export function shorterNames(exams: readonly Course[]) {
  const keyOf = (course: Course, stem?: string) => `${course.credits} ${numeralsOf(course)} ${stem}`
  const byFirstWord = new Map(exams.map((exam) => [keyOf(exam, stemsOf(exam)[0]), exam]))
  return (row: Course) =>
    stemsOf(row).some((stem) => {
      const exam = byFirstWord.get(keyOf(row, stem))
      return exam && isNamedIn(exam, row)
    })
}
