import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { spokenFigure } from '@/languages/figures'
import { HERO_MAX_SCALE } from '@/theme'

type Props = {
  testID: string
  label: string
  text: string
  inHero?: boolean
  style?: StyleProp<ViewStyle>
  onPress: () => void
}

/** A figure that leads to its working. */
export function StatButton({ testID, label, text, inHero, style, onPress }: Props) {
  const { t } = useTranslation()
  return (
    <Tappable
      aria-label={`${label}: ${spokenFigure(t, text)}`}
      accessibilityHint={t('home.tapHint')}
      preventDoubleTap
      onPress={onPress}
      style={[styles.stat, !inHero && styles.tile, style]}
    >
      <AppText font="meta" color={inHero ? 'onPrimary' : 'textSecondary'} centred={!inHero}>
        {label}
      </AppText>
      <AppText
        testID={testID}
        font={inHero ? 'hero' : 'figure'}
        maxFontSizeMultiplier={inHero ? HERO_MAX_SCALE : undefined}
        color={inHero ? 'onPrimary' : 'text'}
        centred={!inHero}
      >
        {text}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between' },
  tile: { flexDirection: 'column-reverse', justifyContent: 'flex-end', gap: 2 }
})
