export const files = {
  backup: {
    title: 'Backup',
    file: 'File di backup',
    about:
      'I dati restano su questo dispositivo. Un file di backup li contiene tutti, e ti serve quando cambi telefono.',
    action: { share: 'Fai un backup', phone: 'Backup sul telefono' },
    first: 'Prima fai un backup',
    last: 'Ultimo backup: {{date}}',
    never: 'Ancora nessun backup',
    done: 'File di backup creato',
    unreadable: 'Nessun backup creato: non è stato possibile leggere i dati salvati.',
    nothing: 'Non c’è ancora nulla da salvare in un backup.',
    reminder: 'Hai esami senza backup.',
    dismiss: 'Chiudi il promemoria del backup'
  },
  restore: {
    open: 'Ripristina backup',
    holds: { file: 'Backup: {{date}}', version: 'Versione conservata: {{date}}' },
    replaces: 'Dati attuali, che verrebbero sostituiti',
    noProfile: 'Nessun profilo',
    noPlan: 'Nessun piano di laurea',
    plan_zero: 'Piano di laurea',
    plan_one: 'Piano di laurea, con {{count}} esame da dare',
    plan_other: 'Piano di laurea, con {{count}} esami da dare',
    lostDegrees_one: 'Perderesti {{count}} carriera: {{name}}',
    lostDegrees_other: 'Perderesti {{count}} carriere',
    losesNothing: 'Non perderesti nessun esame.',
    lost_one: 'Perderesti {{count}} esame',
    lost_other: 'Perderesti {{count}} esami',
    changed_one: '{{count}} esame cambierebbe',
    changed_other: '{{count}} esami cambierebbero',
    lostPlanned_one: 'Perderesti {{count}} esame da dare',
    lostPlanned_other: 'Perderesti {{count}} esami da dare',
    add: 'Aggiungi come altra carriera',
    addText: 'Si aggiunge a quello che hai, senza sostituire nulla.',
    addKnown: 'Hai già alcuni di questi esami: li avresti in entrambe le carriere.',
    addFull: 'Hai già {{max}} carriere, il massimo.',
    changedPlanned_one: '{{count}} esame da dare cambierebbe',
    changedPlanned_other: '{{count}} esami da dare cambierebbero',
    deadlines_one: '{{count}} scadenza andrebbe persa o cambierebbe',
    deadlines_other: '{{count}} scadenze andrebbero perse o cambierebbero',
    details_one: '{{count}} dato andrebbe perso o cambierebbe',
    details_other: '{{count}} dati andrebbero persi o cambierebbero',
    ownRules_one: '{{count}} regola',
    ownRules_other: '{{count}} regole',
    replacesNothing: 'L’app è vuota, quindi non viene sostituito nulla.',
    replacesUnread:
      'Alcuni dati salvati ora non si leggono. Il ripristino non cancella gli esami che contengono.',
    action: 'Ripristina',
    replace: 'Sostituisci e ripristina',
    done: { file: 'Backup ripristinato', version: 'Versione precedente ripristinata' },
    refused: 'Non è stato ripristinato nulla',
    error: {
      tooLarge: 'Il file è più grande di qualsiasi backup di questa app.',
      unreadable: 'Impossibile aprire il file. Scegli di nuovo il backup.',
      cutShort:
        'Questo backup è incompleto o illeggibile. Copialo di nuovo su questo dispositivo, o scegline un altro.',
      foreign: 'Questo file non è un backup di questa app. Scegline uno chiamato exam-record-….json.',
      newer: 'Questo backup viene da una versione più recente dell’app. Aggiorna l’app, poi ripristinalo.',
      damaged: 'Alcuni dati di questo backup sono danneggiati. Scegli un altro backup.'
    }
  },
  versions: {
    title: 'Versioni precedenti',
    pageTitle: 'Versione precedente',
    about:
      'Quando ripristini un backup o usi “Sostituisci tutto”, i dati di prima restano qui. L’app conserva le ultime {{max}} versioni.',
    none: 'Non ce ne sono ancora.',
    unavailable: 'In questo momento non si possono né conservare né mostrare.',
    reason: {
      restore: 'Sostituita da un ripristino',
      replaceAll: 'Sostituita da un’importazione',
      diverged: 'Conservata dopo un problema di salvataggio'
    },
    kept: 'I dati attuali restano come versione precedente: la trovi in Profilo, alla voce Backup.',
    keptOverOldest:
      'I dati attuali restano come versione precedente: la trovi in Profilo, alla voce Backup. Per farle posto viene eliminata la più vecchia delle altre.',
    notKept:
      'Non è possibile conservare i dati attuali come versione precedente. Prima crea un file di backup.',
    stay_one: 'La versione precedente resta nella pagina Backup, dove puoi eliminarla.',
    stay_other: 'Le {{count}} versioni precedenti restano nella pagina Backup, dove puoi eliminarle.',
    delete: 'Elimina la versione: {{title}}',
    deleteTitle: 'Eliminare questa versione precedente?',
    deleteText: 'Non si potrà più recuperare. Ciò che l’app mostra ora resta.',
    deleted: 'Versione precedente eliminata',
    unreadable: 'Impossibile aprire questa versione',
    unreadableText: 'Forse è stata eliminata. Se è ancora in elenco, chiudi e riapri l’app.',
    divergedTitle: 'Ci sono due versioni del tuo libretto',
    divergedText:
      'Dopo un problema di salvataggio, l’altra ({{exams}}) è conservata nella pagina Backup. Potrebbe contenere qualcosa che qui manca.',
    compare: 'Confronta',
    dismiss: 'Chiudi'
  },
  export: {
    action: { share: 'Esporta CSV', phone: 'Salva CSV sul telefono' },
    nothing: 'Non ci sono ancora esami da esportare.',
    failed: 'Non è stato possibile esportare il file. Riprova.'
  }
}
