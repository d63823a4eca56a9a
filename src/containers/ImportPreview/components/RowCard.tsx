import { Children, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/IconButton'
import { Tappable } from '@/components/basics/Tappable'
import { surfaces } from '@/components/layout/surfaces'
import { colors, space } from '@/theme'

type Props = {
  testID: string
  name: string
  summary: ReactNode
  spoken?: string
  /** Whether a tap does something other than open the editor. */
  staysOnPage?: boolean
  onPress: () => void
  isLeftOut: boolean
  /** Absent where the row is not going anywhere. */
  onToggle?: () => void
  /** Under the summary, while the row is not left out. */
  children?: ReactNode
}

/** A row of the preview, with the button that leaves it out. */
export function RowCard({ testID, name, summary, spoken, staysOnPage, onPress, ...footer }: Props) {
  const { isLeftOut, onToggle, children } = footer
  const { t } = useTranslation()
  return (
    <View testID={testID} style={[surfaces.card, styles.card, isLeftOut && styles.leftOut]}>
      <View style={styles.top}>
        <Tappable
          aria-label={spoken}
          accessibilityHint={staysOnPage ? undefined : t('import.rowHint')}
          preventDoubleTap
          onPress={onPress}
          style={[styles.summary, !onToggle && styles.alone]}
        >
          {summary}
        </Tappable>
        {onToggle && (
          <IconButton
            testID="import-leave-out"
            label={t(isLeftOut ? 'import.putBack' : 'import.leaveOut', { name })}
            icon={isLeftOut ? 'add-circle-outline' : 'remove-circle-outline'}
            color={isLeftOut ? 'primary' : 'textSecondary'}
            onPress={onToggle}
          />
        )}
      </View>
      {(isLeftOut || Children.toArray(children).length > 0) && (
        <View style={styles.footer}>
          {isLeftOut ? (
            <AppText font="meta" color="textSecondary">
              {t('import.leftOut')}
            </AppText>
          ) : (
            children
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.medium, paddingRight: 0, gap: space.tight },
  leftOut: { backgroundColor: colors.inputFill },
  top: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, justifyContent: 'center' },
  alone: { paddingRight: space.card },
  footer: { gap: space.small, paddingRight: space.card }
})
