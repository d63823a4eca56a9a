import { nameKey } from '../../exams/examMatching'
import type { ListRow } from './rowTexts'

/** The rows that say just what an earlier one says, as when screenshots overlap. */
export function repeatsOf(rows: readonly ListRow[]) {
  const seen = new Set<string>()
  return new Set(
    rows.filter(({ texts: { name, date, credits, result } }) => {
      const key = [nameKey(name), date, credits, result].join('\n')
      return seen.has(key) || !seen.add(key)
    })
  )
}
