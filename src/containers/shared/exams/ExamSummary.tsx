import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Cell, Stack, WrappingRow } from '@/components/layout/Boxes'
import { isInAverage } from '@/domain/exams/exam'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { detailsText, type ListedExam, resultText } from '@/languages/examText'
import { plannedDetails } from '@/languages/plannedText'
import { colors, radii, space } from '@/theme'

export function ExamSummary({ exam }: { exam: ListedExam }) {
  const { t } = useTranslation()
  const counts = isInAverage(exam)
  return (
    <WrappingRow gap="small" style={styles.summary}>
      <Cell width={110}>
        <NameAndDetails name={exam.name} details={detailsText(t, exam)} />
      </Cell>
      <AppText
        font={exam.grade === null ? 'meta' : 'section'}
        color={counts ? 'primary' : 'textSecondary'}
        centred
        style={[styles.pill, counts && styles.grade]}
      >
        {resultText(t, exam)}
      </AppText>
    </WrappingRow>
  )
}

export function PlannedSummary({ exam }: { exam: PlannedExam }) {
  const { t } = useTranslation()
  return <NameAndDetails name={exam.name} details={plannedDetails(t, exam)} />
}

export const NameAndDetails = ({ name, details }: { name: string; details: string }) => (
  <Stack gap="tight">
    <AppText font="rowTitle">{name}</AppText>
    <Caption>{details}</Caption>
  </Stack>
)

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  pill: {
    minWidth: 48,
    paddingHorizontal: space.medium,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.inputFill
  },
  grade: { backgroundColor: colors.tintStrong }
})
