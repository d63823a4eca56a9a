import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { ProgressBar } from '@/components/feedback/ProgressBar'
import { surfaces } from '@/components/layout/surfaces'
import { space } from '@/theme'

export function CreditsCard({ earned, required }: { earned: number; required: number }) {
  const { t } = useTranslation()
  return (
    <View testID="credits-progress" style={[surfaces.card, styles.card]}>
      <View aria-hidden style={[surfaces.wrappingRow, styles.caption]}>
        <AppText font="meta" color="textSecondary" style={styles.label}>
          {t('home.progress')}
        </AppText>
        <AppText font="section" color="primary">{`${earned} / ${required}`}</AppText>
      </View>
      <ProgressBar
        value={earned}
        max={required}
        label={t('home.progress')}
        spokenValue={t('home.progressSpoken', { earned, required })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.tiles },
  caption: { alignItems: 'center', justifyContent: 'space-between', rowGap: space.tight },
  label: { maxWidth: '100%' }
})
