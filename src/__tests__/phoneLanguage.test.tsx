import { act, screen } from '@testing-library/react-native'
import { record } from '@/store/record'
import { aDeadline, aPlannedExam } from './support/builders'
import { useDevice } from './support/deviceLanguage'
import { restart, startOnThreeExams, tap, wait } from './support/phone'
import { aPlan } from './support/plans'

startOnThreeExams()

async function speak(languageCode) {
  act(() => useDevice.setState({ locales: [{ languageCode }] }))
  await wait()
}

afterEach(() => speak('en'))

/** Everything that is written or spoken, on the screens out of sight too. */
const wordsIn = (node) =>
  typeof node === 'string'
    ? [node]
    : [
        node.props.accessibilityLabel ?? node.props['aria-label'] ?? [],
        (node.children ?? []).flatMap(wordsIn)
      ].flat()

const allWords = () => [screen.toJSON()].flat().flatMap(wordsIn)

test.each([
  [['tab-exams', 'tab-charts', 'chart-5', 'tab-profile', 'tab-home', 'stat-weightedMean']],
  [['tab-charts', 'chart-6', 'tab-exams', 'add-exam', 'form-more', 'grade-up', 'save-exam']],
  [['open-graduation', 'graduation-start']],
  [['tab-exams', 'exams-to-take', 'open-what-if']],
  [['tab-profile', 'profile-deadlines', 'deadline-exams']],
  [['open-graduation', 'open-rules', 'more-rules']]
])('a live change of language gives every text as a start in that language does: %j', async (taps) => {
  const plan = aPlan({
    goal: 105,
    thesisPoints: 4.5,
    rules: { pointsPerLode: 0.5 },
    planned: [aPlannedExam({ grade: 25, date: '2090-01-10', attempts: [{ date: '2025-01-10', grade: 19 }] })],
    deadlines: [aDeadline({ by: '2090-08-10' })]
  })
  await act(() => record.updatePlan(() => plan))
  await tap(...taps)
  const english = allWords()
  await speak('it')
  const changed = allWords()

  await restart()
  await tap(...taps)
  expect(changed).toEqual(allWords())
  expect(changed).not.toEqual(english)
})
