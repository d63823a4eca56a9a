import type { form as english } from '../en/form'

export const form: typeof english = {
  form: {
    newTitle: 'Nuovo esame',
    editTitle: 'Modifica esame',
    name: 'Nome',
    namePlaceholder: 'es. Analisi I',
    credits: 'CFU',
    resultKind: 'Esito',
    grade: 'Voto',
    lowerGrade: 'Abbassa il voto',
    raiseGrade: 'Alza il voto',
    lode: 'Lode',
    date: 'Data',
    courseYear: 'Anno di corso',
    examType: 'Tipo di esame',
    notes: 'Note (facoltative)',
    saveAndAdd: 'Salva e aggiungi un altro',
    duplicate: 'Hai già un esame con questo nome e questa data. Puoi salvarlo lo stesso.',
    effectPending: 'Inserisci CFU ed esito per vedere cosa cambia.',
    effectUngraded: 'I CFU contano, le medie non cambiano.',
    saved: 'Esame salvato',
    savedMean: 'Esame salvato. Media ponderata: {{mean}}',
    leaveTitle: 'Scartare le modifiche?',
    leaveText: 'Quello che hai inserito non è stato salvato.',
    leave: 'Scarta',
    stay: 'Continua',
    errors: {
      name: 'Inserisci un nome di massimo {{max}} caratteri.',
      credits: 'Inserisci un numero intero di CFU da {{min}} a {{max}}.',
      creditsTooMany: 'I CFU vanno da {{min}} a {{max}}. Registra un esame più grande come moduli separati.',
      grade: 'Inserisci un voto intero da {{min}} a {{max}}.',
      date: 'Scegli una data dal 1950 fino a domani.',
      notes: 'Le note possono avere al massimo {{max}} caratteri.'
    }
  }
}
