import { useEffect, useState } from 'react'
import { type ImportedFile, importExams, refuseLargeFile } from '@/domain/csv/importExams'
import { ImportError } from '@/domain/csv/refusal'
import { i18n } from '@/languages/i18n'
import { importErrorText } from '@/languages/importText'
import type { PickedFile } from '@/services/fileTypes'

type Reading =
  | { stage: 'reading'; done: number; total: number }
  | { stage: 'refused'; message: string }
  | { stage: 'ready'; content: ImportedFile }

const STARTING: Reading = { stage: 'reading', done: 0, total: 1 }

async function read(file: PickedFile, report: (reading: Reading) => void): Promise<Reading> {
  try {
    refuseLargeFile(file.size ?? 0)
    const content = await importExams(await file.readBytes(), new Date(), (done, total) => {
      report({ stage: 'reading', done, total })
      return new Promise((resolve) => setTimeout(resolve))
    })
    return { stage: 'ready', content }
  } catch (error) {
    const message =
      error instanceof ImportError ? importErrorText(error.details) : i18n.t('import.unreadable')
    return { stage: 'refused', message }
  }
}

export function useFileReading(file: PickedFile): Reading {
  const [latest, setLatest] = useState<{ file: PickedFile; reading: Reading }>()

  useEffect(() => {
    let wanted = true
    const report = (reading: Reading) => void (wanted && setLatest({ file, reading }))
    void read(file, report).then(report)
    return () => {
      wanted = false
    }
  }, [file])

  return latest?.file === file ? latest.reading : STARTING
}
