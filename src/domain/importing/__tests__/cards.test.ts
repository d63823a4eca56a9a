// Invented screens of apps, as a phone's text recognition gives them. A bar stands for a line break.
import { summaryOf } from './readings'

const lines = (text) => text.replaceAll('|', '\n')
const BOTH = ['Analisi 1 28/9', 'Fisica 30L/6']
const DATED = ['Analisi 1 28/9 2024-02-12', 'Fisica 30L/6 2024-07-03']

test.each([
  ['the phone’s bars', '9:41|87%|Libretto|Analisi 1|9 CFU|28|Fisica|6 CFU|30L|Home|Profilo', BOTH],
  [
    'labels above values',
    'Analisi 1|Voto|28|CFU|9|Data|12/02/2024|Fisica|Voto|30 e lode|CFU|6|Data|03/07/2024',
    DATED
  ],
  ['labels below values', 'Analisi 1|28|Voto|9|Crediti|Fisica|30L|Voto|6|Crediti', BOTH],
  [
    'a line of labels',
    'Analisi 1|CFU Voto Data|9 28 12/02/2024|Fisica|CFU Voto Data|6 30L 03/07/2024',
    DATED
  ],
  ['labels and tabs', 'Esame:\tAnalisi 1|CFU\t9|Voto\t28|Esame:\tFisica|CFU\t6|Voto\t30L', BOTH],
  ['values parted by commas', 'Analisi 1|12/02/2024, 9 CFU, 28|Fisica|03/07/2024, 6 CFU, 30L', DATED],
  [
    'the grade beside the name',
    'Analisi 1 28|9 CFU - 12 febbraio 2024|Fisica 30L|6 CFU - 3 luglio 2024',
    DATED
  ],
  ['the grade before the name', '28 Analisi 1|9 CFU|30L Fisica|6 CFU', BOTH],
  ['a lode on its own line', 'Analisi 1|9 CFU|28|/30|Fisica|6 CFU|30|e lode', BOTH],
  [
    'a status and a date',
    'Analisi 1|Superato il 12/02/2024|CFU: 9|28/30|Fisica|Superato il 03/07/2024|CFU: 6|30 LODE',
    DATED
  ],
  [
    'English',
    'Analisi 1|Feb 12, 2024 • 9 credits|Grade 28|Fisica|July 3, 2024 • 6 credits|Grade 30 cum laude',
    DATED
  ],
  ['teachers with a title', 'Analisi 1|Prof. Mario Rossi|9 CFU|28|Fisica|Docente|Anna Neri|6 CFU|30L', BOTH],
  ['teachers under the name', 'Analisi 1|Mario Rossi|9 CFU|28|Fisica|Anna De Luca|6 CFU|30L', BOTH],
  ['teachers amid the values', 'Analisi 1|9 CFU|Mario Rossi|28|Fisica|6 CFU|Anna Neri|30L', BOTH],
  ['teachers at the end', 'Analisi 1|9 CFU|28|Giovanni Battista Esposito|Fisica|6 CFU|30L|Anna Neri', BOTH],
  [
    'years and kinds',
    '1° anno|Analisi 1|Obbligatorio|9 CFU|28|Secondo anno|Fisica|Anno 2 · Semestre 1|6 CFU|30L',
    BOTH
  ],
  [
    'figures on top',
    'Media ponderata|28,8|CFU acquisiti|15|Esami superati|Analisi 1|9 CFU|28|Fisica|6 CFU|30L',
    BOTH
  ],
  [
    'wording that every card repeats',
    'Analisi 1|Corso di laurea in Fisica|9 CFU • Scritto|28|Fisica|Corso di laurea in Fisica|6 CFU • Orale|30L',
    BOTH
  ],
  [
    'a lode with its yes or no',
    'Reti|30|Lode|No|6 CFU|Fisica|30|Lode|Sì|6 CFU',
    ['Reti 30/6', 'Fisica 30L/6']
  ],
  [
    'codes, and numerals after a dash',
    '26337 - INGLESE B - 1|6 cfu|Verbalizzato: Idoneo|28004 - INFORMATICA T-1|12 cfu|Prenota',
    ['INGLESE B - 1 idoneita/6', 'not passed: INFORMATICA T-1/12']
  ],
  ['an empty line after each line', 'Analisi 1||9 CFU||28||Fisica||6 CFU||30L', BOTH],

  [
    'wrapped names',
    'Fondamenti di|informatica|9 CFU|28|DIRITTO INTERNAZIONALE|PRIVATO|6 CFU|24|Fisica|6 CFU|18',
    ['Fondamenti di informatica 28/9', 'DIRITTO INTERNAZIONALE PRIVATO 24/6', 'Fisica 18/6']
  ],
  [
    'exams still to take, and credits that could be a grade',
    'Reti|6 CFU|Da sostenere|Tesi|24 CFU|Tirocinio|20 CFU|Superato|Controllo ottimo|6 CFU|27',
    ['Tirocinio idoneita/20', 'Controllo ottimo 27/6', 'not passed: Reti/6', 'not passed: Tesi/24']
  ],
  [
    'a grade that was misread',
    'Analisi 1|9 CFU|28|Fisica|6 CFU|80|Reti|6 CFU|24',
    ['Analisi 1 28/9', 'Reti 24/6', 'check 4: ?']
  ],
  ['a name that was lost', 'Analisi 1|9 CFU|28|6 CFU|24|Reti|6 CFU|24', ['Reti 24/6', 'check 1: ?']],
  ['all the grades at the end', 'Analisi 1|9 CFU|Fisica|6 CFU|28|30L', ['refused: byColumns']],
  ['a row of names, then a row of grades', 'Analisi Fisica Reti|28 24 30|9 6 6', ['waits: credits']]
])('%s', async (_, text, summary) => {
  expect(await summaryOf(lines(text))).toEqual(summary)
})

describe('a grade above the first name', () => {
  test.each(['', 'Libretto|', 'Mario Rossi|'])('is asked about, under %j', async (title) => {
    const text = lines(`${title}28|Analisi 1|9 CFU|30L|Fisica|6 CFU`)
    expect(await summaryOf(text)).toEqual(['asks: cardOrder'])
    expect(await summaryOf(text, { cardOrder: 'valuesFirst' })).toEqual(BOTH)
  })

  test.each([
    ['28|Analisi 1|9 CFU||30L|Fisica|6 CFU', BOTH],
    ['12/02/2024|Analisi 1|9 CFU|28|03/07/2024|Fisica|6 CFU|30L', DATED]
  ])('moves the values of every card in %j', async (text, summary) => {
    expect(await summaryOf(lines(text), { cardOrder: 'valuesFirst' })).toEqual(summary)
  })

  test('may come with all the other values', async () => {
    const text = lines('28/30 9 CFU|Analisi 1|30L 6 CFU|Fisica')
    expect(await summaryOf(text)).toEqual(['asks: cardOrder'])
    expect(await summaryOf(text, { cardOrder: 'valuesFirst' })).toEqual(BOTH)
  })

  test('may end a card that was cut off, and then stays in sight', async () => {
    const text = lines('21|Analisi 1|9 CFU|28|Fisica|6 CFU|30L')
    expect(await summaryOf(text)).toEqual(['asks: cardOrder'])
    expect(await summaryOf(text, { cardOrder: 'nameFirst' })).toEqual([...BOTH, 'line 1: name, credits'])
  })
})

test('a card that two screenshots show counts once, unless the student says that it is another exam', async () => {
  const text = lines('Analisi 1|9 CFU|28|Fisica|6 CFU|30L|Fisica|6 CFU|30L|Chimica|6 CFU|24')
  expect(await summaryOf(text)).toEqual(['asks: repeats'])
  expect(await summaryOf(text, { repeats: 'once' })).toEqual([...BOTH, 'Chimica 24/6'])
  expect(await summaryOf(text, { repeats: 'eachTime' })).toEqual([...BOTH, 'Fisica 30L/6', 'Chimica 24/6'])
})
