import type { TFunction } from 'i18next'
import { DESTINATIONS } from '@/services/files'
import type { Destination } from '@/services/fileTypes'

/** Sharing is plain "Back up" only where it is the one way. */
export const backupLabel = (t: TFunction, destination: Destination) =>
  destination === 'share' && DESTINATIONS.length > 1 ? t('sending.action') : t(`backup.action.${destination}`)
