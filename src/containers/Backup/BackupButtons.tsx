import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '@/components/basics/Button'
import { timestampText } from '@/languages/dates'
import { DESTINATIONS } from '@/services/files'
import type { Destination } from '@/services/fileTypes'
import { useRecord } from '@/store/record'
import { backUp } from './backUp'

export const backupAction = (t: TFunction, destination: Destination) =>
  ({
    // Sharing is plain "Back up" only where it is the one way.
    label: t(
      destination === 'share' && DESTINATIONS.length > 1 ? 'sending.action' : `backup.action.${destination}`
    ),
    icon: destination === 'share' ? 'shield-checkmark-outline' : 'save-outline',
    onPress: () => backUp(destination)
  }) as const

export function useLastBackupText() {
  const { t } = useTranslation()
  const time = useRecord((state) => state.backupLog.lastBackupAt)
  return time ? t('backup.last', { date: timestampText(t, time) }) : t('backup.never')
}

export function BackupButtons({ first, children }: { first?: boolean; children?: ReactNode }) {
  const { t } = useTranslation()
  return (
    <ButtonRow>
      {DESTINATIONS.map((destination, index) => (
        <Button
          key={destination}
          testID={`backup-${first ? 'first-' : ''}${destination}`}
          look="tinted"
          {...backupAction(t, destination)}
          {...(first && index === 0 && { label: t('backup.first') })}
        />
      ))}
      {children}
    </ButtonRow>
  )
}
