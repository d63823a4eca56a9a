// Gathers lines into exams: a line with a name starts one, and lines of only values join it.
import { mostly } from '../../cells/cellKinds'
import { isStillToTake } from '../../cells/spellings'
import { type Draft, type Entry, hasResult, isCard, valuesOf } from './entry'
import type { LooseLine } from './lines'
import { dropSubtitles, joinWrappedNames } from './nameLines'
import { fieldOf, hasKind, mayBeResult } from './values'
import { type WrapTest, wrapTest } from './wrapTest'

/** No name takes more lines, so of a longer run of words only the ends matter. */
const MOST_NAME_LINES = 5
/** No card has more, and looking over a longer run at each line would take quadratic time. */
const MOST_CARD_LINES = 20

const figureCount = (entry: Entry) =>
  valuesOf(entry).filter((value) => value.kind === 'number' || mayBeResult(value)).length

/** `Da fare` under an exam that has its result is the heading of those below, and not that exam's status. */
function headsNext({ name, values }: LooseLine, drafts: Draft[]) {
  const [previous, last] = [drafts.at(-2), drafts.at(-1)]
  if (name || values.length !== 1 || !isStillToTake(values[0]!.text)) return false
  if (!last || last.details.length > MOST_CARD_LINES || !hasResult(last)) return false
  // On a card of bare numbers, credits of 18 or more look like a result, but the card is then one number short.
  const isBare = isCard(last) && valuesOf(last).every(({ kind }) => kind === 'number')
  return !isBare || (!!previous && figureCount(last) >= figureCount(previous))
}

function draftsOf(lines: LooseLine[]) {
  const drafts: Draft[] = []
  let open: Draft | undefined
  let run: LooseLine[] = []
  /** Whether the run of word lines started right under the open entry. */
  let isUnder = false
  /** Whether titles or a page number have ended the run. A sector may stand between the lines of a name. */
  let isCut = false

  for (const line of lines) {
    if (line.role === 'aside') {
      isCut ||= !line.hasCode
      continue
    }
    const isApart = line.role !== 'exam' || (isUnder && run.length === 0 && headsNext(line, drafts))
    if (isApart || (line.name !== '' && (isCut || line.isAfterGap))) {
      run = []
      isUnder = isCut = false
    }
    if (isApart) open = undefined
    else if (line.values.length === 0) {
      run = [...run.slice(1 - MOST_NAME_LINES), line]
      if (isUnder && open!.below.length < MOST_NAME_LINES) open!.below.push(line)
    } else {
      const name = line.name ? line : run.pop()
      if (name && open?.below.at(-1) === name) open.below.pop()
      if (name || !open)
        drafts.push(
          (open = { names: name ? [name] : [], details: [], above: run, below: [], followsProse: !open })
        )
      open.details.push(line)
      run = []
      isUnder = true
      isCut = false
    }
  }
  return drafts
}

/** Words amid a card's values, or a name that wraps between them, cut one exam into two halves. */
function joinHalves(drafts: Draft[], wraps: WrapTest): Entry[] {
  const completes = (first: Entry | undefined, second: Entry) => {
    if (!first?.names.length || second.names.length === 0) return false
    const fields = new Set(valuesOf(first).map(fieldOf))
    return !valuesOf(second).some((value) => fields.has(fieldOf(value)))
  }
  const halfCount = drafts.filter(
    (draft, index) => isCard(draft) && completes(drafts[index - 1], draft)
  ).length
  // Otherwise only chance made one entry fit another.
  const isHabit = halfCount > 1 && halfCount * 3 > drafts.length

  const entries: Entry[] = []
  for (let index = 0; index < drafts.length; index++) {
    const [first, second] = [drafts[index]!, drafts[index + 1]]
    const fits = second && completes(first, second)
    const isWrapped = fits && !hasResult(first) && wraps(first.names.at(-1)!, second.names[0]!) === 2
    if (isWrapped || (fits && isHabit && isCard(second))) {
      entries.push({
        names: [...first.names, ...(isWrapped ? second.names : [])],
        details: [...first.details, ...second.details]
      })
      index++
    } else entries.push(first)
  }
  return entries
}

export function gatherEntries(lines: LooseLine[]): Entry[] {
  const drafts = draftsOf(lines)
  const exams = drafts.filter((draft) => draft.names.length > 0 && hasResult(draft))
  const testFor = (wrapsAnywhere: boolean) =>
    wrapTest(
      exams.flatMap(({ names }) => names),
      wrapsAnywhere
    )
  // A student types a name on one line, so only print and screens wrap one at any word.
  const isTypeset = mostly(
    exams,
    (exam) => isCard(exam) || exam.details.some(({ hasCode, values }) => hasCode || hasKind(values, 'date'))
  )
  const hasSubtitles = dropSubtitles(drafts, testFor(isTypeset))
  joinWrappedNames(drafts, testFor(isTypeset && !hasSubtitles))
  return joinHalves(drafts, testFor(false))
}
