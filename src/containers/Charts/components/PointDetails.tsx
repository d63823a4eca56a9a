import { useState } from 'react'
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { useTranslation } from '@/hooks/useTranslation'
import { dayText } from '@/languages/dates'
import { resultText } from '@/languages/examText'
import { decimalText } from '@/languages/figures'
import { colors, radii, space, useTextWidth } from '@/theme'
import type { LineModel } from '../chartModels'
import { changeText, pointText } from '../chartText'

type Props = { model: LineModel; index: number; onOpenExam: (id: string) => void }

/** The exam at a point of a line, and the figure after it. */
export function PointDetails({ model, index, onOpenExam }: Props) {
  const { t } = useTranslation()
  const { exam, [model.figure]: value } = model.points[index]!
  // Once the line is in use it never shrinks, or names of one line and of two would shake the plot under a moving finger.
  const [minHeight, setMinHeight] = useState(0)
  const keepHeight = ({ nativeEvent }: LayoutChangeEvent) =>
    setMinHeight(Math.floor(nativeEvent.layout.height))
  return (
    <Tappable
      testID="chart-point"
      aria-label={pointText(model, index)}
      preventDoubleTap
      onPress={() => onOpenExam(exam.id)}
      onLayout={index < model.points.length - 1 ? keepHeight : undefined}
      style={[surfaces.wrappingRow, styles.panel, minHeight > 0 && { minHeight }]}
    >
      <View style={[styles.exam, { flexBasis: useTextWidth(120) }]}>
        <AppText font="rowTitle">{exam.name}</AppText>
        <AppText font="meta" color="textSecondary">
          {`${dayText(exam.date)} · ${t('form.grade')} ${resultText(exam)}`}
        </AppText>
      </View>
      <View style={styles.figure}>
        <AppText testID="chart-value" font="figure" color="primary">
          {decimalText(value)}
        </AppText>
        <AppText font="meta" color="textSecondary">
          {changeText(model, index) ?? t('charts.first')}
        </AppText>
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    alignContent: 'center',
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radii.button,
    backgroundColor: colors.tint
  },
  exam: { flexGrow: 1, flexShrink: 1, gap: space.tight },
  figure: { alignItems: 'flex-end' }
})
