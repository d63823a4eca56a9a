import type { files as english } from '../en/files'

export const files: typeof english = {
  backup: {
    title: 'Backup',
    about:
      'I dati restano su questo dispositivo. Un file di backup contiene esami, profilo e piano, e serve per cambiare telefono.',
    action: { share: 'Fai un backup', phone: 'Backup sul telefono' },
    first: 'Prima fai un backup',
    last: 'Ultimo backup: {{date}}',
    never: 'Ancora nessun backup',
    done: 'File di backup creato',
    unreadable: 'Nessun backup creato: non è stato possibile leggere i dati salvati.',
    reminder: 'Alcuni esami sono solo su questo dispositivo.',
    dismiss: 'Chiudi il promemoria del backup'
  },
  restore: {
    open: 'Ripristina backup',
    holds: 'Backup del {{date}}',
    replaces: 'Sostituisce',
    noProfile: 'Nessun profilo',
    noPlan: 'Nessun piano di laurea',
    plan_zero: 'Piano di laurea',
    plan_one: 'Piano di laurea, con {{count}} esame da sostenere',
    plan_other: 'Piano di laurea, con {{count}} esami da sostenere',
    warning: 'Esami, profilo e piano verranno tutti sostituiti. Non si può annullare.',
    replacesNothing: 'L’app è vuota, quindi non viene sostituito nulla.',
    action: 'Ripristina',
    replace: 'Sostituisci e ripristina',
    done: 'Backup ripristinato',
    refused: 'Non è stato ripristinato nulla',
    pickAgain: 'Scegli un altro file',
    error: {
      tooLarge: 'Il file è più grande di qualsiasi backup di questa app.',
      cutShort:
        'Il file è incompleto o illeggibile. Copialo di nuovo su questo dispositivo, o scegli un altro backup.',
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
