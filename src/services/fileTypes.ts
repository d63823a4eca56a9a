export type PickedFile = {
  name: string
  /** In bytes. Null or 0 where the file's provider does not say. */
  size: number | null
  readBytes(): Promise<Uint8Array>
}

export type OutgoingFile = { name: string; mimeType: string; text: string }

/** The share sheet, which is a download in most browsers, or a folder of the phone. */
export type Destination = 'share' | 'phone'

/** Those that a device offers, the surest first. */
export type Destinations = [Destination, ...Destination[]]

/** What became of a file that was offered. Where it is `unknown`, only the student can tell. */
export type Delivery = 'sent' | 'notSent' | 'unknown'
