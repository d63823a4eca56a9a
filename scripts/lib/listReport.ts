import { type FillIn, isOpen } from '@/domain/importing/answers'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { printedFigures } from '@/domain/importing/apply/printedFigures'
import { parseList } from '@/domain/importing/parseList'
import { printableStats } from './printableStats'
import { statsOf } from '@/domain/exams/statistics'
import { i18n } from '@/languages/i18n'
import {
  allowedTexts,
  ignoredColumns,
  invalidLineText,
  missingColumnsText,
  printedFigureText,
  questionText,
  reasonText,
  undatedText
} from '@/languages/importText'

type Options = { now: Date; fillsIn?: boolean; credits?: number }

/** Why rows still wait, if they do, and the flags that would end the wait. */
function waitingText(list: ParsedList, accepted: FillIn) {
  const { missing, unfilled } = list
  const lacking = missing.filter(
    (column) => column === 'name' || column === 'result' || accepted[column] === undefined
  )
  if (unfilled.length === 0 && !lacking.includes('name') && !lacking.includes('result')) return undefined
  return [
    lacking.length > 0 && missingColumnsText(i18n.t, lacking, true),
    undatedText(i18n.t, list),
    unfilled.some((column) => column !== 'credits') &&
      '--fill-in accepts the values that the preview proposes.',
    unfilled.includes('credits') && '--credits N gives the credits.'
  ]
    .filter(Boolean)
    .join(' ')
}

/** What the preview would show of a list. A question that only the student can answer is a refusal. */
export async function listReport(text: string, { now, fillsIn, credits }: Options) {
  const context = { now, enrolmentYear: null }
  const asGiven = await parseList(text, {}, context)
  const fillIn = { ...(fillsIn && asGiven.fillIn), credits }
  const list = Object.keys(asGiven.fillIn).length > 0 ? await parseList(text, { fillIn }, context) : asGiven

  const question = list.questions.find((asked) => asked.kind !== 'missingColumn' && isOpen(asked, {}))
  const cause = question ? questionText(i18n.t, question, list) : waitingText(list, fillIn)
  const toCheck = list.toCheck.map(({ line }) => line)
  if (toCheck.length > 0) {
    const rows = `Rows to check in the preview, by line: ${toCheck.join(', ')}.`
    return { refused: [cause, rows].filter(Boolean).join(' '), toCheck }
  }
  if (cause) return { refused: cause }

  const exams = list.valid.map(({ exam }) => exam)
  const others = {
    invalidLines: list.invalid.map((row) => ({
      line: row.line,
      field: row.errors[0]!.column,
      reason: reasonText(i18n.t, row, list)
    })),
    notPassed: list.notPassed.map(({ name }) => name),
    ignoredColumns: ignoredColumns(i18n.t, list)
  }
  if (exams.length > 0) {
    const warnings = printedFigures(list)
      .filter(({ agrees }) => !agrees)
      .map((figure) => printedFigureText(i18n.t, figure))
    const statistics = printableStats(statsOf(exams))
    return { validRows: exams.length, exams, ...others, statistics, ...(warnings.length > 0 && { warnings }) }
  }

  const [first] = list.invalid
  const firstError = first
    ? [`${invalidLineText(i18n.t, first, list)}.`, ...allowedTexts(i18n.t, first, [])]
    : []
  return { refused: [i18n.t('import.noValidRows'), ...firstError].join(' '), ...others }
}
