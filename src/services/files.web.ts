import type { Destination, OutgoingFile, PickedFile } from './fileTypes'

export const DESTINATIONS: Destination[] = ['share']

const DOWNLOAD_GRACE_MS = 60_000

/** Resolves to null if the student cancels. */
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

/** A browser does not tell whether the student kept the download. */
export async function sendFile({ name, mimeType, text }: OutgoingFile) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS)
  return true
}
