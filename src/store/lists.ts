import { withId, withItem } from '@/domain/changes'
import type { DegreeValues } from '@/domain/degrees/degree'
import type { Gone } from '@/services/storage/recordError'
import { find } from './recordQueue'
import type { RecordChange, UndoStep } from './undo'

/** Gives the changes to one of a degree's lists, so that adding, editing, deleting and Undo are written once. */
function listOf<Item extends { id: string }>(
  itemsOf: (degree: DegreeValues) => readonly Item[],
  changeTo: (items: Item[]) => RecordChange,
  gone: Gone
) {
  const without = (degree: DegreeValues, id: string) =>
    changeTo(itemsOf(degree).filter((item) => item.id !== id))
  return {
    without,
    get: (degree: DegreeValues, id: string) => find(itemsOf(degree), id, gone),
    put: (degree: DegreeValues, item: Item) => changeTo(withItem(itemsOf(degree), item)),

    undoOfDeleting(degree: DegreeValues, item: Item, name: string): UndoStep {
      const index = itemsOf(degree).indexOf(item)
      return {
        subject: { kind: 'deletion', id: item.id, name },
        revert: (later) =>
          changeTo([...itemsOf(later).slice(0, index), item, ...itemsOf(later).slice(index)]),
        isOutdated: (later) => !!withId(itemsOf(later), item.id)
      }
    }
  }
}

export const examList = listOf(
  ({ exams }) => exams,
  (exams) => ({ exams }),
  'examGone'
)
export const plannedList = listOf(
  ({ plan }) => plan.planned,
  (planned) => ({ plan: { planned } }),
  'plannedGone'
)
export const deadlineList = listOf(
  ({ plan }) => plan.deadlines,
  (deadlines) => ({ plan: { deadlines } }),
  'deadlineGone'
)
