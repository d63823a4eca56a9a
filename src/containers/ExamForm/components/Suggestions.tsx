import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { colors, radii, space, useTextWidth } from '@/theme'

const MAX_SUGGESTIONS = 4

type Props = { exams: readonly PlannedExam[]; onChoose: (exam: PlannedExam) => void }

export function Suggestions({ exams, onChoose }: Props) {
  const { t } = useTranslation()
  const chipStyle = [styles.chip, { maxWidth: useTextWidth(220) }]
  return (
    <ScrollView
      testID="suggestions"
      role="group"
      aria-label={t('planned.title')}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {exams.slice(0, MAX_SUGGESTIONS).map((exam) => (
        <Tappable key={exam.id} testID="suggestion" onPress={() => onChoose(exam)} style={chipStyle}>
          <AppText font="label" color="primary" numberOfLines={1}>
            {exam.name}
          </AppText>
          <Caption>{t('common.credits', { count: exam.credits })}</Caption>
        </Tappable>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chips: { gap: space.small },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radii.input,
    backgroundColor: colors.tint
  }
})
