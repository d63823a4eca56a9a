export const home = {
  home: {
    title: 'Il tuo libretto',
    setUpProfile: 'Completa il tuo profilo',
    addFirstExam: 'Aggiungi il primo esame',
    statistics: 'Statistiche',
    tapHint: 'Tocca un valore per vedere come è calcolato.',
    credits: '{{earned}} / {{required}} CFU acquisiti',
    progress: 'CFU acquisiti',
    progressSpoken: '{{earned}} su {{required}}'
  },
  working: {
    rule: {
      takenCount: 'Contano tutti gli esami, con o senza voto.',
      inAverageCount: 'Fanno media gli esami con un voto, tranne quelli che escludi tu.',
      arithmeticMean: 'La somma dei voti, divisa per il numero di esami in media. Il 30L vale 30.',
      weightedMean:
        'La somma di ogni voto per i suoi CFU, divisa per i CFU degli esami in media. Il 30L vale 30.',
      totalCredits: 'I CFU di tutti gli esami, con o senza voto.',
      arithmeticBase: 'La media aritmetica non arrotondata, portata da trentesimi a centodecimi.',
      lodeCount: 'Gli esami superati con 30 e lode.',
      weightedBase: 'La media ponderata non arrotondata, portata da trentesimi a centodecimi.'
    },
    bothKinds: '{{graded}} con voto + {{ungraded}} senza = {{total}}',
    ungraded: '{{count}} senza voto',
    switchedOff: '{{count}} per tua scelta',
    counted: 'Esami conteggiati',
    lodi: '{{lodi}} con lode, su {{graded}} con voto',
    noGrades: 'Per questo valore serve un voto che faccia media.',
    leftOut: {
      ungraded: 'Esclusi, perché senza voto',
      switchedOff: 'Esclusi, perché hai indicato che non fanno media'
    },
    ownRules: 'Arrotondato a due decimali. Il tuo ateneo può avere regole diverse.'
  }
}
