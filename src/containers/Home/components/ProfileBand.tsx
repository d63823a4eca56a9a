import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { useOpenDegreeName } from '@/containers/shared/record/useOpenDegreeName'
import { isProfileEmpty, type Profile } from '@/domain/profile/profile'
import { studiesText } from '@/languages/degreeText'
import { useCanSave } from '@/store/record'
import { colors, radii, space } from '@/theme'

type Props = { profile: Profile; onOpenProfile: () => void; onOpenDegrees: () => void }

export function ProfileBand({ profile, onOpenProfile, onOpenDegrees }: Props) {
  const { t } = useTranslation()
  // A profile that could not be read looks empty too.
  const canSave = useCanSave()
  const openDegree = useOpenDegreeName()
  const studies = studiesText(t, profile)

  return (
    <View style={styles.band}>
      <View style={styles.overscroll} />
      {openDegree && (
        <Tappable
          testID="degree-switch"
          aria-label={t('degrees.switch', { name: openDegree })}
          preventDoubleTap
          onPress={onOpenDegrees}
          style={styles.prompt}
        >
          <AppText font="control" color="onPrimary" numberOfLines={3} style={styles.promptText}>
            {openDegree}
          </AppText>
          <Icon name="chevron-down" color="onPrimary" size={16} />
        </Tappable>
      )}
      {!openDegree && studies !== '' && (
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
