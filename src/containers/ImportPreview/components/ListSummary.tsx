import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Announcement } from '@/components/feedback/Announcement'
import { useTranslation } from '@/hooks/useTranslation'
import { space } from '@/theme'
import type { AnswerProps } from '../answerProps'
import { ColumnMeanings } from './ColumnMeanings'
import { FillInCard } from './FillInCard'
import { Panel } from './Panel'
import { QuestionCard } from './QuestionCard'
import { RowCounts } from './RowCounts'
import { SkippedLines } from './SkippedLines'

type Props = AnswerProps & {
  name: string
  /** Whether nothing is left to ask. */
  isSettled: boolean
  /** What the import would do. */
  children: ReactNode
}

/** The top of the preview: what it must ask, then what the list holds. */
export function ListSummary({ name, isSettled, children, ...asking }: Props) {
  const { t } = useTranslation()
  const { list } = asking
  // Until the columns are settled, it is not known which are missing.
  const asksForColumn = list.questions.some((question) => 'places' in question)
  return (
    <View style={styles.summary}>
      <AppText font="rowTitle">{name}</AppText>
      {list.questions.map((question) => (
        <QuestionCard
          key={'column' in question ? question.column : question.kind}
          question={question}
          {...asking}
        />
      ))}
      {Object.keys(list.fillIn).length > 0 && !asksForColumn && (
        <FillInCard key={list.missing.join()} {...asking} />
      )}
      <RowCounts valid={list.valid.length} invalid={list.invalid.length} />
      {isSettled && list.valid.length === 0 && (
        <Panel testID="import-refused" tone="errorPanel">
          <Announcement font="control" color="error">
            {t('import.noValidRows')}
          </Announcement>
        </Panel>
      )}
      {children}
      <View>
        <ColumnMeanings {...asking} />
        {list.skipped.length > 0 && <SkippedLines lines={list.skipped} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: space.medium, paddingTop: space.card }
})
