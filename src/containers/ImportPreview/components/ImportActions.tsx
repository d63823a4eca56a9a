import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { space } from '@/theme'

type Props = {
  canAppend: boolean
  canReplace: boolean
  unansweredCount: number
  onShowUnanswered: () => void
  onAppend: () => unknown
  /** Absent where there is nothing to replace. */
  onReplace?: () => void
}

export function ImportActions({ canAppend, canReplace, unansweredCount: count, ...handlers }: Props) {
  const { onShowUnanswered, onAppend, onReplace } = handlers
  const { t } = useTranslation()
  return (
    <ActionBar>
      {count > 0 && (
        <Tappable testID="import-unanswered" onPress={onShowUnanswered} style={styles.unanswered}>
          <AppText font="label" color="warning" style={surfaces.fill}>
            {t('import.unanswered', { count })}
          </AppText>
          <Icon name="chevron-forward" color="warning" size={18} />
        </Tappable>
      )}
      {onReplace && (
        <Button
          testID="import-replace"
          look="tinted"
          label={t('import.replace')}
          disabled={!canReplace}
          onPress={onReplace}
          style={surfaces.growing}
        />
      )}
      <Button
        testID="import-append"
        label={t('import.append')}
        disabled={!canAppend}
        onPress={onAppend}
        style={surfaces.growing}
      />
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  // It fills a row of the action bar, and its target reaches into the bar's spacing.
  unanswered: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginVertical: -space.small
  }
})
