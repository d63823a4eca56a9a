export type PickedFile = {
  name: string
  /** The size is in bytes. It is null or 0 where the file's provider does not say. */
  size: number | null
  readBytes(): Promise<Uint8Array>
}

export type OutgoingFile = { name: string; mimeType: string; text: string }

/** A file goes to the share sheet, which is a download in most browsers, or to a folder of the phone. The surest is listed first. */
export type Destination = 'share' | 'phone'

/** Where the outcome of sending a file is `unknown`, only the student can tell. */
export type Delivery = 'sent' | 'notSent' | 'unknown'
