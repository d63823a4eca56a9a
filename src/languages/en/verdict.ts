export const verdict = {
  verdict: {
    aim: 'To graduate with {{goal}}',
    aimLode: 'For a chance of 110 e lode',
    markLode: '110 (lode possible)',
    points_one: '{{count}} point',
    points_other: '{{count}} points',
    morePoints_one: '{{count}} more thesis or bonus point',
    morePoints_other: '{{count}} more thesis or bonus points',
    inExams: '{{amount}} ({{exams}})',
    aboutExams: '{{amount}} (about {{exams}})',
    label: {
      average: 'Average needed for {{goal}}',
      safe: 'Average needed for {{goal}}',
      each: 'Grade in every exam for {{goal}}',
      each18: 'Grade in every exam for {{goal}}',
      lodi: 'Points short of {{goal}} without lodi',
      short: 'Points short of {{goal}}, with 30 in all',
      met: 'Final mark: {{goal}} is met',
      missed: 'Final mark: {{points}} short of {{goal}}'
    },
    brief: {
      average: 'average {{average}}',
      safe: 'any pass',
      each: '{{average}} in every exam',
      each18: '18 in every exam',
      lodi: 'lodi, or {{points}} more',
      short: '{{points}} short',
      met: 'met, with {{mark}}',
      missed: 'missed by {{points}}'
    },
    sentence: {
      average: '{{aim}} you need an average of {{average}} in {{open}}.',
      safe: '{{aim}} any pass will do in the {{open}} left.',
      each: '{{aim}} you need at least {{average}} in every exam of the {{open}} left. Unequal grades can give less.',
      each18: '{{aim}} 18 in every exam of the {{open}} left is enough. Unequal grades can give less.',
      lodi: '{{aim}} it takes lodi or, with 30 in all, {{morePoints}}.',
      short: '{{aim}} it takes {{morePoints}}, even with 30 in all.',
      met: 'You would graduate with {{mark}}: your goal is met.',
      missed: 'You would graduate with {{mark}}, and miss {{goal}} by {{points}}.'
    },
    range: 'You would graduate with {{low}} with 18 in all open exams, or {{high}} with 30L.',
    final: 'You would graduate with {{mark}}.',
    empty: 'Your graduation mark needs an exam in the average, passed or still to take.',
    assumes: {
      listed: 'This covers only the exams listed.',
      expected: 'Your expected grades are in this figure.',
      noThesis: 'No thesis points are counted.',
      allGraded: 'All the other credits are taken to carry a grade.'
    },
    surplus_one: 'Counts {{count}} credit more than your degree’s {{required}}.',
    surplus_other: 'Counts {{count}} credits more than your degree’s {{required}}.',
    turn: {
      ends: 'This result ends your goal of {{goal}}.',
      lodi: 'After this result, {{goal}} takes lodi.',
      allowsLode: 'This result makes 110 e lode possible. The commission decides.',
      secures: 'This result secures your goal of {{goal}}.'
    }
  }
}
