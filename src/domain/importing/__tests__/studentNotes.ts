// Writes a student's note from a known record, with a seed.
import { isOpen } from '../answers'
import { ImportError } from '../importError'
import { brief, read } from './readings'

const NAMES =
  `Analisi 1|Analisi matematica II|Fisica 2|Chimica|Basi di dati|Inglese B2|Diritto privato|Microeconomia
Storia del 900|Storia dell'arte|Probabilità e statistica|Matematica discreta|Media digitali|Tirocinio|Big Data|Latino
Geometria 3|Anatomia umana|Economia aziendale|Psicologia generale|Sistemi operativi|Ricerca operativa|Industria 4.0
Filosofia del diritto|Programmazione C++|Laboratorio di fisica|Scienza delle costruzioni|Patologia orale`.split(
    /[|\n]/
  )
const MONTHS =
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre'.split(' ')
const ORDERS = ['nrc', 'ncr', 'nrc', 'ncr', 'rnc']
const SEPARATORS = [' ', ' ', ' - ', ', ', '; ', ' / ', ' | ', '\t', ' – ', ': ', ' -> ', ' · ', '  ']
const BULLETS = ['', '', '- ', '• ', '* ', '#. ', '#) ', '# - ', '✅ ', '- [x] ']
const CREDITS = ['#', '# cfu', '# CFU', '#cfu', '(# cfu)', '(#)', '# crediti', 'cfu #', 'CFU: #', '[# CFU]']
const GRADES = ['#', '#', '#/30', 'voto #', 'voto: #']
const LODI = ['30L', '30 e lode', '30 lode', '30/30 e lode', '30 con lode']
const OTHER_LINES =
  `Esami fatti|I MIEI VOTI|Primo anno|2° anno:|Sessione estiva|Media 26,7|Totale: 96 cfu|---|Mario Rossi
Matricola 1234567|Media ponderata: 27,15|Imposta di bollo - Euro 16,00|Ricordarsi di pagare le tasse|a.a. 2023/2024
Aggiornato il 12/09/2025|Appunti sul drive|Secondo semestre|Tassa regionale 140 €|chiedere a Giulia le slide`.split(
    /[|\n]/
  )
/** The exam is passed with the grade that its line gives. */
const HARMLESS =
  `prof severo|difficile|al secondo tentativo|meglio del previsto|bocciato 2 volte|con Rossi|che fatica!
studiato 20 giorni|3 tentativi|frequentato|scritto 25, orale 29|insieme a Marco|rifiutato un 19|solo orale|😭`.split(
    /[|\n]/
  )
/** The line has a number like a grade, and the exam is not passed. `#` is that number. */
const NO_PASS =
  `scritto #|esonero #|aula #|# rifiutato|#?|obiettivo #|appello il #|# ❌|punto al #|primo parziale #
# ma non accettato|spero #|~#|media dei compagni #|pagina # del libro`.split(/[|\n]/)

function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1)
  const next = () => {
    state = (state + 0x6d2b79f5) | 0
    const mixed = Math.imul(state ^ (state >>> 15), state | 1)
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32
  }
  const between = (min, max) => min + Math.floor(next() * (max - min + 1))
  return { between, chance: (share) => next() < share, pick: (items) => items[between(0, items.length - 1)] }
}

function anyStyle({ pick }) {
  const [order, separator, credits, grade, lode] = [ORDERS, SEPARATORS, CREDITS, GRADES, LODI].map(pick)
  return { order, separator, credits, grade, lode }
}

function resultText(exam, style, { pick }) {
  if (exam.resultKind === 'idoneita') return pick(['idoneo', 'Idonea', 'superato', 'approvato'])
  if (exam.resultKind === 'riconosciuto') return pick(['riconosciuto', 'convalidato'])
  return exam.lode ? style.lode : style.grade.replace('#', exam.grade)
}

function anyExam(name, { between, pick }) {
  const mark = between(18, 33)
  return {
    name,
    credits: pick([3, 5, 6, 6, 6, 6, 8, 9, 9, 9, 10, 12, 12, 12, 15]),
    resultKind: { 32: 'idoneita', 33: 'riconosciuto' }[mark] ?? 'grade',
    grade: mark > 31 ? null : Math.min(mark, 30),
    lode: mark === 31
  }
}

function anyDate({ between, pick }) {
  const [year, month, day] = [between(2020, 2025), between(1, 12), between(1, 28)]
  const [name, pad] = [MONTHS[month - 1], (part) => String(part).padStart(2, '0')]
  return {
    date: `${year}-${pad(month)}-${pad(day)}`,
    whole: [`${pad(day)}/${pad(month)}/${year}`, `${day}/${month}/${year % 100}`, `${day} ${name} ${year}`],
    partial: pick([
      `${name.slice(0, 3)} '${year % 100}`,
      `${name} ${year}`,
      `${day} ${name}`,
      name,
      `${pad(month)}/${year}`,
      `${pad(day)}/${pad(month)}`
    ])
  }
}

/** `isPlain` leaves out remarks and partial dates. Each of `rows` has a line, and its exam unless that is not passed. */
export function writeNote(seed, isPlain) {
  const random = randomFrom(seed)
  const { between, chance, pick } = random
  const [usual, bullet, isMixed, isLowerCase] = [anyStyle(random), pick(BULLETS), chance(0.3), chance(0.2)]
  const dateForm = chance(0.3) ? between(0, 2) : undefined
  const [names, lines, rows] = [[...NAMES], [], []]

  for (let count = between(2, 14); count > 0; count--) {
    if (chance(0.15)) lines.push(...(chance(0.5) ? [''] : []), pick(OTHER_LINES))
    const [name] = names.splice(between(0, names.length - 1), 1)
    const exam = anyExam(isLowerCase ? name.toLowerCase() : name, random)
    const style = isMixed && chance(0.4) ? anyStyle(random) : usual
    const { date, whole, partial } = anyDate(random)
    const twist = isPlain || chance(0.65) ? undefined : pick(['remark', 'noPass', 'partialDate'])
    const isToTake = !twist && /[a-z]/i.test(style.credits) && rows.length > 0 && chance(0.1)
    const result =
      twist === 'noPass' ? pick(NO_PASS).replace('#', between(18, 30)) : resultText(exam, style, random)
    const parts = { n: exam.name, c: style.credits.replace('#', exam.credits), r: isToTake ? '' : result }
    // Words that follow a name with no pause at all cannot be told from it.
    const order = twist === 'noPass' && /^ +$/.test(style.separator) ? 'ncr' : style.order
    const cells = [...order].map((part) => parts[part]).filter(Boolean)
    const isDated = dateForm !== undefined && !isToTake && twist !== 'partialDate'
    if (isDated) cells.push(whole[dateForm])
    const remark = pick([' #', ' (#)', ', #', ' - #']).replace('#', pick(HARMLESS))
    const ending = { remark, partialDate: pick([' ', ', ', style.separator]) + partial }[twist] ?? ''
    const lead = (isToTake && /✅|x/.test(bullet) ? '' : bullet).replace('#', rows.length + 1)
    const line = lines.push(lead + cells.join(style.separator) + ending)
    rows.push({
      line,
      exam: isToTake || twist === 'noPass' ? undefined : { ...exam, ...(isDated && { date }) }
    })
  }
  return { text: lines.join('\n'), rows }
}

/** The rows that came out wrong, and whether the student was asked anything beyond the proposed values. */
export async function outcomeOf({ text, rows }) {
  const list = await read(text).catch((error) =>
    error instanceof ImportError ? undefined : Promise.reject(error)
  )
  if (!list) return { faults: [], isAsked: true }
  if (list.questions.some((question) => isOpen(question, {})) || list.unfilled.length > 0)
    return { faults: [], isAsked: true }

  const shown = new Set(
    [...list.toCheck, ...list.invalid].flatMap(({ line, raw }) =>
      raw.split('\n').map((_, index) => line + index)
    )
  )
  const textOf = (exam) => exam && `${brief(exam)} ${exam.dateUnknown ? '' : (exam.date ?? '')}`
  const got = new Map(list.valid.map(({ line, exam }) => [line, textOf(exam)]))
  const wanted = new Map(rows.map(({ line, exam }) => [line, textOf(exam)]))
  const faults = [...new Set([...got.keys(), ...wanted.keys()])]
    .filter((line) => !shown.has(line) && got.get(line) !== wanted.get(line))
    .map((line) => `${text.split('\n')[line - 1]} => ${got.get(line)}`)
  return { faults, isAsked: shown.size > 0, list }
}
