import { memo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Tappable } from '@/components/basics/Tappable'
import { ExamSummary } from '../../shared/ExamSummary'
import { surfaces } from '@/components/layout/surfaces'
import type { Exam } from '@/domain/exam'
import { dateAndCredits, resultText } from '@/languages/examText'
import { colors } from '@/theme'
import type { RowActions } from '../hooks/useRowActions'
import { Leaving } from './Leaving'
import { SwipeToDelete } from './SwipeToDelete'

type Props = {
  exam: Exam
  open: boolean
  leaving: boolean
  highlighted: boolean
  actions: RowActions
  onMeasure: (exam: Exam, height: number) => void
}

export const ExamRow = memo(function ExamRow({
  exam,
  open,
  leaving,
  highlighted,
  actions,
  onMeasure
}: Props) {
  const { t } = useTranslation()
  const askToDelete = () => actions.askToDelete(exam)
  // The end of a swipe also arrives as a press, and the end of a long touch as a click on the dialog that it opened.
  const gesture = useRef<'swipe' | 'longPress' | null>(null)

  function startSwipe() {
    gesture.current = 'swipe'
    actions.open(exam.id)
  }

  function endSwipe(staysOpen: boolean) {
    setTimeout(() => (gesture.current = null))
    if (!staysOpen) actions.close()
  }

  return (
    <Leaving leaving={leaving} onMeasure={(height) => onMeasure(exam, height)}>
      <SwipeToDelete open={open} onSwipeStart={startSwipe} onSwipeEnd={endSwipe} onDelete={askToDelete}>
        <Tappable
          testID="exam-row"
          aria-label={`${exam.name}, ${dateAndCredits(exam)}, ${resultText(exam)}`}
          accessibilityHint={t('list.rowHint')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && askToDelete()}
          keys={{ Delete: askToDelete, Backspace: askToDelete }}
          onPress={() => gesture.current !== 'swipe' && actions.press(exam)}
          onLongPress={() => {
            if (gesture.current === 'swipe') return
            gesture.current = 'longPress'
            askToDelete()
          }}
          onTouchStart={() => (gesture.current = null)}
          onTouchEnd={(event) => gesture.current === 'longPress' && event.preventDefault()}
          style={[surfaces.card, highlighted && styles.highlighted]}
        >
          <ExamSummary exam={exam} />
        </Tappable>
      </SwipeToDelete>
    </Leaving>
  )
})

const styles = StyleSheet.create({
  highlighted: { borderColor: colors.primary, backgroundColor: colors.tint }
})
