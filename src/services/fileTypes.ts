export type PickedFile = {
  name: string
  /** In bytes. Null or 0 where the file's provider does not say. */
  size: number | null
  readBytes(): Promise<Uint8Array>
}

export type OutgoingFile = { name: string; mimeType: string; text: string }

/** The share sheet, which is a download in a browser, or a folder of the phone. */
export type Destination = 'share' | 'phone'
