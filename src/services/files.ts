// The picker and the share sheet throw on import where their native half is absent, as in Expo Go, so they load on use.
import { File, Paths } from 'expo-file-system'
import type { OutgoingFile, PickedFile } from './fileTypes'

/** Resolves to null if the student cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { errorCodes, isErrorWithCode, pick, types } = await import('@react-native-documents/picker')
  try {
    // Android gives CSV files many MIME types and greys out the unlisted ones, so the content decides.
    const [{ uri, name, size }] = await pick({ type: types.allFiles })
    const file = new File(uri)
    return { name: name ?? '', size: size ?? file.size, readBytes: () => file.bytes() }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

export async function shareFile({ name, mimeType, text }: OutgoingFile) {
  const { default: Share } = await import('react-native-share')
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false })
}
