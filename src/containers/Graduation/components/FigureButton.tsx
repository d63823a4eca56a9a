import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { spokenFigure } from '@/languages/figures'
import { useTextWidth } from '@/theme'
import type { Figure, FigureName } from '../figures'

export type ExplainProps = { onExplain: (name: FigureName) => void }

export function FigureButton({ figure, onExplain }: ExplainProps & { figure: Figure }) {
  const { t } = useTranslation()
  const { name, label, text, mark, openGrade } = figure
  const flexBasis = useTextWidth(100)
  const remark = openGrade && mark?.lodePossible ? ` ${t('graduation.lodePossible')}` : ''
  return (
    <Tappable
      aria-label={`${label}: ${spokenFigure(t, text)}${remark}`}
      accessibilityHint={t('home.tapHint')}
      preventDoubleTap
      onPress={() => onExplain(name)}
      style={[styles.figure, { flexBasis }]}
    >
      <AppText font="meta" color="textSecondary">
        {label}
      </AppText>
      <AppText testID={`graduation-${name}`} font="figure" color="primary">
        {text}
        {remark !== '' && (
          <AppText font="meta" color="textSecondary">
            {remark}
          </AppText>
        )}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%', justifyContent: 'space-between', gap: 2 }
})
