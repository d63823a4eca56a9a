// Invented lists in which a heading, a remark or a slip changes what a number means. A bar stands for a line break.
import { summaryOf } from './readings'

const summary = (text, answers?) => summaryOf(text.replaceAll('|', '\n'), answers)
const BOTH = ['Analisi 28/9', 'Fisica 24/6']

const THIRD_TO_TAKE = [...BOTH, 'not passed: Reti/6']

test.each([
  ['an empty box before every exam', '[ ] Analisi 28 9|[ ] Fisica 24 6', BOTH],
  ['a list’s title', 'Exams passed|Tutti 3 Superati 2 Da fare 1|Analisi 28 9|Fisica 24 6', BOTH],
  ['a heading between cards', 'Analisi|9|28|Fisica|6|24|Da sostenere|Reti|6', THIRD_TO_TAKE],
  ['a battery’s charge', '18:24|WiFi 23|Analisi|9 CFU|28|Fisica|6 CFU|24', BOTH],
  ['a class’s mean', 'Analisi|9 CFU|28|Media del corso 22|Fisica|6 CFU|24|Media del corso 23', BOTH],
  ['a record’s number', 'Analisi|Crediti: 9|Voto: 28|Numero verbale: 20|Fisica|Crediti: 6|Voto: 24', BOTH],
  ['slips with one reading', 'Reti|Voto: 3O e lode|6 CFIJ|2O/06/2024', ['Reti 30L/6 2024-06-20']],
  ['a slip with several', 'Reti|6 CFU|2B|Analisi|9 CFU|28|Fisica|6 CFU|24', [...BOTH, 'line 1: result']],
  ['a name that ends in a heading’s word', 'BASI DI|DATI|9 CFU|28', ['BASI DI DATI 28/9']],
  [
    'a grade before a month',
    'Physics 9 27 Jan 23, 2023|Logic 6 24 Feb 5, 2023',
    ['Physics 27/9 2023-01-23', 'Logic 24/6 2023-02-05']
  ],
  [
    'a teacher after the values of a wrapped name',
    'ANALISI 9 28/30 NERI UGO|FISICA 6 24/30 BASSI IDA|DIRITTO DEL|LAVORO|6 30/30 GOTTI SARA',
    ['check 1: ANALISI 28/9', 'check 2: FISICA 24/6', 'check 4: LAVORO GOTTI SARA 30/6']
  ],
  [
    'a closing sentence',
    'STORIA DELLA PSICOLOGIA, in data 11/07/2023, con voti 26/30, crediti 6|Si rilascia per gli usi consentiti dalla legge.',
    ['STORIA DELLA PSICOLOGIA 26/6 2023-07-11']
  ],
  ['an exam and its ungraded modules', 'Analisi 28 9|Modulo A 6|Analisi mod. B 3 cfu|Fisica 24 6', BOTH],

  ['a degree’s class above a table', 'L-31 Informatica|Analisi;28;9|Fisica;24;6', BOTH],
  [
    'subtotals',
    'Esame;Voto;CFU|Analisi;28;9|Parziale 1° anno;28;9|Fisica;24;6|2° anno;24;6|Complessivo;26;15',
    BOTH
  ],
  ['a yes or a no', 'Esame;CFU;Voto;Superato|Analisi;9;28;sì|Fisica;6;24;sì|Reti;6;25;no', THIRD_TO_TAKE],
  [
    'a status in free words',
    'Esame;CFU;Voto;Stato|Analisi;9;28;Verbalizzato|Fisica;6;24;Caricato|Reti;6;19;Rifiutato dallo studente|Ottica;6;25;In attesa',
    [...BOTH, 'check 4: ?', 'check 5: ?']
  ],
  [
    'a note that is a failure',
    'Esame;CFU;Voto;Note|Analisi;9;28;solo scritto|Reti;6;19;rifiutato|Fisica;6;24;',
    [...BOTH, 'check 3: ?']
  ]
])('%s', async (_, text, expected) => {
  expect(await summary(text)).toEqual(expected)
})

test('grades above their names are asked about, also under a screen’s own figures', async () => {
  const text = 'Operatore 21|Media ponderata|26,40|28|Analisi|9 CFU|24|Fisica|6 CFU'
  expect(await summary(text)).toEqual(['asks: cardOrder'])
  expect(await summary(text, { cardOrder: 'valuesFirst' })).toEqual([...BOTH, 'line 1: credits'])
})
