import { screen } from '@testing-library/react-native'
import { PanGestureHandler } from 'react-native-gesture-handler'
import {
  fire,
  onAndroid,
  pressBack,
  row,
  startOnThreeExams,
  storedNames,
  tap,
  type,
  wait
} from './support/phone'

startOnThreeExams()

const expectTab = (tab) => expect(screen.getByTestId(`tab-${tab}`)).toBeSelected()
const question = () => screen.queryByText('Discard your changes?')

test('Back closes the menu, then goes to Home, then leaves the app', async () => {
  await tap('tab-exams', 'exams-menu')
  await wait(100)
  expect(screen.getByTestId('menu-export')).toBeOnTheScreen()
  await pressBack()
  expect(screen.queryByTestId('menu-export')).toBeNull()
  expectTab('exams')
  await pressBack()
  expectTab('home')
  expect(await pressBack()).toBe(false)
})

test('Back closes a confirmation, and deletes nothing', async () => {
  await tap('tab-exams')
  await fire(row('Fisica I'), 'longPress')
  expect(screen.getByText('Delete this exam?')).toBeOnTheScreen()
  await pressBack()
  expect(screen.queryByText('Delete this exam?')).toBeNull()
  expectTab('exams')
  expect(await storedNames()).toHaveLength(3)
})

test.each([
  ['form', ['tab-exams', 'add-exam'], 'name', 'exams'],
  ['profile', ['tab-profile'], 'firstName', 'home']
])(
  'Back on a changed %s asks, and a second Back keeps what was typed',
  async (_, taps, field, destination) => {
    await tap(...taps)
    await type(field, 'Chiara')
    await pressBack()
    expect(question()).toBeOnTheScreen()
    await pressBack()
    expect(question()).toBeNull()
    expect(screen.getByTestId(`field-${field}`)).toHaveDisplayValue('Chiara')

    await pressBack()
    await tap('confirm-accept')
    await wait(1000)
    expectTab(destination)
  }
)

test('only iOS has a back swipe, and not while the form is changed', async () => {
  const canSwipeBack = () => screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled
  await tap('tab-exams', 'add-exam')
  await wait(1000)
  expect(canSwipeBack()).toBe(!onAndroid)
  await type('name', 'Chimica')
  expect(canSwipeBack()).toBe(false)
  await type('name', '')
  expect(canSwipeBack()).toBe(!onAndroid)
})
