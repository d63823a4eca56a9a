export const verdict = {
  verdict: {
    aim: 'per laurearti con {{goal}}',
    aimLode: 'per puntare al 110 e lode',
    points_one: '{{count}} punto',
    points_other: '{{count}} punti',
    where: {
      exam: 'in {{name}}',
      credits_one: 'nell’esame da {{count}} CFU che resta',
      credits_other: 'nei restanti {{count}} CFU',
      each: 'in ogni esame che resta ({{exams}}, {{credits}})'
    },
    aboutExams_one: 'circa {{count}} esame',
    aboutExams_other: 'circa {{count}} esami',
    clause: {
      average: 'ti serve la media del {{figure}} {{where}} {{aim}}',
      enough: 'ti basta la media del {{figure}} {{where}} {{aim}}',
      grade: 'ti serve {{figure}} {{where}} {{aim}}',
      safe: 'va bene qualsiasi voto: basta {{figure}} {{where}} {{aim}}',
      gives: 'prendendo {{figure}} {{where}} ti laurei con {{mark}}{{lode}}',
      givesShort_one: 'ti manca {{figure}} punto per {{goal}}: con 30 {{where}} ti laurei con {{mark}}',
      givesShort_other: 'ti mancano {{figure}} punti per {{goal}}: con 30 {{where}} ti laurei con {{mark}}',
      lodi_one: 'servono delle lodi oppure, con tutti 30, {{figure}} punto in più di tesi o bonus {{aim}}',
      lodi_other: 'servono delle lodi oppure, con tutti 30, {{figure}} punti in più di tesi o bonus {{aim}}',
      short_one: 'ti serve {{figure}} punto in più di tesi o bonus {{aim}}, anche con 30 {{where}}',
      short_other: 'ti servono {{figure}} punti in più di tesi o bonus {{aim}}, anche con 30 {{where}}',
      met: 'ti laureeresti con {{figure}}{{lode}} e raggiungeresti l’obiettivo',
      missed: 'ti laureeresti con {{figure}} e mancheresti l’obiettivo ({{goal}}) di {{points}}'
    },
    unequal: '; prova voti diversi tra loro in Simulazione',
    empty: 'Per il voto di laurea serve un esame che faccia media, superato o da dare.',
    assumes: {
      listed: ', contando solo gli esami in elenco',
      allGraded: ', se quei CFU hanno tutti un voto'
    },
    ungradedExcess_one:
      '{{count}} CFU che non fa media supera quelli indicati, e conta al posto di uno con voto.',
    ungradedExcess_other:
      '{{count}} CFU che non fanno media superano quelli indicati, e contano al posto di CFU con voto.',
    surplus_one: 'Il calcolo include {{count}} CFU in più di quelli della tua laurea ({{required}}).',
    surplus_other: 'Il calcolo include {{count}} CFU in più di quelli della tua laurea ({{required}}).'
  },
  effect: {
    prefix: {
      saving: 'Con questo esito',
      refusal: 'Se rifiuti',
      removal: 'Senza questo esito',
      whatIf: 'Con questi voti',
      second: 'Tuttavia'
    },
    refusalLabel: '{{mean}}, se accetti e se rifiuti',
    goal: {
      mark: {
        ends: 'non arrivi più a {{goal}}',
        secures: 'l’obiettivo ({{goal}}) è sicuro',
        keeps: 'l’obiettivo resta possibile',
        risks: 'l’obiettivo non è ancora sicuro'
      },
      lode: {
        ends: 'non arrivi più al 110 e lode',
        secures: 'il 110 e lode dipende solo dalla commissione',
        keeps: 'il 110 e lode resta possibile',
        risks: 'il punteggio per la lode non è ancora sicuro'
      }
    },
    reason: {
      ends: 'anche con 30 {{where}} resti sotto di {{points}}',
      secures: 'basta anche 18 {{where}}',
      final: 'ti laureeresti con {{mark}}{{lode}}'
    },
    deadline: {
      met: 'hai i CFU per “{{name}}”',
      covered: 'non hai ancora i CFU per “{{name}}”: dipende dagli appelli in programma',
      missed: 'non avevi i CFU per “{{name}}” entro la scadenza',
      undecided: '“{{name}}” dipende da esami senza data',
      uncovered: 'non hai i CFU per “{{name}}”, nemmeno con gli appelli in programma'
    },
    base: { is: 'la base di laurea è {{value}}', stays: 'la base di laurea resta {{value}}' },
    start: { is: 'il voto di partenza è {{value}}', stays: 'il voto di partenza resta {{value}}' },
    noGrades: 'non hai voti che fanno media'
  },
  whatIf: {
    title: 'Simulazione',
    about: 'Prova dei voti e guarda la media.',
    clear: 'Azzera',
    note: 'Questi voti valgono solo in questa pagina.',
    grade: 'Voto da provare: {{name}}',
    empty: 'Nessun esame con voto da dare',
    emptyHint: 'Aggiungi un esame da dare, e qui potrai provarne il voto.'
  }
}
