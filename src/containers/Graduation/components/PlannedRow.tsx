import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Icon } from '@/components/basics/Icon'
import { IconButton } from '@/components/basics/IconButton'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { expectationText, ExpectedGrade } from '@/containers/shared/forecast/ExpectedGrade'
import { useForecast } from '@/containers/shared/forecast/useForecast'
import { useRecordedNote } from '@/containers/shared/forecast/useRecordedNote'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { PlannedExam } from '@/domain/graduation/plan'
import { amountText } from '@/languages/graduationText'
import { forecastSentence } from '@/languages/verdictText'
import { record } from '@/store/record'
import { space, useTextWidth } from '@/theme'

export type RowActions = { onEdit: (id: string) => void; onPassed: (id: string) => void }

export function PlannedRow({ exam, onEdit, onPassed }: RowActions & { exam: PlannedExam }) {
  const { t } = useTranslation()
  const [trying, setTrying] = useState(false)
  const flexBasis = useTextWidth(120)
  // A button's width does not follow its label, or choosing a grade would move the choices.
  const action = [styles.action, { flexBasis }]
  const { id, name, graded, grade, lode } = exam
  const recorded = useRecordedNote(name)
  const gradeLabel = graded && grade === null ? t('planned.tryGrade') : expectationText(t, exam)

  return (
    <View testID="planned-row" style={[surfaces.card, styles.row]}>
      <View style={[surfaces.wrappingRow, styles.heading]}>
        <Tappable
          testID="edit-planned"
          accessibilityHint={t('planned.editHint')}
          preventDoubleTap
          onPress={() => onEdit(id)}
          style={[styles.name, { flexBasis }]}
        >
          <AppText font="rowTitle">{name}</AppText>
          <View style={styles.credits}>
            <AppText font="meta" color="textSecondary">
              {amountText(t, 'credits', exam.credits)}
            </AppText>
            <Icon name="create-outline" color="primary" size={16} />
          </View>
        </Tappable>
        <IconButton
          testID="row-delete-planned"
          label={t('planned.delete', { name })}
          icon="trash-outline"
          color="textSecondary"
          size={20}
          preventDoubleTap
          onPress={() => withErrorToast(record.deletePlanned(id))}
        />
      </View>
      {recorded && (
        <AppText testID="also-recorded" font="meta" color="warning">
          {recorded}
        </AppText>
      )}
      <View style={[surfaces.wrappingRow, styles.actions]}>
        <Button
          testID="try-grade"
          look="tinted"
          icon={trying ? 'chevron-up' : 'chevron-down'}
          label={gradeLabel}
          aria-label={`${gradeLabel}: ${name}`}
          aria-expanded={trying}
          preventDoubleTap={false}
          onPress={() => setTrying(!trying)}
          style={action}
        />
        <Button
          testID="planned-passed"
          look="bare"
          label={t('planned.passed')}
          aria-label={`${t('planned.passed')}: ${name}`}
          onPress={() => onPassed(id)}
          style={action}
        />
      </View>
      {trying && (
        <>
          <ExpectedGrade
            graded={graded}
            grade={grade}
            lode={lode}
            onChoose={(chosen) => withErrorToast(record.editPlanned(id, chosen))}
          />
          <Outcome />
        </>
      )}
    </View>
  )
}

/** Repeats the page's first sentence, which has scrolled out of sight. */
function Outcome() {
  const { t } = useTranslation()
  const { plan, forecast } = useForecast()
  return (
    <AppText testID="tried-outcome" font="control" color="primary">
      {forecastSentence(t, forecast, plan)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  row: { gap: space.small, padding: space.medium, paddingTop: space.small },
  heading: { justifyContent: 'flex-end', gap: 0 },
  name: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2 },
  credits: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  actions: { gap: space.tight },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.tight }
})
