import { screen } from '@testing-library/react-native'
import { TextInput, TurboModuleRegistry } from 'react-native'
import { fire, onAndroid, row, startOnThreeExams, stored, tap, wait } from './support/phone'

const androidDialog = TurboModuleRegistry.getEnforcing('RNCDatePicker')

startOnThreeExams()
beforeEach(async () => {
  await tap('tab-exams')
  await fire(row('Fisica I'), 'press')
})

/** Chooses a moment, or dismisses the picker. Returns what the native picker was given. */
async function answerPicker(date?) {
  const timestamp = date?.getTime()
  if (onAndroid) {
    androidDialog.open.mockResolvedValue({ action: date ? 'dateSetAction' : 'dismissedAction', timestamp })
    await tap('field-date')
    return androidDialog.open.mock.lastCall[0]
  }
  const picker = screen.getByTestId('field-date')
  const { date: value, minimumDate, maximumDate } = picker.props
  await fire(picker, date ? 'change' : 'pickerDismiss', { timestamp })
  return { value, minimumDate, maximumDate }
}

async function savedDate() {
  await tap('save-exam')
  return (await stored())[1].date
}

test('the picker opens on the exam’s day, and reaches from 1950 to the end of tomorrow', async () => {
  expect(await answerPicker()).toMatchObject({
    value: new Date(2024, 5, 14, 12).getTime(),
    minimumDate: new Date(1950, 0, 1).getTime(),
    maximumDate: new Date(2025, 2, 11, 23, 59, 59).getTime()
  })
})

test.each([
  ['just after midnight', new Date(2025, 1, 20, 0, 15), '2025-02-20'],
  ['at the limit', new Date(2025, 2, 11, 23, 45), '2025-03-11']
])('a moment %s is stored as its local day', async (_, date, day) => {
  await answerPicker(date)
  expect(await savedDate()).toBe(day)
})

test('dismissing the picker keeps the day that was chosen before', async () => {
  await answerPicker(new Date(2025, 0, 7, 12))
  await answerPicker()
  expect(await savedDate()).toBe('2025-01-07')
})

test('a day past the limit is refused, should a picker let it through', async () => {
  await answerPicker(new Date(2025, 2, 12, 0, 15))
  expect(await savedDate()).toBe('2024-06-14')
  expect(screen.getByTestId('error-date')).toBeOnTheScreen()
})

test('the picker reaches a stored day that is ahead of the clock', async () => {
  await tap('go-back')
  await wait(1000)
  jest.setSystemTime(new Date(2024, 0, 1, 12))
  await fire(row('Fisica I'), 'press')
  expect((await answerPicker()).maximumDate).toBe(new Date(2024, 5, 14, 23, 59, 59).getTime())
})

test('a final mark and its day that are both wrong lead to the mark first', async () => {
  await tap('go-back')
  await wait(1000)
  await tap('tab-profile', 'profile-degrees', 'degree-edit')
  await answerPicker(new Date(2025, 2, 12, 12))
  TextInput.prototype.focus.mockClear()
  await tap('save-finish')
  expect(screen.getByTestId('error-date')).toBeOnTheScreen()
  expect(TextInput.prototype.focus.mock.contexts.at(-1)?.props.testID).toBe('field-mark')
})
