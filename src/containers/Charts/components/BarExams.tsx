import { useRef, useState } from 'react'
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import type { Exam } from '@/domain/exam'
import { useTranslation } from '@/hooks/useTranslation'
import { space } from '@/theme'
import { ExamSummary } from '../../shared/ExamSummary'
import type { BarGroup, BarModel } from '../chartModels'
import { groupTitle } from '../chartText'

/** More than a bar of a real record holds, and few enough to draw at once. */
const PAGE_SIZE = 30

/** The height of the title and about two exams. */
export const LIST_PEEK = 170

type Props = {
  model: BarModel
  group: BarGroup
  onOpenExam: (id: string) => void
  onShown: (top: number) => void
}

export function BarExams({ model, group, onOpenExam, onShown }: Props) {
  const shown = useRef(false)

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!shown.current) onShown(nativeEvent.layout.y)
    shown.current = true
  }

  return (
    <View testID="chart-exams" onLayout={onLayout} style={styles.list}>
      <SectionTitle>{groupTitle(model, group)}</SectionTitle>
      <NewestFirst key={group.label} exams={group.exams} onOpenExam={onOpenExam} />
    </View>
  )
}

function NewestFirst({ exams, onOpenExam }: Pick<Props, 'onOpenExam'> & { exams: Exam[] }) {
  const { t } = useTranslation()
  const [limit, setLimit] = useState(PAGE_SIZE)
  return (
    <>
      {exams
        .slice(-limit)
        .reverse()
        .map((exam) => (
          <Tappable
            key={exam.id}
            testID="chart-exam"
            preventDoubleTap
            onPress={() => onOpenExam(exam.id)}
            style={surfaces.card}
          >
            <ExamSummary exam={exam} />
          </Tappable>
        ))}
      {exams.length > limit && (
        <Button
          testID="chart-more"
          look="tinted"
          label={t('charts.more')}
          preventDoubleTap
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // A short list keeps its room, so that the plot stays put when the next bar holds fewer exams.
  list: { gap: space.small, minHeight: LIST_PEEK }
})
