import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TappableProps } from '@/components/basics/Tappable'
import type { RowProps } from '../components/SwipeRow'

/** A tap edits the row's exam. A long press, the Delete key and a screen reader's action ask to delete it. */
export function useRowPress<Item extends { id: string }>(
  row: RowProps<Item>,
  onEdit: () => void
): TappableProps {
  const { exam, swipe, onDelete } = row
  const { t } = useTranslation()
  const askToDelete = () => onDelete(exam.id)
  // The end of a long touch would also click on the dialog that it opened.
  const held = useRef(false)
  return {
    allowDoubleTap: true,
    accessibilityHint: t('list.rowHint'),
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'delete' && askToDelete(),
    keys: { Delete: askToDelete, Backspace: askToDelete },
    onPress: () => swipe.tap(onEdit),
    onLongPress() {
      held.current = !swipe.isSwiping()
      if (held.current) askToDelete()
    },
    onTouchStart: () => (held.current = false),
    onTouchEnd: (event) => held.current && event.preventDefault()
  }
}
