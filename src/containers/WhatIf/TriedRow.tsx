import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { FieldError } from '@/components/form/Field'
import { Toggle } from '@/components/form/Toggle'
import { surfaces } from '@/components/layout/surfaces'
import { GradeStepper } from '@/containers/shared/examFields/GradeStepper'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { allowsLode } from '@/domain/exams/examDraft'
import { statsOf } from '@/domain/exams/statistics'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { amountText } from '@/languages/graduationText'
import { useRecord } from '@/store/record'
import { space, useTextWidth } from '@/theme'
import { useTriedGrade } from './useTriedGrade'

export function TriedRow({ exam }: { exam: PlannedExam }) {
  const { t } = useTranslation()
  const { draft, change, isInvalid, onBlur } = useTriedGrade(exam)
  const mean = useRecord((state) => statsOf(state.exams).weightedMean)
  // On the narrowest phones the stepper goes under the name, whose long words would otherwise break.
  const flexBasis = useTextWidth(120)
  const input = {
    field: `tried-${exam.id}`,
    error: isInvalid ? t('form.errors.grade', GRADE_RANGE) : undefined
  }
  return (
    <View testID="what-if-row" role="group" aria-label={exam.name} style={[surfaces.card, styles.card]}>
      <View style={[surfaces.wrappingRow, styles.row]}>
        <View style={[styles.name, { flexBasis }]}>
          <AppText font="rowTitle">{exam.name}</AppText>
          <AppText font="meta" color="textSecondary">
            {amountText(t, 'credits', exam.credits)}
          </AppText>
        </View>
        <GradeStepper
          {...input}
          testID="field-grade"
          start={mean === null ? undefined : Math.round(mean / 100)}
          label={t('whatIf.grade', { name: exam.name })}
          value={draft.grade}
          onChangeText={(grade) => change({ grade })}
          onBlur={onBlur}
        />
      </View>
      <FieldError {...input} />
      {allowsLode(draft) && (
        <View style={styles.lode}>
          <Toggle
            testID="field-lode"
            label={t('form.lode')}
            on={draft.lode}
            onChange={(lode) => change({ lode })}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.medium },
  row: { alignItems: 'center', justifyContent: 'flex-end', columnGap: space.tight },
  name: { flexGrow: 1, flexShrink: 1, gap: 2 },
  lode: { alignSelf: 'flex-end', marginBottom: -space.small }
})
