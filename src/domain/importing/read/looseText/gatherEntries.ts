// Gathers lines into exams: a line with a name starts one, and lines of only values join it.
import { isStillToTake } from '../../cells/spellings'
import { type Entry, hasResult } from './entry'
import type { LooseLine } from './values'
import { joinWrappedNames } from './wrappedNames'

/** No card has more, and looking over a longer run at each line would take quadratic time. */
const MOST_CARD_LINES = 20

/** `Da fare` under an exam that has its result is the heading of those below, and not that exam's status. */
const headsNext = ({ raw }: LooseLine, open: Entry) =>
  open.below.length === 0 && isStillToTake(raw) && open.details.length <= MOST_CARD_LINES && hasResult(open)

export function gatherEntries(lines: LooseLine[]) {
  const entries: Entry[] = []
  let open: Entry | undefined
  let run: LooseLine[] = []
  /** Titles or a page number end the run, but a sector may stand between the lines of a name. */
  let isCut = false

  for (const line of lines) {
    if (line.role === 'aside') {
      isCut ||= !line.hasCode
      continue
    }
    const isApart = line.role !== 'exam' || (run === open?.below && headsNext(line, open))
    if (isApart || (line.name !== '' && (isCut || line.isAfterGap))) run = []
    isCut = false
    if (isApart) open = undefined
    else if (line.values.length === 0) run.push(line)
    else {
      const name = line.name ? line : run.pop()
      if (name || !open)
        entries.push((open = { names: name ? [name] : [], details: [], above: run, below: [] }))
      open.details.push(line)
      run = open.below
    }
  }
  joinWrappedNames(entries)
  return entries
}
