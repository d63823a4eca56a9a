import type { Answers } from '@/domain/importing/answers'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import type { Meaning } from '@/domain/importing/cells/titles'

/** What a part of the preview needs to ask about a list. */
export type AnswerProps = { list: ParsedList; answers: Answers; onAnswer: (answer: Answers) => void }

/** Gives a column its meaning, which no other column then keeps. */
export function columnAnswer(answers: Answers, index: number, meaning: Meaning | null): Answers {
  const others = Object.entries(answers.columns ?? {}).filter(([, chosen]) => chosen !== meaning || !chosen)
  return { columns: { ...Object.fromEntries(others), [index]: meaning } }
}
