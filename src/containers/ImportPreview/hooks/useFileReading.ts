import { useEffect, useState } from 'react'
import { ImportError } from '@/domain/importing/importError'
import { decodeFile } from '@/domain/importing/read/tableFromText'
import { MAX_BACKUP_BYTES } from '@/domain/limits'
import { type BackupReading, looksLikeBackup, readBackup } from '@/services/storage/backupFile'
import type { ImportSource } from '@/store/pickedFile'

export type FileReading =
  | { stage: 'reading' }
  | { stage: 'refused'; error: unknown }
  | ({ stage: 'backup' } & BackupReading)
  | { stage: 'list'; text: string }

const READING: FileReading = { stage: 'reading' }

async function read(file: ImportSource): Promise<FileReading> {
  // Only its content tells a backup, which may be larger, from a list.
  const tooLarge = (file.size ?? 0) > MAX_BACKUP_BYTES
  try {
    if (tooLarge) throw new ImportError({ reason: 'tooLarge' })
    const bytes = await file.readBytes()
    if (file.isBackup || looksLikeBackup(bytes)) return { stage: 'backup', ...readBackup(bytes) }
    return { stage: 'list', text: decodeFile(bytes) }
  } catch (error) {
    if (file.isBackup) return { stage: 'backup', error: tooLarge ? 'tooLarge' : 'unreadable' }
    return { stage: 'refused', error }
  }
}

export function useFileReading(file: ImportSource): FileReading {
  const [latest, setLatest] = useState<{ file: ImportSource; reading: FileReading }>()

  useEffect(() => {
    let wanted = true
    void read(file).then((reading) => wanted && setLatest({ file, reading }))
    return () => {
      wanted = false
    }
  }, [file])

  return latest?.file === file ? latest.reading : READING
}
