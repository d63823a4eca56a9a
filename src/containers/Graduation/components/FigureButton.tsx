import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { spokenFigure } from '@/languages/figures'
import { HERO_MAX_SCALE } from '@/theme'
import { type FigureName, figureOf } from '../figures'

export type ExplainProps = { onExplain: (name: FigureName) => void }

type Props = ExplainProps & { name: FigureName; style?: StyleProp<ViewStyle> }

/** A graduation figure, which shows its working when tapped. All but the average needed stand in the hero. */
export function FigureButton({ name, onExplain, style }: Props) {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  const { label, text, mark } = figureOf(t, name, forecast, plan)
  const large = name === 'mean' || name === 'start'
  const inHero = name !== 'needed'
  const remark = inHero && !large && mark?.lodePossible ? ` ${t('graduation.lodePossible')}` : ''
  return (
    <Tappable
      aria-label={`${label}: ${spokenFigure(t, text)}${remark}`}
      accessibilityHint={t('home.tapHint')}
      preventDoubleTap
      onPress={() => onExplain(name)}
      style={[styles.figure, style]}
    >
      <AppText font="meta" color={inHero ? 'onPrimary' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText
        testID={`graduation-${name}`}
        font={large ? 'hero' : 'figure'}
        maxFontSizeMultiplier={large ? HERO_MAX_SCALE : undefined}
        color={inHero ? 'onPrimary' : 'primary'}
      >
        {text}
        {remark !== '' && (
          <AppText font="meta" color="onPrimary">
            {remark}
          </AppText>
        )}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  figure: { minWidth: '47%', maxWidth: '100%', gap: 2 }
})
