import { act, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'
import { PanGestureHandler } from 'react-native-gesture-handler'
import { chooseFromMenu, fire, onAndroid, row, startOnThreeExams, tap, type, wait } from './support/phone'

startOnThreeExams()

/** Pastes, or reports as a change, each text in turn, and goes on to the preview. */
async function paste(...texts) {
  await chooseFromMenu('paste')
  // A read-only field takes no `fireEvent`, but iOS can still report a change of it.
  for (const text of texts) await act(async () => screen.getByTestId('paste-text').props.onChangeText(text))
  await tap('paste-continue')
  await wait(1000)
}

test('a long paste is not replaced by its shown start', async () => {
  const text = `Esame;Voto;CFU${`\n${'Storia '.repeat(15)};28;6`.repeat(500)}`
  await paste(text, text.slice(0, 1000))
  expect(screen.getByTestId('import-waiting-count')).toHaveTextContent('500 waiting rows')
})

test('Done on the credits puts the keypad away', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  await paste('Esame;Voto\nChimica;28')
  dismiss.mockClear()
  await fire(screen.getByTestId('field-credits'), 'submitEditing')
  expect(dismiss).toHaveBeenCalled()
})

test('there is no back swipe while a row is open, or after one was mended', async () => {
  const canSwipeBack = () => screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled
  await paste('Esame;Data;Voto;CFU\nChimica;1/7/2024;28;6')
  await fire(row('Chimica'), 'press')
  expect(canSwipeBack()).toBe(false)
  await tap('save-exam')
  expect(canSwipeBack()).toBe(!onAndroid)

  await fire(row('Chimica'), 'press')
  await type('grade', '29')
  await tap('save-exam')
  expect(canSwipeBack()).toBe(false)
  await fire(row('Chimica'), 'press')
  expect(canSwipeBack()).toBe(false)
})
