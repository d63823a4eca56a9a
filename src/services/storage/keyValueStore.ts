export type StoredText = string | null

export type KeyValueStore = {
  getItem(key: string): Promise<StoredText>
  setItem(key: string, text: string): Promise<void>
  removeItem(key: string): Promise<void>
  getAllKeys(): Promise<readonly string[]>
}

export type TextStore = {
  keys(): Promise<readonly string[]>
  read(key: string): Promise<StoredText>
  write(entries: [key: string, text: string][]): Promise<void>
  remove(keys: string[]): Promise<void>
}

/** The snapshot is kept here, apart from the store. The system may empty one that `isPurgeable`. */
export type CopyStore = TextStore & { isPurgeable?: boolean }
