/** Null stands for a key without a value. */
export type StoredText = string | null

/** The part of AsyncStorage that the record uses. */
export type KeyValueStore = {
  getItem(key: string): Promise<StoredText>
  setItem(key: string, text: string): Promise<void>
  removeItem(key: string): Promise<void>
  getAllKeys(): Promise<readonly string[]>
}

/** Where the second copy is kept, apart from the store. */
export type CopyStore = {
  read(key: string): Promise<StoredText>
  write(entries: [key: string, text: string][]): Promise<void>
  remove(keys: string[]): Promise<void>
}
