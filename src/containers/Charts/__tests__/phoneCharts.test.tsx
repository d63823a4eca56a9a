import { NavigationContainer, NavigationContext } from '@react-navigation/native'
import { fireEvent, render, screen } from '@testing-library/react-native'
import '@/languages/i18n'
import { threeExams } from '@/__tests__/support/builders'
import { recordStore } from '@/store/record'
import { Charts } from '..'

const exams = threeExams()
const navigation = { navigate: jest.fn(), isFocused: () => true, addListener: () => () => undefined }
const plot = () => screen.getByRole('adjustable')
const swipe = (actionName) => fireEvent(plot(), 'accessibilityAction', { nativeEvent: { actionName } })
const press = (element) => fireEvent.press(element, { nativeEvent: {} })
const finger = (name, x) =>
  fireEvent(plot(), name, { nativeEvent: { pageX: x + 37, pageY: 400, locationX: x, locationY: 90 } })

beforeEach(() => {
  navigation.navigate.mockClear()
  recordStore.setState({ exams })
  render(
    <NavigationContext value={navigation}>
      <Charts />
    </NavigationContext>,
    { wrapper: NavigationContainer }
  )
})

test('a screen reader steps along a line, and opens the exam there', () => {
  expect(plot()).toHaveAccessibilityValue({
    text: 'Fisica I, 14 Jun 2024 · 6 credits, 24. Weighted mean: 27.60 (−2.40)'
  })
  swipe('decrement')
  expect(plot()).toHaveAccessibilityValue({
    text: 'Analisi I, 12 Feb 2024 · 9 credits, 30L. Weighted mean: 30.00'
  })
  press(screen.getByTestId('chart-point'))
  expect(navigation.navigate).toHaveBeenCalledWith('ExamForm', { examId: exams[0].id })
})

test('a screen reader steps through the bars, and opens one of their exams', () => {
  press(screen.getByTestId('chart-3'))
  expect(plot()).toHaveAccessibilityValue({ text: 'No bar chosen' })
  swipe('increment')
  swipe('increment')
  expect(plot()).toHaveAccessibilityValue({ text: 'Course year 2: 1 exam' })
  press(screen.getByTestId('chart-exam'))
  expect(navigation.navigate).toHaveBeenCalledWith('ExamForm', { examId: exams[2].id })
})

test('a line answers as the finger lands, and a bar only once it lifts', () => {
  finger('responderGrant', 30)
  expect(screen.getByTestId('chart-value')).toHaveTextContent('30.00')
  press(screen.getByTestId('chart-3'))
  finger('responderGrant', 30)
  expect(screen.queryByTestId('chart-exams')).toBeNull()
  finger('responderRelease', 30)
  expect(screen.getAllByTestId('chart-exam')).toHaveLength(2)
})
