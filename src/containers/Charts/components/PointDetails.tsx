import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { dateText, resultText } from '@/languages/examText'
import { decimalText } from '@/languages/figures'
import { colors, radii, space, styleTextScale, useLargeText, useTextScale, useTextWidth } from '@/theme'
import type { LineModel } from '../chartModels'
import { changeText, pointText } from '../chartText'

type Props = { model: LineModel; index: number; onOpenExam: (id: string) => void }

/** This is a line of the name, at normal text size. */
const NAME_LINE = 19

/**
 * Shows the exam at a point of a line, and the figure after it.
 * No part takes its size from its text, or the plot below would move under the finger from one exam to the next.
 */
export function PointDetails({ model, index, onOpenExam }: Props) {
  const { t } = useTranslation()
  const point = model.points[index]!
  const { exam } = point
  const hasLargeText = useLargeText()
  const nameLines = hasLargeText ? 3 : 2
  const nameRoom = { flexBasis: useTextWidth(120), minHeight: nameLines * NAME_LINE * useTextScale() }
  // It stays above its figure, which large text pushes below the name.
  const label = (
    <AppText font="meta" color="textSecondary" style={styles.label}>
      {t(`charts.figure.${model.figure}`)}
    </AppText>
  )
  return (
    <Tappable
      testID="chart-point"
      aria-label={pointText(t, model, index)}
      preventDoubleTap
      onPress={() => onOpenExam(exam.id)}
      style={styles.panel}
    >
      <View style={[surfaces.wrappingRow, styles.row]}>
        <AppText font="meta" color="textSecondary" style={[styles.exam, { flexBasis: useTextWidth(140) }]}>
          {[dateText(t, exam), `${t('form.grade')} ${resultText(t, exam)}`].join(hasLargeText ? '\n' : ' · ')}
        </AppText>
        {!hasLargeText && label}
      </View>
      <View style={[surfaces.wrappingRow, styles.row]}>
        <View style={[styles.exam, nameRoom]}>
          <AppText font="rowTitle" numberOfLines={nameLines} style={styles.name}>
            {exam.name}
          </AppText>
        </View>
        <View style={[styles.figure, { minWidth: useTextWidth(72) }]}>
          {hasLargeText && label}
          <AppText testID="chart-value" font="figure" color="primary">
            {decimalText(t, point[model.figure])}
          </AppText>
          <AppText font="meta" color="textSecondary">
            {changeText(t, model, index) ?? t('charts.first')}
          </AppText>
        </View>
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  panel: {
    gap: 2,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radii.button,
    backgroundColor: colors.tint
  },
  row: { justifyContent: 'flex-end', rowGap: 2 },
  exam: { flexGrow: 1, flexShrink: 1 },
  name: { lineHeight: NAME_LINE * styleTextScale },
  label: { flexShrink: 1 },
  figure: { maxWidth: '100%', alignItems: 'flex-end' }
})
