import type { list as english } from '../en/list'

export const list: typeof english = {
  list: {
    add: 'Aggiungi esame',
    search: 'Cerca per nome',
    clearSearch: 'Cancella la ricerca',
    empty: 'Ancora nessun esame',
    emptyHint: 'Aggiungi un esame per vedere la tua media, o importa il libretto da un file CSV.',
    noMatches: 'Nessun esame corrisponde alla ricerca',
    menu: 'Altre azioni',
    paste: 'Incolla un elenco',
    import: 'Importa CSV',
    export: 'Esporta CSV',
    deleteAll: 'Elimina tutto',
    rowHint: 'Apre l’esame per modificarlo'
  },
  deletion: {
    title: 'Eliminare questo esame?',
    deleteExam: 'Elimina esame',
    deleted: 'Esame eliminato',
    undo: 'Annulla',
    restored: 'Esame ripristinato',
    allTitle: 'Eliminare tutti gli esami?',
    allText_one: 'Verrà eliminato {{count}} esame. Non si può annullare. Il profilo resta.',
    allText_other: 'Verranno eliminati {{count}} esami. Non si può annullare. Il profilo resta.',
    allDamaged: 'Verranno eliminati anche i dati danneggiati messi da parte.',
    allDone: 'Tutti gli esami sono stati eliminati',
    nothingToDelete: 'Non ci sono esami da eliminare.'
  }
}
