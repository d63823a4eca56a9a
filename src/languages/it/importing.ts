export const importing = {
  paste: {
    long: 'L’elenco è lungo, quindi ne vedi solo l’inizio. Verrà letto tutto.',
    clear: 'Svuota l’elenco',
    title: 'Incolla un elenco',
    help: 'Copia i tuoi esami e incollali qui, oppure scrivili.',
    from: {
      portal: { name: 'Portale o foglio di calcolo', steps: 'apri il libretto, Seleziona tutto, Copia.' },
      pdf: { name: 'Certificato in PDF', steps: 'aprilo, Seleziona tutto, Copia.' },
      screenshot: { name: 'Screenshot', steps: 'tieni premuto sul testo, Seleziona tutto, Copia.' }
    },
    label: 'Il tuo elenco di esami',
    placeholder: 'Esame; Voto; CFU\nAnalisi I; 28; 9\nFisica I; 30L; 6',
    continue: 'Continua',
    empty: 'Prima incolla o scrivi i tuoi esami.',
    edit: 'Modifica il testo'
  },
  import: {
    title: 'Anteprima',
    reading: 'Lettura dell’elenco…',
    valid_one: 'riga valida',
    valid_other: 'righe valide',
    toCheck_one: 'riga da controllare',
    toCheck_other: 'righe da controllare',
    waiting_one: 'riga in attesa',
    waiting_other: 'righe in attesa',
    invalid_one: 'riga non valida',
    invalid_other: 'righe non valide',
    yes: 'sì',
    no: 'no',
    change: 'Modifica',
    effect: 'Dopo l’aggiunta',
    effectSoFar: 'Per ora',
    hopeless: 'Controlla in Colonne come è stato letto, oppure torna indietro e correggi il testo.',
    noValidRows: 'L’elenco non ha righe valide, quindi non c’è nulla da importare.',
    group: {
      toCheck: 'Da controllare',
      invalid: 'Non valide: tocca per correggere',
      unfilled: 'In attesa della data o dei CFU',
      unsure: 'Forse già registrati',
      refused: 'Voti che hai rifiutato',
      maybePlanned: 'Forse tra gli esami da dare',
      new: 'Nuovi',
      changed: 'Già registrati, con differenze',
      same: 'Già registrati',
      notPassed: 'Non ancora superati'
    },
    groupTitle: '{{group}} ({{total}})',
    sameHint: 'Non vengono aggiunti. Toccane uno per aggiungerlo di nuovo.',
    rowHint: 'Apre la riga per modificarla',
    otherModule:
      'Hai anche “{{name}}” ({{date}}, {{result}}), che resta. Se questa riga li comprende entrambi, eliminalo.',
    namesake: 'Hai già “{{name}}” ({{date}}, {{result}}). Viene aggiunto anche questo.',
    difference: '{{column}}: {{recorded}} → {{incoming}}',
    decision: { skip: 'Salta', update: 'Aggiorna', add: 'Aggiungi' },
    unsure: {
      sameName: 'Hai già “{{name}}” ({{date}}, {{result}}). È lo stesso esame o un altro?',
      otherName: 'Somiglia a “{{name}}” ({{date}}, {{result}}), che hai già. È lo stesso esame o un altro?',
      planned: 'Somiglia a “{{name}}”, che hai tra gli esami da dare. È lo stesso esame?',
      answer: { skip: 'Lo stesso: tieni il mio', update: 'Lo stesso: aggiornalo', add: 'Un altro esame' },
      planAnswer: { same: 'Lo stesso esame', another: 'Un altro esame' },
      forAll: 'Stessa risposta per tutti'
    },
    check: {
      leftovers: 'Le altre parole restano come nota.',
      pass: 'Non è chiaro se l’esame è superato e se fa media. Rispondi, o tocca la riga per correggerla.',
      context: 'L’elenco dice anche “{{text}}”. L’hai superato?',
      numbers:
        'Non tutti i numeri sono chiari. Tocca la riga per correggerla. Ogni riga può avere un solo esame.',
      gradeOrDay: 'Il numero prima del mese può essere il voto o il giorno.',
      rowNumber: 'Il primo numero può essere il voto o il numero della riga.',
      name: 'Non è chiaro quale delle righe sia il nome. Tocca per correggerlo.',
      namesake: 'C’è anche “{{text}}”. Se è lo stesso esame, o lo hai ripetuto, escludi questa riga.',
      passed: 'Superato',
      outOfAverage: 'Superato, ma fuori media',
      notPassed: 'Non superato',
      confirmAll_one: 'Conferma {{count}} riga completa',
      confirmAll_other: 'Conferma le {{count}} righe complete'
    },
    unanswered_one: 'Manca {{count}} risposta',
    unanswered_other: 'Mancano {{count}} risposte',
    regrouped: 'L’elenco è stato riletto, senza le tue modifiche alle righe.',
    takesPlace: 'Prende il posto di “{{name}}”, che era da dare.',
    module_one: 'È un modulo di “{{name}}”: resta da dare {{count}} CFU.',
    module_other: 'È un modulo di “{{name}}”: restano da dare {{count}} CFU.',
    noCredits: 'Senza CFU',
    passed: 'L’ho superato',
    passedHint: 'Attiva per inserire l’esito.',
    printed: {
      agrees: '{{figure}}: {{ours}}, come nel testo.',
      differs: '{{figure}}: {{ours}} da queste righe, ma {{printed}} nel testo (riga {{line}}). Controllale.'
    },
    leaveOut: 'Escludi {{name}}',
    putBack: 'Includi {{name}}',
    leftOut: 'Escluso',
    addToPlan_one: 'Aggiungi {{count}} esame a quelli da dare',
    addToPlan_other: 'Aggiungi {{count}} esami a quelli da dare',
    addToPlanHint: 'Contano nella previsione di laurea, non nelle medie.',
    planCredits: 'Con questi, tra esami superati e da dare arrivi a {{total}} CFU.',
    planCreditsOf:
      'Con questi, tra esami superati e da dare arrivi a {{total}} CFU. Il tuo corso ne prevede {{required}}.',
    obstacle: {
      recorded: 'Già nel libretto',
      likeRecorded: 'Sembra già nel libretto, con un nome più corto',
      planned: 'Già tra gli esami da dare',
      noCredits: 'Per aggiungerlo agli esami da dare servono i CFU',
      planFull: 'Hai già il massimo di esami da dare'
    },
    editTitle: 'Riga {{line}}',
    editDone: 'Fatto',
    columns: 'Colonne',
    readAs: 'Lette come: {{columns}}',
    ignored: 'Colonne ignorate: {{titles}}',
    ignore: 'ignorata',
    untitled: 'Colonna {{number}}',
    meaningOf: 'Che cosa contiene “{{title}}”?',
    skipped_one: '{{count}} riga saltata',
    skipped_other: '{{count}} righe saltate',
    skippedHint: 'Intestazioni, altro testo, totali e tentativi precedenti',
    fillIn: {
      missing_one: 'Manca questa colonna: {{columns}}.',
      missing_other: 'Mancano queste colonne: {{columns}}.',
      undated_one: 'L’esame alla riga {{line}} non ha la data.',
      undated_other: '{{count}} esami non hanno la data, il primo alla riga {{line}}.',
      proposal: 'Questi valori si applicano dove mancano. Potrai poi modificare ogni esame.',
      filled: 'Valori applicati a tutti gli esami',
      filledGaps: 'Valori applicati dove mancano',
      missingDate: 'Data da usare',
      unknownDate: 'non nota',
      dateHint: 'Se non la ricordi, lasciala vuota.',
      value: '{{label}}: {{value}}',
      fromDates: 'Dalle date',
      accept: 'Usa questi valori'
    },
    question: {
      quotes:
        'Le virgolette alla riga {{line}} ingloberebbero la riga {{swallowedLine}}, che sembra un esame. Che cosa intendevi?',
      dateOrder: 'Le date potrebbero iniziare con il mese ({{date}} alla riga {{line}}). In che ordine sono?',
      highGrades_one: '{{count}} voto è 31, 32 o 33. Significa 30 e lode?',
      highGrades_other: '{{count}} voti sono 31, 32 o 33. Significano 30 e lode?',
      starred_one: 'L’esame alla riga {{line}} ha un segno come *. Fa media?',
      starred_other: '{{count}} esami hanno un segno come *, il primo alla riga {{line}}. Fanno media?',
      repeats_one:
        'L’esame alla riga {{line}} è già nell’elenco, con gli stessi valori. Va contato di nuovo?',
      repeats_other:
        '{{count}} esami sono già nell’elenco con gli stessi valori, il primo alla riga {{line}}. Vanno contati di nuovo?',
      parts_one:
        'L’esame alla riga {{line}} è seguito dai suoi moduli, anche loro con un esito. Che cosa va contato?',
      parts_other:
        '{{count}} esami sono seguiti dai loro moduli, anche loro con un esito. Il primo è alla riga {{line}}. Che cosa va contato?',
      resultWord_one: 'Che cosa significa l’esito “{{word}}” alla riga {{line}}?',
      resultWord_other:
        '{{count}} righe hanno l’esito “{{word}}”, a partire dalla riga {{line}}. Che cosa significa?',
      flagColumn: 'La colonna {{titles}} dice sì per alcuni esami. Che cosa significa il sì?',
      cardOrder: '“{{value}}”, alla riga {{line}}, viene prima di “{{name}}”. Si riferisce a questo esame?',
      rivalColumns: 'Più colonne possono essere il campo {{column}}: {{titles}}. Qual è quella giusta?',
      missingColumn: 'Manca la colonna {{column}}. Se l’elenco ce l’ha, sceglila qui o in Colonne.'
    },
    answer: {
      rows: 'Esami distinti',
      oneCell: 'Una sola cella',
      dayFirst: 'Prima il giorno',
      monthFirst: 'Prima il mese',
      lode: 'Leggi come 30L',
      invalid: 'No',
      inAverage: 'Fa media',
      outOfAverage: 'Non fa media',
      once: 'No, è stato copiato due volte',
      eachTime: 'Sì, è un altro esame',
      whole: 'L’esame intero',
      parts: 'I moduli',
      both: 'Sono esami distinti',
      idoneita: 'Superato, senza voto',
      riconosciuto: 'Riconosciuto',
      notPassed: 'Non ancora superato',
      other: 'Altro',
      valuesFirst: 'Sì, precede il nome',
      nameFirst: 'No, è di un altro esame'
    },
    flagMeaning: {
      in_average: 'Fa media',
      out_of_average: 'Non fa media',
      status: 'Superato',
      lode: 'Con lode',
      ignored: 'Niente di questo'
    },
    limit: {
      tooManyExams:
        'Il libretto contiene al massimo {{exams}} esami, e così diventerebbero {{total}}. Escludi qualche riga.',
      tooManyBytes:
        'Il libretto contiene al massimo {{bytes}} byte, e così li supererebbe. Escludi qualche riga o accorcia le note.'
    },
    append: 'Aggiungi',
    replace: 'Sostituisci tutto',
    replaceTitle: 'Sostituire tutti gli esami?',
    replaceText: 'Il tuo libretto di {{recorded}} verrà sostituito con {{incoming}} dall’elenco.',
    replaceInvalid_one: '{{count}} riga non valida resta esclusa.',
    replaceInvalid_other: '{{count}} righe non valide restano escluse.',
    erases: {
      notes_one: 'Perderai le note di {{names}}.',
      notes_other: 'Perderai le note di {{count}} esami: {{names}}.',
      dates_one: 'Perderai la data di {{names}}.',
      dates_other: 'Perderai le date di {{count}} esami: {{names}}.',
      attempts_one: 'Perderai i tentativi precedenti di {{names}}.',
      attempts_other: 'Perderai i tentativi precedenti di {{count}} esami: {{names}}.',
      exclusions_one: '{{names}} tornerà a fare media.',
      exclusions_other: '{{count}} esami torneranno a fare media: {{names}}.'
    },
    done: {
      nothing: 'Nessun nuovo esame da importare',
      added_one: '{{count}} esame importato',
      added_other: '{{count}} esami importati',
      updated_one: '{{count}} esame aggiornato',
      updated_other: '{{count}} esami aggiornati',
      newlyPlanned_one: '{{count}} aggiunto a quelli da dare',
      newlyPlanned_other: '{{count}} aggiunti a quelli da dare'
    },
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
      notes: 'note',
      in_average: 'fa media',
      date_unknown: 'data non nota',
      replaces_ungraded: 'sostituisce un esame senza voto',
      out_of_average: 'non fa media',
      status: 'stato'
    },
    allowed: {
      name: 'Il nome va da 1 a 120 caratteri.',
      date: 'La data è AAAA-MM-GG o GG/MM/AAAA, dal 1950 a domani.',
      credits: 'I CFU sono un numero intero da 1 a 30.',
      result: 'L’esito è da 18 a 30, 30L, idoneità o riconosciuto.',
      lode: 'La lode è 1 o 0.',
      course_year: 'L’anno di corso va da 1 a 6.',
      type: 'Il tipo è obbligatorio, a scelta o altro.',
      notes: 'Le note arrivano a 500 caratteri.',
      in_average: 'Scrivi 1 se fa media, altrimenti 0.',
      date_unknown: 'Scrivi 1 se la data non è nota, altrimenti 0.',
      replaces_ungraded: 'Scrivi 1 se sostituisce un tirocinio o un’idoneità, altrimenti 0.'
    },
    error: {
      missing: 'campo {{column}} mancante',
      invalid: 'campo {{column}} non valido',
      outOfRange: 'campo {{column}} fuori intervallo',
      tooLong: 'campo {{column}} troppo lungo',
      future: '{{column}} nel futuro',
      needsThirty: 'la {{column}} richiede un 30',
      contradictory: 'il campo {{column}} contraddice l’esito'
    },
    extraCells: {
      comma: 'troppe celle; metti tra virgolette i testi con una virgola',
      semicolon: 'troppe celle; metti tra virgolette i testi con un punto e virgola',
      tab: 'troppe celle; togli la tabulazione in più, o dai un’intestazione a ogni colonna',
      bar: 'troppe celle; in un testo scrivi la barra come \\|'
    },
    refusal: {
      tooLarge: 'L’elenco supera i {{megabytes}} MB. Tieni solo la tabella degli esami.',
      tooManyRows: 'L’elenco ha più di {{rows}} righe, più di quante ne stiano nel libretto.',
      notUtf8:
        'Questo file non è testo UTF-8, ma puoi incollarne il contenuto. Da un file Excel, copia le celle oppure salvalo come CSV UTF-8. Da un PDF, seleziona tutto e copia. Da un’immagine, copia le scritte con il riconoscimento del testo del telefono.',
      empty: 'L’elenco è vuoto. Serve un esame per riga.',
      noTable: 'Nessun esame trovato. Per ognuno servono il nome e l’esito, ad esempio: Analisi I; 28; 9',
      byColumns:
        'Il testo è stato copiato una colonna alla volta, quindi non si possono abbinare i voti agli esami. Copialo da un’altra app o dal portale, oppure scrivi un esame per riga.',
      garbled:
        'Il testo è illeggibile: succede copiando da alcuni PDF. Fai uno screenshot e copia le scritte con il riconoscimento del testo del telefono.',
      noRows: 'L’elenco ha l’intestazione ma nessun esame.',
      openQuote: 'Le virgolette aperte alla riga {{line}} non vengono mai chiuse. Chiudile o toglile.'
    }
  }
}
