import type { files as english } from '../en/files'

export const files: typeof english = {
  backup: {
    title: 'Backup',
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
    holds: 'Backup: {{date}}',
    replaces: 'Dati attuali, che verrebbero sostituiti',
    noProfile: 'Nessun profilo',
    noPlan: 'Nessun piano di laurea',
    plan_zero: 'Piano di laurea',
    plan_one: 'Piano di laurea, con {{count}} esame da dare',
    plan_other: 'Piano di laurea, con {{count}} esami da dare',
    warning: 'Esami, profilo e piano verranno tutti sostituiti. Subito dopo potrai annullare.',
    lostDegrees_one: 'Perderesti {{count}} carriera: {{name}}',
    lostDegrees_other: 'Perderesti {{count}} carriere',
    addMissing: 'Puoi anche aggiungere solo una carriera che ti manca, senza sostituire nulla.',
    addNamed: 'Aggiungi {{name}}',
    addKnown: 'Hai già alcuni di questi esami. Aggiungendola come altra carriera, li avresti in entrambe.',
    losesNothing: 'Non perderesti nessun esame.',
    lost_one: 'Perderesti {{count}} esame',
    lost_other: 'Perderesti {{count}} esami',
    changed_one: '{{count}} esame tornerebbe com’è nel backup',
    changed_other: '{{count}} esami tornerebbero come sono nel backup',
    lostPlanned_one: 'Perderesti {{count}} esame da dare',
    lostPlanned_other: 'Perderesti {{count}} esami da dare',
    warningAll: 'Verranno sostituite tutte le tue carriere ({{count}}). Subito dopo potrai annullare.',
    addText:
      'Se è il backup di una carriera precedente, puoi aggiungerla a quello che hai, senza sostituire nulla.',
    add: 'Aggiungi come altra carriera',
    changedPlanned_one: '{{count}} esame da dare tornerebbe com’è nel backup',
    changedPlanned_other: '{{count}} esami da dare tornerebbero come sono nel backup',
    deadlines_one: '{{count}} scadenza andrebbe persa o cambierebbe',
    deadlines_other: '{{count}} scadenze andrebbero perse o cambierebbero',
    replacesNothing: 'L’app è vuota, quindi non viene sostituito nulla.',
    replacesUnread:
      'Alcuni dati salvati ora non si leggono. Gli esami che contengono restano, e torneranno appena possibile.',
    action: 'Ripristina',
    replace: 'Sostituisci e ripristina',
    done: 'Backup ripristinato',
    refused: 'Non è stato ripristinato nulla',
    pickAgain: 'Scegli un altro file',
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
  export: {
    action: { share: 'Esporta CSV', phone: 'Salva CSV sul telefono' },
    nothing: 'Non ci sono ancora esami da esportare.',
    failed: 'Non è stato possibile esportare il file. Riprova.'
  }
}
