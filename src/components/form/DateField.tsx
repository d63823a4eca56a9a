import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { type CalendarDay, dayAfter, isCalendarDay, LAST_DAY } from '@/domain/calendarDay'
import { IconButton } from '../basics/Button'
import { Row, surfaces } from '../layout/Boxes'
import { DateInput, type DateInputProps } from './DateInput'
import { Field } from './Field'

export const DateField = (input: DateInputProps) => (
  <Field {...input}>
    <DateInput {...input} />
  </Field>
)

type Props = Omit<DateInputProps, 'earliestDay' | 'latestDay'> & {
  after?: CalendarDay | null
}

/** Takes a day that may lie ahead, or be left out. The system's pickers cannot be emptied, so it has a button for that. */
export function OptionalDateField({ after, ...input }: Props) {
  const { t } = useTranslation()
  // Only a new input forgets a half-typed date, which is no value of the browser's.
  const [clearings, setClearings] = useState(0)
  const earliestDay = isCalendarDay(after) ? dayAfter(after) : undefined

  function clear() {
    setClearings(clearings + 1)
    input.onChangeText('')
  }

  return (
    <Field {...input}>
      <Row gap="none">
        <View style={surfaces.fill}>
          <DateInput key={clearings} {...input} earliestDay={earliestDay} latestDay={LAST_DAY} />
        </View>
        {input.value !== '' && (
          <IconButton
            testID={`clear-${input.field}`}
            label={t('form.clearDate')}
            icon="close-circle"
            onPress={clear}
          />
        )}
      </Row>
    </Field>
  )
}
