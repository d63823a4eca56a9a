import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { IconButton } from '@/components/basics/IconButton'
import { surfaces } from '@/components/layout/surfaces'
import { colors, space } from '@/theme'

type Props = {
  testID: string
  name: string
  isLeftOut: boolean
  /** Absent where the row is not going anywhere. */
  onToggle?: () => void
  children: ReactNode
  /** Under the row, while it is not left out. */
  footer?: ReactNode
}

/** A row of the preview, with the button that leaves it out. */
export function RowCard({ testID, name, isLeftOut, onToggle, children, footer }: Props) {
  const { t } = useTranslation()
  return (
    <View testID={testID} style={[surfaces.card, styles.card, isLeftOut && styles.leftOut]}>
      <View style={styles.top}>
        <View style={[styles.content, !onToggle && styles.alone]}>{children}</View>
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
      {(isLeftOut || footer) && (
        <View style={styles.footer}>
          {isLeftOut ? (
            <AppText font="meta" color="textSecondary">
              {t('import.leftOut')}
            </AppText>
          ) : (
            footer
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
  content: { flex: 1 },
  alone: { paddingRight: space.card },
  footer: { gap: space.small, paddingRight: space.card }
})
