import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { RadioGroup } from '@/components/form/RadioGroup'
import { Panel } from '@/components/layout/Boxes'
import {
  type Answers,
  answerTo,
  columnAnswer,
  isOpen,
  OPTIONS,
  type Question,
  RESULT_MEANINGS
} from '@/domain/importing/answers'
import { excerpt, questionText, titleText } from '@/languages/importText'
import type { AnswerProps } from '../hooks/useListAnswers'

type Props = AnswerProps & { question: Question }
type Option = { value: string; label: string; answer: Answers }

const FLAG_MEANINGS = ['in_average', 'out_of_average', 'status', 'lode', 'ignored'] as const

function optionsOf(t: TFunction, { question, list, answers }: Props): Option[] {
  switch (question.kind) {
    case 'rivalColumns':
    case 'missingColumn':
      return list.columns
        .filter(({ index }) => question.indexes.includes(index))
        .map((column) => ({
          value: `${question.column}-${column.index}`,
          label: [titleText(t, column), excerpt(column.sample, 24)].filter(Boolean).join(': '),
          answer: columnAnswer(answers, column.index, question.column)
        }))
    case 'flagColumn':
      return FLAG_MEANINGS.map((value) => ({
        value,
        label: t(`import.flagMeaning.${value}`),
        answer: columnAnswer(answers, question.indexes[0], value)
      }))
    case 'resultWord':
      return RESULT_MEANINGS.map((value) => ({
        value,
        label: t(`import.answer.${value}`),
        answer: { resultWords: new Map(answers.resultWords).set(question.word, value) }
      }))
    default:
      return OPTIONS[question.kind].map((value) => ({
        value,
        label: t(`import.answer.${value}`),
        answer: { [question.kind]: value }
      }))
  }
}

export function QuestionCard(props: Props) {
  const { t } = useTranslation()
  const { question, list, answers, onAnswer } = props
  const text = questionText(t, question, list)
  const options = optionsOf(t, props)
  const chosen = options.find(({ value }) => value === answerTo(question, answers))

  return (
    <Panel
      testID={isOpen(question, answers) ? 'import-question' : 'import-offer'}
      tone={chosen ? 'page' : 'warningPanel'}
    >
      <AppText font="control" color={chosen ? 'text' : 'warning'}>
        {text}
      </AppText>
      <RadioGroup
        label={text}
        values={options}
        labelOf={({ label }) => label}
        idOf={({ value }) => `answer-${value}`}
        selected={chosen}
        onChoose={({ answer }) => onAnswer(answer)}
      />
    </Panel>
  )
}
