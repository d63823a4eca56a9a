import { act, screen } from '@testing-library/react-native'
import { PanGestureHandler } from 'react-native-gesture-handler'
import { record } from '@/store/record'
import { aDeadline, aPlannedExam } from './support/builders'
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
const canSwipeBack = () => screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled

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
  await tap('tab-exams', 'add-exam')
  await wait(1000)
  expect(canSwipeBack()).toBe(!onAndroid)
  await type('name', 'Chimica')
  expect(canSwipeBack()).toBe(false)
  await type('name', '')
  expect(canSwipeBack()).toBe(!onAndroid)
})

describe('with a sitting and a deadline', () => {
  beforeEach(() =>
    act(async () => {
      await record.addPlanned(aPlannedExam({ date: '2025-03-07' }))
      await record.addDeadline(aDeadline())
    })
  )

  test.each([
    [
      'exam to take',
      ['tab-exams', 'exams-to-take', 'edit-planned'],
      () => type('name', 'Reti'),
      'edit-planned'
    ],
    [
      'outcome',
      ['next-sitting'],
      () => tap('outcome-refused').then(() => type('grade', '21')),
      'next-sitting'
    ],
    ['deadline', ['open-deadlines', 'edit-deadline'], () => type('credits', '25'), 'edit-deadline'],
    ['final mark', ['tab-profile', 'profile-degrees', 'degree-edit'], () => type('mark', '99'), 'degree-edit']
  ])('Back on a changed %s asks, and then leads to where it was opened', async (_, taps, change, opener) => {
    await tap(...taps)
    await wait(1000)
    await change()
    expect([screen.queryByTestId(opener), canSwipeBack()]).toEqual([null, false])
    await pressBack()
    await tap('confirm-accept')
    await wait(1000)
    expect(screen.getByTestId(opener)).toBeOnTheScreen()
  })

  test('Back closes the deadlines', async () => {
    await tap('open-deadlines')
    expect(screen.queryByTestId('tab-home')).toBeNull()
    await pressBack()
    expectTab('home')
  })
})

test('Back closes the list of degrees, and never returns to a page of another degree', async () => {
  await tap('tab-profile', 'degree-new', 'field-newDegree', 'newDegree-master', 'save-degree')
  await wait(1000)
  await tap('degree-switch')
  expect(screen.getAllByTestId('degree-row')).toHaveLength(2)
  await pressBack()
  expect(screen.getByTestId('stat-takenCount')).toHaveTextContent('0')

  await tap('degree-switch')
  await fire(screen.getAllByTestId('degree-row')[0], 'press')
  await wait(1000)
  expect(screen.getByTestId('stat-takenCount')).toHaveTextContent('3')
  expect(await pressBack()).toBe(false)
})
