import { useTranslation } from 'react-i18next'
import { Caption } from '@/components/basics/AppText'
import { Announcement } from '@/components/feedback/Announcement'
import { Panel } from '@/components/layout/Boxes'
import { ChangePanel } from '@/containers/shared/exams/ChangePanel'
import { limitWords } from '@/containers/shared/record/withErrorToast'
import type { Degree } from '@/domain/degrees/degree'
import type { Exam } from '@/domain/exams/exam'
import { statsOf } from '@/domain/exams/statistics'
import { leadingStats } from '@/domain/graduation/plan'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { printedFigures } from '@/domain/importing/apply/printedFigures'
import { largeNumberText, statText } from '@/languages/figures'
import { printedFigureText } from '@/languages/importText'
import type { Foreseen } from '../hooks/useImport'

type Props = { testID: string; before: Degree; after: readonly Exam[] }

export function ImportEffect({ testID, before, after }: Props) {
  const { t } = useTranslation()
  const changes = [leadingStats(before.plan).mean, 'totalCredits' as const].map((field) => ({
    label: t(`stats.${field}`),
    before: statText(t, statsOf(before.exams), field),
    after: statText(t, statsOf(after), field)
  }))
  return <ChangePanel testID={testID} changes={changes} />
}

export function PrintedFigures({ list, leftOut }: { list: ParsedList; leftOut: ReadonlySet<number> }) {
  const { t } = useTranslation()
  const figures = printedFigures(list, leftOut)
  const text = figures.map((figure) => printedFigureText(t, figure)).join('\n')
  if (figures.length === 0) return null
  if (figures.every(({ agrees }) => agrees))
    return (
      <Caption testID="import-printed" color="success">
        {text}
      </Caption>
    )
  return (
    <Panel testID="import-printed-warning" tone="warningPanel">
      <Caption color="warning">{text}</Caption>
    </Panel>
  )
}

export function LimitNotice({ outcome: { limit, exams } }: { outcome: Foreseen }) {
  const { t } = useTranslation()
  if (!limit) return null
  const words = { ...limitWords(t), total: largeNumberText(t, exams.length) }
  return (
    <Panel testID="import-limit" tone="errorPanel">
      <Announcement font="control" color="error">
        {t(limit === 'tooManyBytes' ? 'import.limit.tooManyBytes' : 'import.limit.tooManyExams', words)}
      </Announcement>
    </Panel>
  )
}
