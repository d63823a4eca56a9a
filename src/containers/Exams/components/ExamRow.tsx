import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { ExamSummary } from '@/containers/shared/exams/ExamSummary'
import type { Exam } from '@/domain/exams/exam'
import { spokenExam } from '@/languages/examText'
import { colors, radii, space } from '@/theme'
import type { RowSwipe } from '../hooks/useRowSwipe'
import { RowDeleteButton } from './RowDeleteButton'

type Props = {
  exam: Exam
  open: boolean
  highlighted: boolean
  swipe: RowSwipe
  onEdit: (id: string) => void
  onDelete: (exam: Exam) => void
  onMeasure: (exam: Exam, height: number) => void
}

export function ExamRow({
  exam,
  open,

  highlighted,
  swipe,
  onEdit,
  onDelete,
  onMeasure
}: Props) {
  const { t } = useTranslation()
  const { id } = exam
  const { movedId, shift } = swipe
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: movedId.get() === id ? shift.get() : 0 }]
  }))
  const askToDelete = () => onDelete(exam)
  // The end of a long touch would also click on the dialog that it opened.
  const held = useRef(false)

  function press() {
    if (swipe.isSwiping()) return
    if (swipe.isAnyOpen()) swipe.close()
    else onEdit(id)
  }

  return (
    <View
      onLayout={({ nativeEvent }) => onMeasure(exam, nativeEvent.layout.height)}
      onStartShouldSetResponderCapture={() => swipe.noteTouch(id)}
      style={styles.row}
    >
      {/* Absent while closed, so that neither a screen reader nor the keyboard finds it. */}
      {open && <RowDeleteButton onPress={askToDelete} />}
      <Animated.View style={[styles.slider, slide]}>
        <Tappable
          testID="exam-row"
          aria-label={spokenExam(t, exam)}
          accessibilityHint={t('list.rowHint')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && askToDelete()}
          keys={{ Delete: askToDelete, Backspace: askToDelete }}
          onPress={press}
          onLongPress={() => {
            held.current = !swipe.isSwiping()
            if (held.current) askToDelete()
          }}
          onTouchStart={() => (held.current = false)}
          onTouchEnd={(event) => held.current && event.preventDefault()}
          style={[surfaces.card, highlighted && styles.highlighted]}
        >
          <ExamSummary exam={exam} />
        </Tappable>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.tiles },
  // Opaque, since a pressed row is see-through.
  slider: { borderRadius: radii.row, backgroundColor: colors.page },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.tint }
})
