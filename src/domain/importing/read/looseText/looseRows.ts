import type { CalendarDay } from '../../../calendarDay'
import { mostly } from '../../cells/cellKinds'
import { callsForCheck, TICK } from '../../cells/remarks'
import { readResult } from '../../cells/results'
import { doubtOf, type Reading } from './doubtOf'
import { type Entry, linesOf } from './entry'
import { examsOf } from './examValues'
import { figuresOf } from './figures'
import { habitsOf } from './habits'
import { isCapitalised, isFailure, type Token } from './values'
import { FILLER } from './words'

const LONGEST_REMARK = 200

/** Joins a name's parts, and drops the words of a sentence around it, as in `ho preso 28 in Analisi da 9 CFU`. */
function nameOf({ names }: Entry, ending: Token[]) {
  const words = [...names, ...ending.map(({ line, source }) => ({ line, name: source }))]
    .sort((a, b) => a.line - b.line)
    .flatMap(({ name }) => name.split(' '))
  while (words.length > 1 && FILLER.test(words.at(-1)!)) words.pop()
  if (words.length > 1 && names[0]?.hasLead && /^(?:in|di|ad?)$/.test(words[0]!)) words.shift()
  return names.length > 0 ? words.join(' ') : ''
}

/** A grade may be mistyped, as `28/9` is, or stand as a tick. */
const hintsAtResult = ({ text }: Token) => /^(?:1[89]|[23]\d)(?:[,./+x]\d\d?)?$/.test(text) || TICK.test(text)

function isExam({ name, result, credits, date, leftovers, doubt }: Reading, isDated: boolean) {
  // Beside dated exams, a line such as `B 27 25` belongs to a scale of letter grades.
  if (isDated && !date && /^[A-F]$/.test(name)) return false
  return name ? result || credits || doubt || leftovers.some(hintsAtResult) : result && !isFailure(result)
}

export function looseRows(entries: Entry[], today: CalendarDay, titles = '') {
  const exams = examsOf(entries, today, /\b(?:cfu|ects|crediti|credits)\b/.test(titles))
  const habits = habitsOf(exams, /\b(?:anno|year|sem)/.test(titles))
  const figured = exams.map((exam) => ({ ...exam, ...figuresOf(exam, habits) }))
  const graded = figured.filter(({ result }) => result)
  const isDated = mostly(graded, ({ date }) => date)
  const hasBullets = mostly(graded, ({ entry }) => entry.names[0]?.hasLead)
  // In print, capitalised words beside most results are a column, such as the teacher.
  const hasWordColumn =
    graded.length > 1 &&
    mostly(graded, (exam) => (exam.isPrinted || isDated) && exam.leftovers.some(isCapitalised))

  return figured.flatMap((exam) => {
    const { entry, result, credits, date, year } = exam
    const isOfColumn = (value: Token) => isCapitalised(value) && !callsForCheck(value.text)
    const leftovers = exam.leftovers.filter((value) => !(hasWordColumn && isOfColumn(value)))
    const remark = leftovers.map(({ source }) => source).join(' ')
    const reading = { ...exam, leftovers, remark, name: nameOf(entry, [...exam.nameWords, ...exam.ending]) }
    if (!isExam(reading, isDated)) return []
    // A word such as `RC` in the result's stead is asked about once for all its rows.
    const isResultWord = !result && /^[A-Z]{2,4}$/.test(remark)
    const lines = linesOf(entry)
    return {
      line: lines[0]!.line,
      raw: lines.map(({ raw }) => raw).join('\n'),
      textCells: {
        name: reading.name,
        date: date?.text ?? '',
        credits: credits ? credits.text : '',
        result: exam.hasLode
          ? `${readResult(result!.text).grade}L`
          : (result?.text ?? (isResultWord ? remark : '')),
        course_year: year?.text ?? '',
        notes: isResultWord ? '' : remark.slice(0, LONGEST_REMARK)
      },
      doubt: isResultWord ? undefined : doubtOf(reading, habits.isRegular, today),
      isStarred: lines.some(({ star }) => star === 'inside' || (star && !hasBullets)),
      lines
    }
  })
}

export type LooseRow = ReturnType<typeof looseRows>[number]
