export const storage = {
  recordError: {
    writeFailed: 'Salvataggio non riuscito: non è cambiato nulla. Controlla lo spazio libero e riprova.',
    unreadable: 'Salvataggio non riuscito, perché i dati salvati non si leggono. Chiudi e riapri l’app.',
    versionNotKept:
      'Impossibile conservare la versione precedente: non è cambiato nulla. Fai un backup, poi riprova.',
    tooManyDegrees: 'Puoi avere al massimo {{degrees}} carriere. Non è cambiato nulla.',
    tooManyExams: 'L’app contiene al massimo {{exams}} esami in tutto. Non è cambiato nulla.',
    tooManyPlanned: 'Puoi avere al massimo {{planned}} esami da dare. Non è cambiato nulla.',
    tooManyAttempts: 'Un esame può avere al massimo {{attempts}} tentativi. Prima togline uno.',
    tooManyDeadlines: 'Puoi avere al massimo {{deadlines}} scadenze. Non è cambiato nulla.',
    tooManyBytes:
      'L’app contiene al massimo {{bytes}} byte in tutto. Accorcia le note o elimina degli esami. Non è cambiato nulla.',
    examGone: 'Questo esame non è più nel libretto.',
    linkChanged:
      'Non salvato: l’esame collegato è stato superato, modificato o eliminato in un’altra scheda.',
    notesTooLong: 'Con quelle dell’esame collegato, le note sono troppo lunghe. Accorciale.',
    plannedGone: 'Questo esame non è più tra quelli da dare.',
    deadlineGone: 'Questa scadenza è stata eliminata.',
    degreeGone: 'Questa carriera è stata eliminata.',
    otherDegreeOpen: 'Quella carriera non è più aperta, quindi non è cambiato nulla.',
    lastDegree: 'Ora è la tua unica carriera, quindi non è stata eliminata.',
    recordChanged: 'Il libretto è appena cambiato, quindi non è stato importato nulla. Ricontrolla le righe.',
    rulesClash:
      'Queste regole sono in conflitto con quelle appena salvate in un’altra scheda. Non è cambiato nulla: riapri le regole.'
  },
  storage: {
    unreadable: {
      exams: 'Impossibile leggere i tuoi esami',
      profile: 'Impossibile leggere il tuo profilo',
      plan: 'Non è stato possibile leggere il piano di laurea',
      backupLog: 'Non è stato possibile leggere la data dell’ultimo backup',
      degreeList: 'Impossibile leggere l’elenco delle carriere',
      otherDegree: 'Impossibile leggere un’altra delle tue carriere',
      other: 'Non è stato possibile leggere alcuni dati salvati'
    },
    unreadableText:
      'Chiudi e riapri l’app. Fino ad allora non viene salvato nulla, per non sovrascrivere niente.',
    rescued: 'Quello che vedi viene dalla copia di riserva dell’app.',
    copyTitle: 'Impossibile leggere la copia di riserva dell’app',
    copyText:
      'Se mancano degli esami, chiudi e riapri l’app. Anche ciò che inserisci nel frattempo resta, ma in una versione separata.',
    resetKeeps: 'Ciò che l’app mostra ora resta.',
    reset: 'Elimina i dati illeggibili',
    resetTitle: 'Eliminare i dati illeggibili?',
    resetText: 'Fallo solo se riaprire l’app non è servito. Elimina per sempre:',
    resetPart: {
      exams: 'tutti i tuoi esami',
      profile: 'il tuo profilo',
      plan: 'il piano di laurea',
      backupLog: 'la data dell’ultimo backup',
      degreeList: 'l’ordine delle carriere',
      otherDegree: 'gli esami, il profilo o il piano di quell’altra carriera',
      other: 'i dati illeggibili'
    },
    resetDone: 'Dati illeggibili eliminati. Puoi di nuovo salvare.',
    damaged: {
      plan: 'Una parte del piano di laurea è danneggiata',
      backupLog: 'La data dell’ultimo backup è danneggiata',
      degreeList: 'L’elenco delle carriere è danneggiato',
      exams: 'Alcuni dati degli esami sono danneggiati',
      profile: 'Alcuni dati del profilo sono danneggiati'
    },
    damagedText: 'Vedi ciò che è stato possibile leggere. Il testo originale resta finché non lo elimini.',
    exportRaw: { share: 'Esporta il testo originale', phone: 'Salva il testo sul telefono' },
    discard: 'Elimina',
    discardTitle: 'Eliminare i dati danneggiati?',
    discardText: 'Non si potranno più recuperare. Ciò che l’app mostra ora resta.',
    discarded: 'Dati danneggiati eliminati'
  }
}
