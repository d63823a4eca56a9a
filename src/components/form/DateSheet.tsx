import DateTimePicker, { type IOSNativeProps } from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../basics/Button'
import { Sheet } from '../overlays/Sheet'

type CalendarProps = { picker: IOSNativeProps; onConfirm: (date: Date) => void }

/** Shows iOS's calendar, which has no button of its own to confirm a day. */
export function DateSheet({
  title,
  onClose,
  ...calendar
}: CalendarProps & { title: string; onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar {...calendar} />
    </Sheet>
  )
}

function Calendar({ picker, onConfirm }: CalendarProps) {
  const { t } = useTranslation()
  const [date, setDate] = useState(picker.value)
  return (
    <>
      <DateTimePicker
        {...picker}
        testID="date-calendar"
        display="inline"
        value={date}
        onValueChange={(_event, chosen) => setDate(chosen)}
        style={styles.calendar}
      />
      <Button testID="date-confirm" label={t('form.useDate')} onPress={() => onConfirm(date)} />
    </>
  )
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' }
})
