import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { surfaces } from '@/components/layout/surfaces'
import { ShowMore } from './ShowMore'

type Props<Exam> = { title: string; exams: readonly Exam[]; partOf: (exam: Exam) => string }

export function ExamGroup<Exam extends { id: string; name: string }>({ title, exams, partOf }: Props<Exam>) {
  if (exams.length === 0) return null
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ShowMore exams={exams}>
        {(exam) => (
          <View key={exam.id} testID="working-exam" accessible style={[surfaces.wrappingRow, styles.row]}>
            <AppText style={styles.name}>{exam.name}</AppText>
            <AppText font="control" color="primary" style={styles.part}>
              {partOf(exam)}
            </AppText>
          </View>
        )}
      </ShowMore>
    </>
  )
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  part: { fontVariant: ['tabular-nums'] }
})
