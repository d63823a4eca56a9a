import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Announcement } from '@/components/feedback/Announcement'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { allowedTexts, invalidLineText, rawText } from '@/languages/importText'
import { Panel } from './Panel'

/** A hopeless list shows no rows, so its first error stands for them all. */
export function NoValidRows({ list, isHopeless }: { list: ParsedList; isHopeless: boolean }) {
  const { t } = useTranslation()
  const [first] = list.invalid
  return (
    <Panel testID="import-refused" tone="errorPanel">
      <Announcement font="control" color="error">
        {t('import.noValidRows')}
      </Announcement>
      {isHopeless && first && (
        <>
          <AppText font="meta" color="error">
            {[`${invalidLineText(t, first, list)}.`, ...allowedTexts(t, first, list.missing)].join(' ')}
          </AppText>
          <AppText font="meta" color="textSecondary">
            {rawText(first.raw)}
          </AppText>
          <AppText font="meta">{t('import.hopeless')}</AppText>
        </>
      )}
    </Panel>
  )
}
