import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Tappable } from '@/components/basics/Tappable'
import { spokenFigure } from '@/languages/figures'
import { HERO_MAX_SCALE } from '@/theme'
import type { Figure, FigureName } from '../figures'

export type ExplainProps = { onExplain: (name: FigureName) => void }

type Props = ExplainProps & {
  figure: Figure
  /** Large, and white on the hero. */
  leads?: boolean
}

const FINAL_MARKS: FigureName[] = ['final', 'withAll18', 'withAllLode']

/** A graduation figure, which shows its working when tapped. */
export function FigureButton({ figure: { name, label, text, mark }, leads, onExplain }: Props) {
  const { t } = useTranslation()
  const remark = FINAL_MARKS.includes(name) && mark?.lodePossible ? ` ${t('graduation.lodePossible')}` : ''
  const quiet = leads ? 'onPrimary' : 'textSecondary'
  return (
    <Tappable
      aria-label={`${label}: ${spokenFigure(t, text)}${remark}`}
      accessibilityHint={t('home.tapHint')}
      preventDoubleTap
      onPress={() => onExplain(name)}
      style={styles.figure}
    >
      <AppText font={leads ? 'label' : 'meta'} color={quiet}>
        {label}
      </AppText>
      <AppText
        testID={`graduation-${name}`}
        font={leads ? 'hero' : 'figure'}
        maxFontSizeMultiplier={leads ? HERO_MAX_SCALE : undefined}
        color={leads ? 'onPrimary' : 'primary'}
      >
        {text}
        {remark !== '' && (
          <AppText font="meta" color={quiet}>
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
