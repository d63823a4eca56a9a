import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import type { Finish } from '@/domain/degrees/finish'
import { dayText } from '@/languages/dates'
import { markText } from '@/languages/degreeText'
import { colors, HERO_MAX_SCALE, space } from '@/theme'

export function FinalMark({ finish, onOpen }: { finish: Finish; onOpen: () => void }) {
  const { t } = useTranslation()
  return (
    <Tappable testID="open-finished" preventDoubleTap onPress={onOpen} style={styles.mark}>
      <Icon name="school" color="gold" size={40} />
      <AppText font="control" color="onPrimary" centred>
        {t('degrees.graduatedWith')}
      </AppText>
      <AppText testID="final-mark" font="hero" maxFontSizeMultiplier={HERO_MAX_SCALE} color="gold" centred>
        {markText(t, finish)}
      </AppText>
      <AppText font="meta" color="onPrimary" centred>
        {dayText(t, finish.date)}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    gap: 2,
    marginBottom: space.small,
    paddingBottom: space.card,
    borderBottomWidth: 1,
    borderColor: colors.onPrimaryVeil
  }
})
