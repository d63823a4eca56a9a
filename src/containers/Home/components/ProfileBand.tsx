import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import type { ButtonProps } from '@/components/basics/Button'
import { Icon, type IconName } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/Boxes'
import { useOpenDegreeName } from '@/containers/shared/record/openDegree'
import { isProfileEmpty, type Profile } from '@/domain/profile/profile'
import { studiesText } from '@/languages/degreeText'
import { useCanSave } from '@/store/record'
import { colors, radii, space } from '@/theme'

export function ProfileBand({ profile }: { profile: Profile }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  // A profile that could not be read looks empty too.
  const canSave = useCanSave()
  const openDegree = useOpenDegreeName()
  const studies = studiesText(t, profile)
  return (
    <View style={styles.band}>
      <View style={styles.overscroll} />
      {openDegree && (
        <BandLink
          testID="degree-switch"
          label={openDegree}
          aria-label={t('degrees.switch', { name: openDegree })}
          icon="chevron-down"
          onPress={() => navigate('Degrees')}
        />
      )}
      {!openDegree && studies !== '' && (
        <AppText font="label" color="onPrimary" numberOfLines={3} style={styles.line}>
          {studies}
        </AppText>
      )}
      {isProfileEmpty(profile) && canSave && (
        <BandLink
          testID="set-up-profile"
          label={t('home.setUpProfile')}
          icon="chevron-forward"
          onPress={() => navigate('Tabs', { screen: 'Profile' })}
        />
      )}
    </View>
  )
}

const BandLink = ({ label, icon, ...tappable }: ButtonProps & { icon: IconName }) => (
  <Tappable {...tappable} style={[surfaces.row, styles.line]}>
    <AppText font="control" color="onPrimary" numberOfLines={3} style={surfaces.shrinking}>
      {label}
    </AppText>
    <Icon name={icon} color="onPrimary" size={16} />
  </Tappable>
)

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.gutter, paddingBottom: radii.sheet, backgroundColor: colors.primary },
  // It keeps the band purple while iOS lets the page be pulled down.
  overscroll: { ...StyleSheet.absoluteFill, top: -1000, backgroundColor: colors.primary },
  line: { maxWidth: '100%', alignSelf: 'flex-start', gap: space.tight, paddingBottom: space.card }
})
