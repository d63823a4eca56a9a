// Invented lists in which something has no known role. A bar stands for a line break.
import { listReport } from '../../../../scripts/lib/listReport'
import { proposalsOf, withChecks } from '../apply/rowEdits'
import { brief, HEADER, NOW, read, ROW, summaryOf } from './readings'

const lines = (text) => text.replaceAll('|', '\n')
const summary = (text, answers?) => summaryOf(lines(text), answers)
const BOTH = ['Analisi 28/9', 'Fisica 24/6']
const NOTE = 'Analisi 28 9 cfu|Fisica 24 6 cfu|'

describe('after two exams of a note', () => {
  test.each([
    'Economia: 27 (6 cfu) frequentato',
    'Economia: 27 (6 cfu) meglio del previsto',
    'Economia: 27 (6 cfu) bocciato 2 volte',
    'Termodinamica - 9 CFU - esonero 26',
    'Termodinamica - 9 CFU - aula 21',
    'Termodinamica esonero 26 9 cfu',
    'Spagnolo: 30 (6 cfu) non fa media',
    'Reti 6 cfu (obiettivo 28)',
    'Reti 25 6 cfu in attesa di accettazione',
    'Reti 19 6 cfu ❌',
    '- [ ] Reti 27 6 cfu',
    'Reti 6 cfu 27?',
    'Reti 6 cfu >27',
    'Reti 6 cfu 27/28',
    'Reti 6+6 cfu 30',
    'Reti28 6 cfu',
    '28x6 Reti',
    '29 Reti 1 CFU: 9 febbraio 2020',
    '30 Reti 3 cfu 3',
    "23 Reti 2 cfu 15 lug '25",
    'Reti 6 cfu esame il 22',
    'Reti 6 cfu 27 (scritto 25, orale 29)',
    'Reti 28 (3 tentativi)',
    'Reti 6 cfu 12/02/2024',
    'Inglese 3 cfu ✅',
    'Controllo ottimo 6 cfu',
    'Mi serve 27 di Chimica 6 cfu',
    'Reti 28/30 6 cfu, Ottica 28/30 6 cfu',
    'Reti 19 6 cfu|ma l’ho rifiutato',
    'Reti minimo 25 6 cfu',
    'Reti 28 9 '.repeat(800)
  ])('%#: the student must say whether the third is a pass', async (text) => {
    const { exams, toCheck } = await read(lines(NOTE + text))
    expect([exams.map(brief), toCheck[0].line, proposalsOf(toCheck)]).toEqual([BOTH, 3, []])
  })

  test.each([
    ['Linguistica 6 cfu 25 (prof severo)', 'Linguistica 25/6', 'prof severo'],
    ['Linguistica 6 cfu 25, con Rossi', 'Linguistica 25/6', 'con Rossi'],
    ["Anatomia (12 cfu) 27 gen '25", 'Anatomia 27/12', "gen '25"],
    ['Chimica (6 cfu) 28 febbraio 2025', 'Chimica 28/6', 'febbraio 2025'],
    ['Filologia 6 cfu 20 febbraio', 'Filologia 20/6', 'febbraio']
  ])('%s waits, and one tap confirms %s', async (text, reading, notes) => {
    const { exams, toCheck } = await read(lines(NOTE + text))
    const confirmed = await read(lines(NOTE + text), withChecks({}, proposalsOf(toCheck)))
    expect(exams.map(brief)).toEqual(BOTH)
    expect([brief(confirmed.exams[2]), confirmed.exams[2].notes, confirmed.toCheck]).toEqual([
      reading,
      notes,
      []
    ])
  })

  test.each([
    ['Da dare|Reti 6 cfu', ['not passed: Reti/6']],
    ['Reti - TBD - 6 cfu', ['not passed: Reti/6']],
    ['Reti 6 cfu 25 giugno 2026', ['not passed: Reti/6']],
    ['Rifiutati:|Reti 19 6 cfu', ['check 4: ?']],
    ['Voti previsti|Reti 27 6 cfu|2° anno|Ottica 21 6 cfu', ['Ottica 21/6', 'check 4: ?']],
    ['Reti 18 6 cfu|Reti 27 6 cfu', ['Reti 27/6', 'check 3: ?']],
    [
      'Reti 1 27 6 cfu 10/01/2025|Reti logiche 1 27 6 cfu 10/01/2025',
      ['Reti logiche 1 27/6 2025-01-10', 'check 3: ?']
    ],
    ['Reti 19 6 cfu|rifiutato, lo ridò a settembre', ['check 3: ?', expect.stringContaining('check 4')]],
    ['RETI=27 CFU=6', ['RETI 27/6']],
    ['Reti 6cfu27', ['Reti 27/6']],
    ['Reti 27 (ventisette) 6 cfu|Ottica 30 (trenta e lode) 6 cfu', ['Reti 27/6', 'Ottica 30L/6']],
    ['Reti 30/30 with distinction 6 cfu', ['Reti 30L/6']],
    ['Imposta di bollo - Euro 16,00|Average mark 26.40|Aut. n. 28 del 20/03/2019', []]
  ])('%s', async (text, expected) => {
    expect(await summary(NOTE + text)).toEqual([...BOTH, ...expected])
  })

  test('the answer decides whether a row is an exam or still to take', async () => {
    const text = `${NOTE}Reti - 6 CFU - scritto 22`
    expect(await summary(text, withChecks({}, [[3, 'passed']]))).toEqual([...BOTH, 'Reti 22/6'])
    expect(await summary(text, withChecks({}, [[3, 'notPassed']]))).toEqual([...BOTH, 'not passed: Reti/6'])
  })

  test('a pass can be kept out of the average by its answer', async () => {
    const { exams } = await read(
      lines(`${NOTE}Tedesco 6 cfu 30 non fa media`),
      withChecks({}, [[3, 'outOfAverage']])
    )
    expect(exams[2]).toMatchObject({ name: 'Tedesco', grade: 30, inAverage: false })
  })

  test('check-csv refuses, and names the lines', async () => {
    const report = await listReport(lines(`${NOTE}Reti 6 cfu 27?`), { now: NOW, fillsIn: true })
    expect(report).toEqual({ refused: expect.stringContaining('Rows to check'), toCheck: [3] })
  })
})

test.each([
  ['a row’s number', '* 17 - Analisi 28 9|* 18 - Fisica 24 6|* 19 - Logica', [...BOTH, 'check 3: ?']],
  [
    'a day, where most lines have one',
    'Reti 6 cfu 20 febbraio|Latino 12 cfu 28 14 gennaio',
    ['check 1: ?', 'check 2: Latino 28/12']
  ],
  ['numbered rows with commas', '1. Analisi, 9 crediti, 28|2. Fisica, 6 crediti, 24', BOTH],
  [
    'a spare cell without a title',
    'Analisi;28;9;|Fisica;24;6;|Reti;27;6;facile',
    [...BOTH, 'check 3: Reti 27/6']
  ],
  [
    'a date in a column that is mostly empty',
    'Analisi;28;9;-|Fisica;24;6;-|Reti;27;6;24/05/2024',
    [...BOTH, 'check 3: Reti 27/6']
  ],
  [
    'a remark in a table’s name',
    'Esame;CFU;Voto|Analisi;9;28|Fisica;6;24|Reti (scritto);6;22',
    [...BOTH, 'check 4: ?']
  ],
  [
    'a remark in an ignored column',
    'Esame;CFU;Voto;Commento|Analisi;9;28;ok|Fisica;6;24;|Reti;6;19;rifiutato',
    [...BOTH, 'check 4: ?']
  ],
  [
    'notes that say a grade is not final',
    'Esame;CFU;Voto;Note|Analisi;9;28;con Rossi|Fisica;6;24;|Reti;6;26;esonero|Ottica;6;20;da ridare',
    [...BOTH, 'check 4: ?', 'check 5: ?']
  ],
  [
    'a retake in a table',
    'Esame;CFU;Voto;Data|Analisi;9;28;10/01/2025|Fisica;6;19;11/02/2025|Fisica;6;24;11/07/2025',
    ['Analisi 28/9 2025-01-10', 'Fisica 24/6 2025-07-11', 'check 3: ?']
  ],
  [
    'modules in a table',
    'Esame;CFU;Voto;Data|Fisica;6;19;11/02/2025|Fisica;6;24;11/02/2025',
    ['Fisica 19/6 2025-02-11', 'Fisica 24/6 2025-02-11']
  ],
  [
    'a heading in a table',
    'Analisi;9;28|Rifiutati|Reti;6;19|Secondo anno|Fisica;6;24',
    [...BOTH, 'check 3: ?']
  ],
  [
    'years in names',
    'Stage 1° anno 15 CFU 28|Stage 2° anno 20 CFU',
    ['Stage 1° anno 28/15', 'not passed: Stage 2° anno/20']
  ],
  ['a column of hoped-for grades', 'Esame;Voto atteso;CFU|Analisi;28;9', ['asks: missingColumn']],
  [
    'a stamp duty under a table',
    'Esame;CFU;Voto|Analisi;9;28|Fisica;6;24|Imposta di bollo - Euro 16,00',
    BOTH
  ],
  [
    'a table folded for a phone',
    'Attività\tVoto|Analisi\t28|Peso in crediti\t9|Fisica\t24|Peso in crediti\t6',
    BOTH
  ],
  [
    'columns lined up with tabs',
    'Esame\t\t\tData\t\tCFU\tVoto|Reti\t\t\t12/02/2024\t9\t28|Diritto commerciale\t03/07/2024\t6\t24',
    ['Reti 28/9 2024-02-12', 'Diritto commerciale 24/6 2024-07-03']
  ]
])('%s', async (_, text, expected) => {
  expect(await summary(text)).toEqual(expected)
})

test.each([
  'Esame;CFU;Voto|Inglese;3;RC|Stage;6;SO|Coro;2;rc',
  'Inglese 3 cfu RC|Stage 6 cfu SO|Coro 2 cfu RC'
])('each unknown result of %j is one question', async (text) => {
  expect((await read(lines(text))).questions).toMatchObject([
    { word: 'RC', count: 2 },
    { word: 'SO', count: 1 }
  ])
  const resultWords = new Map([
    ['RC', 'riconosciuto'],
    ['SO', 'notPassed']
  ])
  expect(await summary(text, { resultWords })).toEqual([
    'Inglese riconosciuto/3',
    'Coro riconosciuto/2',
    'not passed: Stage/6'
  ])
})

test.each([
  ['Fa media', 'sì', 'no', {}],
  ['Sovrannumero', '', 'x', {}],
  ['Extra', 'no', 'sì', { columns: { 3: 'out_of_average' } }]
])('the column %s keeps an exam out of the mean', async (title, counts, staysOut, answers) => {
  const text = lines(`Esame;CFU;Voto;${title}|Analisi;9;28;${counts}|Coro;3;30;${staysOut}`)
  expect((await read(text)).questions).toMatchObject(answers.columns ? [{ kind: 'flagColumn' }] : [])
  expect((await read(text, answers)).exams.map(({ inAverage }) => inAverage)).toEqual([undefined, false])
})

test.each(['Esame;CFU;Voto|Analisi I;9;28|', `${HEADER}|${ROW}|`])(
  '%j, pasted twice, is one question',
  async (table) => {
    expect(await summary(table + table)).toEqual(['asks: repeats'])
    expect((await read(lines(table + table), { repeats: 'once' })).exams).toHaveLength(1)
  }
)

test.each([
  [undefined, ['asks: parts']],
  ['whole', ['Anatomia C.I. 27/12', 'Fisica 24/6']],
  ['parts', ['Anatomia umana 26/8', 'Istologia 29/4', 'Fisica 24/6']]
])('an integrated course and its graded parts, answered %j', async (parts, expected) => {
  const text = 'Esame;CFU;Voto|Anatomia C.I.;12;27|Anatomia umana;8;26|Istologia;4;29|Fisica;6;24'
  expect(await summary(text, { parts })).toEqual(expected)
})

test.each([
  ['Primo anno di corso|Analisi 28 9|Media I anno 28|3° anno (in corso)|Fisica 24 6', [1, 3]],
  ['Esame;CFU;Voto|II ANNO;;|Analisi;9;28|Terzo anno di corso|Fisica;6;24', [2, 3]],
  ['Analisi|9 CFU|28|Anno 2|Fisica|6 CFU|24|Anno 3', [2, 3]],
  ['Esame;Anno;CFU;Voto|Analisi;2;9;28|Fisica 24 6 cfu', [2, 1]]
])('the course years of %j are %j', async (text, years) => {
  expect((await read(lines(text))).exams.map(({ courseYear }) => courseYear)).toEqual(years)
})
