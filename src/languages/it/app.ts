export const app = {
  keyboard: { next: 'Avanti', done: 'Fine' },
  download: {
    waiting: 'Caricamento…',
    waitingText: 'Il resto dell’app è in arrivo. Poi funzionerà anche offline.',
    failed: 'Schermata non scaricata',
    failedText: 'Controlla la connessione. Gli esami salvati non sono stati toccati.'
  },
  install: {
    title: 'Prima installa l’app',
    text: 'Safari cancella i dati di un sito dopo 7 giorni senza visite. Per non perdere gli esami, {{how}}. L’app installata parte vuota: per trasferirli, fai un backup dal Profilo.',
    how: {
      phone: 'tocca Condividi e poi «Aggiungi alla schermata Home»',
      mac: 'scegli File e poi «Aggiungi al Dock»'
    },
    dismiss: 'Ho capito'
  },
  keep: {
    title: 'Proteggi i tuoi esami',
    text: 'Se resta poco spazio, Firefox può cancellare i dati di un sito. Per evitarlo, tocca «Proteggi» e dai il permesso quando Firefox te lo chiede.',
    accept: 'Proteggi',
    decline: 'No, grazie'
  },
  sending: {
    action: 'Invia un backup',
    question: 'Hai salvato o inviato il backup?',
    reason: 'Il telefono non dice all’app com’è andata. Il backup risulta fatto solo se lo confermi.',
    yes: 'Sì',
    no: 'No'
  },
  crash: {
    title: 'Qualcosa è andato storto',
    text: 'Impossibile mostrare questa schermata. Gli esami salvati non sono stati toccati.',
    retry: 'Riprova'
  }
}
