import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import { isScreenReaderOn } from '@/services/screenReader'
import { record } from '@/store/record'
import type { Deletion } from '@/store/recordStore'
import { withErrorToast } from '../shared/withErrorToast'

const OFFER_MS = 8_000
const SCREEN_READER_OFFER_MS = 30_000

/** Withdraws the offer when its time is up, and returns the action that takes it. A failed undo restarts the time. */
export function useUndoOffer(deletion: Deletion) {
  const { t } = useTranslation()
  const [restoring, setRestoring] = useState(false)
  const [failures, setFailures] = useState(0)
  const [duration, setDuration] = useState(OFFER_MS)

  useEffect(() => {
    void isScreenReaderOn().then((on) => on && setDuration(SCREEN_READER_OFFER_MS))
  }, [])

  useEffect(() => {
    if (restoring) return
    const timer = setTimeout(() => record.withdrawUndo(deletion), duration)
    return () => clearTimeout(timer)
  }, [deletion, duration, restoring, failures])

  return async () => {
    setRestoring(true)
    const undone = await withErrorToast(record.undoDeletion(deletion))
    if (undone?.result) showToast('success', t('deletion.restored'))
    // A quick failure sets and clears `restoring` within one draw, which alone would not restart the time.
    if (!undone) setFailures((count) => count + 1)
    setRestoring(false)
  }
}
