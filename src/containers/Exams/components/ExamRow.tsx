import { useTranslation } from 'react-i18next'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { ExamSummary } from '@/containers/shared/exams/ExamSummary'
import type { Exam } from '@/domain/exams/exam'
import { spokenExam } from '@/languages/examText'
import { useRowPress } from '../hooks/useRowPress'
import { type RowProps, rowStyles, SwipeRow } from './SwipeRow'
import { YearHeading } from './YearHeading'

export function ExamRow({ startsYear, ...row }: RowProps<Exam> & { startsYear?: boolean }) {
  const { t } = useTranslation()
  const press = useRowPress(row)
  return (
    <SwipeRow {...row} heading={startsYear && <YearHeading year={row.exam.courseYear} />}>
      <Tappable
        {...press}
        testID="exam-row"
        aria-label={spokenExam(t, row.exam)}
        style={[surfaces.card, row.highlighted && rowStyles.highlighted]}
      >
        <ExamSummary exam={row.exam} />
      </Tappable>
    </SwipeRow>
  )
}
