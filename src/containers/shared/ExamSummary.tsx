import { StyleSheet, View } from 'react-native'
import { type ExamDetails, isInAverage } from '@/domain/exam'
import { detailsText, resultText } from '@/languages/examText'
import { colors, radii, space, textScale } from '@/theme'
import { AppText } from '@/components/basics/AppText'

/** An exam's name, date, credits and result. */
export function ExamSummary({ exam }: { exam: ExamDetails }) {
  const graded = exam.resultKind === 'grade'
  const counts = isInAverage(exam)
  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AppText font="rowTitle">{exam.name}</AppText>
        <AppText font="meta" color="textSecondary">
          {detailsText(exam)}
        </AppText>
      </View>
      <View style={[styles.pill, counts && styles.gradePill]}>
        <AppText font={graded ? 'section' : 'meta'} color={counts ? 'primary' : 'textSecondary'} centred>
          {resultText(exam)}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * textScale, gap: space.tight },
  pill: {
    minWidth: 48,
    paddingHorizontal: space.medium,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.inputFill
  },
  gradePill: { backgroundColor: colors.tintStrong }
})
