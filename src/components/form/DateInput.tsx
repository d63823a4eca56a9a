import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { type CalendarDay, dayAfter, dayOf, EARLIEST_DAY, noonOf } from '@/domain/calendarDay'
import { useToday } from '@/hooks/useToday'
import { dayText } from '@/languages/dates'
import { colors, sizes } from '@/theme'
import { AppText } from '../basics/AppText'
import { Icon } from '../basics/Icon'
import { Tappable } from '../basics/Tappable'
import { Sheet } from '../overlays/Sheet'
import type { FieldProps } from './Field'
import { inputStyles } from './Input'
import { IosCalendar } from './IosCalendar'

export type DateInputProps = FieldProps & {
  value: CalendarDay
  earliestDay?: CalendarDay
  /** It is tomorrow, unless it is given. */
  latestDay?: CalendarDay
  onChangeText: (day: CalendarDay) => void
  onBlur: () => void
}

/** Uses the system's date picker: a dialog on Android, and on iOS the compact control or, while empty, a calendar. */
export function DateInput(props: DateInputProps) {
  const { field, label, value: day, earliestDay = EARLIEST_DAY, onChangeText: onChange } = props
  const { t } = useTranslation()
  const [isChoosing, setIsChoosing] = useState(false)
  const testID = `field-${field}`
  const today = useToday()
  const latestDay = props.latestDay ?? dayAfter(today)
  const shownDay = day || (today < earliestDay ? earliestDay : today)
  const picker = {
    mode: 'date' as const,
    value: noonOf(shownDay),
    // A picker moves a day that is out of its range without reporting it, and would show one that the form does not hold.
    minimumDate: new Date(noonOf(shownDay < earliestDay ? shownDay : earliestDay).setHours(0)),
    maximumDate: new Date(noonOf(shownDay > latestDay ? shownDay : latestDay).setHours(23, 59, 59)),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date))
  }
  const iosPicker = {
    ...picker,
    locale: t('locale'),
    themeVariant: 'light' as const,
    accentColor: colors.primary
  }

  // iOS's compact control cannot be empty, so it appears once there is a day.
  if (Platform.OS === 'ios' && day) {
    return (
      <DateTimePicker
        {...iosPicker}
        testID={testID}
        accessibilityLabel={label}
        display="compact"
        style={styles.compact}
      />
    )
  }

  function open() {
    Keyboard.dismiss()
    if (Platform.OS === 'ios') setIsChoosing(true)
    else DateTimePickerAndroid.open(picker)
  }

  function confirm(date: Date) {
    setIsChoosing(false)
    onChange(dayOf(date))
  }

  const text = day ? dayText(t, day) : t('form.noDate')

  return (
    <>
      <Tappable
        testID={testID}
        aria-label={`${label}, ${text}`}
        onPress={open}
        style={[inputStyles.box, inputStyles.button]}
      >
        <AppText font="input">{text}</AppText>
        <Icon name="calendar-outline" />
      </Tappable>
      {isChoosing && (
        <Sheet title={label} onClose={() => setIsChoosing(false)}>
          <IosCalendar picker={iosPicker} onConfirm={confirm} />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: sizes.touch }
})
