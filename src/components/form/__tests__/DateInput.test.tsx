import { fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { Platform, TurboModuleRegistry } from 'react-native'
import { i18n } from '@/languages/i18n'
import { DateInput } from '../DateInput'

test('an empty date says so, and a tap starts from today', async () => {
  const today = new Date(2025, 2, 10, 12)
  jest.useFakeTimers({ now: today })
  const androidDialog = TurboModuleRegistry.getEnforcing('RNCDatePicker')
  const onChange = jest.fn()
  render(
    <I18nextProvider i18n={i18n}>
      <DateInput field="date" label="Date" day="" latestDay="2025-03-11" onChange={onChange} />
    </I18nextProvider>
  )
  fireEvent.press(screen.getByRole('button', { name: 'Date, No date' }))
  if (Platform.OS === 'ios') expect(onChange).toHaveBeenCalledWith('2025-03-10')
  else expect(androidDialog.open).toHaveBeenCalledWith(expect.objectContaining({ value: today.getTime() }))
})
