import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, BackHandler, StatusBar } from 'react-native'
import { App, prepareApp } from '@/App'
import { useRecord } from '@/store/record'
import { threeExams } from './support/builders'

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }))
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  useLocales: () => [{ languageCode: 'en' }]
}))
jest.mock('expo-splash-screen')

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))
const storedNames = async () => JSON.parse(await AsyncStorage.getItem('exams:v1')).map((exam) => exam.name)

async function tap(testId) {
  fireEvent.press(screen.getByTestId(testId), { nativeEvent: {} })
  await wait(10)
}

async function type(field, text) {
  fireEvent.changeText(screen.getByTestId(`field-${field}`), text)
  await wait(10)
}

async function askToDeleteFisica() {
  const row = screen.getByRole('button', { name: 'Fisica I, 14 Jun 2024 · 6 credits, 24' })
  expect(row.props.accessibilityActions).toEqual([{ name: 'delete', label: 'Delete' }])
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  await wait(10)
}

let backListeners
const pressBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()))

beforeEach(async () => {
  jest.useFakeTimers()
  backListeners = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener)
    return { remove: () => backListeners.delete(listener) }
  })
  useRecord.setState(useRecord.getInitialState())
  await AsyncStorage.setItem('exams:v1', JSON.stringify(threeExams()))
  await prepareApp()
  render(<App />)
  await wait(100)
})

test('an exam is added, and errors and the new mean are announced', async () => {
  await tap('tab-exams')
  await tap('add-exam')
  await type('name', 'Chimica')
  await tap('credits-6')
  await tap('save-exam')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a whole grade from 18 to 30.'
  )
  await type('grade', '28')
  await tap('save-exam')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Exam saved. Weighted mean: 27.71'
  )
  expect(await storedNames()).toEqual(['Analisi I', 'Fisica I', 'Inglese B2', 'Chimica'])
})

test('the system’s Back asks before leaving a changed form', async () => {
  await tap('tab-exams')
  await tap('add-exam')
  await type('name', 'Chimica')
  await pressBack()
  await wait(10)
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('the system’s Back closes the confirmation and deletes nothing', async () => {
  await tap('tab-exams')
  await askToDeleteFisica()
  expect(screen.getByText('Delete this exam?')).toBeOnTheScreen()
  expect(screen.queryByTestId('exam-search')).toBeNull()
  await pressBack()
  expect(screen.queryByText('Delete this exam?')).toBeNull()
  expect(await storedNames()).toHaveLength(3)
})

test.each([
  [false, 8],
  [true, 30]
])('with a screen reader %s, Undo lasts %i seconds', async (screenReaderOn, seconds) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(screenReaderOn)
  await tap('tab-exams')
  await askToDeleteFisica()
  await tap('confirm-accept')
  expect(await storedNames()).toEqual(['Analisi I', 'Inglese B2'])
  await wait(seconds * 1000 - 100)
  expect(screen.getByTestId('undo-delete')).toBeOnTheScreen()
  await wait(200)
  expect(screen.queryByTestId('undo-delete')).toBeNull()
})

test('every tab draws, under a status bar that is light only on Home', async () => {
  const barStyle = () => screen.UNSAFE_getByType(StatusBar).props.barStyle
  expect(barStyle()).toBe('light-content')
  for (const [tab, content] of [
    ['charts', 'chart-plot'],
    ['profile', 'save-profile']
  ]) {
    await tap(`tab-${tab}`)
    expect([!!screen.queryByTestId(content), barStyle()]).toEqual([true, 'dark-content'])
  }
})
