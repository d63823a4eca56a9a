import { withItem } from '@/domain/changes'
import { startingDegree } from '@/domain/degrees/degree'
import type { Finish } from '@/domain/degrees/finish'
import type { DegreeType } from '@/domain/profile/profile'
import { keysOfDegree } from '@/services/storage/keys'
import { RecordError } from '@/services/storage/recordError'
import { find, type RecordQueue, timestamp } from './recordQueue'

export const degreeActions = (
  { queued, change, action, confirm, current }: RecordQueue,
  newId: () => string
) => ({
  startDegree: action(({ degrees, profile }, type: DegreeType) => {
    const degree = startingDegree(newId(), type, profile, timestamp())
    return { degrees: [...degrees, degree], openId: degree.id }
  }),

  /** Storing the choice only serves the next start, so the degree opens even if that fails. */
  openDegree: queued(async (id: string) => {
    await change(({ degrees }) => ({ openId: find(degrees, id, 'degreeGone').id })).catch(() => undefined)
    return confirm({ degreeId: find(current().degrees, id, 'degreeGone').id })
  }),

  finishDegree: action(({ degrees }, id: string, finished: Finish | null) => {
    const degree = find(degrees, id, 'degreeGone')
    return { degrees: withItem(degrees, { ...degree, plan: { ...degree.plan, finished } }) }
  }),

  deleteDegree: action(({ degrees }, id: string) => {
    const deleted = find(degrees, id, 'degreeGone')
    // Another browser tab may have deleted the others.
    if (degrees.length === 1) throw new RecordError('lastDegree')
    return { degrees: degrees.filter((degree) => degree !== deleted), discardedKeys: keysOfDegree(id) }
  })
})
