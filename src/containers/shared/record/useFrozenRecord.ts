import { useState } from 'react'
import { currentRecord, useRecord } from '@/store/record'
import type { RecordState } from '@/store/recordQueue'
import { withErrorToast } from './withErrorToast'

/**
 * Reads the record for a page that previews a change. From `store` on, the value stays as it was, because a page that is
 * sliding away would otherwise preview the change again on top of itself. A failure, or `follow`, ends that.
 */
export function useFrozenRecord<Selected>(select: (state: RecordState) => Selected) {
  const [frozen, setFrozen] = useState<Selected>()
  const shown = useRecord((state) => frozen ?? select(state))
  const follow = () => setFrozen(undefined)

  async function store<Result>(change: Promise<Result>, doneText?: string) {
    setFrozen(select(currentRecord()))
    const stored = await withErrorToast(change, doneText)
    if (!stored) follow()
    return stored?.result
  }

  return { shown, store, follow }
}
