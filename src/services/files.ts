// The picker and the share sheet throw on import where their native half is absent, as in Expo Go, so they load on use.
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import type { Delivery, Destination, OutgoingFile, PickedFile } from './fileTypes'

type Picker = typeof import('@react-native-documents/picker')

/** iOS's share sheet always offers Save to Files. Android's may have no way to keep a file on the phone. */
export const DESTINATIONS: Destination[] = Platform.OS === 'android' ? ['phone', 'share'] : ['share']

/** iOS reports Copy as a completed share, though it keeps no file. */
const EXCLUDED_ACTIVITIES = ['com.apple.UIKit.activity.CopyToPasteboard']

/** The receiving app may read a file after the sheet has closed, so one that is younger than this is never removed. */
const SENDING_MS = 10 * 60 * 1000

const SENT_FILE = /-\d{4}-\d\d-\d\d(-\d{6})?\.(csv|json|txt)$/

async function withPicker<Result>(ask: (picker: Picker) => Promise<Result>) {
  const picker = await import('@react-native-documents/picker')
  try {
    return await ask(picker)
  } catch (error) {
    if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

/** Resolves to null if the student cancels. */
export const pickFile = () =>
  withPicker(async ({ pick, types }): Promise<PickedFile> => {
    // Android gives CSV files many MIME types and greys out the unlisted ones, so the content decides.
    const [{ uri, name, size }] = await pick({ type: types.allFiles })
    const file = new File(uri)
    return { name: name ?? '', size: size ?? file.size, readBytes: () => file.bytes() }
  })

export async function sendFile(
  { name, mimeType, text }: OutgoingFile,
  destination: Destination
): Promise<Delivery> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)

  if (destination === 'phone') {
    const saved = await withPicker(({ saveDocuments }) =>
      saveDocuments({ sourceUris: [file.uri], fileName: name, mimeType })
    )
    if (saved?.[0].error) throw new Error(saved[0].error)
    return saved ? 'sent' : 'notSent'
  }
  const { default: Share } = await import('react-native-share')
  const { success } = await Share.open({
    url: file.uri,
    type: mimeType,
    failOnCancel: false,
    excludedActivityTypes: EXCLUDED_ACTIVITIES
  })
  // Android passes on the other app's result code. Many leave it at "cancelled" after sending, and "OK" promises nothing.
  if (Platform.OS === 'android') return 'unknown'
  return success ? 'sent' : 'notSent'
}

export function removeSentFiles() {
  try {
    for (const { name } of Paths.cache.list().filter(({ name }) => SENT_FILE.test(name))) {
      const file = new File(Paths.cache, name)
      if (Math.abs(Date.now() - (file.lastModified ?? 0)) > SENDING_MS) file.delete()
    }
  } catch {
    // The next start tries again.
  }
}
