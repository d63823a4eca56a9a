import { isOpen } from '@/domain/importing/answers'
import { proposedFillIn, unfilledColumns } from '@/domain/importing/apply/fillIn'
import { parseList } from '@/domain/importing/parseList'
import { printableStats, statsOf } from '@/domain/exams/statistics'
import { i18n } from '@/languages/i18n'
import {
  allowedTexts,
  ignoredColumns,
  invalidLineText,
  missingColumnsText,
  questionText,
  reasonText
} from '@/languages/importText'

type Options = { now: Date; fillsIn?: boolean; credits?: number }

/** What the preview would show of a list. A question that only the student can answer is a refusal. */
export async function listReport(text: string, { now, fillsIn, credits }: Options) {
  const context = { now, enrolmentYear: null }
  const asGiven = await parseList(text, {}, context)
  const fillIn = { ...(fillsIn && proposedFillIn(asGiven.missing, now)), credits }
  const list = asGiven.missing.length > 0 ? await parseList(text, { fillIn }, context) : asGiven

  const question = list.questions.find((asked) => asked.kind !== 'missingColumn' && isOpen(asked, {}))
  if (question) return { refused: questionText(i18n.t, question, list) }

  const unfilled = unfilledColumns(list.missing, fillIn)
  if (unfilled.length > 0) {
    const remedies = [
      Object.keys(proposedFillIn(unfilled, now)).length > 0 &&
        '--fill-in accepts the values that the preview proposes.',
      unfilled.includes('credits') && '--credits N gives the credits.'
    ]
    return {
      refused: [missingColumnsText(i18n.t, unfilled), ...remedies].filter(Boolean).join(' ')
    }
  }

  const exams = list.valid.map(({ exam }) => exam)
  const others = {
    invalidLines: list.invalid.map((row) => ({
      line: row.line,
      field: row.errors[0]!.column,
      reason: reasonText(i18n.t, row, list.separator)
    })),
    notPassed: list.notPassed.map(({ name }) => name),
    ignoredColumns: ignoredColumns(i18n.t, list)
  }
  if (exams.length > 0)
    return { validRows: exams.length, exams, ...others, statistics: printableStats(statsOf(exams)) }

  const [first] = list.invalid
  const firstError = first
    ? [`${invalidLineText(i18n.t, first, list.separator)}.`, ...allowedTexts(i18n.t, first, [])]
    : []
  return { refused: [i18n.t('import.noValidRows'), ...firstError].join(' '), ...others }
}
