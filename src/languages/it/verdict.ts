import type { verdict as english } from '../en/verdict'

export const verdict: typeof english = {
  verdict: {
    aim: 'Per laurearti con {{goal}}',
    aimLode: 'Per puntare al 110 e lode',
    markLode: '110 (lode possibile)',
    points_one: '{{count}} punto',
    points_other: '{{count}} punti',
    morePoints_one: '{{count}} punto in più di tesi o bonus',
    morePoints_other: '{{count}} punti in più di tesi o bonus',
    inExams: '{{amount}} ({{exams}})',
    aboutExams: '{{amount}} (circa {{exams}})',
    label: {
      average: 'Media necessaria per {{goal}}',
      safe: 'Media necessaria per {{goal}}',
      each: 'Voto necessario in ogni esame per {{goal}}',
      each18: 'Voto necessario in ogni esame per {{goal}}',
      lodi: 'Punti mancanti per {{goal}}, senza lodi',
      short: 'Punti mancanti per {{goal}}, con tutti 30',
      met: 'Voto finale: {{goal}} raggiunto',
      missed: 'Voto finale: {{goal}} mancato per {{points}}'
    },
    brief: {
      average: 'media {{average}}',
      safe: 'basta il 18',
      each: '{{average}} in ogni esame',
      each18: '18 in ogni esame',
      lodi: 'lodi, o {{points}} in più',
      short: 'sotto di {{points}}',
      met: 'raggiunto, con {{mark}}',
      missed: 'mancato per {{points}}'
    },
    sentence: {
      average: '{{aim}} ti serve la media del {{average}} negli esami con voto che restano: {{open}}.',
      safe: '{{aim}} ti basta superare gli esami che restano: {{open}}.',
      each: '{{aim}} ti serve almeno {{average}} in ogni esame che resta: {{open}}. Con voti diversi tra loro puoi ottenere meno.',
      each18:
        '{{aim}} basta 18 in ogni esame che resta: {{open}}. Con voti diversi tra loro puoi ottenere meno.',
      lodi: '{{aim}} servono delle lodi oppure, con tutti 30, {{morePoints}}.',
      short: '{{aim}} devi ottenere {{morePoints}}, anche con tutti 30.',
      met: 'Ti laureeresti con {{mark}}: obiettivo raggiunto.',
      missed: 'Ti laureeresti con {{mark}}, a {{points}} dal {{goal}}.'
    },
    range: 'Ti laureeresti con {{low}} prendendo tutti 18, o con {{high}} prendendo tutti 30L.',
    final: 'Ti laureeresti con {{mark}}.',
    empty: 'Per il voto di laurea serve un esame che faccia media, superato o da dare.',
    assumes: {
      listed: 'Vale solo per gli esami in elenco.',
      expected: 'Il calcolo include i voti che prevedi.',
      noThesis: 'Il calcolo non include punti di tesi.',
      allGraded: 'Si ipotizza che tutti gli altri CFU abbiano un voto.'
    },
    surplus_one: 'Il calcolo include {{count}} CFU oltre i {{required}} della tua laurea.',
    surplus_other: 'Il calcolo include {{count}} CFU oltre i {{required}} della tua laurea.',
    turn: {
      ends: 'Con questo esito non arrivi più a {{goal}}.',
      lodi: 'Con questo esito, per {{goal}} servono delle lodi.',
      allowsLode: 'Con questo esito il 110 e lode è possibile. Decide la commissione.',
      secures: 'Con questo esito ti assicuri {{goal}}.'
    }
  }
}
