import type { deadlines as english } from '../en/deadlines'

export const deadlines: typeof english = {
  deadlines: {
    title: 'CFU entro una scadenza',
    dismiss: 'Nascondi {{name}}',
    empty: 'Ancora nessuna scadenza',
    emptyHint:
      'Borse di studio, esoneri e sbarramenti chiedono un certo numero di CFU entro una data. Aggiungi una scadenza per vedere a che punto sei.',
    add: 'Aggiungi scadenza',
    full: 'Hai {{max}} scadenze, il massimo. Eliminane una per aggiungerne un’altra.',
    formTitle: 'Scadenza',
    edit: 'Modifica {{name}}',
    delete: 'Elimina questa scadenza',
    saved: 'Scadenza salvata',
    startFrom: 'Usa le date di',
    startingPoint: { scholarship: 'Borsa di studio', noTaxArea: 'No tax area' },
    name: 'Nome (facoltativo)',
    credits: 'CFU richiesti',
    creditsHint: 'Li trovi nel tuo bando: cambiano a seconda della regione e dell’anno.',
    by: 'Ultimo giorno',
    from: 'Primo giorno (facoltativo)',
    fromHint: 'Se manca, contano tutti gli esami precedenti. Primo e ultimo giorno sono compresi.',
    countsRecognised: 'Contano i CFU riconosciuti',
    errors: { order: 'Il primo giorno non può venire dopo l’ultimo.' },
    unnamed: 'Scadenza per {{credits}}',
    until: 'Ultimo giorno: {{by}}',
    between: '{{from}} – {{by}}',
    met: 'CFU raggiunti',
    pending: 'Scaduta: dipende da esiti non ancora inseriti',
    missing_one: 'Manca {{count}} CFU',
    missing_other: 'Mancano {{count}} CFU',
    missed_one: 'Scaduta: mancava {{count}} CFU',
    missed_other: 'Scaduta: mancavano {{count}} CFU',
    missingAtLeast_one: 'Manca almeno {{count}} CFU',
    missingAtLeast_other: 'Mancano almeno {{count}} CFU',
    missedAtLeast_one: 'Scaduta: mancava almeno {{count}} CFU',
    missedAtLeast_other: 'Scaduta: mancavano almeno {{count}} CFU',
    undecided_one: 'Dipende da {{count}} esame senza data',
    undecided_other: 'Dipende da {{count}} esami senza data',
    giveDates: 'Apri l’elenco qui sotto e inserisci le date mancanti per sapere a che punto sei.',
    lastDay: 'scade oggi',
    daysLeft_one: 'scade domani',
    daysLeft_other: 'scade tra {{count}} giorni',
    noSittings: 'Non hai appelli in programma in questo periodo.',
    which: {
      ahead: 'Gli appelli in programma',
      past: 'Gli appelli ancora senza esito',
      both: 'Gli appelli in programma e quelli ancora senza esito'
    },
    covered: '{{which}} valgono {{credits}}: basterebbero.',
    uncovered_one: '{{which}} valgono {{credits}}: ne mancherebbe ancora {{count}}.',
    uncovered_other: '{{which}} valgono {{credits}}: ne mancherebbero ancora {{count}}.',
    showExams: 'Esami conteggiati: {{count}}',
    correctHint: 'Tocca un esame per correggerne la data.',
    sittings: 'Appelli nel periodo',
    notCounted: {
      undated: 'Serve la data',
      outside: 'Fuori dal periodo',
      recognised: 'Riconosciuti, quindi esclusi'
    },
    registration:
      'Qui i CFU contano dalla data dell’esame. Gli uffici potrebbero guardare quella di verbalizzazione.'
  }
}
