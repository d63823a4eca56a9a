import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { RadioGroup } from '@/components/form/RadioGroup'
import { isOpen, OPTIONS, type Question } from '@/domain/importing/answers'
import { excerpt, questionText, titleText } from '@/languages/importText'
import { type AnswerProps, columnAnswer } from '../answerProps'
import { Panel } from './Panel'

export function QuestionCard({ question, list, answers, onAnswer }: AnswerProps & { question: Question }) {
  const { t } = useTranslation()
  const text = questionText(t, question, list)
  const isAnswered = !('places' in question) && !!answers[question.kind]

  return (
    <Panel
      testID={isOpen(question, answers) ? 'import-question' : 'import-offer'}
      tone={isAnswered ? 'page' : 'warningPanel'}
    >
      <AppText font="control" color={isAnswered ? 'text' : 'warning'}>
        {text}
      </AppText>
      {'places' in question ? (
        <RadioGroup
          label={text}
          choices={list.columns
            .filter(({ place }) => question.places.includes(place))
            .map((column) => ({
              value: column.place,
              label: [titleText(t, column), excerpt(column.sample, 24)].filter(Boolean).join(': '),
              testID: `answer-${question.column}-${column.place}`
            }))}
          selected={null}
          onChoose={(place) => onAnswer(columnAnswer(answers, place, question.column))}
        />
      ) : (
        <RadioGroup
          label={text}
          choices={OPTIONS[question.kind].map((value) => ({
            value,
            label: t(`import.answer.${value}`),
            testID: `answer-${value}`
          }))}
          selected={answers[question.kind] ?? null}
          onChoose={(value) => onAnswer({ [question.kind]: value })}
        />
      )}
    </Panel>
  )
}
