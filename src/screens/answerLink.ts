import type { AnswerProps } from '@/containers/shared/exams/OutcomeSheet'
import type { TabProps } from '@/navigators/routes'

/** Where each answer to "How did it go?" leads. */
export const answerLink = (navigation: TabProps<'Home' | 'Exams'>['navigation']): AnswerProps => ({
  onAnswer: (plannedId, outcome) =>
    outcome === 'passed'
      ? navigation.navigate('ExamForm', { plannedId })
      : navigation.navigate('Sitting', { plannedId, outcome })
})
