import type { importing as english } from '../en/importing'

export const importing: typeof english = {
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
      notes: 'note',
      in_average: 'in_average'
    },
    allowed: {
      name: 'Ammessi: da 1 a 120 caratteri',
      date: 'Ammessi: AAAA-MM-GG o GG/MM/AAAA, dal 1950 a domani',
      credits: 'Ammessi: un numero intero da 1 a 30',
      result: 'Ammessi: da 18 a 30, 30L, idoneità o riconosciuto',
      lode: 'Ammessi: 1 o 0',
      course_year: 'Ammessi: da 1 a 6',
      type: 'Ammessi: obbligatorio, a scelta o altro',
      notes: 'Ammessi: fino a 500 caratteri',
      in_average: 'Valori ammessi: 1 o 0'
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
  }
}
