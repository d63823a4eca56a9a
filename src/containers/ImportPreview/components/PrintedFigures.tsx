import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { printedFigures } from '@/domain/importing/apply/printedFigures'
import { printedFigureText } from '@/languages/importText'
import { Panel } from './Panel'

/** The totals and means that the text prints, beside those of its exams. */
export function PrintedFigures({ list, leftOut }: { list: ParsedList; leftOut: ReadonlySet<number> }) {
  const { t } = useTranslation()
  const figures = printedFigures(list, leftOut)
  if (figures.length === 0) return null
  const allAgree = figures.every(({ agrees }) => agrees)
  return (
    <Panel
      testID={allAgree ? 'import-printed' : 'import-printed-warning'}
      tone={allAgree ? undefined : 'warningPanel'}
    >
      <AppText font="meta" color={allAgree ? 'success' : 'warning'}>
        {figures.map((figure) => printedFigureText(t, figure)).join('\n')}
      </AppText>
    </Panel>
  )
}
