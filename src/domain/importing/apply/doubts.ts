import { groupBy } from '../../groupBy'
import type { Answers, Question } from '../answers'
import { filledCells, isResult } from '../cells/cellKinds'
import { isCode } from '../cells/courseCode'
import { readDate } from '../cells/dates'
import { callsForCheck, putsPassInDoubt, qualifiesGrade } from '../cells/remarks'
import { isUnknownStatus, readResult } from '../cells/results'
import type { Layout } from '../guess/guessColumns'
import { cellAt } from '../read/splitRows'
import { hasResult, type ListRow } from './rowTexts'

/** With more words than this, the column is not the result, and its rows fail. */
const MOST_RESULT_WORDS = 8

const WORD = /^\p{L}[\p{L} .']{0,39}$/u

/** Words in a cell that fills no field are a remark, unless a title says what they are. */
function doubtRemark(row: ListRow, { indexOf }: Layout, hasTitles: boolean, answers: Answers) {
  const { cells, texts } = row
  const isSpare = (cell: string, index: number) =>
    /[^ –—-]/.test(cell) && !Object.values(indexOf).includes(index) && answers.columns?.[index] !== null
  const isRemark = (cell: string) =>
    hasTitles
      ? qualifiesGrade(cell)
      : isResult(cell) || readDate(cell) || putsPassInDoubt(cell) || (/\p{L}/u.test(cell) && !isCode(cell))
  const spare = cells.filter(isSpare).filter(isRemark)
  const status = cellAt(cells, indexOf.status)
  const remark = [...spare, ...(isUnknownStatus(status) ? [status] : [])].join(' ')
  const isInDoubt =
    callsForCheck(texts.name) ||
    qualifiesGrade(texts.notes) ||
    spare.some(isResult) ||
    putsPassInDoubt(remark)
  if (isInDoubt) row.doubt = { reason: 'pass' }
  else if (remark) row.doubt = { reason: 'leftovers', proposal: 'passed' }
  texts.notes ||= remark
}

/** A heading such as `Rifiutati` puts the grades below it in doubt, down to the next heading. */
export function doubtTableRows(rows: ListRow[], layout: Layout, hasTitles: boolean, answers: Answers) {
  let context: string | undefined
  for (const row of rows.filter(({ textCells }) => !textCells)) {
    const [only = '', second] = filledCells(row.cells)
    if (!second) context = qualifiesGrade(only) ? only : undefined
    if (!hasResult(row) || !isResult(row.texts.result)) continue
    if (context) row.doubt = { reason: 'pass', context }
    else doubtRemark(row, layout, hasTitles, answers)
  }
}

export function applyResultWords(rows: ListRow[], answers: Answers): Question[] {
  const unknown = rows.filter(
    ({ texts: { result } }) => Number.isNaN(readResult(result).grade) && WORD.test(result)
  )
  const byWord = groupBy(unknown, ({ texts }) => texts.result.toUpperCase())
  return (byWord.size > MOST_RESULT_WORDS ? [] : [...byWord]).map(([word, members]) => {
    const meaning = answers.resultWords?.get(word) ?? 'other'
    if (meaning !== 'other')
      for (const { texts } of members) texts.result = meaning === 'notPassed' ? '-' : meaning
    return { kind: 'resultWord', required: true, word, count: members.length, line: members[0]!.line }
  })
}
