// Values are known by these shapes. No pattern captures, and none goes back over a long run, so a line takes linear time.
import { CREDIT_UNIT } from '../../cells/credits'
import { COURSE_YEAR, GRADE_WORDS, MONTH_NAMES } from '../../cells/spellings'

export type TokenKind =
  | 'word'
  | 'number'
  /** These two are numbers that a label or a unit has marked. */
  | 'grade'
  | 'credits'
  /** It is a word for a pass or a failure, or a grade that may be a word of the name. */
  | 'verdict'
  | 'lode'
  | 'date'
  | 'year'
  /** It is part of a date, a fraction or a note, and fills no field. */
  | 'unclear'
  /** It is an emoji, a box or a sign such as `?`. */
  | 'symbol'
  /** It is the word for credits, until that has found its number. */
  | 'unit'
  /** It is an id or a sector, which only a printed list has. */
  | 'code'
  /** It is a known value of no use. */
  | 'aside'
  /** The words after a label such as `Docente:` are no exam's name. */
  | 'label'
  /** It is a bullet, a leader or a separator. */
  | 'break'
  | 'star'

const r = String.raw

const MONTHS = Object.values(MONTH_NAMES)
const MONTH = r`(?:${MONTHS.flat().join('|')})\b\.?`
const YEAR = r`(?:19|20)\d\d`
/** In `27 Jan 23, 2023` the day follows the month, so the number before it is something else. */
const MONTH_AFTER_DAY = r`${MONTH}(?! \d\d?(?:st|nd|rd|th)?,? ${YEAR}\b(?![/-]))`
const DATES = [
  r`\d\d?[/.-]\d\d?[/.-]${YEAR}|${YEAR}(?:-\d\d?-|/\d\d?/|\.\d\d?\.)\d\d?|\b\d\d?/\d\d?/\d\d(?![\d/])`,
  // 12-02-24 could start with its year. It fails its row, and its parts are no grades.
  r`\b\d\d?[.-](?:0\d|1[0-2])[.-]\d\d\b`,
  r`\b\d\d?(?:°|st|nd|rd|th)?[ /-]${MONTH_AFTER_DAY},?[ /-](?:${YEAR}|['’]?\d\d(?![\d/:]| ?(?:${CREDIT_UNIT})))`,
  r`\b${MONTH} \d\d?(?:st|nd|rd|th)?,? ${YEAR}`
]
const GRADE = r`(?:1[89]|2\d|3[0-3])`
const IN_WORDS = r`\b(?:${GRADE_WORDS.join('|')}|ventitré)'?`
const OUT_OF_30 = ' ?(?:/|su) ?(?:30(?!0)|trenta|trentesimi)'
const LODE = r`(?:(?:e|con|cum|with) ?)?(?:lode|laude|honou?rs|distinction|l(?![a-z\d'’]|-[a-z])|[/(]l(?![\w'’-]))`
const AGAIN_IN_WORDS = r` ?\(${IN_WORDS}(?:${OUT_OF_30})?(?: ?${LODE})?(?![a-zé])`
/** With the ministry's areas, a sector can be cut from a name that it is glued to. */
const AREAS =
  'MAT|INF|FIS|CHIM|GEO|BIO|MED|AGR|VET|ICAR|IUS|SPS|ING-IN[DF]|SECS-[PS]|L-(?:ANT|ART|FIL-LET|LIN|OR)|M-(?:DEA|EDF|FIL|GGR|PED|PSI|STO)'

/** These need no space around them, and match in any case. Where two start at one position, the first wins. */
export const SHAPES: [TokenKind, string][] = [
  ['date', r`(?:\b(?:il|in data|on) )?(?:${DATES.join('|')})(?:,? (?:ore )?\d\d?:\d\d\b)?`],
  // These match 2023/2024, a.a. 23/24, a clock, 87% and Euro 16,00.
  ['aside', r`${YEAR}(?: ?[/–-] ?${YEAR}|[/–-]\d\d)|\ba\.? ?a\b\.?(?::? ?\d\d[/-]\d\d\b)?`],
  ['aside', r`(?:^|\bore )\d\d?:\d\d\b|\d{1,3}(?:[.,]\d\d?)? ?%`],
  ['aside', r`(?:\beuro?|€)\.? ?\d[\d.,]{0,9}|\b\d[\d.,]{0,9} ?(?:euro?\b|€)`],
  // These match feb 2024, gen '25, 12 feb, 02/2024 and febbraio.
  ['unclear', r`\b${MONTH} ?(?:${YEAR}|['’]\d\d)|\b\d\d? (?!ott\b)${MONTH_AFTER_DAY}|\b\d\d?/${YEAR}\b(?!/)`],
  ['unclear', r`\b(?:${MONTHS.map(([name]) => name).join('|')})\b`],
  // This matches an act's number (n. 28 del), a degree's class (L-31) and a footnote, as in B(2).
  ['aside', r`\bnr?[.°] ?\d{1,4} del\b|\bL-\d\d\b|\bLM(?:G|CU)?-\d\d?\b|(?:^|\b[a-f])\(\d\)(?= .)`],
  // This matches MAT/05, BIOS-14/A, and NN for an activity with no sector.
  [
    'code',
    r`(?:${AREAS}) ?/ ?(?!${GRADE} ?/)\d\d|[a-z]{3,4}-\d\d/[a-z]|\b[a-z-]{1,12}/[01]\d(?![\d/])|\bNN\b`
  ],
  // The scale may stand on a line of its own.
  ['aside', r`^/ ?30\b`],
  // These match 28/30, ventotto/30, 30 e lode, 30L/30 and 27 (ventisette).
  ['grade', r`(?:${GRADE}(?:[.,]\d\d?)?|${IN_WORDS})${OUT_OF_30}(?: ?${LODE})?(?:${AGAIN_IN_WORDS})?`],
  ['grade', r`(?:${GRADE} ?|${IN_WORDS} )${LODE}(?:${OUT_OF_30})?|${GRADE}${AGAIN_IN_WORDS}|\b30\+`],
  // Text recognition may take a grade's digit for a letter, as in 2B, which fails its row.
  ['grade', '^[12][a-z]$'],
  ['aside', r`\blode ?:? ?no\b`],
  ['unclear', r`\b\d{1,3} ?(?:/|su) ?\d{3}\b(?: ?${LODE})?|110 ?${LODE}|\b(?:senza|no|niente) lode\b`],
  ['lode', r`\b(?:(?:e|con|cum|with) )?(?:lode|laude)\b(?: ?: ?s[iì])?|\bwith (?:honou?rs|distinction)`],
  ['year', COURSE_YEAR],
  // These match Pagina 1 di 2, 72 ore, 2° semestre and Verbale: 20.
  ['aside', r`\b(?:pag(?:ina|e|\.)?|foglio):? ?\d{1,3}(?: ?(?:di|of|/) ?\d{1,3})?`],
  ['aside', r`\b\d{1,3} (?:ore|hours|esami|exams|lodi)\b(?! ?\d\d?[:.])`],
  ['aside', r`\b(?:\d(?:[°º^]|st|nd) ?|(?:primo|secondo|ii?) )sem(?:estre|ester)?\b`],
  ['aside', r`\b(?:semestre|semester|periodo|ore|verbale)(?::\s?\d{1,3}|\s[1-6])\b`],
  ['unclear', r`\b(?:note|nota|notes|commento) ?:.+|\b\d\d?[/+x]\d\d?\b(?!/)`],
  ['label', r`\b(?:docent[ei]|titolare|professor(?:essa|e)?|teacher|lecturer|(?:prof|dott)(?:\.ssa)?)\b`],
  [
    'label',
    r`\bs\.?s\.?d\b|\b(?:settore|sede|tipo(?:logia)?|ambito|taf|cod(?:ice|\.)?|modalit[aà]|sessione) ?:`
  ],
  // The name follows these.
  ['break', r`^(?:nome )?(?:esame|corso|insegnamento|materia|attivit[aà](?: [a-z]+)?|exam|course) ?:`],
  ['word', r`\bvoto finale\b`]
]

export const PLAIN: [TokenKind, string][] = [
  ['code', r`\d{5,}(?!\d|[A-Z]{1,3}\b)|[[(][A-Z]{0,6}\d{3,12}[A-Z\d]{0,8}[\])]`],
  // A unit may be glued to a number, while any other letter makes a word of it.
  ['number', r`\d+(?:[.,]\d+)?(?![.,]?\d|[°º]|(?!(?:${CREDIT_UNIT}|CFU|Cfu|ECTS|CR)(?!\p{L}))\p{L})`],
  ['word', r`(?:cfu|CFU|[vV]oto)(?=\d)|[A-Z]-\d\b|[\p{L}\d][\p{L}\p{M}\d°º'’´\x60+#]*|&`],
  ['star', r`\*+|[†‡§]`],
  ['break', r`[\t|;·•→➡▪…]| {3,}|[._–—-]{3,}|[-=]>`],
  ['symbol', r`\[[ xX]?\]|>(?=\d)|[?~≈≥<☐✓✗✘\p{Extended_Pictographic}]`]
]
