import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { dayOf, EARLIEST_DAY, noonOf } from '@/domain/calendarDay'
import { dayText } from '@/languages/dates'
import { colors, sizes } from '@/theme'
import { AppText } from '../basics/AppText'
import { Icon } from '../basics/Icon'
import { Tappable } from '../basics/Tappable'
import type { DateInputProps } from './dateInputProps'
import { inputStyles } from './Input'

/** The system's date picker: a dialog on Android, the compact control on iOS. */
export function DateInput({ field, label, value: day, latestDay, onChangeText: onChange }: DateInputProps) {
  const { t } = useTranslation()
  const testID = `field-${field}`
  const picker = {
    mode: 'date' as const,
    value: day ? noonOf(day) : new Date(),
    minimumDate: new Date(noonOf(EARLIEST_DAY).setHours(0)),
    maximumDate: new Date(noonOf(latestDay).setHours(23, 59, 59)),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date))
  }

  // iOS's control cannot be empty, so it appears once there is a day.
  if (Platform.OS === 'ios' && day) {
    return (
      <DateTimePicker
        {...picker}
        testID={testID}
        accessibilityLabel={label}
        display="compact"
        locale={t('locale')}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.compact}
      />
    )
  }

  function open() {
    Keyboard.dismiss()
    if (Platform.OS === 'ios') onChange(dayOf(picker.value))
    else DateTimePickerAndroid.open(picker)
  }

  const text = day ? dayText(t, day) : t('form.noDate')

  return (
    <Tappable
      testID={testID}
      aria-label={`${label}, ${text}`}
      onPress={open}
      style={[inputStyles.box, styles.row]}
    >
      <AppText font="input">{text}</AppText>
      <Icon name="calendar-outline" color="textSecondary" size={20} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: sizes.touch },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
