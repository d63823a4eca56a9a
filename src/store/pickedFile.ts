import { create } from 'zustand'
import type { PickedFile } from '@/services/fileTypes'

/** The file that the import preview shows. It cannot be a route parameter, since those must be serialisable. */
export const usePickedFile = create<{ file: PickedFile | null }>(() => ({ file: null }))
