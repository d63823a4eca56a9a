import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { type CalendarDay, dayAfter, isCalendarDay, LAST_DAY } from '@/domain/calendarDay'
import { IconButton } from '../basics/IconButton'
import { surfaces } from '../layout/surfaces'
import { DateInput } from './DateInput'
import type { DateInputProps } from './dateInputProps'
import { Field } from './Field'

type Props = Omit<DateInputProps, 'earliestDay' | 'latestDay'> & {
  hint?: string
  /** The picker offers only the days after this one. */
  after?: CalendarDay | null
}

/** Takes a day that may lie ahead, or be left out. The system's pickers cannot be emptied, so it has a button for that. */
export function OptionalDateField({ hint, after, ...input }: Props) {
  const { t } = useTranslation()
  // Only a new input forgets a half-typed date, which is no value of the browser's.
  const [clearings, setClearings] = useState(0)

  function clear() {
    setClearings(clearings + 1)
    input.onChangeText('')
  }

  return (
    <Field field={input.field} label={input.label} error={input.error} hint={hint}>
      <View style={styles.row}>
        <View style={surfaces.fill}>
          <DateInput
            key={clearings}
            {...input}
            earliestDay={isCalendarDay(after) ? dayAfter(after) : undefined}
            latestDay={LAST_DAY}
          />
        </View>
        {input.value !== '' && (
          <IconButton
            testID={`clear-${input.field}`}
            label={t('form.clearDate')}
            icon="close-circle"
            color="textSecondary"
            size={20}
            preventDoubleTap
            onPress={clear}
          />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' }
})
