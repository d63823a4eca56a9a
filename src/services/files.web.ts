import type { Delivery, Destination, OutgoingFile, PickedFile } from './fileTypes'
import { safariContext } from './safari'

export const DESTINATIONS: Destination[] = ['share']

const DOWNLOAD_GRACE_MS = 60_000

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
  // Safari sends no events from an input that is not in the document.
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0]
      input.remove()
      if (!file) return resolve(null)
      resolve({
        name: file.name,
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer())
      })
    }
    input.click()
  })
}

function download(file: File) {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS)
}

async function share(file: File): Promise<Delivery> {
  try {
    await navigator.share({ files: [file] })
    return 'sent'
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'notSent'
    throw error
  }
}

/** A browser does not tell whether the student kept a download, so it counts as sent wherever downloads work. */
export async function sendFile({ name, mimeType, text }: OutgoingFile): Promise<Delivery> {
  const file = new File([text], name, { type: mimeType })
  const safari = safariContext()
  // There a download can fail without a word, or open a preview with no way back.
  const onHomeScreen = safari?.device === 'phone' && safari.installed
  if (onHomeScreen && navigator.canShare?.({ files: [file] })) return share(file)
  download(file)
  return onHomeScreen ? 'unknown' : 'sent'
}

/** A download leaves no copy with the app. */
export function removeSentFiles() {}
