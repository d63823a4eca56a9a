import { isOpen } from '../answers'
import { proposalsOf } from '../apply/rowEdits'
import { parseList } from '../parseList'

export const NOW = new Date(2026, 0, 15)
export const HEADER = 'name,date,credits,result,lode,course_year,type,notes'
export const ROW = 'Analisi I,2024-02-12,9,28,0,1,mandatory,'

/** Reads a list as the preview first shows it, or with these answers and no others. */
export const open = (text, answers = {}, { now = NOW, enrolmentYear = null } = {}) =>
  parseList(text, answers, { now, enrolmentYear })

/** Reads a list as a student who accepts every proposed value. */
export async function read(text, answers = {}, context = {}) {
  const { fillIn } = await open(text, answers, context)
  const list = await open(text, { ...answers, fillIn }, context)
  return { ...list, exams: list.valid.map(({ exam }) => exam) }
}

export const refusalOf = (text, answers?) => read(text, answers).catch((error) => error.details)

/** An exam as `name result/credits`. */
export const brief = ({ name, grade, resultKind, lode, credits }) =>
  `${name} ${grade ?? resultKind}${lode ? 'L' : ''}/${credits}`

export const linesOf = (rows) => rows.map(({ line }) => line)

/** A row to check as its line, and what one tap would confirm or else `?`. */
export function checkText(row) {
  const [[, proposal] = []] = proposalsOf([row])
  if (proposal !== 'passed') return `check ${row.line}: ${proposal ?? '?'}`
  return `check ${row.line}: ${brief(row.exam ?? row.candidate)}`
}

/** What a student who accepts the proposed values meets, in a few words for each row. A proposed date is left out. */
export async function summaryOf(text, answers = {}) {
  const list = await read(text, answers).catch((error) => error.details ?? Promise.reject(error))
  if (list.reason) return [`refused: ${list.reason}`]
  const asked = list.questions.filter((question) => isOpen(question, answers))
  if (asked.length > 0) return asked.map(({ kind }) => `asks: ${kind}`)
  if (list.unfilled.length > 0) return [`waits: ${list.unfilled}`]
  return [
    ...list.valid.map(({ exam, texts }) => (texts.date ? `${brief(exam)} ${exam.date}` : brief(exam))),
    ...list.notPassed.map(({ name, credits }) => `not passed: ${name}/${credits}`),
    ...list.toCheck.map(checkText),
    ...list.invalid.map(
      ({ line, errors }) => `line ${line}: ${errors.map(({ column }) => column).join(', ')}`
    )
  ]
}
