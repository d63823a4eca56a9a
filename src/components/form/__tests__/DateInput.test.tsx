import { act, fireEvent, render, screen } from '@testing-library/react-native'
import '@/languages/i18n'
import { Platform, TurboModuleRegistry } from 'react-native'
import { AppFrame } from '../../layout/AppFrame'
import { Dialog } from '../../overlays/Dialog'
import { OptionalDateField } from '../DateField'

const androidDialog = TurboModuleRegistry.getEnforcing('RNCDatePicker')
const onAndroid = Platform.OS === 'android'
const onChange = jest.fn()
const press = (element) => act(async () => fireEvent.press(element, { nativeEvent: {} }))

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2025, 2, 10, 9) })
  onChange.mockClear()
  androidDialog.open.mockResolvedValue({ action: 'dismissedAction' })
})

/** Taps an empty date inside a dialog, as a refusal has it, and returns what the native picker was given. */
async function openPicker(after?) {
  render(
    <AppFrame>
      <Dialog onDismiss={jest.fn()}>
        <OptionalDateField field="next" label="Next" value="" after={after} onChangeText={onChange} />
      </Dialog>
    </AppFrame>
  )
  await press(screen.getByRole('button', { name: 'Next, No date' }))
  if (onAndroid) return androidDialog.open.mock.lastCall[0]
  const { date: value, minimumDate } = screen.getByTestId('date-calendar').props
  return { value, minimumDate }
}

test('a tap on an empty date opens a calendar on today, and closing that enters nothing', async () => {
  expect((await openPicker()).value).toBe(new Date(2025, 2, 10, 12).getTime())
  if (!onAndroid) await press(screen.getByTestId('close-sheet'))
  expect(screen.queryByTestId('date-calendar')).toBeNull()
  expect(onChange).not.toHaveBeenCalled()
})

test('the calendar for the sitting after today’s starts tomorrow', async () => {
  expect(await openPicker('2025-03-10')).toMatchObject({
    value: new Date(2025, 2, 11, 12).getTime(),
    minimumDate: new Date(2025, 2, 11).getTime()
  })
})

test('the chosen day is entered once it is confirmed', async () => {
  const timestamp = new Date(2025, 5, 20, 12).getTime()
  androidDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp })
  await openPicker()
  if (!onAndroid) {
    fireEvent(screen.getByTestId('date-calendar'), 'change', { nativeEvent: { timestamp } })
    expect(onChange).not.toHaveBeenCalled()
    await press(screen.getByTestId('date-confirm'))
  }
  expect(onChange.mock.calls).toEqual([['2025-06-20']])
})
