import { useTranslation } from 'react-i18next'
import { DateInput, type DateInputProps } from '@/components/form/DateInput'
import { Field, FieldError } from '@/components/form/Field'
import { FormInput, type FormInputProps, rangeProps } from '@/components/form/FormInput'
import { RadioGroup } from '@/components/form/RadioGroup'
import { Cell, WrappingRow } from '@/components/layout/Boxes'
import { CREDITS_RANGE } from '@/domain/exams/exam'
import { space } from '@/theme'

const COMMON_CREDITS = ['3', '6', '9', '12']

type Props = Omit<FormInputProps, 'label'> & {
  onChangeText: (text: string) => void
  date?: DateInputProps
  /** Set it while something else offers to fill in the credits. */
  hidesUsual?: boolean
  onChosen?: () => void
}

export function CreditsField({ date, hidesUsual, onChosen, ...input }: Props) {
  const { t } = useTranslation()
  const label = t('form.credits')
  const isEmpty = input.value === ''

  function choose(credits: string) {
    input.onChangeText(credits)
    onChosen?.()
  }

  return (
    <Field field={input.field} error={input.error}>
      <WrappingRow>
        <Cell width={80}>
          <Field field="creditsInput" label={label}>
            {/* The name may just have filled in the credits, and typing should replace them. */}
            <FormInput {...input} {...rangeProps(CREDITS_RANGE)} label={label} selectTextOnFocus={!isEmpty} />
          </Field>
        </Cell>
        {date && (
          <Cell width={170}>
            <Field field={date.field} label={date.label}>
              <DateInput {...date} />
            </Field>
          </Cell>
        )}
      </WrappingRow>
      {date && <FieldError field={date.field} error={date.error} />}
      {isEmpty && !hidesUsual && (
        <RadioGroup
          label={label}
          values={COMMON_CREDITS}
          labelOf={String}
          idOf={(credits) => `credits-${credits}`}
          spokenOf={(credits) => t('common.credits', { count: Number(credits) })}
          preventDoubleTap
          onChoose={choose}
          style={{ marginTop: space.tight }}
        />
      )}
    </Field>
  )
}
