import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import type { Exam } from '@/domain/exams/exam'
import { ExamSummary } from './ExamSummary'
import { ShowMore } from './ShowMore'

type Props = { testID: string; exams: readonly Exam[]; onOpen: (id: string) => void }

/** Exams as cards that open them. */
export function ExamLinks({ testID, exams, onOpen }: Props) {
  return (
    <ShowMore exams={exams}>
      {(exam) => (
        <Tappable
          key={exam.id}
          testID={testID}
          preventDoubleTap
          onPress={() => onOpen(exam.id)}
          style={surfaces.card}
        >
          <ExamSummary exam={exam} />
        </Tappable>
      )}
    </ShowMore>
  )
}
