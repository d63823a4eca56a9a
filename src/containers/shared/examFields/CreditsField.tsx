import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Field } from '@/components/form/Field'
import type { FormInputProps } from '@/components/form/FormInput'
import { RadioGroup } from '@/components/form/RadioGroup'
import { RangeInput } from '@/components/form/RangeInput'
import { surfaces } from '@/components/layout/surfaces'
import { CREDITS_RANGE } from '@/domain/exams/exam'
import { readWholeNumber } from '@/domain/text'
import { space } from '@/theme'

const COMMON_CREDITS = [3, 6, 9, 12]

type Props = Omit<FormInputProps, 'label'> & { value: string; onChoose: (credits: number) => void }

export function CreditsField({ onChoose, ...input }: Props) {
  const { t } = useTranslation()
  const label = t('form.credits')
  return (
    <Field field={input.field} label={label} error={input.error}>
      <View style={[surfaces.wrappingRow, styles.row]}>
        {/* The name may just have filled in the credits, and typing should replace them. */}
        <RangeInput {...input} label={label} range={CREDITS_RANGE} selectTextOnFocus={input.value !== ''} />
        <RadioGroup
          label={label}
          choices={COMMON_CREDITS.map((count) => ({
            value: count,
            label: String(count),
            spoken: t('common.credits', { count }),
            testID: `credits-${count}`
          }))}
          selected={readWholeNumber(input.value)}
          preventDoubleTap
          onChoose={onChoose}
          style={surfaces.growing}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { gap: space.small }
})
