export const list = {
  list: {
    add: 'Aggiungi esame',
    search: 'Cerca per nome',
    clearSearch: 'Cancella la ricerca',
    empty: 'Ancora nessun esame',
    emptyHint: 'Aggiungi un esame per vedere la tua media, o porta qui il libretto che hai già.',
    noMatches: 'Nessun esame corrisponde alla ricerca',
    segment: { passed: 'Superati', toTake: 'Da dare' },
    elsewhere: {
      passed_one: '{{count}} risultato tra gli esami superati',
      passed_other: '{{count}} risultati tra gli esami superati',
      toTake_one: '{{count}} risultato tra gli esami da dare',
      toTake_other: '{{count}} risultati tra gli esami da dare'
    },
    menu: 'Altre azioni',
    byYear: 'Raggruppa per anno',
    byDate: 'Ordina per data',
    yearMean: 'media {{mean}}',
    paste: 'Incolla un elenco',
    import: 'Importa CSV',
    deleteAll: 'Elimina tutto',
    rowHint: 'Apre l’esame per modificarlo'
  },
  undo: {
    deletion: { title: 'Eliminato: {{name}}', action: 'Ripristina', done: 'Ripristinato: {{name}}' },
    move: { title: 'Di nuovo da dare: {{name}}', action: 'Annulla', done: 'Di nuovo nel libretto: {{name}}' },
    import: { title: 'Elenco importato', action: 'Annulla', done: 'Importazione annullata' },
    restore: { title: 'Backup ripristinato', action: 'Annulla', done: 'Ripristino annullato' },
    version: { title: 'Versione precedente ripristinata', action: 'Annulla', done: 'Ripristino annullato' },
    degree: { title: 'Carriera aggiunta', action: 'Annulla', done: 'Aggiunta annullata' },
    tooLate: 'Nel frattempo il libretto è cambiato, quindi non è stato annullato nulla.',
    more_one: 'Puoi annullare ancora {{count}} operazione',
    more_other: 'Puoi annullare ancora {{count}} operazioni'
  },
  deletion: {
    title: 'Eliminare questo esame?',
    deleteExam: 'Elimina esame',
    allTitle: 'Eliminare tutti gli esami?',
    allText_one:
      'Verrà eliminato {{count}} esame. Non si può annullare. Il profilo e il piano di laurea restano.',
    allText_other:
      'Verranno eliminati {{count}} esami. Non si può annullare. Il profilo e il piano di laurea restano.',
    allDamaged: 'Verranno eliminati anche i dati danneggiati messi da parte.',
    onlyDamaged:
      'Verranno eliminati i dati danneggiati messi da parte. Non si può annullare. Il profilo e il piano di laurea restano.',
    onlyDamagedTitle: 'Eliminare i dati danneggiati?',
    onlyDamagedDone: 'Dati danneggiati eliminati',
    allDone: 'Tutti gli esami sono stati eliminati',
    nothingToDelete: 'Non ci sono esami da eliminare.'
  }
}
