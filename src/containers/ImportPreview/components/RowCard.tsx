import { Children, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Caption } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/Button'
import { Tappable } from '@/components/basics/Tappable'
import { Card, Row, Stack } from '@/components/layout/Boxes'
import type { TextLine } from '@/domain/importing/read/splitRows'
import { colors, space } from '@/theme'
import type { RowActions } from '../hooks/useListAnswers'

export type CardProps<Item> = {
  row: Item
  isLeftOut: boolean
  actions: RowActions
  onEdit: (row: Item) => void
  children?: ReactNode
}

type Props<Item> = CardProps<Item> & {
  testID: string
  name: string
  summary: ReactNode
  spoken?: string
  onPress?: () => void
  /** Set it where the row is not going anywhere, and so cannot be left out. */
  isFixed?: boolean
}

export function RowCard<Item extends TextLine>(props: Props<Item>) {
  const { row, name, isLeftOut, isFixed, actions, onEdit, onPress, children } = props
  const { t } = useTranslation()
  const footer = isLeftOut ? <Caption>{t('import.leftOut')}</Caption> : children
  return (
    <Card testID={props.testID} gap="tight" style={[styles.card, isLeftOut && styles.leftOut]}>
      <Row gap="none">
        <Tappable
          aria-label={props.spoken}
          accessibilityHint={onPress ? undefined : t('import.rowHint')}
          onPress={onPress ?? (() => onEdit(row))}
          style={styles.summary}
        >
          {props.summary}
        </Tappable>
        {!isFixed && (
          <IconButton
            testID="import-leave-out"
            label={t(isLeftOut ? 'import.putBack' : 'import.leaveOut', { name })}
            icon={isLeftOut ? 'add-circle-outline' : 'remove-circle-outline'}
            color={isLeftOut ? 'primary' : 'textSecondary'}
            allowDoubleTap
            onPress={() => actions.toggleLeftOut(row.line)}
            style={styles.toggle}
          />
        )}
      </Row>
      {Children.toArray(footer).length > 0 && <Stack>{footer}</Stack>}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.medium },
  leftOut: { backgroundColor: colors.inputFill },
  summary: { flex: 1, justifyContent: 'center' },
  // Its target reaches into the card's padding.
  toggle: { marginRight: -space.card }
})
