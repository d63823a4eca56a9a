import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Hero } from '@/components/layout/Hero'
import { surfaces } from '@/components/layout/surfaces'
import { statsOf } from '@/domain/exams/statistics'
import { currentMark } from '@/domain/graduation/forecast'
import { hasOwnRules } from '@/domain/graduation/plan'
import { figureText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'
import { type ExplainProps, heroFields, statProps } from '../statFields'
import { CreditsBar } from './CreditsBar'
import { FinalMark } from './FinalMark'
import { StatButton } from './StatButton'

type Props = ExplainProps & {
  onOpenGraduation: () => void
  onOpenDeadlines?: () => void
  onOpenDegree: () => void
}

/** Shows the two figures that count for this course, and the credits. */
export function StatHero({ onExplain, onOpenGraduation, onOpenDeadlines, onOpenDegree }: Props) {
  const { t } = useTranslation()
  const exams = useRecord((state) => state.exams)
  const plan = useRecord((state) => state.plan)
  const required = useRecord((state) => state.profile.requiredCredits)
  const stats = statsOf(exams)
  return (
    <Hero>
      {plan.finished && <FinalMark finish={plan.finished} onOpen={onOpenDegree} />}
      <View style={surfaces.wrappingRow}>
        {heroFields(plan).map((field) => (
          <StatButton key={field} {...statProps(t, stats, field, onExplain)} inHero />
        ))}
        {hasOwnRules(plan) && (
          <StatButton
            testID="card-start"
            label={t('graduation.start')}
            text={figureText(t, currentMark(exams, plan)?.start)}
            inHero
            onPress={onOpenGraduation}
          />
        )}
      </View>
      {required !== null && (
        <CreditsBar earned={stats.totalCredits} required={required} onOpen={onOpenDeadlines} />
      )}
    </Hero>
  )
}
