import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { Icon } from '@/components/basics/Icon'
import { Tappable } from '@/components/basics/Tappable'
import { ActionBar } from '@/components/layout/ActionBar'
import { surfaces } from '@/components/layout/surfaces'
import { space } from '@/theme'
import type { Foreseen } from '../hooks/useImport'

type Props = {
  isReady: boolean
  /** Whether any valid row is not left out. */
  hasExams: boolean
  appended: Foreseen
  onShowUnanswered: () => void
  onAppend: () => unknown
  /** Absent where there is nothing to replace. */
  onReplace?: () => void
}

export function ImportActions({ isReady, hasExams, appended, onShowUnanswered, onAppend, onReplace }: Props) {
  const { t } = useTranslation()
  const count = appended.unanswered.length
  return (
    <ActionBar>
      {isReady && count > 0 && (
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
          disabled={!isReady || !hasExams}
          onPress={onReplace}
          style={surfaces.growing}
        />
      )}
      <Button
        testID="import-append"
        label={t('import.append')}
        disabled={
          !isReady || count > 0 || !!appended.limit || (!hasExams && appended.newlyPlanned.length === 0)
        }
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
