import { showToast } from '@/components/overlays/Toasts'
import { dayOf } from '@/domain/calendarDay'
import { degreeName } from '@/languages/degreeText'
import { i18n } from '@/languages/i18n'
import { pickFile, sendFile } from '@/services/files'
import type { Delivery, Destination } from '@/services/fileTypes'
import { usePickedFile } from '@/store/pickedFile'
import { currentRecord } from '@/store/record'

const MIME_TYPES = { csv: 'text/csv', json: 'application/json', txt: 'text/plain' }
const MAX_NAME_LENGTH = 60

export async function exportText(
  stem: string,
  extension: keyof typeof MIME_TYPES,
  text: string,
  destination: Destination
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

/** With several degrees it names the open one. Its number tells apart two names that shorten alike. */
export function examsFileStem() {
  const { degrees, degreeId } = currentRecord()
  if (degrees.length === 1) return dated('exams')
  const position = degrees.findIndex(({ id }) => id === degreeId) + 1
  const name = degreeName(i18n.t, degrees, degreeId).slice(0, MAX_NAME_LENGTH).normalize('NFD')
  const words =
    name
      .toLowerCase()
      .replace(/[^a-z\s]/g, '')
      .match(/\S+/g) ?? []
  return dated(['exams', position, ...words].join('-'))
}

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
