import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Tappable } from '@/components/basics/Tappable'
import { Cell, surfaces, WrappingRow } from '@/components/layout/Boxes'
import { ExamSummary } from '@/containers/shared/exams/ExamSummary'
import type { Exam } from '@/domain/exams/exam'
import { statsOf } from '@/domain/exams/statistics'
import { leadingStats } from '@/domain/graduation/plan'
import { spokenExam } from '@/languages/examText'
import { decimalText } from '@/languages/figures'
import { joinDetails } from '@/languages/sentence'
import { useOpenDegree } from '@/store/record'
import { space } from '@/theme'
import { useRowPress } from '../hooks/useRowPress'
import { type RowProps, SwipeRow } from './SwipeRow'

export function ExamRow({ startsYear, ...row }: RowProps<Exam> & { startsYear?: boolean }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { exam } = row
  const press = useRowPress(row, () => navigate('ExamForm', { examId: exam.id }))
  const style = [surfaces.card, row.highlighted && surfaces.highlighted]
  return (
    <SwipeRow {...row} heading={startsYear && <YearHeading year={exam.courseYear} />}>
      <Tappable {...press} testID="exam-row" aria-label={spokenExam(t, exam)} style={style}>
        <ExamSummary exam={exam} />
      </Tappable>
    </SwipeRow>
  )
}

/** Gives the credits and the mean of a whole course year, also while a search shows only some of its exams. */
function YearHeading({ year }: { year: number }) {
  const { t } = useTranslation()
  const { exams, plan } = useOpenDegree()
  const stats = statsOf(exams.filter(({ courseYear }) => courseYear === year))
  const mean = stats[leadingStats(plan).mean]
  const meanText = mean !== null && t('list.yearMean', { mean: decimalText(t, mean) })
  return (
    <WrappingRow testID="year-heading" style={styles.heading}>
      <Cell width={80}>
        <SectionTitle>{t('form.year', { year })}</SectionTitle>
      </Cell>
      <Caption style={surfaces.shrinking}>
        {joinDetails(t('common.credits', { count: stats.totalCredits }), meanText)}
      </Caption>
    </WrappingRow>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', rowGap: 0, paddingTop: space.tight, paddingBottom: space.small }
})
