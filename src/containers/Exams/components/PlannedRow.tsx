import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import { namesakesOf } from '@/domain/exams/examMatching'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { recordedWords } from '@/languages/plannedText'
import { useRecord } from '@/store/record'
import { sizes, space, useTextWidth } from '@/theme'
import { useRowPress } from '../hooks/useRowPress'
import { type RowProps, rowStyles, SwipeRow } from './SwipeRow'

type Props = RowProps<PlannedExam> & {
  due: boolean
  onSitting: (id: string) => void
}

export function PlannedRow({ due, onSitting, ...row }: Props) {
  const { t } = useTranslation()
  const { exam, swipe } = row
  const press = useRowPress(row)
  const flexBasis = useTextWidth(130)
  const exams = useRecord((state) => state.exams)
  const recorded = namesakesOf(exams, exam.name).at(-1)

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
        <Button
          testID="how-did-it-go"
          look={due ? 'filled' : 'tinted'}
          label={t('sitting.result')}
          aria-label={`${t('sitting.result')}: ${exam.name}`}
          onPress={() => swipe.tap(() => onSitting(exam.id))}
          style={styles.button}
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
    paddingRight: space.medium
  },
  summary: { flexGrow: 1, flexShrink: 1, gap: space.tight, padding: space.card, paddingRight: space.small },
  button: { minHeight: sizes.touch, marginVertical: space.small, paddingHorizontal: space.card }
})
