import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Words } from '@/components/basics/Words'
import { Meter } from '@/components/feedback/Meter'
import { surfaces } from '@/components/layout/surfaces'
import { space } from '@/theme'

export function CreditsCard({ earned, required }: { earned: number; required: number }) {
  const { t } = useTranslation()
  return (
    <View testID="credits-progress" style={[surfaces.card, styles.card]}>
      <View aria-hidden style={[surfaces.wrappingRow, styles.caption]}>
        <Words font="meta" color="textSecondary" style={styles.label}>
          {t('home.progress')}
        </Words>
        <Words font="section" color="primary">{`${earned} / ${required}`}</Words>
      </View>
      <Meter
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
