import DateTimePicker, { type IOSNativeProps } from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../basics/Button'

type Props = { picker: IOSNativeProps; onConfirm: (date: Date) => void }

/** Shows iOS's calendar, which has no button of its own to confirm a day. */
export function IosCalendar({ picker, onConfirm }: Props) {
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
        style={{ alignSelf: 'center' }}
      />
      <Button testID="date-confirm" label={t('form.useDate')} onPress={() => onConfirm(date)} />
    </>
  )
}
