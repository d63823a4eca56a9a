// Drives the whole app as a phone would. Only the native halves are mocked, so the libraries' own JavaScript runs.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { BackHandler, Platform, View } from 'react-native'
import { App, prepareApp } from '@/App'
import { recordStore } from '@/store/record'
import { threeExams } from './builders'
import { files } from './memoryFiles'

jest.mock('expo-splash-screen')
jest.mock('expo-localization', () => jest.requireActual('./deviceLanguage'))

export const onAndroid = Platform.OS === 'android'

export const wait = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

export const stored = async (key = 'exams:v1') => JSON.parse(await AsyncStorage.getItem(key))
export const storedNames = async () => (await stored()).map((exam) => exam.name)

export async function fire(element, event, nativeEvent = {}) {
  fireEvent(element, event, { nativeEvent })
  await wait()
}

export async function tap(...testIds) {
  for (const testId of testIds) await fire(screen.getByTestId(testId), 'press')
}

export async function type(field, text) {
  fireEvent.changeText(screen.getByTestId(`field-${field}`), text)
  await wait()
}

export const row = (name) => screen.getByRole('button', { name: new RegExp(`^${name},`) })

export async function chooseFromMenu(item) {
  await tap('tab-exams', 'exams-menu', `menu-${item}`)
  await wait(100)
}

let backListeners

/** As BackHandler.android.js: the latest listener first, until one returns true. False means that the app closes. */
export async function pressBack() {
  const taken = await act(async () => [...backListeners].reverse().some((listener) => listener()))
  await wait(1000)
  return taken
}

export async function restart() {
  screen.unmount()
  await launch()
}

async function launch() {
  recordStore.setState(recordStore.getInitialState())
  await prepareApp()
  render(<App />)
  await wait(500)
}

/** Starts each test of the file on Home, with three exams and the clock at noon on 10 March 2025. */
export function startOnThreeExams() {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2025, 2, 10, 12) })
    jest.clearAllMocks()
    backListeners = new Set()
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      backListeners.add(listener)
      return { remove: () => backListeners.delete(listener) }
    })
    // The preset's own mock never answers, and the menu opens only once it knows where.
    View.prototype.measureInWindow.mockImplementation((answer) => answer(330, 50, 44, 44))
    files.disk.clear()
    files.failsAt = () => false
    await AsyncStorage.clear()
    await AsyncStorage.setItem('exams:v1', JSON.stringify(threeExams()))
    await launch()
  })
}
