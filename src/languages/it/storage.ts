import type { storage as english } from '../en/storage'

export const storage: typeof english = {
  recordError: {
    writeFailed: 'Salvataggio non riuscito: non è cambiato nulla. Controlla lo spazio libero e riprova.',
    unreadable: 'Salvataggio non riuscito, perché i dati salvati non si leggono. Chiudi e riapri l’app.',
    tooManyExams: 'Il libretto contiene al massimo {{exams}} esami. Non è cambiato nulla.',
    tooManyBytes:
      'Il libretto contiene al massimo {{bytes}} byte. Accorcia le note o elimina degli esami. Non è cambiato nulla.',
    examGone: 'Questo esame non è più nel libretto.'
  },
  storage: {
    unreadable: {
      exams: 'Impossibile leggere i tuoi esami',
      profile: 'Impossibile leggere il tuo profilo',
      copy: 'Impossibile leggere la copia dei dati danneggiati'
    },
    unreadableText:
      'Chiudi e riapri l’app. Fino ad allora non viene salvato nulla, per non sovrascrivere niente.',
    reset: 'Azzera',
    resetTitle: 'Azzerare ciò che non si legge?',
    resetText: 'Fallo solo se riaprire l’app non è servito. Elimina per sempre:',
    resetPart: {
      exams: 'tutti i tuoi esami',
      profile: 'il tuo profilo',
      copy: 'la copia dei dati danneggiati'
    },
    resetDone: 'Dati azzerati. Puoi di nuovo salvare.',
    damaged: {
      exams: 'Alcuni dati degli esami sono danneggiati',
      profile: 'Alcuni dati del profilo sono danneggiati'
    },
    damagedText: 'Vedi ciò che è stato possibile leggere. Il testo originale resta finché non lo scarti.',
    exportRaw: 'Esporta il testo originale',
    discard: 'Scarta',
    discardTitle: 'Scartare i dati danneggiati?',
    discardText: 'Non si potranno più recuperare. Ciò che l’app mostra ora resta.',
    discarded: 'Dati danneggiati scartati'
  }
}
