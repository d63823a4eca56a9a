import { fireEvent, render, screen } from '@testing-library/react-native'
import '@/languages/i18n'
import { Platform, TurboModuleRegistry } from 'react-native'
import { DateInput } from '../DateInput'

test('an empty date says so, and a tap starts from today', async () => {
  const today = new Date(2025, 2, 10, 12)
  jest.useFakeTimers({ now: today })
  const androidDialog = TurboModuleRegistry.getEnforcing('RNCDatePicker')
  const onChange = jest.fn()
  render(<DateInput field="date" label="Date" value="" latestDay="2025-03-11" onChangeText={onChange} />)
  fireEvent.press(screen.getByRole('button', { name: 'Date, No date' }))
  if (Platform.OS === 'ios') expect(onChange).toHaveBeenCalledWith('2025-03-10')
  else expect(androidDialog.open).toHaveBeenCalledWith(expect.objectContaining({ value: today.getTime() }))
})
