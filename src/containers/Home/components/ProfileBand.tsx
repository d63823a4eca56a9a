import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { isProfileEmpty, type Profile } from '@/domain/profile/profile'
import { useCanSave } from '@/store/record'
import { colors, radii, space } from '@/theme'

/** The purple strip under the student's name. */
export function ProfileBand({ profile, onOpenProfile }: { profile: Profile; onOpenProfile: () => void }) {
  const { t } = useTranslation()
  // A profile that could not be read looks empty too.
  const canSave = useCanSave()
  const degree = profile.degreeType && t(`profile.degreeType.${profile.degreeType}`)
  const studies = [degree, profile.faculty ?? profile.university].filter(Boolean).join(' · ')

  return (
    <View style={styles.band}>
      <View style={styles.overscroll} />
      {studies !== '' && (
        <AppText font="label" color="onPrimary" numberOfLines={3} style={styles.studies}>
          {studies}
        </AppText>
      )}
      {isProfileEmpty(profile) && canSave && (
        <Tappable testID="set-up-profile" onPress={onOpenProfile} style={styles.prompt}>
          <AppText font="control" color="onPrimary" style={styles.promptText}>
            {t('home.setUpProfile')}
          </AppText>
          <Icon name="chevron-forward" color="onPrimary" size={16} />
        </Tappable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: space.gutter,
    paddingBottom: radii.sheet,
    backgroundColor: colors.primary
  },
  // Keeps the band purple while iOS lets the page be pulled down.
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -1000,
    height: 1000,
    backgroundColor: colors.primary
  },
  studies: { paddingBottom: space.card },
  prompt: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.tight,
    paddingBottom: space.card
  },
  promptText: { flexShrink: 1 }
})
