import type { en } from './en'

export const it: typeof en = {
  appName: 'Libretto esami',
  common: {
    back: 'Indietro',
    cancel: 'Annulla',
    close: 'Chiudi',
    delete: 'Elimina',
    save: 'Salva',
    noValue: 'nessun valore',
    beforeAfter: '{{label}}: da {{before}} a {{after}}',
    typeToConfirm: 'Scrivi {{word}} per confermare',
    credits_one: '{{count}} CFU',
    credits_other: '{{count}} CFU',
    exams_one: '{{count}} esame',
    exams_other: '{{count}} esami'
  },
  tabs: { Home: 'Home', Exams: 'Esami', Charts: 'Grafici', Profile: 'Profilo' },
  resultKind: { grade: 'Voto', idoneita: 'Idoneità', riconosciuto: 'Riconosciuto' },
  result: { idoneita: 'Idoneo', riconosciuto: 'Riconosciuto' },
  examType: { mandatory: 'Obbligatorio', elective: 'A scelta', other: 'Altro' },
  stats: {
    takenCount: 'Esami sostenuti',
    inAverageCount: 'Esami in media',
    arithmeticMean: 'Media aritmetica',
    weightedMean: 'Media ponderata',
    totalCredits: 'CFU totali',
    arithmeticBase: 'Base aritmetica',
    lodeCount: 'Lodi',
    weightedBase: 'Base di laurea'
  },
  home: {
    title: 'Il tuo libretto',
    setUpProfile: 'Completa il tuo profilo',
    addFirstExam: 'Aggiungi il primo esame',
    statistics: 'Statistiche',
    tapHint: 'Tocca un valore per vedere come è calcolato.',
    outOf: 'su {{scale}}',
    progress: 'CFU verso la laurea',
    progressSpoken: '{{earned}} su {{required}}'
  },
  working: {
    rule: {
      takenCount: 'Contano tutti gli esami, con o senza voto.',
      inAverageCount: 'Fanno media solo gli esami con un voto.',
      arithmeticMean: 'La somma dei voti, divisa per il numero di esami con voto. Il 30L vale 30.',
      weightedMean:
        'La somma di ogni voto per i suoi CFU, divisa per i CFU degli esami con voto. Il 30L vale 30.',
      totalCredits: 'I CFU di tutti gli esami, con o senza voto.',
      arithmeticBase: 'La media aritmetica non arrotondata, portata da trentesimi a centodecimi.',
      lodeCount: 'Gli esami superati con 30 e lode.',
      weightedBase: 'La media ponderata non arrotondata, portata da trentesimi a centodecimi.'
    },
    bothKinds: '{{graded}} con voto + {{ungraded}} senza = {{total}}',
    lessUngraded: '{{total}} − {{ungraded}} senza voto = {{graded}}',
    lodi: '{{lodi}} con lode, su {{graded}} con voto',
    noGrades: 'Aggiungi un esame con voto per vedere questo valore.',
    leftOut: 'Esclusi, perché senza voto',
    noneLeftOut: 'Nessun esame è escluso.',
    showMore: 'Mostra altri',
    ownRules: 'Arrotondato a due decimali, dal 5 per eccesso. Il tuo ateneo può avere regole diverse.'
  },
  list: {
    add: 'Aggiungi esame',
    search: 'Cerca per nome',
    clearSearch: 'Cancella la ricerca',
    empty: 'Ancora nessun esame',
    emptyHint: 'Aggiungi un esame per vedere la tua media, o importa il libretto da un file CSV.',
    noMatches: 'Nessun esame corrisponde alla ricerca',
    menu: 'Altre azioni',
    import: 'Importa CSV',
    export: 'Esporta CSV',
    deleteAll: 'Elimina tutto',
    rowHint: 'Apre l’esame per modificarlo'
  },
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
    duplicate: 'Hai già un esame con questo nome e questa data. Puoi salvarlo lo stesso.',
    effectPending: 'Inserisci CFU ed esito per vedere cosa cambia.',
    effectUngraded: 'I CFU contano, le medie non cambiano.',
    saved: 'Esame salvato',
    savedMean: 'Esame salvato. Media ponderata: {{mean}}',
    leaveTitle: 'Scartare le modifiche?',
    leaveText: 'Quello che hai inserito non è stato salvato.',
    leave: 'Scarta',
    stay: 'Continua',
    errors: {
      name: 'Inserisci un nome di massimo {{max}} caratteri.',
      credits: 'Inserisci un numero intero di CFU da {{min}} a {{max}}.',
      creditsTooMany: 'I CFU vanno da {{min}} a {{max}}. Registra un esame più grande come moduli separati.',
      grade: 'Inserisci un voto intero da {{min}} a {{max}}.',
      date: 'Scegli una data dal 1950 fino a domani.',
      notes: 'Le note possono avere al massimo {{max}} caratteri.'
    }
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
  },
  charts: {
    selector: 'Grafico',
    hint: 'Aggiungi esami con voto per vedere i grafici',
    name: {
      career: 'Andamento carriera',
      grades: 'Frequenza voti',
      years: 'Esami per anno',
      types: 'Esami per tipo',
      averages: 'Media voti',
      base: 'Base di laurea'
    },
    about: {
      career: 'La media ponderata dopo ogni esame con voto',
      grades: 'Quante volte hai preso ogni voto',
      years: 'Gli esami di ogni anno di corso',
      types: 'Gli esami di ogni tipo',
      averages: 'Le medie di ogni anno di corso',
      base: 'La base di laurea nel tempo'
    },
    axis: { exams: 'Esami', gradedExams: 'Esami con voto, in ordine di data', mean: 'Media' },
    lineSummary: 'Parte da {{first}} e arriva a {{last}}. Minimo {{lowest}}, massimo {{highest}}.',
    now: 'Ora'
  },
  profile: {
    intro: 'Tutti i campi sono facoltativi. Tocca di nuovo una scelta per toglierla.',
    you: 'I tuoi dati',
    studies: 'I tuoi studi',
    field: {
      firstName: 'Nome',
      surname: 'Cognome',
      gender: 'Genere',
      studentId: 'Matricola',
      university: 'Università',
      faculty: 'Facoltà',
      enrolmentYear: 'Anno di immatricolazione',
      degreeType: 'Tipo di laurea',
      requiredCredits: 'CFU richiesti'
    },
    gender: { female: 'Donna', male: 'Uomo', other: 'Altro', undisclosed: 'Preferisco non dirlo' },
    degreeType: {
      bachelor: 'Triennale',
      master: 'Magistrale',
      singleCycle: 'Magistrale a ciclo unico',
      other: 'Altro'
    },
    errors: {
      studentId: 'La matricola può avere al massimo {{max}} caratteri.',
      enrolmentYear: 'Inserisci un anno dal {{min}} al {{max}}.'
    },
    saved: 'Profilo salvato',
    backup:
      'I dati restano su questo dispositivo. Esporta CSV è l’unico backup, e il modo per cambiare telefono.'
  },
  export: {
    nothing: 'Non ci sono ancora esami da esportare.',
    failed: 'Non è stato possibile esportare il file. Riprova.'
  },
  import: {
    title: 'Anteprima importazione',
    reading: 'Lettura del file…',
    valid_one: 'riga valida',
    valid_other: 'righe valide',
    invalid_one: 'riga non valida',
    invalid_other: 'righe non valide',
    invalidTitle: 'Queste righe non verranno importate',
    ignored: 'Colonne ignorate: {{titles}}',
    skip_one: 'Salta {{count}} esame già nel libretto',
    skip_other: 'Salta {{count}} esami già nel libretto',
    append: 'Aggiungi',
    replace: 'Sostituisci tutto',
    replaceTitle: 'Sostituire tutti gli esami?',
    replaceText:
      'Il tuo libretto di {{recorded}} verrà sostituito con {{incoming}} dal file. Non si può annullare.',
    done_zero: 'Nessun nuovo esame da importare',
    done_one: '{{count}} esame importato',
    done_other: '{{count}} esami importati',
    refusedTitle: 'Non è stato importato nulla',
    pickAgain: 'Scegli un altro file',
    unreadable: 'Non è stato possibile aprire il file. Controlla che sia su questo dispositivo e riprova.',
    line: 'Riga {{line}}: {{reason}}',
    column: {
      name: 'nome',
      date: 'data',
      credits: 'CFU',
      result: 'esito',
      lode: 'lode',
      course_year: 'anno di corso',
      type: 'tipo',
      notes: 'note'
    },
    allowed: {
      name: 'Ammessi: da 1 a 120 caratteri',
      date: 'Ammessi: AAAA-MM-GG o GG/MM/AAAA, dal 1950 a domani',
      credits: 'Ammessi: un numero intero da 1 a 30',
      result: 'Ammessi: da 18 a 30, 30L, idoneità o riconosciuto',
      lode: 'Ammessi: 1 o 0',
      course_year: 'Ammessi: da 1 a 6',
      type: 'Ammessi: obbligatorio, a scelta o altro',
      notes: 'Ammessi: fino a 500 caratteri'
    },
    problem: {
      missing: 'campo {{column}} mancante',
      invalid: 'campo {{column}} non valido',
      outOfRange: 'campo {{column}} fuori intervallo',
      tooLong: 'campo {{column}} troppo lungo',
      future: '{{column}} nel futuro',
      needsThirty: 'la {{column}} richiede un 30',
      contradictory: 'il campo {{column}} contraddice l’esito',
      extraCells: 'testo oltre l’ultima colonna; metti tra virgolette i testi con una virgola'
    },
    refusal: {
      tooLarge: 'Il file supera i {{megabytes}} MB. Scegli un file CSV più piccolo.',
      tooManyRows: 'Il file ha più di {{rows}} righe, più di quante ne stiano nel libretto.',
      notUtf8:
        'Questo non è un file CSV in UTF-8. Cartelle di lavoro e immagini non si possono importare: apri l’elenco in un foglio di calcolo e salvalo come CSV UTF-8.',
      empty: 'Il file è vuoto. Scegli un file CSV con una riga di intestazione e un esame per riga.',
      noHeader:
        'Manca la riga di intestazione. Inizia il file con i nomi delle colonne ({{header}}) e salvalo come CSV UTF-8.',
      noRows: 'Il file ha l’intestazione ma nessun esame.',
      missingColumns: 'Mancano queste colonne: {{columns}}.',
      rivalColumns:
        'Due colonne possono essere il campo {{column}}: “{{first}}” e “{{second}}”. Rinominane o eliminane una.',
      openQuote: 'Le virgolette aperte alla riga {{line}} non vengono mai chiuse. Chiudile o toglile.',
      monthFirst: 'Le date iniziano con il mese ({{date}} alla riga {{line}}). Usa AAAA-MM-GG o GG/MM/AAAA.',
      noValidRows: 'Il file non ha righe valide. {{firstError}}.'
    }
  },
  fault: {
    writeFailed: 'Salvataggio non riuscito: non è cambiato nulla. Controlla lo spazio libero e riprova.',
    unreadable: 'Salvataggio non riuscito, perché i dati salvati non si leggono. Chiudi e riapri l’app.',
    tooManyExams: 'Il libretto contiene al massimo {{exams}} esami. Non è cambiato nulla.',
    tooManyBytes:
      'Il libretto contiene al massimo {{bytes}} byte. Accorcia le note o elimina degli esami. Non è cambiato nulla.',
    examGone: 'Questo esame non è più nel libretto.'
  },
  trouble: {
    unreadable: {
      exams: 'Impossibile leggere i tuoi esami',
      profile: 'Impossibile leggere il tuo profilo',
      copy: 'Impossibile leggere la copia dei dati danneggiati'
    },
    unreadableText:
      'Chiudi e riapri l’app. Fino ad allora non viene salvato nulla, per non sovrascrivere niente.',
    reset: 'Azzera',
    resetTitle: 'Azzerare ciò che non si legge?',
    resetText: 'Fallo solo se riaprire l’app non è servito. Elimina per sempre:',
    resetPart: {
      exams: 'tutti i tuoi esami',
      profile: 'il tuo profilo',
      copy: 'la copia dei dati danneggiati'
    },
    resetDone: 'Dati azzerati. Puoi di nuovo salvare.',
    damaged: {
      exams: 'Alcuni dati degli esami sono danneggiati',
      profile: 'Alcuni dati del profilo sono danneggiati'
    },
    damagedText: 'Vedi ciò che è stato possibile leggere. Il testo originale resta finché non lo scarti.',
    exportRaw: 'Esporta il testo originale',
    discard: 'Scarta',
    discardTitle: 'Scartare i dati danneggiati?',
    discardText: 'Non si potranno più recuperare. Ciò che l’app mostra ora resta.',
    discarded: 'Dati danneggiati scartati'
  },
  crash: {
    title: 'Qualcosa è andato storto',
    text: 'Impossibile mostrare questa schermata. Gli esami salvati non sono stati toccati.',
    retry: 'Riprova'
  }
}
