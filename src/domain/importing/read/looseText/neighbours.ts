// Some lines are known only by the lines around them.
import { fold } from '../../../text'
import { mostly } from '../../cells/cellKinds'
import { flagNamed } from '../../cells/spellings'
import type { LooseLine } from './lines'
import { hasKind, mayBeResult, wholeOf } from './values'
import { HEADING, TEACHER, UNSURE_HEADING } from './words'

const TEACHER_LABEL = new RegExp(`^${TEACHER}:?$`)

const CLOCK = /^\s*\d\d?:\d\d\b/
const NETWORK = /\b(?:wi-?fi|lte|[45]g)\b/i

const isWordsOnly = (line?: LooseLine) => line?.role === 'exam' && line.values.length === 0

const isTypedExam = ({ role, name, values }: LooseLine) =>
  role === 'exam' && name !== '' && values.length > 0 && !hasKind(values, 'date')

const isValuesOnly = (line?: LooseLine) => line?.role === 'exam' && line.name === ''

/** The text under a label, and prose that card after card repeats. */
function markCardWording(lines: LooseLine[]) {
  const firstByWording = new Map<string, LooseLine>()
  lines.forEach((line, index) => {
    const above = lines[index - 1]
    const label = above?.raw.trim().toLowerCase() ?? ''
    const flag = /^lode:?$/.test(label) && flagNamed(line.raw.trim())
    if (flag) above!.role = flag === 'yes' ? 'exam' : 'aside'
    if (flag || (TEACHER_LABEL.test(label) && line.values.length === 0)) line.role = 'aside'
    if (line.role !== 'prose' || line.values.some(mayBeResult)) return
    const wording = line.raw.replace(/\d/g, '')
    const first = firstByWording.get(wording)
    if (first) first.role = line.role = 'aside'
    else firstByWording.set(wording, line)
  })
}

/** A screenshot starts with the clock, and a battery's charge may look like a grade. */
function markStatusBar(lines: LooseLine[]) {
  if (!CLOCK.test(lines[0]?.raw ?? '')) return
  for (const line of lines) {
    const isBar = ((line === lines[0] && !line.name) || NETWORK.test(line.raw)) && line.values.length <= 1
    if (!isBar) return
    line.role = 'aside'
  }
}

/** A mean under its label is no card's value. */
function markMeans(lines: LooseLine[]) {
  lines.forEach((line, index) => {
    const isMean =
      isValuesOnly(line) &&
      line.values.every((value) => value.kind === 'number' && Number.isNaN(wholeOf(value)))
    if (isMean && lines[index - 1]?.role === 'total') line.role = 'total'
  })
}

/** Between a name and its values, a heading's word is the name's end: `Algoritmi e strutture` above `dati`. */
function markNameEnds(lines: LooseLine[]) {
  lines.forEach((line, index) => {
    const isBetween = !line.isAfterGap && isWordsOnly(lines[index - 1]) && isValuesOnly(lines[index + 1])
    if (isBetween && line.role === 'prose' && HEADING.test(fold(line.name))) line.role = 'exam'
  })
}

/** Where names come before results, words after the values of a wrapped name are a column, such as the teacher. */
function dropLastColumns(lines: LooseLine[]) {
  const resultOf = ({ values }: LooseLine) => values.find(mayBeResult)
  const exams = lines.filter((line) => line.role === 'exam' && line.name && resultOf(line))
  if (!mostly(exams, (line) => !resultOf(line)!.isBeforeName)) return
  lines.forEach((line, index) => {
    const endsInWords =
      resultOf(line) && line.values.length > 1 && line.values.every(({ isBeforeName }) => isBeforeName)
    if (!endsInWords || line.isAfterGap || !isWordsOnly(lines[index - 1])) return
    line.name = ''
    for (const value of line.values) value.isBeforeName = false
  })
}

/** The same words may be a card's status or a screen's tab, so they count only as a note's heading. */
function markUnsureSections(lines: LooseLine[]) {
  let heading: LooseLine | undefined
  lines.forEach((line, index) => {
    const above = lines[index - 1]
    if (UNSURE_HEADING.test(fold(line.raw))) {
      const isSetApart = line.raw.includes(':') || (above && (line.isAfterGap || isTypedExam(above)))
      heading = isSetApart ? line : undefined
    } else if (!isTypedExam(line) || (line.isAfterGap && above !== heading)) heading = undefined
    else if (heading) line.isDoubted = true
  })
}

export function reviseByNeighbours(lines: LooseLine[]) {
  markStatusBar(lines)
  markCardWording(lines)
  markMeans(lines)
  markNameEnds(lines)
  dropLastColumns(lines)
  markUnsureSections(lines)
}
