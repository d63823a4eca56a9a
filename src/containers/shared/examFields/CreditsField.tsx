import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { DateInput } from '@/components/form/DateInput'
import type { DateInputProps } from '@/components/form/dateInputProps'
import { Field, FieldError } from '@/components/form/Field'
import { FormInput, type FormInputProps } from '@/components/form/FormInput'
import { RadioGroup } from '@/components/form/RadioGroup'
import { surfaces } from '@/components/layout/surfaces'
import { CREDITS_RANGE } from '@/domain/exams/exam'
import { space, useTextWidth } from '@/theme'

const COMMON_CREDITS = [3, 6, 9, 12]

type Props = Omit<FormInputProps, 'label'> & {
  value: string
  /** This field shares the row. */
  date?: DateInputProps
  /** It is absent while something else offers to fill in the credits. */
  onChoose?: (credits: number) => void
}

/** Shows the credits, with the usual values under them while they are empty. Errors take the width of the row. */
export function CreditsField({ date, onChoose, ...input }: Props) {
  const { t } = useTranslation()
  const label = t('form.credits')
  const [narrow, wide] = [useTextWidth(80), useTextWidth(170)]
  return (
    <Field field={input.field} error={input.error}>
      <View style={surfaces.wrappingRow}>
        <Field field="creditsInput" label={label} style={[styles.column, { flexBasis: narrow }]}>
          <FormInput
            {...input}
            label={label}
            inputMode="numeric"
            placeholder={`${CREDITS_RANGE.min}–${CREDITS_RANGE.max}`}
            // The name may just have filled in the credits, and typing should replace them.
            selectTextOnFocus={input.value !== ''}
          />
        </Field>
        {date && (
          <Field field={date.field} label={date.label} style={[styles.column, { flexBasis: wide }]}>
            <DateInput {...date} />
          </Field>
        )}
      </View>
      {date && <FieldError field={date.field} error={date.error} />}
      {onChoose && input.value === '' && (
        <RadioGroup
          label={label}
          choices={COMMON_CREDITS.map((count) => ({
            value: count,
            label: String(count),
            spoken: t('common.credits', { count }),
            testID: `credits-${count}`
          }))}
          selected={null}
          preventDoubleTap
          onChoose={onChoose}
          style={styles.usual}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  usual: { marginTop: space.tight }
})
