import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { FormBody } from '@/components/form/FormBody'
import { FieldFocus } from '@/hooks/fieldFocus'
import { colors } from '@/theme'
import { FigureDetails } from './components/FigureDetails'
import { ForecastHero } from './components/ForecastHero'
import { GoalCard } from './components/GoalCard'
import { type PlannedActions, PlannedExams } from './components/PlannedExams'
import { RulesCard } from './components/RulesCard'
import type { FigureName } from './figures'
import { useCredits } from './hooks/useCredits'

export function Graduation({ onOpenRules, ...actions }: PlannedActions & { onOpenRules: () => void }) {
  const { t } = useTranslation()
  const [focus] = useState(() => new FieldFocus())
  const [explained, setExplained] = useState<FigureName | null>(null)
  const gap = useCredits()?.gap ?? 0
  return (
    <View style={styles.page}>
      <FormBody focus={focus}>
        <ForecastHero onExplain={setExplained} />
        <AppText font="meta" color="textSecondary" centred>
          {gap > 0 && `${t('graduation.uncovered', { count: gap })}\n`}
          {t('home.tapHint')}
        </AppText>
        <RulesCard onOpen={onOpenRules} />
        <GoalCard onExplain={setExplained} />
        <PlannedExams {...actions} />
      </FormBody>
      {explained && <FigureDetails name={explained} onClose={() => setExplained(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page }
})
