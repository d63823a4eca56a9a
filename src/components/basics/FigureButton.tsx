import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { spokenFigure } from '@/languages/figures'
import { space } from '@/theme'
import { AppText, Caption } from './AppText'
import type { ButtonProps } from './Button'
import { Tappable } from './Tappable'

const LOOKS = {
  hero: { font: 'hero', ink: 'onPrimary', labelInk: 'onPrimary' },
  tile: { font: 'figure', ink: 'text', labelInk: 'textSecondary' },
  card: { font: 'figure', ink: 'primary', labelInk: 'textSecondary' }
} as const

type Props = ButtonProps & { text: string; remark?: string; look: keyof typeof LOOKS }

export function FigureButton({ testID, label, text, remark = '', look, style, onPress }: Props) {
  const { t } = useTranslation()
  const { font, ink, labelInk } = LOOKS[look]
  const isTile = look === 'tile'
  return (
    <Tappable
      aria-label={`${label}: ${spokenFigure(t, text)}${remark}`}
      accessibilityHint={t('home.tapHint')}
      onPress={onPress}
      style={[styles.figure, isTile && styles.tile, style]}
    >
      <Caption color={labelInk} centred={isTile}>
        {label}
      </Caption>
      <AppText testID={testID} font={font} color={ink} centred={isTile}>
        {text}
        {remark !== '' && <Caption>{remark}</Caption>}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between' },
  tile: { flexDirection: 'column-reverse', justifyContent: 'flex-end', gap: space.line }
})
