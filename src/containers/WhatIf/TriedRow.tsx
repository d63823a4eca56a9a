import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FieldError } from '@/components/form/Field'
import { Toggle } from '@/components/form/Toggle'
import { Card, Cell, Row, surfaces } from '@/components/layout/Boxes'
import { GradeStepper } from '@/containers/shared/examFields/GradeStepper'
import { NameAndDetails } from '@/containers/shared/exams/ExamSummary'
import { GRADE_RANGE } from '@/domain/exams/exam'
import { allowsLode } from '@/domain/exams/examDraft'
import { statsOf } from '@/domain/exams/statistics'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import { useRecord } from '@/store/record'
import { space } from '@/theme'
import { useTriedGrade } from './useTriedGrade'

export function TriedRow({ exam }: { exam: PlannedExam }) {
  const { t } = useTranslation()
  const { draft, change, isInvalid, onBlur } = useTriedGrade(exam)
  const mean = useRecord((state) => statsOf(state.exams).weightedMean)
  const input = {
    field: `tried-${exam.id}`,
    error: isInvalid ? t('form.errors.grade', GRADE_RANGE) : undefined
  }
  return (
    <Card testID="what-if-row" role="group" aria-label={exam.name} gap="none" style={styles.card}>
      <Row gap="tight" style={surfaces.trailing}>
        <Cell width={120}>
          <NameAndDetails name={exam.name} details={t('common.credits', { count: exam.credits })} />
        </Cell>
        <GradeStepper
          {...input}
          testID="field-grade"
          start={mean === null ? undefined : Math.round(mean / 100)}
          label={t('whatIf.grade', { name: exam.name })}
          value={draft.grade}
          onChangeText={(grade) => change({ grade })}
          onBlur={onBlur}
        />
      </Row>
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
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.medium },
  lode: { alignSelf: 'flex-end', marginBottom: -space.small }
})
