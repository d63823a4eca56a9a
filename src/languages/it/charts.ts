export const charts = {
  charts: {
    selector: 'Grafico',
    hint: 'Aggiungi esami con voto per vedere i grafici',
    noExams: 'Aggiungi esami per vedere questo grafico',
    name: {
      career: 'Andamento carriera',
      grades: 'Frequenza voti',
      years: 'Esami per anno',
      types: 'Esami per tipo',
      averages: 'Media voti',
      base: 'Base di laurea'
    },
    about: {
      career: 'Tocca la linea: la media dopo ogni esame',
      grades: 'Quante volte hai preso ogni voto',
      years: 'Gli esami di ogni anno di corso',
      types: 'Gli esami di ogni tipo',
      averages: 'Le medie di ogni anno di corso',
      base: 'Tocca la linea: la base nel tempo'
    },
    axis: {
      exams: 'Esami',
      averagedExams: 'Esami in media, in ordine di data',
      mean: 'Media, da {{min}} (la sufficienza) a {{max}}',
      weightedMean: 'Linea: media ponderata. Punti: voti.',
      weightedBase: 'Base ponderata, su 110'
    },
    figure: { weightedMean: 'Media ponderata', weightedBase: 'Base ponderata' },
    lineSummary: 'Parte da {{first}} e arriva a {{last}}. Minimo {{lowest}}, massimo {{highest}}.',
    noneInAverage: 'Nessuno dei tuoi esami con voto fa media',
    first: 'primo',
    previous: 'Precedente',
    next: 'Successivo',
    tapBar: 'Tocca una barra per vederne gli esami.',
    noBar: 'Nessuna barra scelta',
    inAverage_one: '{{count}} esame in media',
    inAverage_other: '{{count}} esami in media'
  }
}
