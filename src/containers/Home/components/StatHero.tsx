import { LinearGradient } from 'expo-linear-gradient'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { surfaces } from '@/components/layout/surfaces'
import { GRADE_RANGE } from '@/domain/exam'
import { DEGREE_SCALE } from '@/domain/statistics'
import { colors, radii, space } from '@/theme'
import { StatButton, type LeadProps } from './StatButton'

export function StatHero({ lead, ...props }: LeadProps) {
  const { t } = useTranslation()
  const figures = [{ field: lead.mean, scale: GRADE_RANGE.max }, { field: lead.base, scale: DEGREE_SCALE }]
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryBright]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[surfaces.wrappingRow, styles.hero]}
    >
      <View style={styles.disc} />
      {figures.map(({ field, scale }) => (
        <StatButton key={field} {...props} field={field} inHero style={styles.figure}>
          <AppText font="meta" color="onPrimary">
            {t('home.outOf', { scale })}
          </AppText>
        </StatButton>
      ))}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  hero: {
    rowGap: space.card,
    paddingHorizontal: space.card,
    paddingVertical: space.gutter,
    borderRadius: radii.hero,
    overflow: 'hidden'
  },
  disc: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 96,
    height: 84,
    borderBottomLeftRadius: 96,
    backgroundColor: colors.onPrimaryVeil
  },
  figure: { gap: 2 }
})
