// Generated careers, and the ways in which certificates, apps and students print them.
import * as fc from 'fast-check'

const NAMES = [
  ...['Analisi 1', 'Analisi matematica II', 'Fisica 2', 'Inglese B2', 'Chimica', 'Basi di dati', 'Big Data'],
  ...[
    'Matematica discreta',
    'Media digitali',
    'Storia del 900',
    'Tirocinio',
    'Controllo ottimo',
    'Prova finale'
  ],
  ...["Storia dell'arte", 'Probabilità e statistica', 'Diritto privato (A-L)', 'Geometria 3'],
  'Elementi di economia e organizzazione aziendale',
  'Laboratorio di progettazione architettonica 1',
  'Diritto internazionale privato processuale'
]
const MONTHS = 'gen feb mar apr mag giu lug ago set ott nov dic'.split(' ')
const IN_WORDS = [
  ...['diciotto', 'diciannove', 'venti', 'ventuno', 'ventidue', 'ventitré', 'ventiquattro', 'venticinque'],
  ...['ventisei', 'ventisette', 'ventotto', 'ventinove', 'trenta']
]

const between = (min, max) => fc.noBias(fc.integer({ min, max }))
const twoDigits = (part) => String(part).padStart(2, '0')

const anyScore = fc
  .record({
    day: fc.tuple(between(2019, 2025), between(1, 12), between(1, 28)),
    credits: fc.constantFrom(2, 3, 5, 6, 6, 6, 8, 9, 9, 12, 12, 15, 18, 24),
    // 31 stands for 30L, and the two above it for the ungraded results.
    mark: between(18, 33)
  })
  .map(({ day, credits, mark }) => ({
    date: day.map(twoDigits).join('-'),
    credits,
    resultKind: { 32: 'idoneita', 33: 'riconosciuto' }[mark] ?? 'grade',
    grade: mark > 31 ? null : Math.min(mark, 30),
    lode: mark === 31
  }))

export const anyCareer = fc
  .tuple(
    fc.shuffledSubarray(NAMES, { minLength: 3, maxLength: 12 }),
    fc.array(anyScore, { minLength: 12, maxLength: 12 })
  )
  .map(([names, scores]) => names.map((name, index) => ({ name, ...scores[index] })))

const ungraded = ({ resultKind }, passed, recognised) => (resultKind === 'idoneita' ? passed : recognised)

const SPELLINGS = {
  result: [
    (exam) => (exam.grade ? `${exam.grade}${exam.lode ? 'L' : ''}` : ungraded(exam, 'idoneo', 'convalidato')),
    (exam) => (exam.grade ? `${exam.grade}${exam.lode ? ' e lode' : ''}` : ungraded(exam, 'Superato', 'RIC')),
    (exam) =>
      exam.grade ? `${exam.grade}/30${exam.lode ? ' con lode' : ''}` : ungraded(exam, 'APPR', 'Riconosciuto'),
    (exam) =>
      `Voto: ${exam.grade ? `${exam.grade}${exam.lode ? 'L' : ''}` : ungraded(exam, 'Idonea', 'Convalidata')}`,
    (exam) =>
      exam.grade
        ? `${IN_WORDS[exam.grade - 18]}${exam.lode ? ' e lode' : ''}`
        : ungraded(exam, 'approvato', 'riconosciuto')
  ],
  credits: ['#', '#,00', '#.0', '# CFU', '(#cfu)', 'Crediti: #', 'CFU #'].map(
    (form) =>
      ({ credits }) =>
        form.replace('#', credits)
  ),
  date: [
    ({ date }) => date.split('-').reverse().join('/'),
    ({ date }) => date,
    ({ date }) => `${Number(date.slice(8))} ${MONTHS[date.slice(5, 7) - 1]} ${date.slice(0, 4)}`
  ],
  sector: [() => 'ING-INF/05', () => 'MATH-03/A'],
  year: [() => '2023/2024']
}

function wrapped(name, width) {
  const lines = ['']
  for (const word of name.split(' ')) {
    if (lines.at(-1) && lines.at(-1).length + 1 + word.length > width) lines.push(word)
    else lines[lines.length - 1] = `${lines.at(-1)} ${word}`.trim()
  }
  return lines
}

/** Each gives an exam's lines from the lines of its name and its values. */
const LAYOUTS = {
  note: (name, values, { glue, bullet }) => [bullet + [name.join(' '), ...values].join(glue)],
  certificate: (name, values) => [...name.slice(0, -1), [name.at(-1), ...values].join(' ')],
  hangingName: (name, values) => [[name[0], ...values].join(' '), ...name.slice(1)],
  card: (name, values) => [...name, ...values],
  shortCard: (name, values, { glue }) => [...name, values.slice(1).join(glue), values[0]],
  badgeCard: (name, values) => [values[0], ...name, ...values.slice(1)]
}

const FRAMES = [
  [[], []],
  [['Il mio libretto', ''], ['Media ponderata: 26,41']],
  [
    ['Il sottoscritto NOME COGNOME, nato il 21/03/2001, dichiara:', 'Attività Voto CFU Data'],
    ['Pagina 1 di 1', 'Paese, 20/12/2025']
  ]
]

export const anyStyle = fc.record({
  layout: fc.constantFrom(...Object.keys(LAYOUTS)),
  order: fc.shuffledSubarray(['result', 'credits', 'date', 'sector', 'year'], { minLength: 5 }),
  leftOut: fc.subarray(['date', 'sector', 'year']),
  picks: fc.array(between(0, 209), { minLength: 5, maxLength: 5 }),
  glue: fc.constantFrom(' ', ' - ', ' · ', '    '),
  bullet: fc.constantFrom('', '- ', '• '),
  width: fc.constantFrom(32, 200),
  hasCodes: fc.boolean(),
  isUpperCase: fc.boolean(),
  frame: fc.constantFrom(...FRAMES)
})

/** The text, the exams that it holds, and the number of the line with each one's result. */
export function print(career, style) {
  const isCertificate = ['certificate', 'hangingName'].includes(style.layout)
  const fields = style.order.filter(
    (field) => !style.leftOut.includes(field) || (isCertificate && field === 'date')
  )
  const spell = (field, exam) =>
    SPELLINGS[field][style.picks[fields.indexOf(field)] % SPELLINGS[field].length](exam)
  const exams = career.map(({ date, name, ...exam }) => ({
    ...exam,
    name: style.isUpperCase ? name.toUpperCase() : name,
    ...(fields.includes('date') && { date })
  }))
  const lines = [...style.frame[0]]
  const resultLines = exams.map((exam, index) => {
    const name = wrapped(exam.name, style.width)
    if (style.hasCodes) name[0] = `${70210 + 7 * index} ${name[0]}`
    const own = LAYOUTS[style.layout](
      name,
      fields.map((field) => spell(field, exam)),
      style
    )
    const result = LAYOUTS[style.layout](name, fields, style).findIndex((line) => /\bresult\b/.test(line))
    return lines.push(...own) - own.length + result + 1
  })
  return { text: [...lines, ...style.frame[1]].join('\n'), exams, resultLines }
}
