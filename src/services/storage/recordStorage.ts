import { examsFormat, profileFormat } from './formats'
import { guardStore } from './guardedStore'
import type { KeyValueStore } from './keyValueStore'
import { storedValue } from './storedValue'

const PARTS = ['exams', 'profile'] as const
export type RecordPart = (typeof PARTS)[number]

export type StorageStatus = {
  /** What could not be read at all. While there is any, nothing is written. */
  unreadable: (RecordPart | 'copy')[]
  /** The parts with damaged text, in place or set aside. */
  damaged: RecordPart[]
}

/** Calls must not overlap: the record store runs them one at a time. */
export function createRecordStorage(device: KeyValueStore) {
  const store = guardStore(device)
  const parts = { exams: storedValue(store, examsFormat), profile: storedValue(store, profileFormat) }

  function partUnder(key: string) {
    if (key === examsFormat.key) return 'exams'
    return key === profileFormat.key ? 'profile' : 'copy'
  }

  return {
    getExams: parts.exams.get,
    saveExams: parts.exams.save,
    getProfile: parts.profile.get,
    saveProfile: parts.profile.save,

    getDamagedTexts: (part: RecordPart) => parts[part].damagedTexts(),
    resetUnreadable: store.dropUnreadable,

    async getStatus(): Promise<StorageStatus> {
      const damage = await Promise.all(PARTS.map((part) => parts[part].hasDamage().catch(() => false)))
      return {
        unreadable: [...new Set(store.unreadableKeys().map(partUnder))],
        damaged: PARTS.filter((_, index) => damage[index])
      }
    }
  }
}

export type RecordStorage = ReturnType<typeof createRecordStorage>
