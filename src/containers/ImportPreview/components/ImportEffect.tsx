import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Announcement } from '@/components/feedback/Announcement'
import { StatChange } from '@/containers/shared/exams/StatChange'
import type { Exam } from '@/domain/exams/exam'
import { statsOf } from '@/domain/exams/statistics'
import { leadingStats, type Plan } from '@/domain/graduation/plan'
import { MAX_EXAMS, MAX_STORED_BYTES } from '@/domain/limits'
import { largeNumberText } from '@/languages/figures'
import { space } from '@/theme'
import type { Foreseen } from '../hooks/useImport'
import { Panel } from './Panel'

type Props = { testID: string; title?: string; before: readonly Exam[]; after: readonly Exam[]; plan: Plan }

/** The figures that a student compares with the portal. */
export function ImportEffect({ testID, title, before, after, plan }: Props) {
  return (
    <View style={styles.effect}>
      {title && (
        <AppText font="label" color="textSecondary">
          {title}
        </AppText>
      )}
      <StatChange
        testID={testID}
        fields={[leadingStats(plan).mean, 'totalCredits']}
        before={statsOf(before)}
        after={statsOf(after)}
      />
    </View>
  )
}

export function LimitNotice({ outcome: { limit, exams } }: { outcome: Foreseen }) {
  const { t } = useTranslation()
  if (!limit) return null
  return (
    <Panel testID="import-limit" tone="errorPanel">
      <Announcement font="control" color="error">
        {t(limit === 'tooManyBytes' ? 'import.limit.tooManyBytes' : 'import.limit.tooManyExams', {
          exams: largeNumberText(t, MAX_EXAMS),
          bytes: largeNumberText(t, MAX_STORED_BYTES),
          total: largeNumberText(t, exams.length)
        })}
      </Announcement>
    </Panel>
  )
}

const styles = StyleSheet.create({
  effect: { gap: space.tight }
})
