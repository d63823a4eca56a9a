export const common = {
  locale: 'it',
  appName: 'Libretto esami',
  common: {
    back: 'Indietro',
    cancel: 'Annulla',
    close: 'Chiudi',
    choose: 'Scegli',
    leaveEmpty: 'Lascia vuoto',
    delete: 'Elimina',
    save: 'Salva',
    showMore: 'Mostra altri',
    notInAverage: 'Non fa media',
    noValue: 'nessun valore',
    beforeAfter: '{{label}}: da {{before}} a {{after}}',
    confirmingWord: 'ELIMINA',
    useCapitals: 'Scrivilo in maiuscolo: {{word}}',
    typeToConfirm: 'Scrivi {{word}} per confermare',
    credits_one: '{{count}} CFU',
    credits_other: '{{count}} CFU',
    exams_one: '{{count}} esame',
    exams_other: '{{count}} esami'
  },
  tabs: { Home: 'Home', Exams: 'Esami', Charts: 'Grafici', Profile: 'Profilo' },
  resultKind: { grade: 'Voto', idoneita: 'Idoneità', riconosciuto: 'Riconosciuto' },
  result: { idoneita: 'Idoneo', riconosciuto: 'Riconosciuto' },
  examType: { mandatory: 'Obbligatorio', elective: 'A scelta', other: 'Altro' },
  stats: {
    takenCount: 'Esami sostenuti',
    inAverageCount: 'Esami in media',
    arithmeticMean: 'Media aritmetica',
    weightedMean: 'Media ponderata',
    totalCredits: 'CFU totali',
    arithmeticBase: 'Base aritmetica',
    lodeCount: 'Lodi',
    weightedBase: 'Base di laurea ponderata'
  }
}
