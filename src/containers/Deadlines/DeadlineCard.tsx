import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/Button'
import { Disclosure } from '@/components/basics/ListItem'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { Card, Row, surfaces } from '@/components/layout/Boxes'
import type { Progress } from '@/domain/deadlines/progress'
import { coverText, deadlineDays, deadlineTitle, missingText, standingText } from '@/languages/deadlineText'
import { space } from '@/theme'
import { DeadlineExams } from './DeadlineExams'

/** Shows how a deadline stands, and lists its exams after a tap. A finished degree has no days or sittings left to count. */
export function DeadlineCard({ progress, isFinished }: { progress: Progress; isFinished: boolean }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const [listing, setListing] = useState(false)
  const { deadline, earned, missing, counted } = progress
  const title = deadlineTitle(t, deadline)
  const cover = !isFinished && coverText(t, progress)
  return (
    <>
      <Card testID="deadline" gap="small" style={styles.card}>
        <Row>
          <View style={surfaces.fill}>
            <AppText role="heading" font="rowTitle">
              {title}
            </AppText>
            <Caption>{deadlineDays(t, deadline)}</Caption>
          </View>
          <IconButton
            testID="edit-deadline"
            label={t('deadlines.edit', { name: title })}
            icon="create-outline"
            color="primary"
            onPress={() => navigate('Deadline', { deadlineId: deadline.id })}
            style={styles.edit}
          />
        </Row>
        <AppText color="textSecondary">
          <AppText testID="deadline-earned" font="figure" color="primary">
            {earned}
          </AppText>
          {` / ${t('common.credits', { count: deadline.credits })}`}
        </AppText>
        <ProgressBar value={earned} max={deadline.credits} label={title} />
        <AppText testID="deadline-standing" font="control" color={missing === 0 ? 'success' : 'text'}>
          {isFinished ? missingText(t, progress) : standingText(t, progress)}
        </AppText>
        {cover && <Caption testID="deadline-cover">{cover}</Caption>}
        <Disclosure
          testID="deadline-exams"
          title={t('deadlines.showExams', { count: counted.length })}
          expanded={listing}
          onPress={() => setListing(!listing)}
          style={surfaces.ruled}
        />
      </Card>
      {listing && <DeadlineExams {...progress} />}
    </>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: space.medium, paddingBottom: 0 },
  // Its target reaches into the card's padding.
  edit: { marginRight: -space.medium }
})
