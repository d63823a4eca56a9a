import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { LinkCard } from '@/components/basics/LinkCard'
import { surfaces } from '@/components/layout/surfaces'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { isUntouched } from '@/domain/graduation/plan'
import { figureText, finalRangeText, neededText, pointsText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'
import { space } from '@/theme'

/** Part of the cold start, so it imports no form, and works nothing out until there is a plan. */
export function GraduationCard({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation()
  const untouched = useRecord((state) => isUntouched(state.plan))
  return (
    <LinkCard
      testID="open-graduation"
      icon={untouched ? 'school-outline' : undefined}
      title={t(untouched ? 'graduation.inviteTitle' : 'graduation.title')}
      onPress={onOpen}
    >
      {untouched ? (
        <AppText font="meta" color="textSecondary">
          {t('graduation.inviteText')}
        </AppText>
      ) : (
        <Figures />
      )}
    </LinkCard>
  )
}

function Figures() {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  const figures = [
    { testID: 'card-start', label: t('graduation.start'), text: figureText(t, forecast.current?.start) },
    forecast.needed
      ? {
          testID: 'card-needed',
          label: t('graduation.neededFor', { goal: pointsText(t, plan.goal) }),
          text: neededText(t, forecast.needed)
        }
      : { testID: 'card-final', label: t('graduation.final'), text: finalRangeText(forecast) }
  ]
  return (
    <View style={[surfaces.wrappingRow, styles.figures]}>
      {figures.map(({ testID, label, text }) => (
        <View key={testID} style={styles.figure}>
          <AppText font="meta" color="textSecondary">
            {label}
          </AppText>
          <AppText testID={testID} font="figure" color="primary">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  figures: { rowGap: space.tight },
  figure: { flexGrow: 1, maxWidth: '100%' }
})
