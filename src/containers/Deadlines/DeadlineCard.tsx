import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { IconButton } from '@/components/basics/IconButton'
import { Tappable } from '@/components/basics/Tappable'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { surfaces } from '@/components/layout/surfaces'
import type { Progress } from '@/domain/deadlines/progress'
import { coverText, deadlineDays, deadlineTitle, missingText, standingText } from '@/languages/deadlineText'
import { amountText } from '@/languages/graduationText'
import { space } from '@/theme'
import { DeadlineExams } from './DeadlineExams'

export type DeadlineLinks = { onEdit: (id: string) => void; onOpenExam: (id: string) => void }

type Props = DeadlineLinks & {
  progress: Progress
  /** A finished degree has no days or sittings left to count. */
  isFinished: boolean
}

/** Shows how a deadline stands. A tap lists its exams below. */
export function DeadlineCard({ progress, isFinished, onEdit, onOpenExam }: Props) {
  const { t } = useTranslation()
  const [listing, setListing] = useState(false)
  const { deadline, earned, missing, counted } = progress
  const title = deadlineTitle(t, deadline)
  const credits = amountText(t, 'credits', deadline.credits)
  const cover = !isFinished && coverText(t, progress)

  return (
    <>
      <View testID="deadline" style={[surfaces.card, styles.card]}>
        <View style={styles.row}>
          <View style={surfaces.fill}>
            <AppText role="heading" font="rowTitle">
              {title}
            </AppText>
            <AppText font="meta" color="textSecondary">
              {deadlineDays(t, deadline)}
            </AppText>
          </View>
          <IconButton
            testID="edit-deadline"
            label={t('deadlines.edit', { name: title })}
            icon="create-outline"
            color="primary"
            size={20}
            preventDoubleTap
            onPress={() => onEdit(deadline.id)}
            style={styles.edit}
          />
        </View>
        <Tappable
          testID="deadline-exams"
          aria-expanded={listing}
          onPress={() => setListing(!listing)}
          style={styles.figures}
        >
          <AppText color="textSecondary">
            <AppText testID="deadline-earned" font="figure" color="primary">
              {earned}
            </AppText>
            {` / ${credits}`}
          </AppText>
          <View aria-hidden>
            <ProgressBar value={earned} max={deadline.credits} label={title} />
          </View>
          <AppText testID="deadline-standing" font="control" color={missing === 0 ? 'success' : 'text'}>
            {isFinished ? missingText(t, progress) : standingText(t, progress)}
          </AppText>
          {cover && (
            <AppText testID="deadline-cover" font="meta" color="textSecondary">
              {cover}
            </AppText>
          )}
          <View style={styles.row}>
            <AppText font="label" color="primary" style={surfaces.fill}>
              {t('deadlines.showExams', { count: counted.length })}
            </AppText>
            <Icon name={listing ? 'chevron-up' : 'chevron-down'} color="primary" size={18} />
          </View>
        </Tappable>
      </View>
      {listing && <DeadlineExams progress={progress} onOpenExam={onOpenExam} />}
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.tight, paddingTop: space.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  // Its target reaches into the card's padding.
  edit: { marginRight: -space.medium },
  figures: { gap: space.small }
})
