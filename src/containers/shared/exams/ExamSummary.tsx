import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { type ExamDetails, isInAverage } from '@/domain/exams/exam'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { detailsText, resultText } from '@/languages/examText'
import { plannedDetails } from '@/languages/plannedText'
import { colors, radii, space, useTextWidth } from '@/theme'

export function ExamSummary({ exam }: { exam: ExamDetails }) {
  const { t } = useTranslation()
  return <ExamLine exam={exam} details={detailsText(t, exam)} />
}

type LineProps = { exam: Omit<ExamDetails, 'credits'>; details: string }

export function ExamLine({ exam, details }: LineProps) {
  const { t } = useTranslation()
  const flexBasis = useTextWidth(110)
  const counts = isInAverage(exam)
  return (
    <View style={styles.summary}>
      <View style={[styles.text, { flexBasis }]}>
        <NameAndDetails name={exam.name} details={details} />
      </View>
      <AppText
        font={exam.grade === null ? 'meta' : 'section'}
        color={counts ? 'primary' : 'textSecondary'}
        centred
        style={[styles.pill, counts && styles.grade]}
      >
        {resultText(t, exam)}
      </AppText>
    </View>
  )
}

export function PlannedSummary({ exam }: { exam: PlannedExam }) {
  const { t } = useTranslation()
  return (
    <View style={styles.text}>
      <NameAndDetails name={exam.name} details={plannedDetails(t, exam)} />
    </View>
  )
}

const NameAndDetails = ({ name, details }: { name: string; details: string }) => (
  <>
    <AppText font="rowTitle">{name}</AppText>
    <AppText font="meta" color="textSecondary">
      {details}
    </AppText>
  </>
)

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  text: { flexGrow: 1, flexShrink: 1, gap: space.tight },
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
