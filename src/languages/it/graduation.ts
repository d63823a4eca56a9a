export const graduation = {
  graduation: {
    title: 'Laurea',
    inviteTitle: 'Pianifica la laurea',
    inviteText: 'Il voto di partenza e la media che ti serve.',
    start: 'Voto di partenza',
    final: 'Voto finale',
    withAll18: 'Con tutti 18',
    withAllLode: 'Con tutti 30L',
    courseMean: 'Media secondo il tuo corso',
    needed: 'Media necessaria',
    grade: 'Voto in ogni esame che resta',
    short: 'Punti mancanti',
    lodePossible: 'lode possibile',
    commission: 'Sulla lode decide sempre la commissione.',
    ask: {
      credits: 'Indica i CFU della tua laurea per sapere che media ti serve.',
      goal: 'Scegli un obiettivo per sapere che media ti serve.',
      thesis: 'Indica i punti della tesi per sapere che media ti serve.'
    },
    credits: {
      passed: 'acquisiti',
      planned: 'da dare',
      rest: 'di altri esami',
      ungraded: 'senza voto'
    },
    degreeCredits: 'Quanti CFU richiede la tua laurea?',
    degreeCreditsHint: 'Puoi inserire un altro numero nel profilo.',
    ungradedTotal: 'CFU senza voto in tutta la laurea',
    ungraded: {
      hint: 'Conta tesi, tirocini e idoneità, anche quelli già superati.',
      used: 'Già conteggiati: {{names}}.',
      left_one: 'Resta {{count}} CFU.',
      left_other: 'Restano {{count}} CFU.',
      over_one: 'È {{count}} CFU più di quanto hai indicato.',
      over_other: 'Sono {{count}} CFU più di quanto hai indicato.'
    },
    answers: {
      thesisPoints: 'Punti tesi: {{value}}',
      bonusPoints: 'Punti bonus: {{value}}',
      ungradedTotal: 'CFU senza voto: {{value}}'
    },
    goalTitle: 'Il tuo obiettivo',
    goal: 'Il voto a cui punti',
    lodeGoal: '110 e lode',
    thesisPoints: 'Punti tesi',
    bonusPoints: 'Punti bonus',
    pointsHint: 'Scrivi 0 se la tesi non dà punti. I bonus premiano la laurea in corso, l’Erasmus e simili.',
    errors: {
      goal: 'Non salvato. Inserisci un voto intero da {{min}} a {{max}}, o 110L.',
      points: 'Non salvato. Inserisci da {{min}} a {{max}}, con al massimo due decimali.',
      ungraded: 'Non salvato. Inserisci un numero intero da {{min}} a {{max}}.',
      unsaved: 'Non salvato. I calcoli usano il valore precedente.',
      retry: 'Riprova a salvare'
    },
    working: {
      recorded: 'Gli esami registrati che fanno media.',
      open: 'Ogni esame con voto che resta vale {{grade}}.',
      needed:
        'Ipotizzando lo stesso voto in ogni esame. Con voti diversi tra loro il risultato può cambiare: provali in Simulazione.',
      restExam: 'Un esame non in elenco',
      lodi: 'Lodi',
      lodeValue_one: '{{count}} lode, che vale {{value}}',
      lodeValue_other: '{{count}} lodi, che valgono {{value}} ciascuna',
      dropped: 'Scartati',
      droppedExam: '{{name}} ({{grade}}): {{credits}}',
      partOf: '{{part}} su {{credits}}',
      noneDropped: 'Ancora nessuno, perché non resterebbe alcun voto.',
      sum: { weighted: 'Voti × CFU, diviso i CFU', arithmetic: 'Somma dei voti, diviso gli esami' },
      converted: 'In centodecimi',
      lodePoints: 'Più i punti per le lodi',
      capped: '{{sum}}, fino a un massimo di {{cap}}',
      rounded: { nearest: 'Arrotondato all’intero più vicino', up: 'Arrotondato per eccesso' },
      total: 'Più i punti di tesi e bonus',
      final: 'Voto finale: arrotondato, al massimo 110',
      threshold:
        'La lode è possibile da un totale di {{threshold}}, e il tuo è {{total}}. Decide la commissione.',
      shown: 'Si arrotonda solo dove è indicato. I valori sono mostrati con due decimali.'
    }
  },
  rules: {
    title: 'Regole del tuo corso',
    standard: 'Standard: media ponderata × 110 ÷ 30',
    intro:
      'Le trovi sul sito del corso, nel regolamento, alla voce “prova finale”. Cambiano solo i calcoli per la laurea.',
    questions: {
      mean: 'Quale media usa il tuo corso?',
      lodeValue: 'Quanto vale un 30 e lode?',
      dropCount: 'Quanti dei voti peggiori si scartano?',
      dropUnit: 'Contati in',
      pointsPerLode: 'Quanti punti aggiunge ogni lode?',
      lodePointsCap: 'Fino a quanti punti per le lodi?',
      multiplier: 'Per quanto si moltiplica la media?',
      offset: 'Punti fissi da aggiungere',
      rounding: 'Il voto di partenza si arrotonda?',
      lodeThreshold: 'Da quale totale è possibile il 110 e lode?'
    },
    examples: {
      mean: 'A Medicina si usa spesso quella aritmetica.',
      lodeValue: 'Di solito 30. In alcuni corsi 32 o 33.',
      dropCount: 'Per esempio 2 esami, o 16 CFU.',
      pointsPerLode: 'Per esempio 0,25 sul voto di partenza.',
      lodePointsCap: 'Per esempio 3.',
      multiplier: 'Il 3 in “3 × media + 18”.',
      offset: 'Il 18 in “3 × media + 18”.',
      rounding: '101,2 dà 101, o 102 per eccesso.',
      lodeThreshold: 'Per esempio 112, con tesi e bonus.'
    },
    mean: { weighted: 'Ponderata', arithmetic: 'Aritmetica' },
    dropUnit: { exams: 'Esami', credits: 'CFU' },
    rounding: { none: 'No', nearest: 'Al più vicino', up: 'Per eccesso' },
    summary: {
      mean: 'media aritmetica',
      lodeValue: '30L vale {{value}}',
      dropCount: 'esclusi i voti peggiori ({{amount}})',
      pointsPerLode: '+{{value}} per lode',
      lodePointsCap: 'punti lode fino a {{value}}',
      multiplier: 'media × {{value}}',
      offset: 'punti fissi: {{value}}',
      rounding: { nearest: 'arrotondato', up: 'arrotondato per eccesso' },
      lodeThreshold: 'lode da {{value}}'
    },
    noCap: 'Illimitati',
    more: 'Formula, arrotondamento, soglia',
    reset: 'Torna alle regole standard',
    saved: 'Regole salvate',
    noGrades: 'Per vedere l’effetto serve un voto che faccia media.',
    incomplete: 'Controlla le risposte.',
    errors: {
      decimal: 'Inserisci un numero da {{min}} a {{max}}.',
      whole: 'Inserisci un numero intero da {{min}} a {{max}}.',
      places: 'Usa al massimo {{places}} decimali.',
      credits: 'Con la media aritmetica si scartano esami, non CFU.'
    }
  }
}
