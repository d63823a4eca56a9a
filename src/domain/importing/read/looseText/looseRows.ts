// Makes one row of each entry.
import { fold } from '../../../text'
import { isResult, mostly } from '../../cells/cellKinds'
import type { LooseCells, TextLine } from '../splitRows'
import { type Entry, hasResult, valuesOf } from './entry'
import { figuresOf } from './figures'
import { type ExamValues, habitsOf } from './habits'
import type { LooseLine } from './lines'
import {
  hasDecimals,
  hasKind,
  HIGHEST_NUMERAL,
  isFailure,
  isGradeNumber,
  mayBeResult,
  ofKind,
  sizeOf,
  type Value
} from './values'
import { CONNECTIVE, CREDITS_TITLE, FILLER, YEAR_TITLE } from './words'

export type LooseRow = TextLine & {
  cells: LooseCells
  otherCredits: string
  isStarred: boolean
  /** Whether it has a name, and one result or none. */
  isClear: boolean
  lines: LooseLine[]
}

/** No exam has more, and the rest of a run of numbers would only cost time. */
const MOST_VALUES = 40

/** So many names in a row hardly all end in a numeral. */
const FEWEST_FOR_COLUMN = 8

const hasDate = (entry: Entry) => hasKind(valuesOf(entry), 'date')

const linesOf = ({ names, details }: Entry) =>
  [...new Set([...names, ...details])].sort((a, b) => a.line - b.line)

/** Numbers before the names that count the rows. */
function rowNumbersOf(entries: Entry[]) {
  const leads = entries
    .flatMap((entry) => ofKind(valuesOf(entry).slice(0, 1), 'number'))
    .filter(({ isBeforeName }) => isBeforeName)
  const steps = leads.slice(1).map((lead, index) => sizeOf(lead) - sizeOf(leads[index]!))
  const counts = leads[0]?.text === '1' || (steps.length > 2 && mostly(steps, (step) => step === 1))
  return new Set(counts ? leads : [])
}

/** An exam's values, and apart from them a word such as `ottimo` that ends its name because a result follows. */
function partValues(entry: Entry, rowNumbers: Set<Value>) {
  const values = valuesOf(entry)
    .filter((value) => !rowNumbers.has(value))
    .slice(0, MOST_VALUES)
  const word = values.find(({ spelling }) => spelling)
  if (word?.kind === 'verdict' && values.some((value) => value !== word && mayBeResult(value)))
    return { nameWords: [word], values: values.filter((value) => value !== word) }
  // A name's numeral may wrap onto the line of the values.
  const [first, ...rest] = values
  const isUnderName = entry.details.length === 1 && entry.details[0]!.name === '' && rest.length > 0
  const mayBeWrapped =
    isUnderName && first?.kind === 'number' && !hasDecimals(first) && sizeOf(first) <= HIGHEST_NUMERAL
  return { nameWords: [], values: mayBeWrapped ? [{ ...first, spelling: first.text }, ...rest] : values }
}

/** Where no grade is written as a whole number, those such as `28,00` are the grades. */
function withWholeGrades(exams: ExamValues[]) {
  if (exams.some(({ values }) => hasKind(values, 'grade') || values.some(isGradeNumber))) return
  for (const { values } of exams)
    for (const number of ofKind(values, 'number'))
      number.text = number.text.replace(/^(1[89]|2\d|30)[.,]00?$/, '$1')
}

/** The values right after the name, up to the first that is something else. */
function endingOf(values: Value[], used: Value[]) {
  const following = values.filter(({ spelling }) => spelling)
  const end = following.findIndex((value) => used.includes(value))
  return end === -1 ? following : following.slice(0, end)
}

/** Joins a name's parts, and drops the words of a sentence around it, as in `ho preso 28 in Analisi da 9 CFU`. */
function nameOf({ names }: Entry, ending: Value[]) {
  const parts = [...names.map(({ line, name }) => ({ line, spelling: name })), ...ending]
  const words = parts
    .sort((a, b) => a.line - b.line)
    .map(({ spelling }) => spelling)
    .join(' ')
    .split(' ')
  const isFiller = (word: string, before?: string) =>
    /^\p{Ll}./u.test(word) &&
    (CONNECTIVE.test(fold(word)) || FILLER.test(word) || `${before} ${word}` === 'in data')
  while (words.length > 1 && isFiller(words.at(-1)!, words.at(-2))) words.pop()
  if (words.length > 1 && names[0]?.hasLead && /^(?:in|di|ad?)$/.test(words[0]!)) words.shift()
  return names.length > 0 ? words.join(' ').replace(/,$/, '') : ''
}

/** Where the remarks and the result disagree, a question mark joins the result, which then fails its row. */
function resultAmid(lines: LooseLine[], result: string, heedsDoubts: boolean) {
  const isUnsure =
    lines.some(({ hasSecondExam }) => hasSecondExam) ||
    (result === ''
      ? lines.some(({ isTicked }) => isTicked)
      : heedsDoubts && !isFailure({ text: result }) && lines.some(({ isDoubted }) => isDoubted))
  return isUnsure ? `${result}?` : result
}

/** `titles` is the folded text of the lines that hold only titles. */
export function looseRows(entries: Entry[], titles = ''): LooseRow[] {
  const exams = entries.filter(hasResult)
  const [isDated, hasCreditsTitle] = [mostly(exams, hasDate), CREDITS_TITLE.test(titles)]
  // Print leaves no column out, while a student may leave out the credits.
  const isPrinted = (entry: Entry) => hasCreditsTitle || linesOf(entry).some(({ hasCode }) => hasCode)
  const isWhole = (entry: Entry) => isPrinted(entry) && (!isDated || hasDate(entry))
  const rowNumbers = rowNumbersOf(entries)
  const parts = entries.map((entry) => {
    const { nameWords, values } = partValues(entry, rowNumbers)
    const next = values.find(({ spelling }) => spelling)
    const isNumeral =
      next?.kind === 'number' &&
      sizeOf(next) <= HIGHEST_NUMERAL &&
      !/[.,]00$/.test(next.text) &&
      !isWhole(entry)
    return { entry, nameWords, values, numeral: isNumeral ? next : undefined }
  })
  withWholeGrades(parts)

  const habits = habitsOf(parts)
  const read = parts.map((part) => {
    const figures = figuresOf(part, habits)
    return { ...part, ...figures, ending: [...part.nameWords, ...endingOf(part.values, figures.used)] }
  })
  const hasYearColumn =
    (exams.length >= FEWEST_FOR_COLUMN || (exams.length > 1 && YEAR_TITLE.test(titles))) &&
    read.every(
      ({ entry, ending }) => !hasResult(entry) || (isPrinted(entry) && ending.at(-1)?.kind === 'number')
    )
  const hasBullets = mostly(exams, ({ names }) => names[0]?.isBulleted || names[0]?.star === 'leading')
  // An empty box before every exam is only a bullet.
  const heedsDoubts =
    exams.length === 1 || !exams.every((entry) => linesOf(entry).some(({ isDoubted }) => isDoubted))

  return read.flatMap(({ entry, values, ending, result, credits, otherCredits, isClear }) => {
    const isExam =
      entry.names.length > 0
        ? result !== '' || credits !== ''
        : values.some((value) => mayBeResult(value) && isResult(value.text))
    // Beside dated exams, a line such as `B 27 25` belongs to a scale of letter grades.
    const isScale = isDated && !hasDate(entry) && /^[A-F]$/.test(entry.names[0]?.name ?? '')
    if (!isExam || isScale) return []
    const lines = linesOf(entry)
    const name = nameOf(entry, hasYearColumn ? ending.slice(0, -1) : ending)
    return {
      line: lines[0]!.line,
      raw: lines.map(({ raw }) => raw).join('\n'),
      cells: {
        name,
        date: ofKind(values, 'date')[0]?.text ?? '',
        credits,
        result: resultAmid(lines, result, heedsDoubts)
      },
      otherCredits,
      isStarred: lines.some(({ star }) => star === 'inside' || (star && !hasBullets)),
      isClear: isClear && name !== '' && !lines.some(({ hasSecondExam }) => hasSecondExam),
      lines
    }
  })
}
