import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces, WrappingRow } from '@/components/layout/Boxes'
import type { Exam } from '@/domain/exams/exam'
import { ExamSummary } from './ExamSummary'

/** This is more than a real record holds, and few enough to render at once. */
const FIRST_PAGE = 50

type Props<Item> = { title?: string; exams: readonly Item[] }

export function ShowMore<Item>({
  title,
  exams,
  children
}: Props<Item> & { children: (exam: Item, index: number) => ReactNode }) {
  const { t } = useTranslation()
  const [count, setCount] = useState(FIRST_PAGE)
  const showMore = () => setCount(2 * count)
  return (
    <>
      {title && exams.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {exams.slice(0, count).map(children)}
      {exams.length > count && (
        <Button testID="show-more" look="tinted" label={t('common.showMore')} onPress={showMore} />
      )}
    </>
  )
}

export function ExamLinks({ testID, ...list }: Props<Exam> & { testID: string }) {
  const { navigate } = useNavigation()
  const open = (examId: string) => navigate('ExamForm', { examId })
  return (
    <ShowMore {...list}>
      {(exam) => (
        <Tappable key={exam.id} testID={testID} onPress={() => open(exam.id)} style={surfaces.card}>
          <ExamSummary exam={exam} />
        </Tappable>
      )}
    </ShowMore>
  )
}

type GroupProps<Item> = Props<Item> & { partOf: (exam: Item) => string }

/** Shows each name beside its part in a figure. It keys them by position, since two degrees can hold the same id. */
export const ExamGroup = <Item extends { name: string }>({ partOf, ...list }: GroupProps<Item>) => (
  <ShowMore {...list}>
    {(exam, index) => (
      <WrappingRow key={index} testID="working-exam" accessible style={styles.row}>
        <AppText style={styles.name}>{exam.name}</AppText>
        <AppText font="control" color="primary" style={styles.part}>
          {partOf(exam)}
        </AppText>
      </WrappingRow>
    )}
  </ShowMore>
)

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  part: { fontVariant: ['tabular-nums'] }
})
