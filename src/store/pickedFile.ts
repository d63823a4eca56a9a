import { create } from 'zustand'
import type { PickedFile } from '@/services/fileTypes'

/** `isBackup` marks a file chosen to be restored, whatever it turns out to hold. */
export type ImportSource = PickedFile & { isPasted?: boolean; isBackup?: boolean }

/** Holds the file that the import preview shows. It cannot be a route parameter, since those must be serialisable. */
export const usePickedFile = create<{ file: ImportSource | null }>(() => ({ file: null }))

/** Pasted text is previewed as a file without a name, and has the same limits. */
export function pickPastedText(text: string) {
  const bytes = new TextEncoder().encode(text)
  usePickedFile.setState({
    file: { name: '', size: bytes.length, readBytes: async () => bytes, isPasted: true }
  })
}
