import { someDetails } from '@/__tests__/support/builders'
import { decodeFile } from '../read/tableFromText'
import { parseList } from '../parseList'
import { brief, HEADER, linesOf, NOW, open, read, refusalOf, ROW } from './readings'

const tabs = (text) => text.replaceAll(';', '\t')

test.each(['I miei voti;;', '123456 - Mario Rossi'])(
  '%s, above a table without a header, is no exam',
  async (title) => {
    const { skipped, notPassed } = await read(`${title}\nAnalisi;28;9\nReti;;\nFisica;24;6`)
    expect([linesOf(skipped), linesOf(notPassed)]).toEqual([[1], [3]])
  }
)

test.each([
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['carriage returns', `${HEADER}\r${ROW}\r`],
  ['a title with an open quote', `"Il mio libretto\n# nota\nsep=,\n${HEADER}\n${ROW}`],
  ['a header far down', `${'nota\n'.repeat(200)}${HEADER}\n${ROW}`],
  ['quoted titles', `"${HEADER.replaceAll(',', '","')}"\n${ROW}`],
  ['empty rows', `\n${HEADER}\n \n,,,\n"",""\n\u200b\n${ROW}\n\n  `],
  ['an empty first column', `\t${HEADER}\n\n\t${ROW}`.replaceAll(',', '\t')],
  ['no header', ROW],
  [
    'extra columns with rarer titles',
    'Materia;Esame;Data;ECTS;CFU;Voto;Anno;Tipo\nMatematica;Analisi I;12/2/2024;10;9;28;1;obbligatorio'
  ],
  [
    'another order',
    'Tipo;Anno_di_corso;Esito;CREDITI;Data;Insegnamento\nobbligatorio;1;28;9;12/2/2024;Analisi I'
  ]
])('%s', async (_, text) => {
  expect(await read(text)).toMatchObject({ exams: [someDetails()], invalid: [], questions: [], missing: [] })
})

test.each([
  ['titles that we do not know', 'Disciplina;Valutazione;Semestre;Peso\nFisica;28;1;6\nChimica;30L;2;9'],
  ['numbered rows', '1;Fisica;28;6\n2;Chimica;30L;9'],
  ['codes in columns of their own', tabs('16ACFOA;Fisica;FIS/01;6;28\n07LKIOA;Chimica;CHIM/03;9;30L')],
  ['a status beside the grade', 'Esame;Stato;Valutazione;CFU\nFisica;Superato;28;6\nChimica;Superato;30L;9'],
  ['a lode column under another title', 'Esame;Voto;CFU;Lode?\nFisica;28;6;no\nChimica;30;9;sì'],
  [
    'the student’s details on top',
    'Nome;Mario;Corso;Fisica\nMatricola;12345;Anno;2\nEsame;Voto;CFU\nFisica;28;6\nChimica;30L;9'
  ],
  [
    'a title line and no header',
    'I miei esami\nMario Rossi, matricola 123456\nFisica, 28, 6\nChimica, 30 e lode, 9\nMedia: 29,2'
  ],
  ['rivals that are empty or alike', 'Esame;Esito;Voto;CFU;ECTS\nFisica;;28;6;6\nChimica;;30L;9;9'],
  [
    'a wrapped title before the header’s best line',
    tabs('Esame;Peso in\ncrediti;Voto;Anno\nFisica;6;28;1\nChimica;9;30L;1')
  ],
  [
    'a wrapped title with more after it',
    tabs('Esame;Crediti;VERB.\nORIG.;Voto\nFisica;6;a;28\nChimica;9;b;30L')
  ],
  [
    'names on their own lines, without a header',
    tabs('FIS01 - Fisica\n1;6;Superata;28\nCHI02 - Chimica\n1;9;Superata;30L')
  ],
  ['lines that break after the name', tabs('Anno;Attività;CFU;Voto\n1;Fisica\n6;28\n1;Chimica;\n9;30L')],
  [
    'Markdown without outer bars',
    'Esame | Voto | CFU\n--- | --- | ---\n[[Fisica]] | 28 | 6\n__Chimica__ | 🎉 30L | 9'
  ],
  [
    'a second table in another order',
    '|Esame|Voto|CFU|\n|Fisica|28|6|\n\n|CFU|Materia|Voto|\n|9|Chimica|30L|'
  ],
  ['a column that says Base', 'Ambito;Esame;Voto;CFU\nBase;Fisica;28;6\nBase;Chimica;30L;9']
])('%s', async (_, text) => {
  const { exams, invalid, notPassed, questions } = await read(text)
  expect(exams.map(brief)).toEqual(['Fisica 28/6', 'Chimica 30L/9'])
  expect([...invalid, ...notPassed, ...questions]).toEqual([])
})

describe('columns', () => {
  test('the format’s own title wins, then the stronger', async () => {
    const { exams } = await read('Corso;Esame;name;Voto;CFU\nA;B;C;28;6')
    expect([exams[0].name, (await read('Corso;Esame;Voto;CFU\nA;B;28;6')).exams[0].name]).toEqual(['C', 'B'])
  })

  test.each([
    ['Esame;Materia;Voto;CFU\nA;B;28;6', { kind: 'rivalColumns', column: 'name', indexes: [0, 1] }],
    ['Tesi;24;30\nStage;18;28', { kind: 'rivalColumns', column: 'result', indexes: [1, 2] }],
    ['Esame;CFU;Giudizio\nA;6;bene', { kind: 'missingColumn', column: 'result', indexes: [2] }]
  ])('%j asks', async (text, question) => {
    expect((await read(text)).questions).toEqual([{ ...question, required: true }])
  })

  test('choosing the grades leaves the other numbers as the credits', async () => {
    const { exams, questions } = await read('Tesi;24;30\nStage;18;28', { columns: { 2: 'result' } })
    expect([exams.map(brief), questions]).toEqual([['Tesi 30/24', 'Stage 28/18'], []])
  })

  test('words for a pass under another title are no status', async () => {
    expect(await read('Esame;CFU;Scritto;Voto\nReti;6;superato;')).toMatchObject({
      exams: [],
      notPassed: [{}]
    })
  })

  test('a column of ticks is not taken for the lode', async () => {
    expect((await read('Esame;Voto;CFU;Fatto\nA;30;6;TRUE\nB;;6;FALSE')).exams.map(brief)).toEqual(['A 30/6'])
  })

  test('an ignored column is filled in', async () => {
    const { exams } = await read('Esame;Voto;CFU;Tipo\nA;28;6;Scritto', { columns: { 3: null } })
    expect(exams).toMatchObject([{ examType: 'mandatory' }])
  })

  test.each(['Semestre;1;2', 'N.;7;9', 'Tentativi;4;5', 'Posto;1;2'])(
    '%s is not taken for the credits',
    async (column) => {
      const [title, first, second] = column.split(';')
      expect((await read(`Esame;Voto;${title}\nA;28;${first}\nB;24;${second}`)).missing).toContain('credits')
    }
  )

  test('the type and the course year apply at once, and the date and the credits wait', async () => {
    expect(await open('Esame;Voto;CFU;Data\nA;28;6;1/2/2024')).toMatchObject({
      valid: [{ exam: { courseYear: 1, examType: 'mandatory' } }],
      fillIn: { course_year: 'fromDates', type: 'mandatory' },
      unfilled: []
    })
    expect(await open('Esame;Voto\nA;28\nB;35')).toMatchObject({
      valid: [],
      waiting: [{ line: 2, waitsFor: ['date', 'credits'] }],
      invalid: [{ line: 3, errors: [{ column: 'result' }] }],
      fillIn: { date: null, credits: undefined, course_year: 1 },
      unfilled: ['date', 'credits']
    })
  })

  test('a pass without a date waits for the proposed one, among those that have theirs', async () => {
    const text = 'Esame;Voto;CFU;Data\nA;28;6;1/2/2024\nB;RIC;6;'
    expect(await open(text)).toMatchObject({ valid: [{}], waiting: [{ line: 3 }], unfilled: ['date'] })
    expect((await read(text)).exams.map(({ date }) => date)).toEqual(['2024-02-01', '2026-01-15'])
  })

  test('under the export’s own titles, rows fail until a missing column is filled in', async () => {
    const text = 'name,result,credits\nA,28,6'
    expect((await open(text)).invalid[0].errors).toEqual(
      ['date', 'course_year', 'type'].map((column) => ({ column, code: 'missing' }))
    )
    expect((await read(text)).exams).toHaveLength(1)
  })

  test.each([
    [
      ['Base', 'B - Caratterizzante', 'Affine/Integrativa', 'A scelta dello studente', 'Lingua/Prova Finale'],
      ['mandatory', 'mandatory', 'mandatory', 'elective', 'other']
    ],
    [
      ['Scritto', 'Orale', 'altro'],
      ['mandatory', 'mandatory', 'mandatory']
    ]
  ])('the types %j are %j', async (cells, types) => {
    const { exams } = await read(
      `Esame;Voto;CFU;Tipologia\n${cells.map((cell) => `Reti;28;6;${cell}`).join('\n')}`
    )
    expect(exams.map(({ examType }) => examType)).toEqual(types)
  })

  test.each(['Esame;CFU;Esito;Voto', 'Esame;CFU;Situazione;Voto', 'Esame;CFU;Stato;Valutazione', ''])(
    'a status is read with the grade beside it, under %j',
    async (titles) => {
      const rows = ['A;9;Superato;28', 'B;3;Superata;', 'C;6;Rifiutato;19', 'D;6;Convalidato;27', 'E;6;;']
      const { exams, notPassed, questions } = await read([titles, ...rows].join('\n'))
      expect(exams.map(brief)).toEqual(['A 28/9', 'B idoneita/3', 'D 27/6'])
      expect([notPassed.map(({ name }) => name), questions]).toEqual([['C', 'E'], []])
    }
  )

  test.each([
    [null, [1, 2, 6]],
    [2015, [3, 4, 6]],
    [2020, [1, 1, 5]]
  ])('course years turn on 1 November, from enrolment in %j', async (enrolmentYear, years) => {
    const text =
      'Esame;Voto;CFU;Anno;Data\nA;28;6;2017/18;31/10/2018\nB;28;6;2018/19;1/11/2018\nC;28;6;2024/25;1/2/2025'
    expect((await read(text, {}, { enrolmentYear })).exams.map(({ courseYear }) => courseYear)).toEqual(years)
  })
})

describe('rows', () => {
  test('headings and totals are skipped, and exams with such words are not', async () => {
    const rows = [
      'Primo anno;;',
      'Media digitali;28;6',
      'Total quality;24;6',
      '2° ANNO',
      'Statistica;;',
      'Media ponderata;26;',
      'TOT.;;12'
    ]
    const { exams, notPassed, skipped } = await read(['Esame;Voto;CFU', ...rows].join('\n'))
    expect(exams.map(brief)).toEqual(['Media digitali 28/6', 'Total quality 24/6'])
    expect(notPassed).toMatchObject([{ name: 'Statistica', credits: null }])
    expect(linesOf(skipped)).toEqual([2, 5, 7, 8])
  })

  test('a total is known by its name, whatever the other cells say', async () => {
    const { exams } = await read('Esame;Voto;CFU;Note\nR;28;6 CFU;\nMedia I anno;28;6 CFU;provvisoria')
    expect(exams.map(brief)).toEqual(['R 28/6'])
  })

  test('a code fence is no exam to take', async () => {
    const { notPassed, skipped } = await read('```csv\nEsame,Voto\nA,28\n```')
    expect([notPassed, linesOf(skipped)]).toEqual([[], [1, 4]])
  })

  test('a failure is listed once, and not beside a pass', async () => {
    const { notPassed, skipped } = await read('Esame;Voto;CFU\nA;ritirato;6\na;28;6\nB;ins;9\nB;assente;9')
    expect([notPassed, linesOf(skipped)]).toMatchObject([[{ name: 'B', credits: 9 }], [2, 5]])
  })

  test.each([
    [
      ['MAT0012 - Algebra', '8011001 Reti', '[05PP] Tesi'],
      ['Algebra', 'Reti', 'Tesi']
    ],
    [
      ['MAT0012 - Algebra', 'Reti'],
      ['MAT0012 - Algebra', 'Reti']
    ],
    [['20417\u00a0-\u00a0Chimica'], ['Chimica']],
    [['1984 e oltre'], ['1984 e oltre']],
    [['B2 - Inglese'], ['B2 - Inglese']]
  ])('%j are named %j', async (cells, names) => {
    const { exams } = await read(`Esame;Voto;CFU\n${cells.map((cell) => `${cell};28;6`).join('\n')}`)
    expect(exams.map(({ name }) => name)).toEqual(names)
  })

  test('a decimal comma does not pass as whole credits', async () => {
    expect((await read('Fisica,28,7,5\nChimica,24,6\nReti,22,9')).toCheck).toMatchObject([
      { line: 1, check: { reason: 'numbers' } }
    ])
  })

  test('lines are counted as an editor counts them', async () => {
    const { exams, invalid } = await read(`Titolo\r\n\r\n${HEADER}\r\n${ROW}"a\r\nb"\r\n\r\nFisica`)
    expect([exams, invalid]).toMatchObject([[{ notes: 'a\r\nb' }], [{ line: 7, raw: 'Fisica' }]])
  })
})

describe('quotes', () => {
  test.each([
    ['ditto marks in a middle column', 'Esame;Docente;CFU;Voto\nA;";6;24\nB;";6;18\nC;";6;19', 3],
    ['inches', 'Esame;Voto;CFU;Note\nA;24;6;"monitor\nB;18;6;da 27"', 2],
    ['no header', 'A;24;6;"\nB;18;6;"', 2]
  ])('%s raise a question', async (_, text, count) => {
    expect((await read(text)).questions).toMatchObject([{ kind: 'quotes', required: true }])
    expect((await read(text, { quotes: 'rows' })).exams).toHaveLength(count)
  })

  test('the quotes may be meant', async () => {
    expect((await read(`${HEADER}\n${ROW}"vedi\n${ROW}"`, { quotes: 'oneCell' })).exams).toMatchObject([
      { notes: `vedi\n${ROW}` }
    ])
  })

  test.each([`${ROW}"voti:\nscritto,28,6"`, ROW.replace('Analisi I', '"Analisi\nI"')])(
    '%j asks nothing',
    async (row) => {
      expect(await read(`${HEADER}\n${row}`)).toMatchObject({ exams: [{}], questions: [] })
    }
  )
})

describe('refusals', () => {
  test.each([
    ['an empty file', '\uFEFF\r\n', { reason: 'empty' }],
    ['a header alone', HEADER, { reason: 'noRows' }],
    ['prose', 'Ciao, come stai?\nBene, grazie', { reason: 'noTable' }],
    ['5,001 rows', HEADER + `\n${ROW}`.repeat(5001), { reason: 'tooManyRows' }],
    [
      'a quote closed by a later row’s',
      `${HEADER}\n${ROW}"aperta\nnota,"chiusa"`,
      { reason: 'openQuote', line: 2 }
    ]
  ])('%s', async (_, text, refusal) => {
    expect(await refusalOf(text)).toEqual(refusal)
  })

  test('over 2 MB', () => {
    expect(() => decodeFile(new Uint8Array(2 * 1024 * 1024 + 1))).toThrow('tooLarge')
  })

  test('5,000 rows pass, not counting empty ones and totals, and report progress', async () => {
    const onProgress = jest.fn()
    const text = `Esame;Data;CFU;Voto;Anno;Tipo${'\nA;1/2/2024;6;28;1;altro\n;;'.repeat(5000)}\nTotale;;30000`
    expect((await parseList(text, {}, { now: NOW, enrolmentYear: null }, onProgress)).valid).toHaveLength(
      5000
    )
    expect(onProgress).toHaveBeenCalledWith({ done: 2000, total: 5000 })
  })
})
