import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, Caption } from '@/components/basics/AppText'
import { FigureButton } from '@/components/basics/FigureButton'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { Hero, WrappingRow } from '@/components/layout/Boxes'
import { type Stats, sumsOf } from '@/domain/exams/statistics'
import { currentMark } from '@/domain/graduation/forecast'
import { hasOwnRules, leadingStats, type Plan } from '@/domain/graduation/plan'
import { dayText } from '@/languages/dates'
import { markText } from '@/languages/degreeText'
import { figureText } from '@/languages/graduationText'
import { useOpenDegree } from '@/store/record'
import { colors, space } from '@/theme'
import { CreditsBar } from './CreditsBar'
import { Statistic } from './Statistic'

/** Under a course's own rules, the starting mark takes the base's place in the hero. */
export function heroFields(plan: Plan): (keyof Stats)[] {
  const { mean, base } = leadingStats(plan)
  return hasOwnRules(plan) ? [mean] : [mean, base]
}

export function StatHero({ opensDeadlines }: { opensDeadlines: boolean }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { id: degreeId, exams, plan, profile } = useOpenDegree()
  const required = profile.requiredCredits
  return (
    <Hero>
      {plan.finished && (
        <Tappable testID="open-finished" onPress={() => navigate('Degree', { degreeId })} style={styles.mark}>
          <Icon name="school" color="gold" size={40} />
          <AppText font="control" color="onPrimary" centred>
            {t('degrees.graduatedWith')}
          </AppText>
          <AppText testID="final-mark" font="hero" color="gold" centred>
            {markText(t, plan.finished)}
          </AppText>
          <Caption color="onPrimary">{dayText(t, plan.finished.date)}</Caption>
        </Tappable>
      )}
      <WrappingRow>
        {heroFields(plan).map((field) => (
          <Statistic key={field} field={field} look="hero" />
        ))}
        {hasOwnRules(plan) && (
          <FigureButton
            testID="card-start"
            look="hero"
            label={t('graduation.start')}
            text={figureText(t, currentMark(exams, plan)?.start)}
            onPress={() => navigate('Graduation')}
          />
        )}
      </WrappingRow>
      {required !== null && (
        <CreditsBar
          earned={sumsOf(exams).totalCredits}
          required={required}
          onOpen={opensDeadlines ? () => navigate('Deadlines') : undefined}
        />
      )}
    </Hero>
  )
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    gap: space.line,
    marginBottom: space.small,
    paddingBottom: space.card,
    borderBottomWidth: 1,
    borderColor: colors.onPrimaryVeil
  }
})
