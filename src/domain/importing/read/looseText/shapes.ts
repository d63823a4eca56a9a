// The shapes by which values are known. No pattern captures, and none goes back over a long run, so a line takes linear time.
import { CREDIT_UNIT } from '../../cells/credits'
import { MONTH_NAMES } from '../../cells/spellings'
import { TEACHER } from './words'

export type TokenKind =
  | 'word'
  | 'number'
  /** A number that is marked as a grade, or as credits. */
  | 'grade'
  | 'credits'
  /** A word for a pass or a failure, or a grade that may be a word of the name. */
  | 'verdict'
  | 'lode'
  | 'date'
  /** Such as `28/9`, which may hold a result but cannot be read. */
  | 'fraction'
  /** The word for credits, until it has found its number. */
  | 'unit'
  /** An id or a sector, which only a printed list has. */
  | 'code'
  /** A value of no use. */
  | 'aside'
  /** Such as `Docente:`. The words after it are no exam's name. */
  | 'label'
  /** A bullet, a leader or a separator. */
  | 'break'
  | 'star'

const r = String.raw

const MONTH = r`(?:${Object.values(MONTH_NAMES).flat().join('|')})\b\.?`
const YEAR = r`(?:19|20)\d\d`
/** In `27 Jan 23, 2023` the day follows the month, so the number before it is something else. */
const MONTH_AFTER_DAY = r`${MONTH}(?! \d\d?(?:st|nd|rd|th)?,? ${YEAR}\b(?![/-]))`
const OUT_OF_30 = ' ?(?:/|su) ?(?:30(?!0)|trenta|trentesimi)'
const LODE = r`(?:(?:e|con|cum|with) ?)?(?:lode|laude|honou?rs|distinction|l(?![a-z\d'’]|-[a-z])|[/(]l(?![\w'’-]))`
/** The ministry's areas, so that a sector can be cut from a name that it is glued to. */
const AREAS =
  'MAT|INF|FIS|CHIM|GEO|BIO|MED|AGR|VET|ICAR|IUS|SPS|ING-IN[DF]|SECS-[PS]|L-(?:ANT|ART|FIL-LET|LIN|OR)|M-(?:DEA|EDF|FIL|GGR|PED|PSI|STO)'

/** These need no space around them, and match in any case. Where two start at one place, the first wins. */
export const SHAPES: [TokenKind, string][] = [
  // 12/02/2024, 2024-02-12, 12/2/24
  [
    'date',
    r`\d\d?[/.-]\d\d?[/.-]${YEAR}|${YEAR}(?:-\d\d?-|/\d\d?/|\.\d\d?\.)\d\d?|\b\d\d?/\d\d?/\d\d(?![\d/])`
  ],
  // 12-02-24 could start with its year. It fails its row, and its parts are no grades.
  ['date', r`\b\d\d?[.-](?:0\d|1[0-2])[.-]\d\d\b`],
  // 12 feb 2024, February 12, 2024
  [
    'date',
    r`\b\d\d?(?:°|st|nd|rd|th)?[ /-]${MONTH_AFTER_DAY},?[ /-](?:${YEAR}|\d\d(?![\d/:]| ?(?:${CREDIT_UNIT})))`
  ],
  ['date', r`\b${MONTH} \d\d?(?:st|nd|rd|th)?,? ${YEAR}`],
  // 2023/2024, a.a. 23/24
  ['aside', r`${YEAR} ?[/–-] ?(?:${YEAR}|\d\d)|\ba\.? ?a\b\.?(?::? ?\d\d[/-]\d\d\b)?`],
  // feb 2024, 12 feb, 9:41, 87%
  [
    'aside',
    r`\b${MONTH} ${YEAR}|\b\d\d? (?!ott\b)${MONTH_AFTER_DAY}|\b\d\d?:\d\d(?::\d\d)?\b|\d{1,3}(?:[.,]\d\d?)? ?%`
  ],
  // A degree's class, as in L-31, and an act's number, as in n. 28 del
  ['aside', r`\bnr?[.°] ?\d{1,4} del\b|\bL-\d\d\b|\bLM(?:G|CU)?-\d\d?\b`],
  // A grade that is only aimed at
  ['aside', r`\b(?:obiettivo|goal|target|punto al?)[:=]? ?(?:1[89]|2\d|30)\b(?:${OUT_OF_30})?(?: ?${LODE})?`],
  // MAT/05, BIOS-14/A, and NN for an activity with no sector
  ['code', r`(?:${AREAS}) ?/ ?\d\d|[a-z]{3,4}-\d\d/[a-z]|\b[a-z]{1,5}(?:-[a-z]{1,5}){0,2}/(?!30)\d\d|\bNN\b`],
  // 28/30, 30 e lode, 30L/30
  [
    'grade',
    r`\d\d(?:[.,]\d\d?)?${OUT_OF_30}(?: ?${LODE})?|(?:1[89]|2\d|30) ?${LODE}(?:${OUT_OF_30})?|\b30\+`
  ],
  // A card's grade with a digit taken for a letter, as in 2B. It fails its row.
  ['grade', '^[12][a-z]$'],
  // What is left of "ventotto/30", and marks out of 100 or 110
  [
    'aside',
    r`(?:/|\bsu) ?(?:30|trenta|trentesimi)\b|\b\d{1,3} ?(?:/|su) ?\d{3}\b(?: ?${LODE})?|110 ?${LODE}`
  ],
  ['aside', r`\blode ?:? ?no\b`],
  ['lode', r`\b(?:(?:e|con|cum|with) )?(?:lode|laude)\b(?: ?: ?s[iì])?|\bwith (?:honou?rs|distinction)`],
  // Pagina 1 di 2, 72 ore, 2° anno, Semestre: 1
  ['aside', r`\b(?:pag(?:ina|e|\.)?|foglio):? ?\d{1,3}(?: ?(?:di|of|/) ?\d{1,3})?`],
  ['aside', r`\b\d{1,3} (?:ore|hours|minuti|giorni|anni|esami|exams|lodi)\b(?! ?\d\d?[:.])`],
  ['aside', r`\b\d(?:[°º^]|st|nd|rd|th) ?(?:anno|year|sem[a-z]{0,6})\b(?: di corso)?`],
  [
    'aside',
    r`\b(?:anno(?: di corso)?|year|semestre|semester|periodo|aula|ore|verbale)(?:: ?\d{1,3}| [1-6])\b`
  ],
  ['aside', r`\b(?:note|nota|notes|commento) ?:.*`],
  ['label', r`\b${TEACHER}\b|\b(?:prof|dott)(?:\.ssa|\.|\b)|\bs\.?s\.?d\b\.?`],
  [
    'label',
    r`\b(?:settore|sede|aula|tipo(?:logia)?|ambito|taf|cod(?:ice|\.)?|modalit[aà]|appello|sessione|anno accademico) ?:`
  ],
  // The name follows these.
  [
    'break',
    r`\b(?:nome (?:esame|corso|insegnamento)|esame|insegnamento|materia|attivit[aà](?: didattica| formativa)?|exam|course) ?:`
  ],
  ['fraction', r`\b\d\d?/\d\d?\b(?!/)`]
]

/** What stands between those. */
export const PLAIN: [TokenKind, string][] = [
  ['code', r`\d{5,}(?!\d|[A-Z]{1,3}\b)|[[(][A-Z]{0,6}\d{3,12}[A-Z\d]{0,8}[\])]`],
  // A unit may be glued to a number, while any other letter makes a word of it.
  ['number', r`\d+(?:[.,]\d+)?(?![.,]?\d|[°º]|(?!(?:${CREDIT_UNIT}|CFU|Cfu|ECTS|CR)\b)\p{L})`],
  ['word', r`(?:cfu|CFU|[vV]oto)(?=\d)|[A-Z]-\d\b|[\p{L}\d][\p{L}\p{M}\d°º'’´\x60+#]*|&`],
  ['star', r`\*+|[†‡§]`],
  ['break', r`[\t|;·•→…]| {3,}|[._–—-]{3,}|[-=]>`]
]
