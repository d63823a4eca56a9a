import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { type ExamDetails, isInAverage } from '@/domain/exams/exam'
import { detailsText, resultText } from '@/languages/examText'
import { colors, radii, space, useTextWidth } from '@/theme'

/** An exam's name, date, credits and result. */
export function ExamSummary({ exam }: { exam: ExamDetails }) {
  const { t } = useTranslation()
  return <ExamLine exam={exam} details={detailsText(t, exam)} />
}

type LineProps = { exam: Omit<ExamDetails, 'credits'>; details: string }

/** An exam's name and result, with a line of details. */
export function ExamLine({ exam, details }: LineProps) {
  const { t } = useTranslation()
  const flexBasis = useTextWidth(110)
  const counts = isInAverage(exam)
  return (
    <View style={styles.summary}>
      <View style={[styles.text, { flexBasis }]}>
        <AppText font="rowTitle">{exam.name}</AppText>
        <AppText font="meta" color="textSecondary">
          {details}
        </AppText>
      </View>
      <AppText
        font={exam.grade === null ? 'meta' : 'section'}
        color={counts ? 'primary' : 'textSecondary'}
        centred
        style={[styles.pill, counts && styles.gradePill]}
      >
        {resultText(t, exam)}
      </AppText>
    </View>
  )
}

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
  gradePill: { backgroundColor: colors.tintStrong }
})
