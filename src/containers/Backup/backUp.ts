import { showToast } from '@/components/overlays/Toasts'
import { dated, exportText } from '@/containers/shared/record/fileTransfer'
import { i18n } from '@/languages/i18n'
import type { Destination } from '@/services/fileTypes'
import { backupText, isEmptyRecord } from '@/services/storage/backupFile'
import { record } from '@/store/record'
import { askIfSent } from './SentQuestion'

/** Writes the whole record to a file. It counts as a backup only once the file has left the app. */
export async function backUp(destination: Destination) {
  const backup = await record.makeBackup().catch(() => showToast('error', i18n.t('backup.unreadable')))
  if (!backup) return
  if (isEmptyRecord(backup)) return showToast('info', i18n.t('backup.nothing'))
  // With the time in its name, it never replaces an earlier backup of the same day.
  const stem = `${dated('exam-record')}-${new Date().toTimeString().slice(0, 8).replace(/:/g, '')}`
  const delivery = await exportText(stem, 'json', backupText(backup), destination)
  const wasSent = delivery === 'unknown' ? await askIfSent() : delivery === 'sent'
  if (!wasSent) return
  // The file is made either way. Without the entry, the reminder merely comes early.
  await record.logBackup(backup).catch(() => undefined)
  showToast('success', i18n.t('backup.done'))
}
