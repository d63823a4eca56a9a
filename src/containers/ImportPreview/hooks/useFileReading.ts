import { useEffect, useState } from 'react'
import { ImportError } from '@/domain/importing/importError'
import { decodeFile } from '@/domain/importing/read/tableFromText'
import { MAX_BACKUP_BYTES } from '@/domain/limits'
import type { PickedFile } from '@/services/fileTypes'
import { looksLikeBackup } from '@/services/storage/backupFile'

export type FileReading =
  | { stage: 'reading' }
  | { stage: 'refused'; error: unknown }
  | { stage: 'backup'; bytes: Uint8Array }
  | { stage: 'list'; text: string }

const READING: FileReading = { stage: 'reading' }

async function read(file: PickedFile): Promise<FileReading> {
  try {
    // Only its content tells a backup, which may be larger, from a list.
    if ((file.size ?? 0) > MAX_BACKUP_BYTES) throw new ImportError({ reason: 'tooLarge' })
    const bytes = await file.readBytes()
    return looksLikeBackup(bytes) ? { stage: 'backup', bytes } : { stage: 'list', text: decodeFile(bytes) }
  } catch (error) {
    return { stage: 'refused', error }
  }
}

export function useFileReading(file: PickedFile): FileReading {
  const [latest, setLatest] = useState<{ file: PickedFile; reading: FileReading }>()

  useEffect(() => {
    let wanted = true
    void read(file).then((reading) => wanted && setLatest({ file, reading }))
    return () => {
      wanted = false
    }
  }, [file])

  return latest?.file === file ? latest.reading : READING
}
