import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Tappable } from '@/components/basics/Tappable'
import { Card, Cell, surfaces } from '@/components/layout/Boxes'
import { PlannedSummary } from '@/containers/shared/exams/ExamSummary'
import { OutcomeSheet } from '@/containers/shared/exams/OutcomeSheet'
import { namesakesOf } from '@/domain/exams/examMatching'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { recordedWords } from '@/languages/plannedText'
import { useRecord } from '@/store/record'
import { sizes, space } from '@/theme'
import { useRowPress } from '../hooks/useRowPress'
import { type RowProps, SwipeRow } from './SwipeRow'

export function PlannedRow({ due, ...row }: RowProps<PlannedExam> & { due: boolean }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { exam, swipe } = row
  const press = useRowPress(row, () => navigate('PlannedExam', { plannedId: exam.id }))
  const [asking, setAsking] = useState(false)
  const exams = useRecord((state) => state.exams)
  const recorded = namesakesOf(exams, exam.name).at(-1)
  return (
    <SwipeRow {...row}>
      <Card
        testID="planned-row"
        gap="none"
        style={[surfaces.trailing, styles.card, row.highlighted && surfaces.highlighted]}
      >
        <Cell width={130}>
          <Tappable {...press} testID="edit-planned" style={styles.summary}>
            <PlannedSummary exam={exam} />
            {recorded && (
              <Caption testID="also-recorded">{t('planned.recorded', recordedWords(t, recorded))}</Caption>
            )}
          </Tappable>
        </Cell>
        <Button
          testID="how-did-it-go"
          look={due ? 'filled' : 'tinted'}
          label={t('sitting.result')}
          aria-label={`${t('sitting.result')}: ${exam.name}`}
          onPress={() => swipe.tap(() => setAsking(true))}
          style={styles.button}
        />
      </Card>
      {asking && <OutcomeSheet exam={exam} onClose={() => setAsking(false)} />}
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: space.medium },
  summary: { gap: space.tight, padding: space.card, paddingRight: space.small },
  button: { minHeight: sizes.touch, marginVertical: space.small, paddingHorizontal: space.card }
})
