import { showToast } from '@/components/overlays/Toasts'
import { dayOf } from '@/domain/calendarDay'
import { i18n } from '@/languages/i18n'
import { pickFile, sendFile } from '@/services/files'
import type { Delivery, Destination } from '@/services/fileTypes'
import { usePickedFile } from '@/store/pickedFile'

const MIME_TYPES = { csv: 'text/csv', json: 'application/json', txt: 'text/plain' }

/** Offers text as a file, and says so if that fails. */
export async function exportText(
  stem: string,
  extension: keyof typeof MIME_TYPES,
  text: string,
  destination: Destination = 'share'
): Promise<Delivery> {
  try {
    return await sendFile(
      { name: `${stem}.${extension}`, mimeType: MIME_TYPES[extension], text },
      destination
    )
  } catch {
    showToast('error', i18n.t('export.failed'))
    return 'notSent'
  }
}

export const dated = (stem: string) => `${stem}-${dayOf(new Date())}`

/** Resolves to whether there is a new file for the preview. */
export async function pickFileFor(purpose: 'import' | 'restore') {
  try {
    const file = await pickFile()
    if (file) usePickedFile.setState({ file: { ...file, isBackup: purpose === 'restore' } })
    return file !== null
  } catch {
    showToast('error', i18n.t('import.unreadable'))
    return false
  }
}
