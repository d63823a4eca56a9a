import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { Platform } from 'react-native'
import { i18n } from '@/languages/i18n'
import { DateInput } from '../DateInput'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() }
}))

function openPicker(onChange?) {
  render(
    <I18nextProvider i18n={i18n}>
      <DateInput field="date" label="Date" day="2025-03-01" latestDay="2025-03-11" onChange={onChange} />
    </I18nextProvider>
  )
  if (Platform.OS === 'ios') return screen.getByTestId('field-date').props
  fireEvent.press(screen.getByRole('button', { name: 'Date, 1 Mar 2025' }))
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

test('the picker opens on the day, and reaches from 1950 to the end of the latest day', () => {
  expect(openPicker()).toMatchObject({
    value: new Date(2025, 2, 1, 12),
    minimumDate: new Date(1950, 0, 1),
    maximumDate: new Date(2025, 2, 11, 23, 59, 59)
  })
})

test('the local day is reported at either end of it', () => {
  const onChange = jest.fn()
  const { onValueChange } = openPicker(onChange)
  onValueChange({}, new Date(2025, 2, 10, 0, 15))
  onValueChange({}, new Date(2025, 2, 10, 23, 45))
  expect(onChange.mock.calls).toEqual([['2025-03-10'], ['2025-03-10']])
})
