import { View } from 'react-native'
import { Button } from '@/components/basics/Button'
import { surfaces } from '@/components/layout/surfaces'
import { useTranslation } from '@/hooks/useTranslation'
import { DESTINATIONS } from '@/services/files'
import { backUp } from './backUp'

/** One button for each way that this device can keep a backup. `first` words it as a step before something else. */
export function BackupButtons({ first }: { first?: boolean }) {
  const { t } = useTranslation()
  return (
    <View style={surfaces.wrappingRow}>
      {DESTINATIONS.map((destination) => (
        <Button
          key={destination}
          testID={`backup-${first ? 'first-' : ''}${destination}`}
          look="tinted"
          icon={destination === 'share' ? 'shield-checkmark-outline' : 'save-outline'}
          label={first && destination === 'share' ? t('backup.first') : t(`backup.action.${destination}`)}
          onPress={() => backUp(destination)}
          style={surfaces.growing}
        />
      ))}
    </View>
  )
}
