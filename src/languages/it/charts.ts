import type { charts as english } from '../en/charts'

export const charts: typeof english = {
  charts: {
    selector: 'Grafico',
    hint: 'Aggiungi esami con voto per vedere i grafici',
    name: {
      career: 'Andamento carriera',
      grades: 'Frequenza voti',
      years: 'Esami per anno',
      types: 'Esami per tipo',
      averages: 'Media voti',
      base: 'Base di laurea'
    },
    about: {
      career: 'La media ponderata dopo ogni esame con voto',
      grades: 'Quante volte hai preso ogni voto',
      years: 'Gli esami di ogni anno di corso',
      types: 'Gli esami di ogni tipo',
      averages: 'Le medie di ogni anno di corso',
      base: 'La base di laurea nel tempo'
    },
    axis: { exams: 'Esami', gradedExams: 'Esami con voto, in ordine di data', mean: 'Media' },
    lineSummary: 'Parte da {{first}} e arriva a {{last}}. Minimo {{lowest}}, massimo {{highest}}.',
    now: 'Ora'
  }
}
