import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native'
import { SectionTitle } from '@/components/basics/SectionTitle'
import { ExamLinks } from '@/containers/shared/exams/ExamLinks'
import { space } from '@/theme'
import type { BarGroup, BarModel } from '../chartModels'
import { groupTitle } from '../chartText'

/** This is the height of the title and about two exams. */
export const LIST_PEEK = 170

type Props = {
  model: BarModel
  group: BarGroup
  onOpenExam: (id: string) => void
  onShown: (top: number) => void
}

export function BarExams({ model, group, onOpenExam, onShown }: Props) {
  const { t } = useTranslation()
  const shown = useRef(false)

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!shown.current) onShown(nativeEvent.layout.y)
    shown.current = true
  }

  return (
    <View testID="chart-exams" onLayout={onLayout} style={styles.list}>
      <SectionTitle>{groupTitle(t, model, group)}</SectionTitle>
      <ExamLinks
        key={group.label}
        testID="chart-exam"
        exams={[...group.exams].reverse()}
        onOpen={onOpenExam}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // A short list keeps its room, so that the plot stays put when the next bar holds fewer exams.
  list: { gap: space.small, minHeight: LIST_PEEK }
})
