// Notes as students type them, and texts that are no list.
import { printedFigures } from '../apply/printedFigures'
import { read, refusalOf, summaryOf } from './readings'

const BOTH = ['Analisi 1 28/9', 'Fisica 30L/6']

test.each([
  'Analisi 1 9 28\nFisica 6 30L',
  'Analisi 1 - 28 - 9\nFisica - 30 e lode - 6',
  '1. Analisi 1: 28 (9)\n2. Fisica: 30 lode (6)',
  '1) Analisi 1 (9cfu) = 28\n2) Fisica (6cfu) = 30L',
  '* **Analisi 1** 28/30, 9 crediti\n* **Fisica** 30/30 e lode, 6 crediti',
  '- [x] Analisi 1 cfu 9 voto 28\n- [x] Fisica cfu 6 voto 30L',
  '✅ Analisi 1 → 28 · 9 CFU\n✅ Fisica → 30L · 6 CFU 🎉',
  'Analisi 1 28 9\nFisica 6 30L',
  'Analisi 1 28 9\nFisica 30 (L) 6',
  'Analisi 1 28/30 (ventotto/trenta) 9\nFisica 30/30/L (trenta/trenta e lode) 6',
  '28 Analisi 1 (9 cfu)\n30L Fisica (6 cfu)',
  'Analisi 1 9 cfu: 28\nFisica / 6 / 30L',
  'a) Analisi 1, 9 crediti, 28\nb) Fisica,30L,6',
  'Ho preso 28 in Analisi 1 da 9 cfu\nho preso 30 e lode in Fisica da 6 cfu',
  'ESAMI\nPrimo anno:\nAnalisi 1 9 CFU 28\n\nSecondo anno:\nFisica 6 CFU 30L\nTotale 15 CFU',
  'Analisi 1 9 cfu, 28\nFisica 6 cfu, 30L',
  'Analisi 1\u00a028\u00a09\u200b\r\nFisica  30L  6  '
])('%j', async (text) => {
  expect(await summaryOf(text)).toEqual(BOTH)
})

test.each([
  [
    'a numeral is not the credits',
    'Fisica 6 24\nChimica 9 25\nAnalisi 2 28',
    ['Fisica 24/6', 'Chimica 25/9', 'line 3: credits']
  ],
  ['a year is not the credits', 'Fisica 24 1\nChimica 25 2', ['waits: credits']],
  [
    'a thesis follows the others',
    'Fisica 6 24\nTesi 21 30\nStage 18 idoneo',
    ['Fisica 24/6', 'Tesi 30/21', 'Stage idoneita/18']
  ],
  ['a thesis alone could be either way', 'Tesi 21 30', ['check 1: ?']],
  [
    'numbers and results in names',
    'Industria 4.0 28 6\nStoria del 900 27 9\nMatematica discreta 2 24 6\nRic. operativa 22 6\nC++ 30 6\nIdoneità informatica idoneo 3',
    [
      'Industria 4.0 28/6',
      'Storia del 900 27/9',
      'Matematica discreta 2 24/6',
      'Ric. operativa 22/6',
      'C++ 30/6',
      'Idoneità informatica idoneita/3'
    ]
  ],
  [
    'failures, and exams still to take',
    'Fisica 24 6\nChimica 19 rifiutato 9 cfu\nReti non superato 6 cfu\nMatematica discreta 6 cfu\nLogica 9 crediti\nBasi di dati',
    [
      'Fisica 24/6',

      'not passed: Reti/6',
      'not passed: Matematica discreta/6',
      'not passed: Logica/9',
      'check 2: ?'
    ]
  ],
  [
    'mistyped grades stay in sight',
    'A 24 6\nB 25 6\nC 26 6\nD 27 6\nChimica 82 9\nReti 27,5 6\nLogica 28/9\nOttica 28L 6',
    ['A 24/6', 'B 25/6', 'C 26/6', 'D 27/6', 'check 5: ?', 'check 6: ?', 'check 7: ?', 'line 8: lode']
  ],
  ['two exams on one line', 'Analisi 28/30 9 Fisica 24 6', ['check 1: ?']],
  [
    'a line in another table’s order',
    'Esame;CFU;Voto\nFisica;6;24\nReti 28 9;;\nLogica, 6, 30L\nOttica 6 cfu',
    ['Fisica 24/6', 'Reti 28/9', 'Logica 30L/6', 'not passed: Ottica/6']
  ],
  [
    'a line without separators or credits',
    'Fisica;6;24\nReti;9;25\nAnalisi 1 28',
    ['Fisica 24/6', 'Reti 25/9', 'line 3: credits']
  ]
])('%s', async (_, text, summary) => {
  expect(await summaryOf(text)).toEqual(summary)
})

test('starred grades count in the mean or not, as the student says', async () => {
  const marks = async (starred) =>
    (await read('Fisica 24 6\nTedesco 30* 6\n* Coro idoneo 3', { starred })).exams.map(
      ({ inAverage }) => inAverage
    )
  expect(await marks('outOfAverage')).toEqual([undefined, false, undefined])
  expect(await marks('inAverage')).toEqual([undefined, undefined, undefined])
})

test.each([
  ['Media ponderata: 26,57', [['weightedMean', true]]],
  ['media 26.6', []],
  ['Media ponderata 26', []],
  ['Media aritmetica\n26,00', [['arithmeticMean', true]]],
  [
    'Media ponderata 26,58/30 Totale CFU 21',
    [
      ['totalCredits', true],
      ['weightedMean', false]
    ]
  ],
  ['Crediti acquisiti: 27 su 180', [['totalCredits', false]]],
  ['Media I anno 24\nMedia ponderata in 110: 97,43\nTotale CFU mancanti 159', []]
])('%j is shown beside our figures', async (line, figures) => {
  const list = await read(`Analisi 30 9\nFisica 24 6\nReti 24 6\n${line}`)
  expect(list.exams).toHaveLength(3)
  expect(printedFigures(list).map(({ figure, agrees }) => [figure, agrees])).toEqual(figures)
})

test.each(['Ottica 6 27 (forse)', 'Ottica 27'])(
  'no printed figure agrees while %j is open or invalid',
  async (row) => {
    const list = await read(`Analisi 30 9\nFisica 24 6\nReti 24 6\n${row}\nMedia ponderata: 26,57`)
    expect([list.exams.length, printedFigures(list)]).toEqual([3, []])
  }
)

test.each([
  [
    'glyph numbers',
    '(cid:36)(cid:49) (cid:47)(cid:44) 28 9\n(cid:41)(cid:44)(cid:54) 24',
    { reason: 'garbled' }
  ],
  [
    'shifted letters',
    '$1$/,6, 0$7(0$7,&$ \u0015\u001b\u0012\u0016\u0013\n),6,&$ *(1(5$/(',
    { reason: 'garbled' }
  ],
  ['private characters', '\ue012\ue044\ue013 \ue021\ue022\ue023 28', { reason: 'garbled' }],
  [
    'a letter',
    'Gentile studente,\nle ricordiamo che la rata scade il 28/02/2025.\nCordiali saluti',
    { reason: 'noTable' }
  ],
  ['numbers alone', '28 9\n24 6\n30 6', { reason: 'byColumns' }]
])('%s: one refusal', async (_, text, refusal) => {
  expect(await refusalOf(text)).toEqual(refusal)
})
