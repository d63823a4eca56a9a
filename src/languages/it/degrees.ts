export const degrees = {
  degrees: {
    title: 'Le tue carriere',
    link: 'Carriere e voto di laurea',
    finishedName: '{{name}} (conclusa)',
    only: 'Riguarda solo questa carriera: {{name}}.',
    unnamed: 'Carriera {{number}}',
    switch: 'Carriera in uso: {{name}}. Cambia',
    open: 'In uso',
    edit: 'Concludi o elimina: {{name}}',
    start: 'Inizia una nuova carriera',
    startAbout: 'Per esempio la magistrale. Questa resta com’è.',
    startText:
      'La nuova carriera parte con il tuo nome e le regole standard, senza esami né obiettivo. Quello che hai ora resta com’è, e dalla Home passi da una carriera all’altra.',
    startAction: 'Inizia',
    started: 'Nuova carriera iniziata',
    full: 'Hai {{max}} carriere, il massimo. Eliminane una per iniziarne un’altra.',
    graduated: 'Ho conseguito la laurea',
    graduatedAbout: 'Hai tutti i CFU. Inserisci il voto di laurea.',
    graduatedWith: 'Laurea conseguita con',
    startNext: 'Inizia la prossima carriera',
    formTitle: 'Carriera',
    finishText:
      'Per una carriera conclusa la Home mostra il voto di laurea, senza previsioni, appelli o scadenze.',
    mark: 'Voto di laurea',
    date: 'Data della laurea',
    finish: 'Segna come conclusa',
    finished: 'Carriera conclusa',
    finishedWith: 'Conclusa con {{mark}}',
    unfinish: 'Non è ancora conclusa',
    unfinished: 'La carriera è di nuovo in corso',
    errors: {
      type: 'Scegli il tipo di laurea.',
      mark: 'Inserisci un voto intero da {{min}} a {{max}}. La lode vale solo con {{max}}.'
    },
    delete: 'Elimina questa carriera',
    deleteTitle: 'Eliminare la carriera “{{name}}”?',
    deleteText: 'Tutto questo verrà eliminato, e non si può annullare. Le altre carriere restano.',
    deleted: 'Carriera eliminata',
    goneElsewhere: 'La carriera che avevi aperto qui è stata rimossa in un’altra scheda.',
    deadlines_one: '{{count}} scadenza',
    deadlines_other: '{{count}} scadenze'
  }
}
