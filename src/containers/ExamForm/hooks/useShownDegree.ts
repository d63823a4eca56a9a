import { useState } from 'react'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { Degree } from '@/domain/degrees/degree'
import type { Saving } from '@/domain/saving/saveExam'
import { currentRecord, record, useRecord } from '@/store/record'
import { openIn } from '@/store/recordQueue'

/**
 * Returns the degree that the form describes. It stops following the record at a save, because a form that is sliding away
 * would take its own change for another tab's. `follow` starts again, for the next exam.
 */
export function useShownDegree() {
  const [frozen, setFrozen] = useState<Degree>()
  const degree = useRecord((state) => frozen ?? openIn(state))
  const follow = () => setFrozen(undefined)

  async function store(saving: Saving) {
    setFrozen(openIn(currentRecord()))
    const stored = await withErrorToast(record.saveExam(saving))
    if (!stored) follow()
    return stored?.result
  }

  return { degree, store, follow }
}
