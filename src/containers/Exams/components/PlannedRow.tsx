import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/IconButton'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { pillStyles, PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import { expectationText } from '@/containers/shared/forecast/ExpectedGrade'
import { namesakesOf } from '@/domain/exams/examMatching'
import type { PlannedExam } from '@/domain/graduation/plan'
import { recordedWords } from '@/languages/plannedText'
import { useRecord } from '@/store/record'
import { colors, space, useTextWidth } from '@/theme'
import { useRowPress } from '../hooks/useRowPress'
import { type RowProps, rowStyles, SwipeRow } from './SwipeRow'

type Props = RowProps<PlannedExam> & {
  /** Whether the day of its sitting has come. */
  due: boolean
  onTry: (id: string) => void
  onSitting: (id: string) => void
}

export function PlannedRow({ due, onTry, onSitting, ...row }: Props) {
  const { t } = useTranslation()
  const { exam, swipe } = row
  const press = useRowPress(row)
  const flexBasis = useTextWidth(130)
  const exams = useRecord((state) => state.exams)
  const recorded = namesakesOf(exams, exam.name).at(-1)
  const isOpen = exam.graded && exam.grade === null

  return (
    <SwipeRow {...row}>
      <View
        testID="planned-row"
        style={[surfaces.card, styles.card, row.highlighted && rowStyles.highlighted]}
      >
        <Tappable {...press} testID="edit-planned" style={[styles.summary, { flexBasis }]}>
          <PlannedSummary exam={exam} />
          {recorded && (
            <AppText testID="also-recorded" font="meta" color="textSecondary">
              {t('planned.recorded', recordedWords(t, recorded))}
            </AppText>
          )}
        </Tappable>
        <Tappable
          testID="try-grade"
          aria-label={`${t('planned.tryGrade')}: ${exam.name}, ${expectationText(t, exam)}`}
          preventDoubleTap
          onPress={() => swipe.tap(() => onTry(exam.id))}
          style={styles.centred}
        >
          <AppText font="meta" color="primary" centred style={[pillStyles.pill, styles.guess]}>
            {isOpen ? t('planned.try') : expectationText(t, exam) + (exam.graded ? '?' : '')}
          </AppText>
        </Tappable>
        <IconButton
          testID="how-did-it-go"
          label={`${exam.name}: ${t('sitting.question')}`}
          icon={due ? 'checkmark-circle' : 'checkmark-circle-outline'}
          color="primary"
          size={26}
          preventDoubleTap
          onPress={() => swipe.tap(() => onSitting(exam.id))}
        />
      </View>
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 0,
    paddingRight: space.tight
  },
  summary: { flexGrow: 1, flexShrink: 1, gap: space.tight, padding: space.card, paddingRight: space.small },
  centred: { justifyContent: 'center' },
  // Dashed, since an expected grade is a guess.
  guess: {
    paddingHorizontal: space.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primarySoft,
    backgroundColor: colors.clear
  }
})
