export const form = {
  form: {
    newTitle: 'Nuovo esame',
    editTitle: 'Modifica esame',
    name: 'Nome',
    namePlaceholder: 'es. Analisi I',
    credits: 'CFU',
    resultKind: 'Esito',
    grade: 'Voto',
    lowerGrade: 'Abbassa il voto',
    raiseGrade: 'Alza il voto',
    lode: 'Lode',
    date: 'Data',
    courseYear: 'Anno di corso',
    examType: 'Tipo di esame',
    notes: 'Note (facoltative)',
    saveAndAdd: 'Salva e aggiungi un altro',
    duplicate: 'Hai già questo esame in questa data. Puoi salvarlo comunque.',
    inAverage: 'Fa media',
    inAverageHint: 'Disattiva per un esame in sovrannumero o una tesi con voto.',
    recognisedHint: 'Se il suo voto fa media (Erasmus, trasferimento), registralo come Voto.',
    year: '{{year}}° anno',
    noDate: 'Nessuna data',
    useDate: 'Usa questa data',
    clearDate: 'Togli la data',
    more: 'Anno, tipo e note',
    replacesUngraded: 'Sostituisce un tirocinio o un’idoneità',
    replacesUngradedHint: 'Altrimenti i suoi CFU prendono il posto di esami con voto.',
    effectPending: 'Inserisci CFU, data ed esito per vedere cosa cambia.',
    saved: 'Salvato: {{name}}',
    savedLode: 'Salvato: {{name}}. 30 e lode, complimenti!',
    alreadySaved: 'Già salvato. Inserisci il prossimo.',
    degree: {
      late: 'Questa data è successiva alla laurea ({{date}}).',
      title: 'Di quale carriera è questo esame?',
      continues: 'Prosegui lì, con i dati già inseriti.',
      keep: 'Lascialo in questa carriera'
    },
    leaveTitle: 'Uscire senza salvare?',
    leaveText: 'Quello che hai inserito non è stato salvato.',
    leave: 'Esci',
    stay: 'Resta',
    errors: {
      name: 'Scrivi il nome dell’esame.',
      tooLong: 'Usa al massimo {{max}} caratteri.',
      choice: 'Scegli una di queste opzioni.',
      dateInFuture: 'La data non può essere successiva a domani.',
      credits: 'Inserisci un numero intero di CFU da {{min}} a {{max}}.',
      creditsRange: 'I CFU vanno da {{min}} a {{max}}. Oltre i {{max}}, dividi l’esame in moduli.',
      grade: 'Inserisci un voto intero da {{min}} a {{max}}.',
      anyDate: 'Scegli una data completa, tra il 1950 e il 2099.',
      date: 'Scegli una data dal 1950 fino a domani.'
    }
  },
  link: {
    none: 'Nessun altro esame cambia.',
    passes: {
      sameName: 'Verrà tolto dagli esami da dare.',
      otherName: '“{{name}}” verrà tolto dagli esami da dare.'
    },
    module: {
      sameName: 'È un modulo dell’esame da dare.',
      otherName: 'È un modulo di “{{name}}”, tra gli esami da dare.',
      label_one: '{{count}} CFU in meno del previsto',
      label_other: '{{count}} CFU in meno del previsto',
      keep_one: 'Ne resta {{count}} da dare',
      keep_other: 'Ne restano {{count}} da dare',
      end: 'Esame concluso'
    },
    replaces: {
      sameName: 'Sostituirà l’esito registrato ({{result}}, {{date}}).',
      otherName: 'Sostituirà “{{name}}” ({{result}}, {{date}}).'
    },
    removesPlanned: 'Verrà anche tolto dagli esami da dare.',
    question: 'È “{{name}}”, tra gli esami da dare?',
    maybe: 'È forse…?',
    forVerdict: 'Per l’obiettivo: quale esame è?',
    yes: 'Sì',
    change: 'Cambia',
    broken:
      '“{{name}}” è stato superato, modificato o eliminato in un’altra scheda. Per salvare, scegli di nuovo.',
    recorded: 'Già registrato ({{result}}, {{date}}).',
    replace: 'Sostituisci',
    title: 'Quale esame è?',
    questionTitle: 'È uno degli esami da dare?',
    why: {
      similar: 'Uno di questi ha un nome simile a “{{name}}”.',
      surplus: 'Aggiungendo anche “{{name}}”, supereresti i CFU del corso ({{required}}).'
    },
    noneOfThese: 'Nessuno di questi',
    creditsStay_one: 'resta da dare {{count}} CFU',
    creditsStay_other: 'restano da dare {{count}} CFU',
    notes: 'Restano anche queste note: {{notes}}'
  }
}
