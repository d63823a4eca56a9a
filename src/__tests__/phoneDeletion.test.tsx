import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo, AppState } from 'react-native'
import { GestureDetector, State } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { fire, onAndroid, row, startOnThreeExams, storedNames, tap, wait } from './support/phone'

startOnThreeExams()
beforeEach(() => tap('tab-exams'))

async function swipe(name, translationX) {
  // A touch is offered to the views around its target from the outside in.
  const around = []
  for (let view = row(name); view; view = view.parent) if (typeof view.type === 'string') around.unshift(view)
  for (const { props } of around) props.onStartShouldSetResponderCapture?.({ nativeEvent: { touches: [] } })

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props
  act(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX }
    ])
  )
  await wait(500)
}

test('a swipe uncovers Delete for that row, and a short one springs back', async () => {
  await swipe('Fisica I', -20)
  expect(screen.queryByTestId('row-delete')).toBeNull()
  await swipe('Fisica I', -200)
  await tap('row-delete', 'confirm-accept')
  expect(await storedNames()).toEqual(['Analisi I', 'Inglese B2'])
})

test('a long press asks, and Undo brings the exam back', async () => {
  await fire(row('Analisi I'), 'longPress')
  await tap('confirm-accept')
  expect(await storedNames()).toEqual(['Fisica I', 'Inglese B2'])
  expect(screen.getByTestId('undo-bar')).toHaveTextContent(/Analisi I/)
  await tap('undo-delete')
  expect(await storedNames()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2'])
})

/** As AppState.js: the state changes, and then the listeners hear of it. iOS passes through "inactive". */
async function moveApp(to) {
  for (const state of onAndroid ? [to] : ['inactive', to]) {
    AppState.currentState = state
    const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change')
    await act(async () => listeners.forEach(([, listener]) => listener(state)))
  }
}

test('Undo’s time stands still in the background, and the rest of it runs afterwards', async () => {
  await fire(row('Fisica I'), 'longPress')
  await tap('confirm-accept')
  await wait(3000)
  await moveApp('background')
  await wait(60_000)
  await moveApp('active')
  await wait(4900)
  expect(screen.getByTestId('undo-delete')).toBeOnTheScreen()
  await wait(200)
  expect(screen.queryByTestId('undo-delete')).toBeNull()
})

test.each([
  ['stands still while the keyboard is open', true],
  ['runs once the keyboard has closed, though the search keeps the focus', false]
])('Undo’s time %s', async (_, isVisible) => {
  useKeyboardState.mockImplementation((select) => select({ isVisible }))
  await fire(row('Fisica I'), 'longPress')
  await tap('confirm-accept')
  await fire(screen.getByTestId('exam-search'), 'focus')
  await wait(9000)
  expect(screen.queryByTestId('undo-delete') !== null).toBe(isVisible)
  useKeyboardState.mockImplementation((select) => select({ isVisible: false }))
})

test.each([
  [false, 8],
  [true, 30]
])('with a screen reader %s, Undo lasts %i seconds', async (screenReaderOn, seconds) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(screenReaderOn)
  expect(row('Fisica I').props.accessibilityActions).toEqual([{ name: 'delete', label: 'Delete' }])
  await fire(row('Fisica I'), 'accessibilityAction', { actionName: 'delete' })
  await tap('confirm-accept')
  expect(await storedNames()).toEqual(['Analisi I', 'Inglese B2'])
  await wait(seconds * 1000 - 100)
  expect(screen.getByTestId('undo-delete')).toBeOnTheScreen()
  await wait(200)
  expect(screen.queryByTestId('undo-delete')).toBeNull()
})
