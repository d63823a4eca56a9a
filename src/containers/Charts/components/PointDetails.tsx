import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { Cell, surfaces, WrappingRow } from '@/components/layout/Boxes'
import { examDateText, resultText } from '@/languages/examText'
import { decimalText } from '@/languages/figures'
import { colors, space, styleTextScale, useLargeText, useTextScale, useTextWidth } from '@/theme'
import type { LineModel } from '../chartModels'
import { changeText, pointText } from '../chartText'

const NAME_LINE_HEIGHT = 19

/**
 * Shows the exam at a point of a line, and the figure after it.
 * No part takes its size from its text, or the plot below would move under the finger from one exam to the next.
 */
export function PointDetails({ model, index }: { model: LineModel; index: number }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const point = model.points[index]!
  const { exam } = point
  const hasLargeText = useLargeText()
  const nameLines = hasLargeText ? 3 : 2
  const details = [examDateText(t, exam), `${t('form.grade')} ${resultText(t, exam)}`]
  // It stays above its figure, which large text pushes below the name.
  const label = <Caption style={surfaces.shrinking}>{t(`charts.figure.${model.figure}`)}</Caption>
  return (
    <Tappable
      testID="chart-point"
      aria-label={pointText(t, model, index)}
      onPress={() => navigate('ExamForm', { examId: exam.id })}
      style={[surfaces.panel, styles.panel]}
    >
      <WrappingRow style={styles.row}>
        <Cell width={140}>
          <Caption>{details.join(hasLargeText ? '\n' : ' · ')}</Caption>
        </Cell>
        {!hasLargeText && label}
      </WrappingRow>
      <WrappingRow style={styles.row}>
        <Cell width={120} style={{ minHeight: nameLines * NAME_LINE_HEIGHT * useTextScale() }}>
          <AppText font="rowTitle" numberOfLines={nameLines} style={styles.name}>
            {exam.name}
          </AppText>
        </Cell>
        <View style={[styles.figure, { minWidth: useTextWidth(72) }]}>
          {hasLargeText && label}
          <AppText testID="chart-value" font="figure" color="primary">
            {decimalText(t, point[model.figure])}
          </AppText>
          <Caption>{changeText(t, model, index) ?? t('charts.first')}</Caption>
        </View>
      </WrappingRow>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.line, paddingVertical: space.small, backgroundColor: colors.tint },
  row: { justifyContent: 'flex-end', rowGap: space.line },
  name: { lineHeight: NAME_LINE_HEIGHT * styleTextScale },
  figure: { maxWidth: '100%', alignItems: 'flex-end' }
})
