import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RadioGroup } from '@/components/form/RadioGroup'
import { Field } from '@/components/form/Field'
import { surfaces } from '@/components/layout/surfaces'
import { CREDITS_RANGE } from '@/domain/exam'
import { readWholeNumber } from '@/domain/text'
import { space } from '@/theme'
import type { ExamDraftForm } from '../hooks/useExamForm'
import { RangeInput } from '@/components/form/RangeInput'

const COMMON_CREDITS = [3, 6, 9, 12]

export function CreditsField({ form }: { form: ExamDraftForm }) {
  const { t } = useTranslation()
  const field = { ...form.typed('credits'), label: t('form.credits') }
  const graded = form.draft.resultKind === 'grade'

  function choose(credits: number) {
    form.change({ credits: String(credits) })
    if (graded && form.draft.grade === '') form.focus.moveTo('grade')
  }

  return (
    <Field {...field}>
      <View style={[surfaces.wrappingRow, styles.row]}>
        <RangeInput {...field} range={CREDITS_RANGE} next={graded ? 'grade' : 'date'} />
        <RadioGroup
          label={field.label}
          choices={COMMON_CREDITS.map((count) => ({
            value: count,
            label: String(count),
            spoken: t('common.credits', { count }),
            testID: `credits-${count}`
          }))}
          selected={readWholeNumber(form.draft.credits)}
          onChoose={choose}
          style={surfaces.growing}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { gap: space.small }
})
