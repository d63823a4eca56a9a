import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/surfaces'
import { DESTINATIONS } from '@/services/files'
import { backUp } from './backUp'
import { backupLabel } from './backupLabel'

type Props = {
  /** The label then reads "Back up first". */
  first?: boolean
  /** These buttons join the same row. */
  children?: ReactNode
}

/** Shows a button for each way that this device can keep a backup. */
export function BackupButtons({ first, children }: Props) {
  const { t } = useTranslation()
  return (
    <View style={surfaces.wrappingRow}>
      {DESTINATIONS.map((destination) => (
        <Button
          key={destination}
          testID={`backup-${first ? 'first-' : ''}${destination}`}
          look="tinted"
          icon={destination === 'share' ? 'shield-checkmark-outline' : 'save-outline'}
          label={first && destination === DESTINATIONS[0] ? t('backup.first') : backupLabel(t, destination)}
          onPress={() => backUp(destination)}
          style={surfaces.growing}
        />
      ))}
      {children}
    </View>
  )
}
