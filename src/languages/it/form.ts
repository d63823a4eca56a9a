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
    duplicate: 'Hai già questo esame in questa data. Puoi salvarlo comunque.',
    namesake: 'Già registrato ({{result}}, {{date}}). Se l’hai ridato, modifica quello.',
    openRecorded: 'Apri',
    replaces: 'Sostituirà l’esito registrato ({{result}}, {{date}}).',
    inAverage: 'Conta nella media',
    inAverageHint: 'Disattiva per un esame in sovrannumero o una tesi con voto.',
    recognisedHint: 'Se il suo voto fa media (Erasmus, trasferimento), registralo come Voto.',
    year: '{{year}}° anno',
    noDate: 'Nessuna data',
    summaryHint: 'Mostra data, anno di corso e tipo',
    effectPending: 'Inserisci CFU ed esito per vedere cosa cambia.',
    effectUngraded: 'I CFU contano, le medie non cambiano.',
    saved: 'Salvato: {{name}}',
    alreadySaved: 'Già salvato. Inserisci il prossimo.',
    leaveTitle: 'Scartare le modifiche?',
    leaveText: 'Quello che hai inserito non è stato salvato.',
    leave: 'Scarta',
    stay: 'Continua',
    errors: {
      name: 'Scrivi il nome dell’esame.',
      tooLong: 'Usa al massimo {{max}} caratteri.',
      choice: 'Scegli una di queste opzioni.',
      dateInFuture: 'La data non può essere successiva a domani.',
      credits: 'Inserisci un numero intero di CFU da {{min}} a {{max}}.',
      creditsRange: 'I CFU vanno da {{min}} a {{max}}. Oltre i {{max}}, dividi l’esame in moduli.',
      grade: 'Inserisci un voto intero da {{min}} a {{max}}.',
      date: 'Scegli una data dal 1950 fino a domani.'
    }
  }
}
