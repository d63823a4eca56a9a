import { showToast } from '@/components/overlays/Toasts'
import { dayOf } from '@/domain/calendarDay'
import { i18n } from '@/languages/i18n'
import { pickFile, shareFile } from '@/services/files'
import { usePickedFile } from '@/store/pickedFile'

const MIME_TYPES = { csv: 'text/csv', txt: 'text/plain' }

/** Offers text as a file named after `stem` and today. */
export async function exportText(stem: string, extension: keyof typeof MIME_TYPES, text: string) {
  try {
    await shareFile({
      name: `${stem}-${dayOf(new Date())}.${extension}`,
      mimeType: MIME_TYPES[extension],
      text
    })
  } catch {
    showToast('error', i18n.t('export.failed'))
  }
}

/** Resolves to whether there is a new file for the preview. */
export async function pickFileToImport() {
  try {
    const file = await pickFile()
    if (file) usePickedFile.setState({ file })
    return file !== null
  } catch {
    showToast('error', i18n.t('import.unreadable'))
    return false
  }
}
