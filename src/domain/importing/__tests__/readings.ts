import { proposedFillIn } from '../apply/fillIn'
import { parseList } from '../parseList'

export const NOW = new Date(2026, 0, 15)
export const HEADER = 'name,date,credits,result,lode,course_year,type,notes'
export const ROW = 'Analisi I,2024-02-12,9,28,0,1,mandatory,'

/** Reads a list as a student who accepts every proposed value. */
export async function read(text, answers = {}, enrolmentYear = null) {
  const context = { now: NOW, enrolmentYear }
  const { missing } = await parseList(text, answers, context)
  const fillIn = { ...proposedFillIn(missing, NOW), ...answers.fillIn }
  const list = await parseList(text, { ...answers, fillIn }, context)
  return { ...list, exams: list.valid.map(({ exam }) => exam) }
}

export const refusalOf = (text, answers?) => read(text, answers).catch((error) => error.details)

/** An exam as `name result/credits`. */
export const brief = ({ name, grade, resultKind, lode, credits }) =>
  `${name} ${grade ?? resultKind}${lode ? 'L' : ''}/${credits}`

export const linesOf = (rows) => rows.map(({ line }) => line)
