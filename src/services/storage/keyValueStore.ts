import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'

export type StoredText = string | null

export type KeyValueStore = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>

export type TextStore = {
  keys(): Promise<readonly string[]>
  read(key: string): Promise<StoredText>
  write(entries: [key: string, text: string][]): Promise<void>
  remove(keys: string[]): Promise<void>
}

/** The snapshot is kept here, apart from the store. The system may empty one that `isPurgeable`. */
export type CopyStore = TextStore & { isPurgeable?: boolean }
