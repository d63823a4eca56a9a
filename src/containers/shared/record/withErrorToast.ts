import type { TFunction } from 'i18next'
import { showToast } from '@/components/overlays/Toasts'
import { MAX_DEADLINES } from '@/domain/deadlines/deadline'
import { MAX_DEGREES } from '@/domain/degrees/degree'
import { MAX_ATTEMPTS } from '@/domain/exams/attempt'
import { MAX_EXAMS, MAX_STORED_BYTES } from '@/domain/limits'
import { MAX_PLANNED } from '@/domain/planned/plannedExam'
import { largeNumberText } from '@/languages/figures'
import { i18n } from '@/languages/i18n'
import { RecordError } from '@/services/storage/recordError'

export const limitWords = (t: TFunction) => ({
  exams: largeNumberText(t, MAX_EXAMS),
  degrees: MAX_DEGREES,
  planned: MAX_PLANNED,
  attempts: MAX_ATTEMPTS,
  deadlines: MAX_DEADLINES,
  bytes: largeNumberText(t, MAX_STORED_BYTES)
})

/** Waits for a change to the record. Shows `doneText` if it succeeds. If it fails, shows why and resolves to null. */
export async function withErrorToast<Result>(
  change: Promise<Result>,
  doneText?: string
): Promise<{ result: Result } | null> {
  try {
    const result = await change
    if (doneText) showToast('success', doneText)
    return { result }
  } catch (error) {
    const code = error instanceof RecordError ? error.code : 'writeFailed'
    showToast('error', i18n.t(`recordError.${code}`, limitWords(i18n.t)))
    return null
  }
}
