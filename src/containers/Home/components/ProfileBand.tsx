import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { AppText } from '@/components/basics/AppText'
import type { Profile } from '@/domain/profile'
import { colors, radii, space } from '@/theme'

export function ProfileBand({ profile, onOpenProfile }: { profile: Profile; onOpenProfile: () => void }) {
  const { t } = useTranslation()
  const name = [profile.firstName, profile.surname].filter(Boolean).join(' ')
  const degree = profile.degreeType && t(`profile.degreeType.${profile.degreeType}`)
  const studies = [degree, profile.faculty].filter(Boolean).join(' · ')

  return (
    <View testID="profile-band" style={styles.band}>
      <View style={styles.overscroll} />
      <AppText role="heading" font="tabTitle" color="onPrimary">
        {name || t('home.title')}
      </AppText>
      {studies !== '' && (
        <AppText font="label" color="onPrimary">
          {studies}
        </AppText>
      )}
      {name === '' && studies === '' && (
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
    gap: space.tight,
    padding: space.gutter,
    paddingBottom: space.gutter + radii.sheet,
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
  prompt: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.tight,
    // The target's height reaches into the band's spacing.
    paddingVertical: space.tiles,
    marginVertical: -space.tiles
  },
  promptText: { flexShrink: 1 }
})
